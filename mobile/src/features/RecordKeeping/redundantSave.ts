import type { Collection } from '@chakara/domain/records/collections'
import type { SyncEngine } from '@infrastructure/sync/syncEngine'

/**
 * True for an unchanged form whose record is stored and not rejected. Writing it would give it a later `updatedAt`,
 * and so supersede an edit from another phone that has not been pulled yet.
 */
export function isSaveRedundant(syncEngine: SyncEngine, collection: Collection, id: string, isDirty: boolean): boolean {
  return !isDirty && syncEngine.getRecord(collection, id) !== null && !syncEngine.getRejection(collection, id)
}
