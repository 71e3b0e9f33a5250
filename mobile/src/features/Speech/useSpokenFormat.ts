import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { convertDistance, convertSpeed, type UnitSystem } from '@chakara/domain/numbers/units'
import { useProfile } from '@hooks/useProfile'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'

const PRINCIPAL_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const

/** Measurements in whole words, for speech. */
export type SpokenFormat = {
  formatDistance: (distanceKm: number) => string
  formatSpeed: (speedMps: number) => string
  formatCurrentSpeed: (speedKn: number) => string
  formatMetres: (lengthM: number) => string
  /** One of eight directions, such as "north-west". */
  formatCompassPoint: (directionDeg: number) => string
  /** "north-west, 300 degrees" */
  formatDirection: (bearingDeg: number) => string
}

export function createSpokenFormat(t: TFunction, units: UnitSystem): SpokenFormat {
  function formatCompassPoint(directionDeg: number): string {
    return t(`speech.compass.${PRINCIPAL_POINTS[Math.round(directionDeg / 45)] ?? 'N'}`)
  }

  return {
    formatDistance: distanceKm =>
      t(`speech.distance.${units}`, { value: roundToDecimals(convertDistance(distanceKm, units), 1) }),
    formatSpeed: speedMps => t(`speech.speed.${units}`, { value: Math.round(convertSpeed(speedMps, units)) }),
    formatCurrentSpeed: speedKn => t('speech.speed.nm', { value: roundToDecimals(speedKn, 1) }),
    formatMetres: lengthM => t('speech.metres', { value: roundToDecimals(lengthM, 1) }),
    formatCompassPoint,
    formatDirection: bearingDeg =>
      t('speech.direction', { compassPoint: formatCompassPoint(bearingDeg), degrees: Math.round(bearingDeg) % 360 })
  }
}

export function useSpokenFormat(): SpokenFormat {
  return createSpokenFormat(useTranslation().t, useProfile().units)
}
