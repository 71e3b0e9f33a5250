import { type Collection, COLLECTIONS, type OwnedRecord } from '@chakara/domain/records/collections'
import { MAX_BATCH_RECORD_COUNT } from '@chakara/domain/records/syncBatch'
import { syncRequestSchema } from '@chakara/domain/records/syncProtocol'
import { createOptionalSchema, uuidSchema } from '@chakara/domain/validation/primitives'
import { Router } from 'express'
import { z } from 'zod'

import type { AppDependencies } from '../AppDependencies'
import { getSession } from '../auth/authentication'
import { HttpError } from '../http/HttpError'
import { parseJsonBody } from '../http/jsonBody'
import { applyMutations, type UnvalidatedMutation } from './mutations'
import { findRecordRow, listRecordRows, toOwnedRecord } from './queries'
import { syncRecords } from './sync'
import { runUserTransaction, type UserTransaction } from './userTransaction'

const RECORD_BODY_LIMIT_BYTES = 32 * 1024
const SYNC_BODY_LIMIT_BYTES = 512 * 1024
const DEFAULT_PAGE_SIZE = 100

/** Later than every stored version, so a write without `updatedAt` always applies and is clamped to the current time. */
const DEFAULT_UPDATED_AT = '2199-12-31T23:59:59.999Z'

const idParamsSchema = z.object({ id: uuidSchema })
const pageQuerySchema = z.object({
  cursor: createOptionalSchema(uuidSchema),
  limit: z.coerce.number().int().min(1).max(MAX_BATCH_RECORD_COUNT).default(DEFAULT_PAGE_SIZE)
})

async function getRecord(transaction: UserTransaction, collection: Collection, id: string): Promise<OwnedRecord> {
  const row = await findRecordRow(transaction, collection, id)
  const record = row && toOwnedRecord(row, transaction.userId)
  if (!record) throw new HttpError(404, 'record_not_found', `No record with id ${id} in ${collection}`)

  return record
}

async function writeRecord(
  transaction: UserTransaction,
  mutation: UnvalidatedMutation,
  currentTime: number
): Promise<void> {
  const updatedAt = mutation.updatedAt ?? DEFAULT_UPDATED_AT
  const [result] = await applyMutations(transaction, [{ ...mutation, updatedAt }], currentTime)
  if (result?.status === 'rejected') throw new HttpError(400, 'invalid_request', result.error.message)
  if (result?.status === 'superseded') {
    throw new HttpError(409, 'superseded', `updatedAt must be after ${result.updatedAt}, that of the stored version`)
  }
}

function createCollectionRouter({ pool, getCurrentTime }: AppDependencies, collection: Collection): Router {
  const router = Router()

  router.get(`/${collection}`, async (request, response) => {
    const { userId } = getSession(response)
    const { cursor, limit } = pageQuerySchema.parse(request.query)
    const rows = await runUserTransaction(pool, userId, transaction =>
      listRecordRows(transaction, collection, cursor, limit + 1)
    )
    const records = rows.slice(0, limit).map(row => toOwnedRecord(row, userId))
    response.json({ records, nextCursor: rows.length > limit ? rows[limit - 1]!.id : null })
  })

  router.get(`/${collection}/:id`, async (request, response) => {
    const { userId } = getSession(response)
    const { id } = idParamsSchema.parse(request.params)
    response.json(await runUserTransaction(pool, userId, transaction => getRecord(transaction, collection, id)))
  })

  router.put(`/${collection}/:id`, parseJsonBody(RECORD_BODY_LIMIT_BYTES), async (request, response) => {
    const { id } = idParamsSchema.parse(request.params)
    const mutation = { collection, id, updatedAt: request.body?.updatedAt, record: request.body }
    const record = await runUserTransaction(pool, getSession(response).userId, async transaction => {
      await writeRecord(transaction, mutation, getCurrentTime())

      return getRecord(transaction, collection, id)
    })
    response.json(record)
  })

  router.delete(`/${collection}/:id`, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params)
    const mutation = { collection, id, updatedAt: request.query.updatedAt, record: null }
    await runUserTransaction(pool, getSession(response).userId, transaction =>
      writeRecord(transaction, mutation, getCurrentTime())
    )
    response.status(204).end()
  })

  return router
}

export function createRecordRouter(dependencies: AppDependencies): Router {
  const { pool, getCurrentTime } = dependencies
  const router = Router()

  router.post('/sync', parseJsonBody(SYNC_BODY_LIMIT_BYTES), async (request, response) => {
    const syncRequest = syncRequestSchema.parse(request.body)
    const syncResponse = await runUserTransaction(pool, getSession(response).userId, transaction =>
      syncRecords(transaction, syncRequest, getCurrentTime())
    )
    response.json(syncResponse)
  })

  for (const collection of COLLECTIONS) router.use(createCollectionRouter(dependencies, collection))

  return router
}
