import type { Collection } from '@chakara/domain/records/collections'
import type { RecordMetadata } from '@chakara/domain/records/commonFields'

import { type KeyValueStorage, writeJson } from '../storage/KeyValueStorage'
import type { KeyIndex } from './keyIndex'
import { readEntry, type RecordEntry } from './recordEntry'

export type CollectionStore = {
  /** The records with an edit that the server has not accepted, including rejected edits. */
  pendingIds: ReadonlySet<string>
  countSyncedEntries: () => number
  /** Returns the pending entry, or else the synced entry. */
  getEntry: (id: string) => RecordEntry | undefined
  readSyncedEntry: (id: string) => RecordEntry | undefined
  getAllEntries: () => ReadonlyMap<string, RecordEntry>
  listRecords: () => readonly RecordMetadata[]
  writePendingEntry: (id: string, entry: RecordEntry) => void
  writeSyncedEntry: (id: string, entry: RecordEntry) => void
}

type KeyKind = 'synced' | 'pending'

/**
 * Stores each record under `<collection>/synced/<id>`, and an edit under `<collection>/pending/<id>` until the server
 * accepts it. The key names alone identify the pending edits, so a value is parsed only when it is first requested.
 */
export function createCollectionStore(
  storage: KeyValueStorage,
  keyIndex: KeyIndex,
  collection: Collection,
  onCorruptEntry: () => void
): CollectionStore {
  const prefixes = { synced: `${collection}/synced/`, pending: `${collection}/pending/` }
  const entryCache = new Map<string, RecordEntry>()
  let isCacheComplete = false
  let listCache: RecordMetadata[] | null = null

  function getIds(kind: KeyKind): Set<string> {
    return keyIndex.getIds(prefixes[kind])
  }

  function removeKey(kind: KeyKind, id: string): void {
    storage.remove(prefixes[kind] + id)
    getIds(kind).delete(id)
  }

  function readKey(kind: KeyKind, id: string): RecordEntry | undefined {
    if (!getIds(kind).has(id)) return undefined

    const entry = readEntry(storage, prefixes[kind] + id, id)
    if (!entry) {
      onCorruptEntry()
      removeKey(kind, id)
    }

    return entry
  }

  function writeKey(kind: KeyKind, id: string, entry: RecordEntry): void {
    writeJson(storage, prefixes[kind] + id, entry)
    getIds(kind).add(id)
    if (entry.record !== (entryCache.get(id)?.record ?? null)) listCache = null
    entryCache.set(id, entry)
  }

  function getEntry(id: string): RecordEntry | undefined {
    const entry = entryCache.get(id) ?? readKey('pending', id) ?? readKey('synced', id)
    if (entry) entryCache.set(id, entry)

    return entry
  }

  function getAllEntries(): ReadonlyMap<string, RecordEntry> {
    if (!isCacheComplete) for (const id of [...getIds('synced'), ...getIds('pending')]) getEntry(id)
    isCacheComplete = true

    return entryCache
  }

  return {
    pendingIds: getIds('pending'),
    countSyncedEntries: () => keyIndex.countIds(prefixes.synced),
    getEntry,
    getAllEntries,
    readSyncedEntry: id => readKey('synced', id),
    listRecords() {
      listCache ??= [...getAllEntries().values()].map(entry => entry.record).filter(record => record !== null)

      return listCache
    },
    writePendingEntry: (id, entry) => writeKey('pending', id, entry),
    writeSyncedEntry(id, entry) {
      writeKey('synced', id, entry)
      // After a crash at this point the edit is pushed again, which is idempotent.
      if (getIds('pending').has(id)) removeKey('pending', id)
    }
  }
}
