// Command enedra is the production server. docs/operations.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"enedra/server/internal/app"
	"enedra/server/internal/clock"
	"enedra/server/internal/config"
	"enedra/server/internal/database"
	"enedra/server/internal/httpapi"
	"enedra/server/internal/mail"
	"enedra/server/internal/weather"
)

// The live heap is small, so at Go's default of 100 the collector runs every few dozen list requests.
const gcPercent = 200

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	application, err := app.New(app.Dependencies{
		Router:        httpapi.NewRouter(logger, settings.TrustedProxies),
		DB:            db,
		DatabaseURL:   settings.DatabaseURL,
		Clock:         clock.System{},
		Logger:        logger,
		MailSender:    mailSender,
		WeatherSource: weather.NewOpenMeteoSource(settings.WeatherAPIURL),
		JWTSecret:     []byte(settings.JWTSecret),
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Run(ctx, listener)
}
