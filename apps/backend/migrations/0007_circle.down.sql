DROP TRIGGER users_erase_posts ON users;
DROP FUNCTION erase_user_posts, erase_posts, publish_post_event;
DROP VIEW readable_posts, unblocked_posts;
DROP TABLE moderation_actions, author_blocks, post_reports, post_submissions, posts, circle_members;
