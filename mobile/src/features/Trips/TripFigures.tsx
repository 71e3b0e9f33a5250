import type { Trip } from '@chakara/domain/records/trip'
import { DAY_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { calculateTripDurationMs } from '@chakara/domain/trips/tripList'
import { Figure } from '@components/Elements/Figure'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { buildMeasurement, formatNumber, type Measurement, MISSING_VALUE } from '@locales/measurementFormat'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const MIN_WIDTH_FOR_LARGE_FIGURES_DP = 360

/** Returns "1:02 h", or "3.5 days" from two days on. */
function formatDurationFigure(t: TFunction, durationMs: number): Measurement {
  if (durationMs >= 2 * DAY_MS)
    return buildMeasurement(formatNumber(durationMs / DAY_MS, 1), t('trips.figures.daysUnit'))

  const totalMinutes = Math.floor(durationMs / MINUTE_MS)
  const minutes = String(totalMinutes % 60).padStart(2, '0')

  return buildMeasurement(`${Math.floor(totalMinutes / 60)}:${minutes}`, t('trips.figures.hoursUnit'))
}

/** `weightKg` is `null` until the catches are read. */
type TripFiguresProps = { trip: Trip; weightKg: number | null }

/** The duration, distance and catch of an active or completed trip, for the `brand` background. */
export function TripFigures({ trip, weightKg }: TripFiguresProps): ReactNode {
  const { t } = useTranslation()
  const { formatDistance, formatWeight } = useMeasurementFormat()
  const currentTime = useCurrentTime()
  const size = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_FIGURES_DP ? 'heading' : 'title'
  const weight =
    weightKg === null ? buildMeasurement(MISSING_VALUE, t('measurements.kilograms')) : formatWeight(weightKg)
  const figures = [
    {
      label: t('trips.figures.atSea'),
      measurement: formatDurationFigure(t, calculateTripDurationMs(trip, currentTime))
    },
    { label: t('trips.figures.route'), measurement: formatDistance(trip.distanceKm) },
    { label: t('trips.figures.catch'), measurement: weight }
  ]

  return (
    <View style={styles.figures}>
      {figures.map(figure => (
        <Figure key={figure.label} {...figure} size={size} appearance="onBrand" style={styles.figure} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
