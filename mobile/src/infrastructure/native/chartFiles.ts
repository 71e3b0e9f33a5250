import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'

import { GLYPHS_ASSET, TILES_ASSET } from '../chart/chartAssets'
import { CHART_FONT, type ChartUrls } from '../chart/chartStyle'

/** In a release build `downloadAsync` copies the asset out of the app package and uses no network. */
async function extractAsset(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync()
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`)

  return localUri
}

async function extractAllAssets(): Promise<ChartUrls> {
  const [tilesUri, glyphsUri] = await Promise.all([extractAsset(TILES_ASSET), extractAsset(GLYPHS_ASSET)])

  const fontDirectory = new Directory(Paths.cache, 'glyphs', CHART_FONT)
  fontDirectory.create({ intermediates: true, idempotent: true })
  const assetFile = new File(glyphsUri)
  const glyphFile = new File(fontDirectory, '0-255.pbf')
  // The hashes differ when the copy is missing, incomplete or from an earlier release.
  if (glyphFile.md5 !== assetFile.md5) assetFile.copySync(glyphFile, { overwrite: true })

  return {
    tilesUrl: `pmtiles://${tilesUri}`,
    glyphsUrl: glyphFile.uri.replace(`${CHART_FONT}/0-255`, '{fontstack}/{range}')
  }
}

let pendingExtraction: Promise<ChartUrls> | undefined

/**
 * MapLibre Native reads tiles and glyphs from files: `pmtiles://asset://` crashes on Android. Concurrent calls share
 * one extraction, because expo-asset writes the file in place. The result is not retained, because the system can
 * clear the cache directory at any time.
 */
export function extractChartFiles(): Promise<ChartUrls> {
  pendingExtraction ??= extractAllAssets().finally(() => {
    pendingExtraction = undefined
  })

  return pendingExtraction
}
