import type { Trip } from '@chakara/domain/records/trip'
import { Screen } from '@components/Layout/Screen'
import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'

import { ActiveTripActions } from './ActiveTripActions'
import { ActiveTripHeader } from './ActiveTripHeader'
import { TripNavigation } from './TripNavigation'

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  return null
}

export function ActiveTripContent({ trip }: { trip: Trip }): ReactNode {
  const isFocused = useIsFocused()

  return (
    <Screen>
      {isFocused && <WakeLock />}
      <ActiveTripHeader trip={trip} />
      <TripNavigation trip={trip} />
      <ActiveTripActions tripId={trip.id} />
    </Screen>
  )
}
