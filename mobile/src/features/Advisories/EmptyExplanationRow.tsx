import { AppText } from '@components/Elements/AppText'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'

import { buildAdvisoryHref } from './advisoryRoutes'
import type { EmptyExplanation } from './useEmptyExplanation'

/** Replaces the empty state above a list that has only upcoming, expired or neighbouring advisories. */
export function EmptyExplanationRow({ explanation }: { explanation: EmptyExplanation }): ReactNode {
  const { icon, title, message, notice } = explanation
  const router = useRouter()

  return (
    <ListRow
      leading={<IconTile icon={icon} tone="primary" />}
      onPress={notice && (() => router.navigate(buildAdvisoryHref(notice)))}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="small" color="textMuted">
        {message}
      </AppText>
    </ListRow>
  )
}
