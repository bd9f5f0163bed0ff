package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/notification"
	"enedra/server/internal/ratelimit"
)

// joinRequestLimit bounds the notifications that one account can cause by withdrawing and asking again.
var joinRequestLimit = ratelimit.Limit{Name: "join_request", MaxCount: 20, Window: time.Hour, Code: apperror.RateLimited}

// activateInvitationRow reuses the row of an invitee, which keeps its id and its email_entered_by.
var activateInvitationRow = clause.OnConflict{
	Columns:   []clause.Column{{Name: "team_id"}, {Name: "email"}},
	DoUpdates: clause.AssignmentColumns([]string{"user_id", "status", "added_at"}),
}

// JoinTeam accepts the invitation of user to teamID, or asks to join when there is none. Repeating
// it changes nothing.
func (s *Service) JoinTeam(ctx context.Context, user model.User, teamID uuid.UUID) (Detail, error) {
	err := s.changeTeam(ctx, teamID, func(lock *teamLock) error {
		summary, err := findSummary(lock.tx, user, teamID)
		if err != nil {
			return err
		}
		switch summary.ViewerRole {
		case RoleInvitee:
			return lock.activateMember(user)
		case RoleNone:
			return lock.createJoinRequest(user)
		default:
			return nil
		}
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetTeam(ctx, user, teamID)
}

// DecideJoinRequest moves the pending request requestID to status. Repeating it changes nothing.
func (s *Service) DecideJoinRequest(
	ctx context.Context, captainID, teamID, requestID uuid.UUID, status model.JoinRequestStatus,
) error {
	return s.changeTeamAsCaptain(ctx, captainID, teamID, func(lock *teamLock) error {
		var request model.JoinRequest
		if err := lock.tx.Take(&request, "id = ? AND team_id = ?", requestID, teamID).Error; err != nil {
			return apperror.WrapNotFound(err, "join request", requestID)
		}
		switch request.Status {
		case model.JoinRequestPending:
			return lock.applyJoinDecision(request.UserID, status)
		case status:
			return nil
		default:
			return apperror.New(apperror.JoinRequestDecided, "join request %s is %s", requestID, request.Status)
		}
	})
}

func (l *teamLock) createJoinRequest(user model.User) error {
	if err := joinRequestLimit.Consume(l.tx, l.now, user.ID.String(), 1); err != nil {
		return err
	}
	request := model.JoinRequest{
		ID: model.NewID(), TeamID: l.team.ID, UserID: user.ID, Status: model.JoinRequestPending, CreatedAt: l.now,
	}
	if err := l.tx.Create(&request).Error; err != nil {
		return err
	}
	var captain model.User
	if err := l.tx.Take(&captain, "id = ?", l.team.CaptainID).Error; err != nil {
		return err
	}
	payload := l.buildPayload(model.NotificationJoinRequested)
	payload.ActorID, payload.ActorName = &user.ID, user.DisplayName
	return notification.Enqueue(l.tx, l.now, []string{captain.Email}, payload)
}

func (l *teamLock) applyJoinDecision(userID uuid.UUID, status model.JoinRequestStatus) (err error) {
	var user model.User
	if err := l.tx.Take(&user, "id = ?", userID).Error; err != nil {
		return apperror.WrapNotFound(err, "user", userID)
	}
	notificationType := model.NotificationJoinDeclined
	if status == model.JoinRequestApproved {
		notificationType = model.NotificationJoinApproved
		err = l.activateMember(user)
	} else {
		err = l.closeJoinRequest(userID, model.JoinRequestDeclined)
	}
	if err != nil {
		return err
	}
	return notification.Enqueue(l.tx, l.now, []string{user.Email}, l.buildPayload(notificationType))
}

// activateMember makes user an active member, which settles both an invitation and a join request.
func (l *teamLock) activateMember(user model.User) error {
	err := l.tx.Clauses(activateInvitationRow).Create(&model.TeamMember{
		ID: model.NewID(), TeamID: l.team.ID, UserID: &user.ID, Email: user.Email,
		Status: model.TeamMemberActive, Role: model.TeamRoleMember, AddedAt: l.now,
	}).Error
	if err != nil {
		return err
	}
	if err := l.enforceMemberLimit(); err != nil {
		return err
	}
	return l.closeJoinRequest(user.ID, model.JoinRequestApproved)
}

func (l *teamLock) closeJoinRequest(userID uuid.UUID, status model.JoinRequestStatus) error {
	return l.tx.Where("team_id = ? AND user_id = ? AND status = 'pending'", l.team.ID, userID).
		Updates(&model.JoinRequest{Status: status, DecidedAt: &l.now}).Error
}
