package realtime

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/model"
)

const (
	pingInterval         = 25 * time.Second
	pongTimeout          = 60 * time.Second
	writeTimeout         = 10 * time.Second
	closeFrameTimeout    = time.Second
	maxPendingFrameCount = 256
	maxClientFrameBytes  = 256
)

// socket is one WebSocket connection. The Hub calls only its non-blocking methods while it
// dispatches, so a slow client delays no other.
type socket struct {
	connection         *websocket.Conn
	sessionID          uuid.UUID
	frameSignal        chan struct{}
	sessionCheckSignal chan struct{}
	closeSignal        chan struct{}
	closeOnce          sync.Once

	mutex         sync.Mutex
	pendingFrames []string
}

func newSocket(connection *websocket.Conn, sessionID uuid.UUID) *socket {
	return &socket{
		connection:         connection,
		sessionID:          sessionID,
		frameSignal:        make(chan struct{}, 1),
		sessionCheckSignal: make(chan struct{}, 1),
		closeSignal:        make(chan struct{}),
	}
}

// enqueueFrame skips a frame that equals a pending one, because both cause the same refetch.
func (s *socket) enqueueFrame(frame string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if slices.Contains(s.pendingFrames, frame) {
		return
	}
	if len(s.pendingFrames) == maxPendingFrameCount {
		s.pendingFrames = nil
		go s.close(websocket.CloseTryAgainLater)
		return
	}
	s.pendingFrames = append(s.pendingFrames, frame)
	sendSignal(s.frameSignal)
}

func (s *socket) requestSessionCheck() {
	sendSignal(s.sessionCheckSignal)
}

// close ignores errors, because the client may have disconnected already.
func (s *socket) close(closeCode int) {
	s.closeOnce.Do(func() {
		closeFrame := websocket.FormatCloseMessage(closeCode, "")
		_ = s.connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(closeFrameTimeout))
		_ = s.connection.Close()
		close(s.closeSignal)
	})
}

// readUntilClosed discards data frames. It returns when no pong arrives within pongTimeout.
func (s *socket) readUntilClosed() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetReadLimit(maxClientFrameBytes)
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

func (s *socket) writeUntilClosed(db *gorm.DB) {
	pingTicks := time.Tick(pingInterval)
	var err error
	for err == nil {
		select {
		case <-s.closeSignal:
			return
		case <-s.frameSignal:
			err = s.writePendingFrames()
		case <-s.sessionCheckSignal:
			err = s.requireSession(db)
		case <-pingTicks:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		s.close(websocket.ClosePolicyViolation)
	} else {
		s.close(websocket.CloseTryAgainLater)
	}
}

func (s *socket) writePendingFrames() error {
	s.mutex.Lock()
	frames := s.pendingFrames
	s.pendingFrames = nil
	s.mutex.Unlock()

	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, frame := range frames {
		if err := s.connection.WriteMessage(websocket.TextMessage, []byte(frame)); err != nil {
			return err
		}
	}
	return nil
}

func (s *socket) requireSession(db *gorm.DB) error {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	return db.WithContext(ctx).Take(&model.Session{ID: s.sessionID}).Error
}

// sendSignal does nothing when signal already holds a value.
func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
