import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { calculateCourseToGeometry } from '@chakara/domain/geo/nearestPoint'
import { Chart } from '@components/Chart/Chart'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useLivePosition } from '@hooks/useLivePosition'
import { useProfile } from '@hooks/useProfile'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { listBearingPositions } from '@infrastructure/chart/navigationOverlays'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AdvisorySheet } from './AdvisorySheet'
import { LocateControl } from './LocateControl'
import { MapToolbar } from './MapToolbar'
import { listOverviewPositions } from './overviewPositions'
import { useLatestFocus } from './useLatestFocus'
import { useLocateRequest } from './useLocateRequest'
import { useMapLayers } from './useMapLayers'
import { useSavedRoutes } from './useSavedRoutes'

const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + SPACING.xxl

export function MapScreen(): ReactNode {
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const { advisoryId } = useLocalSearchParams()
  const { units } = useProfile()
  const { landingCentre, nearbyRegionIds } = useViewedRegion()
  const currentTime = useCurrentTime()
  const result = useAdvisories(nearbyRegionIds)
  const routes = useSavedRoutes()
  const livePosition = useLivePosition()
  const locateRequest = useLocateRequest(livePosition)
  const layers = useMapLayers()
  const [sheetLayout, setSheetLayout] = useState({ advisoryId: '', height: 0 })

  const { hiddenLayers } = layers
  const advisories = result.advisories.filter(
    advisory =>
      isAdvisoryActive(advisory, currentTime) && (advisory.id === advisoryId || !hiddenLayers.includes(advisory.type))
  )
  const selectedAdvisory = advisories.find(({ id }) => id === advisoryId)
  const course = selectedAdvisory?.geometry ? calculateCourseToGeometry(landingCentre, selectedAdvisory.geometry) : null
  const bearingLine = course && { origin: landingCentre, destination: course.position }
  const bottomInset = course ? sheetLayout.height : 0
  const zones = listActiveZones(result.advisories, landingCentre, currentTime)

  const overviewKey = `${landingCentre.lat}:${landingCentre.lon}:${result.receivedAt !== null}:${zones.length > 0}`
  const focus = useLatestFocus(
    { focusKey: overviewKey, focusPositions: listOverviewPositions(landingCentre, zones) },
    bearingLine && {
      // The line is fitted again once the sheet of this advisory has been measured.
      focusKey: `${overviewKey}:${advisoryId}:${sheetLayout.advisoryId}`,
      focusPositions: listBearingPositions(bearingLine),
      isZoomPreserved: true
    },
    locateRequest.focus
  )

  function selectAdvisory(id: string | undefined): void {
    router.setParams({ advisoryId: id })
  }

  function locateBoat(): void {
    layers.setLayerVisible('position', true)
    locateRequest.toggleRequest()
  }

  return (
    <Screen isTopInsetHandled isBottomInsetHandled>
      <Chart
        {...focus}
        topInset={insets.top + TOOLBAR_HEIGHT}
        bottomInset={bottomInset}
        advisories={advisories}
        selectedAdvisoryId={selectedAdvisory?.id}
        bearingLine={bearingLine}
        routes={hiddenLayers.includes('routes') ? [] : routes}
        markedPosition={landingCentre}
        boatPosition={livePosition.state === 'live' && !hiddenLayers.includes('position') ? livePosition.reading : null}
        scaleUnits={units}
        onPress={(_position, advisory) => selectAdvisory(advisory?.id)}
      >
        <MapToolbar result={result} layers={layers} onClearSelection={() => selectAdvisory(undefined)} />
        <LocateControl
          livePosition={livePosition}
          isPending={locateRequest.isPending}
          bottomInset={bottomInset}
          onPress={locateBoat}
        />
        {selectedAdvisory && course && (
          <AdvisorySheet
            advisory={selectedAdvisory}
            origin={landingCentre}
            course={course}
            onHeightChange={height => setSheetLayout({ advisoryId: selectedAdvisory.id, height })}
            onClose={() => selectAdvisory(undefined)}
          />
        )}
      </Chart>
      <DisclaimerFooter />
    </Screen>
  )
}
