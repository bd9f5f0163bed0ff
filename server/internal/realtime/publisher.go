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
	for chunk := range slices.Chunk(userIDs, maxRecipientsPerEnvelope) {
		p.sendEnvelope(ctx, envelope{Message: message, UserIDs: chunk})
	}
}

// PublishToAll sends message to every socket.
func (p *Publisher) PublishToAll(ctx context.Context, message Message) {
	p.sendEnvelope(ctx, envelope{Message: message, IsBroadcast: true})
}

// CloseRevokedSockets closes, on every replica, the sockets of userID whose session row is deleted.
func (p *Publisher) CloseRevokedSockets(ctx context.Context, userID uuid.UUID) {
	p.sendEnvelope(ctx, envelope{UserIDs: []uuid.UUID{userID}, IsRevocation: true})
}

func (p *Publisher) sendEnvelope(ctx context.Context, envelope envelope) {
	payload, err := json.Marshal(envelope)
	if err == nil {
		err = p.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error
	}
	if err != nil {
		p.logger.Error("publish realtime message", "type", envelope.Message.Type, "error", err)
	}
}
