package team

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/registration"
)

// LeaveTeam ends the membership, the invitation and the pending join request of user in teamID,
// whichever exist.
func (s *Service) LeaveTeam(ctx context.Context, user model.User, teamID uuid.UUID) error {
	return s.changeTeam(ctx, teamID, func(lock *teamLock) error {
		err := lock.tx.Delete(&model.JoinRequest{}, "team_id = ? AND user_id = ? AND status = 'pending'", teamID, user.ID).Error
		if err != nil {
			return err
		}
		var member model.TeamMember
		err = lock.tx.Take(&member, "team_id = ? AND email = ?", teamID, user.Email).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return s.deleteMember(lock, member)
	})
}

// RemoveMember removes the member or the invitee memberID from teamID.
func (s *Service) RemoveMember(ctx context.Context, captainID, teamID, memberID uuid.UUID) error {
	return s.changeTeamAsCaptain(ctx, captainID, teamID, func(lock *teamLock) error {
		member, err := lock.findMember(memberID)
		if err != nil {
			return err
		}
		return s.deleteMember(lock, member)
	})
}

// TransferCaptaincy makes the active member memberID the captain, and captainID a member.
func (s *Service) TransferCaptaincy(ctx context.Context, captainID, teamID, memberID uuid.UUID) error {
	return s.changeTeamAsCaptain(ctx, captainID, teamID, func(lock *teamLock) error {
		member, err := lock.findMember(memberID)
		if err != nil || member.Role == model.TeamRoleCaptain {
			return err
		}
		if member.Status != model.TeamMemberActive {
			return apperror.New(apperror.TeamMemberNotActive, "member %s is %s", memberID, member.Status)
		}
		err = errors.Join(
			lock.tx.Exec("UPDATE team_members SET role = 'member' WHERE team_id = ? AND role = 'captain'", teamID).Error,
			lock.tx.Exec("UPDATE team_members SET role = 'captain' WHERE id = ?", memberID).Error,
			lock.tx.Exec("UPDATE teams SET captain_id = ? WHERE id = ?", member.UserID, teamID).Error,
		)
		if err != nil {
			return err
		}
		payload := lock.buildPayload(model.NotificationCaptaincyReceived)
		return notification.Enqueue(lock.tx, lock.now, []string{member.Email}, payload)
	})
}

func (l *teamLock) findMember(memberID uuid.UUID) (model.TeamMember, error) {
	var member model.TeamMember
	err := l.tx.Take(&member, "id = ? AND team_id = ?", memberID, l.team.ID).Error
	return member, apperror.WrapNotFound(err, "team member", memberID)
}

// deleteMember deletes member. An active member keeps their registrations; an invitee never agreed to them.
func (s *Service) deleteMember(lock *teamLock, member model.TeamMember) error {
	if member.Role == model.TeamRoleCaptain {
		return apperror.New(apperror.CaptainCannotLeave, "member %s captains team %s", member.ID, member.TeamID)
	}
	if err := lock.tx.Delete(&member).Error; err != nil {
		return err
	}
	if member.Status == model.TeamMemberActive {
		return nil
	}
	match := model.Registration{TeamID: &member.TeamID, Email: &member.Email}
	eventLocks, err := registration.CancelFutureRegistrations(lock.tx, s.clock, match)
	lock.eventLocks = eventLocks
	return err
}
