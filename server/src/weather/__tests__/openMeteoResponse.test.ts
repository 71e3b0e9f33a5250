import { describe, expect, it } from 'vitest'
import { ZodError } from 'zod'

import { buildOpenMeteoBody } from '../../__tests__/support/openMeteoServer'
import { parseOpenMeteoResponse } from '../openMeteoResponse'

function parseFirstHour(body) {
  return [...parseOpenMeteoResponse(body).values()][0]
}

describe('parseOpenMeteoResponse', () => {
  it.each([
    [10.8, 'm/s', 10.8],
    [36, 'km/h', 10],
    [20, 'kn', 10.2889],
    [25, 'mp/h', 11.176],
    [86, '°F', 30],
    [0.5, 'inch', 12.7],
    [10, 'ft', 3.048]
  ])('converts %d %s to %d', (value, unit, expected) => {
    expect(parseFirstHour(buildOpenMeteoBody({ variable: [unit, value] })).variable).toBeCloseTo(expected, 4)
  })

  it.each([
    ['a null value', ['m/s', null]],
    ['a value in an unknown unit', ['bft', 6]]
  ])('omits %s', (_description, variable) => {
    expect(parseFirstHour(buildOpenMeteoBody({ variable })).variable).toBeUndefined()
  })

  it('omits a variable with fewer values than times', () => {
    const body = buildOpenMeteoBody({ wind_speed_10m: ['m/s', 5, 6], wind_gusts_10m: ['m/s', 9] })

    expect(parseFirstHour(body)).toEqual({ wind_speed_10m: 5 })
  })

  it.each([
    [0, '2027-01-08T04:00:00Z'],
    [19_800, '2027-01-07T22:30:00Z'],
    [-18_000, '2027-01-08T09:00:00Z']
  ])('reads 04:00 with utc_offset_seconds %i as %s', (utcOffsetSeconds, expectedTime) => {
    const body = buildOpenMeteoBody({ variable: ['m', 1] }, { firstTime: '2027-01-08T04:00', utcOffsetSeconds })

    expect([...parseOpenMeteoResponse(body).keys()]).toEqual([Date.parse(expectedTime)])
  })

  it.each([
    ['no hourly_units', { hourly_units: undefined }],
    ['no utc_offset_seconds', { utc_offset_seconds: undefined }],
    ['an invalid time', { hourly: { time: ['tomorrow'], variable: [1] } }],
    ['a string value', { hourly: { time: ['2027-01-08T04:00'], variable: ['1'] } }]
  ])('rejects a body with %s', (_description, overrides) => {
    const body = { ...buildOpenMeteoBody({ variable: ['m', 1] }), ...overrides }

    expect(() => parseOpenMeteoResponse(body)).toThrow(ZodError)
  })
})
