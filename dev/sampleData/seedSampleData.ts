import type { Pool } from 'pg'

import { EDITOR_ACCOUNT, FISHER_ACCOUNT, seedAccount } from './accounts'
import { seedSampleAdvisories } from './advisories'
import { seedSampleRecords } from './records'
import { seedSampleTides } from './tides'

export async function seedSampleData(pool: Pool, currentTime: number): Promise<void> {
  await seedAccount(pool, EDITOR_ACCOUNT, currentTime)
  await seedSampleRecords(pool, await seedAccount(pool, FISHER_ACCOUNT, currentTime), currentTime)
  await seedSampleAdvisories(pool, currentTime)
  await seedSampleTides(pool, currentTime)
}
