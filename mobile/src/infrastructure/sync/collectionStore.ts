import type { Collection } from '@chakara/domain/records/collections'
import type { RecordMetadata } from '@chakara/domain/records/commonFields'

import { type KeyValueStorage, writeJson } from '../storage/KeyValueStorage'
import { readEntry, type RecordEntry } from './recordEntry'

export type CollectionStore = {
  /** The records with an edit that the server has not accepted, including rejected edits. */
  pendingIds: ReadonlySet<string>
  syncedIds: ReadonlySet<string>
  /** Returns the pending entry, or else the synced entry. */
  getEntry: (id: string) => RecordEntry | undefined
  readSyncedEntry: (id: string) => RecordEntry | undefined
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
  storageKeys: readonly string[],
  collection: Collection,
  onCorruptEntry: () => void
): CollectionStore {
  const prefixes = { synced: `${collection}/synced/`, pending: `${collection}/pending/` }
  const ids = { synced: collectIds(storageKeys, prefixes.synced), pending: collectIds(storageKeys, prefixes.pending) }
  const entryCache = new Map<string, RecordEntry>()
  let listCache: RecordMetadata[] | null = null

  function removeKey(kind: KeyKind, id: string): void {
    storage.remove(prefixes[kind] + id)
    ids[kind].delete(id)
  }

  function readKey(kind: KeyKind, id: string): RecordEntry | undefined {
    if (!ids[kind].has(id)) return undefined

    const entry = readEntry(storage, prefixes[kind] + id, id)
    if (!entry) {
      onCorruptEntry()
      removeKey(kind, id)
    }

    return entry
  }

  function writeKey(kind: KeyKind, id: string, entry: RecordEntry): void {
    writeJson(storage, prefixes[kind] + id, entry)
    ids[kind].add(id)
    if (entry.record !== (entryCache.get(id)?.record ?? null)) listCache = null
    entryCache.set(id, entry)
  }

  function getEntry(id: string): RecordEntry | undefined {
    const entry = entryCache.get(id) ?? readKey('pending', id) ?? readKey('synced', id)
    if (entry) entryCache.set(id, entry)

    return entry
  }

  return {
    pendingIds: ids.pending,
    syncedIds: ids.synced,
    getEntry,
    readSyncedEntry: id => readKey('synced', id),
    listRecords() {
      listCache ??= [...new Set([...ids.synced, ...ids.pending])].flatMap(id => getEntry(id)?.record ?? [])

      return listCache
    },
    writePendingEntry: (id, entry) => writeKey('pending', id, entry),
    writeSyncedEntry(id, entry) {
      writeKey('synced', id, entry)
      // After a crash at this point the edit is pushed again, which is idempotent.
      if (ids.pending.has(id)) removeKey('pending', id)
    }
  }
}

function collectIds(storageKeys: readonly string[], prefix: string): Set<string> {
  return new Set(storageKeys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)))
}
