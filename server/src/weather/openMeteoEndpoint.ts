import { DAY_MS, SECOND_MS } from '@chakara/domain/time/durations'
import type { Clock } from '@chakara/domain/time/ist'

import { ForecastProviderError } from './ForecastProvider'
import { type HourValues, parseOpenMeteoResponse } from './openMeteoResponse'

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS

// Open-Meteo's longest quota window.
const MAX_RETRY_DELAY_MS = DAY_MS

type EndpointResult = { valuesByTime: Map<number, HourValues>; expiresAt: number | null }

/** Rejects with a `ForecastProviderError` only. */
type EndpointFetcher = (parameters: Record<string, string>) => Promise<EndpointResult>

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 when it is absent or invalid. */
function parseRetryDelayMs(retryAfter: string | null, currentTime: number): number {
  if (retryAfter === null) return 0

  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - currentTime

  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_DELAY_MS) : 0
}

/** Omits `error.message`, which can quote the request URL with the API key, or the body with the coordinates. */
function describeFailure(error: Error): string {
  if (error.name === 'TimeoutError') return `no response within ${REQUEST_TIMEOUT_MS} ms`
  if (error.name === 'SyntaxError' || error.name === 'ZodError') return 'malformed response body'

  return (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name
}

/** The returned function sends no request while the delay of a `Retry-After` header is running. */
export function createEndpointFetcher(endpointUrl: string, getCurrentTime: Clock): EndpointFetcher {
  const { host, pathname } = new URL(endpointUrl)
  let retryAt = 0

  function createError(reason: string): ForecastProviderError {
    const delaySeconds = Math.ceil((retryAt - getCurrentTime()) / SECOND_MS)

    return new ForecastProviderError(`GET ${host}${pathname}: ${reason}`, delaySeconds > 0 ? delaySeconds : undefined)
  }

  async function sendRequest(parameters: Record<string, string>): Promise<EndpointResult> {
    const url = new URL(endpointUrl)
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value)

    // A redirect could lead to another host or to plain HTTP, so it counts as a failure.
    const response = await fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    if (!response.ok) {
      const currentTime = getCurrentTime()
      retryAt = Math.max(retryAt, currentTime + parseRetryDelayMs(response.headers.get('Retry-After'), currentTime))
      await response.body?.cancel()
      throw createError(`status ${response.status}`)
    }

    return {
      valuesByTime: parseOpenMeteoResponse(await response.json()),
      expiresAt: Date.parse(response.headers.get('Expires') ?? '') || null
    }
  }

  return async parameters => {
    if (getCurrentTime() < retryAt) throw createError('not sent because of Retry-After')

    return sendRequest(parameters).catch((error: Error) => {
      throw error instanceof ForecastProviderError ? error : createError(describeFailure(error))
    })
  }
}
