CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    display_name text,
    is_moderator boolean NOT NULL DEFAULT false,
    -- Derived from the user's purchases by the subscription service.
    premium_until timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE email_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    event_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject, name)
);
