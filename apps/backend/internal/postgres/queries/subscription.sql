-- name: GetPremiumUntil :one
SELECT premium_until FROM users WHERE id = @id;

-- name: GetLatestPurchase :one
SELECT * FROM purchases WHERE user_id = @user_id ORDER BY premium_until DESC LIMIT 1;

-- name: UpsertPurchase :exec
INSERT INTO purchases (original_transaction_id, user_id, plan_id, status, premium_until, verified_at, next_refresh_at)
VALUES (@original_transaction_id, @user_id, @plan_id, @status, @premium_until, @verified_at, @next_refresh_at)
ON CONFLICT (original_transaction_id) DO UPDATE
SET plan_id = excluded.plan_id,
    status = excluded.status,
    premium_until = excluded.premium_until,
    verified_at = excluded.verified_at,
    next_refresh_at = excluded.next_refresh_at
WHERE purchases.user_id = excluded.user_id AND purchases.verified_at <= excluded.verified_at;

-- name: GetPurchaseOwner :one
SELECT user_id FROM purchases WHERE original_transaction_id = @original_transaction_id;

-- name: DerivePremiumUntil :exec
UPDATE users
SET premium_until = (SELECT max(purchases.premium_until) FROM purchases WHERE purchases.user_id = users.id)
WHERE id = @id;

-- name: ClaimDuePurchase :one
UPDATE purchases SET next_refresh_at = @retry_at::timestamptz
WHERE original_transaction_id = (
    SELECT due.original_transaction_id FROM purchases AS due
    WHERE due.next_refresh_at <= @now::timestamptz
    ORDER BY due.next_refresh_at
    LIMIT 1
    FOR UPDATE SKIP LOCKED
)
RETURNING *;
