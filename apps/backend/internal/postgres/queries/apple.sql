-- name: CreateAppleNonce :exec
INSERT INTO apple_nonces (nonce_hash, expires_at) VALUES (@nonce_hash, @expires_at);

-- name: ConsumeAppleNonce :execrows
DELETE FROM apple_nonces WHERE nonce_hash = @nonce_hash AND expires_at > @now;

-- name: DeleteExpiredAppleNonces :exec
DELETE FROM apple_nonces WHERE expires_at <= @now;

-- name: LockAppleSubject :exec
SELECT pg_advisory_xact_lock(hashtextextended(@subject::text, 0));

-- name: GetUserByAppleSubject :one
SELECT * FROM users WHERE id = (SELECT user_id FROM apple_identities WHERE subject = @subject);

-- name: UpsertAppleIdentity :exec
INSERT INTO apple_identities (subject, user_id, encrypted_refresh_token)
VALUES (@subject, @user_id, @encrypted_refresh_token)
ON CONFLICT (subject) DO UPDATE SET encrypted_refresh_token = excluded.encrypted_refresh_token;

-- name: EnqueueAppleRevocations :exec
INSERT INTO apple_revocations (encrypted_refresh_token, next_attempt_at, expires_at)
SELECT encrypted_refresh_token, @now, @expires_at FROM apple_identities WHERE user_id = @user_id;

-- name: ClaimAppleRevocation :one
UPDATE apple_revocations SET next_attempt_at = @retry_at
WHERE id = (
    SELECT due.id FROM apple_revocations AS due
    WHERE due.next_attempt_at <= @now
    ORDER BY due.next_attempt_at
    LIMIT 1
    FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: DeleteAppleRevocation :exec
DELETE FROM apple_revocations WHERE id = @id;

-- name: DeleteExpiredAppleRevocations :exec
DELETE FROM apple_revocations WHERE expires_at <= @now;
