import { calculateBounds, isInsideBounds } from '@chakara/domain/geo/bounds'
import { calculateCourse } from '@chakara/domain/geo/nearestPoint'

import { listOverviewPositions } from '../overviewPositions'

const LANDING_CENTRE = { lat: 10, lon: 76 }

function listFramedLons(zoneLons) {
  const zones = zoneLons.map(lon => ({ course: calculateCourse(LANDING_CENTRE, { lat: 10, lon }) }))
  const bounds = calculateBounds(listOverviewPositions(LANDING_CENTRE, zones))

  return [LANDING_CENTRE.lon, ...zoneLons].filter(lon => isInsideBounds({ lat: 10, lon }, bounds))
}

describe('listOverviewPositions', () => {
  it('omits a zone that is much farther than the nearest', () => {
    expect(listFramedLons([75.7, 75.5, 74])).toEqual([76, 75.7, 75.5])
  })

  it('includes the nearest zone at any distance', () => {
    expect(listFramedLons([74])).toEqual([76, 74])
  })
})
