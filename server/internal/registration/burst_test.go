package registration_test

import (
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"enedra/server/api"
	"enedra/server/test"
)

// registerConcurrently returns the registration that each of clients receives.
func registerConcurrently(t *testing.T, clients []*test.Client, event api.Event) []api.Registration {
	t.Helper()
	return test.RunConcurrently(clients, func(client *test.Client) api.Registration {
		return client.RegisterForEvent(t, event).Registration
	})
}

func TestFiftyConcurrentPlayersOnThreeReplicasFillExactlyTheCapacity(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 10, ApprovalMode: "auto"})
	replicas := []*test.Server{server, server.StartReplica(t), server.StartReplica(t)}
	clients := lo.Times(50, func(index int) *test.Client { return replicas[index%len(replicas)].SignUp(t) })

	registrations := registerConcurrently(t, clients, event)

	getStatus := func(registration api.Registration) api.RegistrationStatus { return registration.Status }
	assert.Equal(t, map[api.RegistrationStatus]int{"approved": 10, "pending": 40}, lo.CountValuesBy(registrations, getStatus))
}

func TestConcurrentPlayersReceiveConsecutiveWaitlistPositions(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{Capacity: 1, ApprovalMode: "auto"})
	server.RegisterPlayer(t, event)
	clients := lo.Times(30, func(int) *test.Client { return server.SignUp(t) })

	registrations := registerConcurrently(t, clients, event)

	positions := lo.Map(registrations, func(registration api.Registration, _ int) int { return *registration.WaitlistPosition })
	assert.ElementsMatch(t, lo.RangeFrom(1, 30), positions)
}

func TestConcurrentRequestsOfOnePlayerReturnOneRegistration(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{ApprovalMode: "auto"})
	client := server.SignUp(t)

	registrations := registerConcurrently(t, slices.Repeat([]*test.Client{client}, 10), event)

	assert.Equal(t, slices.Repeat(registrations[:1], 10), registrations)
	assert.Equal(t, 1, client.GetEvent(t, event).OccupiedCount)
}

func TestBurstForOneEventWaitsOnOneConnection(t *testing.T) {
	t.Parallel()
	server, event := startWithEvent(t, test.EventOptions{})
	clients := lo.Times(5, func(int) *test.Client { return server.SignUp(t) })
	lockHolder := server.DB.Begin().Exec("SELECT FROM events FOR UPDATE")
	require.NoError(t, lockHolder.Error)
	countWaitingConnections := func() (connectionCount int64) {
		server.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&connectionCount)
		return connectionCount
	}

	registrations := lo.Async(func() []api.Registration { return registerConcurrently(t, clients, event) })

	assert.Eventually(t, func() bool { return countWaitingConnections() > 0 }, 5*time.Second, 10*time.Millisecond)
	assert.Never(t, func() bool { return countWaitingConnections() > 1 }, 300*time.Millisecond, 10*time.Millisecond)
	require.NoError(t, lockHolder.Rollback().Error)
	<-registrations
}
