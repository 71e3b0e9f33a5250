import type { Change, Mutation, MutationResult, SyncResponse } from '@chakara/domain/records/syncProtocol'
import { toEpochMs } from '@chakara/domain/time/ist'

import type { CollectionStore } from './collectionStore'
import { createEntry } from './recordEntry'
import type { Replica } from './replica'
import { calculateClockOffsetMs } from './serverClock'

/** What was sent, and the device times before and after the request. */
type CompletedRequest = { cursor: number | null; mutations: Mutation[]; requestTime: number; responseTime: number }

/** Each entry keeps its `updatedAt`, so the server applies only the versions that it has lost. */
function queueAllEntries(store: CollectionStore): void {
  for (const [id, entry] of store.getAllEntries()) store.writePendingEntry(id, entry)
}

function applyResult(store: CollectionStore, { id, updatedAt }: Mutation, result: MutationResult): void {
  const entry = store.getEntry(id)
  // An edit made during the request stays pending.
  if (entry?.updatedAt !== updatedAt) return

  if (result.status === 'rejected') store.writePendingEntry(id, { ...entry, rejection: result.error })
  else if (result.status === 'superseded') store.writeSyncedEntry(id, createEntry(id, result))
  else if (result.updatedAt === updatedAt) store.writeSyncedEntry(id, entry)
  else store.writeSyncedEntry(id, createEntry(id, { updatedAt: result.updatedAt, record: entry.record }))
}

function applyChange(store: CollectionStore, change: Change): void {
  // If the change is later than the pending edit, the push of that edit returns it again.
  if (!store.pendingIds.has(change.id)) store.writeSyncedEntry(change.id, createEntry(change.id, change))
}

/**
 * A crash after any write loses nothing: the checkpoint is saved before the records that it covers, and the cursor
 * after them.
 */
export function applySyncResponse(replica: Replica, request: CompletedRequest, response: SyncResponse): void {
  const { stores } = replica
  const { results, changes, cursor, hasMore, checkpointId } = response
  if (response.isReset) Object.values(stores).forEach(queueAllEntries)

  // The cursor differs when a corrupt entry was found during the request. That reset must not be overwritten.
  const isCursorCurrent = replica.getMetadata().cursor === request.cursor
  const lastServerTime = toEpochMs(response.serverTime)
  const clockOffsetMs = calculateClockOffsetMs(lastServerTime, request.requestTime, request.responseTime)
  replica.updateMetadata({ checkpointId, lastServerTime, clockOffsetMs, ...(response.isReset && { cursor: null }) })

  request.mutations.forEach((mutation, index) => applyResult(stores[mutation.collection], mutation, results[index]!))
  changes.forEach(change => applyChange(stores[change.collection], change))
  if (isCursorCurrent) replica.updateMetadata({ cursor, hasMore, syncedEntryCount: replica.countSyncedEntries() })
}
