import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SkeletonBlock } from '@components/States/Skeleton'
import { SPACING } from '@constants/layout'
import { joinFacts } from '@features/Advisories/factText'
import { useIsClockWrong } from '@features/Safety/useIsClockWrong'
import type { ForecastResult } from '@hooks/useForecast'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useRouter } from 'expo-router'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CurrentConditions } from './CurrentConditions'
import { WindOutlook } from './WindOutlook'

type WeatherSummaryProps = {
  weather: ForecastResult
  remainingHours: HourlyForecast[]
  locationName: string
  currentTime: number
}

export function WeatherSummary({ weather, remainingHours, locationName, currentTime }: WeatherSummaryProps): ReactNode {
  const { forecast, offsetKm, requestState } = weather
  const { t } = useTranslation()
  const router = useRouter()
  const { formatDistance } = useMeasurementFormat()
  const isClockWrong = useIsClockWrong()
  const [currentHour] = remainingHours
  const openWeather = (): void => router.navigate('/weather')

  if (forecast && currentHour) {
    const origin =
      offsetKm === null ? locationName : t('weather.location.offset', { distance: formatDistance(offsetKm).text })

    return (
      <Touchable onPress={openWeather} style={styles.summary}>
        <CurrentConditions hour={currentHour} position={forecast} currentTime={currentTime} />
        <WindOutlook remainingHours={remainingHours} />
        <AppText variant="caption" color="onBrandMuted" maxFontSizeMultiplier={1.3}>
          {joinFacts([origin, t('home.weather.credit', { source: forecast.source })])}
        </AppText>
      </Touchable>
    )
  }

  if (requestState === 'fetching') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.summary}>
        <View style={styles.row}>
          <SkeletonBlock color="brandRaised" height={86} width="36%" />
          <SkeletonBlock color="brandRaised" height={86} width="36%" />
        </View>
        <SkeletonBlock color="brandRaised" height={86} />
      </View>
    )
  }

  const forecastTitle = t(forecast ? 'weather.unavailable.endedTitle' : 'weather.unavailable.title')

  return (
    <Touchable onPress={openWeather} style={[styles.summary, styles.row, styles.unavailable]}>
      <Icon icon={isClockWrong ? ClockAlert : CloudOff} color="onBrandMuted" size={40} />
      <View style={styles.texts}>
        <AppText variant="heading" color="onBrand">
          {isClockWrong ? t('safety.clockWrong.title') : forecastTitle}
        </AppText>
        <AppText variant="small" color="onBrandMuted">
          {t(isClockWrong ? 'safety.clockWrong.detail' : 'home.weather.unavailableHint')}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  summary: { gap: SPACING.sm, paddingBottom: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  texts: { flex: 1 },
  unavailable: { paddingBottom: SPACING.xl, paddingTop: SPACING.xl }
})
