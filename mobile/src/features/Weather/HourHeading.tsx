import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { columnStyles, useIsTableLayout } from './hourTable'

/** The day of the hours below it, with the column names of the table layout. */
export function HourHeading({ time, currentTime }: { time: string; currentTime: number }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatRelativeDate } = useTimeFormat()
  const speedUnit = useMeasurementFormat().formatSpeed(null).unit
  const isTableLayout = useIsTableLayout()
  const columns = [
    { name: 'wind', unit: speedUnit },
    { name: 'gusts', unit: speedUnit },
    { name: 'waves', unit: t('measurements.metres') },
    { name: 'rain', unit: t('weather.unit.millimetres') },
    { name: 'pressure', unit: t('weather.unit.hectopascals') }
  ] as const

  return (
    <View style={styles.heading}>
      <AppText variant="small" isBold role="heading" style={columnStyles.time}>
        {formatRelativeDate(time, currentTime)}
      </AppText>
      {isTableLayout &&
        columns.map(({ name, unit }) => (
          <View key={name} aria-hidden style={columnStyles[name]}>
            <AppText variant="caption" color="textMuted">
              {t(`weather.field.${name}`)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {unit}
            </AppText>
          </View>
        ))}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  heading: {
    alignItems: 'center',
    backgroundColor: colors.canvas,
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs
  }
}))
