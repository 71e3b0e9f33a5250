import { findActiveTrip } from '@chakara/domain/catches/catchDefaults'
import { RecordNotFoundScreen } from '@features/Records/RecordNotFoundScreen'
import { useOpenedRecord } from '@features/Records/useOpenedRecord'
import { useRecords } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CatchEditor } from './CatchEditor'
import { buildNewCatchValues } from './catchForm'

/** The catch joins the trip of the `tripId` parameter, or else the active trip. */
export function NewCatchScreen(): ReactNode {
  const { t } = useTranslation()
  const { tripId } = useLocalSearchParams<{ tripId?: string }>()
  const requestedTrip = useOpenedRecord('trips', tripId)
  const activeTrip = findActiveTrip(useRecords('trips'))
  if (tripId && !requestedTrip) return <RecordNotFoundScreen title={t('records.logCatch')} collection="trips" />

  return <CatchEditor key={tripId} defaultValues={buildNewCatchValues(requestedTrip?.id ?? activeTrip?.id ?? null)} />
}
