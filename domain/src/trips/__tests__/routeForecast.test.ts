import { describe, expect, it } from 'vitest'

import { getForecastAvailability, summarizeRouteForecast } from '../routeForecast'

const CURRENT_TIME = Date.parse('2027-01-08T00:00:00Z')
const TIMES = { plannedStart: '2027-01-08T01:00:00.000Z', plannedEnd: '2027-01-08T03:00:00.000Z' }
const CELL = { lat: 10, lon: 76 }

/** The wind speeds are those of consecutive hours from 00:00 UTC. */
function buildCellForecast(windSpeedsMps, hourOverrides = {}, forecastOverrides = {}) {
  const hourly = windSpeedsMps.map((windSpeedMps, index) => ({
    time: `2027-01-08T0${index}:00:00.000Z`,
    windSpeedMps,
    gustSpeedMps: 9,
    waveHeightM: 1,
    symbol: 'clear',
    ...hourOverrides
  }))
  const forecast = { ...CELL, source: 'Test', fetchedAt: '2027-01-08T00:00:00.000Z', series: { hourly } }

  return { cell: CELL, forecast: { ...forecast, ...forecastOverrides } }
}

const summarizeCells = (...cellForecasts) => summarizeRouteForecast(cellForecasts, TIMES, CURRENT_TIME)

describe('summarizeRouteForecast', () => {
  it('returns the highest wind of any cell with its time', () => {
    const summary = summarizeCells(buildCellForecast([5, 6, 7, 5]), buildCellForecast([5, 5, 12, 5]))

    expect(summary.windSpeedMps).toEqual({ value: 12, time: '2027-01-08T02:00:00.000Z' })
  })

  it('returns the earliest time of equal maxima', () => {
    const summary = summarizeCells(buildCellForecast([5, 5, 5, 12]), buildCellForecast([5, 12, 5, 5]))

    expect(summary.windSpeedMps.time).toBe('2027-01-08T01:00:00.000Z')
  })

  it('ignores the hours before the departure and after the return', () => {
    expect(summarizeCells(buildCellForecast([20, 5, 6, 5, 20])).windSpeedMps.value).toBe(6)
  })

  it('ignores the hours that have passed', () => {
    const summary = summarizeRouteForecast(
      [buildCellForecast([5, 20, 6, 5])],
      TIMES,
      Date.parse('2027-01-08T02:00:00Z')
    )

    expect(summary.windSpeedMps.value).toBe(6)
  })

  it('uses the surrounding hours for a trip within one hour', () => {
    const times = { plannedStart: '2027-01-08T01:10:00.000Z', plannedEnd: '2027-01-08T01:50:00.000Z' }

    expect(summarizeRouteForecast([buildCellForecast([20, 5, 7, 20])], times, CURRENT_TIME).windSpeedMps.value).toBe(7)
  })

  it('reports no limitation for a complete forecast', () => {
    expect(summarizeCells(buildCellForecast([5, 5, 5, 5]))).toMatchObject({
      isRouteIncomplete: false,
      isWindIncomplete: false,
      areWavesIncomplete: false,
      coverageEnd: null,
      offsetKm: null
    })
  })

  it('reports a cell without a forecast', () => {
    expect(summarizeCells(buildCellForecast([5, 5, 5, 5]), { cell: CELL, forecast: null }).isRouteIncomplete).toBe(true)
  })

  it('reports the end of the shortest forecast', () => {
    const summary = summarizeCells(buildCellForecast([5, 5, 5, 5]), buildCellForecast([5, 5, 5]))

    expect(summary.coverageEnd).toBe(Date.parse('2027-01-08T02:00:00Z'))
  })

  it('reports an hour without wind', () => {
    expect(summarizeCells(buildCellForecast([5, 5, null, 5])).isWindIncomplete).toBe(true)
  })

  it('returns null, not 0, for missing waves', () => {
    const summary = summarizeCells(buildCellForecast([5, 5, 5, 5], { waveHeightM: null }))

    expect(summary).toMatchObject({ waveHeightM: null, areWavesIncomplete: true })
  })

  it('reports the distance to a forecast of another cell', () => {
    expect(summarizeCells(buildCellForecast([5, 5, 5, 5], {}, { lat: 10.5 })).offsetKm).toBeCloseTo(55.6, 1)
  })

  it('returns fetchedAt of the oldest forecast', () => {
    const oldForecast = buildCellForecast([5, 5, 5, 5], {}, { fetchedAt: '2027-01-05T00:00:00.000Z' })

    expect(summarizeCells(buildCellForecast([5, 5, 5, 5]), oldForecast).fetchedAt).toBe(Date.parse('2027-01-05'))
  })

  it('returns null when every forecast ends before the departure', () => {
    expect(summarizeCells(buildCellForecast([5]))).toBeNull()
  })
})

describe('getForecastAvailability', () => {
  it.each([
    ['period_ended', '2027-01-07T04:00+05:30', '2027-01-07T13:00+05:30'],
    ['period_reversed', '2027-01-09T04:00+05:30', '2027-01-09T01:00+05:30'],
    ['available', '2027-01-14T04:00+05:30', '2027-01-20T13:00+05:30'],
    ['beyond_range', '2027-01-15T04:00+05:30', '2027-01-15T13:00+05:30']
  ])('returns %s on 8 January for %s to %s', (expected, plannedStart, plannedEnd) => {
    expect(getForecastAvailability({ plannedStart, plannedEnd }, CURRENT_TIME)).toBe(expected)
  })
})
