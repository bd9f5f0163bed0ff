package team

import (
	"cmp"
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/imagestore"
	"enedra/server/internal/model"
)

// Input holds the properties of a team that its captain types.
type Input struct {
	// ID is read only by CreateTeam, which generates one when it is uuid.Nil.
	ID          uuid.UUID
	Name        string
	Description string
	Links       []model.TeamLink
}

// CreateTeam creates a team whose only member is captain. When input.ID exists, the request is a
// retry and updates that team.
func (s *Service) CreateTeam(ctx context.Context, captain model.User, input Input) (Detail, error) {
	team := model.Team{ID: cmp.Or(input.ID, model.NewID()), CaptainID: &captain.ID, CreatedAt: s.clock.Now()}
	if err := applyInput(&team, input); err != nil {
		return Detail{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&team).Error; err != nil {
			return err
		}
		return tx.Create(&model.TeamMember{
			ID: model.NewID(), TeamID: team.ID, UserID: &captain.ID, Email: captain.Email,
			Status: model.TeamMemberActive, Role: model.TeamRoleCaptain, AddedAt: team.CreatedAt,
		}).Error
	})
	if database.IsDuplicateID(err, "teams") {
		return s.UpdateTeam(ctx, captain, team.ID, input)
	}
	if err != nil {
		return Detail{}, err
	}
	return s.GetTeam(ctx, captain, team.ID)
}

// UpdateTeam replaces the name, description and links of teamID.
func (s *Service) UpdateTeam(ctx context.Context, captain model.User, teamID uuid.UUID, input Input) (Detail, error) {
	err := s.changeTeamAsCaptain(ctx, captain.ID, teamID, func(lock *teamLock) error {
		if err := applyInput(&lock.team, input); err != nil {
			return err
		}
		return lock.tx.Select("name", "description", "links").Updates(&lock.team).Error
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetTeam(ctx, captain, teamID)
}

// SetLogo replaces the logo of teamID with logo, or removes it when logo is nil.
func (s *Service) SetLogo(ctx context.Context, captain model.User, teamID uuid.UUID, logo *model.Image) (Detail, error) {
	err := s.changeTeamAsCaptain(ctx, captain.ID, teamID, func(lock *teamLock) (err error) {
		if lock.team.LogoImageID, err = imagestore.ReplaceImage(lock.tx, lock.team.LogoImageID, logo); err != nil {
			return err
		}
		return lock.tx.Select("logo_image_id").Updates(&lock.team).Error
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetTeam(ctx, captain, teamID)
}

// applyInput validates input and copies it to team.
func applyInput(team *model.Team, input Input) error {
	if len(lo.FindDuplicatesBy(input.Links, func(link model.TeamLink) string { return link.Type })) > 0 {
		return apperror.NewFieldError("links", "duplicate", nil)
	}
	for index, link := range input.Links {
		if !isWebURL(link.URL) {
			return apperror.NewFieldError(fmt.Sprintf("links.%d.url", index), "team_link", nil)
		}
	}
	team.Name, team.Description, team.Links = input.Name, input.Description, lo.CoalesceSliceOrEmpty(input.Links)
	return nil
}

func isWebURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Hostname() != ""
}
