import type { ProfileDetails, Role } from '@chakara/domain/account/profile'
import { toIsoString } from '@chakara/domain/time/ist'
import { findProfile, upsertProfile } from '@chakara/server/profile/queries'
import type { Pool } from 'pg'

export type TestAccount = ProfileDetails & { email: string; role: Role }

export const FISHER_ACCOUNT: TestAccount = {
  email: 'fisher@example.com',
  role: 'fisher',
  displayName: 'Sample Fisher',
  homeRegion: 'kerala',
  landingCentre: { name: 'Munambam', lat: 10.182, lon: 76.172 },
  units: 'km',
  recordKeeping: true
}

export const EDITOR_ACCOUNT: TestAccount = {
  ...FISHER_ACCOUNT,
  email: 'editor@example.com',
  role: 'editor',
  displayName: 'Sample Editor',
  recordKeeping: false
}

/** Returns the user's id. An existing profile is left unchanged. */
export async function seedAccount(pool: Pool, account: TestAccount, currentTime: number): Promise<string> {
  const { email, role, ...details } = account
  const { rows } = await pool.query<{ id: string }>(
    'INSERT INTO users (email, role) VALUES ($1, $2) ON CONFLICT (email) DO UPDATE SET role = $2 RETURNING id',
    [email, role]
  )
  const userId = rows[0]!.id
  if (!(await findProfile(pool, userId))) {
    await upsertProfile(pool, userId, { ...details, disclaimerAcceptedAt: toIsoString(currentTime) })
  }

  return userId
}
