import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { getZoneAvailability } from '@chakara/domain/advisories/zoneAvailability'
import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import type { TideEvent } from '@chakara/domain/tides/tide'
import { listNextTides } from '@chakara/domain/tides/tideDays'
import { isDataOld } from '@chakara/domain/time/dataAge'
import { formatIstTime } from '@chakara/domain/time/ist'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { describeSafetyStatus } from '@features/Safety/safetyText'
import { useSafetyStatus } from '@features/Safety/useSafetyStatus'
import { ReadAloudButton } from '@features/Speech/ReadAloudButton'
import { joinSentences } from '@features/Speech/sentences'
import { useSpokenFormat } from '@features/Speech/useSpokenFormat'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type SpokenSummaryButtonProps = {
  position: Position
  warningRegionIds: RegionId[]
  currentHour: HourlyForecast | undefined
  tideEvents: TideEvent[]
  updatedAt: number | null
}

/** Reads the warning first, then wind, waves, tides, the nearest zone and, when the data is old, its age. */
export function SpokenSummaryButton(props: SpokenSummaryButtonProps): ReactNode {
  const { position, warningRegionIds, currentHour, tideEvents, updatedAt } = props
  const { t } = useTranslation()
  const format = useSpokenFormat()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime()
  const { regionId, landingCentre, nearbyRegionIds } = useViewedRegion()
  const { status } = useSafetyStatus(position, warningRegionIds, currentTime)
  const advisoriesResult = useAdvisories(nearbyRegionIds)

  function describeWeather(): (string | false)[] {
    if (!currentHour) return [t('home.speech.noForecast')]

    const { windSpeedMps, windDirDeg, waveHeightM } = currentHour

    return [
      windSpeedMps !== null && t('home.speech.wind', { speed: format.formatSpeed(windSpeedMps) }),
      windDirDeg !== null && t('home.speech.windDirection', { direction: format.formatCompassPoint(windDirDeg) }),
      waveHeightM !== null && t('home.speech.waves', { height: format.formatMetres(waveHeightM) })
    ]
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
  const isOld = updatedAt !== null && isDataOld(updatedAt, currentTime)
  const sentences = [
    title,
    detail,
    ...describeWeather(),
    ...listNextTides(tideEvents, currentTime).map(({ kind, time }) =>
      t(`home.speech.tide.${kind}`, { time: formatIstTime(time) })
    ),
    describeZones(),
    isOld && t('common.lastUpdated', { age: formatAge(updatedAt, currentTime) })
  ]

  return <ReadAloudButton variant="onBrand" text={joinSentences(sentences)} />
}
