import { SECOND_MS } from '@chakara/domain/time/durations'
import type { LocationService } from '@infrastructure/location/LocationService'

export const browserLocationService: LocationService = {
  async checkAccess() {
    return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted'
  },

  async requestAccess() {
    await new Promise(resolve => navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: SECOND_MS }))
  },

  async watchPosition(listener) {
    let latestCoordinates: GeolocationCoordinates | undefined

    function reportPosition(): void {
      if (!latestCoordinates) return

      const { latitude, longitude, accuracy, speed } = latestCoordinates
      listener({ lat: latitude, lon: longitude, accuracyM: accuracy, speedMps: speed, measuredAt: Date.now() })
    }

    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        latestCoordinates = coords
        reportPosition()
      },
      () => {
        latestCoordinates = undefined
      },
      { maximumAge: Infinity }
    )
    // A browser reports changes only, whereas a GNSS receiver reports continuously.
    const interval = setInterval(reportPosition, 2 * SECOND_MS)

    return () => {
      navigator.geolocation.clearWatch(watchId)
      clearInterval(interval)
    }
  }
}
