-- name: UpsertEmailCode :exec
INSERT INTO email_codes (email_hash, code_hash, expires_at)
VALUES (@email_hash, @code_hash, @expires_at)
ON CONFLICT (email_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: ConsumeEmailCodeAttempt :execrows
UPDATE email_codes SET attempt_count = attempt_count + 1
WHERE email_hash = @email_hash AND expires_at > @now AND attempt_count < @max_attempt_count;

-- name: DeleteMatchingEmailCode :execrows
DELETE FROM email_codes WHERE email_hash = @email_hash AND code_hash = @code_hash;

-- name: DeleteExpiredEmailCodes :exec
DELETE FROM email_codes WHERE expires_at <= @now;

-- name: UpsertUserByEmail :one
INSERT INTO users (email, created_at) VALUES (@email, @created_at)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :exec
SELECT 1 FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateDisplayName :one
UPDATE users SET display_name = @display_name WHERE id = @id RETURNING *;

-- name: AddUserEmail :one
UPDATE users SET email = @email WHERE id = @id AND (email IS NULL OR email = @email) RETURNING *;

-- name: SetModeratorRole :execrows
UPDATE users SET is_moderator = @is_moderator WHERE email = lower(@email);

-- name: CreateSession :one
INSERT INTO sessions (user_id, last_used_at) VALUES (@user_id, @last_used_at) RETURNING id;

-- name: GetSession :one
SELECT * FROM sessions WHERE id = @id;

-- name: UpdateSessionLastUsedAt :exec
UPDATE sessions SET last_used_at = @last_used_at WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_used_at < @cutoff;
