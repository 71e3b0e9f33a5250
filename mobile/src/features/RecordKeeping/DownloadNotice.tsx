import { Notice } from '@components/States/Notice'
import { useSyncEngineValue } from '@hooks/useRecords'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Renders only while the phone lacks some of the account's records. */
export function DownloadNotice(): ReactNode {
  const { t } = useTranslation()
  const isDownloadComplete = useSyncEngineValue(syncEngine => syncEngine.isDownloadComplete())
  if (isDownloadComplete) return null

  return <Notice tone="primary" icon={CloudDownload} message={t('records.download.incomplete')} isFullWidth />
}
