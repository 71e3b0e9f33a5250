import { renderApp } from '@testSupport/renderApp'

import { receiveRemoteEdit } from '../../RecordKeeping/__tests__/receiveRemoteEdit'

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

export function receiveRemoteTrip(app, overrides) {
  return receiveRemoteEdit(app, 'trips', TRIP_ID, overrides)
}
