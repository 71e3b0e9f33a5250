import { Asset } from 'expo-asset'

import { extractChartFiles } from '../chartFiles'

const GLYPH_COPY_URI = 'file:///cache/glyphs/NotoSansRegular/0-255.pbf'
const mockHashByUri = new Map()

jest.mock('../../chart/chartAssets', () => ({ TILES_ASSET: 'chart.pmtiles', GLYPHS_ASSET: 'glyphs.pbf' }))
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }))
jest.mock('expo-file-system', () => {
  class FileSystemEntry {
    constructor(...segments) {
      this.uri = segments.map(segment => segment.uri ?? segment).join('/')
    }
    get md5() {
      return mockHashByUri.get(this.uri) ?? null
    }
    create() {}
    copySync(destination, options) {
      if (destination.md5 && !options?.overwrite) throw new Error(`${destination.uri} already exists`)
      mockHashByUri.set(destination.uri, this.md5)
    }
  }

  return { File: FileSystemEntry, Directory: FileSystemEntry, Paths: { cache: 'file:///cache' } }
})

beforeEach(() => {
  mockHashByUri.clear()
  mockHashByUri.set('file:///cache/glyphs.pbf', 'complete')
  Asset.fromModule
    .mockReset()
    .mockImplementation(name => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }))
})

describe('extractChartFiles', () => {
  it('returns file URLs for the tiles and glyphs', async () => {
    expect(await extractChartFiles()).toEqual({
      tilesUrl: 'pmtiles://file:///cache/chart.pmtiles',
      glyphsUrl: 'file:///cache/glyphs/{fontstack}/{range}.pbf'
    })
  })

  it('replaces an incomplete copy of the glyphs', async () => {
    mockHashByUri.set(GLYPH_COPY_URI, 'truncated')
    await extractChartFiles()

    expect(mockHashByUri.get(GLYPH_COPY_URI)).toBe('complete')
  })

  it('copies the glyphs again after the system clears the cache', async () => {
    await extractChartFiles()
    mockHashByUri.delete(GLYPH_COPY_URI)
    await extractChartFiles()

    expect(mockHashByUri.get(GLYPH_COPY_URI)).toBe('complete')
  })

  it('extracts each of the two assets once for concurrent calls', async () => {
    await Promise.all([extractChartFiles(), extractChartFiles(), extractChartFiles()])

    expect(Asset.fromModule).toHaveBeenCalledTimes(2)
  })

  it('succeeds after a failed extraction', async () => {
    Asset.fromModule.mockReturnValueOnce({ downloadAsync: () => Promise.reject(new Error('ENOSPC')) })

    await expect(extractChartFiles()).rejects.toThrow('ENOSPC')
    await expect(extractChartFiles()).resolves.toHaveProperty('tilesUrl')
  })
})
