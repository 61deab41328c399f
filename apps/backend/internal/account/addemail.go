package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

var (
	errEmailInUse      = apperror.New(apperror.Conflict, "email_in_use", "email belongs to another account")
	errEmailAlreadySet = apperror.New(apperror.Conflict, "email_already_set", "account has a different email")
)

// AddEmail consumes code and stores email on an account without one. It never replaces an
// address, so a compromised token cannot remove the owner's sign-in method.
func (s *Service) AddEmail(ctx context.Context, userID uuid.UUID, email, code, clientIP string) (Account, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Account{}, err
	}
	// The code is checked first, so only the address's owner can learn that it is in use.
	if err := s.consumeEmailCode(ctx, email, code, clientIP); err != nil {
		return Account{}, err
	}
	user, err := s.queries.AddUserEmail(ctx, db.AddUserEmailParams{ID: userID, Email: &email})
	if errors.Is(err, pgx.ErrNoRows) {
		return Account{}, errEmailAlreadySet
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.ConstraintName == "users_email_key" {
		return Account{}, errEmailInUse
	}
	if err != nil {
		return Account{}, fmt.Errorf("add email to user_id %s: %w", userID, err)
	}
	return toAccount(user), nil
}
