import type { RecordContent } from '@chakara/domain/records/collections'
import type { RecordMetadata } from '@chakara/domain/records/commonFields'
import type { RecordVersion, Rejection } from '@chakara/domain/records/syncProtocol'

import { type KeyValueStorage, readJson } from '../storage/KeyValueStorage'

const FORMAT_VERSION = 1

/** The stored form of one record. `record` is `null` in a tombstone. */
export type RecordEntry = {
  formatVersion: typeof FORMAT_VERSION
  updatedAt: string
  record: (RecordContent & RecordMetadata) | null
  rejection?: Rejection
}

export function createEntry(id: string, { updatedAt, record }: RecordVersion): RecordEntry {
  const { ownerId, ...content } = record ?? {}

  return { formatVersion: FORMAT_VERSION, updatedAt, record: record && { ...content, id, updatedAt } }
}

/**
 * Returns `undefined` for an absent or corrupt value. The record's fields are not validated again: a stricter rule in a
 * later release must not discard a stored record.
 */
export function readEntry(storage: KeyValueStorage, key: string, id: string): RecordEntry | undefined {
  const entry = readJson(storage, key) as RecordEntry | null | undefined
  const isValid =
    entry?.formatVersion === FORMAT_VERSION &&
    !Number.isNaN(Date.parse(entry.updatedAt)) &&
    (entry.record === null || entry.record?.id === id)

  return isValid ? entry : undefined
}
