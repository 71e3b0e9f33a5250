import type { Advisory } from '@chakara/domain/advisories/advisory'
import { Chip } from '@components/Buttons/Chip'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native'

import { ADVISORY_CATEGORIES, type AdvisoryCategory, isAdvisoryCounted } from './advisoryCategories'
import { ADVISORY_ICONS } from './advisoryIcons'

type CategoryChipsProps = {
  regionAdvisories: readonly Advisory[]
  currentTime: number
  selectedCategory: AdvisoryCategory
  onSelect: (category: AdvisoryCategory) => void
}

export function CategoryChips({
  regionAdvisories,
  currentTime,
  selectedCategory,
  onSelect
}: CategoryChipsProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { width: windowWidth } = useWindowDimensions()
  const scrollViewRef = useRef<ScrollView>(null)
  const countedAdvisories = regionAdvisories.filter(advisory => isAdvisoryCounted(advisory, currentTime))
  const chips = ADVISORY_CATEGORIES.map(category => {
    const count = countedAdvisories.filter(({ type }) => type === category).length
    const name = t(`advisories.category.${category}`)

    return { category, label: count > 0 ? `${name} ${count}` : name, isUrgent: category === 'warning' && count > 0 }
  }).sort((first, second) => Number(second.isUrgent) - Number(first.isUrgent))

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflowWidth = layout.x + layout.width + SPACING.xxl - windowWidth
    scrollViewRef.current?.scrollTo({ x: Math.max(0, overflowWidth), animated: false })
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ category, label, isUrgent }) => (
          <View key={category} onLayout={event => category === selectedCategory && scrollIntoView(event)}>
            <Chip
              label={label}
              icon={isUrgent ? ADVISORY_ICONS.warning : undefined}
              isSelected={category === selectedCategory}
              onPress={() => onSelect(category)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }
}))
