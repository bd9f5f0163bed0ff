package realtime

import (
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// Hub delivers the messages of every replica's Publisher to the sockets of this replica.
type Hub struct {
	db          *gorm.DB
	databaseURL string
	logger      *slog.Logger

	mutex           sync.Mutex
	socketsByUserID map[uuid.UUID][]*socket
	isListening     bool
	isStopped       bool
}

// NewHub returns a Hub that listens at databaseURL and reads sessions from db.
func NewHub(db *gorm.DB, databaseURL string, logger *slog.Logger) *Hub {
	return &Hub{db: db, databaseURL: databaseURL, logger: logger, socketsByUserID: map[uuid.UUID][]*socket{}}
}

// ServeConnection sends the messages for userID to connection, and returns once it is closed.
func (h *Hub) ServeConnection(connection *websocket.Conn, userID, sessionID uuid.UUID) {
	socket := newSocket(connection, sessionID)
	defer socket.close(websocket.CloseGoingAway)
	if isAdded := h.addSocket(userID, socket); !isAdded {
		return
	}
	defer h.removeSocket(userID, socket)
	go socket.writeUntilClosed(h.db)
	socket.readUntilClosed()
}

func (h *Hub) addSocket(userID uuid.UUID, socket *socket) (isAdded bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return false
	}
	h.socketsByUserID[userID] = append(h.socketsByUserID[userID], socket)
	if h.isListening {
		startSubscription(socket)
	}
	return true
}

func (h *Hub) removeSocket(userID uuid.UUID, socket *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUserID[userID] = lo.Without(h.socketsByUserID[userID], socket)
	if len(h.socketsByUserID[userID]) == 0 {
		delete(h.socketsByUserID, userID)
	}
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if isListening {
		for _, socket := range h.listAllSockets() {
			startSubscription(socket)
		}
	}
}

func (h *Hub) dispatchEnvelope(envelope envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := lo.FlatMap(envelope.UserIDs, func(userID uuid.UUID, _ int) []*socket { return h.socketsByUserID[userID] })
	if envelope.IsBroadcast {
		sockets = h.listAllSockets()
	}
	frame := encodeFrame(envelope.Message)
	for _, socket := range sockets {
		if envelope.IsRevocation {
			socket.requestSessionCheck()
		} else {
			socket.enqueueFrame(frame)
		}
	}
}

func (h *Hub) closeAllSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	var group sync.WaitGroup
	for _, socket := range h.listAllSockets() {
		group.Go(func() { socket.close(websocket.CloseGoingAway) })
	}
	group.Wait()
}

// listAllSockets requires h.mutex.
func (h *Hub) listAllSockets() []*socket {
	return lo.Flatten(lo.Values(h.socketsByUserID))
}

// startSubscription compensates for the revocations and messages that socket missed until now.
func startSubscription(socket *socket) {
	socket.requestSessionCheck()
	socket.enqueueFrame(encodeFrame(Message{Type: SubscriptionStarted}))
}

func encodeFrame(message Message) string {
	return string(lo.Must(json.Marshal(message)))
}
