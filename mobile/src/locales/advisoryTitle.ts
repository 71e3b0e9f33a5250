import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { TFunction } from 'i18next'

/** Returns a generated title in the user's language, and an editor's own title unchanged. */
export function formatAdvisoryTitle(t: TFunction, { title, landingCentreName }: Advisory): string {
  return landingCentreName ? t('common.advisoryTitle', { landingCentre: landingCentreName }) : title
}
