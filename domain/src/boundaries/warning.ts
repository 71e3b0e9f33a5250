import type { Position } from '../geo/position'
import { type BoundaryProximity, calculateDistanceToAreaBeyondKm, findNearestBoundary } from './proximity'

const CAUTION_DISTANCE_KM = 10
const ALARM_DISTANCE_KM = 2
export const CONTINUOUS_WATCH_DISTANCE_KM = 30

/** In ascending order of severity. `none` does not mean that a position is in Indian waters. */
const BOUNDARY_LEVELS = ['none', 'caution', 'alarm', 'beyond'] as const
export type BoundaryLevel = (typeof BOUNDARY_LEVELS)[number]

/** A level ends only this far outside the threshold at which it starts, so that GPS jitter cannot repeat it. */
const HYSTERESIS_KM = { caution: 1, alarm: 0.5, beyond: 0.2 }

export type BoundaryWarning = {
  level: BoundaryLevel
  /** True for the one position at which `level` became more severe. Only that position is announced. */
  isEscalation: boolean
  boundary: BoundaryProximity
}

function isAtLeast(level: BoundaryLevel, minLevel: BoundaryLevel): boolean {
  return BOUNDARY_LEVELS.indexOf(level) >= BOUNDARY_LEVELS.indexOf(minLevel)
}

function calculateLevel(previousLevel: BoundaryLevel, position: Position, boundary: BoundaryProximity): BoundaryLevel {
  function getHysteresisKm(level: keyof typeof HYSTERESIS_KM): number {
    return isAtLeast(previousLevel, level) ? HYSTERESIS_KM[level] : 0
  }

  if (calculateDistanceToAreaBeyondKm(position, boundary.neighbour) <= getHysteresisKm('beyond')) return 'beyond'
  if (boundary.distanceKm <= ALARM_DISTANCE_KM + getHysteresisKm('alarm')) return 'alarm'

  return boundary.distanceKm <= CAUTION_DISTANCE_KM + getHysteresisKm('caution') ? 'caution' : 'none'
}

/** `previousLevel` is the `level` of the previous position, and `none` for the first. */
export function calculateBoundaryWarning(previousLevel: BoundaryLevel, position: Position): BoundaryWarning {
  const boundary = findNearestBoundary(position)
  const level = calculateLevel(previousLevel, position, boundary)

  return { level, isEscalation: !isAtLeast(previousLevel, level), boundary }
}

export function isContinuousWatchRequired({ distanceKm, isBeyond }: BoundaryProximity): boolean {
  return isBeyond || distanceKm <= CONTINUOUS_WATCH_DISTANCE_KM
}
