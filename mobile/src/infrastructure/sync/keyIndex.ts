/** The ids of the storage keys under each prefix. Whoever writes or removes a key also updates its set. */
export type KeyIndex = {
  getIds: (prefix: string) => Set<string>
  countIds: (prefix: string) => number
}

/** A prefix ends with the last slash of a key. Its set is built on first use, which start-up avoids for the catches. */
export function createKeyIndex(storageKeys: readonly string[]): KeyIndex {
  const keysByPrefix = new Map<string, string[]>()
  const idsByPrefix = new Map<string, Set<string>>()

  for (const key of storageKeys) {
    const prefix = key.slice(0, key.lastIndexOf('/') + 1)
    const keys = keysByPrefix.get(prefix)
    if (keys) keys.push(key)
    else keysByPrefix.set(prefix, [key])
  }

  return {
    getIds(prefix) {
      const ids = idsByPrefix.get(prefix) ?? new Set(keysByPrefix.get(prefix)?.map(key => key.slice(prefix.length)))
      idsByPrefix.set(prefix, ids)

      return ids
    },
    countIds: prefix => idsByPrefix.get(prefix)?.size ?? keysByPrefix.get(prefix)?.length ?? 0
  }
}
