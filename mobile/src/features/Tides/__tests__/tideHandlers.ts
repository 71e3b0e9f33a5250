import { addDays } from '@chakara/domain/time/ist'

const PROVENANCE = { source: 'INCOIS', datum: 'chart_datum' }

const STATIONS = [
  { id: 'beypore', name: 'Beypore', region: 'kerala', lat: 11.17, lon: 75.8 },
  { id: 'kochi', name: 'Kochi', region: 'kerala', lat: 9.96, lon: 76.25 },
  { id: 'mangalore', name: 'Mangalore', region: 'karnataka', lat: 12.85, lon: 74.83 }
]

const DAILY_EVENTS = [
  { timeOfDay: '03:30', kind: 'high', heightM: 0.9 },
  { timeOfDay: '08:30', kind: 'low', heightM: 0.2 },
  { timeOfDay: '14:30', kind: 'high', heightM: 1 },
  { timeOfDay: '21:30', kind: 'low', heightM: 0.3 }
]

function buildEvents(stationId, date) {
  return DAILY_EVENTS.map(({ timeOfDay, ...event }) => {
    return { ...PROVENANCE, ...event, stationId, time: new Date(`${date}T${timeOfDay}:00+05:30`).toISOString() }
  })
}

/** Returns API handlers for three stations that have the same four tides every day, filtered by `isEventIncluded`. */
export function createTideHandlers(isEventIncluded = _event => true) {
  return {
    'GET /tide-stations': () => ({
      stations: STATIONS.map(station => ({ ...PROVENANCE, ...station, lastEventTime: '2027-12-31T16:00:00.000Z' }))
    }),
    'GET /tides': ({ query: { station, date, days } }) => ({
      events: Array.from({ length: Number(days) }, (_, dayOffset) => buildEvents(station, addDays(date, dayOffset)))
        .flat()
        .filter(isEventIncluded)
    })
  }
}
