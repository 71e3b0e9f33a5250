import { CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import { toCoordinate, toPosition } from '@chakara/domain/geo/position'
import { MAX_ZOOM, MIN_ZOOM } from '@infrastructure/chart/camera'
import type { ChartRendererProps } from '@infrastructure/chart/ChartRendererProps'
import { buildChartStyle } from '@infrastructure/chart/chartStyle'
import { Map, type StyleSpecification } from 'maplibre-gl'
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'

import { BROWSER_CHART_URLS } from './browserChartUrls'

function buildCompleteStyle({ colors, overlays }: Pick<ChartRendererProps, 'colors' | 'overlays'>): StyleSpecification {
  const style = buildChartStyle(colors, BROWSER_CHART_URLS)
  for (const { id, data, layers } of overlays) {
    style.sources[id] = { type: 'geojson', data }
    style.layers.push(...layers)
  }

  return style as StyleSpecification
}

export function BrowserChartRenderer(props: ChartRendererProps): ReactNode {
  const { colors, overlays, camera, isInteractive } = props
  const containerRef = useRef<HTMLDivElement>(null)
  const mapRef = useRef<Map>(null)
  const reportPress = useEffectEvent(props.onPress)
  const reportCamera = useEffectEvent(props.onCameraChange)

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new Map({
        container,
        style: buildCompleteStyle({ colors, overlays }),
        center: toCoordinate(camera.centre),
        zoom: camera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxBounds: CHART_BOUNDS,
        attributionControl: false,
        dragRotate: false,
        dragPan: isInteractive,
        scrollZoom: isInteractive,
        doubleClickZoom: isInteractive
      })
  )

  useEffect(() => {
    const container = containerRef.current!
    const map = createMap(container)
    map.on('click', ({ lngLat }) => reportPress(toPosition(lngLat.toArray())))
    map.on('moveend', () => reportCamera({ centre: toPosition(map.getCenter().toArray()), zoom: map.getZoom() }))
    mapRef.current = map
    // The end-to-end tests query the rendered features through the element.
    Object.assign(container, { map })

    return () => map.remove()
  }, [])

  useEffect(() => void mapRef.current?.setStyle(buildCompleteStyle({ colors, overlays })), [colors, overlays])
  useEffect(() => void mapRef.current?.jumpTo({ center: toCoordinate(camera.centre), zoom: camera.zoom }), [camera])

  return <div ref={containerRef} style={{ inset: 0, position: 'absolute' }} />
}
