import { GLYPHS_ASSET, TILES_ASSET } from '@infrastructure/chart/chartAssets'
import type { ChartUrls } from '@infrastructure/chart/chartStyle'
import { Asset } from 'expo-asset'
import { addProtocol } from 'maplibre-gl'
import { FileSource, PMTiles, Protocol } from 'pmtiles'

async function loadAsset(moduleId: number): Promise<Blob> {
  return (await fetch(Asset.fromModule(moduleId).uri)).blob()
}

// Metro does not answer range requests, so both files are held in memory.
const glyphFile = loadAsset(GLYPHS_ASSET)
const tileProtocol = loadAsset(TILES_ASSET).then(archive => {
  const protocol = new Protocol()
  protocol.add(new PMTiles(new FileSource(new File([archive], 'chart'))))

  return protocol
})

addProtocol('glyphs', async () => ({ data: await (await glyphFile).arrayBuffer() }))
addProtocol('pmtiles', async (request, abortController) => (await tileProtocol).tilev4(request, abortController))

export const BROWSER_CHART_URLS: ChartUrls = { tilesUrl: 'pmtiles://chart', glyphsUrl: 'glyphs://{fontstack}/{range}' }
