import type { AlertDetails } from '@chakara/domain/alerts/alert'
import type { RegionId } from '@chakara/domain/regions/regions'

import type { Queryable } from '../database/pool'

export interface PushSender {
  register(token: string, regions: RegionId[]): Promise<void>
  send(regions: RegionId[], title: string, body: string, details?: AlertDetails): Promise<void>
}

/**
 * Binds a sender to the requesting user and to the request's transaction, so that a publication and its alerts commit
 * or roll back together.
 */
export type PushSenderFactory = (database: Queryable, userId: string) => PushSender
