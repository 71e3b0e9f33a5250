import { canUseGpsPosition, getDefaultCatchTime } from '@chakara/domain/catches/catchDefaults'
import { positionSchema } from '@chakara/domain/geo/position'
import { isReadingLost } from '@chakara/domain/navigation/readingAge'
import { decimalTextSchema } from '@chakara/domain/numbers/decimalTextSchema'
import { type Catch, type CatchInput, catchInputSchema } from '@chakara/domain/records/catch'
import type { Trip } from '@chakara/domain/records/trip'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import { toEpochMs } from '@chakara/domain/time/ist'
import { zodResolver } from '@hookform/resolvers/zod'
import type { PositionReading } from '@infrastructure/location/LocationService'
import type { Control, Resolver } from 'react-hook-form'
import { z } from 'zod'

const FUTURE_TIME_TOLERANCE_MS = 10 * MINUTE_MS

const { shape } = catchInputSchema

const catchFormSchema = z.object({
  tripId: shape.tripId,
  species: shape.species,
  weightKg: decimalTextSchema.pipe(shape.weightKg),
  count: decimalTextSchema.pipe(shape.count),
  /** `null` stands for the default time, which is resolved on save. */
  caughtAt: shape.caughtAt.nullable(),
  /** `gps` stands for the GPS reading, which is resolved on save. */
  position: z.union([positionSchema, z.literal('gps'), z.null()]),
  notes: shape.notes
})

export type CatchFormValues = z.input<typeof catchFormSchema>
export type CatchFormOutput = z.output<typeof catchFormSchema>
export type CatchFormControl = Control<CatchFormValues, unknown, CatchFormOutput>

/** Rejects a future time, except `storedTime`, which a phone with a different clock can have written. */
export function createCatchResolver(storedTime: string | null): Resolver<CatchFormValues, unknown, CatchFormOutput> {
  const caughtAt = catchFormSchema.shape.caughtAt.refine(
    time => time === null || time === storedTime || toEpochMs(time) <= Date.now() + FUTURE_TIME_TOLERANCE_MS
  )

  return zodResolver(catchFormSchema.extend({ caughtAt }))
}

export function buildNewCatchValues(tripId: string | null): CatchFormValues {
  return { tripId, species: '', weightKg: '', count: '', caughtAt: null, position: 'gps', notes: '' }
}

export function buildStoredCatchValues(catchRecord: Catch): CatchFormValues {
  const { tripId, species, weightKg, count, caughtAt, lat, lon, notes } = catchRecord

  return {
    tripId,
    species,
    caughtAt,
    weightKg: String(weightKg),
    count: String(count ?? ''),
    position: lat === null || lon === null ? null : { lat, lon },
    notes: notes ?? ''
  }
}

/** Resolves the default time and the GPS position. A `reading` older than 60 s is discarded. */
export function buildCatchInput(
  { position: selectedPosition, ...fields }: CatchFormOutput,
  trip: Trip | null,
  reading: PositionReading | null,
  currentTime: number
): CatchInput {
  const caughtAt = fields.caughtAt ?? getDefaultCatchTime(trip, currentTime)
  const isReadingLive = reading !== null && !isReadingLost(reading, currentTime)
  const gpsPosition = isReadingLive && canUseGpsPosition(trip, caughtAt, currentTime) ? reading : null
  const position = selectedPosition === 'gps' ? gpsPosition : selectedPosition

  return { ...fields, caughtAt, lat: position?.lat, lon: position?.lon }
}
