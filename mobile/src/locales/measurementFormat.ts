import { formatBearing, getCompassPoint } from '@chakara/domain/geo/compass'
import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import { convertDistance, convertSpeed, type UnitSystem } from '@chakara/domain/numbers/units'
import type { TFunction } from 'i18next'

export const MISSING_VALUE = '–'
export const NO_BREAK_SPACE = '\u00A0'

/** `text` is `value` followed by `unit`, with no line break between them. */
export type Measurement = { value: string; unit: string; text: string }

/** A `null` value formats as a dash, never as zero. */
export function formatNumber(value: number | null, decimalCount: number): string {
  return value === null ? MISSING_VALUE : roundToDecimals(value, decimalCount).toFixed(decimalCount)
}

export function buildMeasurement(value: string, unitText: string): Measurement {
  // A word joiner keeps a unit in an Indian script from breaking after its slash.
  const unit = unitText.replace(/\/(?![a-z])/, '/\u2060')

  return { value, unit, text: value === MISSING_VALUE ? value : `${value}${NO_BREAK_SPACE}${unit}` }
}

export type MeasurementFormat = {
  formatDistance: (distanceKm: number) => Measurement
  /** For wind and boats, in km/h or knots. `decimalCount` defaults to 0. */
  formatSpeed: (speedMps: number | null, decimalCount?: number) => Measurement
  /** Always in knots. */
  formatCurrentSpeed: (speedKn: number | null) => Measurement
  formatMetres: (lengthM: number | null, decimalCount: number) => Measurement
  /** Up to three decimals, without trailing zeros. */
  formatWeight: (weightKg: number) => Measurement
  /** "WNW" */
  formatCompassPoint: (directionDeg: number) => string
  /** "300°" with the unit "WNW" */
  formatDirection: (bearingDeg: number) => Measurement
}

export function createMeasurementFormat(t: TFunction, units: UnitSystem): MeasurementFormat {
  function formatCompassPoint(directionDeg: number): string {
    return t(`measurements.compass.${getCompassPoint(directionDeg)}`)
  }

  return {
    formatDistance: distanceKm =>
      buildMeasurement(formatNumber(convertDistance(distanceKm, units), 1), t(`measurements.distanceUnit.${units}`)),
    formatSpeed(speedMps, decimalCount = 0) {
      const speed = speedMps === null ? null : convertSpeed(speedMps, units)

      return buildMeasurement(formatNumber(speed, decimalCount), t(`measurements.speedUnit.${units}`))
    },
    formatCurrentSpeed: speedKn => buildMeasurement(formatNumber(speedKn, 1), t('measurements.speedUnit.nm')),
    formatMetres: (lengthM, decimalCount) =>
      buildMeasurement(formatNumber(lengthM, decimalCount), t('measurements.metres')),
    formatWeight: weightKg => buildMeasurement(String(roundToDecimals(weightKg, 3)), t('measurements.kilograms')),
    formatCompassPoint,
    formatDirection: bearingDeg => buildMeasurement(formatBearing(bearingDeg), formatCompassPoint(bearingDeg))
  }
}
