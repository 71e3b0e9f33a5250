import type { ValidityGroups } from '@chakara/domain/advisories/validityGroups'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { EmptyState } from '@components/States/EmptyState'
import { RetryButton } from '@components/States/RetryButton'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { buildAdvisoryHref } from './advisoryRoutes'
import { AdvisoryRow } from './AdvisoryRow'
import { EmptyExplanationRow } from './EmptyExplanationRow'
import { buildListItems, type ListItem } from './listItems'
import type { EmptyExplanation } from './useEmptyExplanation'

type AdvisoryListProps = {
  groups: ValidityGroups
  explanation: EmptyExplanation | null
  /** True when a neighbouring region was never downloaded. */
  isIncomplete: boolean
  onRefresh: () => Promise<unknown>
}

export function AdvisoryList({ groups, explanation, isIncomplete, onRefresh }: AdvisoryListProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const refreshControl = useRefreshControl(onRefresh)
  const items = buildListItems(t, groups, useViewedRegion())
  const sources = new Set(items.flatMap(item => (item.kind === 'row' ? item.advisory.sourceAgency : [])))

  function renderNote(text: string): ReactElement {
    return (
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {text}
      </AppText>
    )
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'row') return <AdvisoryRow advisory={item.advisory} course={item.course} />

    return item.kind === 'heading' ? <SectionHeading title={item.text} /> : renderNote(item.text)
  }

  if (explanation && items.length === 0) {
    const { notice, ...content } = explanation

    return (
      <EmptyState {...content} refreshControl={refreshControl}>
        {notice ? (
          <Button
            variant="secondary"
            label={t('advisories.empty.readNotice')}
            onPress={() => router.navigate(buildAdvisoryHref(notice))}
          />
        ) : (
          <RetryButton onRetry={onRefresh} />
        )}
      </EmptyState>
    )
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        refreshControl={refreshControl}
        // A nearer zone that a refresh inserts must not appear above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={explanation && <EmptyExplanationRow explanation={explanation} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {isIncomplete && renderNote(t('advisories.list.incomplete'))}
            {renderNote(t('advisories.list.sources', { sources: [...sources].join(', ') }))}
          </View>
        }
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  footer: { paddingBottom: SPACING.sm, paddingTop: SPACING.md },
  list: { backgroundColor: colors.canvas, flex: 1 },
  note: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg }
}))
