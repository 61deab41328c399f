-- name: CreateUserTombstone :execrows
INSERT INTO deleted_users (user_id) VALUES (@user_id) ON CONFLICT DO NOTHING;

-- name: HasUserTombstone :one
SELECT EXISTS (SELECT FROM deleted_users WHERE user_id = @user_id);

-- name: DeleteSyncCounter :exec
DELETE FROM sync_counters WHERE user_id = @user_id;

-- name: DeleteEmailCode :exec
DELETE FROM email_codes WHERE email_hash = @email_hash;

-- name: DeleteSubjectRateLimits :exec
DELETE FROM rate_limits WHERE subject = ANY(@subjects::text[]);

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
