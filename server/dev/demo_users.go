package main

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"enedra/server/internal/account"
	"enedra/server/internal/model"
)

// These names are fictional.
var otherPlayerNames = []string{
	"Petros Lazos", "Sofia Rigou", "Γιώργος Αντωνίου", "Maria Dimou", "Kostas Vlachos", "Δήμητρα Καρρά",
	"Andreas Filis", "Κώστας Μανιάτης", "Irini Zerva", "Thanos Raptis", "Βασίλης Σταύρου", "Katerina Liakou",
}

type demoUsers struct {
	player       model.User
	captain      model.User
	organizer    model.User
	otherPlayers []model.User
}

func (s *seeder) createUsers(ctx context.Context) demoUsers {
	return demoUsers{
		player:    s.createUser(ctx, demoEmails["player"], "Eleni Markou"),
		captain:   s.createUser(ctx, demoEmails["captain"], "Nikos Pappas"),
		organizer: s.createUser(ctx, demoEmails["organizer"], "Stavros Kallis"),
		otherPlayers: lo.Map(otherPlayerNames, func(displayName string, index int) model.User {
			return s.createUser(ctx, fmt.Sprintf("player%d@example.com", index+2), displayName)
		}),
	}
}

func (s *seeder) createUser(ctx context.Context, email, displayName string) model.User {
	user := s.signIn(ctx, email).User
	return lo.Must(s.services.Accounts.UpdateUser(ctx, user.ID, account.UserUpdate{DisplayName: &displayName}))
}
