import { z } from 'zod'

import { isInsideChartArea } from '../geo/bounds'
import { positionSchema } from '../geo/position'
import { UNIT_SYSTEMS, type UnitSystem } from '../numbers/units'
import { getDefaultLandingCentre, type LandingCentre } from '../regions/landingCentres'
import { type RegionId, regionIdSchema } from '../regions/regions'
import { createTextSchema, timestampSchema } from '../validation/primitives'

export const MAX_NAME_LENGTH = 40

export type Role = 'fisher' | 'editor'

export const landingCentreSchema = positionSchema
  .extend({ name: createTextSchema(1, MAX_NAME_LENGTH) })
  .refine(isInsideChartArea, 'lat and lon must be inside the chart area')

/** The fields of the profile form. */
export const profileDetailsSchema = z.object({
  displayName: createTextSchema(2, MAX_NAME_LENGTH),
  homeRegion: regionIdSchema,
  landingCentre: landingCentreSchema,
  units: z.enum(UNIT_SYSTEMS),
  recordKeeping: z.boolean()
})
export type ProfileDetails = z.infer<typeof profileDetailsSchema>

/** The body of `PUT /profile`. Unknown keys, including `role`, are discarded. */
export const profileInputSchema = profileDetailsSchema
  .extend({
    landingCentre: landingCentreSchema.nullish(),
    recordKeeping: z.boolean().default(false),
    disclaimerAcceptedAt: timestampSchema
  })
  .transform(input => ({ ...input, landingCentre: input.landingCentre ?? getDefaultLandingCentre(input.homeRegion) }))
export type ProfileInput = z.infer<typeof profileInputSchema>

export type Profile = {
  id: string
  userId: string
  displayName: string
  homeRegion: RegionId
  landingCentre: LandingCentre
  units: UnitSystem
  recordKeeping: boolean
  disclaimerAcceptedAt: string
  role: Role
  createdAt: string
}

/** The response of `POST /auth/verify`. `profile` is `null` until the user completes the profile setup. */
export type SignInResult = { accessToken: string; userId: string; profile: Profile | null }
