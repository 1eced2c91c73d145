-- Up Migration

-- Triggers send every NOTIFY, so no change can commit without one. Payloads carry ids only and
-- match changeSchema in src/realtime/change-listener.ts.

CREATE FUNCTION notify_sos_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('watchpost_changes', json_build_object(
    'type', 'sos_changed', 'communityId', NEW.community_id, 'sosId', NEW.id
  )::text);
  RETURN NULL;
END;
$$;

CREATE TRIGGER sos_events_notify_insert AFTER INSERT ON sos_events
  FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION notify_sos_changed();

CREATE TRIGGER sos_events_notify_update AFTER UPDATE OF version ON sos_events
  FOR EACH ROW EXECUTE FUNCTION notify_sos_changed();

CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('watchpost_changes', json_build_object(
    'type', 'session_ended', 'communityId', NEW.community_id, 'sessionId', NEW.id,
    'reason', NEW.end_reason
  )::text);
  RETURN NULL;
END;
$$;

CREATE TRIGGER guard_sessions_notify_end AFTER UPDATE OF status ON guard_sessions
  FOR EACH ROW WHEN (NEW.status = 'ended') EXECUTE FUNCTION notify_session_ended();

CREATE FUNCTION notify_drill_fired() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('watchpost_changes', json_build_object(
    'type', 'drill_fired', 'communityId', NEW.community_id, 'sessionId', NEW.id,
    'drillId', NEW.drill_id
  )::text);
  RETURN NULL;
END;
$$;

CREATE TRIGGER guard_sessions_notify_drill AFTER UPDATE OF drill_id ON guard_sessions
  FOR EACH ROW EXECUTE FUNCTION notify_drill_fired();

-- Down Migration

DROP FUNCTION notify_drill_fired, notify_session_ended, notify_sos_changed CASCADE;
