import { NEIGHBOURS } from '@chakara/domain/boundaries/boundaryLines'
import { listBoundaryLegs } from '@chakara/domain/boundaries/crossings'
import type { Position } from '@chakara/domain/geo/position'
import { Notice } from '@components/States/Notice'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Names the first leg that crosses or lies beyond each line, and renders nothing when there is none. */
export function RouteBoundaryNotice({ waypoints }: { waypoints: readonly Position[] }): ReactNode {
  const { t } = useTranslation()
  const legs = listBoundaryLegs(waypoints)
  if (legs.length === 0) return null

  const firstLegs = NEIGHBOURS.flatMap(neighbour => legs.find(leg => leg.neighbour === neighbour) ?? [])
  const sentences = firstLegs.map(({ legIndex, neighbour, relation }) =>
    t(`boundary.route.${relation}`, {
      country: t(`boundary.countries.${neighbour}`),
      start: legIndex + 1,
      end: legIndex + 2
    })
  )

  return <Notice tone="danger" icon={OctagonAlert} message={sentences.join(' ')} />
}
