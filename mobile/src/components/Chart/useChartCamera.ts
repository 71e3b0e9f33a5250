import type { Position } from '@chakara/domain/geo/position'
import { type ChartCamera, type ChartViewport, fitCamera } from '@infrastructure/chart/camera'
import { useState } from 'react'

export type ChartFocus = {
  /** The chart fits these positions at first, and whenever `focusKey` or its own width changes. Must not be empty. */
  focusPositions: readonly Position[]
  focusKey?: string | number
  /** When true a new focus never zooms in, so the zoom level that the user chose stays if the positions fit. */
  isZoomPreserved?: boolean
}

type ChartCameraState = {
  /** Changes only with the focus, so that other renders leave the user's pan and zoom alone. */
  targetCamera: ChartCamera
  /** The camera that the renderer last reported. */
  visibleCamera: ChartCamera
  setVisibleCamera: (camera: ChartCamera) => void
}

export function useChartCamera(focus: ChartFocus, viewport: ChartViewport): ChartCameraState {
  const { focusPositions, focusKey, isZoomPreserved } = focus
  const key = `${focusKey}:${viewport.width}`
  const [target, setTarget] = useState(() => ({ key, camera: fitCamera(focusPositions, viewport) }))
  const [visibleCamera, setVisibleCamera] = useState(target.camera)
  if (target.key !== key) {
    setTarget({ key, camera: fitCamera(focusPositions, viewport, isZoomPreserved ? visibleCamera.zoom : undefined) })
  }

  return { targetCamera: target.camera, visibleCamera, setVisibleCamera }
}
