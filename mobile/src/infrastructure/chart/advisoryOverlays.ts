import type { Advisory } from '@chakara/domain/advisories/advisory'
import { type Geometry, getGeometryPaths } from '@chakara/domain/geo/geometry'
import { type Position, toPosition } from '@chakara/domain/geo/position'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { type Palette, TONES } from '@constants/colors'
import type { Feature } from 'geojson'

import { offsetOnScreen } from './camera'
import { CHART_FONT } from './chartStyle'
import {
  buildFeature,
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

function isDrawnAsArrowOnly({ type, geometry, currentDirDeg }: Advisory): boolean {
  return type === 'current' && geometry?.type === 'Point' && currentDirDeg !== null
}

export function buildAdvisoryOverlay(
  colors: Palette,
  advisories: readonly Advisory[],
  selectedAdvisoryId: string | undefined
): ChartOverlay {
  const features = advisories.flatMap(advisory => {
    if (!advisory.geometry || isDrawnAsArrowOnly(advisory)) return []

    return buildFeature(advisory.geometry, {
      advisoryId: advisory.id,
      color: colors[TONES[ADVISORY_TONES[advisory.type]].foreground],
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

function getMiddleVertex(geometry: Geometry): Position {
  const vertices = getGeometryPaths(geometry).flat()

  return toPosition(vertices[Math.floor(vertices.length / 2)]!)
}

function buildArrowFeatures({ geometry, currentDirDeg, currentSpeedKn }: Advisory, zoom: number): Feature[] {
  if (!geometry || currentDirDeg === null) return []

  const centre = getMiddleVertex(geometry)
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
