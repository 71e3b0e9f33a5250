import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

const MIN_TABLE_WIDTH = 360

/** The columns fit only with short English headings. Otherwise each row takes several lines and names its values. */
export function useIsTableLayout(minWidth: number = MIN_TABLE_WIDTH): boolean {
  const { i18n } = useTranslation()
  const { width, fontScale } = useWindowDimensions()

  return i18n.language === 'en' && width / fontScale >= minWidth
}

/** Each weight is the column's width in dp at `MIN_TABLE_WIDTH`. */
export const columnStyles = StyleSheet.create({
  time: { flex: 76 },
  wind: { flex: 100 },
  gusts: { flex: 36 },
  waves: { flex: 40 },
  rain: { flex: 27 },
  pressure: { alignItems: 'flex-end', flex: 49 }
})
