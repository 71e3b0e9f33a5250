import type { ResponseCache } from './responseCache'

export function listStoredKeys({ cacheStorage }: ResponseCache, keyPrefix: string): string[] {
  return cacheStorage.getAllKeys().filter(key => key.startsWith(keyPrefix))
}

/** Removes the responses from storage, and from memory unless a screen shows them. */
export function evictResponses({ cacheStorage, queryClient }: ResponseCache, keys: readonly string[]): void {
  for (const key of keys) {
    cacheStorage.remove(key)
    queryClient.removeQueries({ queryKey: [key], type: 'inactive' })
  }
}
