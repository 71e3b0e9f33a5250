import type { Clock } from '@chakara/domain/time/ist'
import type { Pool } from 'pg'
import type { Logger } from 'pino'

import type { PushSenderFactory } from './alerts/PushSender'
import type { EmailSender } from './auth/emailSender'
import type { ForecastProvider } from './weather/ForecastProvider'

export type AppDependencies = {
  pool: Pool
  emailSender: EmailSender
  forecastProvider: ForecastProvider
  createPushSender: PushSenderFactory
  getCurrentTime: Clock
  logger: Logger
  tokenSecret: string
  /** The value of the Express setting `trust proxy`. */
  trustProxy: string | number
}
