import { MAX_TRIP_NAME_LENGTH, type Trip } from '@chakara/domain/records/trip'
import { isTripOpen } from '@chakara/domain/trips/tripList'
import { FormTextField } from '@components/Form/FormTextField'
import { SelectField } from '@components/Form/SelectField'
import { RouteHazardBadges } from '@features/Trips/RouteHazardBadges'
import { useRecord, useRecords } from '@hooks/useRecords'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormSection } from './FormSection'
import { PeriodFields } from './PeriodFields'
import { useRoutePlan } from './useRoutePlan'
import type { TripControl } from './useTripForm'

const NO_VESSEL_VALUE = 'no-vessel'

/** The name, the vessel, and the times with the hazards between them. */
export function DetailFields({ trip, control }: { trip: Trip; control: TripControl }): ReactNode {
  const { t } = useTranslation()
  const plan = useRoutePlan(control)
  const { field: vesselField } = useController({ control, name: 'vesselId' })
  const selectedVessel = useRecord('vessels', vesselField.value)
  const vesselOptions = useRecords('vessels')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label))

  return (
    <FormSection>
      <FormTextField
        control={control}
        name="name"
        label={t('trips.fields.name')}
        errorText={t('trips.errors.name', { maxLength: MAX_TRIP_NAME_LENGTH })}
        returnKeyType="done"
      />
      <SelectField
        label={t('trips.fields.vesselId')}
        options={[...vesselOptions, { value: NO_VESSEL_VALUE, label: t('trips.noVessel') }]}
        value={selectedVessel?.id ?? NO_VESSEL_VALUE}
        onChange={value => vesselField.onChange(value === NO_VESSEL_VALUE ? null : value)}
      />
      {trip.actualStart !== null && trip.actualEnd !== null ? (
        <PeriodFields control={control} startName="actualStart" endName="actualEnd" />
      ) : (
        <PeriodFields control={control} startName="plannedStart" endName="plannedEnd" />
      )}
      {isTripOpen(trip) && <RouteHazardBadges plan={plan} />}
    </FormSection>
  )
}
