import { listSafetyRegionIds } from '@chakara/domain/safety/safetyRegions'
import { listRemainingHours } from '@chakara/domain/weather/forecastHours'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { LocationPrompt } from '@components/States/LocationPrompt'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { SPACING } from '@constants/layout'
import { BoundaryCoverageNotice } from '@features/Boundary/BoundaryCoverageNotice'
import { SafetyBanner } from '@features/Safety/SafetyBanner'
import { useIsClockWrong } from '@features/Safety/useIsClockWrong'
import { TideSummaryCard } from '@features/Tides/TideSummaryCard'
import { useTides } from '@features/Tides/useTides'
import { useForecastLocation } from '@features/Weather/useForecastLocation'
import { useAdvisories } from '@hooks/useAdvisories'
import { createStyleHook } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useForecast } from '@hooks/useForecast'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { useViewedRegion } from '@hooks/useViewedRegion'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { BloomCard } from './BloomCard'
import { CurrentCard } from './CurrentCard'
import { HomeHeader } from './HomeHeader'
import { SpokenSummaryButton } from './SpokenSummaryButton'
import { WeatherSummary } from './WeatherSummary'
import { ZoneCard } from './ZoneCard'

export function HomeScreen(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const currentTime = useCurrentTime()
  const { regionId, nearbyRegionIds } = useViewedRegion()
  const location = useForecastLocation()
  const weather = useForecast(location.position)
  const advisories = useAdvisories(nearbyRegionIds)
  const tides = useTides(currentTime)
  const refreshControl = useRefreshControl(() =>
    Promise.all([weather.refresh(), advisories.refresh(), tides.refresh()])
  )

  const warningRegionIds = listSafetyRegionIds(regionId, location.kind === 'position' ? location.position : null)
  // With a wrong clock, the row of the current hour is unknown.
  const remainingHours = useIsClockWrong() ? [] : listRemainingHours(weather.forecast?.series.hourly ?? [], currentTime)
  const [currentHour] = remainingHours
  const updateTimes = [weather.updatedAt, advisories.updatedAt].filter(time => time !== null)
  const updatedAt = updateTimes.length > 0 ? Math.min(...updateTimes) : null
  const failedState = [advisories.requestState, weather.requestState].find(
    state => state === 'offline' || state === 'failed'
  )

  return (
    <Screen background="brand" isBottomInsetHandled>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <HomeHeader currentTime={currentTime} updatedAt={failedState ? null : updatedAt}>
          <SpokenSummaryButton
            position={location.position}
            warningRegionIds={warningRegionIds}
            currentHour={currentHour}
            tideEvents={tides.events}
            updatedAt={updatedAt}
          />
        </HomeHeader>
        <WeatherSummary
          weather={weather}
          remainingHours={remainingHours}
          locationName={location.name}
          currentTime={currentTime}
        />
        {failedState && <StaleDataBar requestState={failedState} updatedAt={updatedAt} />}
        <SafetyBanner position={location.position} regionIds={warningRegionIds} />
        <View style={styles.cards}>
          <ZoneCard result={advisories} currentTime={currentTime} />
          <TideSummaryCard />
          <BloomCard result={advisories} currentTime={currentTime} />
          <CurrentCard result={advisories} currentHour={currentHour} currentTime={currentTime} />
          <LocationPrompt message={t('home.locationPrompt')} />
          <BoundaryCoverageNotice regionId={regionId} />
        </View>
      </ScrollView>
      <DisclaimerFooter />
    </Screen>
  )
}

const useStyles = createStyleHook(colors => ({
  cards: {
    backgroundColor: colors.canvas,
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  content: { flexGrow: 1 }
}))
