import { describe, expect, it } from 'vitest'

import { listSelectableStations, rankTideStations } from '../stationSelection'

const origin = { lat: 10, lon: 76 }
const stations = [
  { id: '151 km', lat: 11.36, lon: 76, region: 'kerala', lastEventTime: '2027-03-01T00:00:00Z' },
  { id: '149 km', lat: 8.66, lon: 76, region: 'south-tamil-nadu', lastEventTime: '2027-03-01T00:00:00Z' },
  { id: '11 km', lat: 10.1, lon: 76, region: 'kerala', lastEventTime: '2027-02-01T00:00:00Z' }
]

describe('rankTideStations', () => {
  function rankIds(regionId, date = '2027-01-08') {
    return rankTideStations(stations, { origin, regionId }, Date.parse(date)).map(station => station.id)
  }

  it('returns the stations within 150 km, nearest first', () => {
    expect(rankIds(null)).toEqual(['11 km', '149 km'])
  })

  it('returns the stations of regionId at any distance', () => {
    expect(rankIds('kerala')).toEqual(['11 km', '151 km'])
  })

  it('puts a station last after its table has ended', () => {
    expect(rankIds(null, '2027-02-02')).toEqual(['149 km', '11 km'])
  })
})

describe('listSelectableStations', () => {
  it.each([
    [null, ['11 km', '149 km', '151 km']],
    ['kerala', ['11 km', '151 km']],
    ['goa', ['11 km', '149 km', '151 km']]
  ])('for regionId %s returns %j', (regionId, expectedIds) => {
    expect(listSelectableStations(stations, { origin, regionId }).map(station => station.id)).toEqual(expectedIds)
  })
})
