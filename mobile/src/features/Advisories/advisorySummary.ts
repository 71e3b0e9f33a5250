import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { MeasurementFormat } from '@locales/measurementFormat'
import type { TFunction } from 'i18next'

function formatCurrentSummary(t: TFunction, format: MeasurementFormat, advisory: Advisory): string | null {
  const speed = advisory.currentSpeedKn === null ? null : format.formatCurrentSpeed(advisory.currentSpeedKn).text
  if (advisory.currentDirDeg === null) return speed

  const direction = format.formatCompassPoint(advisory.currentDirDeg)

  return speed
    ? t('advisories.summary.current', { speed, direction })
    : t('advisories.summary.currentDirection', { direction })
}

/** Returns the fields of the advisory's type, such as "32 m deep", or `null` when none is set. */
export function formatAdvisorySummary(t: TFunction, format: MeasurementFormat, advisory: Advisory): string | null {
  const { type, depthM, bloomSeverity, reason } = advisory

  switch (type) {
    case 'pfz':
      return depthM === null ? null : t('advisories.summary.depth', { depth: format.formatMetres(depthM, 0).text })
    case 'bloom':
      return bloomSeverity && t(`advisories.summary.bloom.${bloomSeverity}`)
    case 'current':
      return formatCurrentSummary(t, format, advisory)
    case 'no_pfz':
      return reason && t(`advisories.summary.reason.${reason}`)
    case 'tide_note':
    case 'warning':
      return null
  }
}
