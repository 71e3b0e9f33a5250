import { z } from 'zod'

import { geometrySchema } from '../geo/geometry'
import { regionIdSchema } from '../regions/regions'
import { createOptionalSchema, createTextSchema, timestampSchema, uuidSchema } from '../validation/primitives'

export const ADVISORY_TYPES = ['pfz', 'bloom', 'current', 'tide_note', 'warning', 'no_pfz'] as const
export type AdvisoryType = (typeof ADVISORY_TYPES)[number]

export const ADVISORY_STATUSES = ['draft', 'published', 'withdrawn'] as const
export type AdvisoryStatus = (typeof ADVISORY_STATUSES)[number]

export const BLOOM_SEVERITIES = ['low', 'moderate', 'high'] as const
export type BloomSeverity = (typeof BLOOM_SEVERITIES)[number]

export const NO_PFZ_REASONS = ['cloud_cover', 'fishing_ban'] as const
export type NoPfzReason = (typeof NO_PFZ_REASONS)[number]

export const MAX_TITLE_LENGTH = 120
export const MAX_BODY_LENGTH = 2000
export const MAX_SOURCE_AGENCY_LENGTH = 80
export const MAX_ADVISORY_BATCH_SIZE = 3000

const advisoryFieldsSchema = z.object({
  type: z.enum(ADVISORY_TYPES),
  region: regionIdSchema,
  geometry: createOptionalSchema(geometrySchema),
  validFrom: timestampSchema,
  validTo: timestampSchema,
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  body: createTextSchema(0, MAX_BODY_LENGTH),
  sourceAgency: createTextSchema(1, MAX_SOURCE_AGENCY_LENGTH),
  depthM: createOptionalSchema(z.number().positive().max(11_000)),
  currentSpeedKn: createOptionalSchema(z.number().min(0).max(15)),
  /** The direction towards which the water moves. */
  currentDirDeg: createOptionalSchema(z.number().min(0).max(360)),
  bloomSeverity: createOptionalSchema(z.enum(BLOOM_SEVERITIES)),
  reason: createOptionalSchema(z.enum(NO_PFZ_REASONS)),
  /** When set, `title` is generated, and the phone builds it again from this name in the user's language. */
  landingCentreName: createOptionalSchema(createTextSchema(1, 40))
})

/** Types that apply to a whole region, for which `geometry` is optional. */
export const REGION_WIDE_TYPES: readonly AdvisoryType[] = ['tide_note', 'warning', 'no_pfz']

/** The body of `POST /advisories` and `PUT /advisories/:id`. */
export const advisoryInputSchema = advisoryFieldsSchema
  .refine(advisory => advisory.validTo > advisory.validFrom, { path: ['validTo'], error: 'must be after validFrom' })
  .refine(advisory => advisory.geometry !== null || REGION_WIDE_TYPES.includes(advisory.type), {
    path: ['geometry'],
    error: 'is required when type is pfz, bloom or current'
  })
  .refine(advisory => advisory.type !== 'no_pfz' || advisory.reason !== null, {
    path: ['reason'],
    error: 'is required when type is no_pfz'
  })
export type AdvisoryInput = z.infer<typeof advisoryInputSchema>

export type Advisory = AdvisoryInput & {
  id: string
  status: AdvisoryStatus
  /** `null` for a draft, and after the publisher's account is deleted. */
  publishedBy: string | null
  updatedAt: string
}

const advisoryIdsSchema = z.array(uuidSchema).min(1).max(MAX_ADVISORY_BATCH_SIZE)

/** The body of `POST /advisories/withdraw`. */
export const withdrawalSchema = z.object({ ids: advisoryIdsSchema })

/** The body of `POST /advisories/publish`. `withdrawIds` are withdrawn in the same transaction. */
export const publicationSchema = withdrawalSchema
  .extend({ withdrawIds: z.array(uuidSchema).max(MAX_ADVISORY_BATCH_SIZE).default([]) })
  .refine(({ ids, withdrawIds }) => !withdrawIds.some(id => ids.includes(id)), {
    path: ['withdrawIds'],
    error: 'must not contain an id that is also in ids'
  })
export type Publication = z.infer<typeof publicationSchema>
