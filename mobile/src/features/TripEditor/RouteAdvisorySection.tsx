import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { isDataTooOld } from '@chakara/domain/time/dataAge'
import type { RoutePlan } from '@chakara/domain/trips/routeForecast'
import { findTripAdvisories } from '@chakara/domain/trips/tripAdvisories'
import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import { Notice } from '@components/States/Notice'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AdvisoryGroup } from './AdvisoryGroup'
import { DataOrigin } from './DataOrigin'
import { FormSection } from './FormSection'
import { SectionSkeleton } from './SectionSkeleton'

export function RouteAdvisorySection({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useTranslation()
  const currentTime = useCurrentTime()
  const regionIds = findNearbyRegionIds(plan.waypoints)
  const { advisories, oldestReceivedAt, requestState } = useAdvisories(regionIds)
  const { regionWarnings, alongRoute, crossed } = findTripAdvisories(plan, advisories, currentTime)

  const listedAdvisories = [...regionWarnings, ...alongRoute, ...crossed]
  const sources = [...new Set(listedAdvisories.map(advisory => advisory.sourceAgency))].join(', ')
  const isIncomplete = regionIds.length > 0 && oldestReceivedAt === null
  const isOutdated = oldestReceivedAt !== null && isDataTooOld(oldestReceivedAt, currentTime)

  return (
    <>
      {regionWarnings.length > 0 && (
        <AdvisoryGroup title={t('trips.advisories.regionWarnings')} advisories={regionWarnings} />
      )}
      <AdvisoryGroup title={t('trips.advisories.alongRoute')} advisories={alongRoute} />
      {alongRoute.length === 0 && !isIncomplete && !isOutdated && (
        <ListRow>
          <AppText color="textMuted">{t('trips.advisories.none')}</AppText>
        </ListRow>
      )}
      {crossed.length > 0 && <AdvisoryGroup title={t('trips.advisories.crossed')} advisories={crossed} />}
      <FormSection>
        {isIncomplete && requestState === 'fetching' && <SectionSkeleton />}
        {isIncomplete && requestState !== 'fetching' && (
          <Notice tone="caution" icon={CloudOff} message={t('trips.advisories.notDownloaded')} />
        )}
        {isOutdated && <Notice tone="caution" icon={CloudOff} message={t('trips.advisories.outdated')} />}
        {listedAdvisories.some(advisory => advisory.validTo < plan.plannedStart) && (
          <Notice tone="neutral" icon={CalendarClock} message={t('trips.advisories.endBeforeDeparture')} />
        )}
        <DataOrigin
          updatedAt={oldestReceivedAt}
          requestState={requestState}
          credit={sources && t('advisories.list.sources', { sources })}
        />
      </FormSection>
    </>
  )
}
