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

// NotificationKind is the group of notification types that one toggle of a user controls.
type NotificationKind string

// The values of NotificationKind.
const (
	NotificationKindApproval    NotificationKind = "approval"
	NotificationKindTeamRequest NotificationKind = "team_request"
	NotificationKindNewEvent    NotificationKind = "new_event"
)

// NotificationKindsByType has an entry for every NotificationType.
var NotificationKindsByType = map[NotificationType]NotificationKind{
	NotificationRegistrationApproved: NotificationKindApproval,
	NotificationRegistrationRejected: NotificationKindApproval,
	NotificationRegistrationReopened: NotificationKindApproval,
	NotificationRegistrationPromoted: NotificationKindApproval,
	NotificationRegisteredByTeam:     NotificationKindApproval,
	NotificationBookingCodeReissued:  NotificationKindApproval,
	NotificationEventChanged:         NotificationKindApproval,
	NotificationEventCancelled:       NotificationKindApproval,
	NotificationEventAnnouncement:    NotificationKindApproval,
	NotificationEventPublished:       NotificationKindNewEvent,
	NotificationTeamInvitation:       NotificationKindTeamRequest,
	NotificationJoinRequested:        NotificationKindTeamRequest,
	NotificationJoinApproved:         NotificationKindTeamRequest,
	NotificationJoinDeclined:         NotificationKindTeamRequest,
	NotificationCaptaincyReceived:    NotificationKindTeamRequest,
}

// Notification is one entry in the list of one user.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      NotificationKind
	Payload   NotificationPayload `gorm:"serializer:json"`
	CreatedAt time.Time
	ReadAt    *time.Time
	// RegistrationID is the user's registration for the event of Payload, until that event ends.
	RegistrationID *uuid.UUID `gorm:"->"`
}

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
	// The worker sets FieldName and ArrivalAt from EventID.
	FieldName string    `json:"fieldName,omitempty"`
	ArrivalAt time.Time `json:"arrivalAt,omitzero"`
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

// OutgoingMail is a rendered email that the SMTP server has not yet accepted.
type OutgoingMail struct {
	ID        int64
	Recipient string
	Subject   string
	Body      string
}
