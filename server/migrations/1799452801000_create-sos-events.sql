-- Up Migration

CREATE DOMAIN latitude AS double precision
  CONSTRAINT latitude_range CHECK (VALUE BETWEEN -90 AND 90);

CREATE DOMAIN longitude AS double precision
  CONSTRAINT longitude_range CHECK (VALUE BETWEEN -180 AND 180);

CREATE TABLE sos_events (
  id external_id PRIMARY KEY,
  community_id external_id NOT NULL REFERENCES communities,
  version integer NOT NULL DEFAULT 1,
  person_name text NOT NULL,
  status text NOT NULL DEFAULT 'active',
  triggered_at timestamptz NOT NULL DEFAULT now(),
  lat latitude,
  lng longitude,
  accuracy_m double precision,
  location_updated_at timestamptz,
  -- False while the location is the trigger's, whose true age is unknown.
  has_location_update boolean NOT NULL DEFAULT false,
  location_description text,
  medical_needed boolean NOT NULL DEFAULT false,
  police_needed boolean NOT NULL DEFAULT false,
  closed_at timestamptz,
  resolved_by_session_id uuid,
  resolved_by_label guard_label,
  resolve_note text,
  CONSTRAINT sos_events_community_key UNIQUE (id, community_id),
  CONSTRAINT sos_events_resolver_in_community
    FOREIGN KEY (resolved_by_session_id, community_id) REFERENCES guard_sessions (id, community_id),
  CONSTRAINT sos_events_status_known CHECK (status IN ('active', 'resolved', 'cancelled')),
  CONSTRAINT sos_events_closure_complete CHECK ((status = 'active') = (closed_at IS NULL)),
  CONSTRAINT sos_events_resolution_complete CHECK (
    CASE WHEN status = 'resolved'
      THEN num_nulls(resolved_by_session_id, resolved_by_label) = 0
      ELSE num_nonnulls(resolved_by_session_id, resolved_by_label, resolve_note) = 0
    END
  ),
  CONSTRAINT sos_events_location_complete CHECK (
    num_nulls(lat, lng, location_updated_at) = 0
    OR num_nonnulls(lat, lng, location_updated_at, accuracy_m) = 0
  ),
  CONSTRAINT sos_events_accuracy_range CHECK (accuracy_m >= 0),
  CONSTRAINT sos_events_person_name_length CHECK (count_code_points(person_name) BETWEEN 1 AND 200),
  CONSTRAINT sos_events_description_length CHECK (count_code_points(location_description) <= 120),
  CONSTRAINT sos_events_note_length CHECK (count_code_points(resolve_note) <= 200)
);

CREATE INDEX sos_events_active_by_community ON sos_events (community_id, triggered_at DESC)
  WHERE status = 'active';
CREATE INDEX sos_events_closed_by_community ON sos_events (community_id, closed_at DESC)
  WHERE closed_at IS NOT NULL;

CREATE TABLE responders (
  sos_id external_id NOT NULL,
  session_id uuid NOT NULL,
  community_id external_id NOT NULL,
  label guard_label NOT NULL,
  state text NOT NULL DEFAULT 'responding',
  lat latitude,
  lng longitude,
  started_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  updated_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  arrived_at timestamptz,
  PRIMARY KEY (sos_id, session_id),
  CONSTRAINT responders_event_in_community
    FOREIGN KEY (sos_id, community_id) REFERENCES sos_events (id, community_id) ON DELETE CASCADE,
  CONSTRAINT responders_session_in_community
    FOREIGN KEY (session_id, community_id) REFERENCES guard_sessions (id, community_id),
  CONSTRAINT responders_state_known CHECK (state IN ('responding', 'arrived')),
  CONSTRAINT responders_arrival_complete CHECK ((state = 'arrived') = (arrived_at IS NOT NULL)),
  CONSTRAINT responders_position_complete CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TABLE alarm_receipts (
  sos_id external_id NOT NULL,
  session_id uuid NOT NULL,
  community_id external_id NOT NULL,
  received_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  PRIMARY KEY (sos_id, session_id),
  CONSTRAINT alarm_receipts_event_in_community
    FOREIGN KEY (sos_id, community_id) REFERENCES sos_events (id, community_id) ON DELETE CASCADE,
  CONSTRAINT alarm_receipts_session_in_community
    FOREIGN KEY (session_id, community_id) REFERENCES guard_sessions (id, community_id)
);

CREATE FUNCTION reject_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    CONSTRAINT = TG_NAME,
    MESSAGE = format('status cannot change from %s to %s', OLD.status, NEW.status);
END;
$$;

CREATE TRIGGER sos_events_closure_final BEFORE UPDATE OF status ON sos_events
  FOR EACH ROW WHEN (OLD.status <> 'active' AND NEW.status <> OLD.status)
  EXECUTE FUNCTION reject_status_change();

-- Down Migration

DROP TABLE alarm_receipts, responders, sos_events;
DROP FUNCTION reject_status_change;
DROP DOMAIN longitude, latitude;
