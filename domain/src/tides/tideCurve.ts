import { HOUR_MS, MINUTE_MS } from '../time/durations'
import { toEpochMs } from '../time/ist'
import type { TideEvent } from './tide'

/**
 * On diurnal days, the tables of India's ports have up to 16.5 hours between a high and a low. A missing pair of
 * semidiurnal events leaves about 18.6 hours.
 */
const MAX_EVENT_INTERVAL_MS = 17 * HOUR_MS
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS

export type TidePoint = { time: number; heightM: number }
export type TideState = { heightM: number; trend: 'rising' | 'falling'; nextEvent: TideEvent }

/** False for a gap in the table, across which the water level is unknown. */
export function areEventsContinuous(previous: TideEvent, next: TideEvent): boolean {
  const [low, high] = next.kind === 'high' ? [previous, next] : [next, previous]

  return (
    previous.kind !== next.kind &&
    previous.datum === next.datum &&
    low.heightM <= high.heightM &&
    toEpochMs(next.time) - toEpochMs(previous.time) <= MAX_EVENT_INTERVAL_MS
  )
}

/** Cosine interpolation, which the navigator's rule of twelfths approximates. */
function interpolateHeightM(previous: TideEvent, next: TideEvent, time: number): number {
  const previousTime = toEpochMs(previous.time)
  const progress = (time - previousTime) / (toEpochMs(next.time) - previousTime)

  return previous.heightM + ((next.heightM - previous.heightM) * (1 - Math.cos(Math.PI * progress))) / 2
}

/** `events` are in time order. Returns `null` in a gap and outside the table. */
export function calculateTideState(events: readonly TideEvent[], time: number): TideState | null {
  const nextIndex = events.findIndex(event => toEpochMs(event.time) > time)
  const previous = events[nextIndex - 1]
  const next = events[nextIndex]
  if (!previous || !next || !areEventsContinuous(previous, next)) return null

  return {
    heightM: interpolateHeightM(previous, next, time),
    trend: next.kind === 'high' ? 'rising' : 'falling',
    nextEvent: next
  }
}

/** Returns the curve from `startTime` to `endTime` as one list of points per segment between gaps. */
export function buildTideCurve(events: readonly TideEvent[], startTime: number, endTime: number): TidePoint[][] {
  const segments: TidePoint[][] = []
  for (const [index, next] of events.entries()) {
    const previous = events[index - 1]
    if (!previous) continue

    const firstTime = Math.max(startTime, toEpochMs(previous.time))
    const lastTime = Math.min(endTime, toEpochMs(next.time))
    if (firstTime >= lastTime || !areEventsContinuous(previous, next)) continue

    const pointCount = Math.ceil((lastTime - firstTime) / SAMPLE_INTERVAL_MS) + 1
    const points = Array.from({ length: pointCount }, (_, pointIndex) => {
      const time = Math.min(lastTime, firstTime + pointIndex * SAMPLE_INTERVAL_MS)

      return { time, heightM: interpolateHeightM(previous, next, time) }
    })
    const lastSegment = segments.at(-1)
    if (lastSegment?.at(-1)?.time === firstTime) lastSegment.push(...points.slice(1))
    else segments.push(points)
  }

  return segments
}

/** `points` must not be empty. */
export function findHeightRange(points: readonly { heightM: number }[]): { minHeightM: number; maxHeightM: number } {
  const heightsM = points.map(point => point.heightM)

  return { minHeightM: Math.min(...heightsM), maxHeightM: Math.max(...heightsM) }
}
