-- name: UpsertCalendarAuthorization :exec
INSERT INTO calendar_authorizations (user_id, state_hash, encrypted_verifier, expires_at)
VALUES (@user_id, @state_hash, @encrypted_verifier, @expires_at)
ON CONFLICT (user_id) DO UPDATE
SET state_hash = excluded.state_hash, encrypted_verifier = excluded.encrypted_verifier,
    expires_at = excluded.expires_at;

-- name: ConsumeCalendarAuthorization :one
DELETE FROM calendar_authorizations
WHERE user_id = @user_id AND state_hash = @state_hash AND expires_at > @now
RETURNING encrypted_verifier;

-- name: DeleteExpiredCalendarAuthorizations :exec
DELETE FROM calendar_authorizations WHERE expires_at <= @now;

-- name: UpsertCalendarLink :one
INSERT INTO calendar_links (user_id, status, encrypted_refresh_token, connected_at)
VALUES (@user_id, 'connected', @encrypted_refresh_token, @connected_at)
ON CONFLICT (user_id) DO UPDATE
SET status = excluded.status, encrypted_refresh_token = excluded.encrypted_refresh_token,
    connected_at = excluded.connected_at, encrypted_agenda = NULL, agenda_fetched_at = NULL,
    failure_count = 0, retry_at = NULL
RETURNING id;

-- name: GetCalendarLink :one
SELECT * FROM calendar_links WHERE user_id = @user_id;

-- name: LockCalendarLink :one
SELECT * FROM calendar_links WHERE user_id = @user_id FOR UPDATE;

-- name: ClearCalendarLink :exec
UPDATE calendar_links
SET status = @status, encrypted_refresh_token = NULL, encrypted_agenda = NULL, agenda_fetched_at = NULL
WHERE id = @id AND encrypted_refresh_token IS NOT DISTINCT FROM @encrypted_refresh_token;

-- name: SaveCalendarAgenda :exec
UPDATE calendar_links
SET encrypted_agenda = @encrypted_agenda, agenda_fetched_at = @agenda_fetched_at::timestamptz,
    failure_count = 0, retry_at = NULL
WHERE id = @id AND encrypted_refresh_token = @encrypted_refresh_token;

-- name: RecordCalendarFetchFailure :exec
UPDATE calendar_links SET failure_count = failure_count + 1, retry_at = @retry_at::timestamptz
WHERE id = @id AND encrypted_refresh_token = @encrypted_refresh_token;

-- name: EraseExpiredCalendarAgendas :exec
UPDATE calendar_links SET encrypted_agenda = NULL, agenda_fetched_at = NULL
WHERE agenda_fetched_at <= @cutoff::timestamptz;

-- name: CreateCalendarRevocation :one
INSERT INTO calendar_revocations (link_id, encrypted_refresh_token)
VALUES (@link_id, @encrypted_refresh_token)
RETURNING *;

-- name: ClaimCalendarRevocation :one
UPDATE calendar_revocations
SET attempt_count = attempt_count + 1, next_attempt_at = @next_attempt_at
WHERE link_id = (
    SELECT due.link_id FROM calendar_revocations AS due WHERE due.next_attempt_at <= @now
    LIMIT 1 FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: DeleteCalendarRevocation :exec
DELETE FROM calendar_revocations WHERE link_id = @link_id;
