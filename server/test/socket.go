package test

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"enedra/server/internal/realtime"
)

const socketReadTimeout = 20 * time.Second

// Socket is a WebSocket client. It reads only while one of its methods runs.
type Socket struct {
	connection *websocket.Conn
	publisher  *realtime.Publisher
	userID     uuid.UUID
}

// DialSocket sends a WebSocket handshake for path. The connection is nil unless statusCode is 101.
func (s *Server) DialSocket(t *testing.T, path string, header http.Header) (connection *websocket.Conn, statusCode int) {
	t.Helper()
	url := strings.Replace(s.URL, "http", "ws", 1) + path
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), url, header)
	require.NotNil(t, response, "dial %s: %v", path, err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { _ = connection.Close() })
	}
	return connection, response.StatusCode
}

// OpenSocket connects the session of client to s and waits for subscription.started.
func (s *Server) OpenSocket(t *testing.T, client *Client) *Socket {
	t.Helper()
	connection, statusCode := s.DialSocket(t, "/ws", http.Header{"Authorization": {"Bearer " + client.Token}})
	require.Equal(t, http.StatusSwitchingProtocols, statusCode)
	socket := &Socket{connection: connection, publisher: realtime.NewPublisher(s.DB, slog.Default()), userID: client.User.ID}
	require.Equal(t, realtime.SubscriptionStarted, socket.ReadMessage(t).Type)
	return socket
}

// ReadMessage waits for the next message.
func (s *Socket) ReadMessage(t *testing.T) realtime.Message {
	t.Helper()
	require.NoError(t, s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	var message realtime.Message
	require.NoError(t, s.connection.ReadJSON(&message))
	return message
}

// ReadPublishedMessages returns the unread messages that were published before the call. Messages
// arrive in order, so it publishes a sentinel and reads up to it.
func (s *Socket) ReadPublishedMessages(t *testing.T) []realtime.Message {
	t.Helper()
	sentinel := realtime.Message{Type: "test.sentinel"}
	s.publisher.PublishToUsers(t.Context(), []uuid.UUID{s.userID}, sentinel)
	var messages []realtime.Message
	for message := s.ReadMessage(t); message != sentinel; message = s.ReadMessage(t) {
		messages = append(messages, message)
	}
	return messages
}

// ReadCloseCode discards messages until the server closes the socket.
func (s *Socket) ReadCloseCode(t *testing.T) int {
	t.Helper()
	err := s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout))
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}
