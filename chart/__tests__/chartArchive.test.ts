import { readFileSync } from 'node:fs'

import { BufferReader, S2PMTilesReader } from 's2-pmtiles'
import { describe, expect, it } from 'vitest'

import { buildChartArchive } from '../chartArchive'
import { buildChartTiles } from '../chartTiles'

const bundledArchive = readFileSync(new URL('../../mobile/assets/chart/chart.pmtiles', import.meta.url))

// Compressed bytes and their offsets depend on the zlib version, so the archives are not compared as a whole.
describe('bundled chart.pmtiles', () => {
  it('contains the tiles that the sources produce', async () => {
    const reader = new S2PMTilesReader(new BufferReader(new Uint8Array(bundledArchive)))
    let equalTileCount = 0

    for (const { zoom, x, y, data } of buildChartTiles()) {
      if (Buffer.from(data).equals(await reader.getTile(zoom, x, y))) equalTileCount++
    }

    expect(equalTileCount).toBe((await reader.getHeader()).numAddressedTiles)
  })

  it('has the tile counts, formats, zoom range, bounds and centre of a rebuilt archive', async () => {
    const readHeaderFields = archive => archive.subarray(72, 127)

    expect(readHeaderFields(await buildChartArchive())).toEqual(readHeaderFields(bundledArchive))
  })
})
