import { describe, expect, it } from 'vitest'

import { calculateCourseToGeometry } from '../nearestPoint'

const origin = { lat: 10, lon: 76 }

describe('calculateCourseToGeometry', () => {
  it('returns the haversine distance to a point', () => {
    const course = calculateCourseToGeometry(origin, { type: 'Point', coordinates: [76.1, 10] })

    expect(course.distanceKm).toBeCloseTo(10.9506, 4)
  })

  it('measures to a position between two vertices of a line', () => {
    // prettier-ignore
    const course = calculateCourseToGeometry(origin, { type: 'LineString', coordinates: [[75.9, 9], [75.9, 11]] })

    expect(course.position).toEqual({ lat: 10, lon: 75.9 })
    expect(course.bearingDeg).toBeCloseTo(270, 1)
  })

  it('returns distance 0 inside a polygon', () => {
    // prettier-ignore
    const ring = [[75, 9], [77, 9], [76, 11], [75, 9]]

    expect(calculateCourseToGeometry(origin, { type: 'Polygon', coordinates: [ring] }).distanceKm).toBe(0)
  })
})
