import { roundToDecimals } from '@chakara/domain/numbers/rounding'
import type { TideEvent } from '@chakara/domain/tides/tide'
import { DAY_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { getIstDate, getIstDayEnd, getIstDayStart, toIsoString } from '@chakara/domain/time/ist'
import { createTidePredictor, type HarmonicConstituent } from '@neaps/tide-predictor'

import type { StationDetails, TideTable } from './queries'

export type HarmonicStation = StationDetails & {
  /** The height of mean sea level above lowest astronomical tide. */
  meanSeaLevelM: number
  /** Amplitudes in metres, and phases in degrees relative to UTC. */
  constituents: HarmonicConstituent[]
}

/** Both IST dates are inclusive. */
type PredictionOptions = { source: string; firstDate: string; lastDate: string }

function predictEvents(station: HarmonicStation, { source, firstDate, lastDate }: PredictionOptions): TideEvent[] {
  // The predictor compares each extreme with its neighbours to discard insignificant ones, so it needs a margin.
  const extremes = createTidePredictor(station.constituents, { offset: station.meanSeaLevelM }).getExtremesPrediction({
    start: new Date(getIstDayStart(firstDate) - DAY_MS),
    end: new Date(getIstDayEnd(lastDate) + DAY_MS)
  })

  return extremes
    .map((extreme): TideEvent => ({
      stationId: station.id,
      time: toIsoString(Math.round(extreme.time.getTime() / MINUTE_MS) * MINUTE_MS),
      kind: extreme.high ? 'high' : 'low',
      heightM: roundToDecimals(extreme.level, 2),
      source,
      datum: 'lowest_astronomical_tide'
    }))
    .filter(event => getIstDate(event.time) >= firstDate && getIstDate(event.time) <= lastDate)
}

export function predictTideTable(stations: HarmonicStation[], options: PredictionOptions): TideTable {
  return { stations, events: stations.flatMap(station => predictEvents(station, options)), isOfficial: false }
}
