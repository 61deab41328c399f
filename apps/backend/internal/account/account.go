package account

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

const maxDisplayNameLength = 30

var (
	errDisplayNameInvalid  = apperror.New(apperror.Invalid, "display_name_invalid", "displayName must contain a letter and at most 30 code points")
	errDisplayNameReserved = apperror.New(apperror.Invalid, "display_name_reserved", "displayName is reserved")

	reservedNames = []string{"anonymous", "admin", "administrator", "mod", "moderator", "staff", "support"}
)

// Account is the part of a user row that its owner can read.
type Account struct {
	ID          uuid.UUID
	Email       *string
	DisplayName *string
	IsModerator bool
}

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	user, err := s.queries.GetUser(ctx, userID)
	if err != nil {
		return Account{}, fmt.Errorf("get user_id %s: %w", userID, err)
	}
	return toAccount(user), nil
}

// UpdateDisplayName stores displayName with its whitespace collapsed.
func (s *Service) UpdateDisplayName(ctx context.Context, userID uuid.UUID, displayName string) (Account, error) {
	displayName, err := normalizeDisplayName(displayName)
	if err != nil {
		return Account{}, err
	}
	user, err := s.queries.UpdateDisplayName(ctx, db.UpdateDisplayNameParams{ID: userID, DisplayName: &displayName})
	if err != nil {
		return Account{}, fmt.Errorf("update display name of user_id %s: %w", userID, err)
	}
	return toAccount(user), nil
}

func normalizeDisplayName(displayName string) (string, error) {
	// Only base letters are compared, so accents, digits and punctuation cannot bypass reservedNames.
	letters := strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(displayName))
	if letters == "" || utf8.RuneCountInString(displayName) > maxDisplayNameLength {
		return "", errDisplayNameInvalid
	}
	if slices.Contains(reservedNames, letters) || strings.Contains(letters, "tidelle") {
		return "", errDisplayNameReserved
	}
	return strings.Join(strings.Fields(displayName), " "), nil
}

func toAccount(user db.User) Account {
	return Account{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, IsModerator: user.IsModerator}
}
