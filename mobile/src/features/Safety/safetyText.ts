import type { SafetyStatus } from '@chakara/domain/safety/safetyStatus'
import type { WeatherHazard } from '@chakara/domain/safety/weatherHazards'
import { joinFacts } from '@features/Advisories/factText'
import { formatValidity } from '@features/Advisories/validityText'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { createTimeFormat } from '@locales/timeFormat'
import type { TFunction } from 'i18next'

type SafetyText = { title: string; detail: string }

/** The banner passes abbreviated units, and read-aloud passes whole words. */
export type UnitFormat = { formatSpeed: (speedMps: number) => string; formatMetres: (lengthM: number) => string }

function formatHazardTitle(t: TFunction, { kind, startTime, endTime }: WeatherHazard, currentTime: number): string {
  const { formatCompactTime } = createTimeFormat(t)
  const hazard = t(`safety.hazard.${kind}`)
  const start = startTime === null ? null : formatCompactTime(startTime, currentTime)
  const end = endTime === null ? null : formatCompactTime(endTime, currentTime)

  if (start) return end ? t('safety.period.fromTo', { hazard, start, end }) : t('safety.period.from', { hazard, start })

  return end ? t('safety.period.nowUntil', { hazard, end }) : t('safety.period.now', { hazard })
}

function formatHazardDetail(t: TFunction, format: UnitFormat, hazard: WeatherHazard): string {
  const { kind, maxWindSpeedMps, maxGustSpeedMps, maxWaveHeightM } = hazard
  if (kind === 'thunderstorm') return t('safety.thunderstormDetail')
  if (kind !== 'strongWind') return t('safety.wavePeak', { height: format.formatMetres(maxWaveHeightM) })

  const wind = format.formatSpeed(maxWindSpeedMps)
  if (maxGustSpeedMps <= maxWindSpeedMps) return t('safety.windPeak', { wind })

  return t('safety.windPeakWithGusts', { wind, gusts: format.formatSpeed(maxGustSpeedMps) })
}

export function describeSafetyStatus(
  t: TFunction,
  format: UnitFormat,
  status: SafetyStatus,
  currentTime: number
): SafetyText {
  switch (status.kind) {
    case 'warning': {
      const { advisory } = status
      const facts = [
        t('common.advisoryType.warning'),
        t(`regions.${advisory.region}`),
        formatValidity(t, advisory, currentTime)
      ]

      return { title: advisory.title, detail: joinFacts(facts) }
    }
    case 'highBloom': {
      const facts = [formatAdvisoryTitle(t, status.advisory), formatValidity(t, status.advisory, currentTime)]

      return { title: t('safety.highBloom'), detail: joinFacts(facts) }
    }
    case 'clockWrong':
      return { title: t('safety.noData.title'), detail: t('safety.clockWrong.title') }
    case 'noData':
    case 'tooOld':
      return { title: t(`safety.${status.kind}.title`), detail: t(`safety.${status.kind}.detail`) }
    case 'wavesMissing':
    case 'noWarnings': {
      const time = createTimeFormat(t).formatCompactTime(status.updatedAt, currentTime)

      return { title: t(`safety.${status.kind}.title`, { time }), detail: t(`safety.${status.kind}.detail`, { time }) }
    }
    default:
      return { title: formatHazardTitle(t, status, currentTime), detail: formatHazardDetail(t, format, status) }
  }
}
