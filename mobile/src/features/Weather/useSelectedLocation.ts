import { findNearestPoint } from '@chakara/domain/geo/nearestPoint'
import type { Position } from '@chakara/domain/geo/position'
import { REGION_IDS, REGIONS } from '@chakara/domain/regions/regions'
import { useStoredAdvisories } from '@features/Offline/useStoredAdvisories'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useRecentPosition } from '@hooks/useRecentPosition'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { type ForecastLocation, useForecastLocation } from './useForecastLocation'

const SOURCES: readonly string[] = ['position', 'landingCentre', 'regionCentre'] satisfies ForecastLocation['kind'][]

/** `id` is the `kind` of a `ForecastLocation`, or the id of an advisory. */
export type SelectedLocation = { id: string; name: string; position: Position }

type LocationSelection = {
  /** The default location while the selected one is unavailable. */
  location: SelectedLocation
  isZoneMissing: boolean
  isPositionPending: boolean
  selectLocation: (id: string) => void
}

/** The route parameters `advisoryId` and `source` hold the selection. */
export function useSelectedLocation(): LocationSelection {
  const { t } = useTranslation()
  const router = useRouter()
  const { advisoryId, source } = useLocalSearchParams<{ advisoryId?: string; source?: string }>()
  const { access } = useLocationAccess()
  const { landingCentre } = useViewedRegion()
  const recentPosition = useRecentPosition()
  const defaultLocation = useForecastLocation()
  const zone = useStoredAdvisories(advisoryId ? REGION_IDS : []).find(({ id }) => id === advisoryId)

  function resolveLocation(): SelectedLocation {
    if (zone) {
      const position = zone.geometry ? findNearestPoint(landingCentre, zone.geometry) : REGIONS[zone.region].centre

      return { id: zone.id, name: formatAdvisoryTitle(t, zone), position }
    }
    if (source === 'position' && recentPosition) {
      return { id: source, name: t('weather.location.position'), position: recentPosition }
    }
    if (source === 'landingCentre') return { id: source, name: landingCentre.name, position: landingCentre }

    return { id: defaultLocation.kind, name: defaultLocation.name, position: defaultLocation.position }
  }

  return {
    location: resolveLocation(),
    isZoneMissing: Boolean(advisoryId) && !zone,
    isPositionPending: source === 'position' && !zone && !recentPosition && access !== 'denied',
    selectLocation: id =>
      router.setParams(
        SOURCES.includes(id) ? { source: id, advisoryId: undefined } : { source: undefined, advisoryId: id }
      )
  }
}
