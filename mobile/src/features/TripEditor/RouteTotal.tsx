import type { Position } from '@chakara/domain/geo/position'
import { calculateRouteDistanceKm } from '@chakara/domain/trips/route'
import { Figure } from '@components/Elements/Figure'
import { MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { buildMeasurement } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type RouteTotalProps = {
  waypoints: readonly Position[]
  /** At the end of the row. */
  action?: ReactNode
  /** Warnings below the row. */
  children?: ReactNode
}

export function RouteTotal({ waypoints, action, children }: RouteTotalProps): ReactNode {
  const { t } = useTranslation()
  const { value, unit } = useMeasurementFormat().formatDistance(calculateRouteDistanceKm(waypoints))

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Figure measurement={buildMeasurement(value, t('trips.route.total', { unit }))} style={styles.total} />
        {action}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE }
})
