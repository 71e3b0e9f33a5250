import { HOUR_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'
import type { Advisory } from './advisory'

/** An expired advisory stays in the list, greyed out, for this duration. */
export const EXPIRED_RETENTION_MS = 48 * HOUR_MS

export type ValidityState = 'upcoming' | 'active' | 'expired'

type AdvisoryValidity = Pick<Advisory, 'status' | 'validFrom' | 'validTo'>

export function getValidityState(advisory: Omit<AdvisoryValidity, 'status'>, currentTime: number): ValidityState {
  if (currentTime < toEpochMs(advisory.validFrom)) return 'upcoming'

  return currentTime <= toEpochMs(advisory.validTo) ? 'active' : 'expired'
}

export function isAdvisoryActive(advisory: AdvisoryValidity, currentTime: number): boolean {
  return advisory.status === 'published' && getValidityState(advisory, currentTime) === 'active'
}

/** True for a published advisory that is upcoming, active, or expired within `EXPIRED_RETENTION_MS`. */
export function isAdvisoryListed(advisory: AdvisoryValidity, currentTime: number): boolean {
  return advisory.status === 'published' && currentTime <= toEpochMs(advisory.validTo) + EXPIRED_RETENTION_MS
}
