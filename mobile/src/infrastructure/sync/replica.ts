import { type Collection, COLLECTIONS } from '@chakara/domain/records/collections'
import { z } from 'zod'

import { type KeyValueStorage, readJson, writeJson } from '../storage/KeyValueStorage'
import { type CollectionStore, createCollectionStore } from './collectionStore'
import { createKeyIndex } from './keyIndex'

const METADATA_KEY = 'sync-metadata'

const metadataSchema = z.object({
  formatVersion: z.literal(1),
  cursor: z.int().min(0).nullable(),
  hasMore: z.boolean(),
  checkpointId: z.guid().nullable(),
  /** The number of synced entries when `cursor` was saved. Tombstones are kept, so only data loss reduces it. */
  syncedEntryCount: z.number(),
  /** The `serverTime` of the latest response. */
  lastServerTime: z.number(),
  /** The server's time minus the device's. */
  clockOffsetMs: z.number()
})
export type SyncMetadata = z.infer<typeof metadataSchema>

const INITIAL_METADATA: SyncMetadata = {
  formatVersion: 1,
  cursor: null,
  hasMore: true,
  checkpointId: null,
  syncedEntryCount: 0,
  lastServerTime: 0,
  clockOffsetMs: 0
}

/** The phone's copy of one user's records. */
export type Replica = {
  stores: Record<Collection, CollectionStore>
  getMetadata: () => SyncMetadata
  updateMetadata: (changes: Partial<SyncMetadata>) => void
  countSyncedEntries: () => number
}

/** When a value is corrupt or a key is missing, the cursor is reset so that the next sync pulls every record again. */
export function openReplica(storage: KeyValueStorage, onCorruptEntry: () => void): Replica {
  const keyIndex = createKeyIndex(storage.getAllKeys())
  const stores = { vessels: openStore('vessels'), trips: openStore('trips'), catches: openStore('catches') }
  let metadata = metadataSchema.safeParse(readJson(storage, METADATA_KEY)).data ?? INITIAL_METADATA

  function openStore(collection: Collection): CollectionStore {
    return createCollectionStore(storage, keyIndex, collection, () => {
      updateMetadata({ cursor: null })
      onCorruptEntry()
    })
  }

  function updateMetadata(changes: Partial<SyncMetadata>): void {
    metadata = { ...metadata, ...changes }
    writeJson(storage, METADATA_KEY, metadata)
  }

  function countSyncedEntries(): number {
    return COLLECTIONS.reduce((count, collection) => count + stores[collection].countSyncedEntries(), 0)
  }

  if (countSyncedEntries() < metadata.syncedEntryCount) metadata = { ...metadata, cursor: null }

  return { stores, getMetadata: () => metadata, updateMetadata, countSyncedEntries }
}
