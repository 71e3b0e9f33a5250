import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { useRouter } from 'expo-router'
import Anchor from 'lucide-react-native/icons/anchor'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function InactiveTripState({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <EmptyState icon={Anchor} title={t('activeTrip.notActiveTitle')} message={t('activeTrip.notActiveText')}>
      <Button label={t('trips.details')} onPress={() => router.replace(`/trip/${tripId}`)} />
    </EmptyState>
  )
}
