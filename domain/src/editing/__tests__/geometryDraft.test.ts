import { describe, expect, it } from 'vitest'

import { toPosition } from '../../geo/position'
import { buildLine, buildRectangle } from '../../trips/__tests__/geometryBuilders'
import { appendVertex, buildDraftGeometry, changeDraftType, findGeometryError, toGeometryDraft } from '../geometryDraft'

function buildDraft(type, ...coordinates) {
  return { type, vertices: coordinates.map(toPosition), holes: [] }
}

describe('buildDraftGeometry', () => {
  const rings = [buildRectangle(75, 10, 76, 11), buildRectangle(75.2, 10.2, 75.4, 10.4)].flatMap(
    polygon => polygon.coordinates
  )

  it.each([
    { type: 'Point', coordinates: [75.123456789, 10] },
    buildLine([75, 10], [75.1, 10.2]),
    { type: 'Polygon', coordinates: rings }
  ])('reverses toGeometryDraft for a $type', geometry => {
    expect(buildDraftGeometry(toGeometryDraft(geometry))).toEqual(geometry)
  })

  it('closes a ring once when the closing position was typed', () => {
    const draft = buildDraft('Polygon', [75, 10], [76, 10], [76, 11], [75, 11], [75, 10])

    expect(buildDraftGeometry(draft)).toEqual(buildRectangle(75, 10, 76, 11))
  })
})

describe('findGeometryError', () => {
  it.each([
    ['too_few_vertices', buildDraft('Point')],
    ['too_few_vertices', buildDraft('LineString', [75, 10], [75, 10])],
    ['too_few_vertices', buildDraft('Polygon', [75, 10], [76, 10])],
    ['outside_chart', buildDraft('LineString', [75, 10], [10, 75])],
    ['self_crossing', buildDraft('Polygon', [75, 10], [76, 11], [76, 10], [75, 11])]
  ])('returns %s for case %#', (errorCode, draft) => {
    expect(findGeometryError(draft)).toBe(errorCode)
  })

  it('returns too_many_vertices for a line of 1001 vertices', () => {
    const coordinates = Array.from({ length: 1001 }, (_, index) => [75, 10 + index / 1000])

    expect(findGeometryError(buildDraft('LineString', ...coordinates))).toBe('too_many_vertices')
  })

  it('accepts a polygon with a vertex that was tapped twice', () => {
    expect(findGeometryError(buildDraft('Polygon', [75, 10], [76, 10], [76, 10], [76, 11]))).toBeNull()
  })
})

describe('a point draft', () => {
  it('replaces its vertex in appendVertex', () => {
    expect(appendVertex(buildDraft('Point', [75, 10]), { lat: 11, lon: 74 })).toEqual(buildDraft('Point', [74, 11]))
  })

  it('keeps the first vertex of a line in changeDraftType', () => {
    expect(changeDraftType(buildDraft('LineString', [75, 10], [74, 11]), 'Point')).toEqual(
      buildDraft('Point', [75, 10])
    )
  })
})
