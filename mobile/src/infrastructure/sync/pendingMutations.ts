import { type Collection, COLLECTIONS } from '@chakara/domain/records/collections'
import { MAX_PUSH_BYTES, takeBatch } from '@chakara/domain/records/syncBatch'
import type { Mutation } from '@chakara/domain/records/syncProtocol'
import { SECOND_MS } from '@chakara/domain/time/durations'
import { toEpochMs, toIsoString } from '@chakara/domain/time/ist'

import { createEntry, type RecordEntry } from './recordEntry'
import type { Replica } from './replica'

/** Allows for clock differences between server instances. */
const FUTURE_TOLERANCE_MS = 5 * SECOND_MS

type QueuedEdit = { collection: Collection; id: string; entry: RecordEntry }

/** Returns `time`, or the first time that is later than `replacedEntry`. */
export function calculateUpdatedAt(time: number, replacedEntry: RecordEntry | undefined): string {
  return toIsoString(replacedEntry ? Math.max(time, toEpochMs(replacedEntry.updatedAt) + 1) : time)
}

/** Returns the edits to push. A rejected edit is queued again only when the user changes the record. */
function listQueuedEdits({ stores }: Replica): QueuedEdit[] {
  return COLLECTIONS.flatMap(collection =>
    [...stores[collection].pendingIds].flatMap(id => {
      const entry = stores[collection].getEntry(id)

      return entry && !entry.rejection ? { collection, id, entry } : []
    })
  )
}

function* generateMutations(edits: QueuedEdit[]): Generator<Mutation> {
  for (const { collection, id, entry } of edits) {
    const { id: _id, updatedAt: _updatedAt, ...content } = entry.record ?? {}
    yield { collection, id, updatedAt: entry.updatedAt, record: entry.record && content }
  }
}

export function buildMutationBatch(replica: Replica): Mutation[] {
  return takeBatch(generateMutations(listQueuedEdits(replica)), MAX_PUSH_BYTES)
}

/** Returns the queued edits that are dated after the server's last known time. */
export function listFutureEdits(replica: Replica): QueuedEdit[] {
  const latestUpdatedAt = toIsoString(replica.getMetadata().lastServerTime + FUTURE_TOLERANCE_MS)

  return listQueuedEdits(replica).filter(edit => edit.entry.updatedAt > latestUpdatedAt)
}

/**
 * Must run directly after a response. The server would clamp a future time to a later value on every retry, and the
 * retry would then overwrite another phone's more recent edit.
 */
export function lowerFutureEdits(replica: Replica): void {
  for (const { collection, id, entry } of listFutureEdits(replica)) {
    const store = replica.stores[collection]
    const updatedAt = calculateUpdatedAt(replica.getMetadata().lastServerTime + 1, store.readSyncedEntry(id))
    if (updatedAt < entry.updatedAt) store.writePendingEntry(id, createEntry(id, { updatedAt, record: entry.record }))
  }
}
