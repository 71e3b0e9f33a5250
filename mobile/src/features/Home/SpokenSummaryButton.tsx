import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { getZoneAvailability } from '@chakara/domain/advisories/zoneAvailability'
import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import { listNextTides } from '@chakara/domain/tides/tideDays'
import { isDataOld } from '@chakara/domain/time/dataAge'
import { formatIstTime } from '@chakara/domain/time/ist'
import { listRemainingHours } from '@chakara/domain/weather/forecastHours'
import { describeSafetyStatus } from '@features/Safety/safetyText'
import { useSafetyStatus } from '@features/Safety/useSafetyStatus'
import { ReadAloudButton } from '@features/Speech/ReadAloudButton'
import { joinSentences } from '@features/Speech/sentences'
import { useSpokenFormat } from '@features/Speech/useSpokenFormat'
import { useTides } from '@features/Tides/useTides'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useForecast } from '@hooks/useForecast'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type SpokenSummaryButtonProps = { position: Position; warningRegionIds: RegionId[]; updatedAt: number | null }

/** Reads the warning first, then wind, waves, tides, the nearest zone and, when the data is old, its age. */
export function SpokenSummaryButton({ position, warningRegionIds, updatedAt }: SpokenSummaryButtonProps): ReactNode {
  const { t } = useTranslation()
  const format = useSpokenFormat()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime()
  const { regionId, landingCentre, nearbyRegionIds } = useViewedRegion()
  const { status } = useSafetyStatus(position, warningRegionIds, currentTime)
  const { forecast } = useForecast(position)
  const advisoriesResult = useAdvisories(nearbyRegionIds)
  const { events } = useTides(currentTime)

  function describeWeather(): string[] {
    const [hour] = listRemainingHours(forecast?.series.hourly ?? [], currentTime)
    if (!hour) return [t('home.speech.noForecast')]

    const sentences: string[] = []
    if (hour.windSpeedMps !== null)
      sentences.push(t('home.speech.wind', { speed: format.formatSpeed(hour.windSpeedMps) }))
    if (hour.windDirDeg !== null)
      sentences.push(t('home.speech.windDirection', { direction: format.formatCompassPoint(hour.windDirDeg) }))
    if (hour.waveHeightM !== null)
      sentences.push(t('home.speech.waves', { height: format.formatMetres(hour.waveHeightM) }))

    return sentences
  }

  function describeZones(): string {
    const { reason } = getZoneAvailability(advisoriesResult, regionId, currentTime)
    const [nearestZone] = listActiveZones(advisoriesResult.advisories, landingCentre, currentTime)
    if (reason || !nearestZone) return t(`advisories.noZones.${reason ?? 'not_published'}`)

    return t('home.speech.nearestZone', {
      distance: format.formatDistance(nearestZone.course.distanceKm),
      direction: format.formatDirection(nearestZone.course.bearingDeg),
      landingCentre: landingCentre.name
    })
  }

  const { title, detail } = describeSafetyStatus(t, format, status, currentTime)
  const sentences = [
    title,
    detail,
    ...describeWeather(),
    ...listNextTides(events, currentTime).map(({ kind, time }) =>
      t(`home.speech.tide.${kind}`, { time: formatIstTime(time) })
    ),
    describeZones()
  ]
  if (updatedAt !== null && isDataOld(updatedAt, currentTime)) {
    sentences.push(t('common.lastUpdated', { age: formatAge(updatedAt, currentTime) }))
  }

  return <ReadAloudButton variant="onBrand" text={joinSentences(sentences)} />
}
