package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// memberRowLock makes the removal of a member wait for the registration that it has to cancel. A
// member whose removal came first is skipped, because that transaction may be waiting for the event lock.
var memberRowLock = clause.Locking{Strength: "KEY SHARE", Options: clause.LockingOptionsSkipLocked}

// SkipReason says why RegisterTeam created no registration for a member.
type SkipReason string

// The values of SkipReason.
const (
	SkipAlreadyRegistered SkipReason = "already_registered"
	SkipRejected          SkipReason = "rejected"
	SkipNotMember         SkipReason = "not_member"
)

// SkippedMember is a selected member without a new registration.
type SkippedMember struct {
	MemberID uuid.UUID
	// Reason is nil for an invitee.
	Reason *SkipReason
}

// Registration is what a captain may read of a registration that the team made.
type Registration struct {
	ID               uuid.UUID
	MemberID         uuid.UUID
	Status           model.RegistrationStatus
	WaitlistPosition *int
}

// RegistrationResult is the outcome of RegisterTeam.
type RegistrationResult struct {
	Created []Registration
	Skipped []SkippedMember
}

// RegisterTeam registers the members memberIDs of teamID for eventID, in that order.
func (s *Service) RegisterTeam(
	ctx context.Context, captainID, eventID, teamID uuid.UUID, memberIDs []uuid.UUID,
) (RegistrationResult, error) {
	memberIDs = lo.Uniq(memberIDs)
	var result RegistrationResult
	err := s.registrations.RunWithEventLock(ctx, eventID, func(lock *registration.EventLock) error {
		if err := registration.RequireOpen(lock.Event, captainID, lock.Now); err != nil {
			return err
		}
		team, err := FindCaptainedTeam(lock.Tx, captainID, teamID)
		if err != nil {
			return err
		}
		members, err := lockMembers(lock.Tx, teamID, memberIDs)
		if err != nil {
			return err
		}
		outcome, err := lock.CreateRegistrations(lo.Map(members, func(member model.TeamMember, _ int) registration.Applicant {
			return registration.Applicant{Email: member.Email, UserID: member.UserID, TeamID: &teamID}
		}))
		if err != nil {
			return err
		}
		result.Skipped = listSkippedMembers(memberIDs, members, outcome.Existing)
		if result.Created, err = loadRegistrations(lock, members, outcome.Created); err != nil {
			return err
		}
		return notifyRegisteredMembers(lock, team, outcome.Created)
	})
	return result, err
}

// lockMembers returns those of memberIDs that are in teamID, in the order of memberIDs.
func lockMembers(tx *gorm.DB, teamID uuid.UUID, memberIDs []uuid.UUID) ([]model.TeamMember, error) {
	var members []model.TeamMember
	err := tx.Clauses(memberRowLock).Find(&members, "team_id = ? AND id IN ?", teamID, memberIDs).Error
	membersByID := indexMembersByID(members)
	return lo.FilterMap(memberIDs, func(memberID uuid.UUID, _ int) (model.TeamMember, bool) {
		member, isMember := membersByID[memberID]
		return member, isMember
	}), err
}

func indexMembersByID(members []model.TeamMember) map[uuid.UUID]model.TeamMember {
	return lo.KeyBy(members, func(member model.TeamMember) uuid.UUID { return member.ID })
}

func listSkippedMembers(memberIDs []uuid.UUID, members []model.TeamMember, existing []model.Registration) []SkippedMember {
	membersByID := indexMembersByID(members)
	existingByEmail := lo.KeyBy(existing, func(row model.Registration) string { return *row.Email })
	var skipped []SkippedMember
	for _, memberID := range memberIDs {
		member, isMember := membersByID[memberID]
		if !isMember {
			skipped = append(skipped, SkippedMember{memberID, new(SkipNotMember)})
		} else if row, isRegistered := existingByEmail[member.Email]; isRegistered {
			skipped = append(skipped, SkippedMember{memberID, getSkipReason(member, row)})
		}
	}
	return skipped
}

func getSkipReason(member model.TeamMember, existing model.Registration) *SkipReason {
	switch {
	case member.Status != model.TeamMemberActive:
		return nil
	case existing.Status == model.RegistrationRejected:
		return new(SkipRejected)
	default:
		return new(SkipAlreadyRegistered)
	}
}

// loadRegistrations adds the member id and the waitlist position to each of created.
func loadRegistrations(
	lock *registration.EventLock, members []model.TeamMember, created []model.Registration,
) ([]Registration, error) {
	membersByEmail := lo.KeyBy(members, func(member model.TeamMember) string { return member.Email })
	createdIDs := lo.Map(created, func(row model.Registration, _ int) uuid.UUID { return row.ID })
	details, err := registration.ListDetails(lock.Tx, lock.Event.ID, createdIDs)
	return lo.Map(details, func(detail registration.Detail, _ int) Registration {
		return Registration{detail.ID, membersByEmail[*detail.Email].ID, detail.Status, detail.WaitlistPosition}
	}), err
}

// notifyRegisteredMembers notifies every player of created but the captain, who sees the summary.
func notifyRegisteredMembers(lock *registration.EventLock, team model.Team, created []model.Registration) error {
	others := lo.Reject(created, func(row model.Registration, _ int) bool { return team.IsCaptain(lo.FromPtr(row.UserID)) })
	rowsByType := lo.GroupBy(others, func(row model.Registration) model.NotificationType {
		if row.Status == model.RegistrationApproved {
			return model.NotificationRegistrationApproved
		}
		return model.NotificationRegisteredByTeam
	})
	for notificationType, rows := range rowsByType {
		payload := model.NewEventPayload(notificationType, lock.Event)
		payload.TeamID, payload.TeamName = &team.ID, team.Name
		if err := lock.NotifyPlayers(rows, payload); err != nil {
			return err
		}
	}
	return nil
}
