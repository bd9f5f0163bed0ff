package team

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/model"
)

// DeleteTeam applies DeleteOrArchiveTeam to teamID for its captain userID.
func (s *Service) DeleteTeam(ctx context.Context, userID, teamID uuid.UUID) error {
	return s.changeTeamAsCaptain(ctx, userID, teamID, func(lock *teamLock) error {
		return DeleteOrArchiveTeam(lock.tx, lock.team, lock.now)
	})
}

// DeleteOrArchiveTeam deletes team, whose row tx has locked. When registrations or linked incidents
// refer to it, they stay, and so does an archived row that holds only its name.
func DeleteOrArchiveTeam(tx *gorm.DB, team model.Team, now time.Time) error {
	err := errors.Join(
		tx.Delete(&model.TeamMember{}, "team_id = ?", team.ID).Error,
		tx.Delete(&model.JoinRequest{}, "team_id = ?", team.ID).Error,
		tx.Delete(&model.Incident{}, "team_id = ? AND event_id IS NULL", team.ID).Error,
		tx.Delete(&model.Image{}, "id = ?", team.LogoImageID).Error,
	)
	if err != nil {
		return err
	}
	deletion := tx.
		Where("NOT EXISTS (SELECT FROM registrations WHERE team_id = teams.id)").
		Where("NOT EXISTS (SELECT FROM incidents WHERE team_id = teams.id)").
		Delete(&team)
	if deletion.Error != nil || deletion.RowsAffected > 0 {
		return deletion.Error
	}
	return tx.Exec("UPDATE teams SET archived_at = ?, captain_id = NULL, description = '', links = '[]' WHERE id = ?",
		now, team.ID).Error
}
