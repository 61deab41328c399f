package circle

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

const (
	// feedPageSize is one less than the LIMIT of the ListFeedPosts query.
	feedPageSize  = 20
	replyPageSize = 100
)

var errPostNotFound = apperror.New(apperror.NotFound, "post_not_found", "post does not exist or is not available to the caller")

// Post is a post as one reader sees it. It never identifies the author's account.
type Post struct {
	ID       uuid.UUID
	Group    string
	ParentID *uuid.UUID
	// AuthorName is nil for an anonymous or deleted post.
	AuthorName *string
	Body       string
	IsMine     bool
	IsDeleted  bool
	ReplyCount int
	CreatedAt  time.Time
}

// Page is a part of a feed or thread. NextCursor is nil on the last page.
type Page struct {
	Posts      []Post
	NextCursor *int64
}

// ListFeed returns the top-level posts of group that precede cursor, newest first.
func (s *Service) ListFeed(ctx context.Context, readerID uuid.UUID, group string, cursor *int64) (Page, error) {
	if err := validateGroup(group); err != nil {
		return Page{}, err
	}
	if err := s.requireMembership(ctx, readerID); err != nil {
		return Page{}, err
	}
	params := db.ListFeedPostsParams{ReaderID: readerID, GroupSlug: group, Cursor: math.MaxInt64}
	if cursor != nil {
		params.Cursor = *cursor
	}
	rows, err := s.queries.ListFeedPosts(ctx, params)
	if err != nil {
		return Page{}, fmt.Errorf("list posts of group %s: %w", group, err)
	}
	return toPage(rows, feedPageSize), nil
}

// ListReplies returns the replies to postID that follow cursor, oldest first.
func (s *Service) ListReplies(ctx context.Context, readerID, postID uuid.UUID, cursor *int64) (Page, error) {
	if _, err := s.GetPost(ctx, readerID, postID); err != nil {
		return Page{}, err
	}
	params := db.ListRepliesParams{ReaderID: readerID, ParentID: postID, RowLimit: replyPageSize + 1}
	if cursor != nil {
		params.Cursor = *cursor
	}
	rows, err := s.queries.ListReplies(ctx, params)
	if err != nil {
		return Page{}, fmt.Errorf("list replies to post_id %s: %w", postID, err)
	}
	return toPage(rows, replyPageSize), nil
}

// GetPost returns postID unless it or its parent is hidden or blocked by readerID.
func (s *Service) GetPost(ctx context.Context, readerID, postID uuid.UUID) (Post, error) {
	if err := s.requireMembership(ctx, readerID); err != nil {
		return Post{}, err
	}
	row, err := s.queries.GetReadablePost(ctx, db.GetReadablePostParams{ReaderID: readerID, ID: postID})
	if err == nil && row.ParentID != nil {
		_, err = s.queries.GetReadablePost(ctx, db.GetReadablePostParams{ReaderID: readerID, ID: *row.ParentID})
	}
	if err != nil {
		return Post{}, wrapLookupError(postID, err)
	}
	return toPost(row), nil
}

func wrapLookupError(postID uuid.UUID, err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return errPostNotFound
	}
	return fmt.Errorf("get post_id %s: %w", postID, err)
}

// toPage expects up to pageSize+1 rows; the extra row shows that another page exists.
func toPage(rows []db.ReadablePost, pageSize int) Page {
	var page Page
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = &rows[pageSize-1].SequenceNumber
	}
	for _, row := range rows {
		page.Posts = append(page.Posts, toPost(row))
	}
	return page
}

func toPost(row db.ReadablePost) Post {
	return Post{
		ID: row.ID, Group: row.GroupSlug, ParentID: row.ParentID, AuthorName: row.AuthorName, Body: row.Body,
		IsMine: row.IsMine, IsDeleted: row.IsDeleted, ReplyCount: int(row.ReplyCount), CreatedAt: row.CreatedAt,
	}
}
