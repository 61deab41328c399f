-- name: ListShares :many
SELECT id, label, created_at FROM shares WHERE user_id = @user_id ORDER BY created_at, id;

-- name: CreateShare :one
INSERT INTO shares (user_id, label, token_hash, created_at)
VALUES (@user_id, @label, @token_hash, @created_at)
RETURNING id, label, created_at;

-- name: DeleteShare :exec
DELETE FROM shares WHERE id = @id AND user_id = @user_id;

-- name: UpsertShareSnapshot :exec
INSERT INTO share_snapshots AS stored (user_id, revision, time_zone, prediction)
SELECT @user_id, @revision, @time_zone, @prediction
WHERE EXISTS (SELECT 1 FROM shares WHERE shares.user_id = @user_id)
ON CONFLICT (user_id) DO UPDATE
SET revision = excluded.revision, time_zone = excluded.time_zone, prediction = excluded.prediction
WHERE stored.revision <= excluded.revision;

-- name: DeleteUnusedShareSnapshot :exec
DELETE FROM share_snapshots
WHERE share_snapshots.user_id = @user_id
    AND NOT EXISTS (SELECT 1 FROM shares WHERE shares.user_id = @user_id);

-- name: GetShareSnapshotByTokenHash :one
SELECT share_snapshots.time_zone, share_snapshots.prediction,
    EXISTS (
        SELECT 1 FROM sync_records
        WHERE sync_records.user_id = shares.user_id
            AND sync_records.entity IN ('cycle', 'profile')
            AND sync_records.revision > share_snapshots.revision
    ) AS is_outdated
FROM shares
JOIN users ON users.id = shares.user_id
JOIN share_snapshots ON share_snapshots.user_id = shares.user_id
WHERE shares.token_hash = @token_hash AND users.premium_until > @now::timestamptz;

-- name: DeleteSharesWithExpiredPremium :exec
WITH owners AS (
    SELECT users.id FROM users JOIN share_snapshots ON share_snapshots.user_id = users.id
    WHERE users.premium_until IS NULL OR users.premium_until <= @cutoff::timestamptz
    FOR NO KEY UPDATE OF users SKIP LOCKED
), deleted_shares AS (
    DELETE FROM shares WHERE shares.user_id IN (SELECT id FROM owners)
)
DELETE FROM share_snapshots WHERE share_snapshots.user_id IN (SELECT id FROM owners);
