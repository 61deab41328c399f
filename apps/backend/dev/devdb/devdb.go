// Package devdb creates the development database on the PostgreSQL server at DATABASE_URL.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/postgres"
)

const defaultURL = "postgres://postgres@127.0.0.1:5432/tidelle_dev?sslmode=disable"

// GetURL returns DATABASE_URL, or the address of a local server when it is unset.
func GetURL() (*url.URL, error) {
	return url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
}

// Open creates the database if it is missing and migrates it. With isTemporary, the database
// has a random name and closeDatabase drops it.
func Open(ctx context.Context, isTemporary bool) (pool *pgxpool.Pool, closeDatabase func(), err error) {
	databaseURL, err := GetURL()
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if isTemporary {
		databaseURL.Path = "/tidelle_temporary_" + strings.ToLower(rand.Text())
	}
	adminURL := *databaseURL
	adminURL.Path = "/postgres"
	adminPool, err := pgxpool.New(ctx, adminURL.String())
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}

	name := strings.TrimPrefix(databaseURL.Path, "/")
	var exists bool
	if err := adminPool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, nil, fmt.Errorf("cannot reach PostgreSQL at %s: start it or set DATABASE_URL (%s)", databaseURL.Host, cause)
	}
	identifier := pgx.Identifier{name}.Sanitize()
	if !exists {
		if _, err := adminPool.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
			return nil, nil, fmt.Errorf("create database %s: %w", identifier, err)
		}
	}
	pool, err = postgres.Open(ctx, databaseURL.String())
	return pool, func() {
		pool.Close()
		if isTemporary {
			_, _ = adminPool.Exec(context.Background(), "DROP DATABASE "+identifier+" WITH (FORCE)")
		}
		adminPool.Close()
	}, err
}
