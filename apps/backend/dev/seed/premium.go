package seed

import (
	"context"
	"github.com/google/uuid"
)

func (s *Seeder) grantPremium(ctx context.Context, userID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, "UPDATE users SET premium_until = $2 WHERE id = $1", userID, s.Server.Now().AddDate(1, 0, 0))
	return err
}
