import type { AppDependencies } from '@chakara/server/AppDependencies'
import { createPostgresPushSender } from '@chakara/server/alerts/postgresPushSender'
import { createApp } from '@chakara/server/createApp'
import { createPool } from '@chakara/server/database/pool'
import { startHttpServer } from '@chakara/server/http/httpServer'
import { createLogger } from '@chakara/server/logger'
import { exitWithError } from '@chakara/server/OperatorError'
import type { ForecastProvider } from '@chakara/server/weather/ForecastProvider'
import { createOpenMeteoProvider } from '@chakara/server/weather/openMeteoProvider'
import express, { type NextFunction, type Request, type Response } from 'express'

import { EDITOR_ACCOUNT, FISHER_ACCOUNT } from '../sampleData/accounts'
import { seedSampleData } from '../sampleData/seedSampleData'
import { extractSignInCode } from '../standIns/memoryEmailSender'
import { createSampleForecastProvider } from '../standIns/sampleForecastProvider'
import { DEVELOPMENT_DATABASE_URL, prepareDevelopmentDatabase } from './databases'
import { API_PORT, PREVIEW_URL } from './ports'

const logger = createLogger('warn')

function createForecastProvider(): ForecastProvider {
  const { WEATHER_API_URL: weatherApiUrl, MARINE_API_URL: marineApiUrl, WEATHER_API_KEY: apiKey } = process.env
  if (!weatherApiUrl || !marineApiUrl) return createSampleForecastProvider(Date.now)

  return createOpenMeteoProvider({ weatherApiUrl, marineApiUrl, apiKey, getCurrentTime: Date.now, logger })
}

function allowPreviewOrigin(request: Request, response: Response, next: NextFunction): void {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type, If-None-Match',
    'Access-Control-Expose-Headers': 'ETag'
  })
  if (request.method === 'OPTIONS') response.status(204).end()
  else next()
}

async function runDevelopmentServer(): Promise<void> {
  await prepareDevelopmentDatabase()
  const dependencies: AppDependencies = {
    pool: createPool(DEVELOPMENT_DATABASE_URL, logger),
    emailSender: { send: async email => console.log(`Sign-in code for ${email.to}: ${extractSignInCode(email)}`) },
    forecastProvider: createForecastProvider(),
    createPushSender: createPostgresPushSender,
    getCurrentTime: Date.now,
    logger,
    tokenSecret: 'development-token-secret-not-for-production',
    trustProxy: 'loopback'
  }
  await seedSampleData(dependencies.pool, Date.now())
  // A phone on the same network must reach this server.
  await startHttpServer(express().use(allowPreviewOrigin, createApp(dependencies)), '0.0.0.0', API_PORT)

  console.log(`API: http://localhost:${API_PORT}   Browser preview: ${PREVIEW_URL}`)
  console.log(`Sign in as ${FISHER_ACCOUNT.email}, ${EDITOR_ACCOUNT.email} or any new address. Codes appear here.`)
}

await runDevelopmentServer().catch(exitWithError)
