import type { Trip } from '@chakara/domain/records/trip'
import { toIsoString } from '@chakara/domain/time/ist'
import { buildDraftTrip, findDefaultVesselId, type TripTemplate } from '@chakara/domain/trips/tripTemplates'
import { useRecords } from '@hooks/useRecords'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'

import { TripEditor } from './TripEditor'

type DraftTripEditorProps = { template: TripTemplate; repeatedTrip?: Trip }

/** Reads its props once, so that the form does not follow the clock. */
export function DraftTripEditor({ template, repeatedTrip }: DraftTripEditorProps): ReactNode {
  const vessels = useRecords('vessels')
  const trips = useRecords('trips')
  const [draft] = useState(() =>
    buildDraftTrip(template, {
      id: randomUUID(),
      updatedAt: toIsoString(Date.now()),
      vesselId: findDefaultVesselId(vessels, repeatedTrip ? [repeatedTrip] : trips)
    })
  )

  return <TripEditor trip={draft} recordState="new" />
}
