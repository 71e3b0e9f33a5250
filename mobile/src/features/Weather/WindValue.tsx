import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import { AppText } from '@components/Elements/AppText'
import { FlowArrow } from '@components/Elements/FlowArrow'
import { joinFacts } from '@features/Advisories/factText'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

type WindValueProps = { conditions: WeatherConditions; hasUnit?: boolean; style?: StyleProp<ViewStyle> }

export function WindValue({ conditions: { windSpeedMps, windDirDeg }, hasUnit, style }: WindValueProps): ReactNode {
  const { formatSpeed, formatCompassPoint } = useMeasurementFormat()
  const speed = formatSpeed(windSpeedMps)
  const labels = [hasUnit && speed.unit, windDirDeg !== null && formatCompassPoint(windDirDeg)]

  return (
    <View style={[styles.value, style]}>
      {windDirDeg !== null && <FlowArrow directionDeg={windDirDeg} convention="from" size={18} />}
      <AppText variant="heading">{speed.value}</AppText>
      <AppText variant={hasUnit ? 'small' : 'caption'} color="textMuted">
        {joinFacts(labels)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  value: { alignItems: 'center', columnGap: 3, flexDirection: 'row' }
})
