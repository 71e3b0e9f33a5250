import { type Position, toCoordinate } from '@chakara/domain/geo/position'
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification
} from '@maplibre/maplibre-react-native'
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson'

type LayerWithoutSource =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>

/** A GeoJSON source with its layers. */
export type ChartOverlay = { id: string; data: FeatureCollection; layers: (LayerWithoutSource & { source: string })[] }

export const POINT_FILTER: FilterSpecification = ['==', ['geometry-type'], 'Point']
export const LINE_FILTER: FilterSpecification = ['==', ['geometry-type'], 'LineString']
export const POLYGON_FILTER: FilterSpecification = ['==', ['geometry-type'], 'Polygon']

export const ROUND_LINE_LAYOUT: LineLayerSpecification['layout'] = { 'line-cap': 'round', 'line-join': 'round' }

export function buildOverlay(id: string, features: Feature[], layers: LayerWithoutSource[]): ChartOverlay {
  return {
    id,
    data: { type: 'FeatureCollection', features },
    layers: layers.map(layer => ({ ...layer, id: `${id}-${layer.id}`, source: id }))
  }
}

export function buildOverlayFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties }
}

export function buildPointFeature(position: Position, properties?: GeoJsonProperties): Feature {
  return buildOverlayFeature({ type: 'Point', coordinates: toCoordinate(position) }, properties)
}

export function buildLineFeature(positions: readonly Position[]): Feature {
  return buildOverlayFeature({ type: 'LineString', coordinates: positions.map(toCoordinate) })
}
