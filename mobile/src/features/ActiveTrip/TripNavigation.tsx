import { findRegionWithUndrawnBoundary } from '@chakara/domain/boundaries/undrawnBoundaries'
import type { Trip } from '@chakara/domain/records/trip'
import { listSafetyRegionIds } from '@chakara/domain/safety/safetyRegions'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { SPACING } from '@constants/layout'
import { BoundaryCoverageNotice } from '@features/Boundary/BoundaryCoverageNotice'
import { ClockNotice } from '@features/Safety/ClockNotice'
import { SafetyBanner } from '@features/Safety/SafetyBanner'
import { useLivePosition } from '@hooks/useLivePosition'
import { useProfile } from '@hooks/useProfile'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { CourseDisplay } from './CourseDisplay'
import { DataSources } from './DataSources'
import { NavigationChart } from './NavigationChart'
import { ReceiverStatus } from './ReceiverStatus'
import { TripReadouts } from './TripReadouts'
import { useNextWaypoint } from './useNextWaypoint'
import { WaypointStepper } from './WaypointStepper'
import { WeakSignalNotice } from './WeakSignalNotice'

/** The part of the screen that renders again with each reading. */
export function TripNavigation({ trip }: { trip: Trip }): ReactNode {
  const { homeRegion, landingCentre } = useProfile()
  const livePosition = useLivePosition()
  const liveReading = livePosition.state === 'live' ? livePosition.reading : null
  const { nextWaypointIndex, selectWaypoint } = useNextWaypoint(trip, liveReading)
  const destination = trip.waypoints[nextWaypointIndex] ?? landingCentre
  const forecastPosition = livePosition.reading ?? destination

  return (
    <>
      <NavigationChart
        waypoints={trip.waypoints}
        nextWaypointIndex={nextWaypointIndex}
        destination={destination}
        boatPosition={liveReading}
      />
      <ScrollView style={styles.panel} alwaysBounceVertical={false}>
        <WaypointStepper waypoints={trip.waypoints} nextWaypointIndex={nextWaypointIndex} onSelect={selectWaypoint} />
        <View style={styles.course}>
          {livePosition.state === 'live' ? (
            <CourseDisplay reading={livePosition.reading} destination={destination} />
          ) : (
            <ReceiverStatus state={livePosition.state} />
          )}
        </View>
        {liveReading && <WeakSignalNotice accuracyM={liveReading.accuracyM} />}
        <ClockNotice />
        <SafetyBanner
          position={forecastPosition}
          regionIds={listSafetyRegionIds(homeRegion, forecastPosition)}
          weatherHref="/weather?source=position"
        />
        <TripReadouts tripId={trip.id} livePosition={livePosition} />
        <View style={styles.footnotes}>
          <BoundaryCoverageNotice regionId={findRegionWithUndrawnBoundary([forecastPosition]) ?? homeRegion} />
          <DataSources waypoints={trip.waypoints} forecastPosition={forecastPosition} />
        </View>
        {/* It scrolls with the panel, because on a small screen it would displace the safety banner. */}
        <DisclaimerFooter />
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  course: { justifyContent: 'center', minHeight: 100, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  footnotes: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  panel: { flexGrow: 0 }
})
