import { sortAdvisoriesByDistance } from '@chakara/domain/advisories/proximity'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { buildAdvisoryHref } from '@features/Advisories/advisoryRoutes'
import { joinFacts } from '@features/Advisories/factText'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import MoveUp from 'lucide-react-native/icons/move-up'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SummaryCard } from './SummaryCard'

type CurrentCardProps = { result: AdvisoriesResult; currentHour: HourlyForecast | undefined; currentTime: number }

/** Shows the region's nearest current advisory, or else the forecast current. */
export function CurrentCard({ result, currentHour, currentTime }: CurrentCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatCurrentSpeed, formatCompassPoint, formatDistance } = useMeasurementFormat()
  const { regionId, landingCentre } = useViewedRegion()

  const advisories = result.advisories.filter(
    advisory => advisory.type === 'current' && advisory.region === regionId && isAdvisoryActive(advisory, currentTime)
  )
  const [nearest] = sortAdvisoriesByDistance(advisories, landingCentre)
  const { currentSpeedKn = null, currentDirDeg = null } = nearest?.advisory ?? currentHour ?? {}
  if (!nearest && currentSpeedKn === null) return null

  const direction =
    currentDirDeg === null
      ? null
      : t('advisories.summary.currentDirection', { direction: formatCompassPoint(currentDirDeg) })
  const origin = nearest?.course
    ? t('tides.station.distanceFromPlace', {
        distance: formatDistance(nearest.course.distanceKm).text,
        place: landingCentre.name
      })
    : t('home.currents.forecast')

  return (
    <SummaryCard
      href={nearest ? buildAdvisoryHref(nearest.advisory) : '/weather'}
      icon={currentDirDeg === null ? ADVISORY_ICONS.current : MoveUp}
      rotationDeg={currentDirDeg ?? 0}
      tone="current"
      title={t('home.currents.title', { speed: formatCurrentSpeed(currentSpeedKn).text })}
      details={[direction]}
      caption={joinFacts([origin, nearest?.advisory.sourceAgency])}
    />
  )
}
