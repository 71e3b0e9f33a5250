-- Up Migration

CREATE TABLE weather_cache (
  lat numeric(4, 2) NOT NULL,
  lon numeric(5, 2) NOT NULL,
  fetched_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The JSON body of GET /weather, compressed with gzip. A cache hit sends these bytes unchanged.
  gzip_body bytea NOT NULL,
  format_version smallint NOT NULL DEFAULT 1,
  PRIMARY KEY (lat, lon)
);
