import { MINUTE_MS } from '@chakara/domain/time/durations'

import { deleteExpiredAlerts } from './alerts/queries'
import type { AppDependencies } from './AppDependencies'
import { deleteExpiredSessions, deleteExpiredSignInCodes } from './auth/queries'
import { deleteExpiredDiagnosticReports } from './diagnostics/queries'
import { deleteExpiredRateLimits } from './http/rateLimit'
import { deleteEndedForecasts } from './weather/queries'

const PRUNING_INTERVAL_MS = 10 * MINUTE_MS

const PRUNING_QUERIES = [
  deleteExpiredSignInCodes,
  deleteExpiredSessions,
  deleteExpiredRateLimits,
  deleteEndedForecasts,
  deleteExpiredAlerts,
  deleteExpiredDiagnosticReports
]

type PruningDependencies = Pick<AppDependencies, 'pool' | 'getCurrentTime' | 'logger'>

/** Logs a failed query and continues with the next one. */
async function pruneExpiredRows({ pool, getCurrentTime, logger }: PruningDependencies): Promise<void> {
  for (const deleteRows of PRUNING_QUERIES) {
    await deleteRows(pool, getCurrentTime()).catch((error: unknown) => {
      logger.error({ err: error, query: deleteRows.name }, 'Pruning failed')
    })
  }
}

/** Prunes now and every `PRUNING_INTERVAL_MS`. The returned function stops the timer and awaits the current run. */
export function startPruning(dependencies: PruningDependencies): () => Promise<void> {
  let currentRun = pruneExpiredRows(dependencies)
  const timer = setInterval(() => {
    currentRun = currentRun.then(() => pruneExpiredRows(dependencies))
  }, PRUNING_INTERVAL_MS)

  return () => {
    clearInterval(timer)

    return currentRun
  }
}
