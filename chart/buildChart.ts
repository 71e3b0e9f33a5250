import { writeFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { buildChartArchive } from './chartArchive'

const outputPath = fileURLToPath(new URL('../mobile/assets/chart/chart.pmtiles', import.meta.url))
const archive = await buildChartArchive()
await writeFile(outputPath, archive)
console.log(`Wrote ${archive.length} bytes to ${outputPath}`)
