import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { useRouter } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import RouteOff from 'lucide-react-native/icons/route-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function TripNotFoundState({ subject }: { subject: 'trip' | 'zone' }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()

  return (
    <EmptyState
      icon={RouteOff}
      title={t(`trips.notFound.${subject}Title`)}
      message={t(`trips.notFound.${subject}Message`)}
    >
      <Button variant="secondary" icon={Plus} label={t('trips.newTrip')} onPress={() => router.replace('/trip/new')} />
    </EmptyState>
  )
}
