import type { Geometry } from '@chakara/domain/geo/geometry'
import type { Position } from '@chakara/domain/geo/position'
import type { Palette } from '@constants/colors'

import { padPosition } from './camera'
import { CHART_FONT } from './chartStyle'
import {
  buildOverlayFeature,
  buildLineFeature,
  buildOverlay,
  buildPointFeature,
  type ChartOverlay,
  POINT_FILTER,
  POLYGON_FILTER,
  ROUND_LINE_LAYOUT
} from './overlay'

export type BearingLine = { origin: Position; destination: Position }

const BEARING_MARGIN_KM = 7

/** Returns focus positions that show the line with the surroundings of both ends. */
export function listBearingPositions({ origin, destination }: BearingLine): Position[] {
  return [origin, destination].flatMap(position => padPosition(position, BEARING_MARGIN_KM))
}

export function buildRouteOverlay(
  colors: Palette,
  routes: readonly (readonly Position[])[],
  draftGeometry: Geometry | null | undefined
): ChartOverlay {
  const routeFeatures = routes.filter(route => route.length >= 2).map(buildLineFeature)
  const features = draftGeometry ? [...routeFeatures, buildOverlayFeature(draftGeometry)] : routeFeatures

  return buildOverlay('routes', features, [
    { id: 'area', type: 'fill', filter: POLYGON_FILTER, paint: { 'fill-color': colors.primary, 'fill-opacity': 0.2 } },
    { id: 'line', type: 'line', layout: ROUND_LINE_LAYOUT, paint: { 'line-color': colors.primary, 'line-width': 3 } }
  ])
}

export function buildWaypointOverlay(colors: Palette, waypoints: readonly Position[]): ChartOverlay {
  // A round trip ends at its first waypoint, where only the lower number is drawn.
  const features = waypoints.flatMap((waypoint, index) => {
    const firstIndex = waypoints.findIndex(({ lat, lon }) => lat === waypoint.lat && lon === waypoint.lon)

    return firstIndex === index ? buildPointFeature(waypoint, { label: String(index + 1) }) : []
  })

  return buildOverlay('waypoints', features, [
    {
      id: 'circle',
      type: 'circle',
      paint: {
        'circle-color': colors.primary,
        'circle-radius': 11,
        'circle-stroke-color': colors.onPrimary,
        'circle-stroke-width': 2
      }
    },
    {
      id: 'number',
      type: 'symbol',
      layout: {
        'text-allow-overlap': true,
        'text-field': ['get', 'label'],
        'text-font': [CHART_FONT],
        'text-size': 13
      },
      paint: { 'text-color': colors.onPrimary }
    }
  ])
}

export function buildBearingOverlay(
  colors: Palette,
  line: BearingLine | null | undefined,
  isDestinationMarked: boolean
): ChartOverlay {
  const features = line ? [buildLineFeature([line.origin, line.destination])] : []
  if (line && isDestinationMarked) features.push(buildPointFeature(line.destination))

  return buildOverlay('bearing', features, [
    { id: 'line', type: 'line', paint: { 'line-color': colors.text, 'line-dasharray': [2, 2], 'line-width': 1.6 } },
    {
      id: 'destination',
      type: 'circle',
      filter: POINT_FILTER,
      paint: {
        'circle-color': colors.surface,
        'circle-radius': 6,
        'circle-stroke-color': colors.text,
        'circle-stroke-width': 2.5
      }
    }
  ])
}

export function buildMarkerOverlay(colors: Palette, position: Position | null | undefined): ChartOverlay {
  return buildOverlay('marker', position ? [buildPointFeature(position)] : [], [
    {
      id: 'circle',
      type: 'circle',
      paint: {
        'circle-color': colors.cautionFill,
        'circle-radius': 6,
        'circle-stroke-color': colors.text,
        'circle-stroke-width': 3
      }
    },
    // Only symbols take part in label placement, so a transparent one moves a town's name off the marker.
    {
      id: 'collision-box',
      type: 'symbol',
      layout: { 'text-field': 'O', 'text-font': [CHART_FONT], 'text-padding': 0, 'text-size': 10 },
      paint: { 'text-opacity': 0 }
    }
  ])
}

export function buildBoatOverlay(colors: Palette, position: Position | null | undefined): ChartOverlay {
  return buildOverlay('boat', position ? [buildPointFeature(position)] : [], [
    {
      id: 'halo',
      type: 'circle',
      paint: { 'circle-color': colors.primary, 'circle-opacity': 0.22, 'circle-radius': 17 }
    },
    {
      id: 'circle',
      type: 'circle',
      paint: {
        'circle-color': colors.primary,
        'circle-radius': 7,
        'circle-stroke-color': colors.onBrand,
        'circle-stroke-width': 2.5
      }
    }
  ])
}
