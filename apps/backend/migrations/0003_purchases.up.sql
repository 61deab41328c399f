CREATE TABLE purchases (
    original_transaction_id text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan_id text NOT NULL CHECK (plan_id IN ('monthly', 'yearly')),
    -- The status at verified_at. Reads treat it as expired from premium_until on.
    status text NOT NULL CHECK (status IN ('active', 'canceled', 'grace_period', 'expired', 'refunded')),
    premium_until timestamptz NOT NULL,
    verified_at timestamptz NOT NULL,
    -- NULL when only a new receipt can change the purchase.
    next_refresh_at timestamptz
);
CREATE INDEX purchases_user_id_index ON purchases (user_id);
CREATE INDEX purchases_next_refresh_at_index ON purchases (next_refresh_at);
