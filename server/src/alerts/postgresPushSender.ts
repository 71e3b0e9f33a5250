import type { Queryable } from '../database/pool'
import type { PushSender } from './PushSender'
import { deleteExcessDeviceTokens, insertAlerts, upsertDeviceToken } from './queries'

/** Stores subscriptions and alerts in PostgreSQL, from which phones fetch them with `GET /alerts`. */
export function createPostgresPushSender(database: Queryable, userId: string): PushSender {
  return {
    async register(token, regions) {
      await upsertDeviceToken(database, userId, token, regions)
      await deleteExcessDeviceTokens(database, userId)
    },
    async send(regions, title, body, details) {
      await insertAlerts(database, regions, { title, body, details })
    }
  }
}
