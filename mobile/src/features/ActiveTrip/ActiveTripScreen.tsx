import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { TripNotFoundState } from '@features/RecordKeeping/TripNotFoundState'
import { useProfile } from '@hooks/useProfile'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActiveTripContent } from './ActiveTripContent'
import { InactiveTripState } from './InactiveTripState'

export function ActiveTripScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { recordKeeping } = useProfile()
  const trip = useRecord('trips', id)

  if (recordKeeping && trip?.status === 'active') return <ActiveTripContent key={trip.id} trip={trip} />

  return (
    <GatedScreen title={t('activeTrip.title')}>
      {trip ? <InactiveTripState tripId={trip.id} /> : <TripNotFoundState subject="trip" />}
    </GatedScreen>
  )
}
