import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import type { ColorToken } from '@constants/colors'
import { createStyleHook, useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { getBarColors } from './windScale'

/** A horizontal bar for the wind, over a lighter one for the gusts. */
export function WindGauge({
  conditions,
  scaleMaxMps
}: {
  conditions: WeatherConditions
  scaleMaxMps: number
}): ReactNode {
  const styles = useStyles()
  const { colors } = useAppearance()
  const { windColor, gustColor } = getBarColors(conditions.windSpeedMps)

  function renderBar(speedMps: number | null, color: ColorToken): ReactNode {
    const percentage = (100 * (speedMps ?? 0)) / scaleMaxMps

    return <View style={[styles.bar, { backgroundColor: colors[color], width: `${percentage}%` }]} />
  }

  return (
    <View style={styles.track}>
      {renderBar(conditions.gustSpeedMps, gustColor)}
      {renderBar(conditions.windSpeedMps, windColor)}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { height: '100%', position: 'absolute' },
  track: { backgroundColor: colors.inputFill, borderRadius: 1, flex: 1, height: 6, overflow: 'hidden' }
}))
