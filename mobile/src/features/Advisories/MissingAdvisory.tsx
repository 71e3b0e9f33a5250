import type { RegionId } from '@chakara/domain/regions/regions'
import { Button } from '@components/Buttons/Button'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { RetryButton } from '@components/States/RetryButton'
import { SkeletonBlock, SkeletonList } from '@components/States/Skeleton'
import { useRouter } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ADVISORY_CHART_HEIGHT } from './AdvisoryChart'
import type { MissingState } from './useAdvisoryLookup'

type MissingAdvisoryProps = { state: MissingState; regionId: RegionId; onRetry: () => unknown }

export function MissingAdvisory({ state, regionId, onRetry }: MissingAdvisoryProps): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <>
      <ScreenHeader title={t('advisories.detail.title')} />
      {state === 'loading' && (
        <SkeletonList rowCount={3}>
          <SkeletonBlock height={ADVISORY_CHART_HEIGHT} />
          <SkeletonBlock height={32} width="60%" />
        </SkeletonList>
      )}
      {state === 'notDownloaded' && (
        <EmptyState
          icon={CloudOff}
          title={t('advisories.detail.notDownloadedTitle')}
          message={t('advisories.detail.notDownloadedText')}
        >
          <RetryButton onRetry={onRetry} />
        </EmptyState>
      )}
      {state === 'withdrawn' && (
        <EmptyState
          icon={SearchX}
          title={t('advisories.detail.withdrawnTitle')}
          message={t('advisories.detail.withdrawnText')}
        >
          <Button
            label={t('advisories.detail.seeAll')}
            onPress={() => router.dismissTo({ pathname: '/advisories', params: { region: regionId } })}
          />
        </EmptyState>
      )}
    </>
  )
}
