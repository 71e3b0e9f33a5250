import { getForecastAvailability, type RoutePlan } from '@chakara/domain/trips/routeForecast'
import { listRouteForecastCells } from '@chakara/domain/trips/routeSampling'
import { FORECAST_DAY_COUNT } from '@chakara/domain/weather/forecast'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { Notice } from '@components/States/Notice'
import { RetryButton } from '@components/States/RetryButton'
import { useStoredRouteForecast } from '@features/Trips/useStoredRouteForecast'
import { useCurrentTime } from '@hooks/useCurrentTime'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormSection } from './FormSection'
import { RouteForecastSummary } from './RouteForecastSummary'
import { SectionSkeleton } from './SectionSkeleton'
import { useRouteForecastRequests } from './useRouteForecastRequests'

export function RouteForecastSection({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useTranslation()
  const availability = getForecastAvailability(plan, useCurrentTime())
  const forecast = useStoredRouteForecast(plan)
  const { requestState, retryRequests } = useRouteForecastRequests(
    availability === 'available' ? listRouteForecastCells(plan.waypoints) : []
  )

  function renderForecast(): ReactNode {
    if (availability !== 'available') {
      const message = t(`trips.forecast.${availability}`, { dayCount: FORECAST_DAY_COUNT })

      return <Notice tone="neutral" icon={CalendarClock} message={message} />
    }
    if (forecast) return <RouteForecastSummary forecast={forecast} requestState={requestState} />
    if (requestState === 'fetching') return <SectionSkeleton />

    return (
      <>
        <Notice tone="caution" icon={CloudOff} message={t('trips.forecast.missing')} />
        {requestState !== 'succeeded' && <RetryButton onRetry={retryRequests} />}
      </>
    )
  }

  return (
    <>
      <SectionHeading title={t('trips.forecast.title')} />
      <FormSection>{renderForecast()}</FormSection>
    </>
  )
}
