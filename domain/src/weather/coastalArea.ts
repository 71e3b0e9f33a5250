import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'

import { isInsideChartArea } from '../geo/bounds'
import { type Coordinate, type Position, toCoordinate } from '../geo/position'

/** A coarse outline of the mainland, drawn 50 to 100 km inland. */
// prettier-ignore
const INLAND_RING: Coordinate[] = [
  [77.5, 9.5], [76.7, 11], [75.6, 13], [74.7, 15.5], [73.7, 18.5], [73.7, 21], [73.4, 22.8], [71.5, 22.9], [71, 24.3],
  [68, 25.5], [68, 26], [96, 26], [96, 23.5], [88, 23.2], [86.2, 21.8], [85, 20.5], [82.5, 18.5], [80, 16.8],
  [79.3, 15], [79.3, 13], [78.8, 11.2], [78.1, 9.8], [77.5, 9.5]
]

/** True on India's coast and at sea anywhere in the chart area, and false far inland or abroad. */
export function isCoastalPosition(position: Position): boolean {
  return (
    isInsideChartArea(position) &&
    !booleanPointInPolygon(toCoordinate(position), { type: 'Polygon', coordinates: [INLAND_RING] })
  )
}
