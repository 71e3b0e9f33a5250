import type { Position } from '@chakara/domain/geo/position'
import { REGIONS } from '@chakara/domain/regions/regions'
import { isCoastalPosition } from '@chakara/domain/weather/coastalArea'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useRecentPosition } from '@hooks/useRecentPosition'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { useTranslation } from 'react-i18next'

export type ForecastLocation = { kind: 'position' | 'landingCentre' | 'regionCentre'; name: string; position: Position }

/** The default location of Home and Weather. It is the landing centre until the location permission is known. */
export function useForecastLocation(): ForecastLocation {
  const { t } = useTranslation()
  const { access } = useLocationAccess()
  const { regionId, isHomeRegion, landingCentre } = useViewedRegion()
  const recentPosition = useRecentPosition()

  if (access === 'denied') {
    const name = t('weather.location.regionCentre', { region: t(`regions.${regionId}`) })

    return { kind: 'regionCentre', name, position: REGIONS[regionId].centre }
  }
  if (isHomeRegion && recentPosition && isCoastalPosition(recentPosition)) {
    return { kind: 'position', name: t('weather.location.position'), position: recentPosition }
  }

  return { kind: 'landingCentre', name: landingCentre.name, position: landingCentre }
}
