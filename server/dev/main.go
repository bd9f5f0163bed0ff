// Command dev is the development server. It prints mail to the console, serves the /dev routes and
// keeps its data in a database of its own on the PostgreSQL server at DATABASE_URL.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3/middleware/cors"

	"enedra/server/internal/app"
	"enedra/server/internal/clock"
	"enedra/server/internal/database"
	"enedra/server/internal/httpapi"
	"enedra/server/test"
)

var (
	address        = flag.String("address", cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"), "address to listen on")
	databaseName   = flag.String("database", "enedra_dev", "name of the database, created when missing")
	resetsDatabase = flag.Bool("reset", false, "drop the database first")
	seedsOnly      = flag.Bool("seed", false, "load the demo data and exit")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := prepareDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	mailSender := &consoleMailSender{}
	dependencies := app.Dependencies{
		Router:        httpapi.NewRouter(logger, nil),
		DB:            db,
		DatabaseURL:   databaseURL,
		Clock:         clock.System{},
		Logger:        logger,
		MailSender:    mailSender,
		WeatherSource: &test.FakeWeatherSource{Clock: clock.System{}},
		JWTSecret:     []byte("development-secret-of-32-or-more-bytes"),
	}
	seeder, err := newSeeder(dependencies)
	if err != nil {
		return err
	}
	if *seedsOnly {
		return seeder.loadDemoData(ctx)
	}

	// The browser preview runs on another port.
	dependencies.Router.Use(cors.New(cors.Config{MaxAge: 3600}))
	registerDevRoutes(dependencies.Router, mailSender, seeder)
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	fmt.Printf("API: http://localhost:%d\n", listener.Addr().(*net.TCPAddr).Port)
	return application.Run(ctx, listener)
}

func prepareDatabase() (databaseURL string, err error) {
	if *resetsDatabase {
		if err := test.DropDatabase(*databaseName); err != nil {
			return "", err
		}
	}
	return test.CreateDatabase(*databaseName)
}
