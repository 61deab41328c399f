package circle

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
)

const (
	maxPostsPerWindow = 10
	postLimitWindow   = time.Hour
)

var (
	errPostEmpty           = apperror.New(apperror.Invalid, "post_empty", "body contains only whitespace")
	errBlockedTerm         = apperror.New(apperror.Invalid, "post_blocked_term", "body contains a blocked term")
	errInvalidParent       = apperror.New(apperror.Invalid, "invalid_parent", "parentId must name a top-level post of the same group")
	errDisplayNameRequired = apperror.New(apperror.Conflict, "display_name_required", "a named post requires a display name")
	errSuspended           = apperror.New(apperror.Forbidden, "circle_suspended", "caller is suspended from posting")
)

// NewPost is a post or, with ParentID, a reply.
type NewPost struct {
	Group          string
	ParentID       *uuid.UUID
	Body           string
	IsAnonymous    bool
	IdempotencyKey uuid.UUID
}

// CreatePost stores newPost, or returns the post that authorID stored with the same IdempotencyKey.
func (s *Service) CreatePost(ctx context.Context, authorID uuid.UUID, newPost NewPost) (Post, error) {
	if err := s.requireMembership(ctx, authorID); err != nil {
		return Post{}, err
	}
	if err := s.subscriptions.RequirePremium(ctx, authorID); err != nil {
		return Post{}, err
	}
	newPost.Body = strings.TrimSpace(newPost.Body)
	if newPost.Body == "" {
		return Post{}, errPostEmpty
	}
	if s.termFilter.matchesText(newPost.Body) {
		return Post{}, errBlockedTerm
	}
	var post db.Post
	err := postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) (err error) {
		post, err = s.storePost(ctx, queries, authorID, newPost)
		return err
	})
	if err != nil {
		return Post{}, fmt.Errorf("create post in group %s: %w", newPost.Group, err)
	}
	return s.GetPost(ctx, authorID, post.ID)
}

func (s *Service) storePost(ctx context.Context, queries *db.Queries, authorID uuid.UUID, newPost NewPost) (db.Post, error) {
	// The parent is locked before the member, in the same order as a suspension locks them.
	isAnonymous := newPost.IsAnonymous || newPost.Group == anonymousGroup
	if newPost.ParentID != nil {
		parent, err := lockParent(ctx, queries, authorID, newPost)
		if err != nil {
			return db.Post{}, err
		}
		// A named reply to the author's own anonymous post would identify the author.
		isAnonymous = isAnonymous || (parent.IsAnonymous && *parent.AuthorID == authorID)
	}
	// The row lock serializes one author's posts, which makes the replay check and the limit exact.
	member, err := queries.LockCircleMember(ctx, authorID)
	if err != nil {
		return db.Post{}, err
	}
	if s.isSuspended(member) {
		return db.Post{}, errSuspended
	}
	post, err := queries.GetPostByIdempotencyKey(ctx, db.GetPostByIdempotencyKeyParams{AuthorID: authorID, IdempotencyKey: newPost.IdempotencyKey})
	if !errors.Is(err, pgx.ErrNoRows) {
		return post, err
	}
	if !isAnonymous {
		if err := requireDisplayName(ctx, queries, authorID); err != nil {
			return db.Post{}, err
		}
	}
	if err := s.consumePostLimit(ctx, queries, authorID); err != nil {
		return db.Post{}, err
	}
	post, err = queries.CreatePost(ctx, db.CreatePostParams{
		GroupSlug: newPost.Group, ParentID: newPost.ParentID, AuthorID: authorID, IdempotencyKey: newPost.IdempotencyKey,
		IsAnonymous: isAnonymous, Body: newPost.Body, CreatedAt: s.now(),
	})
	if err != nil {
		return db.Post{}, err
	}
	return post, queries.PublishPostEvent(ctx, db.PublishPostEventParams{EventType: eventPostCreated, PostID: post.ID})
}

func lockParent(ctx context.Context, queries *db.Queries, authorID uuid.UUID, reply NewPost) (db.Post, error) {
	parent, err := queries.LockAuthoredPost(ctx, *reply.ParentID)
	if err != nil {
		return db.Post{}, wrapLookupError(*reply.ParentID, err)
	}
	if _, err := queries.GetReadablePost(ctx, db.GetReadablePostParams{ReaderID: authorID, ID: parent.ID}); err != nil {
		return db.Post{}, wrapLookupError(parent.ID, err)
	}
	if parent.ParentID != nil || parent.GroupSlug != reply.Group {
		return db.Post{}, errInvalidParent
	}
	return parent, nil
}

func requireDisplayName(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	if user.DisplayName == nil {
		return errDisplayNameRequired
	}
	return nil
}

func (s *Service) consumePostLimit(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	now := s.now()
	windowStart := now.Add(-postLimitWindow)
	submissionTimes, err := queries.ListPostSubmissionTimes(ctx, db.ListPostSubmissionTimesParams{UserID: userID, WindowStart: windowStart})
	if err != nil {
		return err
	}
	if len(submissionTimes) >= maxPostsPerWindow {
		return apperror.NewRateLimited(submissionTimes[0].Sub(windowStart))
	}
	return queries.CreatePostSubmission(ctx, db.CreatePostSubmissionParams{UserID: userID, CreatedAt: now})
}
