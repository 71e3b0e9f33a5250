import { z } from 'zod'

import { type KeyValueStorage, readJson, writeJson } from './KeyValueStorage'

/** A change to the shape of any stored value needs a new version and a migration in `read`. */
const FORMAT_VERSION = 1

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() })

export type StoredValue<Value> = {
  /** Returns `undefined` when the value is absent or corrupt. */
  read: () => Value | undefined
  write: (value: Value) => void
  remove: () => void
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): StoredValue<Value> {
  return {
    read: () => schema.safeParse(envelopeSchema.safeParse(readJson(storage, key)).data?.value).data,
    write: value => writeJson(storage, key, { formatVersion: FORMAT_VERSION, value }),
    remove: () => void storage.remove(key)
  }
}
