import { HIGH_WAVE_HEIGHT_M, ROUGH_WAVE_HEIGHT_M } from '@chakara/domain/weather/thresholds'

/** Returns `null` below the level of a high-wave watch. */
export function getWaveTone(waveHeightM: number | null): 'danger' | 'caution' | null {
  if (waveHeightM === null || waveHeightM < ROUGH_WAVE_HEIGHT_M) return null

  return waveHeightM < HIGH_WAVE_HEIGHT_M ? 'caution' : 'danger'
}
