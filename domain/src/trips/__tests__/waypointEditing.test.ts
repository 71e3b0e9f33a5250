import { describe, expect, it } from 'vitest'

import { addWaypoint, moveWaypoint, replaceWaypoint } from '../waypointEditing'

const harbour = { lat: 10.182, lon: 76.172, label: 'Munambam' }
const zone = { lat: 10.123456789, lon: 75.987654321, label: null }
const reef = { lat: 10.4, lon: 75.8, label: null }

describe('addWaypoint', () => {
  it('appends to an open route', () => {
    expect(addWaypoint([harbour, zone], reef)).toEqual([harbour, zone, reef])
  })

  it('inserts before the return of a round trip', () => {
    expect(addWaypoint([harbour, zone, harbour], reef)).toEqual([harbour, zone, reef, harbour])
  })
})

describe('moveWaypoint', () => {
  it('moves a waypoint towards the end', () => {
    expect(moveWaypoint([harbour, zone, reef], 0, 1)).toEqual([zone, harbour, reef])
  })

  it('moves a waypoint towards the start', () => {
    expect(moveWaypoint([harbour, zone, reef], 2, 1)).toEqual([harbour, reef, zone])
  })
})

describe('replaceWaypoint', () => {
  it('keeps the exact latitude when only its displayed rounding differs', () => {
    expect(replaceWaypoint([harbour, zone], 1, { lat: 10.12345, lon: 75.5, label: 'Wreck' })).toEqual([
      harbour,
      { lat: 10.123456789, lon: 75.5, label: 'Wreck' }
    ])
  })
})
