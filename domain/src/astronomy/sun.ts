import { getPosition, getTimes } from 'suncalc'

import type { Position } from '../geo/position'
import { getIstDayStart, IST_OFFSET_MINUTES, type Timestamp } from '../time/ist'

/** The apparent altitude of the sun's centre at the sunrise and sunset times of suncalc. */
const HORIZON_ALTITUDE_DEG = -0.35

/** Epoch times. */
export type SunTimes = { sunriseTime: number; sunsetTime: number }

export function isDaytime(timestamp: Timestamp, { lat, lon }: Position): boolean {
  return getPosition(new Date(timestamp), lat, lon).altitude > HORIZON_ALTITUDE_DEG
}

/** `date` is an IST date. Returns `null` during a polar day or night. */
export function calculateSunTimes(date: string, { lat, lon }: Position): SunTimes | null {
  const { sunrise, sunset } = getTimes(new Date(getIstDayStart(date)), lat, lon, 0, IST_OFFSET_MINUTES)

  return sunrise && sunset && { sunriseTime: sunrise.getTime(), sunsetTime: sunset.getTime() }
}
