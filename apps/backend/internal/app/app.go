// Package app is the composition root shared by the production and development entry points.
package app

import (
	"log/slog"
	"slices"
	_ "time/tzdata" // Users' zones must resolve on hosts without a zone database.

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/account"
	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/calendar"
	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/config"
	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/httpapi"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/media"
	"tidelle/backend/internal/secrets"
	"tidelle/backend/internal/share"
	"tidelle/backend/internal/subscription"
)

// Dependencies is everything that an entry point chooses.
type Dependencies struct {
	Config           config.Config
	Logger           *slog.Logger
	Now              clock.Clock
	Pool             *pgxpool.Pool
	Mailer           account.Mailer
	PurchaseVerifier subscription.PurchaseVerifier
	AppleEndpoints   appleid.Endpoints
	GoogleEndpoints  googlecalendar.Endpoints
}

// App is an assembled server.
type App struct {
	Server *httpapi.Server
	Router *gin.Engine
	Jobs   []jobs.Job
}

// New constructs every service. It starts no goroutine.
func New(deps Dependencies) (*App, error) {
	cfg := deps.Config
	keyring, err := secrets.NewKeyring(cfg.SecretKey)
	if err != nil {
		return nil, err
	}
	appleClient, err := appleid.NewClient(cfg.Apple, deps.AppleEndpoints, deps.Now)
	if err != nil {
		return nil, err
	}
	googleClient := googlecalendar.NewClient(cfg.Google, deps.GoogleEndpoints, cfg.PublicURL+"/calendar/callback")
	subscriptions := subscription.NewService(deps.Pool, deps.Now, deps.PurchaseVerifier)
	mediaService, err := media.NewService(cfg.MediaDirectory, subscriptions)
	if err != nil {
		return nil, err
	}
	server := &httpapi.Server{
		Config:        cfg,
		Logger:        deps.Logger,
		Now:           deps.Now,
		PingDatabase:  deps.Pool.Ping,
		Accounts:      account.NewService(deps.Pool, deps.Now, keyring, deps.Mailer, appleClient),
		Sync:          datasync.NewService(deps.Pool),
		Subscriptions: subscriptions,
		Circle:        circle.NewService(deps.Pool, deps.Now, subscriptions, cfg.BlockedTerms),
		Shares:        share.NewService(deps.Pool, deps.Now, subscriptions),
		Calendar:      calendar.NewService(deps.Pool, deps.Now, keyring, googleClient),
		Media:         mediaService,
	}
	router, err := httpapi.NewRouter(server)
	if err != nil {
		return nil, err
	}
	allJobs := slices.Concat(
		server.Accounts.Jobs(), subscriptions.Jobs(), server.Circle.Jobs(), server.Shares.Jobs(), server.Calendar.Jobs(),
	)
	return &App{Server: server, Router: router, Jobs: allJobs}, nil
}
