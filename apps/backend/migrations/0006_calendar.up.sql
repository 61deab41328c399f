CREATE TABLE calendar_authorizations (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    state_hash text NOT NULL,
    encrypted_verifier bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE calendar_links (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('connected', 'disconnected', 'not_connected')),
    encrypted_refresh_token bytea,
    connected_at timestamptz NOT NULL,
    encrypted_agenda bytea,
    agenda_fetched_at timestamptz,
    -- Consecutive failed fetches. Google receives no request before retry_at.
    failure_count integer NOT NULL DEFAULT 0,
    retry_at timestamptz,
    CHECK ((status = 'connected') = (encrypted_refresh_token IS NOT NULL))
);

-- A row outlives its account, so it has no user id. link_id is random and lets a
-- reconnection cancel the revocation, which would end the new grant too.
CREATE TABLE calendar_revocations (
    link_id uuid PRIMARY KEY,
    encrypted_refresh_token bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE FUNCTION queue_calendar_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO calendar_revocations (link_id, encrypted_refresh_token)
    VALUES (OLD.id, OLD.encrypted_refresh_token);
    RETURN NULL;
END;
$$;

CREATE TRIGGER calendar_links_queue_revocation AFTER DELETE ON calendar_links
FOR EACH ROW WHEN (OLD.status = 'connected') EXECUTE FUNCTION queue_calendar_revocation();
