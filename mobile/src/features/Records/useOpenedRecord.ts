import type { Collection, RecordByCollection } from '@chakara/domain/records/collections'
import { useRecord } from '@hooks/useRecords'
import { useState } from 'react'

/**
 * Keeps returning the record after its deletion, so that an editor retains its form during the closing animation, and
 * when another phone deletes the record.
 */
export function useOpenedRecord<Name extends Collection>(
  collection: Name,
  id: string | undefined
): RecordByCollection[Name] | null {
  const record = useRecord(collection, id)
  const [initialRecord] = useState(record)

  return record ?? (initialRecord?.id === id ? initialRecord : null)
}
