import type { Collection, RecordByCollection } from '@chakara/domain/records/collections'
import type { SyncEngine } from '@infrastructure/sync/syncEngine'
import { useSyncExternalStore } from 'react'

import { useSession } from './useSession'

/** `select` must return the result of one engine getter unchanged. */
export function useSyncEngineValue<Value>(select: (syncEngine: SyncEngine) => Value): Value {
  const { syncEngine } = useSession()

  return useSyncExternalStore(syncEngine.subscribe, () => select(syncEngine))
}

/** The first call for a collection parses all of its records, so screens that show at start-up avoid `catches`. */
export function useRecords<Name extends Collection>(collection: Name): readonly RecordByCollection[Name][] {
  return useSyncEngineValue(syncEngine => syncEngine.listRecords(collection))
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined
): RecordByCollection[Name] | null {
  return useSyncEngineValue(syncEngine => (id ? syncEngine.getRecord(collection, id) : null))
}
