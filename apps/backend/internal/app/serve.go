package app

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"tidelle/backend/internal/jobs"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the background jobs and serves handler until ctx is canceled, then waits for
// requests in progress.
func (a *App) Serve(ctx context.Context, handler http.Handler) error {
	var jobGroup sync.WaitGroup
	defer jobGroup.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	for _, job := range a.Jobs {
		jobGroup.Go(func() { jobs.RunPeriodically(ctx, a.Server.Logger, job) })
	}

	server := &http.Server{
		Addr:              a.Server.Config.ListenAddress,
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.ListenAndServe() }()
	a.Server.Logger.Info("server starting", "address", server.Addr)

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on LISTEN_ADDRESS %q: %w", server.Addr, err)
	case <-ctx.Done():
		shutdownContext, cancelShutdown := context.WithTimeout(context.Background(), shutdownTimeout)
		defer cancelShutdown()
		return server.Shutdown(shutdownContext)
	}
}
