import { describe, expect, it } from 'vitest'

import { findNearestBoundary } from '../proximity'
import { calculateBoundaryWarning, isContinuousWatchRequired } from '../warning'

/** The Bangladesh line is almost a meridian at this vertex. A negative `distanceKm` is beyond it. */
function buildPosition(distanceKm) {
  return { lat: 19.982464, lon: 89.285316 - distanceKm / 104.4 }
}

function listWarnings(positions) {
  const warnings = []
  for (const position of positions) warnings.push(calculateBoundaryWarning(warnings.at(-1)?.level ?? 'none', position))

  return warnings
}

function listAnnouncedLevels(positions) {
  return listWarnings(positions).flatMap(warning => (warning.isEscalation ? warning.level : []))
}

describe('calculateBoundaryWarning', () => {
  it.each([
    [10.05, 'none'],
    [9.95, 'caution'],
    [2.05, 'caution'],
    [1.95, 'alarm'],
    [0.05, 'alarm'],
    [-0.05, 'beyond'],
    [-80, 'beyond']
  ])('gives a first position at %d km the level %s', (distanceKm, level) => {
    expect(calculateBoundaryWarning('none', buildPosition(distanceKm)).level).toBe(level)
  })

  it('lowers each level only outside its hysteresis', () => {
    const warnings = listWarnings([-1, 0.15, 0.25, 2.45, 2.55, 10.95, 11.05].map(buildPosition))

    expect(warnings.map(({ level }) => level)).toEqual([
      'beyond',
      'beyond',
      'alarm',
      'alarm',
      'caution',
      'caution',
      'none'
    ])
  })

  it('announces nothing while the boat moves away', () => {
    expect(listAnnouncedLevels([-1, 1, 5, 20].map(buildPosition))).toEqual(['beyond'])
  })

  it('announces the alarm again when the boat leaves and returns', () => {
    expect(listAnnouncedLevels([1, 3, 1].map(buildPosition))).toEqual(['alarm', 'alarm'])
  })

  it('announces each level once from Rameswaram eastwards with 150 m of jitter', () => {
    const positions = Array.from({ length: 2500 }, (_, index) => ({
      lat: 9.28,
      lon: 79.32 + index * 0.0001 + (index % 2) * 0.0014
    }))

    expect(listAnnouncedLevels(positions)).toEqual(['caution', 'alarm', 'beyond'])
  })
})

describe('isContinuousWatchRequired', () => {
  it.each([
    [30.1, false],
    [29.9, true],
    [-80, true]
  ])('at %d km returns %s', (distanceKm, expected) => {
    expect(isContinuousWatchRequired(findNearestBoundary(buildPosition(distanceKm)))).toBe(expected)
  })
})
