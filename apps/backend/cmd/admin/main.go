// Command admin runs operator tasks against the database at DATABASE_URL.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/postgres/db"
)

var errUsage = errors.New("usage: DATABASE_URL=... admin (grant-moderator EMAIL | revoke-moderator EMAIL | rotate-sync-epoch)")

func main() {
	if err := runCommand(context.Background(), os.Getenv("DATABASE_URL"), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, databaseURL string, args []string) error {
	if databaseURL == "" {
		return errUsage
	}
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer pool.Close()
	queries := db.New(pool)

	switch {
	case len(args) == 2 && args[0] == "grant-moderator":
		return setModeratorRole(ctx, queries, args[1], true)
	case len(args) == 2 && args[0] == "revoke-moderator":
		return setModeratorRole(ctx, queries, args[1], false)
	case len(args) == 1 && args[0] == "rotate-sync-epoch":
		return queries.RotateSyncEpoch(ctx)
	default:
		return errUsage
	}
}

func setModeratorRole(ctx context.Context, queries *db.Queries, email string, isModerator bool) error {
	rowCount, err := queries.SetModeratorRole(ctx, db.SetModeratorRoleParams{Email: email, IsModerator: isModerator})
	if err == nil && rowCount == 0 {
		return errors.New("EMAIL matches no account")
	}
	return err
}
