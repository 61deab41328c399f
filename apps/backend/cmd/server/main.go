// Command server is the production entry point.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"tidelle/backend/internal/app"
	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/config"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/smtpmail"
	"tidelle/backend/internal/subscription"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	mailer, err := smtpmail.NewMailer(cfg.SMTP)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	application, err := app.New(app.Dependencies{
		Config:           cfg,
		Logger:           logger,
		Now:              time.Now,
		Pool:             pool,
		Mailer:           mailer,
		PurchaseVerifier: subscription.RejectingVerifier{},
		AppleEndpoints:   appleid.ProductionEndpoints,
		GoogleEndpoints:  googlecalendar.ProductionEndpoints,
	})
	if err != nil {
		return err
	}
	return application.Serve(ctx, application.Router)
}
