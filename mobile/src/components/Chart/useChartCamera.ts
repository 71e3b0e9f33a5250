import type { Position } from '@chakara/domain/geo/position'
import { type ChartCamera, type ChartViewport, fitCamera } from '@infrastructure/chart/camera'
import { useState } from 'react'

type ChartCameraState = {
  /** Changes only when `focusKey` changes, so that other renders leave the user's pan and zoom alone. */
  targetCamera: ChartCamera
  /** The camera that the renderer last reported. */
  visibleCamera: ChartCamera
  setVisibleCamera: (camera: ChartCamera) => void
}

export function useChartCamera(
  focusPositions: readonly Position[],
  focusKey: string | number | undefined,
  viewport: ChartViewport
): ChartCameraState {
  const [target, setTarget] = useState(() => ({ focusKey, camera: fitCamera(focusPositions, viewport) }))
  const [visibleCamera, setVisibleCamera] = useState(target.camera)
  if (target.focusKey !== focusKey) setTarget({ focusKey, camera: fitCamera(focusPositions, viewport) })

  return { targetCamera: target.camera, visibleCamera, setVisibleCamera }
}
