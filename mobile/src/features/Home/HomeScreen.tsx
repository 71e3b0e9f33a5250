import { TabScreen } from '@components/Layout/TabScreen'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function HomeScreen(): ReactNode {
  const { t } = useTranslation()

  return <TabScreen title={t('common.tabs.home')}>{null}</TabScreen>
}
