import type { TripStatus } from '@chakara/domain/records/trip'
import { Badge } from '@components/Elements/Badge'
import type { Tone } from '@constants/colors'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { TripNotFoundState } from '@features/RecordKeeping/TripNotFoundState'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useProfile } from '@hooks/useProfile'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TripEditor } from './TripEditor'

const STATUS_TONES: Record<TripStatus, Tone> = {
  planned: 'primary',
  active: 'pfz',
  completed: 'neutral',
  cancelled: 'neutral'
}

export function SavedTripScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { recordKeeping } = useProfile()
  const storedTrip = useRecord('trips', id)
  const trip = useRetainedRecord(id, storedTrip)

  return (
    <GatedScreen
      title={trip && recordKeeping ? trip.name : t('trips.title')}
      headerAction={trip && <Badge label={t(`trips.status.${trip.status}`)} tone={STATUS_TONES[trip.status]} />}
    >
      {trip ? (
        <TripEditor key={id} trip={trip} recordState={storedTrip ? 'stored' : 'deleted'} />
      ) : (
        <TripNotFoundState subject="trip" />
      )}
    </GatedScreen>
  )
}
