import { TabScreen } from '@components/Layout/TabScreen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function MapScreen(): ReactNode {
  const { t } = useTranslation()

  return <TabScreen title={t('common.tabs.map')}>{null}</TabScreen>
}
