import { Notice } from '@components/States/Notice'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function WriteFailureNotice(): ReactNode {
  const { t } = useTranslation()

  return <Notice tone="danger" icon={CircleAlert} message={t('records.saveFailed')} isFullWidth />
}
