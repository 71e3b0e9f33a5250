-- Up Migration

CREATE TABLE advisories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('pfz', 'bloom', 'current', 'tide_note', 'warning', 'no_pfz')),
  region text NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'withdrawn')),
  -- A GeoJSON (RFC 7946) Point, LineString or Polygon.
  geometry jsonb,
  valid_from timestamptz NOT NULL,
  valid_to timestamptz NOT NULL,
  title text NOT NULL,
  body text NOT NULL DEFAULT '',
  source_agency text NOT NULL,
  depth_m double precision,
  current_speed_kn double precision,
  current_dir_deg double precision,
  bloom_severity text CHECK (bloom_severity IN ('low', 'moderate', 'high')),
  reason text CHECK (reason IN ('cloud_cover', 'fishing_ban')),
  landing_centre_name text,
  published_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- NULL for an advisory whose publication sends no alert.
  alert_kind text GENERATED ALWAYS AS (
    CASE
      WHEN type IN ('pfz', 'warning') THEN type
      WHEN type = 'bloom' AND bloom_severity = 'high' THEN 'high_bloom'
    END
  ) STORED,
  CHECK (valid_to > valid_from AND isfinite(valid_from) AND isfinite(valid_to))
);
CREATE INDEX advisories_valid_to_index ON advisories (valid_to);
CREATE INDEX advisories_updated_at_index ON advisories (updated_at);

-- Each server instance compares its cached list of a region with this version on every request. The version is random
-- because a counter would repeat its values after a backup is restored.
CREATE TABLE advisory_versions (
  region text PRIMARY KEY,
  version uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE FUNCTION update_advisory_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'TRUNCATE' THEN
    UPDATE advisory_versions SET version = DEFAULT;
  ELSE
    INSERT INTO advisory_versions (region)
    SELECT DISTINCT region FROM unnest(ARRAY[OLD.region, NEW.region]) AS region WHERE region IS NOT NULL
    ON CONFLICT (region) DO UPDATE SET version = DEFAULT;
  END IF;

  RETURN NULL;
END
$$;

CREATE TRIGGER advisories_row_change AFTER INSERT OR UPDATE OR DELETE ON advisories
FOR EACH ROW EXECUTE FUNCTION update_advisory_versions();

CREATE TRIGGER advisories_truncate AFTER TRUNCATE ON advisories
FOR EACH STATEMENT EXECUTE FUNCTION update_advisory_versions();
