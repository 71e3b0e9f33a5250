import { readFileSync } from 'node:fs'

import { describe, expect, it } from 'vitest'

import { toPosition } from '../../geo/position'
import { LANDING_CENTRES } from '../../regions/landingCentres'
import { BOUNDARY_LINES } from '../boundaryLines'
import { findNearestBoundary } from '../proximity'

function isBeyond(position) {
  return findNearestBoundary(position).isBeyond
}

/** Returns one position for each inner vertex, about 50 m to the left (side 1) or right (side -1) of the line. */
function listOffsetPositions(line, side) {
  return line.slice(1, -1).map(([lon, lat], index) => {
    const [previous, next] = [line[index], line[index + 2]]
    const angle = Math.atan2(next[1] - previous[1], next[0] - previous[0]) + (side * Math.PI) / 2

    return { lat: lat + 0.0005 * Math.sin(angle), lon: lon + 0.0005 * Math.cos(angle) }
  })
}

describe('findNearestBoundary', () => {
  it('measures 2 minutes of longitude to the meridian 79° 32′ E at Adam’s Bridge', () => {
    expect(findNearestBoundary({ lat: 9.15, lon: 79.5 })).toMatchObject({
      neighbour: 'sri_lanka',
      distanceKm: expect.closeTo(3.659, 3),
      bearingDeg: expect.closeTo(90, 1),
      isBeyond: false
    })
  })

  it('measures to the last vertex from a position past the end of a line', () => {
    expect(findNearestBoundary({ lat: 17.306302, lon: 89.36136 })).toMatchObject({
      neighbour: 'bangladesh',
      distanceKm: expect.closeTo(111.195, 3)
    })
  })

  it.each([
    ['Jaffna', 9.66, 80.02, 'sri_lanka'],
    ['Katchatheevu', 9.387, 79.525, 'sri_lanka'],
    ['Colombo', 6.93, 79.84, 'sri_lanka'],
    ['Trincomalee', 8.57, 81.23, 'sri_lanka'],
    ['the sea south of the eastern end', 11.4, 83.36, 'sri_lanka'],
    ['the sea east of the trijunction', 4.784, 77.04, 'sri_lanka'],
    ['the sea south of the trijunction', 4.77, 77.027778, 'sri_lanka'],
    ['the sea west of the trijunction', 4.784, 77.02, 'maldives'],
    ['Malé', 4.18, 73.51, 'maldives'],
    ['the sea south of the western end', 8.05, 70.26, 'maldives'],
    ['Chittagong', 22.33, 91.83, 'bangladesh'],
    ['the estuary east of the northern end', 21.66, 89.2, 'bangladesh'],
    ['the sea east of the southern end', 18.35, 89.38, 'bangladesh']
  ])('classifies %s as beyond the line', (_name, lat, lon, neighbour) => {
    expect(findNearestBoundary({ lat, lon })).toMatchObject({ neighbour, isBeyond: true })
  })

  it.each([
    ['Dhanushkodi', 9.15, 79.45],
    ['the sea south of Minicoy', 7.8, 73.05],
    ['the sea north of the trijunction', 4.8, 77.027],
    ['the sea past the eastern end', 11.4, 84],
    ['the sea past the western end', 8.1, 69.9],
    ['the sea past the southern end', 17.5, 89.5],
    ['the Indian Sundarbans', 21.9, 89.02],
    ['Sabroom in Tripura', 23, 91.72]
  ])('does not classify %s as beyond a line', (_name, lat, lon) => {
    expect(isBeyond({ lat, lon })).toBe(false)
  })

  it('classifies none of the 94 landing centres as beyond a line', () => {
    expect(Object.values(LANDING_CENTRES).flat().map(isBeyond)).toEqual(Array(94).fill(false))
  })

  it('classifies a town of the chart as beyond a line exactly when it is in Sri Lanka, the Maldives or Bangladesh', () => {
    const { features } = JSON.parse(readFileSync(new URL('../../../../chart/sources/places.geojson', import.meta.url)))

    expect(features.filter(town => isBeyond(toPosition(town.geometry.coordinates)))).toEqual(
      features.filter(town => ['LK', 'MV', 'BD'].includes(town.properties.country))
    )
  })

  it('classifies no position from 3° to 16° N and 88° to 96° E, around Andaman and Nicobar, as beyond a line', () => {
    const positions = []
    for (let lat = 3; lat <= 16; lat += 0.5) for (let lon = 88; lon <= 96; lon += 0.5) positions.push({ lat, lon })

    expect(positions.filter(isBeyond)).toEqual([])
  })

  // India is on the right of each line. The vertices include every bend and every joint between treaty segments.
  describe.each(Object.entries(BOUNDARY_LINES))('50 m from each vertex of the %s line', (_neighbour, line) => {
    it('is beyond on the left', () => {
      expect(listOffsetPositions(line, 1).filter(position => !isBeyond(position))).toEqual([])
    })

    it('is not beyond on the right', () => {
      expect(listOffsetPositions(line, -1).filter(isBeyond)).toEqual([])
    })
  })
})
