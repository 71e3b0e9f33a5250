import { sumWeightKg } from '@chakara/domain/catches/totals'
import { calculateCourse } from '@chakara/domain/geo/nearestPoint'
import { formatPosition } from '@chakara/domain/geo/positionFormat'
import { DetailRow } from '@components/Layout/DetailRow'
import { SPACING } from '@constants/layout'
import type { LivePosition } from '@hooks/useLivePosition'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useProfile } from '@hooks/useProfile'
import { useRecords } from '@hooks/useRecords'
import { MISSING_VALUE } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useLastKnownText } from './useLastKnownText'

/** A component of its own, so that the catches are not summed again for each reading. */
function CatchTotalRow({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation()
  const { formatWeight } = useMeasurementFormat()
  const tripCatches = useRecords('catches').filter(record => record.tripId === tripId)

  return <DetailRow label={t('activeTrip.caught')} value={formatWeight(sumWeightKg(tripCatches)).text} />
}

export function TripReadouts({ tripId, livePosition }: { tripId: string; livePosition: LivePosition }): ReactNode {
  const { t } = useTranslation()
  const { formatDirection, formatDistance, formatSpeed } = useMeasurementFormat()
  const { landingCentre } = useProfile()
  const lastKnownText = useLastKnownText(livePosition)
  const { state, reading } = livePosition
  const course = state === 'live' ? calculateCourse(reading, landingCentre) : null
  const courseText = course && `${formatDirection(course.bearingDeg).text} · ${formatDistance(course.distanceKm).text}`

  return (
    <View style={styles.rows}>
      <DetailRow
        label={lastKnownText ?? t('activeTrip.position')}
        value={reading ? formatPosition(reading) : MISSING_VALUE}
        isBold={state === 'live'}
      />
      <DetailRow
        label={t('activeTrip.speed')}
        value={formatSpeed(state === 'live' ? reading.speedMps : null, 1).text}
      />
      <DetailRow label={t('activeTrip.backTo', { name: landingCentre.name })} value={courseText ?? MISSING_VALUE} />
      <CatchTotalRow tripId={tripId} />
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.lg }
})
