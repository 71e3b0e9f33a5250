import { isDeepStrictEqual } from 'node:util'

import { INPUT_SCHEMAS } from '@chakara/domain/records/collections'
import { type MutationResult, mutationSchema, type SyncRequest } from '@chakara/domain/records/syncProtocol'
import { describeValidationError } from '@chakara/domain/validation/primitives'
import type { ZodError } from 'zod'

import { findRecordRow, toOwnedRecord, upsertLaterVersion } from './queries'
import { reserveChangeNumbers } from './syncQueries'
import type { UserTransaction } from './userTransaction'

export type UnvalidatedMutation = SyncRequest['mutations'][number]

function rejectMutation({ collection, id }: UnvalidatedMutation, error: ZodError): MutationResult {
  const { code, path } = error.issues[0]!

  return {
    collection,
    id,
    status: 'rejected',
    error: {
      code: code === 'too_small' || code === 'too_big' ? code : 'invalid_value',
      field: String(path[0]),
      message: describeValidationError(error)
    }
  }
}

async function applyMutation(
  transaction: UserTransaction,
  input: UnvalidatedMutation,
  changeNumber: number,
  currentTime: number
): Promise<MutationResult> {
  const envelope = mutationSchema.safeParse(input)
  if (!envelope.success) return rejectMutation(input, envelope.error)

  const { collection, id, record } = envelope.data
  const content = record && INPUT_SCHEMAS[collection].safeParse(record)
  if (content?.error) return rejectMutation(input, content.error)

  const mutation = { ...envelope.data, record: content?.data ?? null }
  const updatedAt = await upsertLaterVersion(transaction, mutation, changeNumber, currentTime)
  if (updatedAt) return { collection, id, status: 'applied', updatedAt }

  const storedRow = (await findRecordRow(transaction, collection, id))!
  const result = { collection, id, updatedAt: storedRow.updatedAt }
  const isRetry = storedRow.updatedAt === mutation.updatedAt && isDeepStrictEqual(storedRow.record, mutation.record)

  return isRetry
    ? { ...result, status: 'applied' }
    : { ...result, status: 'superseded', record: toOwnedRecord(storedRow, transaction.userId) }
}

/** The only write path for records. Returns one result for each mutation, in the same order. */
export async function applyMutations(
  transaction: UserTransaction,
  mutations: UnvalidatedMutation[],
  currentTime: number
): Promise<MutationResult[]> {
  if (mutations.length === 0) return []

  const firstChangeNumber = await reserveChangeNumbers(transaction, mutations.length)
  const results: MutationResult[] = []
  for (const [index, mutation] of mutations.entries()) {
    results.push(await applyMutation(transaction, mutation, firstChangeNumber + index, currentTime))
  }

  return results
}
