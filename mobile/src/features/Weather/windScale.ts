import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import { isStrongWind, STRONG_WIND_MPS } from '@chakara/domain/weather/thresholds'
import type { ColorToken } from '@constants/colors'

/** The scale always includes the strong-wind threshold, so light wind draws as short bars. */
const MIN_SCALE_MAX_MPS = 1.25 * STRONG_WIND_MPS

export function calculateScaleMaxMps(rows: readonly WeatherConditions[]): number {
  return Math.max(MIN_SCALE_MAX_MPS, ...rows.flatMap(row => [row.windSpeedMps ?? 0, row.gustSpeedMps ?? 0]))
}

export function getBarColors(windSpeedMps: number | null): { windColor: ColorToken; gustColor: ColorToken } {
  return isStrongWind(windSpeedMps)
    ? { windColor: 'cautionFill', gustColor: 'cautionMuted' }
    : { windColor: 'primary', gustColor: 'primaryMuted' }
}
