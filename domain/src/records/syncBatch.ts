/** The limit for the mutations of one request, the changes of one response and one page of a list. */
export const MAX_BATCH_RECORD_COUNT = 500

/** Requests are not compressed: this size takes 8 s at 50 kbit/s. */
export const MAX_PUSH_BYTES = 48 * 1024

/** Measured before compression, which reduces a page to less than `MAX_PUSH_BYTES`. */
export const MAX_PULL_BYTES = 128 * 1024

/** Returns the leading items that fit in `MAX_BATCH_RECORD_COUNT` and in `maxBytes` of JSON, and at least one. */
export function takeBatch<Item>(items: Iterable<Item>, maxBytes: number): Item[] {
  const encoder = new TextEncoder()
  const batch: Item[] = []
  let byteCount = '['.length
  for (const item of items) {
    byteCount += encoder.encode(`${JSON.stringify(item)},`).length
    if (batch.length === MAX_BATCH_RECORD_COUNT || (byteCount > maxBytes && batch.length > 0)) break
    batch.push(item)
  }

  return batch
}
