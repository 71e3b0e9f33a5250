import { BufferWriter, Compression, S2PMTilesWriter, TileType } from 's2-pmtiles'

import { buildChartTiles, OVERVIEW_BOUNDS } from './chartTiles'

const METADATA = {
  name: 'India sea chart',
  format: 'pbf',
  attribution: '© OpenStreetMap contributors, GeoNames, NOAA, Natural Earth. Not for navigation.',
  vector_layers: [
    { id: 'bathymetry', fields: { min_depth: 'Number' } },
    { id: 'land', fields: { kind: 'String' } },
    { id: 'boundaries', fields: { name: 'String', neighbour: 'String', status: 'String', agreement: 'String' } },
    {
      id: 'places',
      fields: {
        name: 'String',
        kind: 'String',
        rank: 'Number',
        population: 'Number',
        country: 'String',
        geonames_id: 'Number'
      }
    }
  ]
}

const CENTRE = { lon: 80, lat: 15, zoom: 3 }

// Byte offsets in the header of PMTiles version 3.
const BOUNDS_OFFSET = 102
const CENTRE_ZOOM_OFFSET = 118
const CENTRE_POSITION_OFFSET = 119

/** The header stores degrees as 32-bit integers in units of 1e-7. */
function writeDegrees(archive: Buffer, offset: number, values: number[]): void {
  values.forEach((degrees, index) => archive.writeInt32LE(degrees * 1e7, offset + index * Int32Array.BYTES_PER_ELEMENT))
}

/** Returns the content of `chart.pmtiles`. */
export async function buildChartArchive(): Promise<Buffer> {
  const bufferWriter = new BufferWriter()
  const archiveWriter = new S2PMTilesWriter(bufferWriter, TileType.Pbf, Compression.Gzip)
  for (const { zoom, x, y, data } of buildChartTiles()) await archiveWriter.writeTileXYZ(zoom, x, y, data)
  await archiveWriter.commit(METADATA)

  // The writer leaves the bounds and the centre at zero, and MapLibre requests no tile outside the bounds.
  const archive = Buffer.from(bufferWriter.commit())
  writeDegrees(archive, BOUNDS_OFFSET, OVERVIEW_BOUNDS)
  archive.writeUInt8(CENTRE.zoom, CENTRE_ZOOM_OFFSET)
  writeDegrees(archive, CENTRE_POSITION_OFFSET, [CENTRE.lon, CENTRE.lat])

  return archive
}
