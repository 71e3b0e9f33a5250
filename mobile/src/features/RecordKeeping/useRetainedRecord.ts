import { useState } from 'react'

/**
 * Returns `record`, or its last value once it is gone, so that a deletion or withdrawal elsewhere does not close an
 * open form and lose its edits.
 */
export function useRetainedRecord<Item extends { id: string }>(
  id: string | undefined,
  record: Item | null
): Item | null {
  const [lastRecord, setLastRecord] = useState(record)
  if (record && record !== lastRecord) setLastRecord(record)

  return lastRecord?.id === id ? lastRecord : null
}
