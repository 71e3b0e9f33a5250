import type { CatchInput } from '@chakara/domain/records/catch'
import { type Collection, COLLECTIONS, type RecordContent } from '@chakara/domain/records/collections'
import type { Mutation } from '@chakara/domain/records/syncProtocol'
import type { TripInput, TripStatus } from '@chakara/domain/records/trip'
import type { VesselInput } from '@chakara/domain/records/vessel'
import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { addDays, getIstDate, getIstDayStart, toIsoString } from '@chakara/domain/time/ist'
import { calculateRouteDistanceKm } from '@chakara/domain/trips/route'
import { applyMutations } from '@chakara/server/records/mutations'
import { runUserTransaction } from '@chakara/server/records/userTransaction'
import type { Pool } from 'pg'

const VESSELS: VesselInput[] = [
  {
    name: 'Sea Star',
    registrationNo: 'IND-KL-04-MM-1482',
    lengthM: 14.5,
    engineHp: 110,
    gearType: 'gillnet',
    crewCount: 6
  },
  {
    name: 'St. Antony',
    registrationNo: 'IND-KL-04-MO-2317',
    lengthM: 9.6,
    engineHp: 25,
    gearType: 'line',
    crewCount: 3
  }
]

const MUNAMBAM = { lat: 10.182, lon: 76.172, label: 'Munambam' }

/** Each route starts and ends at Munambam. */
const ROUTES = {
  'Off Vypin': {
    vesselIndex: 0,
    waypoints: [
      { lat: 10.16, lon: 75.99 },
      { lat: 10.07, lon: 76.03 }
    ]
  },
  'Fort Kochi': {
    vesselIndex: 1,
    waypoints: [
      { lat: 10.03, lon: 76.01 },
      { lat: 9.89, lon: 76.08 }
    ]
  },
  'Chavakkad line': {
    vesselIndex: 0,
    waypoints: [
      { lat: 10.4, lon: 75.85 },
      { lat: 10.53, lon: 75.81 }
    ]
  }
}

const SPECIES = {
  mackerel: { name: 'Indian mackerel', priceInrPerKg: 140 },
  sardine: { name: 'Oil sardine', priceInrPerKg: 90 },
  seerFish: { name: 'Seer fish', priceInrPerKg: 650 },
  prawn: { name: 'Prawn', priceInrPerKg: 280 },
  squid: { name: 'Squid', priceInrPerKg: 320 }
}

const FUEL_LITRES_PER_KM = 0.9
const FUEL_PRICE_INR_PER_LITRE = 95
const ICE_AND_FOOD_INR = 1800

type SampleTrip = {
  name: keyof typeof ROUTES
  /** Days after today. */
  dayOffset: number
  status?: TripStatus
  notes?: string
  weightsKg?: Partial<Record<keyof typeof SPECIES, number>>
}

const SAMPLE_TRIPS: SampleTrip[] = [
  { name: 'Chavakkad line', dayOffset: 1, status: 'planned', notes: 'Take 12 blocks of ice.' },
  { name: 'Off Vypin', dayOffset: -1, weightsKg: { sardine: 66, mackerel: 120 } },
  { name: 'Fort Kochi', dayOffset: -3, weightsKg: { seerFish: 12.5, squid: 23.5, mackerel: 58 } },
  { name: 'Off Vypin', dayOffset: -5, weightsKg: { prawn: 18, sardine: 87, mackerel: 135 } },
  { name: 'Chavakkad line', dayOffset: -9, status: 'cancelled', notes: 'High waves at the harbour mouth.' },
  { name: 'Chavakkad line', dayOffset: -16, weightsKg: { mackerel: 210, seerFish: 21 } },
  { name: 'Off Vypin', dayOffset: -27, weightsKg: { sardine: 245, prawn: 14 } },
  { name: 'Fort Kochi', dayOffset: -38, weightsKg: { squid: 41, seerFish: 17.5 } },
  { name: 'Chavakkad line', dayOffset: -52, weightsKg: { mackerel: 285, sardine: 130 } },
  { name: 'Off Vypin', dayOffset: -66, weightsKg: { sardine: 310, mackerel: 74 } },
  { name: 'Off Vypin', dayOffset: -83, weightsKg: { sardine: 38 }, notes: 'Net torn on the first haul.' },
  { name: 'Fort Kochi', dayOffset: -101, weightsKg: { squid: 36, mackerel: 52 } },
  { name: 'Off Vypin', dayOffset: -122, weightsKg: { prawn: 64, sardine: 95 } },
  { name: 'Chavakkad line', dayOffset: -138, weightsKg: { mackerel: 168, seerFish: 9 } },
  { name: 'Off Vypin', dayOffset: -155, weightsKg: { sardine: 190, mackerel: 112 } }
]

