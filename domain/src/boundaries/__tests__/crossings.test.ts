import { describe, expect, it } from 'vitest'

import { buildLine, buildRectangle } from '../../trips/__tests__/geometryBuilders'
import { findNeighbourOverlap, listBoundaryLegs } from '../crossings'

describe('listBoundaryLegs', () => {
  const rameswaram = { lat: 9.28, lon: 79.31 }
  const palkBay = { lat: 9.4, lon: 79.45 }

  it('returns no leg for a route that stays west of the line', () => {
    expect(listBoundaryLegs([rameswaram, palkBay, palkBay, rameswaram])).toEqual([])
  })

  it('distinguishes the legs that cross the line from a leg beyond it', () => {
    const waypoints = [rameswaram, palkBay, { lat: 9.4, lon: 79.6 }, { lat: 9.3, lon: 79.7 }, rameswaram]

    expect(listBoundaryLegs(waypoints)).toEqual([
      { legIndex: 1, neighbour: 'sri_lanka', relation: 'crosses' },
      { legIndex: 2, neighbour: 'sri_lanka', relation: 'beyond' },
      { legIndex: 3, neighbour: 'sri_lanka', relation: 'crosses' }
    ])
  })

  it('finds a leg that crosses a bend although neither waypoint is beyond the line', () => {
    expect(listBoundaryLegs([palkBay, { lat: 9.9, lon: 79.45 }])).toEqual([
      { legIndex: 0, neighbour: 'sri_lanka', relation: 'crosses' }
    ])
  })
})

describe('findNeighbourOverlap', () => {
  it.each([
    ['a point beyond the line', { type: 'Point', coordinates: [73, 7.5] }, 'maldives'],
    ['a line with one end beyond the line', buildLine([79.4, 9.3], [79.6, 9.3]), 'sri_lanka'],
    ['a polygon that contains only a bend', buildRectangle(79.3, 9.5, 79.4, 9.8), 'sri_lanka'],
    ['a polygon that encloses a whole line', buildRectangle(87, 17, 94, 24), 'bangladesh'],
    ['a line west of the line', buildLine([79.3, 9.3], [79.5, 9.3]), null],
    ['a polygon around the Andaman Islands', buildRectangle(91.7, 10, 94.6, 14), null]
  ])('identifies %s', (_description, geometry, expected) => {
    expect(findNeighbourOverlap(geometry)).toBe(expected)
  })
})
