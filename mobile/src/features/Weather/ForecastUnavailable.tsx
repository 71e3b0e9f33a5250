import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { RetryButton } from '@components/States/RetryButton'
import { SkeletonBlock, SkeletonList } from '@components/States/Skeleton'
import type { ForecastResult } from '@hooks/useForecast'
import { useTimeFormat } from '@hooks/useTimeFormat'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type ForecastUnavailableProps = { result: ForecastResult; onChooseLocation: () => void }

/** For a `result` without a forecast, or with one whose last hour has passed. */
export function ForecastUnavailable({ result, onChooseLocation }: ForecastUnavailableProps): ReactNode {
  const { t } = useTranslation()
  const { formatDateTime } = useTimeFormat()
  const { forecast, requestState, refresh } = result
  const lastHour = forecast?.series.hourly.at(-1)

  if (requestState === 'fetching') {
    return (
      <SkeletonList rowCount={7}>
        <SkeletonBlock height={48} />
        <SkeletonBlock height={136} />
      </SkeletonList>
    )
  }

  const explanation = lastHour
    ? {
        icon: CalendarX,
        title: t('weather.unavailable.endedTitle'),
        message: t('weather.unavailable.ended', { time: formatDateTime(lastHour.time) })
      }
    : {
        icon: CloudOff,
        title: t('weather.unavailable.title'),
        message: t(requestState === 'offline' ? 'weather.unavailable.offline' : 'weather.unavailable.failed')
      }

  return (
    <EmptyState {...explanation}>
      <RetryButton onRetry={refresh} />
      <Button variant="link" label={t('weather.location.chooseAnother')} onPress={onChooseLocation} />
    </EmptyState>
  )
}
