import type { Advisory } from '@chakara/domain/advisories/advisory'
import { IconTile } from '@components/Elements/IconTile'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import MoveUp from 'lucide-react-native/icons/move-up'
import Navigation2 from 'lucide-react-native/icons/navigation-2'
import type { ReactNode } from 'react'

import { ADVISORY_ICONS } from './advisoryIcons'

type AdvisoryTileProps = { advisory: Advisory; bearingDeg: number | null; isExpired: boolean }

/** Points towards a zone, or the way that a current flows. Other advisories show the icon of their type. */
export function AdvisoryTile({ advisory, bearingDeg, isExpired }: AdvisoryTileProps): ReactNode {
  const { type, currentDirDeg } = advisory
  const tone = isExpired ? 'neutral' : ADVISORY_TONES[type]

  if (type === 'pfz' && bearingDeg !== null) {
    return <IconTile icon={Navigation2} tone={tone} rotationDeg={bearingDeg} isFilled />
  }
  if (type === 'current' && currentDirDeg !== null) {
    return <IconTile icon={MoveUp} tone={tone} rotationDeg={currentDirDeg} />
  }

  return <IconTile icon={ADVISORY_ICONS[type]} tone={tone} />
}
