import { fileURLToPath } from 'node:url'

import { createPostgresPushSender } from '@chakara/server/alerts/postgresPushSender'
import { createApp } from '@chakara/server/createApp'
import { createPool } from '@chakara/server/database/pool'
import { startHttpServer } from '@chakara/server/http/httpServer'
import { createLogger } from '@chakara/server/logger'
import axios from 'axios'
import express from 'express'

import { seedAccount } from '../../dev/sampleData/accounts'
import { seedSampleData } from '../../dev/sampleData/seedSampleData'
import { createTemporaryDatabase } from '../../dev/server/databases'
import { createMemoryEmailSender } from '../../dev/standIns/memoryEmailSender'
import { createSampleForecastProvider } from '../../dev/standIns/sampleForecastProvider'

/** Every test starts at 03:10 IST on Wednesday 7 October 2026, and its clock then runs normally. */
export const START_TIME = Date.parse('2026-10-07T03:10:00+05:30')

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url))

/** Serves the preview, and under /api the real server on an empty database. */
export async function startBackend() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase()
  const logger = createLogger('silent')
  const pool = createPool(databaseUrl, logger)
  const emailSender = createMemoryEmailSender()
  let clockOffsetMs = START_TIME - Date.now()
  const getCurrentTime = () => Date.now() + clockOffsetMs
  const forecastProvider = createSampleForecastProvider(getCurrentTime)

  const api = createApp({
    pool,
    emailSender,
    forecastProvider,
    createPushSender: createPostgresPushSender,
    getCurrentTime,
    logger,
    tokenSecret: 'end-to-end-token-secret-of-32-characters',
    trustProxy: 'loopback'
  })
  const app = express()
    .use('/api', api)
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
  const httpServer = await startHttpServer(app, '127.0.0.1', 0)
  const url = `http://127.0.0.1:${httpServer.address().port}`

  /** Also clears the resend interval, so that one account can sign in several times within a test. */
  async function prepareAccount(account) {
    await pool.query('DELETE FROM rate_limits')

    return seedAccount(pool, account, getCurrentTime())
  }

  return {
    url,
    pool,
    databaseUrl,
    emailSender,
    forecastProvider,
    getCurrentTime,
    prepareAccount,
    advanceClock: durationMs => void (clockOffsetMs += durationMs),
    seedSampleData: () => seedSampleData(pool, getCurrentTime()),

    /** Returns an axios instance that is signed in as `account`. */
    async createApiClient(account) {
      const { email } = account
      const client = axios.create({ baseURL: `${url}/api`, proxy: false })
      await prepareAccount(account)
      await client.post('/auth/request-code', { email })
      const { data } = await client.post('/auth/verify', { email, code: emailSender.getLatestCode(email) })
      client.defaults.headers.Authorization = `Bearer ${data.accessToken}`

      return client
    },

    async stop() {
      httpServer.close().closeAllConnections()
      await pool.end()
      await dropDatabase()
    }
  }
}
