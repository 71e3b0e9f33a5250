import { findActiveTrip } from '@chakara/domain/catches/catchDefaults'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { TripNotFoundState } from '@features/RecordKeeping/TripNotFoundState'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useRecord, useRecords } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CatchEditor } from './CatchEditor'
import { buildNewCatchValues } from './catchForm'

/** The catch joins the trip of the `tripId` parameter, or else the active trip. */
export function NewCatchScreen(): ReactNode {
  const { t } = useTranslation()
  const { tripId } = useLocalSearchParams<{ tripId?: string }>()
  const requestedTrip = useRetainedRecord(tripId, useRecord('trips', tripId))
  const activeTrip = findActiveTrip(useRecords('trips'))
  if (tripId && !requestedTrip) {
    return (
      <GatedScreen title={t('records.logCatch')}>
        <TripNotFoundState subject="trip" />
      </GatedScreen>
    )
  }

  return <CatchEditor key={tripId} defaultValues={buildNewCatchValues(requestedTrip?.id ?? activeTrip?.id ?? null)} />
}
