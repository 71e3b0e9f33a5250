import { buildBlankTemplate, buildRepeatTemplate } from '@chakara/domain/trips/tripTemplates'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { TripNotFoundState } from '@features/RecordKeeping/TripNotFoundState'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DraftTripEditor } from './DraftTripEditor'
import { ZoneTripEditor } from './ZoneTripEditor'

export function NewTripScreen(): ReactNode {
  const { t } = useTranslation()
  const { advisoryId, region, repeatId } = useLocalSearchParams<{
    advisoryId?: string
    region?: string
    repeatId?: string
  }>()
  const currentTime = useCurrentTime()
  const repeatedTrip = useRetainedRecord(repeatId, useRecord('trips', repeatId))

  function renderEditor(): ReactNode {
    if (advisoryId) return <ZoneTripEditor key={advisoryId} advisoryId={advisoryId} region={region} />
    if (!repeatId) return <DraftTripEditor template={buildBlankTemplate(t('trips.defaultName'), currentTime)} />
    if (!repeatedTrip) return <TripNotFoundState subject="trip" />

    return (
      <DraftTripEditor
        key={repeatId}
        template={buildRepeatTemplate(repeatedTrip, currentTime)}
        repeatedTrip={repeatedTrip}
      />
    )
  }

  return <GatedScreen title={t('trips.newTrip')}>{renderEditor()}</GatedScreen>
}
