-- Up Migration

-- char_length counts bytes in a SQL_ASCII database, which is the default under the C locale.
CREATE FUNCTION count_code_points(value text) RETURNS integer
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  RETURN length(convert_to(value, 'UTF8'), 'UTF8');
END;
$$;

CREATE DOMAIN external_id AS text COLLATE "C"
  CONSTRAINT external_id_format CHECK (VALUE ~ '^[A-Za-z0-9_-]+$' AND char_length(VALUE) <= 64);

CREATE DOMAIN guard_label AS text
  CONSTRAINT guard_label_length CHECK (count_code_points(VALUE) BETWEEN 1 AND 30);

CREATE TABLE communities (
  id external_id PRIMARY KEY,
  name text NOT NULL
    CONSTRAINT communities_name_length CHECK (count_code_points(name) BETWEEN 1 AND 200),
  subscription_active boolean NOT NULL
);

CREATE TABLE guard_pins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id external_id NOT NULL REFERENCES communities,
  lookup_key integer NOT NULL,
  pin_salt bytea NOT NULL,
  pin_hash bytea NOT NULL,
  label guard_label,
  status text NOT NULL DEFAULT 'active',
  created_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  revoked_at timestamptz,
  CONSTRAINT guard_pins_community_key UNIQUE (community_id, id),
  CONSTRAINT guard_pins_lookup_key_range CHECK (lookup_key BETWEEN 0 AND 65535),
  CONSTRAINT guard_pins_status_known CHECK (status IN ('active', 'revoked')),
  CONSTRAINT guard_pins_revocation_complete CHECK ((status = 'revoked') = (revoked_at IS NOT NULL))
);

-- Sign-in reads at most one row, and no two active PINs have the same digits.
CREATE UNIQUE INDEX guard_pins_active_lookup_key ON guard_pins (lookup_key) WHERE status = 'active';

-- last_seen_at changes constantly. It has no index, and pages have free space, so that those
-- updates touch no index.
CREATE TABLE guard_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id external_id NOT NULL,
  pin_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  device_label guard_label,
  critical_alerts_enabled boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'active',
  end_reason text,
  created_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  last_seen_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  drill_id uuid,
  drill_fired_at timestamptz,
  CONSTRAINT guard_sessions_community_key UNIQUE (id, community_id),
  CONSTRAINT guard_sessions_pin_in_community
    FOREIGN KEY (community_id, pin_id) REFERENCES guard_pins (community_id, id),
  CONSTRAINT guard_sessions_status_known CHECK (status IN ('active', 'ended')),
  CONSTRAINT guard_sessions_end_reason_known CHECK (end_reason IN ('signed_out', 'pin_revoked')),
  CONSTRAINT guard_sessions_end_complete CHECK ((status = 'ended') = (end_reason IS NOT NULL)),
  CONSTRAINT guard_sessions_drill_complete CHECK ((drill_id IS NULL) = (drill_fired_at IS NULL))
) WITH (fillfactor = 50);

CREATE INDEX guard_sessions_active_by_community ON guard_sessions (community_id)
  WHERE status = 'active';
CREATE INDEX guard_sessions_active_by_pin ON guard_sessions (pin_id) WHERE status = 'active';

-- A separate table, so that moving a device to a newer session locks no other session's row.
CREATE TABLE push_devices (
  id text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES guard_sessions
);

-- The columns and their order are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE sign_in_failures (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE sign_in_failures, push_devices, guard_sessions, guard_pins, communities;
DROP DOMAIN guard_label, external_id;
DROP FUNCTION count_code_points;
