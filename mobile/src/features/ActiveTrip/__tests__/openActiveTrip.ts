import { buildId, buildTrip } from '@chakara/domain/records/__tests__/builders'
import { renderApp } from '@testSupport/renderApp'

export const TRIP_ID = buildId(1)
export const TRIP_URL = `/active-trip/${TRIP_ID}`
export const HARBOUR = { lat: 10.182, lon: 76.172, label: 'Munambam' }
export const ZONE = { lat: 10.3391, lon: 75.8977, label: 'Off Nattika' }

/** Opens a round trip offline, 62 minutes after its start. By default the boat is on the first leg. */
export function openActiveTrip({ url = TRIP_URL, status = 'active', catches = [], ...options } = {}) {
  const waypoints = [HARBOUR, ZONE, HARBOUR]
  const trip = buildTrip({ id: TRIP_ID, status, waypoints, actualStart: '2027-01-08T02:58:00.000Z' })
  const position = { lat: 10.246, lon: 76.06, speedMps: 3.8 }

  return renderApp(url, { isOnline: false, position, records: { trips: [trip], catches }, ...options })
}
