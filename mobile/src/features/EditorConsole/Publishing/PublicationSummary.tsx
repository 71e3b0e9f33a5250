import { ADVISORY_TYPES, type AdvisoryInput } from '@chakara/domain/advisories/advisory'
import { toEpochMs } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { formatRegions } from './regionText'

/** One row per type, with its count, regions and overall validity. */
export function PublicationSummary({ advisories }: { advisories: readonly AdvisoryInput[] }): ReactNode {
  const { t } = useTranslation()
  const { formatTimeRange } = useTimeFormat()

  return ADVISORY_TYPES.map(type => {
    const group = advisories.filter(advisory => advisory.type === type)
    if (group.length === 0) return null

    const startTime = Math.min(...group.map(advisory => toEpochMs(advisory.validFrom)))
    const endTime = Math.max(...group.map(advisory => toEpochMs(advisory.validTo)))

    return (
      <ListRow
        key={type}
        accessible
        leading={<IconTile icon={ADVISORY_ICONS[type]} tone={ADVISORY_TONES[type]} />}
        trailing={<AppText variant="title">{group.length}</AppText>}
      >
        <AppText isBold>{`${t(`common.advisoryType.${type}`)} · ${formatRegions(t, group)}`}</AppText>
        <AppText variant="small" color="textMuted">
          {formatTimeRange(startTime, endTime)}
        </AppText>
      </ListRow>
    )
  })
}
