import type { Advisory } from '@chakara/domain/advisories/advisory'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { getZoneAvailability } from '@chakara/domain/advisories/zoneAvailability'
import type { RegionId } from '@chakara/domain/regions/regions'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'

import { type AdvisoryCategory, isAdvisoryCounted } from './advisoryCategories'
import { ADVISORY_ICONS, NO_ZONES_ICONS } from './advisoryIcons'

/** `notice` is the `no_pfz` advisory that states the reason. */
export type EmptyExplanation = { icon: LucideIcon; title: string; message: string; notice?: Advisory }

/** Explains why `regionId` has no advisory in `category`. Returns `null` when it has one. */
export function useEmptyExplanation(
  category: AdvisoryCategory,
  result: AdvisoriesResult,
  regionId: RegionId,
  currentTime: number
): EmptyExplanation | null {
  const { t } = useTranslation()
  const { formatAge } = useTimeFormat()
  const advisories = result.advisories.filter(({ region }) => region === regionId)

  if (category === 'pfz') {
    const { reason } = getZoneAvailability(result, regionId, currentTime)
    if (!reason) return null

    const messages = {
      cloud_cover: t('common.noZonesReason.cloud_cover'),
      fishing_ban: t('common.noZonesReason.fishing_ban'),
      not_published: t('advisories.empty.notPublished', { region: t(`regions.${regionId}`) }),
      not_downloaded: t('advisories.empty.notDownloaded')
    }
    const notice = advisories.find(
      advisory => advisory.type === 'no_pfz' && advisory.reason === reason && isAdvisoryActive(advisory, currentTime)
    )

    return { icon: NO_ZONES_ICONS[reason], title: t(`advisories.noZones.${reason}`), message: messages[reason], notice }
  }

  if (result.receivedAt === null) {
    return {
      icon: NO_ZONES_ICONS.not_downloaded,
      title: t('advisories.empty.notDownloadedTitle'),
      message: t('advisories.empty.notDownloaded')
    }
  }
  if (advisories.some(advisory => advisory.type === category && isAdvisoryCounted(advisory, currentTime))) return null

  return {
    icon: ADVISORY_ICONS[category],
    title: t(`advisories.empty.${category}`),
    message: t('advisories.empty.age', { age: formatAge(result.receivedAt, currentTime) })
  }
}
