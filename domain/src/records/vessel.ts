import { z } from 'zod'

import { createOptionalSchema, createTextSchema } from '../validation/primitives'
import { createOptionalTextSchema, type RecordMetadata } from './commonFields'

export const GEAR_TYPES = ['gillnet', 'trawl', 'line', 'purse_seine', 'trap', 'other'] as const
export type GearType = (typeof GEAR_TYPES)[number]

export const MAX_VESSEL_NAME_LENGTH = 40
export const MAX_REGISTRATION_NO_LENGTH = 40
export const MAX_VESSEL_LENGTH_M = 200
export const MAX_ENGINE_HP = 20_000
export const MAX_CREW_COUNT = 200

export const vesselInputSchema = z.object({
  name: createTextSchema(1, MAX_VESSEL_NAME_LENGTH),
  registrationNo: createOptionalTextSchema(MAX_REGISTRATION_NO_LENGTH),
  lengthM: createOptionalSchema(z.number().positive().max(MAX_VESSEL_LENGTH_M)),
  engineHp: createOptionalSchema(z.number().min(0).max(MAX_ENGINE_HP)),
  gearType: z.enum(GEAR_TYPES),
  crewCount: createOptionalSchema(z.int().min(0).max(MAX_CREW_COUNT))
})
export type VesselInput = z.input<typeof vesselInputSchema>
export type Vessel = z.output<typeof vesselInputSchema> & RecordMetadata
