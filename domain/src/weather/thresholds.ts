/** The lower limit of Beaufort force 6. */
export const STRONG_WIND_MPS = 10.8

/** The level of an INCOIS high-wave watch. */
const ROUGH_WAVE_HEIGHT_M = 2

/** The level of an INCOIS high-wave alert. */
const HIGH_WAVE_HEIGHT_M = 3

/** Returns `null` below the level of a high-wave watch. */
export function classifyWaves(waveHeightM: number | null): 'highWaves' | 'roughSea' | null {
  if (waveHeightM === null || waveHeightM < ROUGH_WAVE_HEIGHT_M) return null

  return waveHeightM < HIGH_WAVE_HEIGHT_M ? 'roughSea' : 'highWaves'
}

export function isStrongWind(windSpeedMps: number | null): boolean {
  return windSpeedMps !== null && windSpeedMps >= STRONG_WIND_MPS
}
