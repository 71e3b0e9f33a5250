import { toIsoString } from '@chakara/domain/time/ist'
import { act } from '@testing-library/react-native'

import { buildSyncResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { flushUpdates } from '@testSupport/userActions'

export const TRIP_ID = '33333333-3333-4333-8333-333333333333'
export const HARBOUR = { lat: 10.182, lon: 76.172, label: 'Munambam' }
/** On the line of the default advisory. */
export const REEF = { lat: 10.182, lon: 75.9, label: 'Reef' }

/** From 04:00 to 13:00 IST on the day after `TEST_TIME`. */
export const PLANNED_TRIP = {
  id: TRIP_ID,
  name: 'Morning trip',
  status: 'planned',
  plannedStart: '2027-01-08T22:30:00.000Z',
  plannedEnd: '2027-01-09T07:30:00.000Z',
  waypoints: [HARBOUR, REEF]
}

/** Started 1 h 02 min before `TEST_TIME`, and due back at 13:00 IST. */
export const ACTIVE_TRIP = {
  ...PLANNED_TRIP,
  status: 'active',
  plannedStart: '2027-01-08T02:30:00.000Z',
  plannedEnd: '2027-01-08T07:30:00.000Z',
  actualStart: '2027-01-08T02:58:00.000Z'
}

/** From 04:10 to 12:40 IST on 5 January. */
export const COMPLETED_TRIP = {
  ...PLANNED_TRIP,
  status: 'completed',
  plannedStart: '2027-01-04T22:30:00.000Z',
  plannedEnd: '2027-01-05T07:30:00.000Z',
  actualStart: '2027-01-04T22:40:00.000Z',
  actualEnd: '2027-01-05T07:10:00.000Z'
}

export const CALM_HOUR = { windSpeedMps: 5, gustSpeedMps: 7.5, waveHeightM: 1, symbol: 'clear' }

export function renderTripEditor(trip, options = {}) {
  return renderApp(`/trip/${trip.id}`, { ...options, records: { trips: [trip], ...options.records } })
}

export function listStoredTrips(app) {
  return app.getSession().syncEngine.listRecords('trips')
}

export function getStoredTrip(app) {
  return app.getSession().syncEngine.getRecord('trips', TRIP_ID)
}

/** Syncs a version of the trip from another phone. `null` is a deletion. */
export async function receiveRemoteTrip(app, overrides) {
  const record = overrides && { ...getStoredTrip(app), ...overrides }
  const changes = [{ collection: 'trips', id: TRIP_ID, updatedAt: toIsoString(Date.now() + 1), record }]
  app.api.handlers['POST /sync'] = ({ body }) => buildSyncResponse(body, { changes: changes.splice(0) })
  await act(() => app.getSession().syncEngine.requestSync())
  await flushUpdates()
}
