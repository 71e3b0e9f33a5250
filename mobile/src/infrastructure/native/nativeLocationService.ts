import { SECOND_MS } from '@chakara/domain/time/durations'
import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'

import type { LocationService, PositionReading } from '../location/LocationService'

const WATCH_OPTIONS: Location.LocationOptions = {
  // Lower accuracies use Wi-Fi and cell towers, which do not exist at sea.
  accuracy: Location.Accuracy.High,
  // Without these intervals a boat at anchor receives no readings.
  distanceInterval: 0,
  timeInterval: 2 * SECOND_MS,
  mayShowUserSettingsDialog: false
}

function toPositionReading({ coords, timestamp }: Location.LocationObject): PositionReading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    measuredAt: timestamp
  }
}

/** An approximate position is wrong by kilometres, which is unusable for a boundary warning or a distress call. */
function allowsPreciseLocation({ granted, android, ios }: Location.LocationPermissionResponse): boolean {
  return granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced'
}

async function openLocationSettings(): Promise<void> {
  if (Platform.OS === 'android') await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
  else await Linking.openSettings()
}

export const nativeLocationService: LocationService = {
  async checkAccess() {
    const permission = await Location.getForegroundPermissionsAsync()

    return allowsPreciseLocation(permission) && Location.hasServicesEnabledAsync()
  },

  async requestAccess() {
    const previousPermission = await Location.getForegroundPermissionsAsync()
    const isPromptAnswered = previousPermission.granted || !previousPermission.canAskAgain
    if (isPromptAnswered && !allowsPreciseLocation(previousPermission)) return Linking.openSettings()

    const { granted } = await Location.requestForegroundPermissionsAsync()
    if (granted && !(await Location.hasServicesEnabledAsync())) await openLocationSettings()
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, location =>
      listener(toPositionReading(location))
    )

    return () => subscription.remove()
  }
}
