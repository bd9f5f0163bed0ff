package httpapi

import (
	"strings"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"enedra/server/internal/account"
)

const (
	bearerSubprotocol = "bearer"
	// socketBufferBytes holds any one message.
	socketBufferBytes = 256
)

type socketPrincipalKey struct{}

func (h *Handlers) registerWebSocketRoutes(router *fiber.App) {
	router.Get("/ws", storeSocketPrincipal, websocket.New(h.serveWebSocket, websocket.Config{
		Subprotocols:    []string{bearerSubprotocol},
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
	}))
}

// storeSocketPrincipal uses Locals, which outlive the upgrade; the context of the request does not.
func storeSocketPrincipal(c fiber.Ctx) error {
	c.Locals(socketPrincipalKey{}, getPrincipal(c.Context()))
	return c.Next()
}

func (h *Handlers) serveWebSocket(connection *websocket.Conn) {
	principal := connection.Locals(socketPrincipalKey{}).(account.Principal)
	h.Hub.ServeConnection(connection.Conn, principal.ID, principal.SessionID)
}

// getSubprotocolToken reads "Sec-WebSocket-Protocol: bearer, <token>", the only header that the
// standard WebSocket constructor can set.
func getSubprotocolToken(c fiber.Ctx) string {
	subprotocol, token, _ := strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ",")
	if subprotocol != bearerSubprotocol {
		return ""
	}
	return strings.TrimSpace(token)
}
