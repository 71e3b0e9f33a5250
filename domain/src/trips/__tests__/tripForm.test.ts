import { describe, expect, it } from 'vitest'

import { buildTrip } from '../../records/__tests__/builders'
import { tripInputSchema } from '../../records/trip'
import { amountTextSchema, buildTripFormValues, mergeTripFormValues, tripFormSchema } from '../tripForm'

const trip = tripInputSchema.parse(buildTrip({ fuelLitres: 0, expensesInr: 6000.5 }))
const values = buildTripFormValues(trip)

describe('amountTextSchema', () => {
  it.each([
    ['12,500', 12_500],
    ['1,25,000', 125_000],
    ['12,5', 12.5],
    ['१२५००', 12_500],
    ['', null]
  ])('parses "%s" as %s', (text, expected) => {
    expect(amountTextSchema.parse(text)).toBe(expected)
  })

  it.each(['-1', '100000001', 'many'])('rejects "%s"', text => {
    expect(amountTextSchema.safeParse(text).success).toBe(false)
  })
})

describe('tripFormSchema', () => {
  it('returns the fields of an unedited trip unchanged', () => {
    expect({ ...trip, ...tripFormSchema.parse(values) }).toEqual(trip)
  })

  it('reports the name, the waypoints and the return time together', () => {
    const { error } = tripFormSchema.safeParse({ ...values, name: ' ', waypoints: [], plannedEnd: values.plannedStart })

    expect(error.issues.map(issue => issue.path[0])).toEqual(['name', 'waypoints', 'plannedEnd'])
  })
})

describe('mergeTripFormValues', () => {
  const waypoints = [...trip.waypoints, { lat: 11, lon: 75, label: null }]

  it('keeps the edited fields and updates the others', () => {
    const changedTrip = { ...trip, name: 'Remote name', notes: 'Remote notes' }

    expect(mergeTripFormValues(values, { ...values, notes: 'Ice', waypoints }, changedTrip)).toMatchObject({
      name: 'Remote name',
      notes: 'Ice',
      waypoints
    })
  })

  it('discards an edited return time when the trip has ended', () => {
    const editedValues = { ...values, plannedEnd: '2027-01-01T00:00:00.000Z' }

    expect(mergeTripFormValues(values, editedValues, { ...trip, status: 'completed' })).toEqual(values)
  })

  it('discards edited waypoints when the trip has started', () => {
    const mergedValues = mergeTripFormValues(values, { ...values, waypoints }, { ...trip, status: 'active' })

    expect(mergedValues.waypoints).toEqual(trip.waypoints)
  })
})
