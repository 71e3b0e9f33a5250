import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'

import type { ChartCamera } from '../chart/camera'
import type { ChartRendererProps } from '../chart/ChartRendererProps'
import { buildChartStyle, type ChartUrls } from '../chart/chartStyle'
import { extractChartFiles } from './chartFiles'
import { NativeMap } from './NativeMap'

export function NativeChartRenderer({ colors, onCameraChange, ...mapProps }: ChartRendererProps): ReactNode {
  const [urls, setUrls] = useState<ChartUrls>()
  const [visibleCamera, setVisibleCamera] = useState<ChartCamera>()
  const reportError = useEffectEvent(mapProps.onError)

  useEffect(() => {
    extractChartFiles().then(setUrls, () => reportError())
  }, [])

  function reportCamera(camera: ChartCamera): void {
    setVisibleCamera(camera)
    onCameraChange(camera)
  }

  if (!urls) return null

  return (
    <NativeMap
      {...mapProps}
      // After a style change Android adds the overlays again in hash map order, so each theme gets a new map.
      key={colors.chartShelf}
      mapStyle={buildChartStyle(colors, urls)}
      initialCamera={visibleCamera ?? mapProps.camera}
      onCameraChange={reportCamera}
    />
  )
}