function buildSampleId(collection: Collection, index: number): string {
  return `00000000-000${COLLECTIONS.indexOf(collection)}-4000-8000-${String(index).padStart(12, '0')}`
}

function buildTripWithCatches(
  { name, dayOffset, status = 'completed', notes, weightsKg = {} }: SampleTrip,
  tripId: string,
  currentTime: number
): { trip: TripInput; catches: CatchInput[] } {
  const route = ROUTES[name]
  const startTime = getIstDayStart(addDays(getIstDate(currentTime), dayOffset)) + 4 * HOUR_MS
  const addMinutes = (minutes: number): string => toIsoString(startTime + minutes * MINUTE_MS)
  const plan = {
    name,
    status,
    notes,
    vesselId: buildSampleId('vessels', route.vesselIndex),
    plannedStart: addMinutes(0),
    plannedEnd: addMinutes(540),
    waypoints: [MUNAMBAM, ...route.waypoints, MUNAMBAM]
  }
  if (status !== 'completed') return { trip: plan, catches: [] }

  const hauls = Object.entries(weightsKg).map(([key, weightKg]) => ({
    ...SPECIES[key as keyof typeof SPECIES],
    weightKg
  }))
  const distanceKm = calculateRouteDistanceKm(plan.waypoints)
  const fuelLitres = Math.round(distanceKm * FUEL_LITRES_PER_KM)

  return {
    trip: {
      ...plan,
      actualStart: addMinutes(10),
      actualEnd: addMinutes(270 + Math.round(distanceKm * 4)),
      fuelLitres,
      expensesInr: fuelLitres * FUEL_PRICE_INR_PER_LITRE + ICE_AND_FOOD_INR,
      revenueInr: hauls.reduce((totalInr, haul) => totalInr + haul.weightKg * haul.priceInrPerKg, 0)
    },
    catches: hauls.map((haul, index) => ({
      tripId,
      species: haul.name,
      weightKg: haul.weightKg,
      count: haul.name === SPECIES.seerFish.name ? Math.round(haul.weightKg / 4) : null,
      caughtAt: addMinutes(145 + index * 105),
      ...route.waypoints[Math.min(index, 1)]
    }))
  }
}

/** The samples have fixed ids, so each call resets them and changes no other record. */
export async function seedSampleRecords(pool: Pool, userId: string, currentTime: number): Promise<void> {
  function buildMutations(collection: Collection, records: RecordContent[]): Mutation[] {
    const updatedAt = toIsoString(currentTime)

    return records.map((record, index) => ({ collection, id: buildSampleId(collection, index), updatedAt, record }))
  }

  const samples = SAMPLE_TRIPS.map((trip, index) =>
    buildTripWithCatches(trip, buildSampleId('trips', index), currentTime)
  )
  const trips = samples.map(sample => sample.trip)
  const catches = samples.flatMap(sample => sample.catches)
  const mutations = [
    ...buildMutations('vessels', VESSELS),
    ...buildMutations('trips', trips),
    ...buildMutations('catches', catches)
  ]
  const results = await runUserTransaction(pool, userId, transaction =>
    applyMutations(transaction, mutations, currentTime)
  )

  const rejected = results.find(result => result.status === 'rejected')
  if (rejected) throw new Error(`Sample ${rejected.id} of ${rejected.collection} is invalid: ${rejected.error.message}`)
}
