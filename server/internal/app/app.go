// Package app builds the services, routes and jobs from injected dependencies and runs them.
package app

import (
	"context"
	"log/slog"
	"net"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"enedra/server/internal/account"
	"enedra/server/internal/accountdeletion"
	"enedra/server/internal/checkin"
	"enedra/server/internal/clock"
	"enedra/server/internal/event"
	"enedra/server/internal/field"
	"enedra/server/internal/httpapi"
	"enedra/server/internal/imagestore"
	"enedra/server/internal/incident"
	"enedra/server/internal/job"
	"enedra/server/internal/mail"
	"enedra/server/internal/notification"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
	"enedra/server/internal/team"
	"enedra/server/internal/weather"
)

const shutdownTimeout = 15 * time.Second

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	// Router comes from httpapi.NewRouter. Routes already on it run before the API's middleware.
	Router *fiber.App
	DB     *gorm.DB
	// DatabaseURL is the address of DB. The LISTEN connection is opened outside the pool.
	DatabaseURL   string
	Clock         clock.Clock
	Logger        *slog.Logger
	MailSender    mail.Sender
	WeatherSource weather.Source
	JWTSecret     []byte
}

// App is one replica of the server.
type App struct {
	Handlers     *httpapi.Handlers
	Jobs         []job.Job
	Workers      []notification.Worker
	dependencies Dependencies
}

// New builds the services and registers their routes on dependencies.Router.
func New(dependencies Dependencies) (*App, error) {
	db, clock, logger := dependencies.DB, dependencies.Clock, dependencies.Logger
	publisher := realtime.NewPublisher(db, logger)
	registrations := registration.NewService(db, clock, publisher, logger)
	handlers := &httpapi.Handlers{
		DB:              db,
		Accounts:        account.NewService(db, clock, dependencies.MailSender, publisher, dependencies.JWTSecret),
		AccountDeletion: accountdeletion.NewService(db, clock, publisher, registrations),
		Fields:          field.NewService(db, clock),
		Events:          event.NewService(db, clock, publisher, registrations),
		Registrations:   registrations,
		CheckIns:        checkin.NewService(db, clock, publisher, registrations),
		Teams:           team.NewService(db, clock, publisher, registrations),
		Incidents:       incident.NewService(db, clock),
		Images:          imagestore.NewService(db, clock),
		Weather:         weather.NewService(db, clock, dependencies.WeatherSource, logger),
		Notifications:   notification.NewService(db, clock, dependencies.MailSender, logger),
		Hub:             realtime.NewHub(db, dependencies.DatabaseURL, logger),
	}
	if err := handlers.RegisterRoutes(dependencies.Router); err != nil {
		return nil, err
	}
	jobs := slices.Concat(
		handlers.Accounts.ListJobs(),
		handlers.Events.ListJobs(),
		handlers.Weather.ListJobs(),
		handlers.Notifications.ListJobs(),
	)
	return &App{Handlers: handlers, Jobs: jobs, Workers: handlers.Notifications.ListWorkers(), dependencies: dependencies}, nil
}

// Run serves listener and runs the jobs and workers until ctx is cancelled. It then closes the
// sockets and waits for open requests.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	router := a.dependencies.Router
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	group.Go(func() error { return job.RunScheduler(ctx, a.dependencies.Logger, a.Jobs) })
	group.Go(func() error {
		a.Handlers.Hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		notification.RunWorkers(ctx, a.Workers)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		// Fiber closes listener only if it has started to serve it.
		defer func() { _ = listener.Close() }()
		return router.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}
