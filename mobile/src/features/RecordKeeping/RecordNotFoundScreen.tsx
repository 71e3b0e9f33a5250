import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { useRouter } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { GatedScreen } from './GatedScreen'

type RecordNotFoundScreenProps = { title: string; collection: 'catches' | 'vessels' }

export function RecordNotFoundScreen({ title, collection }: RecordNotFoundScreenProps): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <GatedScreen title={title}>
      <EmptyState icon={SearchX} title={t(`records.notFound.${collection}`)} message={t('records.notFound.text')}>
        <Button variant="secondary" label={t('records.notFound.action')} onPress={() => router.dismissTo('/records')} />
      </EmptyState>
    </GatedScreen>
  )
}
