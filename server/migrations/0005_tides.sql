-- Up Migration

CREATE TABLE tide_stations (
  id text PRIMARY KEY,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  region text NOT NULL
);

-- source and datum belong to the event, because a station can have official and predicted events on different dates.
CREATE TABLE tide_events (
  station_id text NOT NULL REFERENCES tide_stations ON DELETE CASCADE,
  time timestamptz NOT NULL,
  kind text NOT NULL CHECK (kind IN ('high', 'low')),
  height_m double precision NOT NULL,
  source text NOT NULL,
  datum text NOT NULL CHECK (datum IN ('chart_datum', 'lowest_astronomical_tide')),
  is_official boolean NOT NULL,
  PRIMARY KEY (station_id, time)
);
