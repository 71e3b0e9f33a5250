import { CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import { type Coordinate, toCoordinate, toPosition } from '@chakara/domain/geo/position'
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  type StyleSpecification,
  TransformRequestManager
} from '@maplibre/maplibre-react-native'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { Platform } from 'react-native'

import { type ChartCamera, MAX_ZOOM, MIN_ZOOM } from '../chart/camera'
import type { ChartRendererProps } from '../chart/ChartRendererProps'
import type { ChartOverlay } from '../chart/overlay'

// An iOS map requests MapLibre's demo style before it receives mapStyle (maplibre-native #709), and the app must
// contact no host except its own server.
if (Platform.OS === 'ios') TransformRequestManager.addUrlTransform({ find: '^https?://.*', replace: 'about:blank' })

type NativeMapProps = Omit<ChartRendererProps, 'colors'> & {
  mapStyle: StyleSpecification
  /** Shown until `camera` changes. */
  initialCamera: ChartCamera
}

function toViewState({ centre, zoom }: ChartCamera): { center: Coordinate; zoom: number } {
  return { center: toCoordinate(centre), zoom }
}

/** `GeoJSONSource` serialises its data on every render, so each overlay is a separately memoised component. */
function OverlaySource({ overlay }: { overlay: ChartOverlay }): ReactNode {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  )
}

export function NativeMap(props: NativeMapProps): ReactNode {
  const { mapStyle, overlays, initialCamera, camera, isInteractive, onPress, onCameraChange, onError } = props
  const [initialViewState] = useState(toViewState(initialCamera))
  const [isLoaded, setIsLoaded] = useState(false)
  const cameraRef = useRef<CameraRef>(null)
  const appliedCameraRef = useRef(camera)

  // Android discards a camera command that arrives before the style has loaded.
  useEffect(() => {
    if (!isLoaded || camera === appliedCameraRef.current) return

    appliedCameraRef.current = camera
    cameraRef.current?.easeTo(toViewState(camera))
  }, [camera, isLoaded])

  return (
    <Map
      mapStyle={mapStyle}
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
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={CHART_BOUNDS}
      />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} overlay={overlay} />
      ))}
    </Map>
  )
}
