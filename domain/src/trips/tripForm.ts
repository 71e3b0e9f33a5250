import { z } from 'zod'

import { parseDecimal } from '../numbers/decimalParsing'
import { decimalTextSchema } from '../numbers/decimalTextSchema'
import { isActualPeriodValid, isPlannedPeriodValid, type Trip, tripFieldsSchema } from '../records/trip'
import { canEditWaypoints } from './transitions'

/** The editable fields of a trip, with typed values as text. `status` is not among them. */
export type TripFormValues = Pick<
  Trip,
  'name' | 'vesselId' | 'plannedStart' | 'plannedEnd' | 'actualStart' | 'actualEnd' | 'waypoints'
> &
  Record<'notes' | 'fuelLitres' | 'expensesInr' | 'revenueInr', string>

/** Rupees have at most two decimals, so the comma of "12,500" can only be a group separator. */
export const amountTextSchema = z
  .string()
  .transform(text => (parseDecimal(text).error === 'ambiguous_comma' ? text.replace(',', '') : text))
  .pipe(decimalTextSchema)
  .pipe(tripFieldsSchema.shape.expensesInr)

const editableFieldsSchema = tripFieldsSchema
  .omit({ status: true })
  .extend({
    fuelLitres: decimalTextSchema.pipe(tripFieldsSchema.shape.fuelLitres),
    expensesInr: amountTextSchema,
    revenueInr: amountTextSchema
  })
  .refine(isPlannedPeriodValid, { path: ['plannedEnd'] })
  .refine(isActualPeriodValid, { path: ['actualEnd'] })

/** The input type is narrowed, because a form has a value in every optional field. */
export const tripFormSchema = editableFieldsSchema as z.ZodType<TripFormOutput, TripFormValues>
export type TripFormOutput = z.output<typeof editableFieldsSchema>

export function buildTripFormValues(trip: Trip): TripFormValues {
  const { name, vesselId, plannedStart, plannedEnd, actualStart, actualEnd, waypoints } = trip

  return {
    name,
    vesselId,
    plannedStart,
    plannedEnd,
    actualStart,
    actualEnd,
    waypoints,
    notes: trip.notes ?? '',
    fuelLitres: String(trip.fuelLitres ?? ''),
    expensesInr: String(trip.expensesInr ?? ''),
    revenueInr: String(trip.revenueInr ?? '')
  }
}

function isFieldEditable(field: keyof TripFormValues, trip: Trip): boolean {
  switch (field) {
    case 'name':
    case 'vesselId':
    case 'notes':
      return true
    case 'waypoints':
      return canEditWaypoints(trip)
    case 'plannedStart':
    case 'plannedEnd':
      return trip.status !== 'completed'
    default:
      return trip.status === 'completed'
  }
}

/**
 * A three-way merge for a trip that changed while its form was open. Each field in which `values` differs from
 * `baseValues` keeps the user's edit, provided that the field is editable in the new status.
 */
export function mergeTripFormValues(baseValues: TripFormValues, values: TripFormValues, trip: Trip): TripFormValues {
  const edits = (Object.keys(values) as (keyof TripFormValues)[])
    .filter(
      field => isFieldEditable(field, trip) && JSON.stringify(values[field]) !== JSON.stringify(baseValues[field])
    )
    .map(field => [field, values[field]])

  return { ...buildTripFormValues(trip), ...Object.fromEntries(edits) }
}
