import { describe, expect, it } from 'vitest'

import { findRouteAdvisories } from '../routeAdvisories'
import { buildLine, buildRectangle } from './geometryBuilders'

// 0.0449° of latitude is 4.99 km, and 0.0451° is 5.01 km.
const waypoints = [
  { lat: 10, lon: 75 },
  { lat: 10, lon: 76 }
]

function buildPoint(lon, lat) {
  return { type: 'Point', coordinates: [lon, lat] }
}

describe('findRouteAdvisories', () => {
  it.each([
    ['a point 4.99 km from a waypoint', buildPoint(76, 10.0449)],
    ['a line that passes 4.99 km from a waypoint', buildLine([75.5, 10.0449], [76.5, 10.0449])],
    ['a line that is also crossed', buildLine([75.99, 9], [75.99, 11])],
    ['a polygon that contains a waypoint', buildRectangle(75.9, 9.9, 76.1, 10.1)]
  ])('lists %s as along the route', (_description, geometry) => {
    expect(findRouteAdvisories(waypoints, [{ geometry }])).toEqual({ alongRoute: [{ geometry }], crossed: [] })
  })

  it.each([
    ['a line between the waypoints', buildLine([75.5, 9.9], [75.5, 10.1])],
    ['a line that overlaps the leg', buildLine([75.4, 10], [75.6, 10])],
    ['a polygon between the waypoints', buildRectangle(75.4, 9.9, 75.6, 10.1)],
    ['a point 4.99 km from the leg', buildPoint(75.5, 10.0449)]
  ])('lists %s as crossed', (_description, geometry) => {
    expect(findRouteAdvisories(waypoints, [{ geometry }])).toEqual({ alongRoute: [], crossed: [{ geometry }] })
  })

  it.each([
    ['a point 5.01 km from a waypoint', buildPoint(76, 10.0451)],
    ['a polygon 1 km from a waypoint', buildRectangle(76.01, 9.9, 76.2, 10.1)],
    ['a line that ends before the leg', buildLine([75.5, 9.9], [75.5, 9.99])],
    ['a collinear line past the last waypoint', buildLine([76.05, 10], [76.5, 10])],
    ['an advisory without geometry', null]
  ])('omits %s', (_description, geometry) => {
    expect(findRouteAdvisories(waypoints, [{ geometry }])).toEqual({ alongRoute: [], crossed: [] })
  })

  it('finds a point 4.997 km east of a waypoint at the northern edge of the chart area', () => {
    const { alongRoute } = findRouteAdvisories([{ lat: 26, lon: 66 }], [{ geometry: buildPoint(66.05, 26) }])

    expect(alongRoute).toHaveLength(1)
  })
})
