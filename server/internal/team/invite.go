package team

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/ratelimit"
)

// maxMemberCount includes invitees.
const maxMemberCount = 200

var invitationLimit = ratelimit.Limit{
	Name: "team_invitation", MaxCount: 200, Window: 24 * time.Hour, Code: apperror.InvitationLimit,
}

// InvitationResult is the outcome of InviteMembers.
type InvitationResult struct {
	Invited []Member
	// Existing holds the emails that were already members or invitees. They are not notified again.
	Existing []Member
}

// InviteMembers invites all of emails to teamID, or none when a limit is exceeded.
func (s *Service) InviteMembers(
	ctx context.Context, captainID, teamID uuid.UUID, emails []string,
) (InvitationResult, error) {
	var result InvitationResult
	err := s.changeTeamAsCaptain(ctx, captainID, teamID, func(lock *teamLock) error {
		var existingEmails []string
		err := lock.tx.Raw("UPDATE team_members SET email_entered_by = ? WHERE team_id = ? AND email IN ? RETURNING email",
			captainID, teamID, emails).Pluck("email", &existingEmails).Error
		if err != nil {
			return err
		}
		if err := lock.createInvitations(captainID, lo.Without(lo.Uniq(emails), existingEmails...)); err != nil {
			return err
		}
		var members []Member
		err = selectMembers(lock.tx, captainID).Find(&members, "teams.id = ? AND team_members.email IN ?", teamID, emails).Error
		result.Existing, result.Invited = lo.FilterReject(members, func(member Member, _ int) bool {
			return slices.Contains(existingEmails, *member.Email)
		})
		return err
	})
	return result, err
}

func (l *teamLock) createInvitations(captainID uuid.UUID, emails []string) error {
	if len(emails) == 0 {
		return nil
	}
	var users []model.User
	if err := l.tx.Select("id", "email").Find(&users, "email IN ?", emails).Error; err != nil {
		return err
	}
	userIDsByEmail := lo.Associate(users, func(user model.User) (string, *uuid.UUID) { return user.Email, &user.ID })
	invitees := lo.Map(emails, func(email string, _ int) model.TeamMember {
		return model.TeamMember{
			ID: model.NewID(), TeamID: l.team.ID, UserID: userIDsByEmail[email], Email: email, EmailEnteredBy: &captainID,
			Status: model.TeamMemberPendingSignup, Role: model.TeamRoleMember, AddedAt: l.now,
		}
	})
	if err := l.tx.Create(&invitees).Error; err != nil {
		return err
	}
	if err := l.enforceMemberLimit(); err != nil {
		return err
	}
	if err := invitationLimit.Consume(l.tx, l.now, captainID.String(), len(emails)); err != nil {
		return err
	}
	return notification.Enqueue(l.tx, l.now, emails, l.buildPayload(model.NotificationTeamInvitation))
}

// enforceMemberLimit returns TeamFull when the rows inserted so far exceed maxMemberCount.
func (l *teamLock) enforceMemberLimit() error {
	var memberCount int64
	if err := l.tx.Model(&model.TeamMember{}).Where("team_id = ?", l.team.ID).Count(&memberCount).Error; err != nil {
		return err
	}
	if memberCount > maxMemberCount {
		return apperror.New(apperror.TeamFull, "team %s would have %d members", l.team.ID, memberCount).
			WithParams(i18n.Params{"Limit": maxMemberCount})
	}
	return nil
}
