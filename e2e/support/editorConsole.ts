import { writeFile } from 'node:fs/promises'

import { loadAdvisoriesCommand } from '@chakara/server/admin/loadAdvisories'
import { test } from '@playwright/test'

import { buildLine, SAMPLE_COASTS } from '../../dev/sampleData/advisoriesGeometry'

/** Runs `load-advisories` on a file of `lineCount` distinct lines along all coasts. */
export async function loadZoneDrafts(backend, lineCount, validTo) {
  const origins = Object.values(SAMPLE_COASTS).flatMap(coast => coast.origins)
  const features = Array.from({ length: lineCount }, (_, index) => {
    const offshoreKm = 25 + (60 * index) / lineCount

    return { type: 'Feature', geometry: buildLine(origins[index % origins.length], [offshoreKm, 0], 40) }
  })
  const filePath = test.info().outputPath('lines.geojson')
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }))
  const { pool, databaseUrl, getCurrentTime } = backend
  await loadAdvisoriesCommand.run([filePath, '--valid-to', validTo], {
    pool,
    databaseUrl,
    currentTime: getCurrentTime()
  })
}
