import type { KeyValueStorage } from '@infrastructure/storage/KeyValueStorage'

/** Unencrypted, in `localStorage`. */
export function openBrowserStorage(instanceId: string): KeyValueStorage {
  const prefix = `${instanceId}/`
  const storage: KeyValueStorage = {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    clearAll: () => storage.getAllKeys().forEach(storage.remove)
  }

  return storage
}
