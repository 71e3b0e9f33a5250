import type { Position } from '@chakara/domain/geo/position'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'

export type ProviderForecast = {
  /** The name to credit on screen. */
  source: string
  hourly: HourlyForecast[]
  /** The provider's `Expires` header as an epoch time, or `null` when it is absent. */
  expiresAt: number | null
  /** True when the marine request failed, which leaves all marine values `null`. */
  isPartial: boolean
}

export interface ForecastProvider {
  fetchForecast(position: Position): Promise<ProviderForecast>
}

/** `message` is logged, so it must not contain a position, a request URL or text of the provider's response. */
export class ForecastProviderError extends Error {
  override name = 'ForecastProviderError'
  readonly retryAfterSeconds?: number

  constructor(message: string, retryAfterSeconds?: number) {
    super(message)
    this.retryAfterSeconds = retryAfterSeconds
  }
}
