import { describe, expect, it } from 'vitest'

import { sortByDistance } from '../../geo/greatCircle'
import { listRouteForecastCells } from '../routeSampling'

const harbour = { lat: 10.182, lon: 76.172 }
const zone = { lat: 10.182, lon: 75.9 }

describe('listRouteForecastCells', () => {
  it('returns the harbour and the zone of a round trip once each, rounded to cells', () => {
    expect(listRouteForecastCells([harbour, zone, harbour])).toEqual([
      { lat: 10.2, lon: 76.15 },
      { lat: 10.2, lon: 75.9 }
    ])
  })

  it('samples between distant waypoints', () => {
    const cells = listRouteForecastCells([harbour, { lat: 10.182, lon: 74 }])

    expect(sortByDistance(cells, { lat: 10.182, lon: 75 })[0].distanceKm).toBeLessThan(20)
  })

  it('keeps the earlier cells when a waypoint is appended', () => {
    const cells = listRouteForecastCells([harbour, zone, { lat: 11, lon: 75.3 }])

    expect(cells.slice(0, 2)).toEqual(listRouteForecastCells([harbour, zone]))
  })

  it('spreads at most 20 cells over a route of 1,100 km', () => {
    const destination = { lat: 10, lon: 66 }
    const cells = listRouteForecastCells([harbour, destination])

    expect(cells.length).toBeLessThanOrEqual(20)
    expect(cells).toContainEqual(destination)
    expect(sortByDistance(cells, { lat: 10.1, lon: 71 })[0].distanceKm).toBeLessThan(50)
  })

  it('returns at most 20 cells for 50 waypoints at opposite ends of the globe', () => {
    const waypoints = Array.from({ length: 50 }, (_, index) => ({ lat: index % 2 ? 90 : -90, lon: index * 7 - 180 }))

    expect(listRouteForecastCells(waypoints).length).toBeLessThanOrEqual(20)
  })

  it('returns one cell for identical waypoints', () => {
    expect(listRouteForecastCells([zone, zone])).toEqual([{ lat: 10.2, lon: 75.9 }])
  })
})
