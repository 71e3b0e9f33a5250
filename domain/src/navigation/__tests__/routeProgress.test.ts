import { describe, expect, it } from 'vitest'

import { getInitialWaypointIndex, updateRouteProgress } from '../routeProgress'

const HARBOUR = { lat: 10, lon: 76 }
const ZONE = { lat: 10.2, lon: 76 }
const ROUND_TRIP = [HARBOUR, ZONE, HARBOUR]

function getIndexAfter(positions, { waypoints = ROUND_TRIP, nextWaypointIndex = 1, isArrivalSuspended = false } = {}) {
  const initialProgress = { nextWaypointIndex, isArrivalSuspended }

  return positions.reduce((progress, position) => updateRouteProgress(progress, waypoints, position), initialProgress)
    .nextWaypointIndex
}

describe('getInitialWaypointIndex', () => {
  it('skips a first waypoint at the landing centre', () => {
    expect(getInitialWaypointIndex(ROUND_TRIP, HARBOUR)).toBe(1)
  })

  it('keeps a first waypoint 22 km from the landing centre', () => {
    expect(getInitialWaypointIndex([ZONE, HARBOUR], HARBOUR)).toBe(0)
  })
})

describe('updateRouteProgress', () => {
  it('keeps the waypoint at a distance of 556 m', () => {
    expect(getIndexAfter([{ lat: 10.195, lon: 76 }])).toBe(1)
  })

  it('advances at a distance of 445 m', () => {
    expect(getIndexAfter([{ lat: 10.196, lon: 76 }])).toBe(2)
  })

  it('does not finish a round trip at its start', () => {
    expect(getIndexAfter([HARBOUR, HARBOUR, HARBOUR], { nextWaypointIndex: 0 })).toBe(1)
  })

  it('does not finish a round trip with legs of 334 m at its start', () => {
    const waypoints = [HARBOUR, { lat: 10.003, lon: 76 }, HARBOUR]

    expect(getIndexAfter([HARBOUR, HARBOUR], { waypoints })).toBe(1)
  })

  it('stays finished after the last waypoint', () => {
    expect(getIndexAfter([ZONE, HARBOUR, ZONE])).toBe(3)
  })

  it('keeps a selected waypoint while the boat stays at it', () => {
    expect(getIndexAfter([ZONE, ZONE], { isArrivalSuspended: true })).toBe(1)
  })

  it('advances from a selected waypoint when the boat returns to it', () => {
    expect(getIndexAfter([ZONE, { lat: 10.1, lon: 76 }, ZONE], { isArrivalSuspended: true })).toBe(2)
  })
})
