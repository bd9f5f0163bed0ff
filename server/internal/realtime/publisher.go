// Package realtime tells connected apps which data to refetch. Messages cross replicas through
// PostgreSQL's LISTEN and NOTIFY.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	channelName = "realtime"
	// A NOTIFY payload is limited to 8,000 bytes, and an encoded user id takes 39.
	maxRecipientsPerEnvelope = 180
)

// MessageType names the data that changed.
type MessageType string

// The values of MessageType.
const (
	RegistrationUpdated MessageType = "registration.updated"
	EventPublished      MessageType = "event.published"
	EventUpdated        MessageType = "event.updated"
	EventCancelled      MessageType = "event.cancelled"
	TeamUpdated         MessageType = "team.updated"
	NotificationCreated MessageType = "notification.created"
	// SubscriptionStarted says that every later change will be reported, and that earlier ones may
	// have been missed. It is the first message of a socket, and repeats after a LISTEN reconnect.
	SubscriptionStarted MessageType = "subscription.started"
)

// Message is the JSON that an app receives. It carries ids only.
type Message struct {
	Type    MessageType `json:"type"`
	EventID *uuid.UUID  `json:"eventId,omitempty"`
	TeamID  *uuid.UUID  `json:"teamId,omitempty"`
}

// envelope is the NOTIFY payload.
type envelope struct {
	Message     Message     `json:"message,omitzero"`
	UserIDs     []uuid.UUID `json:"userIds,omitempty"`
	IsBroadcast bool        `json:"isBroadcast,omitempty"`
	// IsRevocation replaces Message: the sockets of UserIDs must check that their session exists.
	IsRevocation bool `json:"isRevocation,omitempty"`
}

// Publisher sends messages to every replica. Call it after the commit. It logs a failure and does
// not return it: the change is already stored, and an app refetches when it reconnects.
type Publisher struct {
	db     *gorm.DB
	logger *slog.Logger
}

// NewPublisher returns a Publisher that notifies through db.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger}
}

// PublishToUsers sends message to the sockets of userIDs.
func (p *Publisher) PublishToUsers(ctx context.Context, userIDs []uuid.UUID, message Message) {
	var envelopes []envelope
	for chunk := range slices.Chunk(userIDs, maxRecipientsPerEnvelope) {
		envelopes = append(envelopes, envelope{Message: message, UserIDs: chunk})
	}
	p.sendEnvelopes(ctx, envelopes...)
}

// PublishToAll sends message to every socket.
func (p *Publisher) PublishToAll(ctx context.Context, message Message) {
	p.sendEnvelopes(ctx, envelope{Message: message, IsBroadcast: true})
}

// CloseRevokedSockets closes, on every replica, the sockets of userID whose session row is deleted.
func (p *Publisher) CloseRevokedSockets(ctx context.Context, userID uuid.UUID) {
	p.sendEnvelopes(ctx, envelope{UserIDs: []uuid.UUID{userID}, IsRevocation: true})
}

// sendEnvelopes sends one NOTIFY per envelope, all in one statement.
func (p *Publisher) sendEnvelopes(ctx context.Context, envelopes ...envelope) {
	if len(envelopes) == 0 {
		return
	}
	payloads, err := json.Marshal(envelopes)
	if err == nil {
		err = p.db.WithContext(ctx).
			Exec("SELECT pg_notify(?, value) FROM json_array_elements_text(?)", channelName, string(payloads)).Error
	}
	if err != nil {
		p.logger.Error("publish realtime message", "type", envelopes[0].Message.Type, "error", err)
	}
}
