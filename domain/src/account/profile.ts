import { z } from 'zod'

import { isInsideChartArea } from '../geo/bounds'
import { positionSchema } from '../geo/position'
import { UNIT_SYSTEMS } from '../numbers/units'
import { getDefaultLandingCentre } from '../regions/landingCentres'
import { regionIdSchema } from '../regions/regions'
import { createTextSchema, timestampSchema, uuidSchema } from '../validation/primitives'

const MAX_NAME_LENGTH = 40

const roleSchema = z.enum(['fisher', 'editor'])
export type Role = z.infer<typeof roleSchema>

const landingCentreSchema = positionSchema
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

export const profileSchema = profileDetailsSchema.extend({
  id: uuidSchema,
  userId: uuidSchema,
  disclaimerAcceptedAt: timestampSchema,
  role: roleSchema,
  createdAt: timestampSchema
})
export type Profile = z.infer<typeof profileSchema>

/** The response of `POST /auth/verify`. `profile` is `null` until the user completes the profile setup. */
export type SignInResult = { accessToken: string; userId: string; profile: Profile | null }
