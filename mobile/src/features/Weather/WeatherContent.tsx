import { listRemainingHours } from '@chakara/domain/weather/forecastHours'
import { LocationPrompt } from '@components/States/LocationPrompt'
import { Notice } from '@components/States/Notice'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { ClockNotice } from '@features/Safety/ClockNotice'
import { useCurrentTime } from '@hooks/useCurrentTime'
import type { ForecastResult } from '@hooks/useForecast'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import Locate from 'lucide-react-native/icons/locate'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ForecastUnavailable } from './ForecastUnavailable'
import { ForecastView } from './ForecastView'
import type { SelectedLocation } from './useSelectedLocation'

type WeatherContentProps = {
  location: SelectedLocation
  result: ForecastResult
  isPositionPending: boolean
  onChooseLocation: () => void
}

export function WeatherContent({
  location,
  result,
  isPositionPending,
  onChooseLocation
}: WeatherContentProps): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useMeasurementFormat()
  const currentTime = useCurrentTime()
  const { forecast, offsetKm, updatedAt, requestState, refresh } = result

  const notices = (
    <>
      <ClockNotice />
      <LocationPrompt message={t('weather.location.denied')} isFullWidth />
      {isPositionPending && (
        <Notice
          tone="primary"
          icon={Locate}
          message={t('weather.location.searching', { place: location.name })}
          isFullWidth
        />
      )}
    </>
  )

  return (
    <>
      {forecast && <StaleDataBar requestState={requestState} updatedAt={updatedAt} />}
      {forecast && listRemainingHours(forecast.series.hourly, currentTime).length > 0 ? (
        <ForecastView forecast={forecast} currentTime={currentTime} refresh={refresh}>
          {notices}
          {offsetKm !== null && (
            <Notice
              tone="primary"
              icon={MapPinned}
              message={t('weather.location.offset', { distance: formatDistance(offsetKm).text })}
              isFullWidth
            />
          )}
        </ForecastView>
      ) : (
        <>
          {notices}
          <ForecastUnavailable result={result} onChooseLocation={onChooseLocation} />
        </>
      )}
    </>
  )
}
