package account

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

const sessionLifetime = 180 * 24 * time.Hour

// Principal is an authenticated user with the session that they used.
type Principal struct {
	model.User
	SessionID uuid.UUID
}

// SignInResult is a bearer token with its user.
type SignInResult struct {
	Token string
	User  model.User
}

// Authenticate returns the Principal of token, or an Unauthorized error.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return Principal{}, apperror.New(apperror.Unauthorized, "invalid bearer token: %v", err)
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Principal{}, apperror.New(apperror.Unauthorized, "jti claim %q is not a session id", claims.ID)
	}
	var principal Principal
	err = s.db.WithContext(ctx).Raw(`
		SELECT users.*, sessions.id AS session_id
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ?`, sessionID).Take(&principal).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, apperror.New(apperror.Unauthorized, "session %s is revoked", sessionID)
	}
	return principal, err
}

// SignOut revokes the session of principal and closes its sockets.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	if err := s.db.WithContext(ctx).Delete(&model.Session{ID: principal.SessionID}).Error; err != nil {
		return err
	}
	s.publisher.CloseRevokedSockets(ctx, principal.ID)
	return nil
}

func (s *Service) startSession(ctx context.Context, user model.User) (SignInResult, error) {
	now := s.clock.Now()
	session := model.Session{ID: model.NewID(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := linkRowsByEmail(tx, user); err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
	if err != nil {
		return SignInResult{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.secret)
	return SignInResult{Token: token, User: user}, err
}

// linkRowsByEmail gives user the memberships and registrations made before the account existed.
func linkRowsByEmail(tx *gorm.DB, user model.User) error {
	err := tx.Exec("UPDATE team_members SET user_id = ?, status = 'active' WHERE email = ? AND user_id IS NULL",
		user.ID, user.Email).Error
	if err != nil {
		return err
	}
	return tx.Exec("UPDATE registrations SET user_id = ? WHERE email = ? AND user_id IS NULL",
		user.ID, user.Email).Error
}
