import { randomUUID } from 'node:crypto'

import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'

import { FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { START_TIME } from './backend'

export const RAMESWARAM = { lat: 9.282, lon: 79.315 }

export const RAMESWARAM_ACCOUNT = {
  ...FISHER_ACCOUNT,
  email: 'rameswaram@example.com',
  homeRegion: 'south-tamil-nadu',
  landingCentre: { ...RAMESWARAM, name: 'Rameswaram' }
}

export const PALK_BAY_ROUTE = [RAMESWARAM, { lat: 9.282, lon: 79.49 }, RAMESWARAM]

/** Stores a trip that started 62 minutes before `START_TIME`, and returns its id. */
export async function createActiveTrip(backend, account, waypoints, name = 'Morning trip') {
  const client = await backend.createApiClient(account)
  const tripId = randomUUID()
  const startTime = toIsoString(START_TIME - 62 * MINUTE_MS)
  await client.put(`/trips/${tripId}`, {
    name,
    waypoints,
    status: 'active',
    plannedStart: startTime,
    plannedEnd: toIsoString(START_TIME + 8 * HOUR_MS),
    actualStart: startTime,
    updatedAt: startTime
  })

  return tripId
}
