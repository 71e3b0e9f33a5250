import { classifyWaves } from '@chakara/domain/weather/thresholds'

export const WAVE_TONES = { highWaves: 'danger', roughSea: 'caution' } as const

export function getWaveTone(waveHeightM: number | null): 'danger' | 'caution' | null {
  const waveHazard = classifyWaves(waveHeightM)

  return waveHazard && WAVE_TONES[waveHazard]
}
