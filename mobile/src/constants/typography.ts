/** `maxFontScale` limits the system font scale for sizes that are already large. */
export const TEXT_VARIANTS = {
  figure: { fontSize: 44, lineHeight: 48, isBold: true, maxFontScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, isBold: true, maxFontScale: 1.4 },
  heading: { fontSize: 20, lineHeight: 26, isBold: true, maxFontScale: 1.7 },
  body: { fontSize: 17, lineHeight: 24, isBold: false, maxFontScale: 2 },
  small: { fontSize: 15, lineHeight: 20, isBold: false, maxFontScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, isBold: false, maxFontScale: 2 }
}

export type TextVariant = keyof typeof TEXT_VARIANTS
