import { once } from 'node:events'
import { PassThrough } from 'node:stream'

import express from 'express'
import supertest from 'supertest'
import { describe, expect, it, onTestFinished } from 'vitest'

import { createLogger } from '../../logger'
import { startHttpServer, stopHttpServer } from '../httpServer'
import { createRequestLogger } from '../requestLogger'

/** Sends one request to `handler` and returns its log entry. */
async function captureLogEntry(handler) {
  const logStream = new PassThrough()
  const app = express()
    .use(createRequestLogger(createLogger('info', logStream)))
    .get('/trips/:id', handler)
  const httpServer = await startHttpServer(app, '127.0.0.1', 0)
  onTestFinished(() => stopHttpServer(httpServer))

  await supertest(httpServer)
    .get('/trips/7')
    .catch(() => {})
  const [line] = await once(logStream, 'data')

  return JSON.parse(line)
}

describe('createRequestLogger', () => {
  it('logs the route pattern and the status of a completed request', async () => {
    const entry = await captureLogEntry((_request, response) => response.status(204).end())

    expect(entry).toMatchObject({ msg: 'Request completed', method: 'GET', route: '/trips/:id', status: 204 })
  })

  it('logs a request whose connection closed before the response', async () => {
    const entry = await captureLogEntry(request => request.socket.destroy())

    expect(entry).toMatchObject({ msg: 'Request aborted', method: 'GET', route: '/trips/:id' })
  })
})
