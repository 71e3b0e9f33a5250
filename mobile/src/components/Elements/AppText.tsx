import type { ColorToken } from '@constants/colors'
import type { Typeface } from '@constants/typefaces'
import { TEXT_VARIANTS, type TextVariant } from '@constants/typography'
import { useAppearance } from '@hooks/useAppearance'
import { Children, type ReactNode } from 'react'
import { Platform, Text, type TextProps, type TextStyle } from 'react-native'

type AppTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorToken
  /** Defaults to the weight of `variant`. */
  isBold?: boolean
  align?: TextStyle['textAlign']
  /** For text nested in other text. On a phone, a nested line height replaces that of the whole line. */
  isInline?: boolean
}

// Android ignores maxFontSizeMultiplier for lineHeight, and since version 14 it scales a lineHeight less than its
// fontSize. On Android both values are therefore scaled here.
const IS_SCALED_BY_SYSTEM = Platform.OS !== 'android'

/** A phone clips the marks of an Indian script that extend beyond the line. Figures are Latin digits. */
const MIN_SCRIPT_LINE_RATIO = 1.35

/** Returns `undefined` for the font's own line height. */
function calculateLineHeight(variant: TextVariant, { lineHeightScale }: Typeface): number | undefined {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant]
  if (lineHeightScale === 1) return lineHeight

  // These fonts declare lines of up to 1.9 em, and iOS removes all the missing height from the top of the glyphs.
  if (Platform.OS === 'ios') return undefined

  return lineHeightScale * (variant === 'figure' ? lineHeight : Math.max(lineHeight, fontSize * MIN_SCRIPT_LINE_RATIO))
}

function replaceMiddleDots(children: ReactNode, { middleDot }: Typeface): ReactNode {
  if (!middleDot) return children

  return Children.map(children, child => (typeof child === 'string' ? child.replaceAll('·', middleDot) : child))
}

export function AppText(props: AppTextProps): ReactNode {
  const { variant = 'body', color = 'text', isBold, align, isInline, style, children, ...textProps } = props
  const { colors, typeface, fontScale } = useAppearance()
  const metrics = TEXT_VARIANTS[variant]
  const isScalable = props.allowFontScaling ?? true
  const maxFontScale = props.maxFontSizeMultiplier ?? metrics.maxFontScale
  const scale = isScalable && !IS_SCALED_BY_SYSTEM ? Math.min(fontScale, maxFontScale) : 1
  const lineHeight = isInline ? undefined : calculateLineHeight(variant, typeface)

  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: (isBold ?? metrics.isBold) ? typeface.boldFamily : typeface.mediumFamily,
    fontSize: metrics.fontSize * scale,
    fontVariant: ['tabular-nums'],
    lineHeight: lineHeight && Math.round(lineHeight * scale),
    textAlign: align
  }

  return (
    <Text
      {...textProps}
      allowFontScaling={isScalable && IS_SCALED_BY_SYSTEM}
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, Text does not translate aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[textStyle, style]}
    >
      {replaceMiddleDots(children, typeface)}
    </Text>
  )
}
