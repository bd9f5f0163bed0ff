package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationType says what happened. Each type belongs to one of the three notification kinds.
type NotificationType string

// The values of NotificationType.
const (
	NotificationRegistrationApproved NotificationType = "registration_approved"
	NotificationRegistrationRejected NotificationType = "registration_rejected"
	NotificationRegistrationReopened NotificationType = "registration_reopened"
	NotificationRegistrationPromoted NotificationType = "registration_promoted"
	NotificationRegisteredByTeam     NotificationType = "registered_by_team"
	NotificationBookingCodeReissued  NotificationType = "booking_code_reissued"
	NotificationEventChanged         NotificationType = "event_changed"
	NotificationEventCancelled       NotificationType = "event_cancelled"
	NotificationEventAnnouncement    NotificationType = "event_announcement"
	NotificationEventPublished       NotificationType = "event_published"
	NotificationTeamInvitation       NotificationType = "team_invitation"
	NotificationJoinRequested        NotificationType = "join_requested"
	NotificationJoinApproved         NotificationType = "join_approved"
	NotificationJoinDeclined         NotificationType = "join_declined"
	NotificationCaptaincyReceived    NotificationType = "captaincy_received"
)

// NotificationPayload is the stored, language-neutral content of a notification.
type NotificationPayload struct {
	Type       NotificationType `json:"type"`
	EventID    *uuid.UUID       `json:"eventId,omitempty"`
	EventTitle string           `json:"eventTitle,omitempty"`
	TeamID     *uuid.UUID       `json:"teamId,omitempty"`
	TeamName   string           `json:"teamName,omitempty"`
	// ActorID and ActorName identify the player who asked to join a team.
	ActorID   *uuid.UUID `json:"actorId,omitempty"`
	ActorName string     `json:"actorName,omitempty"`
	// Text is the rejection reason, the cancellation reason or the announcement.
	Text          string      `json:"text,omitempty"`
	PreviousTerms *EventTerms `json:"previousTerms,omitempty"`
	CurrentTerms  *EventTerms `json:"currentTerms,omitempty"`
}

// NewEventPayload returns a payload of notificationType about event.
func NewEventPayload(notificationType NotificationType, event Event) NotificationPayload {
	return NotificationPayload{Type: notificationType, EventID: &event.ID, EventTitle: event.Title}
}

// NotificationOutboxEntry is a payload that the worker has not yet delivered to its recipients.
type NotificationOutboxEntry struct {
	ID              int64
	RecipientEmails []string            `gorm:"serializer:json"`
	Payload         NotificationPayload `gorm:"serializer:json"`
	CreatedAt       time.Time
}

// TableName implements GORM's schema.Tabler.
func (NotificationOutboxEntry) TableName() string {
	return "notification_outbox"
}
