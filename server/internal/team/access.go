package team

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

// FindCaptainedTeam returns the team teamID, or NotFound or Forbidden unless userID captains it.
func FindCaptainedTeam(db *gorm.DB, userID, teamID uuid.UUID) (model.Team, error) {
	team, err := findTeam(db, teamID)
	if err != nil {
		return model.Team{}, err
	}
	return team, requireCaptain(team, userID)
}

func findTeam(db *gorm.DB, teamID uuid.UUID) (model.Team, error) {
	var team model.Team
	err := db.Take(&team, "id = ? AND archived_at IS NULL", teamID).Error
	return team, apperror.WrapNotFound(err, "team", teamID)
}

func requireCaptain(team model.Team, userID uuid.UUID) error {
	if !team.IsCaptain(userID) {
		return apperror.New(apperror.Forbidden, "user %s does not captain team %s", userID, team.ID)
	}
	return nil
}
