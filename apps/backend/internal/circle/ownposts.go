package circle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// OwnPost is a post as its author exports it.
type OwnPost struct {
	ID          uuid.UUID
	Group       string
	ParentID    *uuid.UUID
	Body        string
	IsAnonymous bool
	IsHidden    bool
	CreatedAt   time.Time
}

// ListOwnPosts returns every post and reply of authorID, oldest first.
func (s *Service) ListOwnPosts(ctx context.Context, authorID uuid.UUID) ([]OwnPost, error) {
	rows, err := s.queries.ListOwnPosts(ctx, authorID)
	if err != nil {
		return nil, fmt.Errorf("list posts of user_id %s: %w", authorID, err)
	}
	posts := make([]OwnPost, len(rows))
	for index, row := range rows {
		posts[index] = OwnPost{
			ID: row.ID, Group: row.GroupSlug, ParentID: row.ParentID, Body: row.Body,
			IsAnonymous: row.IsAnonymous, IsHidden: isHiddenStatus(row.Status), CreatedAt: row.CreatedAt,
		}
	}
	return posts, nil
}

// DeletePost erases the body and author of postID, which must belong to authorID.
func (s *Service) DeletePost(ctx context.Context, authorID, postID uuid.UUID) error {
	post, err := s.queries.GetAuthoredPost(ctx, postID)
	if err != nil {
		return wrapLookupError(postID, err)
	}
	if *post.AuthorID != authorID {
		return errPostNotFound
	}
	return s.queries.ErasePost(ctx, postID)
}
