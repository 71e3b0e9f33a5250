import { z } from 'zod'

import { REGION_IDS, type RegionId, regionIdSchema } from '../regions/regions'
import { createTextSchema } from '../validation/primitives'

export type AlertKind = 'pfz' | 'high_bloom' | 'warning'

/** The phone builds the notification text in the user's language, and chooses the screen to open, from these values. */
export type AlertDetails = { kind: AlertKind; advisoryIds: string[] }

/** `GET /alerts` repeats an alert for as long as it is valid, so the phone stores the ids that it has shown. */
export type Alert = {
  id: string
  region: RegionId
  /** `null` for an alert that was sent without `AlertDetails`: the phone then shows `title` and `body`. */
  kind: AlertKind | null
  /** The alert's advisories that are still published and not expired. */
  advisoryIds: string[]
  title: string
  body: string
  createdAt: string
}

/** The query of `GET /alerts`. `token` is a random id that the phone generates. */
export const alertQuerySchema = z.object({ token: createTextSchema(1, 200) })

/** The body of `PUT /device-token`. An empty `regions` ends the subscription. */
export const deviceRegistrationSchema = alertQuerySchema.extend({
  regions: z.array(regionIdSchema).max(REGION_IDS.length)
})
