import { listSelectableTrips } from '@chakara/domain/catches/catchDefaults'
import type { Trip } from '@chakara/domain/records/trip'
import { getDepartureTime } from '@chakara/domain/trips/tripList'
import { SelectField } from '@components/Form/SelectField'
import { useRecords } from '@hooks/useRecords'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const NO_TRIP_VALUE = 'no-trip'

type TripFieldProps = { trip: Trip | null; onChange: (tripId: string | null) => void }

/** Renders nothing when there is no trip to select. */
export function TripField({ trip, onChange }: TripFieldProps): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useTimeFormat()
  const tripOptions = listSelectableTrips(useRecords('trips'), trip).map(option => ({
    value: option.id,
    label: `${option.name} · ${formatDate(getDepartureTime(option))}`
  }))
  if (tripOptions.length === 0) return null

  return (
    <SelectField
      label={t('records.catchEditor.trip')}
      options={[{ value: NO_TRIP_VALUE, label: t('records.catchEditor.noTrip') }, ...tripOptions]}
      value={trip?.id ?? NO_TRIP_VALUE}
      onChange={value => onChange(value === NO_TRIP_VALUE ? null : value)}
    />
  )
}
