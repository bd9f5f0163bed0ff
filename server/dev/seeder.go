package main

import (
	"context"
	"time"

	"github.com/samber/lo"

	"enedra/server/internal/account"
	"enedra/server/internal/app"
	"enedra/server/internal/httpapi"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/test"
)

var demoEmails = map[string]string{
	"player":    "player@example.com",
	"captain":   "captain@example.com",
	"organizer": "organizer@example.com",
}

// seeder creates the demo data through the services, so the data obeys every rule. Its services
// have a clock that it can set to the past. A refused call is a bug in the demo data and panics.
type seeder struct {
	services   *httpapi.Handlers
	clock      *test.FakeClock
	mailSender *test.FakeMailSender
}

func newSeeder(dependencies app.Dependencies) (*seeder, error) {
	clock, mailSender := &test.FakeClock{}, &test.FakeMailSender{}
	dependencies.Clock, dependencies.MailSender = clock, mailSender
	dependencies.Router = httpapi.NewRouter(dependencies.Logger, nil)
	application, err := app.New(dependencies)
	if err != nil {
		return nil, err
	}
	return &seeder{services: application.Handlers, clock: clock, mailSender: mailSender}, nil
}

// loadDemoData does nothing when the demo organizer exists.
func (s *seeder) loadDemoData(ctx context.Context) error {
	defer func() { s.clock.Set(time.Now()) }()

	var organizerCount int64
	err := s.services.DB.Model(&model.User{}).Where("email = ?", demoEmails["organizer"]).Count(&organizerCount).Error
	if err != nil || organizerCount > 0 {
		return err
	}
	s.rewindClock(60 * 24 * time.Hour)
	users := s.createUsers(ctx)
	fields := s.createFields(ctx, users.organizer)
	demoTeam := s.createTeams(ctx, users)
	s.createHistory(ctx, users, fields, demoTeam)
	s.createEvents(ctx, users, fields, demoTeam)
	return nil
}

// rewindClock sets the clock of the services to age before the real time.
func (s *seeder) rewindClock(age time.Duration) {
	s.clock.Set(time.Now().Add(-age))
}

func (s *seeder) signIn(ctx context.Context, email string) account.SignInResult {
	client := account.Client{IPAddress: "demo", Locale: i18n.English}
	lo.Must0(s.services.Accounts.RequestCode(ctx, client, email))
	return lo.Must(s.services.Accounts.SignInWithCode(ctx, client, email, s.mailSender.GetSignInCode(email)))
}
