import { convertDistance, type UnitSystem } from '@chakara/domain/numbers/units'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'

const MAX_WIDTH_DP = 130
const SCALE_LENGTHS = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5]
const SHORTEST_LENGTH = 0.2

export function ScaleBar({ kmPerDp, units }: { kmPerDp: number; units: UnitSystem }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const unitsPerDp = convertDistance(kmPerDp, units)
  const length = SCALE_LENGTHS.find(candidate => candidate / unitsPerDp <= MAX_WIDTH_DP) ?? SHORTEST_LENGTH
  const distance = `${length} ${t(`measurements.distanceUnit.${units}`)}`

  return (
    <View accessible aria-label={t('chart.scale', { distance })}>
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width: length / unitsPerDp }]} />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { borderColor: colors.text, borderTopWidth: 0, borderWidth: 1.5, height: 7 },
  label: { marginBottom: -6, marginLeft: SPACING.xs + 2 }
}))
