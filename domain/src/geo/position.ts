import { z } from 'zod'

export const latitudeSchema = z.number().min(-90).max(90)
export const longitudeSchema = z.number().min(-180).max(180)

/** WGS 84 decimal degrees. */
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema })
export type Position = z.infer<typeof positionSchema>

/** GeoJSON order. */
export type Coordinate = [lon: number, lat: number]

export function toCoordinate({ lat, lon }: Position): Coordinate {
  return [lon, lat]
}

export function toPosition([lon, lat]: Coordinate): Position {
  return { lat, lon }
}
