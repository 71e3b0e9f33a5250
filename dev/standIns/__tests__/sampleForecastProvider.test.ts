import { REGION_IDS, REGIONS } from '@chakara/domain/regions/regions'
import { formatIstTime } from '@chakara/domain/time/ist'
import { buildDailyForecasts } from '@chakara/domain/weather/dailyForecast'
import { isStrongWind } from '@chakara/domain/weather/thresholds'
import { describe, expect, it } from 'vitest'

import { buildSampleHourlyForecasts, createSampleForecastProvider } from '../sampleForecastProvider'

const fetchedAt = Date.parse('2027-01-08T03:06:00+05:30')
const keralaHours = buildSampleHourlyForecasts(REGIONS.kerala.centre, fetchedAt)

describe('buildSampleHourlyForecasts', () => {
  it.each(REGION_IDS)('has strong wind from 14:30 to 17:30 in the first 48 hours off %s', regionId => {
    const hours = buildSampleHourlyForecasts(REGIONS[regionId].centre, fetchedAt).slice(0, 48)

    const strongWindHours = hours.filter(hour => isStrongWind(hour.windSpeedMps))

    expect(strongWindHours.map(hour => formatIstTime(hour.time))).toEqual(['14:30', '15:30', '16:30', '17:30'])
  })

  it('has one thunderstorm hour', () => {
    expect(keralaHours.filter(hour => hour.symbol === 'thunderstorm')).toMatchObject([
      { time: '2027-01-08T11:00:00.000Z', precipitationMm: 4.2 }
    ])
  })

  it('has strong wind on the first and sixth of 7 days', () => {
    const strongWindFlags = buildDailyForecasts(keralaHours).map(day => isStrongWind(day.windSpeedMps))

    expect(strongWindFlags).toEqual([true, false, false, false, false, true, false])
  })

  it('varies with the position', () => {
    expect(buildSampleHourlyForecasts(REGIONS.goa.centre, fetchedAt)).not.toEqual(keralaHours)
  })
})

describe('createSampleForecastProvider', () => {
  it('labels its source as sample data', async () => {
    const forecast = await createSampleForecastProvider(() => fetchedAt).fetchForecast(REGIONS.kerala.centre)

    expect(forecast).toMatchObject({ source: 'Sample data', hourly: keralaHours })
  })
})
