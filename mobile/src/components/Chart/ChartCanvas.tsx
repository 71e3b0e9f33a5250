import type { Advisory } from '@chakara/domain/advisories/advisory'
import { sortAdvisoriesByDistance } from '@chakara/domain/advisories/proximity'
import type { Geometry } from '@chakara/domain/geo/geometry'
import type { Position } from '@chakara/domain/geo/position'
import type { UnitSystem } from '@chakara/domain/numbers/units'
import { MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { buildAdvisoryOverlay, buildCurrentOverlay, isDrawnAsArrowOnly } from '@infrastructure/chart/advisoryOverlays'
import { getKmPerDp } from '@infrastructure/chart/camera'
import {
  type BearingLine,
  buildBearingOverlay,
  buildBoatOverlay,
  buildMarkerOverlay,
  buildRouteOverlay,
  buildWaypointOverlay
} from '@infrastructure/chart/navigationOverlays'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { ScaleBar } from './ScaleBar'
import { type ChartFocus, useChartCamera } from './useChartCamera'

export type ChartCanvasProps = ChartFocus & {
  /** The height that controls cover at the top. */
  topInset?: number
  /** The height that a sheet covers at the bottom. */
  bottomInset?: number
  advisories?: readonly Advisory[]
  selectedAdvisoryId?: string
  /** Drawn in grey. */
  expiredAdvisoryId?: string
  /** Drawn as lines. */
  routes?: readonly (readonly Position[])[]
  /** Drawn as numbered circles. */
  waypoints?: readonly Position[]
  draftGeometry?: Geometry | null
  bearingLine?: BearingLine | null
  /** A landing centre or a chosen position. */
  markedPosition?: Position | null
  boatPosition?: Position | null
  /** Shows a scale in these units. */
  scaleUnits?: UnitSystem
  /** When false the chart neither pans nor zooms, which leaves those gestures to an enclosing scroll view. */
  isInteractive?: boolean
  /** `advisory` is the one within a finger's width of `position`, if any. */
  onPress?: (position: Position, advisory: Advisory | undefined) => void
  size: { width: number; height: number }
  onError: () => void
}

/** Lines and points take precedence, so that a zone inside a large polygon can be pressed. */
function findPressedAdvisory(
  advisories: readonly Advisory[],
  position: Position,
  kmPerDp: number
): Advisory | undefined {
  const candidates = sortAdvisoriesByDistance(advisories, position)
    .filter(({ course }) => course && course.distanceKm <= (kmPerDp * MIN_TOUCH_SIZE) / 2)
    .map(({ advisory }) => advisory)

  return candidates.find(advisory => advisory.geometry?.type !== 'Polygon') ?? candidates[0]
}

export function ChartCanvas(props: ChartCanvasProps): ReactNode {
  const { advisories = [], routes = [], waypoints = [], bottomInset = 0, isInteractive = true, scaleUnits } = props
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const { ChartRenderer } = useAppServices()
  const viewport = { width: props.size.width, height: props.size.height, topInset: props.topInset ?? 0, bottomInset }
  const { targetCamera, visibleCamera, setVisibleCamera } = useChartCamera(props, viewport)
  const kmPerDp = getKmPerDp(visibleCamera)
  const isArrowSelected = advisories.filter(isDrawnAsArrowOnly).some(({ id }) => id === props.selectedAdvisoryId)

  return (
    <>
      <ChartRenderer
        colors={colors}
        overlays={[
          buildAdvisoryOverlay(colors, advisories, props.selectedAdvisoryId, props.expiredAdvisoryId),
          buildCurrentOverlay(colors, advisories, visibleCamera.zoom),
          buildRouteOverlay(colors, routes, props.draftGeometry),
          buildBearingOverlay(colors, props.bearingLine, !isArrowSelected),
          buildMarkerOverlay(colors, props.markedPosition),
          buildWaypointOverlay(colors, waypoints),
          buildBoatOverlay(colors, props.boatPosition)
        ]}
        camera={targetCamera}
        isInteractive={isInteractive}
        onPress={position => props.onPress?.(position, findPressedAdvisory(advisories, position, kmPerDp))}
        onCameraChange={setVisibleCamera}
        onError={props.onError}
      />
      <View style={[styles.legend, { bottom: bottomInset + SPACING.xs }]}>
        {scaleUnits && <ScaleBar kmPerDp={kmPerDp} units={scaleUnits} />}
        <AppText
          variant="caption"
          color="chartLabel"
          allowFontScaling={false}
          style={[styles.attribution, { backgroundColor: colors.chartShelf }]}
        >
          {t('chart.attribution')}
        </AppText>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'flex-start',
    borderRadius: 2,
    fontSize: 11,
    opacity: 0.9,
    paddingHorizontal: 3
  },
  legend: { gap: 2, left: SPACING.lg, maxWidth: '75%', pointerEvents: 'none', position: 'absolute' }
})
