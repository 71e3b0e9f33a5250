import { readFileSync } from 'node:fs'

import { type Bounds, CHART_BOUNDS } from '@chakara/domain/geo/bounds'
import GeoJSONVT from 'geojson-vt'
import { zxyToTileID } from 's2-pmtiles'
import vtPbf from 'vt-pbf'

export const OVERVIEW_BOUNDS: Bounds = [45, -30, 115, 55]

/** `sourceNames` maps each layer to a GeoJSON file in `sources/`. */
type ZoomBand = { minZoom: number; maxZoom: number; bounds: Bounds; sourceNames: Record<string, string> }

const DETAIL_SOURCE_NAMES = { bathymetry: 'bathymetry', land: 'land', boundaries: 'boundaries', places: 'places' }
const OVERVIEW_SOURCE_NAMES = { ...DETAIL_SOURCE_NAMES, bathymetry: 'overview-bathymetry', land: 'overview-land' }

const MAX_ZOOM = 10
const ZOOM_BANDS: ZoomBand[] = [
  { minZoom: 0, maxZoom: 5, bounds: OVERVIEW_BOUNDS, sourceNames: OVERVIEW_SOURCE_NAMES },
  { minZoom: 6, maxZoom: MAX_ZOOM, bounds: CHART_BOUNDS, sourceNames: DETAIL_SOURCE_NAMES }
]

/** Only towns have a `rank`. Other features appear at every zoom. */
const MIN_ZOOM_BY_RANK: Record<number, number> = { 1: 0, 2: 4, 3: 6, 4: 7, 5: 9 }

type TileAddress = { zoom: number; x: number; y: number }
type LayerIndex = { layerName: string; tileIndex: GeoJSONVT }

/** `data` is an uncompressed Mapbox Vector Tile. */
export type ChartTile = TileAddress & { data: Uint8Array }

function calculateTileX(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom)
}

function calculateTileY(lat: number, zoom: number): number {
  const projectedLatitude = Math.asinh(Math.tan((lat * Math.PI) / 180))

  return Math.floor(((1 - projectedLatitude / Math.PI) / 2) * 2 ** zoom)
}

function calculateTileId({ zoom, x, y }: TileAddress): number {
  return zxyToTileID(zoom, x, y)
}

function listTileAddresses({ minZoom, maxZoom, bounds: [west, south, east, north] }: ZoomBand): TileAddress[] {
  const addresses: TileAddress[] = []
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    for (let x = calculateTileX(west, zoom); x <= calculateTileX(east, zoom); x++) {
      for (let y = calculateTileY(north, zoom); y <= calculateTileY(south, zoom); y++) addresses.push({ zoom, x, y })
    }
  }

  return addresses
}

function loadLayerIndexes({ sourceNames }: ZoomBand): LayerIndex[] {
  return Object.entries(sourceNames).map(([layerName, sourceName]) => {
    const geoJson = JSON.parse(readFileSync(new URL(`sources/${sourceName}.geojson`, import.meta.url), 'utf8'))

    return { layerName, tileIndex: new GeoJSONVT(geoJson, { maxZoom: MAX_ZOOM }) }
  })
}

function buildTile(layerIndexes: LayerIndex[], { zoom, x, y }: TileAddress): ChartTile {
  const layers = layerIndexes.flatMap(({ layerName, tileIndex }) => {
    const allFeatures = tileIndex.getTile(zoom, x, y)?.features ?? []
    const features = allFeatures.filter(({ tags }) => zoom >= (MIN_ZOOM_BY_RANK[Number(tags?.rank)] ?? 0))

    return features.length > 0 ? [[layerName, { features }]] : []
  })

  return { zoom, x, y, data: vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2 }) }
}

/** Returns every tile of the chart in the order of the PMTiles tile ids, which keeps the directory small. */
export function buildChartTiles(): ChartTile[] {
  return ZOOM_BANDS.flatMap(zoomBand => {
    const layerIndexes = loadLayerIndexes(zoomBand)

    return listTileAddresses(zoomBand).map(address => buildTile(layerIndexes, address))
  }).sort((first, second) => calculateTileId(first) - calculateTileId(second))
}
