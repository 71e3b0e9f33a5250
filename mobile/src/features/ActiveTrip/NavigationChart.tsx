import type { Position } from '@chakara/domain/geo/position'
import { IconButton } from '@components/Buttons/IconButton'
import { Chart } from '@components/Chart/Chart'
import { SPACING } from '@constants/layout'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useChartAdvisories } from './useChartAdvisories'

/** The chart is fitted again when the boat enters another cell of this size, which is before it can leave the view. */
const FOCUS_CELL_SIZE_DEG = 0.04
const MIN_CHART_HEIGHT_DP = 120
/** For the header, the actions, and the panel without its footnotes. */
const RESERVED_HEIGHT_DP = 600

type NavigationChartProps = {
  waypoints: readonly Position[]
  nextWaypointIndex: number
  destination: Position
  boatPosition: Position | null
}

function getFocusCellKey({ lat, lon }: Position): string {
  return [lat, lon].map(degrees => Math.round(degrees / FOCUS_CELL_SIZE_DEG)).join()
}

export function NavigationChart(props: NavigationChartProps): ReactNode {
  const { waypoints, nextWaypointIndex, destination, boatPosition } = props
  const { t } = useTranslation()
  const advisories = useChartAdvisories(waypoints)
  const minHeight = Math.max(MIN_CHART_HEIGHT_DP, useWindowDimensions().height - RESERVED_HEIGHT_DP)
  const [refitCount, setRefitCount] = useState(0)
  const refitChart = (): void => setRefitCount(count => count + 1)

  return (
    <View style={[styles.container, { minHeight }]} onLayout={refitChart}>
      <Chart
        focusPositions={boatPosition ? [boatPosition, destination] : waypoints}
        focusKey={`${refitCount}:${nextWaypointIndex}:${boatPosition && getFocusCellKey(boatPosition)}`}
        advisories={advisories}
        routes={[waypoints]}
        waypoints={waypoints}
        bearingLine={boatPosition && { origin: boatPosition, destination }}
        boatPosition={boatPosition}
      >
        <IconButton
          variant="floating"
          icon={LocateFixed}
          color="primary"
          label={t('activeTrip.showBoat')}
          onPress={refitChart}
          style={styles.refitButton}
        />
      </Chart>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  refitButton: { bottom: SPACING.md, position: 'absolute', right: SPACING.md }
})
