import type { Position } from '@chakara/domain/geo/position'
import { formatIstTime } from '@chakara/domain/time/ist'
import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { isStrongWind } from '@chakara/domain/weather/thresholds'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ConditionSummary } from './ConditionSummary'
import { HourColumns } from './HourColumns'
import { HourDetails } from './HourDetails'
import { columnStyles, useIsTableLayout } from './hourTable'
import { useWeatherFormat } from './useWeatherFormat'
import { WeatherSymbolIcon } from './WeatherSymbolIcon'

type HourRowProps = {
  hour: HourlyForecast
  position: Position
  isExpanded: boolean
  /** True for the hour that was pressed in the chart. */
  isSelected?: boolean
  onPress: () => void
}

export function HourRow({ hour, position, isExpanded, isSelected, onPress }: HourRowProps): ReactNode {
  const styles = useStyles()
  const { describeConditions } = useWeatherFormat()
  const isTableLayout = useIsTableLayout()
  const timeText = formatIstTime(hour.time)
  const timeCell = (
    <View style={[styles.time, isTableLayout && columnStyles.time]}>
      <AppText>{timeText}</AppText>
      <WeatherSymbolIcon symbol={hour.symbol} time={hour.time} position={position} size={22} />
    </View>
  )

  return (
    <View style={[styles.container, isStrongWind(hour.windSpeedMps) && styles.strongWind]}>
      <Touchable
        aria-label={`${timeText}, ${describeConditions(hour)}`}
        aria-expanded={isExpanded}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.row}
      >
        {isTableLayout && timeCell}
        {isTableLayout ? <HourColumns hour={hour} /> : <ConditionSummary conditions={hour} leading={timeCell} />}
      </Touchable>
      {isExpanded && <HourDetails hour={hour} />}
      {isSelected && <View style={styles.selectionMarker} />}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  container: { borderBottomWidth: 1, borderColor: colors.border },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  selectionMarker: { backgroundColor: colors.text, bottom: 0, left: 0, position: 'absolute', top: 0, width: 5 },
  strongWind: { backgroundColor: colors.cautionTint },
  time: { alignItems: 'center', flexDirection: 'row', gap: 5 }
}))
