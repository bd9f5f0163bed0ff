package model

import (
	"time"

	"github.com/google/uuid"
)

// Team is a group of players with one captain.
type Team struct {
	ID          uuid.UUID
	Name        string
	Description string
	Links       []TeamLink `gorm:"serializer:json"`
	LogoImageID *uuid.UUID
	// CaptainID is nil once the team is archived.
	CaptainID  *uuid.UUID
	CreatedAt  time.Time
	ArchivedAt *time.Time
}

// IsCaptain reports whether userID captains t.
func (t Team) IsCaptain(userID uuid.UUID) bool {
	return t.CaptainID != nil && *t.CaptainID == userID
}

// TeamLink is a social page or the website of a team.
type TeamLink struct {
	Type string `json:"type"`
	URL  string `json:"url"`
}

// TeamMemberStatus says whether a TeamMember has joined or is only invited.
type TeamMemberStatus string

// The values of TeamMemberStatus.
const (
	TeamMemberPendingSignup TeamMemberStatus = "pending_signup"
	TeamMemberActive        TeamMemberStatus = "active"
)

// TeamRole is the role of a TeamMember.
type TeamRole string

// The values of TeamRole.
const (
	TeamRoleCaptain TeamRole = "captain"
	TeamRoleMember  TeamRole = "member"
)

// TeamMember is the membership of one email in one team, or its invitation.
type TeamMember struct {
	ID     uuid.UUID
	TeamID uuid.UUID
	// UserID is nil until Email signs up.
	UserID *uuid.UUID
	Email  string
	// EmailEnteredBy is the captain who last typed Email.
	EmailEnteredBy *uuid.UUID
	Status         TeamMemberStatus
	Role           TeamRole
	AddedAt        time.Time
}

// JoinRequestStatus is the lifecycle state of a JoinRequest.
type JoinRequestStatus string

// The values of JoinRequestStatus.
const (
	JoinRequestPending  JoinRequestStatus = "pending"
	JoinRequestApproved JoinRequestStatus = "approved"
	JoinRequestDeclined JoinRequestStatus = "declined"
)

// JoinRequest is the application of one user to one team.
type JoinRequest struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	UserID    uuid.UUID
	Status    JoinRequestStatus
	CreatedAt time.Time
	DecidedAt *time.Time
}
