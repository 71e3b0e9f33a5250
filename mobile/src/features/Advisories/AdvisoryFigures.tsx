import type { AdvisoryWithCourse } from '@chakara/domain/advisories/proximity'
import { Figure } from '@components/Elements/Figure'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { buildMeasurement, type Measurement } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type FigureName = 'bearing' | 'distance' | 'depth' | 'severity' | 'currentSpeed' | 'currentDirection'

/** The bearing and distance of `course`, followed by the fields of the advisory's type. */
export function AdvisoryFigures({
  advisory,
  course,
  isExpired
}: AdvisoryWithCourse & { isExpired?: boolean }): ReactNode {
  const { t } = useTranslation()
  const format = useMeasurementFormat()
  const { type, depthM, bloomSeverity, currentSpeedKn, currentDirDeg } = advisory

  const figures: [FigureName, Measurement][] = []
  if (course && course.distanceKm > 0) {
    figures.push(['bearing', format.formatDirection(course.bearingDeg)])
    figures.push(['distance', format.formatDistance(course.distanceKm)])
  }
  if (type === 'pfz' || depthM !== null) figures.push(['depth', format.formatMetres(depthM, 0)])
  if (type === 'bloom' && bloomSeverity) {
    figures.push(['severity', buildMeasurement(t(`common.bloomSeverity.${bloomSeverity}`), '')])
  }
  if (type === 'current') {
    figures.push(['currentSpeed', format.formatCurrentSpeed(currentSpeedKn)])
    if (currentDirDeg !== null) figures.push(['currentDirection', format.formatDirection(currentDirDeg)])
  }
  if (figures.length === 0) return null

  return (
    <View style={styles.figures}>
      {figures.map(([name, measurement]) => (
        <Figure
          key={name}
          label={t(`advisories.detail.${name}`)}
          measurement={measurement}
          appearance={isExpired ? 'muted' : 'normal'}
          style={[styles.figure, figures.length > 3 && styles.halfWidth]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  figures: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  halfWidth: { minWidth: '47%' }
})
