import { EmptyState } from '@components/States/EmptyState'
import { RetryButton } from '@components/States/RetryButton'
import { SkeletonList } from '@components/States/Skeleton'
import { useIsOnline } from '@hooks/useIsOnline'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useSession } from '@hooks/useSession'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DownloadNotice } from './DownloadNotice'

/** Replaces an empty list until the account's records are downloaded. */
export function DownloadState(): ReactNode {
  const { t } = useTranslation()
  const { syncEngine } = useSession()
  const isOnline = useIsOnline()
  const [hasFailed, setHasFailed] = useState(false)

  async function downloadRecords(): Promise<void> {
    setHasFailed(!(await syncEngine.requestSync()))
  }

  useOnlineEffect(downloadRecords)

  if (isOnline && !hasFailed) {
    return (
      <>
        <DownloadNotice />
        <SkeletonList rowCount={5} />
      </>
    )
  }

  return (
    <EmptyState icon={CloudOff} title={t('records.download.failedTitle')} message={t('records.download.failedText')}>
      {isOnline && <RetryButton onRetry={downloadRecords} />}
    </EmptyState>
  )
}
