import { MAX_BATCH_RECORD_COUNT, MAX_PULL_BYTES, takeBatch } from '@chakara/domain/records/syncBatch'
import type { MutationResult, SyncRequest, SyncResponse } from '@chakara/domain/records/syncProtocol'
import { toIsoString } from '@chakara/domain/time/ist'

import { applyMutations } from './mutations'
import { toOwnedRecord } from './queries'
import { getSyncCounter, hasCheckpoint, listChangeRows, type SyncCounter } from './syncQueries'
import type { UserTransaction } from './userTransaction'

/**
 * Detects a restore from a backup. The cursor alone is insufficient, because another phone's later writes can advance
 * the counter past it.
 */
async function hasLostWrites(
  transaction: UserTransaction,
  { cursor, checkpointId }: SyncRequest,
  counter: SyncCounter
): Promise<boolean> {
  if (cursor !== null && cursor > counter.lastChangeNumber) return true
  if (checkpointId === null || checkpointId === counter.checkpointId) return false

  return !(await hasCheckpoint(transaction, checkpointId))
}

async function pullChanges(
  transaction: UserTransaction,
  cursor: number,
  lastChangeNumber: number,
  results: MutationResult[]
): Promise<Pick<SyncResponse, 'changes' | 'cursor' | 'hasMore'>> {
  if (cursor === lastChangeNumber) return { changes: [], cursor, hasMore: false }

  // These results already give the phone the stored version.
  const excludedRecords = results.filter(result => result.status !== 'rejected')
  const limit = MAX_BATCH_RECORD_COUNT + 1
  const rows = await listChangeRows(transaction, { cursor, lastChangeNumber, excludedRecords, limit })
  const allChanges = rows.map(row => ({
    collection: row.collection,
    id: row.id,
    updatedAt: row.updatedAt,
    record: toOwnedRecord(row, transaction.userId)
  }))
  const changes = takeBatch(allChanges, MAX_PULL_BYTES)
  const hasMore = changes.length < rows.length

  return { changes, cursor: hasMore ? rows[changes.length - 1]!.changeNumber : lastChangeNumber, hasMore }
}

/** Applies the request's mutations, then returns one page of the changes after its cursor. */
export async function syncRecords(
  transaction: UserTransaction,
  request: SyncRequest,
  currentTime: number
): Promise<SyncResponse> {
  const initialCounter = await getSyncCounter(transaction)
  const isReset = await hasLostWrites(transaction, request, initialCounter)
  const results = await applyMutations(transaction, request.mutations, currentTime)
  const { lastChangeNumber, checkpointId } = results.length > 0 ? await getSyncCounter(transaction) : initialCounter
  const cursor = isReset ? 0 : (request.cursor ?? 0)
  const page = await pullChanges(transaction, cursor, lastChangeNumber, results)

  return { results, ...page, checkpointId, isReset, serverTime: toIsoString(currentTime) }
}
