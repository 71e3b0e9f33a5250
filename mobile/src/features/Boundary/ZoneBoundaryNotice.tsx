import { findNeighbourOverlap } from '@chakara/domain/boundaries/crossings'
import type { Geometry } from '@chakara/domain/geo/geometry'
import { Notice } from '@components/States/Notice'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Renders only when a part of `geometry` lies beyond a line. */
export function ZoneBoundaryNotice({ geometry }: { geometry: Geometry | null }): ReactNode {
  const { t } = useTranslation()
  const neighbour = geometry && findNeighbourOverlap(geometry)
  if (!neighbour) return null

  const message = t('boundary.zone', { country: t(`boundary.countries.${neighbour}`) })

  return <Notice tone="danger" icon={OctagonAlert} message={message} />
}
