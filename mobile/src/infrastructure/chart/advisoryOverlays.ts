import type { Advisory } from '@chakara/domain/advisories/advisory'
import { calculateBounds } from '@chakara/domain/geo/bounds'
import { type Geometry, getGeometryPaths } from '@chakara/domain/geo/geometry'
import { findNearestPoint } from '@chakara/domain/geo/nearestPoint'
import { type Position, toPosition } from '@chakara/domain/geo/position'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { type Palette, TONES } from '@constants/colors'
import type { Feature } from 'geojson'

import { offsetOnScreen } from './camera'
import { CHART_FONT } from './chartStyle'
import {
  buildOverlayFeature,
  buildLineFeature,
  buildOverlay,
  buildPointFeature,
  type ChartOverlay,
  LINE_FILTER,
  POINT_FILTER,
  POLYGON_FILTER,
  ROUND_LINE_LAYOUT
} from './overlay'

const ARROW_HALF_LENGTH_DP = 13
const ARROWHEAD_LENGTH_DP = 8
const ARROWHEAD_ANGLE_DEG = 140

export function isDrawnAsArrowOnly({ type, geometry, currentDirDeg }: Advisory): boolean {
  return type === 'current' && geometry?.type === 'Point' && currentDirDeg !== null
}

export function buildAdvisoryOverlay(
  colors: Palette,
  advisories: readonly Advisory[],
  selectedAdvisoryId: string | undefined,
  expiredAdvisoryId: string | undefined
): ChartOverlay {
  const features = advisories.flatMap(advisory => {
    if (!advisory.geometry || isDrawnAsArrowOnly(advisory)) return []

    const tone = advisory.id === expiredAdvisoryId ? 'neutral' : ADVISORY_TONES[advisory.type]

    return buildOverlayFeature(advisory.geometry, {
      advisoryId: advisory.id,
      color: colors[TONES[tone].foreground],
      lineWidth: advisory.id === selectedAdvisoryId ? 5 : 2.2
    })
  })

  return buildOverlay('advisories', features, [
    {
      id: 'area',
      type: 'fill',
      filter: POLYGON_FILTER,
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.25 }
    },
    {
      id: 'halo',
      type: 'line',
      filter: LINE_FILTER,
      layout: ROUND_LINE_LAYOUT,
      paint: { 'line-color': ['get', 'color'], 'line-opacity': 0.2, 'line-width': 12 }
    },
    {
      id: 'line',
      type: 'line',
      layout: ROUND_LINE_LAYOUT,
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'lineWidth'] }
    },
    {
      id: 'point',
      type: 'circle',
      filter: POINT_FILTER,
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': 6,
        'circle-stroke-color': ['get', 'color'],
        'circle-stroke-opacity': 0.2,
        'circle-stroke-width': 7
      }
    }
  ])
}

function findCentralPoint(geometry: Geometry): Position {
  const [west, south, east, north] = calculateBounds(getGeometryPaths(geometry).flat().map(toPosition))

  return findNearestPoint({ lat: (south + north) / 2, lon: (west + east) / 2 }, geometry)
}

function buildArrowFeatures({ geometry, currentDirDeg, currentSpeedKn }: Advisory, zoom: number): Feature[] {
  if (!geometry || currentDirDeg === null) return []

  const centre = findCentralPoint(geometry)
  const tail = offsetOnScreen(centre, currentDirDeg, -ARROW_HALF_LENGTH_DP, zoom)
  const tip = offsetOnScreen(centre, currentDirDeg, ARROW_HALF_LENGTH_DP, zoom)
  const leftCorner = offsetOnScreen(tip, currentDirDeg - ARROWHEAD_ANGLE_DEG, ARROWHEAD_LENGTH_DP, zoom)
  const rightCorner = offsetOnScreen(tip, currentDirDeg + ARROWHEAD_ANGLE_DEG, ARROWHEAD_LENGTH_DP, zoom)
  const label = currentSpeedKn === null ? '' : `${currentSpeedKn.toFixed(1)} kn`

  return [
    buildLineFeature([tail, tip]),
    buildLineFeature([leftCorner, tip, rightCorner]),
    buildPointFeature(centre, { label })
  ]
}

/** Arrows are line geometry, sized for `zoom`, so the chart needs no sprite sheet. */
export function buildCurrentOverlay(colors: Palette, advisories: readonly Advisory[], zoom: number): ChartOverlay {
  const features = advisories
    .filter(({ type }) => type === 'current')
    .flatMap(current => buildArrowFeatures(current, zoom))

  return buildOverlay('currents', features, [
    {
      id: 'arrow',
      type: 'line',
      layout: ROUND_LINE_LAYOUT,
      paint: { 'line-color': colors.current, 'line-width': 2.4 }
    },
    {
      id: 'label',
      type: 'symbol',
      filter: POINT_FILTER,
      layout: { 'text-field': ['get', 'label'], 'text-font': [CHART_FONT], 'text-offset': [0, 1.9], 'text-size': 13 },
      paint: { 'text-color': colors.current, 'text-halo-color': colors.chartShelf, 'text-halo-width': 1 }
    }
  ])
}
