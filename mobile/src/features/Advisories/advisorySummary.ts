import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { SpokenFormat } from '@features/Speech/useSpokenFormat'
import type { MeasurementFormat } from '@locales/measurementFormat'
import type { TFunction } from 'i18next'

type TextFormat = Pick<SpokenFormat, 'formatMetres' | 'formatCurrentSpeed' | 'formatCompassPoint'>

function buildCurrentText(t: TFunction, format: TextFormat, advisory: Advisory): string | null {
  const speed = advisory.currentSpeedKn === null ? null : format.formatCurrentSpeed(advisory.currentSpeedKn)
  if (advisory.currentDirDeg === null) return speed

  const direction = format.formatCompassPoint(advisory.currentDirDeg)

  return speed
    ? t('advisories.summary.current', { speed, direction })
    : t('advisories.summary.currentDirection', { direction })
}

/** Returns the fields of the advisory's type in the units of `format`, or `null` when none is set. */
export function buildSummaryText(t: TFunction, format: TextFormat, advisory: Advisory): string | null {
  const { type, depthM, bloomSeverity, reason } = advisory

  switch (type) {
    case 'pfz':
      return depthM === null ? null : t('advisories.summary.depth', { depth: format.formatMetres(depthM) })
    case 'bloom':
      return bloomSeverity && t(`advisories.summary.bloom.${bloomSeverity}`)
    case 'current':
      return buildCurrentText(t, format, advisory)
    case 'no_pfz':
      return reason && t(`advisories.summary.reason.${reason}`)
    case 'tide_note':
    case 'warning':
      return null
  }
}

/** `buildSummaryText` with abbreviated units, such as "32 m deep". */
export function formatAdvisorySummary(t: TFunction, format: MeasurementFormat, advisory: Advisory): string | null {
  const textFormat: TextFormat = {
    formatMetres: lengthM => format.formatMetres(lengthM, 0).text,
    formatCurrentSpeed: speedKn => format.formatCurrentSpeed(speedKn).text,
    formatCompassPoint: format.formatCompassPoint
  }

  return buildSummaryText(t, textFormat, advisory)
}
