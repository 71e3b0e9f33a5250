import { getValidityState } from '@chakara/domain/advisories/validity'
import { isDataOld } from '@chakara/domain/time/dataAge'
import { formatIstTime } from '@chakara/domain/time/ist'
import { joinSentences } from '@features/Speech/sentences'
import { useSpokenFormat } from '@features/Speech/useSpokenFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { useTranslation } from 'react-i18next'

import { buildSummaryText } from './advisorySummary'
import { formatCoverage } from './coverageText'
import type { LocatedAdvisory } from './LocatedAdvisory'

export function useSpokenAdvisory(
  locatedAdvisory: LocatedAdvisory,
  updatedAt: number | null,
  currentTime: number
): string {
  const { advisory, origin, course } = locatedAdvisory
  const { t } = useTranslation()
  const format = useSpokenFormat()
  const { formatAge, formatRelativeDate } = useTimeFormat()
  const state = getValidityState(advisory, currentTime)
  const limit = state === 'upcoming' ? advisory.validFrom : advisory.validTo
  const isOld = updatedAt !== null && isDataOld(updatedAt, currentTime)
  const courseText =
    course &&
    t('advisories.spoken.course', {
      distance: format.formatDistance(course.distanceKm),
      direction: format.formatDirection(course.bearingDeg),
      landingCentre: origin.name
    })

  return joinSentences([
    state === 'expired' && t('advisories.spoken.expired'),
    t(`common.advisoryType.${advisory.type}`),
    formatAdvisoryTitle(t, advisory),
    formatCoverage(t, locatedAdvisory) ?? courseText,
    buildSummaryText(t, format, advisory),
    state !== 'expired' &&
      t(`advisories.spoken.${state}`, { day: formatRelativeDate(limit, currentTime), time: formatIstTime(limit) }),
    isOld && t('common.lastUpdated', { age: formatAge(updatedAt, currentTime) }),
    // The body of a zone is the same every day. That of a warning or a note is its content.
    advisory.type !== 'pfz' && advisory.body
  ])
}
