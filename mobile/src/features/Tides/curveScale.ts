import { findHeightRange } from '@chakara/domain/tides/tideCurve'

/** Converts times and tide heights to drawing coordinates. */
export type CurveScale = { getX: (time: number) => number; getY: (heightM: number) => number }

type CurveFrame = { startTime: number; endTime: number; width: number; top: number; bottom: number }

// Without a minimum, a neap tide of a few centimetres would fill the frame.
const MIN_HEIGHT_RANGE_M = 0.3

/** Centres the heights of `points` between `top` and `bottom`. */
export function createCurveScale(points: readonly { heightM: number }[], frame: CurveFrame): CurveScale {
  const { startTime, endTime, width, top, bottom } = frame
  const { minHeightM, maxHeightM } = findHeightRange(points)
  const pixelsPerMetre = (bottom - top) / Math.max(maxHeightM - minHeightM, MIN_HEIGHT_RANGE_M)

  return {
    getX: time => (width * (time - startTime)) / (endTime - startTime),
    getY: heightM => (top + bottom) / 2 - (heightM - (minHeightM + maxHeightM) / 2) * pixelsPerMetre
  }
}
