import { AppText } from '@components/Elements/AppText'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'
import type { RequestState } from '@hooks/useRequestState'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

type DataOriginProps = { updatedAt: number | null; requestState: RequestState; credit: string }

/** The age and the source of a section's data. The age is emphasised while the data cannot be refreshed. */
export function DataOrigin({ updatedAt, requestState, credit }: DataOriginProps): ReactNode {
  const { t } = useTranslation()
  const lastUpdatedText = useLastUpdatedText(updatedAt)
  if (updatedAt === null && credit === '') return null

  const isStale = requestState === 'offline' || requestState === 'failed'
  const staleText = isStale && t(requestState === 'offline' ? 'common.offline' : 'common.notUpdated')

  return (
    <View>
      {updatedAt !== null && (
        <AppText variant={isStale ? 'small' : 'caption'} color={isStale ? 'text' : 'textMuted'} isBold={isStale}>
          {[staleText, lastUpdatedText].filter(Boolean).join(' · ')}
        </AppText>
      )}
      {credit !== '' && (
        <AppText variant="caption" color="textMuted">
          {credit}
        </AppText>
      )}
    </View>
  )
}
