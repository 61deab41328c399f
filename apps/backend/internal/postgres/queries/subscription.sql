-- name: GetPremiumUntil :one
SELECT premium_until FROM users WHERE id = @id;
