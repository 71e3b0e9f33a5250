import type { KeyValueStorage, StorageOpener } from '../../mobile/src/infrastructure/storage/KeyValueStorage'

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>()

  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear()
  }
}

export function createMemoryStorageOpener(): StorageOpener {
  const instances = new Map<string, KeyValueStorage>()

  return instanceId => {
    const storage = instances.get(instanceId) ?? createMemoryStorage()
    instances.set(instanceId, storage)

    return storage
  }
}
