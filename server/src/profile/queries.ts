import type { Profile, ProfileInput } from '@chakara/domain/account/profile'

import type { Queryable } from '../database/pool'

export async function findProfile(database: Queryable, userId: string): Promise<Profile | null> {
  const { rows } = await database.query<Profile>(
    `SELECT profiles.id, user_id AS "userId", display_name AS "displayName", home_region AS "homeRegion",
            landing_centre AS "landingCentre", units, record_keeping AS "recordKeeping",
            disclaimer_accepted_at AS "disclaimerAcceptedAt", users.role, profiles.created_at AS "createdAt"
     FROM profiles JOIN users ON users.id = profiles.user_id
     WHERE user_id = $1`,
    [userId]
  )

  return rows[0] ?? null
}

/** An update keeps the first `disclaimer_accepted_at`. */
export async function upsertProfile(database: Queryable, userId: string, input: ProfileInput): Promise<void> {
  const { displayName, homeRegion, landingCentre, units, recordKeeping, disclaimerAcceptedAt } = input
  await database.query(
    `INSERT INTO profiles
       (user_id, display_name, home_region, landing_centre, units, record_keeping, disclaimer_accepted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE
     SET display_name = $2, home_region = $3, landing_centre = $4, units = $5, record_keeping = $6`,
    [userId, displayName, homeRegion, landingCentre, units, recordKeeping, disclaimerAcceptedAt]
  )
}
