import type { Geometry } from '@chakara/domain/geo/geometry'
import { calculateDistanceKm } from '@chakara/domain/geo/greatCircle'
import { calculateCourseToGeometry } from '@chakara/domain/geo/nearestPoint'
import type { Position } from '@chakara/domain/geo/position'
import { DetailRow } from '@components/Layout/DetailRow'
import { useLivePosition } from '@hooks/useLivePosition'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const MIN_DISTANCE_FROM_ORIGIN_KM = 2

/** The course from the live position to `geometry`. Renders nothing while the user is at `origin`. */
export function BoatCourseRow({ geometry, origin }: { geometry: Geometry; origin: Position }): ReactNode {
  const { t } = useTranslation()
  const { formatDirection, formatDistance } = useMeasurementFormat()
  const { state, reading } = useLivePosition()
  if (state !== 'live' || calculateDistanceKm(origin, reading) < MIN_DISTANCE_FROM_ORIGIN_KM) return null

  const { bearingDeg, distanceKm } = calculateCourseToGeometry(reading, geometry)
  const courseText = `${formatDirection(bearingDeg).text} · ${formatDistance(distanceKm).text}`

  return (
    <DetailRow
      label={t('advisories.detail.fromBoat')}
      value={distanceKm > 0 ? courseText : t('advisories.detail.boatInside')}
      isBold
    />
  )
}
