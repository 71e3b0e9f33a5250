import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'

const EXPORT_DIRECTORY = new URL('../mobile/dist/', import.meta.url)
const MAX_BYTECODE_BYTES = 6_500_000
const MAX_ASSET_BYTES = 8_000_000
const FORBIDDEN_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(maplibre-gl|react-native-web)\//

type ExportMetadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> }

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(new URL(relativePath, EXPORT_DIRECTORY), 'utf8'))
}

function getFileSize(relativePath: string): number {
  return statSync(new URL(relativePath, EXPORT_DIRECTORY)).size
}

const { fileMetadata } = readJsonFile<ExportMetadata>('metadata.json')
assert.deepEqual(Object.keys(fileMetadata).toSorted(), ['android', 'ios'])

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundle}.map`)
  const bytecodeBytes = getFileSize(bundle)
  const assetBytes = [...new Set(assets.map(asset => asset.path))].reduce((sum, path) => sum + getFileSize(path), 0)
  console.log(
    `${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode, ${assetBytes} bytes of assets`
  )

  assert.deepEqual(
    sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    []
  )
  assert.ok(bytecodeBytes <= MAX_BYTECODE_BYTES, `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`)
  assert.ok(assetBytes <= MAX_ASSET_BYTES, `${platform} assets exceed ${MAX_ASSET_BYTES} bytes`)
}
