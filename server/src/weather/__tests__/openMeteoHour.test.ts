import { describe, expect, it } from 'vitest'

import { buildHourlyForecast } from '../openMeteoHour'

const time = Date.parse('2027-01-08T04:00:00Z')

describe('buildHourlyForecast', () => {
  it('maps and rounds the weather variables', () => {
    const hour = buildHourlyForecast(time, {
      wind_speed_10m: 7.456,
      wind_direction_10m: 284,
      wind_gusts_10m: 9.84,
      precipitation: 1.26,
      pressure_msl: 1008.6,
      temperature_2m: 28.4
    })

    expect(hour).toMatchObject({
      time: '2027-01-08T04:00:00.000Z',
      windSpeedMps: 7.46,
      windDirDeg: 284,
      gustSpeedMps: 9.8,
      precipitationMm: 1.3,
      pressureHpa: 1009,
      temperatureC: 28
    })
  })

  it('maps and rounds the marine variables', () => {
    const marine = {
      wave_height: 1.44,
      wave_period: 7.65,
      wave_direction: 231,
      swell_wave_height: 0.98,
      sea_surface_temperature: 28.7,
      ocean_current_velocity: 0.5,
      ocean_current_direction: 158
    }

    expect(buildHourlyForecast(time, {}, marine)).toMatchObject({
      waveHeightM: 1.4,
      wavePeriodS: 8,
      waveDirDeg: 231,
      swellHeightM: 1,
      seaTemperatureC: 28.7,
      currentSpeedKn: 1,
      currentDirDeg: 158
    })
  })

  it('returns null for every absent variable', () => {
    const { time: _time, ...values } = buildHourlyForecast(time, {})

    expect(Object.values(values)).toEqual(Array(14).fill(null))
  })

  it('keeps a zero wind speed, precipitation and current', () => {
    const hour = buildHourlyForecast(time, { wind_speed_10m: 0, precipitation: 0 }, { ocean_current_velocity: 0 })

    expect(hour).toMatchObject({ windSpeedMps: 0, precipitationMm: 0, currentSpeedKn: 0 })
  })

  it('returns null for a negative wind speed', () => {
    expect(buildHourlyForecast(time, { wind_speed_10m: -999 }).windSpeedMps).toBeNull()
  })

  it.each([
    [10.799, 10.79, 10.7],
    [10.8, 10.8, 10.8],
    [10.801, 10.8, 10.8]
  ])('rounds %d m/s without crossing the strong-wind threshold', (speedMps, windSpeedMps, gustSpeedMps) => {
    const hour = buildHourlyForecast(time, { wind_speed_10m: speedMps, wind_gusts_10m: speedMps })

    expect(hour).toMatchObject({ windSpeedMps, gustSpeedMps })
  })

  it('returns null waves for a zero height with a zero period', () => {
    const hour = buildHourlyForecast(
      time,
      {},
      { wave_height: 0, wave_period: 0, wave_direction: 0, swell_wave_height: 0 }
    )

    expect(hour).toMatchObject({ waveHeightM: null, wavePeriodS: null, waveDirDeg: null, swellHeightM: null })
  })

  it('keeps a zero wave height that has a period', () => {
    expect(buildHourlyForecast(time, {}, { wave_height: 0, wave_period: 2 }).waveHeightM).toBe(0)
  })

  it.each([
    [0, 'clear'],
    [2, 'partly_cloudy'],
    [3, 'cloudy'],
    [45, 'fog'],
    [53, 'drizzle'],
    [63, 'rain'],
    [65, 'heavy_rain'],
    [80, 'rain'],
    [82, 'heavy_rain'],
    [95, 'thunderstorm'],
    [97, 'thunderstorm'],
    [4, null],
    [120, null]
  ])('maps weather code %i to %s', (weatherCode, expectedSymbol) => {
    expect(buildHourlyForecast(time, { weather_code: weatherCode }).symbol).toBe(expectedSymbol)
  })
})
