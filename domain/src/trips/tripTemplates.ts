import type { Advisory } from '../advisories/advisory'
import type { Geometry } from '../geo/geometry'
import { calculateCourseToGeometry } from '../geo/nearestPoint'
import { MAX_TRIP_NAME_LENGTH, MAX_WAYPOINT_LABEL_LENGTH, type Trip, type Waypoint } from '../records/trip'
import type { Vessel } from '../records/vessel'
import type { LandingCentre } from '../regions/landingCentres'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations'
import { getIstDate, getIstDayStart, type Timestamp, toEpochMs, toIsoString } from '../time/ist'
import { calculateRouteDistanceKm } from './route'
import type { PlannedTimes } from './routeForecast'

const DEFAULT_DEPARTURE_TIME_OF_DAY_MS = 4 * HOUR_MS
const DEFAULT_DURATION_MS = 9 * HOUR_MS
const FISHING_DURATION_MS = 4 * HOUR_MS
const TIME_STEP_MS = 30 * MINUTE_MS
/** 7 knots. */
const CRUISING_SPEED_KMH = 13

/** The initial values of a new trip. */
export type TripTemplate = PlannedTimes & Pick<Trip, 'name' | 'waypoints'>

function getIstTimeOfDayMs(timestamp: Timestamp): number {
  return toEpochMs(timestamp) - getIstDayStart(getIstDate(timestamp))
}

function findNextTimeOfDay(timeOfDayMs: number, earliestTime: number): number {
  return earliestTime + ((timeOfDayMs - getIstTimeOfDayMs(earliestTime) + DAY_MS) % DAY_MS)
}

function roundUpToTimeStep(durationMs: number): number {
  return Math.ceil(durationMs / TIME_STEP_MS) * TIME_STEP_MS
}

function buildPlannedTimes(startTime: number, durationMs: number): PlannedTimes {
  return { plannedStart: toIsoString(startTime), plannedEnd: toIsoString(startTime + durationMs) }
}

/** Also drops the first half of a surrogate pair that `maxLength` splits. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')
}

export function buildLandingWaypoint({ name, lat, lon }: LandingCentre): Waypoint {
  return { lat, lon, label: name }
}

export function buildBlankTemplate(name: string, currentTime: number): TripTemplate {
  const startTime = findNextTimeOfDay(DEFAULT_DEPARTURE_TIME_OF_DAY_MS, currentTime)

  return { name, waypoints: [], ...buildPlannedTimes(startTime, DEFAULT_DURATION_MS) }
}

/**
 * Returns a round trip to the nearest point of `zone`. It leaves at the next 04:00 IST, or on the next half hour when
 * the zone would expire before the boat arrived.
 */
export function buildZoneTemplate(
  zone: Pick<Advisory, 'title' | 'validFrom' | 'validTo'> & { geometry: Geometry },
  landingCentre: LandingCentre,
  currentTime: number
): TripTemplate {
  const { position, distanceKm } = calculateCourseToGeometry(landingCentre, zone.geometry)
  const passageDurationMs = (distanceKm / CRUISING_SPEED_KMH) * HOUR_MS
  const earliestTime = roundUpToTimeStep(Math.max(currentTime, toEpochMs(zone.validFrom)))
  const morningTime = findNextTimeOfDay(DEFAULT_DEPARTURE_TIME_OF_DAY_MS, earliestTime)
  const startTime = morningTime + passageDurationMs <= toEpochMs(zone.validTo) ? morningTime : earliestTime
  const landingWaypoint = buildLandingWaypoint(landingCentre)
  const zoneWaypoint = { ...position, label: truncateText(zone.title, MAX_WAYPOINT_LABEL_LENGTH) }

  return {
    name: truncateText(zone.title, MAX_TRIP_NAME_LENGTH),
    waypoints: [landingWaypoint, zoneWaypoint, landingWaypoint],
    ...buildPlannedTimes(startTime, roundUpToTimeStep(2 * passageDurationMs + FISHING_DURATION_MS))
  }
}

/** Keeps the name, the route, the time of day and the planned duration of `trip`. */
export function buildRepeatTemplate(trip: Trip, currentTime: number): TripTemplate {
  const startTime = findNextTimeOfDay(getIstTimeOfDayMs(trip.plannedStart), currentTime)
  const durationMs = toEpochMs(trip.plannedEnd) - toEpochMs(trip.plannedStart)

  return { name: trip.name, waypoints: trip.waypoints, ...buildPlannedTimes(startTime, durationMs) }
}

/** Returns the existing vessel that the latest of `trips` used, or else the only vessel. */
export function findDefaultVesselId(vessels: readonly Vessel[], trips: readonly Trip[]): string | null {
  if (vessels.length === 1) return vessels[0]!.id

  const [latestTrip] = trips
    .filter(trip => vessels.some(vessel => vessel.id === trip.vesselId))
    .sort((first, second) => (first.plannedStart < second.plannedStart ? 1 : -1))

  return latestTrip?.vesselId ?? null
}

/** The result is valid only once it has enough waypoints. */
export function buildDraftTrip(template: TripTemplate, fields: Pick<Trip, 'id' | 'updatedAt' | 'vesselId'>): Trip {
  return {
    ...template,
    ...fields,
    status: 'planned',
    distanceKm: calculateRouteDistanceKm(template.waypoints),
    actualStart: null,
    actualEnd: null,
    notes: null,
    fuelLitres: null,
    expensesInr: null,
    revenueInr: null
  }
}
