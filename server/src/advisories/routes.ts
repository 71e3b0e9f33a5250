import { randomUUID } from 'node:crypto'

import {
  ADVISORY_STATUSES,
  advisoryInputSchema,
  publicationSchema,
  withdrawalSchema
} from '@chakara/domain/advisories/advisory'
import { regionIdSchema } from '@chakara/domain/regions/regions'
import { uuidSchema } from '@chakara/domain/validation/primitives'
import { type Request, type Response, Router } from 'express'
import { z } from 'zod'

import type { AppDependencies } from '../AppDependencies'
import { assertEditor, getSession, requireEditor } from '../auth/authentication'
import { parseJsonBody } from '../http/jsonBody'
import { buildDraft, editAdvisory, type EditorContext, publishAdvisories, withdrawAdvisories } from './lifecycle'
import { listEditorAdvisories, runAdvisoryTransaction, upsertAdvisories } from './queries'
import { createRegionListCache, type RegionList } from './regionListCache'

// Fits the largest geometry and the largest batch of ids that the schemas accept.
const BODY_LIMIT_BYTES = 512 * 1024

const listQuerySchema = z.object({ region: regionIdSchema.optional(), status: z.enum(ADVISORY_STATUSES).optional() })
const pathSchema = z.object({ id: uuidSchema })

/** Express answers 304 when `If-None-Match` matches, and the compression middleware skips an encoded body. */
function sendRegionList(request: Request, response: Response, { body, gzipBody, etag }: RegionList): void {
  response.type('json').vary('Accept-Encoding').set('ETag', etag)
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody)
  else response.send(body)
}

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
      sendRegionList(request, response, await regionListCache.getList(region, getCurrentTime()))
    } else {
      assertEditor(response)
      const advisories = await listEditorAdvisories(pool, { region, status: status ?? 'published' }, getCurrentTime())
      response.json({ advisories })
    }
  })

  router.post('/advisories', requireEditor, parseBody, async (request, response) => {
    const draft = buildDraft(randomUUID(), advisoryInputSchema.parse(request.body), getCurrentTime())
    await upsertAdvisories(pool, [draft])
    response.status(201).json(draft)
  })

  router.put('/advisories/:id', requireEditor, parseBody, async (request, response) => {
    const { id } = pathSchema.parse(request.params)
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
