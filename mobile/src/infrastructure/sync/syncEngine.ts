import {
  type Collection,
  COLLECTIONS,
  INPUT_SCHEMAS,
  type InputByCollection,
  type RecordByCollection,
  type RecordContent
} from '@chakara/domain/records/collections'
import { type Rejection, type SyncRequest, syncResponseSchema } from '@chakara/domain/records/syncProtocol'
import type { Clock } from '@chakara/domain/time/ist'

import type { KeyValueStorage } from '../storage/KeyValueStorage'
import { buildMutationBatch, calculateUpdatedAt, listFutureEdits, lowerFutureEdits } from './pendingMutations'
import { createEntry } from './recordEntry'
import { openReplica } from './replica'
import { correctDeviceTime } from './serverClock'
import { applySyncResponse } from './syncResponse'
import { createSyncScheduler, type SyncScheduler } from './syncScheduler'

export type SyncStatus = 'synced' | 'pending' | 'rejected'

/** Every getter returns the same value or object until its data changes, as `useSyncExternalStore` requires. */
export type SyncEngine = SyncScheduler & {
  /** The order is unspecified. */
  listRecords: <Name extends Collection>(collection: Name) => readonly RecordByCollection[Name][]
  getRecord: <Name extends Collection>(collection: Name, id: string) => RecordByCollection[Name] | null
  /** Creates or replaces the record and requests a sync. `id` is a lower-case UUID. Throws when `input` is invalid. */
  saveRecord: <Name extends Collection>(collection: Name, id: string, input: InputByCollection[Name]) => void
  deleteRecord: (collection: Collection, id: string) => void
  getSyncStatus: (collection: Collection, id: string) => SyncStatus
  getRejection: (collection: Collection, id: string) => Rejection | null
  /** Counts the edits that exist only on this phone, including deletions and rejected edits. */
  countPendingEdits: () => number
  /** False until the account's records are downloaded, so an empty list does not yet mean that there are none. */
  isDownloadComplete: () => boolean
  /** The device's time, corrected by the last measured offset from the server. */
  getCurrentTime: Clock
  /** Calls `listener` after each local edit and each response. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void
}

type SyncEngineDependencies = {
  /** One user's storage. The engine caches it, so only one engine may use it at a time. */
  storage: KeyValueStorage
  /** Sends `POST /sync` as that user, and resolves to the response body. */
  postSync: (request: SyncRequest) => Promise<unknown>
  getDeviceTime: Clock
}

export function createSyncEngine({ storage, postSync, getDeviceTime }: SyncEngineDependencies): SyncEngine {
  const scheduler = createSyncScheduler(syncRecords)
  const replica = openReplica(storage, scheduler.requestSync)
  const { stores } = replica
  const listeners = new Set<() => void>()

  function notifyListeners(): void {
    listeners.forEach(listener => listener())
  }

  async function syncRecords(signal: AbortSignal): Promise<void> {
    // An edit's time can come from a wrong device clock, so a request without mutations first reads the server's time.
    let mutations = listFutureEdits(replica).length > 0 ? [] : buildMutationBatch(replica)
    do {
      const { cursor, checkpointId } = replica.getMetadata()
      const requestTime = getDeviceTime()
      const body = await postSync({ cursor, checkpointId, mutations })
      if (signal.aborted) return

      const request = { cursor, mutations, requestTime, responseTime: getDeviceTime() }
      applySyncResponse(replica, request, syncResponseSchema.parse(body))
      lowerFutureEdits(replica)
      mutations = buildMutationBatch(replica)
      notifyListeners()
    } while (mutations.length > 0 || replica.getMetadata().hasMore)
  }

  function getCurrentTime(): number {
    return correctDeviceTime(getDeviceTime(), replica.getMetadata())
  }

  function writeEdit(collection: Collection, id: string, record: RecordContent | null): void {
    const updatedAt = calculateUpdatedAt(getCurrentTime(), stores[collection].getEntry(id))
    stores[collection].writePendingEntry(id, createEntry(id, { updatedAt, record }))
    void scheduler.requestSync()
    notifyListeners()
  }

  function getRejection(collection: Collection, id: string): Rejection | null {
    return stores[collection].getEntry(id)?.rejection ?? null
  }

  return {
    ...scheduler,
    listRecords: collection => stores[collection].listRecords() as readonly RecordByCollection[typeof collection][],
    getRecord: (collection, id) =>
      (stores[collection].getEntry(id)?.record ?? null) as RecordByCollection[typeof collection] | null,
    saveRecord: (collection, id, input) => writeEdit(collection, id, INPUT_SCHEMAS[collection].parse(input)),
    deleteRecord: (collection, id) => writeEdit(collection, id, null),
    getSyncStatus(collection, id) {
      if (getRejection(collection, id)) return 'rejected'

      return stores[collection].pendingIds.has(id) ? 'pending' : 'synced'
    },
    getRejection,
    countPendingEdits: () => COLLECTIONS.reduce((count, collection) => count + stores[collection].pendingIds.size, 0),
    isDownloadComplete: () => !replica.getMetadata().hasMore,
    getCurrentTime,
    subscribe(listener) {
      listeners.add(listener)

      return () => listeners.delete(listener)
    }
  }
}
