package test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"enedra/server/internal/app"
	"enedra/server/internal/database"
	"enedra/server/internal/httpapi"
	"enedra/server/internal/job"
	"enedra/server/internal/notification"
)

// JWTSecret signs the tokens of every Server.
const JWTSecret = "test-secret-of-32-or-more-bytes-in-length"

// Server is the whole application on a loopback port, with its own database and with fakes.
type Server struct {
	URL         string
	DatabaseURL string
	DB          *gorm.DB
	Clock       *FakeClock
	Mail        *FakeMailSender
	Weather     *FakeWeatherSource
	// Anonymous sends no bearer token.
	Anonymous *Client
	// Organizer owns what CreateField, CreateDraft and PublishEvent create.
	Organizer *Client
	// Stop shuts the server down and waits for it. It also runs when the test ends.
	Stop    func()
	jobs    []job.Job
	workers []notification.Worker
}

// StartServer starts a Server that stops when t ends.
func StartServer(t *testing.T) *Server {
	t.Helper()
	server := &Server{DatabaseURL: CreateMigratedDatabase(t), Clock: &FakeClock{}, Mail: &FakeMailSender{}}
	server.Clock.Set(StartTime)
	server.Weather = &FakeWeatherSource{Clock: server.Clock}
	server.startApp(t)
	server.Organizer = server.SignUpAs(t, "organizer@example.com", "Organizer")
	return server
}

// StartReplica starts a second Server with the database, clock and fakes of s.
func (s *Server) StartReplica(t *testing.T) *Server {
	t.Helper()
	replica := *s
	replica.startApp(t)
	replica.Organizer = replica.Anonymous.WithSession(s.Organizer.Session)
	return &replica
}

// RunJob runs the scheduled job name once.
func (s *Server) RunJob(t *testing.T, name string) {
	t.Helper()
	scheduledJob, exists := lo.Find(s.jobs, func(candidate job.Job) bool { return candidate.Name == name })
	require.True(t, exists, "no job has the name %q", name)
	require.NoError(t, scheduledJob.Run(t.Context()))
}

func (s *Server) startApp(t *testing.T) {
	t.Helper()
	db, err := database.Open(s.DatabaseURL)
	require.NoError(t, err)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	application, err := app.New(app.Dependencies{
		Router:        httpapi.NewRouter(logger, nil),
		DB:            db,
		DatabaseURL:   s.DatabaseURL,
		Clock:         s.Clock,
		Logger:        logger,
		MailSender:    s.Mail,
		WeatherSource: s.Weather,
		JWTSecret:     []byte(JWTSecret),
	})
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	s.URL, s.DB = "http://"+listener.Addr().String(), db
	// Without keep-alive, no unused connection delays the shutdown.
	s.Anonymous = NewClient(s.URL, &http.Client{Transport: &http.Transport{DisableKeepAlives: true}})
	// Jobs and workers run only on request, so that a test controls their timing.
	s.jobs, application.Jobs = application.Jobs, nil
	s.workers, application.Workers = application.Workers, nil

	ctx, cancel := context.WithCancel(context.Background())
	runError := make(chan error)
	go func() { runError <- application.Run(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runError)
		assert.NoError(t, database.Close(db))
	})
	t.Cleanup(s.Stop)
}
