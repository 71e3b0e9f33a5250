import { TabScreen } from '@components/Layout/TabScreen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation()

  return <TabScreen title={t('common.tabs.records')}>{null}</TabScreen>
}
