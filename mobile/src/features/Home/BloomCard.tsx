import { BLOOM_SEVERITIES } from '@chakara/domain/advisories/advisory'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { isDataTooOld } from '@chakara/domain/time/dataAge'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { buildAdvisoryHref } from '@features/Advisories/advisoryRoutes'
import { formatValidity } from '@features/Advisories/validityText'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import Droplets from 'lucide-react-native/icons/droplets'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SummaryCard } from './SummaryCard'

const LIST_HREF = '/advisories?type=bloom'

export function BloomCard({ result, currentTime }: { result: AdvisoriesResult; currentTime: number }): ReactNode {
  const { t } = useTranslation()
  const { formatAge } = useTimeFormat()
  const { regionId } = useViewedRegion()
  if (result.receivedAt === null) return null

  const blooms = result.advisories.filter(
    advisory => advisory.type === 'bloom' && advisory.region === regionId && isAdvisoryActive(advisory, currentTime)
  )
  const maxSeverity = BLOOM_SEVERITIES.findLast(severity => blooms.some(bloom => bloom.bloomSeverity === severity))
  const worstBloom = blooms.find(bloom => bloom.bloomSeverity === maxSeverity) ?? blooms[0]

  if (!worstBloom) {
    const isTooOld = isDataTooOld(result.receivedAt, currentTime)
    const title = t(isTooOld ? 'home.blooms.tooOld' : 'home.blooms.none')
    const details = [t('home.blooms.checked', { age: formatAge(result.receivedAt, currentTime) })]

    return <SummaryCard href={LIST_HREF} icon={Droplets} tone="neutral" title={title} details={details} />
  }

  return (
    <SummaryCard
      href={blooms.length === 1 ? buildAdvisoryHref(worstBloom) : LIST_HREF}
      icon={ADVISORY_ICONS.bloom}
      tone="bloom"
      title={t('home.blooms.count', { count: blooms.length })}
      details={[maxSeverity && t(`common.bloomSeverity.${maxSeverity}`), formatValidity(t, worstBloom, currentTime)]}
      caption={worstBloom.sourceAgency}
    />
  )
}
