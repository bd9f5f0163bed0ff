package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay  = 500 * time.Millisecond
	databaseTimeout = 10 * time.Second
	// listenIdleTimeout is the time without a NOTIFY after which the connection is pinged.
	listenIdleTimeout = 10 * time.Second
)

// Run delivers messages until ctx is cancelled, then closes every socket. It reconnects to the
// database after any failure.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeAllSockets()
	for {
		err := h.listenUntilFailure(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.Warn("LISTEN connection failed; reconnecting", "error", err)
		}
	}
}

func (h *Hub) listenUntilFailure(ctx context.Context) error {
	connection, err := h.openListenConnection(ctx)
	if err != nil {
		return err
	}
	h.setListening(true)
	defer h.setListening(false)
	for err == nil {
		if err = h.receiveEnvelope(ctx, connection); pgconn.Timeout(err) {
			err = pingConnection(ctx, connection)
		}
	}
	return errors.Join(err, connection.Close(ctx))
}

func (h *Hub) openListenConnection(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, h.databaseURL)
	if err != nil {
		return nil, err
	}
	// application_name identifies the connection in pg_stat_activity.
	if _, err := connection.Exec(ctx, "SET application_name = 'enedra_listener'; LISTEN "+channelName); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	return connection, nil
}

func (h *Hub) receiveEnvelope(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenIdleTimeout)
	defer cancel()
	notification, err := connection.WaitForNotification(ctx)
	if err != nil {
		return err
	}
	var envelope envelope
	if err := json.Unmarshal([]byte(notification.Payload), &envelope); err != nil {
		return err
	}
	h.dispatchEnvelope(envelope)
	return nil
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
