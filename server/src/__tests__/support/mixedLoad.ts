import { randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'

import { expect, onTestFinished } from 'vitest'

import { buildCatch } from '../../../../domain/src/records/__tests__/builders'
import { POLL_OPTIONS } from './productionServer'

const REQUEST_INTERVAL_MS = 20
const SYNC_BATCH_SIZE = 20

function buildMutation() {
  return { collection: 'catches', id: randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z', record: buildCatch() }
}

/** Returns "200", or the status and the error code, such as "503 database_unavailable". */
export function describeResponse({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : String(status)
}

/**
 * Runs 3 writers and 4 readers of one new user, each with one request in progress. Writers never retry, so a repeated
 * upload cannot conceal a lost record. The outcome of a request is its `describeResponse` text or "no response".
 */
export async function startMixedLoad(database, server) {
  const { api } = await server.signInByEmail(`${randomUUID()}@example.com`)
  const acknowledgedIds = []
  const outcomes = []
  let isRunning = true

  async function syncCatches() {
    const response = await api.post('/sync').send({ mutations: Array.from({ length: SYNC_BATCH_SIZE }, buildMutation) })
    if (response.ok) acknowledgedIds.push(...response.body.results.map(result => result.id))

    return response
  }

  async function putCatch() {
    const response = await api.put(`/catches/${randomUUID()}`).send(buildCatch())
    if (response.ok) acknowledgedIds.push(response.body.id)

    return response
  }

  const readPaths = ['/advisories?region=kerala', '/weather?lat=9.95&lon=76.05', '/catches', '/health']
  const requestSenders = [syncCatches, syncCatches, putCatch, ...readPaths.map(path => () => api.get(path))]
  const latestOutcomes = requestSenders.map(() => null)
  const workers = requestSenders.map(async (sendRequest, index) => {
    while (isRunning) {
      latestOutcomes[index] = await sendRequest().then(describeResponse, () => 'no response')
      outcomes.push(latestOutcomes[index])
      await setTimeout(REQUEST_INTERVAL_MS)
    }
  })

  /** Resolves when the latest request of every worker has ended with `expectedOutcome` since this call. */
  async function waitForOutcome(expectedOutcome) {
    latestOutcomes.fill(null)
    await expect.poll(() => new Set(latestOutcomes), POLL_OPTIONS).toEqual(new Set([expectedOutcome]))
  }

  async function stopWorkers() {
    isRunning = false
    await Promise.all(workers)
  }

  /** Returns the distinct outcomes, and the ids of the acknowledged records that PostgreSQL does not have. */
  async function stopAndSummarize() {
    await stopWorkers()
    const { rows } = await database.pool.query('SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM catches', [
      acknowledgedIds
    ])

    return { outcomes: [...new Set(outcomes)].sort(), lostIds: rows.map(row => row.id) }
  }

  onTestFinished(stopWorkers)
  await waitForOutcome('200')

  return { waitForOutcome, stopAndSummarize }
}
