import type { z } from 'zod'

import { type Catch, type CatchInput, catchInputSchema } from './catch'
import type { RecordMetadata } from './commonFields'
import { type Trip, type TripInput, tripInputSchema } from './trip'
import { type Vessel, type VesselInput, vesselInputSchema } from './vessel'

export const COLLECTIONS = ['vessels', 'trips', 'catches'] as const
export type Collection = (typeof COLLECTIONS)[number]

export type RecordByCollection = { vessels: Vessel; trips: Trip; catches: Catch }
export type InputByCollection = { vessels: VesselInput; trips: TripInput; catches: CatchInput }

/** The fields of a record of any collection, without its `RecordMetadata`. */
export type RecordContent = Record<string, unknown>

/** A record as the API returns it. The phone stores each user's records separately, and without `ownerId`. */
export type OwnedRecord = RecordContent & RecordMetadata & { ownerId: string }

/** Each schema discards unknown keys, including `id`, `ownerId` and `updatedAt`. */
export const INPUT_SCHEMAS: Record<Collection, z.ZodType<RecordContent>> = {
  vessels: vesselInputSchema,
  trips: tripInputSchema,
  catches: catchInputSchema
}
