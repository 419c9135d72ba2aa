package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	requestTimeout    = time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 32 << 10
)

// ListenAndServe calls Serve on the configured address.
func (a *App) ListenAndServe(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.Address())
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve runs until ctx is cancelled or a worker fails. It then finishes the requests in progress,
// and only afterwards stops the workers that those requests rely on.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	group, groupCtx := errgroup.WithContext(ctx)
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(workerCtx) })
	}
	group.Go(func() error {
		a.Logger.Info("listening", "address", listener.Addr().String())
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		defer stopWorkers()
		<-groupCtx.Done()
		a.Logger.Info("shutting down")
		shutdownCtx, cancel := context.WithTimeout(workerCtx, shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
