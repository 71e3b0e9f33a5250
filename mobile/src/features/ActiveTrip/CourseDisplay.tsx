import { calculateCourse } from '@chakara/domain/geo/nearestPoint'
import type { Position } from '@chakara/domain/geo/position'
import { estimateTravelTimeMs } from '@chakara/domain/navigation/travelTime'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { PositionReading } from '@infrastructure/location/LocationService'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BearingDial } from './BearingDial'

type CourseDisplayProps = { reading: PositionReading; destination: Position }

export function CourseDisplay({ reading, destination }: CourseDisplayProps): ReactNode {
  const { t } = useTranslation()
  const { formatDirection, formatDistance } = useMeasurementFormat()
  const { formatDuration } = useTimeFormat()
  const { bearingDeg, distanceKm } = calculateCourse(reading, destination)
  const travelTimeMs = estimateTravelTimeMs(distanceKm, reading.speedMps)
  const direction = formatDirection(bearingDeg)

  return (
    <View style={styles.row}>
      <BearingDial bearingDeg={bearingDeg} label={t('activeTrip.bearingFromBoat', { bearing: direction.text })} />
      <View style={styles.figures}>
        <Figure size="figure" measurement={direction} />
        <View style={styles.distance}>
          <Figure measurement={formatDistance(distanceKm)} />
          {travelTimeMs !== null && (
            <AppText color="textMuted" maxFontSizeMultiplier={1.4}>
              {t('activeTrip.travelTime', { duration: formatDuration(travelTimeMs) })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  distance: { alignItems: 'baseline', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  figures: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg }
})
