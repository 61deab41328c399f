-- A row exists once the user has accepted the community rules.
CREATE TABLE circle_members (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    rules_accepted_at timestamptz NOT NULL,
    suspended_until timestamptz
);

CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    group_slug text NOT NULL,
    parent_id uuid REFERENCES posts,
    -- NULL marks the placeholder of a deleted post that has replies.
    author_id uuid REFERENCES users,
    idempotency_key uuid,
    is_anonymous boolean NOT NULL,
    body text NOT NULL,
    -- reported: readable and queued. hidden: hidden by reports and queued. removed: hidden by a moderator.
    status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'reported', 'hidden', 'removed')),
    is_restored boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, idempotency_key)
);
CREATE INDEX posts_feed_index ON posts (group_slug, sequence_number) WHERE parent_id IS NULL;
CREATE INDEX posts_replies_index ON posts (parent_id, sequence_number) WHERE parent_id IS NOT NULL;
CREATE INDEX posts_moderation_index ON posts (status) WHERE status <> 'visible';

-- Counts toward the hourly limit after the post itself is deleted.
CREATE TABLE post_submissions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX post_submissions_user_id_index ON post_submissions (user_id, created_at);

CREATE TABLE post_reports (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX post_reports_reporter_id_index ON post_reports (reporter_id);

-- A block covers either an author's anonymous posts or her named posts. One that covered both
-- would reveal which named author wrote an anonymous post.
CREATE TABLE author_blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_anonymous boolean NOT NULL,
    group_slug text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (blocker_id, author_id, is_anonymous)
);
CREATE INDEX author_blocks_author_id_index ON author_blocks (author_id);

-- post_id has no foreign key, so an entry outlives its post.
CREATE TABLE moderation_actions (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    post_id uuid NOT NULL,
    action text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX moderation_actions_moderator_id_index ON moderation_actions (moderator_id);

-- One row for each member and each post that is neither hidden nor blocked by her.
CREATE VIEW unblocked_posts AS
SELECT
    reader.user_id AS reader_id, post.id, post.sequence_number, post.group_slug, post.parent_id,
    post.author_id, post.is_anonymous, post.body, post.created_at
FROM posts AS post
CROSS JOIN circle_members AS reader
WHERE post.status IN ('visible', 'reported') AND NOT EXISTS (
    SELECT 1 FROM author_blocks AS block
    WHERE block.blocker_id = reader.user_id AND block.author_id = post.author_id
        AND block.is_anonymous = post.is_anonymous
);

-- The source of every feed and thread. It has no author id, and no name for an anonymous post.
CREATE VIEW readable_posts AS
SELECT
    post.reader_id, post.id, post.sequence_number, post.group_slug, post.parent_id, post.body, post.created_at,
    author.display_name AS author_name,
    (post.author_id IS NOT DISTINCT FROM post.reader_id)::boolean AS is_mine,
    (post.author_id IS NULL)::boolean AS is_deleted,
    (
        SELECT count(*) FROM unblocked_posts AS reply
        WHERE reply.reader_id = post.reader_id AND reply.parent_id = post.id
    )::integer AS reply_count
FROM unblocked_posts AS post
LEFT JOIN users AS author ON author.id = post.author_id AND NOT post.is_anonymous;

-- PostgreSQL delivers the notification when the calling transaction commits.
CREATE FUNCTION publish_post_event(event_type text, post_id uuid) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify('post_events', json_build_object('type', event_type, 'group', group_slug, 'postId', id)::text)
    FROM posts WHERE id = post_id
$$;

-- Erases the body and author of post_ids. A top-level post remains as a placeholder while it has replies.
CREATE FUNCTION erase_posts(post_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    thread_ids uuid[] := ARRAY(SELECT coalesce(parent_id, id) FROM posts WHERE id = ANY(post_ids));
BEGIN
    -- Waits for replies that are being inserted, so that the last statement sees them.
    PERFORM FROM posts WHERE id = ANY(thread_ids) ORDER BY id FOR UPDATE;
    PERFORM publish_post_event('post.hidden', post_id) FROM unnest(post_ids) AS post_id;
    DELETE FROM posts WHERE id = ANY(post_ids) AND parent_id IS NOT NULL;
    DELETE FROM post_reports WHERE post_id = ANY(post_ids);
    UPDATE posts SET
        author_id = NULL, idempotency_key = NULL, is_anonymous = true, body = '',
        status = CASE WHEN status IN ('hidden', 'removed') THEN 'removed' ELSE 'visible' END
    WHERE id = ANY(post_ids);
    DELETE FROM posts AS post
    WHERE id = ANY(thread_ids) AND author_id IS NULL
        AND NOT EXISTS (SELECT FROM posts AS reply WHERE reply.parent_id = post.id);
END
$$;

CREATE FUNCTION erase_user_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM erase_posts(ARRAY(SELECT id FROM posts WHERE author_id = OLD.id));
    RETURN OLD;
END
$$;
CREATE TRIGGER users_erase_posts BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION erase_user_posts();
