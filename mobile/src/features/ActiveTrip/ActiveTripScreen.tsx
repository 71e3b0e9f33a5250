import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { RecordKeepingGate } from '@features/RecordKeeping/RecordKeepingGate'
import { useProfile } from '@hooks/useProfile'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import RouteOff from 'lucide-react-native/icons/route-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActiveTripContent } from './ActiveTripContent'
import { InactiveTripState } from './InactiveTripState'

export function ActiveTripScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { recordKeeping } = useProfile()
  const trip = useRecord('trips', id)

  return (
    <Screen>
      {recordKeeping && trip?.status === 'active' ? (
        <ActiveTripContent key={trip.id} trip={trip} />
      ) : (
        <>
          <ScreenHeader title={t('activeTrip.title')} />
          <RecordKeepingGate>
            {trip ? (
              <InactiveTripState tripId={trip.id} />
            ) : (
              <EmptyState
                icon={RouteOff}
                title={t('trips.notFound.tripTitle')}
                message={t('trips.notFound.tripMessage')}
              />
            )}
          </RecordKeepingGate>
        </>
      )}
    </Screen>
  )
}
