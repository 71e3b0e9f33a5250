import { CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import { toCoordinate, toPosition } from '@chakara/domain/geo/position'
import { Camera, type CameraRef, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'

import { MAX_ZOOM, MIN_ZOOM } from '../chart/camera'
import type { ChartRendererProps } from '../chart/ChartRendererProps'
import { buildChartStyle, type ChartUrls } from '../chart/chartStyle'
import { extractChartFiles } from './chartFiles'

export function NativeChartRenderer(props: ChartRendererProps): ReactNode {
  const { colors, overlays, camera, isInteractive, onPress, onCameraChange, onError } = props
  const [urls, setUrls] = useState<ChartUrls>()
  const [isLoaded, setIsLoaded] = useState(false)
  const cameraRef = useRef<CameraRef>(null)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    extractChartFiles().then(setUrls, () => reportError())
  }, [])

  useEffect(() => {
    if (isLoaded) cameraRef.current?.easeTo({ center: toCoordinate(camera.centre), zoom: camera.zoom })
  }, [camera, isLoaded])

  if (!urls) return null

  return (
    <Map
      mapStyle={buildChartStyle(colors, urls)}
      // A SurfaceView is neither clipped nor animated with its parent, and the chart appears in scroll views.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={({ nativeEvent }) => onPress(toPosition(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) =>
        onCameraChange({ centre: toPosition(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: toCoordinate(camera.centre), zoom: camera.zoom }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={CHART_BOUNDS}
      />
      {overlays.map(({ id, data, layers }) => (
        <GeoJSONSource key={id} id={id} data={data}>
          {layers.map(layer => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  )
}
