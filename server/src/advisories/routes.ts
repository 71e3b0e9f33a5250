import { randomUUID } from 'node:crypto'

import {
  ADVISORY_STATUSES,
  advisoryInputSchema,
  publicationSchema,
  withdrawalSchema
} from '@chakara/domain/advisories/advisory'
import { regionIdSchema } from '@chakara/domain/regions/regions'
import { uuidSchema } from '@chakara/domain/validation/primitives'
import { type Response, Router } from 'express'
import { z } from 'zod'

import type { AppDependencies } from '../AppDependencies'
import { assertEditor, getSession, requireEditor } from '../auth/authentication'
import { sendGzipJson } from '../http/gzipJson'
import { parseJsonBody } from '../http/jsonBody'
import { createAdvisory, editAdvisory, type EditorContext, publishAdvisories, withdrawAdvisories } from './lifecycle'
import { listEditorAdvisories, runAdvisoryTransaction } from './queries'
import { createRegionListCache } from './regionListCache'

// Fits the largest geometry and the largest batch of ids that the schemas accept.
const BODY_LIMIT_BYTES = 512 * 1024

const listQuerySchema = z.object({ region: regionIdSchema.optional(), status: z.enum(ADVISORY_STATUSES).optional() })
const idSchema = z.object({ id: uuidSchema })

export function createAdvisoryRouter({ pool, createPushSender, getCurrentTime }: AppDependencies): Router {
  const regionListCache = createRegionListCache(pool)
  const parseBody = parseJsonBody(BODY_LIMIT_BYTES)
  const router = Router()

  function runEditorAction<Result>(
    response: Response,
    action: (context: EditorContext) => Promise<Result>
  ): Promise<Result> {
    const editorId = getSession(response).userId

    return runAdvisoryTransaction(pool, database =>
      action({ database, pushSender: createPushSender(database, editorId), editorId, currentTime: getCurrentTime() })
    )
  }

  router.get('/advisories', async (request, response) => {
    const { region, status } = listQuerySchema.parse(request.query)
    if (region && !status) {
      const { etag, gzipBody } = await regionListCache.getList(region, getCurrentTime())
      sendGzipJson(request, response.set('ETag', etag), gzipBody)
    } else {
      assertEditor(response)
      const advisories = await listEditorAdvisories(pool, { region, status: status ?? 'published' }, getCurrentTime())
      response.json({ advisories })
    }
  })

  router.post('/advisories', requireEditor, parseBody, async (request, response) => {
    const input = advisoryInputSchema.parse(request.body)
    const { id = randomUUID() } = idSchema.partial().parse(request.body)
    response.status(201).json(await runEditorAction(response, context => createAdvisory(context, id, input)))
  })

  router.put('/advisories/:id', requireEditor, parseBody, async (request, response) => {
    const { id } = idSchema.parse(request.params)
    const input = advisoryInputSchema.parse(request.body)
    response.json(await runEditorAction(response, context => editAdvisory(context, id, input)))
  })

  router.post('/advisories/publish', requireEditor, parseBody, async (request, response) => {
    const publication = publicationSchema.parse(request.body)
    await runEditorAction(response, context => publishAdvisories(context, publication))
    response.status(204).end()
  })

  router.post('/advisories/withdraw', requireEditor, parseBody, async (request, response) => {
    const { ids } = withdrawalSchema.parse(request.body)
    await runEditorAction(response, context => withdrawAdvisories(context, ids))
    response.status(204).end()
  })

  return router
}
