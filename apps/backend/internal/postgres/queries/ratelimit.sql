-- name: IncrementRateLimit :one
INSERT INTO rate_limits AS stored (name, subject, event_count, expires_at)
VALUES (@name, @subject, 1, @expires_at)
ON CONFLICT (subject, name) DO UPDATE SET
    event_count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE stored.event_count + 1 END,
    expires_at = CASE WHEN stored.expires_at <= @now THEN excluded.expires_at ELSE stored.expires_at END
RETURNING event_count, expires_at;

-- name: DecrementRateLimit :exec
UPDATE rate_limits SET event_count = event_count - 1 WHERE name = @name AND subject = @subject;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at <= @now;
