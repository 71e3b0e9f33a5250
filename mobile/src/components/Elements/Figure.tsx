import type { Measurement } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { AppText } from './AppText'

type FigureProps = {
  measurement: Measurement
  label?: string
  size?: 'figure' | 'title' | 'heading'
  /** `onBrand` is for the navy background, and `muted` for expired values. */
  appearance?: keyof typeof APPEARANCES
  style?: StyleProp<ViewStyle>
}

const APPEARANCES = {
  normal: { valueColor: 'text', unitColor: 'textMuted' },
  muted: { valueColor: 'textMuted', unitColor: 'textMuted' },
  onBrand: { valueColor: 'onBrand', unitColor: 'onBrandMuted' }
} as const

/** A large value with a small unit, under an optional label. */
export function Figure({ measurement, label, size = 'title', appearance = 'normal', style }: FigureProps): ReactNode {
  const { valueColor, unitColor } = APPEARANCES[appearance]

  return (
    <View style={style}>
      {label !== undefined && (
        <AppText variant="small" color={unitColor}>
          {label}
        </AppText>
      )}
      <AppText variant={size} color={valueColor}>
        {measurement.value}
        <AppText color={unitColor} maxFontSizeMultiplier={1.4} isInline>
          {` ${measurement.unit}`}
        </AppText>
      </AppText>
    </View>
  )
}
