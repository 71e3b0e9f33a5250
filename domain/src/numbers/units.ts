export const UNIT_SYSTEMS = ['km', 'nm'] as const
export type UnitSystem = (typeof UNIT_SYSTEMS)[number]

export const KM_PER_NAUTICAL_MILE = 1.852
export const KMH_PER_MPS = 3.6

/** Returns kilometres for `km` and nautical miles for `nm`. */
export function convertDistance(distanceKm: number, units: UnitSystem): number {
  return units === 'km' ? distanceKm : distanceKm / KM_PER_NAUTICAL_MILE
}

/** Returns km/h for `km` and knots for `nm`. */
export function convertSpeed(speedMps: number, units: UnitSystem): number {
  return convertDistance(speedMps * KMH_PER_MPS, units)
}
