import { z } from 'zod'

import { createOptionalSchema, timestampSchema, uuidSchema } from '../validation/primitives'
import { COLLECTIONS } from './collections'
import { MAX_BATCH_RECORD_COUNT } from './syncBatch'

const MAX_IDENTIFIER_LENGTH = 64

const cursorSchema = z.int().min(0)

/** Has no range limit: one stored value that the phone refused would block every later sync. */
const serverTimestampSchema = z.iso.datetime()

/** One version of a record. `record: null` is a deletion. */
const recordVersionSchema = z.object({ updatedAt: serverTimestampSchema, record: z.looseObject({}).nullable() })
export type RecordVersion = z.infer<typeof recordVersionSchema>

/** A version that the phone pulls. */
const changeSchema = recordVersionSchema.extend({ collection: z.enum(COLLECTIONS), id: uuidSchema })
export type Change = z.infer<typeof changeSchema>

/** A version that the phone pushes. */
export const mutationSchema = changeSchema.extend({ updatedAt: timestampSchema })
export type Mutation = z.infer<typeof mutationSchema>

/** Identifies a mutation in its result, also when `mutationSchema` rejects these values. */
const mutationKeySchema = z.object({
  collection: z.string().max(MAX_IDENTIFIER_LENGTH),
  id: z.string().max(MAX_IDENTIFIER_LENGTH)
})

/** The body of `POST /sync`. Each mutation is validated separately, so that an invalid one does not block the others. */
export const syncRequestSchema = z.object({
  cursor: createOptionalSchema(cursorSchema),
  checkpointId: createOptionalSchema(uuidSchema),
  mutations: z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT).pipe(z.array(mutationKeySchema.loose()))
})
export type SyncRequest = z.infer<typeof syncRequestSchema>

/** The phone translates `code` and `field`. `message` is technical English. */
const rejectionSchema = z.object({
  code: z.enum(['too_small', 'too_big', 'invalid_value']),
  field: z.string(),
  message: z.string()
})
export type Rejection = z.infer<typeof rejectionSchema>

const mutationResultSchema = z.discriminatedUnion('status', [
  mutationKeySchema.extend({ status: z.literal('applied'), updatedAt: serverTimestampSchema }),
  mutationKeySchema.extend({ status: z.literal('superseded'), ...recordVersionSchema.shape }),
  mutationKeySchema.extend({ status: z.literal('rejected'), error: rejectionSchema })
])
export type MutationResult = z.infer<typeof mutationResultSchema>

export const syncResponseSchema = z.object({
  /** One for each mutation, in the same order. */
  results: z.array(mutationResultSchema),
  changes: z.array(changeSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** Identifies the user's latest write transaction, and is `null` before the first. */
  checkpointId: uuidSchema.nullable(),
  /** True when the server has lost writes that the phone has seen. `changes` then starts from the beginning. */
  isReset: z.boolean(),
  serverTime: serverTimestampSchema
})
export type SyncResponse = z.infer<typeof syncResponseSchema>
