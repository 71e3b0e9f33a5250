import type { ColorToken } from '@constants/colors'
import { TEXT_VARIANTS, type TextVariant } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { Text, type TextProps, type TextStyle } from 'react-native'

type AppTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorToken
  /** Defaults to the weight of `variant`. */
  isBold?: boolean
  align?: TextStyle['textAlign']
  /** For text nested in other text. On a phone, a nested line height replaces that of the whole line. */
  isInline?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  align,
  isInline,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typeface } = useAppearance()
  const metrics = TEXT_VARIANTS[variant]
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: (isBold ?? metrics.isBold) ? typeface.boldFamily : typeface.mediumFamily,
    fontSize: metrics.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: align
  }
  const lineStyle = !isInline && { lineHeight: Math.round(metrics.lineHeight * typeface.lineHeightScale) }

  return <Text maxFontSizeMultiplier={metrics.maxFontScale} style={[textStyle, lineStyle, style]} {...textProps} />
}
