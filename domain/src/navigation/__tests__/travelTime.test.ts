import { describe, expect, it } from 'vitest'

import { MINUTE_MS } from '../../time/durations'
import { estimateTravelTimeMs } from '../travelTime'

describe('estimateTravelTimeMs', () => {
  it('returns 90 minutes for 27 km at 5 m/s', () => {
    expect(estimateTravelTimeMs(27, 5)).toBe(90 * MINUTE_MS)
  })

  it.each([null, 0, 0.49])('returns null at a speed of %s m/s', speedMps => {
    expect(estimateTravelTimeMs(27, speedMps)).toBeNull()
  })
})
