package circle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/postgres/db"
)

// Block describes a block to the user who made it.
type Block struct {
	ID uuid.UUID
	// AuthorName is nil when the block was made from an anonymous post.
	AuthorName *string
	Group      string
	CreatedAt  time.Time
}

// BlockAuthor hides from blockerID the posts that share the author and the anonymity of postID.
func (s *Service) BlockAuthor(ctx context.Context, blockerID, postID uuid.UUID) error {
	if err := s.requireMembership(ctx, blockerID); err != nil {
		return err
	}
	post, err := s.queries.GetAuthoredPost(ctx, postID)
	if err != nil {
		return wrapLookupError(postID, err)
	}
	if *post.AuthorID == blockerID {
		return errOwnPost
	}
	return s.queries.CreateAuthorBlock(ctx, db.CreateAuthorBlockParams{
		BlockerID: blockerID, AuthorID: *post.AuthorID, IsAnonymous: post.IsAnonymous, GroupSlug: post.GroupSlug, CreatedAt: s.now(),
	})
}

// ListBlocks returns the blocks of blockerID, newest first.
func (s *Service) ListBlocks(ctx context.Context, blockerID uuid.UUID) ([]Block, error) {
	rows, err := s.queries.ListAuthorBlocks(ctx, blockerID)
	if err != nil {
		return nil, fmt.Errorf("list blocks of user_id %s: %w", blockerID, err)
	}
	blocks := make([]Block, len(rows))
	for index, row := range rows {
		blocks[index] = Block{ID: row.ID, AuthorName: row.AuthorName, Group: row.GroupSlug, CreatedAt: row.CreatedAt}
	}
	return blocks, nil
}

// DeleteBlock removes blockID if it belongs to blockerID.
func (s *Service) DeleteBlock(ctx context.Context, blockerID, blockID uuid.UUID) error {
	return s.queries.DeleteAuthorBlock(ctx, db.DeleteAuthorBlockParams{ID: blockID, BlockerID: blockerID})
}
