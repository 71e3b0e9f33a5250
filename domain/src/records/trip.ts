import { z } from 'zod'

import { positionSchema } from '../geo/position'
import { calculateRouteDistanceKm } from '../trips/route'
import { createOptionalSchema, createTextSchema, timestampSchema, uuidSchema } from '../validation/primitives'
import { createOptionalTextSchema, notesSchema, type RecordMetadata } from './commonFields'

export const TRIP_STATUSES = ['planned', 'active', 'completed', 'cancelled'] as const
export type TripStatus = (typeof TRIP_STATUSES)[number]

export const MAX_TRIP_NAME_LENGTH = 80
export const MAX_WAYPOINT_LABEL_LENGTH = 40
export const MIN_WAYPOINT_COUNT = 2
export const MAX_WAYPOINT_COUNT = 50
export const MAX_FUEL_LITRES = 100_000
export const MAX_AMOUNT_INR = 100_000_000

export const waypointSchema = positionSchema.extend({ label: createOptionalTextSchema(MAX_WAYPOINT_LABEL_LENGTH) })
export type Waypoint = z.output<typeof waypointSchema>

const amountSchema = createOptionalSchema(z.number().min(0).max(MAX_AMOUNT_INR))

/** Validates each field by itself, for forms that edit part of a trip. */
export const tripFieldsSchema = z.object({
  vesselId: createOptionalSchema(uuidSchema),
  name: createTextSchema(1, MAX_TRIP_NAME_LENGTH),
  status: z.enum(TRIP_STATUSES),
  plannedStart: timestampSchema,
  plannedEnd: timestampSchema,
  actualStart: createOptionalSchema(timestampSchema),
  actualEnd: createOptionalSchema(timestampSchema),
  waypoints: z.array(waypointSchema).min(MIN_WAYPOINT_COUNT).max(MAX_WAYPOINT_COUNT),
  notes: notesSchema,
  fuelLitres: createOptionalSchema(z.number().min(0).max(MAX_FUEL_LITRES)),
  expensesInr: amountSchema,
  revenueInr: amountSchema
})

type TripFields = z.output<typeof tripFieldsSchema>

export function isPlannedPeriodValid(trip: Pick<TripFields, 'plannedStart' | 'plannedEnd'>): boolean {
  return trip.plannedEnd > trip.plannedStart
}

export function isActualPeriodValid(trip: Pick<TripFields, 'actualStart' | 'actualEnd'>): boolean {
  return trip.actualStart === null || trip.actualEnd === null || trip.actualEnd >= trip.actualStart
}

/** Calculates `distanceKm` from `waypoints`, and discards a value in the input. */
export const tripInputSchema = tripFieldsSchema
  .refine(isPlannedPeriodValid, { path: ['plannedEnd'], error: 'must be after plannedStart' })
  .refine(isActualPeriodValid, { path: ['actualEnd'], error: 'must not be before actualStart' })
  .transform(trip => ({ ...trip, distanceKm: calculateRouteDistanceKm(trip.waypoints) }))
export type TripInput = z.input<typeof tripInputSchema>
export type Trip = z.output<typeof tripInputSchema> & RecordMetadata
