import type { Advisory } from '@chakara/domain/advisories/advisory'
import { Badge } from '@components/Elements/Badge'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { AdvisoryRow } from '@features/Advisories/AdvisoryRow'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function AdvisoryGroup({ title, advisories }: { title: string; advisories: readonly Advisory[] }): ReactNode {
  const { t } = useTranslation()
  const zoneCount = advisories.filter(({ type }) => type === 'pfz').length

  return (
    <>
      <SectionHeading title={title}>
        {zoneCount > 0 && (
          <Badge tone="pfz" icon={ADVISORY_ICONS.pfz} label={t('trips.advisories.zoneCount', { count: zoneCount })} />
        )}
      </SectionHeading>
      {advisories.map(advisory => (
        <AdvisoryRow key={advisory.id} advisory={advisory} />
      ))}
    </>
  )
}
