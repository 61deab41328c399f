// Command dev is the development entry point: the real server with stand-ins and sample accounts.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"tidelle/backend/dev/devdb"
	"tidelle/backend/dev/fakemail"
	"tidelle/backend/dev/seed"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/config"
)

func main() {
	temporaryDatabase := flag.Bool("temporary-database", false, "use a new database and drop it on exit")
	flag.Parse()
	if err := runServer(*temporaryDatabase); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func loadConfig() (config.Config, error) {
	// The default covers every interface so that a phone on the same network can connect.
	listenAddress := cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080")
	_, port, err := net.SplitHostPort(listenAddress)
	if err != nil {
		return config.Config{}, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	return config.Config{
		ListenAddress:  listenAddress,
		PublicURL:      cmp.Or(os.Getenv("PUBLIC_URL"), "http://localhost:"+port),
		SecretKey:      "development-only-secret-key-0123456789",
		ContactEmail:   "support@tidelle.example",
		AllowedOrigins: []string{cmp.Or(os.Getenv("PREVIEW_ORIGIN"), "http://localhost:8081")},
		MediaDirectory: cmp.Or(os.Getenv("MEDIA_DIRECTORY"), "media"),
		BlockedTerms:   []string{"miracle cure"},
	}, nil
}

func runServer(temporaryDatabase bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	cfg, err := loadConfig()
	if err != nil {
		return err
	}
	pool, closeDatabase, err := devdb.Open(ctx, temporaryDatabase)
	if err != nil {
		return err
	}
	defer closeDatabase()

	mux := http.NewServeMux()
	mailer := fakemail.NewMailer(os.Stdout)
	deps := app.Dependencies{
		Config: cfg,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:    time.Now,
		Pool:   pool,
		Mailer: mailer,
	}
	err = errors.Join(
		installFakeBilling(&deps, mux),
		installFakeApple(&deps, mux),
		installFakeGoogle(&deps, mux),
		generateMissingMedia(cfg.MediaDirectory),
	)
	if err != nil {
		return err
	}
	application, err := app.New(deps)
	if err != nil {
		return err
	}
	seeder := &seed.Seeder{Pool: pool, Server: application.Server}
	if err := seeder.SeedSamples(ctx); err != nil {
		return err
	}
	registerDevRoutes(mux, mailer, seeder)
	mux.Handle("/", application.Router)

	fmt.Printf("Tidelle dev server: %s\nSign in with any address; the code is printed here. Sample accounts:\n", cfg.PublicURL)
	for _, sample := range seed.SampleAccounts {
		fmt.Printf("  %-28s %s\n", sample.Email, sample.Description)
	}
	return application.Serve(ctx, allowOrigin(cfg.AllowedOrigins[0], mux))
}
