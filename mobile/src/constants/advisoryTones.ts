import type { AdvisoryType } from '@chakara/domain/advisories/advisory'

import type { Tone } from './colors'

export const ADVISORY_TONES: Record<AdvisoryType, Tone> = {
  pfz: 'pfz',
  bloom: 'bloom',
  current: 'current',
  tide_note: 'primary',
  warning: 'danger',
  no_pfz: 'neutral'
}
