import type { Position } from '../geo/position'
import type { RegionId } from '../regions/regions'

/** The maximum `days` of `GET /tides`. */
export const MAX_TIDE_DAY_COUNT = 60

export const TIDE_KINDS = ['high', 'low'] as const
type TideKind = (typeof TIDE_KINDS)[number]

/** The level from which heights are measured. Heights on different datums are not comparable. */
type TideDatum = 'chart_datum' | 'lowest_astronomical_tide'

/** `source` is a display name, such as "INCOIS". */
type TideProvenance = { source: string; datum: TideDatum }

/** All events of one station on one IST date have the same `source` and `datum`. */
export type TideEvent = TideProvenance & { stationId: string; time: string; kind: TideKind; heightM: number }

/** `source` and `datum` are those of the station's next event, or of its last event when none is in the future. */
export type TideStation = Position &
  TideProvenance & {
    id: string
    name: string
    region: RegionId
    /** The station has no data after this time. */
    lastEventTime: string
  }
