import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { onTestFinished } from 'vitest'

export const TIDE_HEADER = 'station,region,lat,lon,time,kind,height_m'

/** Returns the path of a file that is deleted when the current test ends. */
export function writeTemporaryFile(fileName, content) {
  const directory = mkdtempSync(join(tmpdir(), 'chakara-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  writeFileSync(join(directory, fileName), content)

  return join(directory, fileName)
}

export function writeCsvFile(...lines) {
  return writeTemporaryFile('table.csv', lines.join('\n'))
}

export function writeGeoJsonFile(...geometries) {
  const features = geometries.map(geometry => ({ type: 'Feature', geometry, properties: {} }))

  return writeTemporaryFile('lines.geojson', JSON.stringify({ type: 'FeatureCollection', features }))
}

export function buildLineString(...coordinates) {
  return { type: 'LineString', coordinates }
}
