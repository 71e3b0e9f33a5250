import { readFileSync } from 'node:fs'

import { expect, it } from 'vitest'

import { BOUNDARY_LINES } from '../boundaryLines'
import { listUndrawnNeighbours } from '../undrawnBoundaries'

it('BOUNDARY_LINES equals the lines of the chart', () => {
  const { features } = JSON.parse(
    readFileSync(new URL('../../../../chart/sources/boundaries.geojson', import.meta.url))
  )
  const [palkStrait, gulfOfMannar, bayOfBengal, extension, maldives, bangladesh] = features.map(
    feature => feature.geometry.coordinates
  )

  expect(features).toHaveLength(6)
  expect(BOUNDARY_LINES).toEqual({
    sri_lanka: [...bayOfBengal.reverse(), ...palkStrait.slice(1), ...gulfOfMannar.slice(1), ...extension.slice(1)],
    maldives,
    bangladesh
  })
})

it.each([
  ['gujarat', ['pakistan']],
  ['andaman', ['myanmar', 'thailand', 'indonesia']],
  ['nicobar', ['indonesia', 'thailand', 'myanmar']],
  ['kerala', []]
])('listUndrawnNeighbours of %s returns %j', (regionId, expected) => {
  expect(listUndrawnNeighbours(regionId)).toEqual(expected)
})
