import type { TFunction } from 'i18next'

import type { LocatedAdvisory } from './LocatedAdvisory'

/** Says where an advisory applies when there is no bearing to it. Returns `null` when there is one. */
export function formatCoverage(t: TFunction, { advisory, origin, course }: LocatedAdvisory): string | null {
  if (!course) return t('advisories.detail.regionWide', { region: t(`regions.${advisory.region}`) })

  return course.distanceKm === 0 ? t('advisories.detail.originInside', { landingCentre: origin.name }) : null
}
