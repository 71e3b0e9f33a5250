/** The part of the MMKV API that the app uses. All operations are synchronous. */
export interface KeyValueStorage {
  getString(key: string): string | undefined
  set(key: string, value: string): void
  remove(key: string): unknown
  getAllKeys(): string[]
  clearAll(): void
}

/** Returns the same data for the same `instanceId`, across restarts. */
export type StorageOpener = (instanceId: string) => KeyValueStorage

/** Returns `undefined` when `key` is absent or its value is not valid JSON. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const text = storage.getString(key)
  try {
    return text === undefined ? undefined : JSON.parse(text)
  } catch {
    return undefined
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value))
}
