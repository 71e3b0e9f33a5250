import type { KeyValueStorage } from './KeyValueStorage'

/** Returns a view of `storage` that ignores `set` while `isWritable` returns false. */
export function guardStorageWrites(storage: KeyValueStorage, isWritable: () => boolean): KeyValueStorage {
  return {
    getString: key => storage.getString(key),
    set(key, value) {
      if (isWritable()) storage.set(key, value)
    },
    remove: key => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
    clearAll: () => storage.clearAll()
  }
}
