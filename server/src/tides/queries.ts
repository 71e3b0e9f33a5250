import type { TideEvent, TideStation } from '@chakara/domain/tides/tide'
import type { Pool } from 'pg'

import type { Queryable } from '../database/pool'
import { runTransaction } from '../database/transaction'

export type StationDetails = Pick<TideStation, 'id' | 'name' | 'lat' | 'lon' | 'region'>

/** `isOfficial` is true for a published table and false for a prediction. */
export type TideTable = { stations: StationDetails[]; events: TideEvent[]; isOfficial: boolean }

/** Omits stations without events. */
export async function listTideStations(database: Queryable, currentTime: number): Promise<TideStation[]> {
  const { rows } = await database.query<TideStation>({
    name: 'list-tide-stations',
    text: `SELECT id, name, lat, lon, region, source, datum, last_event.time AS "lastEventTime"
           FROM tide_stations,
           LATERAL (SELECT max(time) AS time FROM tide_events WHERE station_id = id) AS last_event,
           LATERAL (
             SELECT source, datum FROM tide_events
             WHERE station_id = id AND time >= least($1, last_event.time) ORDER BY time LIMIT 1
           ) AS next_event
           ORDER BY name, id`,
    values: [new Date(currentTime)]
  })

  return rows
}

export async function hasTideStation(database: Queryable, stationId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM tide_stations WHERE id = $1', [stationId])

  return rowCount === 1
}

/** `endTime` is exclusive. */
export async function listTideEvents(
  database: Queryable,
  stationId: string,
  startTime: number,
  endTime: number
): Promise<TideEvent[]> {
  const { rows } = await database.query<TideEvent>({
    name: 'list-tide-events',
    text: `SELECT kind, source, datum, station_id AS "stationId", time, height_m AS "heightM" FROM tide_events
           WHERE station_id = $1 AND time >= $2 AND time < $3 ORDER BY time`,
    values: [stationId, new Date(startTime), new Date(endTime)]
  })

  return rows
}

/** A prediction does not change the details of an existing station. */
async function upsertStations(database: Queryable, { stations, isOfficial }: TideTable): Promise<void> {
  await database.query(
    `INSERT INTO tide_stations SELECT * FROM json_populate_recordset(NULL::tide_stations, $1)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, lat = excluded.lat, lon = excluded.lon, region = excluded.region WHERE $2`,
    [JSON.stringify(stations), isOfficial]
  )
}

// The parameter $1 as rows, and the condition that a stored event has the station and IST date of such a row.
const INPUT_EVENTS = `json_to_recordset($1) AS input (
  "stationId" text, time timestamptz, kind text, "heightM" float8, source text, datum text
)`
const IS_SAME_STATION_DAY = `stored.station_id = input."stationId"
  AND (stored.time AT TIME ZONE 'Asia/Kolkata')::date = (input.time AT TIME ZONE 'Asia/Kolkata')::date`

/**
 * Replaces the events of each station and IST date for which `table` has an event, except that a prediction never
 * replaces official events. Returns the number of events stored.
 */
export function storeTideTable(pool: Pool, table: TideTable): Promise<number> {
  const values = [JSON.stringify(table.events), table.isOfficial]

  return runTransaction(pool, async client => {
    // Concurrent writers could leave official and predicted events on the same date. Readers are not blocked.
    await client.query('LOCK TABLE tide_events IN SHARE ROW EXCLUSIVE MODE')
    await upsertStations(client, table)
    await client.query(
      `DELETE FROM tide_events AS stored USING ${INPUT_EVENTS} WHERE ${IS_SAME_STATION_DAY} AND ($2 OR NOT is_official)`,
      values
    )
    const { rowCount } = await client.query(
      `INSERT INTO tide_events (station_id, time, kind, height_m, source, datum, is_official)
       SELECT "stationId", time, kind, "heightM", source, datum, $2 FROM ${INPUT_EVENTS}
       WHERE NOT EXISTS (SELECT FROM tide_events AS stored WHERE ${IS_SAME_STATION_DAY})`,
      values
    )

    return rowCount ?? 0
  })
}
