import { sumWeightKg } from '@chakara/domain/catches/totals'
import type { Trip } from '@chakara/domain/records/trip'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { ActiveTripCard } from '@features/Trips/ActiveTripCard'
import { useRecords } from '@hooks/useRecords'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CompletedTripCard } from './CompletedTripCard'
import { FormSection } from './FormSection'
import { MoneyFields } from './MoneyFields'
import { TripCatches } from './TripCatches'
import type { TripControl } from './useTripForm'

/** The sections that precede the plan of an active or completed trip. */
export function TripResults({ trip, control }: { trip: Trip; control: TripControl }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const catches = useRecords('catches').filter(({ tripId }) => tripId === trip.id)
  const weightKg = sumWeightKg(catches)

  return (
    <>
      {trip.status === 'active' ? (
        <FormSection>
          <ActiveTripCard trip={trip} weightKg={weightKg} onPress={() => router.dismissTo(`/active-trip/${trip.id}`)} />
        </FormSection>
      ) : (
        <FormSection>
          <CompletedTripCard trip={trip} weightKg={weightKg} control={control} />
          <MoneyFields control={control} />
        </FormSection>
      )}
      <TripCatches tripId={trip.id} catches={catches} />
      <SectionHeading title={t('trips.details')} />
    </>
  )
}
