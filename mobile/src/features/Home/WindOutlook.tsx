import { formatIstTime } from '@chakara/domain/time/ist'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { isStrongWind, STRONG_WIND_MPS } from '@chakara/domain/weather/thresholds'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const HOUR_COUNT = 24
const HOURS_PER_LABEL = 6
const MAX_BAR_HEIGHT = 36

/** One bar for each of the next 24 hours. The safety banner states the same in words for screen readers. */
export function WindOutlook({ remainingHours }: { remainingHours: readonly HourlyForecast[] }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  // Hours after the end of the forecast keep their column, so that the time scale stays constant.
  const columns = Array.from({ length: HOUR_COUNT }, (_, index) => remainingHours[index])
  const maxSpeedMps = Math.max(STRONG_WIND_MPS, ...columns.map(hour => hour?.windSpeedMps ?? 0))

  return (
    <View aria-hidden>
      <View style={styles.bars}>
        {columns.map((hour, index) => {
          const speedMps = hour?.windSpeedMps ?? 0
          const height = (speedMps / maxSpeedMps) * MAX_BAR_HEIGHT

          return <View key={index} style={[styles.bar, isStrongWind(speedMps) && styles.strongWindBar, { height }]} />
        })}
      </View>
      <View style={styles.labels}>
        {columns
          .filter((_, index) => index % HOURS_PER_LABEL === 0)
          .map((hour, index) => (
            <AppText
              key={index}
              variant="caption"
              color="onBrandMuted"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {index === 0 ? t('time.now') : hour && formatIstTime(hour.time)}
            </AppText>
          ))}
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { backgroundColor: colors.brandAccent, borderRadius: 1.5, flex: 1 },
  bars: { alignItems: 'flex-end', flexDirection: 'row', gap: 3, height: MAX_BAR_HEIGHT },
  label: { flex: 1 },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  strongWindBar: { backgroundColor: colors.cautionFill }
}))
