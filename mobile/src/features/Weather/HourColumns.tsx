import type { HourlyForecast } from '@chakara/domain/weather/forecast'
import { isStrongWind } from '@chakara/domain/weather/thresholds'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { formatNumber } from '@locales/measurementFormat'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { columnStyles } from './hourTable'
import { formatPrecipitation } from './useWeatherFormat'
import { getWaveTone } from './waveTone'
import { WindValue } from './WindValue'

/** The cells after the time in the table layout. */
export function HourColumns({ hour }: { hour: HourlyForecast }): ReactNode {
  const { formatSpeed } = useMeasurementFormat()
  const waveTone = getWaveTone(hour.waveHeightM)

  return (
    <>
      <View style={[columnStyles.wind, styles.wind]}>
        <WindValue conditions={hour} />
        {isStrongWind(hour.windSpeedMps) && <Icon icon={Flag} color="caution" size={14} isFilled />}
      </View>
      <AppText style={columnStyles.gusts}>{formatSpeed(hour.gustSpeedMps).value}</AppText>
      <AppText color={waveTone ?? 'text'} isBold={waveTone !== null} style={columnStyles.waves}>
        {formatNumber(hour.waveHeightM, 1)}
      </AppText>
      <AppText color={hour.precipitationMm ? 'text' : 'textMuted'} style={columnStyles.rain}>
        {formatPrecipitation(hour.precipitationMm)}
      </AppText>
      <View style={columnStyles.pressure}>
        <AppText color="textMuted">{formatNumber(hour.pressureHpa, 0)}</AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  wind: { alignItems: 'center', columnGap: 3, flexDirection: 'row', flexWrap: 'wrap' }
})
