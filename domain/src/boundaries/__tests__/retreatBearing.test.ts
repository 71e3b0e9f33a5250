import { describe, expect, it } from 'vitest'

import { BOUNDARY_LINES } from '../boundaryLines'
import { findNearestBoundary } from '../proximity'
import { getCompassPoint } from '../../geo/compass'
import { calculateRetreatBearingDeg } from '../retreatBearing'

const KM_PER_DEGREE = 111.195

function getRetreatBearingDeg(position) {
  return calculateRetreatBearingDeg(position, findNearestBoundary(position))
}

function offsetPosition({ lat, lon }, bearingDeg, distanceKm) {
  const [bearing, latitude] = [bearingDeg, lat].map(degrees => (degrees * Math.PI) / 180)

  return {
    lat: lat + (Math.cos(bearing) * distanceKm) / KM_PER_DEGREE,
    lon: lon + (Math.sin(bearing) * distanceKm) / KM_PER_DEGREE / Math.cos(latitude)
  }
}

/** Negative beyond a line. */
function getSignedDistanceKm(position) {
  const { distanceKm, isBeyond } = findNearestBoundary(position)

  return isBeyond ? -distanceKm : distanceKm
}

describe('calculateRetreatBearingDeg', () => {
  it.each([
    ['before the Sri Lanka line', 'W', { lat: 9.15, lon: 79.52 }],
    ['beyond the Sri Lanka line', 'W', { lat: 9.15, lon: 79.55 }],
    ['before the Maldives line', 'N', { lat: 7.75, lon: 73 }],
    ['beyond the Maldives line', 'N', { lat: 7.6, lon: 73 }],
    ['before the Bangladesh line', 'W', { lat: 20.6, lon: 89.2 }],
    ['beyond the Bangladesh line', 'W', { lat: 20.6, lon: 89.3 }]
  ])('%s points %s', (_description, expectedPoint, position) => {
    expect(getRetreatBearingDeg(position)).not.toBeNull()
    expect(getCompassPoint(getRetreatBearingDeg(position))).toBe(expectedPoint)
  })

  it('returns null on the line', () => {
    expect(getRetreatBearingDeg({ lat: 9.15, lon: 79.533333 })).toBeNull()
  })

  it('returns null off Trincomalee, from where the line is across land', () => {
    expect(getRetreatBearingDeg({ lat: 8.6, lon: 81.3 })).toBeNull()
  })

  it('returns null near the trijunction, where leaving one line leads to the other', () => {
    expect(getRetreatBearingDeg({ lat: 4.8, lon: 77.028 })).toBeNull()
  })

  it('improves every position 1.5 km from a vertex, also when rounded to eight compass points', () => {
    const positions = Object.values(BOUNDARY_LINES)
      .flatMap(line => line.slice(1, -1))
      .flatMap(([lon, lat]) => [10, 100, 190, 280].map(bearingDeg => offsetPosition({ lat, lon }, bearingDeg, 1.5)))

    const unimprovedPositions = positions.filter(position => {
      const bearingDeg = getRetreatBearingDeg(position)
      const destination = offsetPosition(position, Math.round(bearingDeg / 45) * 45, 1)

      return bearingDeg === null || getSignedDistanceKm(destination) - getSignedDistanceKm(position) < 0.3
    })

    expect(unimprovedPositions).toEqual([])
  })
})
