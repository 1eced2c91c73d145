-- Up Migration

-- The Idempotency-Key of each guard action that has been committed.
CREATE TABLE applied_actions (
  sos_id external_id NOT NULL REFERENCES sos_events ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES guard_sessions,
  idempotency_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (sos_id, session_id, idempotency_key)
);

-- Down Migration

DROP TABLE applied_actions;
