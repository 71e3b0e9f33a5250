import type { Trip } from '@chakara/domain/records/trip'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { SPACING } from '@constants/layout'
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
  const nearbyRegionIds = findNearbyRegionIds([forecastPosition])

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
        <SafetyBanner
          position={forecastPosition}
          regionIds={nearbyRegionIds.length > 0 ? nearbyRegionIds : [homeRegion]}
          weatherHref="/weather?source=position"
        />
        <TripReadouts tripId={trip.id} livePosition={livePosition} />
        <DataSources waypoints={trip.waypoints} forecastPosition={forecastPosition} />
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  course: { justifyContent: 'center', minHeight: 100, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  panel: { flexGrow: 0 }
})
