import { isRegionNearBoundary } from '@chakara/domain/boundaries/boundaryCoverage'
import { listUndrawnNeighbours } from '@chakara/domain/boundaries/undrawnBoundaries'
import type { RegionId } from '@chakara/domain/regions/regions'
import { Notice } from '@components/States/Notice'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** States the limits of the boundary warning in a region, and renders nothing where no boundary is near. */
export function BoundaryCoverageNotice({ regionId }: { regionId: RegionId }): ReactNode {
  const { t } = useTranslation()
  const undrawnCountries = listUndrawnNeighbours(regionId).map(neighbour => t(`boundary.countries.${neighbour}`))

  if (undrawnCountries.length > 0) {
    const message = t('boundary.coverage.undrawn', { countries: undrawnCountries.join(', ') })

    return <Notice tone="caution" icon={BellOff} message={message} />
  }
  if (!isRegionNearBoundary(regionId)) return null

  return <Notice tone="neutral" icon={BellRing} message={t('boundary.coverage.drawn')} />
}
