import type { Geometry } from '@chakara/domain/geo/geometry'
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@chakara/domain/geo/greatCircle'
import type { Coordinate } from '@chakara/domain/geo/position'
import { LANDING_CENTRES, type LandingCentre } from '@chakara/domain/regions/landingCentres'
import type { RegionId } from '@chakara/domain/regions/regions'
import { roundCoordinate } from '@chakara/server/advisories/zones'

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE
const LINE_VERTEX_SPACING_KM = 2

/** A landing centre with the bearing from it to open water. */
export type SampleOrigin = LandingCentre & { seawardBearingDeg: number }

/** `depthPerKm` is the approximate increase in depth, in metres, per kilometre from the shore. */
export type SampleCoast = { depthPerKm: number; origins: [SampleOrigin, SampleOrigin, SampleOrigin] }

/** A position relative to a `SampleOrigin`. `alongshoreKm` is positive to the right when facing the sea. */
export type Offset = [offshoreKm: number, alongshoreKm: number]

function findOrigin(name: string, seawardBearingDeg: number): SampleOrigin {
  const landingCentres = Object.values(LANDING_CENTRES).flat()
  const centre = landingCentres.find(candidate => candidate.name.startsWith(name))
  if (!centre) throw new Error(`No landing centre name starts with "${name}"`)

  return { ...centre, seawardBearingDeg }
}

function buildCoast(depthPerKm: number, ...origins: SampleCoast['origins']): SampleCoast {
  return { depthPerKm, origins }
}

// prettier-ignore
export const SAMPLE_COASTS: Record<RegionId, SampleCoast> = {
  gujarat: buildCoast(1.5, findOrigin('Veraval', 215), findOrigin('Mangrol', 230), findOrigin('Porbandar', 230)),
  maharashtra: buildCoast(1, findOrigin('Sassoon Dock', 260), findOrigin('Versova', 275), findOrigin('Harnai', 255)),
  goa: buildCoast(1.4, findOrigin('Vasco', 245), findOrigin('Chapora', 250), findOrigin('Talpona', 255)),
  karnataka: buildCoast(1.3, findOrigin('Mangaluru', 255), findOrigin('Malpe', 260), findOrigin('Bhatkal', 255)),
  kerala: buildCoast(1.3, findOrigin('Kochi', 250), findOrigin('Munambam', 262), findOrigin('Ponnani', 240)),
  'south-tamil-nadu': buildCoast(2, findOrigin('Thoothukudi', 115), findOrigin('Chinnamuttom', 160), findOrigin('Colachel', 205)),
  'north-tamil-nadu': buildCoast(6, findOrigin('Kasimedu', 95), findOrigin('Puducherry', 105), findOrigin('Karaikal', 85)),
  'south-andhra-pradesh': buildCoast(3, findOrigin('Nizampatnam', 198), findOrigin('Juvvaladinne', 90), findOrigin('Machilipatnam', 150)),
  'north-andhra-pradesh': buildCoast(3, findOrigin('Visakhapatnam', 125), findOrigin('Kakinada', 100), findOrigin('Kalingapatnam', 130)),
  odisha: buildCoast(1.5, findOrigin('Paradip', 135), findOrigin('Astaranga', 145), findOrigin('Gopalpur', 130)),
  'west-bengal': buildCoast(0.4, findOrigin('Digha', 140), findOrigin('Frasergunj', 170), findOrigin('Frasergunj', 130)),
  andaman: buildCoast(20, findOrigin('Junglighat', 110), findOrigin('Havelock', 80), findOrigin('Rangat Bay', 65)),
  nicobar: buildCoast(25, findOrigin('Campbell Bay', 90), findOrigin('Kamorta', 80), findOrigin('Mus', 280)),
  lakshadweep: buildCoast(35, findOrigin('Kavaratti', 110), findOrigin('Andrott', 95), findOrigin('Minicoy', 0))
}

function toOffsetCoordinate(origin: SampleOrigin, [offshoreKm, alongshoreKm]: Offset): Coordinate {
  const bearing = origin.seawardBearingDeg * RADIANS_PER_DEGREE
  const eastKm = offshoreKm * Math.sin(bearing) + alongshoreKm * Math.cos(bearing)
  const northKm = offshoreKm * Math.cos(bearing) - alongshoreKm * Math.sin(bearing)
  const kmPerDegreeOfLongitude = KM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)

  return roundCoordinate([origin.lon + eastKm / kmPerDegreeOfLongitude, origin.lat + northKm / KM_PER_DEGREE])
}

export function buildPoint(origin: SampleOrigin, offset: Offset): Geometry {
  return { type: 'Point', coordinates: toOffsetCoordinate(origin, offset) }
}

/** Returns a sine curve parallel to the shore, centred on the offset. */
export function buildLine(origin: SampleOrigin, [offshoreKm, alongshoreKm]: Offset, lengthKm: number): Geometry {
  // Any value that differs between lines gives each one its own shape.
  const phase = origin.lat + offshoreKm
  const coordinates: Coordinate[] = []
  for (let distanceKm = -lengthKm / 2; distanceKm <= lengthKm / 2; distanceKm += LINE_VERTEX_SPACING_KM) {
    const deviationKm = 3 * Math.sin(phase + distanceKm / 5.5)
    coordinates.push(toOffsetCoordinate(origin, [offshoreKm + deviationKm, alongshoreKm + distanceKm]))
  }

  return { type: 'LineString', coordinates }
}

// prettier-ignore
const POLYGON_RING: Offset[] = [[-4, -7], [-5, 2], [-1, 8], [5, 6], [4, -5], [-4, -7]]

/** Returns an irregular pentagon of about 10 by 15 km, centred on the offset. */
export function buildPolygon(origin: SampleOrigin, [offshoreKm, alongshoreKm]: Offset): Geometry {
  const ring = POLYGON_RING.map(vertex =>
    toOffsetCoordinate(origin, [offshoreKm + vertex[0], alongshoreKm + vertex[1]])
  )

  return { type: 'Polygon', coordinates: [ring] }
}
