import { MINUTE_MS, SECOND_MS } from '@chakara/domain/time/durations'

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS

export type SyncScheduler = {
  /** Syncs now, or once after the running sync. Resolves to whether that sync completed, and never rejects. */
  requestSync: () => Promise<boolean>
  /** Ends syncing permanently. A response that arrives later is discarded. */
  stop: () => void
}

/** The random factor spreads the retries of many phones after an outage. */
function calculateRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2)
}

/** Runs one `syncRecords` at a time, and retries a failure with exponential backoff. */
export function createSyncScheduler(syncRecords: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  const controller = new AbortController()
  const { signal } = controller
  let latestRun = Promise.resolve(true)
  let isRunQueued = false
  let retryCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  async function runSync(): Promise<boolean> {
    isRunQueued = false
    clearTimeout(retryTimer)
    if (signal.aborted) return false

    try {
      await syncRecords(signal)
      retryCount = 0

      return !signal.aborted
    } catch {
      if (!signal.aborted) retryTimer = setTimeout(requestSync, calculateRetryDelayMs(retryCount++))

      return false
    }
  }

  function requestSync(): Promise<boolean> {
    if (!isRunQueued) {
      isRunQueued = true
      latestRun = latestRun.then(runSync)
    }

    return latestRun
  }

  return {
    requestSync,
    stop() {
      controller.abort()
      clearTimeout(retryTimer)
    }
  }
}
