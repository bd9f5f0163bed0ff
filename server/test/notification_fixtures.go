package test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
	"enedra/server/internal/mail"
	"enedra/server/internal/notification"
)

// DrainWorkers stores every notification and sends every mail that is due at s.Clock.
func (s *Server) DrainWorkers(t T) {
	t.Helper()
	for _, worker := range s.workers {
		require.NoError(t, worker.DrainQueue(t.Context()))
	}
}

// StartWorkers polls the queues, as production does, until t ends.
func (s *Server) StartWorkers(t *testing.T) {
	t.Helper()
	var group sync.WaitGroup
	group.Go(func() { notification.RunWorkers(t.Context(), s.workers) })
	t.Cleanup(group.Wait)
}

// ListNotificationMails returns the mails sent to recipient, oldest first, without sign-in codes.
func (s *Server) ListNotificationMails(recipient string) []mail.Message {
	return lo.Reject(s.Mail.ListMessages(recipient), func(message mail.Message, _ int) bool {
		return signInCodePattern.MatchString(message.Subject)
	})
}

// ListNotifications returns the notifications of c that have kind, newest first.
func (c *Client) ListNotifications(t T, kind api.NotificationKind) []api.Notification {
	t.Helper()
	list := Decode[api.NotificationList](t, c.Get(t, "/me/notifications"), http.StatusOK)
	return lo.Filter(list.Items, func(item api.Notification, _ int) bool { return item.Kind == kind })
}
