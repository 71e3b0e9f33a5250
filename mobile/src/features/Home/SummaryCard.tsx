import { AppText } from '@components/Elements/AppText'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { joinFacts } from '@features/Advisories/factText'
import { type Href, useRouter } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'

type SummaryCardProps = ComponentProps<typeof IconTile> & {
  href: Href
  title: string
  details: (string | null | undefined)[]
  caption?: string
}

export function SummaryCard({ href, title, details, caption, ...tileProps }: SummaryCardProps): ReactNode {
  const router = useRouter()

  return (
    <ListRow variant="card" onPress={() => router.navigate(href)} leading={<IconTile {...tileProps} />}>
      <AppText isBold>{title}</AppText>
      <AppText variant="small" color="textMuted">
        {joinFacts(details)}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </ListRow>
  )
}
