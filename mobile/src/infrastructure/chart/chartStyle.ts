import type { Palette } from '@constants/colors'
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native'

export type ChartUrls = { tilesUrl: string; glyphsUrl: string }

/** Only glyphs 0 to 255 are bundled, and a missing glyph range stops a tile from rendering: labels must be Latin-1. */
export const CHART_FONT = 'NotoSansRegular'

function buildDepthLayer(minDepthM: number, color: string): LayerSpecification {
  return {
    id: `depth-${minDepthM}`,
    type: 'fill',
    source: 'chart',
    'source-layer': 'bathymetry',
    filter: ['==', ['get', 'min_depth'], minDepthM],
    paint: { 'fill-color': color }
  }
}

function buildTerrainLayers(colors: Palette): LayerSpecification[] {
  return [
    { id: 'shelf', type: 'background', paint: { 'background-color': colors.chartShelf } },
    buildDepthLayer(200, colors.chartDepth200),
    buildDepthLayer(1000, colors.chartDepth1000),
    buildDepthLayer(2000, colors.chartDepth2000),
    {
      id: 'land',
      type: 'fill',
      source: 'chart',
      'source-layer': 'land',
      paint: { 'fill-color': colors.chartLand, 'fill-opacity': ['match', ['get', 'kind'], 'intertidal', 0.5, 1] }
    },
    {
      id: 'coast',
      type: 'line',
      source: 'chart',
      'source-layer': 'land',
      paint: { 'line-color': colors.chartCoast, 'line-width': 0.8 }
    },
    {
      id: 'boundaries',
      type: 'line',
      source: 'chart',
      'source-layer': 'boundaries',
      paint: { 'line-color': colors.chartBoundary, 'line-width': 2, 'line-dasharray': [4, 2] }
    }
  ]
}

function buildLabelLayers(colors: Palette): LayerSpecification[] {
  return [
    {
      id: 'depth-labels',
      type: 'symbol',
      source: 'chart',
      'source-layer': 'bathymetry',
      minzoom: 6,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': ['concat', ['to-string', ['get', 'min_depth']], ' m'],
        'text-font': [CHART_FONT],
        'text-size': 11
      },
      paint: { 'text-color': colors.textMuted }
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'chart',
      'source-layer': 'places',
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-font': [CHART_FONT],
        'text-padding': 6,
        'text-radial-offset': 1.2,
        'text-size': ['step', ['get', 'rank'], 14, 3, 12],
        'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right']
      },
      paint: { 'text-color': colors.chartLabel, 'text-halo-color': colors.chartLand, 'text-halo-width': 1.2 }
    }
  ]
}

export function buildChartStyle(colors: Palette, { tilesUrl, glyphsUrl }: ChartUrls): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { chart: { type: 'vector', url: tilesUrl } },
    layers: [...buildTerrainLayers(colors), ...buildLabelLayers(colors)]
  }
}
