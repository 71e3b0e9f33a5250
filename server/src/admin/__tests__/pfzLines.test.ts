import { describe, expect, it } from 'vitest'

import { readPfzLines } from '../input/pfzLines'
import { buildLineString, writeGeoJsonFile, writeTemporaryFile } from './support/inputFiles'

const KERALA_LINE = buildLineString([75.8, 10.1], [75.8, 10.3])
const GOA_LINE = buildLineString([73.5, 15.2], [73.5, 15.4])

describe('readPfzLines', () => {
  it('splits a MultiLineString', async () => {
    const geometry = { type: 'MultiLineString', coordinates: [KERALA_LINE.coordinates, GOA_LINE.coordinates] }

    expect(await readPfzLines(writeGeoJsonFile(geometry))).toEqual([KERALA_LINE, GOA_LINE])
  })

  it.each([
    [89, 2, 10.0008],
    [111, 3, 10.001]
  ])('simplifies a line with a bend of %i m to %i vertices', async (_deviationM, expectedCount, middleLat) => {
    const [line] = await readPfzLines(writeGeoJsonFile(buildLineString([75.6, 10], [75.7, middleLat], [75.8, 10])))

    expect(line.coordinates).toHaveLength(expectedCount)
  })

  it('rounds to 4 decimals', async () => {
    const filePath = writeGeoJsonFile(buildLineString([75.812345, 10.123456], [75.8, 10.3]))

    expect(await readPfzLines(filePath)).toEqual([buildLineString([75.8123, 10.1235], [75.8, 10.3])])
  })

  it('discards altitudes', async () => {
    const filePath = writeGeoJsonFile(buildLineString([75.8, 10.1, 0], [75.8, 10.3, 0]))

    expect(await readPfzLines(filePath)).toEqual([KERALA_LINE])
  })

  it('reads a file with a byte order mark', async () => {
    const content = `\ufeff${JSON.stringify({ features: [{ geometry: KERALA_LINE }] })}`

    expect(await readPfzLines(writeTemporaryFile('lines.geojson', content))).toEqual([KERALA_LINE])
  })

  it.each([
    ['swapped coordinates', buildLineString([10.1, 75.8], [10.3, 75.8]), /feature 2: .* is outside the chart area/],
    ['one vertex', buildLineString([75.8, 10.1]), /feature 2: .* at least 2 vertices/],
    ['a point', { type: 'Point', coordinates: [75.8, 10.1] }, /feature 2: .* must be a LineString or MultiLineString/],
    ['no geometry', null, /feature 2: .* must be a LineString or MultiLineString/]
  ])('names a feature with %s', async (_description, geometry, expectedMessage) => {
    await expect(readPfzLines(writeGeoJsonFile(KERALA_LINE, geometry))).rejects.toThrow(expectedMessage)
  })

  it.each([
    ['<html>Service unavailable</html>', 'is not valid JSON'],
    ['{"type":"FeatureCollection","features":[]}', 'expected a GeoJSON FeatureCollection of 1 to 3000 features']
  ])('rejects the content %s', async (content, expectedMessage) => {
    await expect(readPfzLines(writeTemporaryFile('lines.geojson', content))).rejects.toThrow(expectedMessage)
  })
})
