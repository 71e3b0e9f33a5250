import { SECOND_MS } from '@chakara/domain/time/durations'

import { createPostgresPushSender } from './alerts/postgresPushSender'
import type { AppDependencies } from './AppDependencies'
import { createSmtpEmailSender } from './auth/emailSender'
import { parseServerConfiguration, type ServerConfiguration } from './configuration'
import { createApp } from './createApp'
import { checkMigrationsApplied } from './database/migrations'
import { checkDatabaseConnection, createPool } from './database/pool'
import { startHttpServer, stopHttpServer } from './http/httpServer'
import { createLogger } from './logger'
import { exitWithError } from './OperatorError'
import { startPruning } from './pruning'
import { createOpenMeteoProvider } from './weather/openMeteoProvider'

// A request to a stalled database must get its 503 within the phone's request timeout.
const STATEMENT_TIMEOUT_MS = 5 * SECOND_MS

function createProductionDependencies(configuration: ServerConfiguration): AppDependencies {
  const logger = createLogger('info')
  const getCurrentTime = Date.now

  return {
    pool: createPool(configuration.DATABASE_URL, logger, STATEMENT_TIMEOUT_MS),
    emailSender: createSmtpEmailSender(configuration.SMTP_URL, configuration.MAIL_FROM),
    forecastProvider: createOpenMeteoProvider({
      weatherApiUrl: configuration.WEATHER_API_URL,
      marineApiUrl: configuration.MARINE_API_URL,
      apiKey: configuration.WEATHER_API_KEY,
      getCurrentTime,
      logger
    }),
    createPushSender: createPostgresPushSender,
    getCurrentTime,
    logger,
    tokenSecret: configuration.TOKEN_SECRET,
    trustProxy: configuration.TRUST_PROXY
  }
}

/** The listeners stay registered: npm forwards a terminal's SIGINT, and the duplicate must not end the process. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
}

async function runServer(): Promise<void> {
  const configuration = parseServerConfiguration(process.env)
  await checkDatabaseConnection(configuration.DATABASE_URL)
  const dependencies = createProductionDependencies(configuration)
  const { pool, logger } = dependencies
  await checkMigrationsApplied(pool)

  const shutdownSignal = waitForShutdownSignal()
  const httpServer = await startHttpServer(createApp(dependencies), configuration.HOST, configuration.PORT)
  const stopPruning = startPruning(dependencies)
  logger.info({ address: httpServer.address() }, 'Server listening')

  logger.info({ signal: await shutdownSignal }, 'Server shutting down')
  await Promise.all([stopHttpServer(httpServer), stopPruning()])
  await pool.end()
}

await runServer().catch(exitWithError)
