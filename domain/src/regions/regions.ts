import { z } from 'zod'

import { type Bounds, calculateDistanceToBoundsKm, isInsideBounds } from '../geo/bounds'
import type { Position } from '../geo/position'

/** The 14 PFZ sectors of INCOIS, in the order of their sector numbers. */
export const REGION_IDS = [
  'gujarat',
  'maharashtra',
  'goa',
  'karnataka',
  'kerala',
  'south-tamil-nadu',
  'north-tamil-nadu',
  'south-andhra-pradesh',
  'north-andhra-pradesh',
  'odisha',
  'west-bengal',
  'andaman',
  'nicobar',
  'lakshadweep'
] as const

export const regionIdSchema = z.enum(REGION_IDS)
export type RegionId = z.infer<typeof regionIdSchema>

/** `centre` is at sea. `bounds` overlap between regions, include foreign waters and are not fishing limits. */
export type Region = { name: string; centre: Position; bounds: Bounds }

export const REGIONS: Record<RegionId, Region> = {
  gujarat: { name: 'Gujarat', centre: { lat: 21.15, lon: 69.85 }, bounds: [67.5, 19.6, 73.1, 23.9] },
  maharashtra: { name: 'Maharashtra', centre: { lat: 17.95, lon: 72.87 }, bounds: [70, 15.4, 73.8, 20.3] },
  goa: { name: 'Goa', centre: { lat: 15.3, lon: 73.65 }, bounds: [72.5, 14.7, 74.2, 15.9] },
  karnataka: { name: 'Karnataka', centre: { lat: 13.85, lon: 74.45 }, bounds: [72.8, 12.5, 75, 15] },
  kerala: { name: 'Kerala', centre: { lat: 10.45, lon: 75.91 }, bounds: [74, 7.5, 77.2, 12.9] },
  'south-tamil-nadu': { name: 'South Tamil Nadu', centre: { lat: 8.75, lon: 78.35 }, bounds: [76.8, 7, 79.7, 10.3] },
  'north-tamil-nadu': { name: 'North Tamil Nadu', centre: { lat: 11.85, lon: 79.96 }, bounds: [79.1, 10, 81.1, 13.7] },
  'south-andhra-pradesh': {
    name: 'South Andhra Pradesh',
    centre: { lat: 15.1, lon: 80.2 },
    bounds: [79.9, 13.4, 82.1, 16.5]
  },
  'north-andhra-pradesh': {
    name: 'North Andhra Pradesh',
    centre: { lat: 17.6, lon: 83.41 },
    bounds: [81.5, 15.8, 85.4, 19.2]
  },
  odisha: { name: 'Odisha', centre: { lat: 19.95, lon: 86.57 }, bounds: [84.6, 18.6, 88, 21.7] },
  'west-bengal': { name: 'West Bengal', centre: { lat: 21.42, lon: 88.25 }, bounds: [87.3, 20.4, 89.2, 22.4] },
  andaman: { name: 'Andaman', centre: { lat: 12.05, lon: 93.26 }, bounds: [91.7, 10, 94.6, 14] },
  nicobar: { name: 'Nicobar', centre: { lat: 8, lon: 93.75 }, bounds: [92.1, 6.3, 94.5, 10] },
  lakshadweep: { name: 'Lakshadweep', centre: { lat: 10.57, lon: 72.79 }, bounds: [71.2, 7.9, 74.3, 12.8] }
}

export function findRegionIdsAt(position: Position): RegionId[] {
  return REGION_IDS.filter(regionId => isInsideBounds(position, REGIONS[regionId].bounds))
}

const NEARBY_REGION_DISTANCE_KM = 100

/** Zones cross region borders, so lists and maps include every region whose bounds are within 100 km. */
export function findNearbyRegionIds(positions: readonly Position[]): RegionId[] {
  return REGION_IDS.filter(regionId =>
    positions.some(
      position => calculateDistanceToBoundsKm(position, REGIONS[regionId].bounds) <= NEARBY_REGION_DISTANCE_KM
    )
  )
}
