import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState } from '@chakara/domain/advisories/validity'
import { z } from 'zod'

/** The types that have a list. A `no_pfz` advisory is shown as the reason why the `pfz` list is empty. */
export const ADVISORY_CATEGORIES = ['pfz', 'bloom', 'current', 'tide_note', 'warning'] as const
export type AdvisoryCategory = (typeof ADVISORY_CATEGORIES)[number]

export const categoryParameterSchema = z.enum(ADVISORY_CATEGORIES).catch('pfz')

/** A warning counts before it starts, because a trip is planned ahead. */
export function isAdvisoryCounted(advisory: Advisory, currentTime: number): boolean {
  const state = getValidityState(advisory, currentTime)

  return state === 'active' || (state === 'upcoming' && advisory.type === 'warning')
}
