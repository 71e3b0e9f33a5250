import { describe, expect, it } from 'vitest'

import { catchInputSchema } from '../catch'
import { tripInputSchema } from '../trip'
import { vesselInputSchema } from '../vessel'
import { buildCatch, buildTrip, buildVessel } from './builders'

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.map(issue => issue.path.join('.')) ?? []
}

function buildWaypoints(count) {
  return Array.from({ length: count }, () => ({ lat: 10, lon: 76 }))
}

describe('vesselInputSchema', () => {
  it('outputs null for absent and blank optional fields', () => {
    expect(vesselInputSchema.parse({ name: ' Sea Star ', gearType: 'line', registrationNo: '  ' })).toEqual({
      name: 'Sea Star',
      gearType: 'line',
      registrationNo: null,
      lengthM: null,
      engineHp: null,
      crewCount: null
    })
  })

  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['gearType', 'dynamite'],
    ['lengthM', 0],
    ['engineHp', -1],
    ['crewCount', 2.5]
  ])('rejects %s %j', (field, value) => {
    expect(listInvalidFields(vesselInputSchema, buildVessel({ [field]: value }))).toEqual([field])
  })
})

describe('tripInputSchema', () => {
  it('replaces distanceKm with the distance of the waypoints', () => {
    expect(tripInputSchema.parse(buildTrip({ distanceKm: 999 })).distanceKm).toBeCloseTo(10.9506, 4)
  })

  it.each(['2027-01-08T03:59:00Z', '2027-01-08T04:00:00Z', '2027-01-08T09:00:00+05:30'])(
    'rejects plannedEnd %s when plannedStart is 04:00 UTC',
    plannedEnd => {
      const trip = buildTrip({ plannedStart: '2027-01-08T04:00:00Z', plannedEnd })

      expect(listInvalidFields(tripInputSchema, trip)).toEqual(['plannedEnd'])
    }
  )

  it('reports the order of the dates together with the other invalid fields', () => {
    const trip = buildTrip({ name: '', waypoints: [], plannedEnd: '2027-01-01T00:00:00Z' })

    expect(listInvalidFields(tripInputSchema, trip)).toEqual(['name', 'waypoints', 'plannedEnd'])
  })

  it('rejects actualEnd before actualStart', () => {
    const trip = buildTrip({ actualStart: '2027-01-08T04:00:00Z', actualEnd: '2027-01-08T03:00:00Z' })

    expect(listInvalidFields(tripInputSchema, trip)).toEqual(['actualEnd'])
  })

  it.each([2, 50])('accepts %i waypoints', count => {
    expect(listInvalidFields(tripInputSchema, buildTrip({ waypoints: buildWaypoints(count) }))).toEqual([])
  })

  it.each([1, 51])('rejects %i waypoints', count => {
    expect(listInvalidFields(tripInputSchema, buildTrip({ waypoints: buildWaypoints(count) }))).toEqual(['waypoints'])
  })

  it.each(['fuelLitres', 'expensesInr', 'revenueInr'])('rejects a negative %s', field => {
    expect(listInvalidFields(tripInputSchema, buildTrip({ [field]: -1 }))).toEqual([field])
  })
})

describe('catchInputSchema', () => {
  it.each([0.1, 5000])('accepts %d kg', weightKg => {
    expect(catchInputSchema.parse(buildCatch({ weightKg })).weightKg).toBe(weightKg)
  })

  it.each([
    [{ weightKg: 0 }, 'weightKg'],
    [{ weightKg: 5000.1 }, 'weightKg'],
    [{ count: 0 }, 'count'],
    [{ lat: 90.1, lon: 76 }, 'lat'],
    [{ lat: 10, lon: 180.1 }, 'lon'],
    [{ lat: 10 }, 'lon'],
    [{ lon: 76 }, 'lat'],
    [{ notes: 'a\0b' }, 'notes']
  ])('rejects %j', (overrides, field) => {
    expect(listInvalidFields(catchInputSchema, buildCatch(overrides))).toEqual([field])
  })
})
