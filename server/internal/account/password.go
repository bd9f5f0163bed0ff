package account

import (
	"context"
	"crypto/rand"
	"sync"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// getDummyHash returns the hash that is compared when an email has no password, so that known and
// unknown emails take the same time.
var getDummyHash = sync.OnceValue(func() []byte {
	return lo.Must(bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost))
})

// SignInWithPassword starts a session for the account of email.
func (s *Service) SignInWithPassword(ctx context.Context, client Client, email, password string) (SignInResult, error) {
	if err := validatePasswordLength(password); err != nil {
		return SignInResult{}, err
	}
	if err := s.consumeAttempt(ctx, passwordAttemptLimit, email, client.IPAddress); err != nil {
		return SignInResult{}, err
	}
	db := s.db.WithContext(ctx)
	var user model.User
	if err := db.Find(&user, "email = ?", email).Error; err != nil {
		return SignInResult{}, err
	}
	passwordHash := user.PasswordHash
	if len(passwordHash) == 0 {
		passwordHash = getDummyHash()
	}
	if bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) != nil {
		return SignInResult{}, apperror.New(apperror.WrongCredentials, "email and password match no account")
	}
	if err := passwordAttemptLimit.Reset(db, email); err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, user)
}

// SetPassword redeems code, stores password and revokes the other sessions of principal.
func (s *Service) SetPassword(ctx context.Context, client Client, principal Principal, code, password string) error {
	if err := validatePasswordLength(password); err != nil {
		return err
	}
	if err := s.redeemCode(ctx, client, principal.Email, code); err != nil {
		return err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&principal.User).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		if err := passwordAttemptLimit.Reset(tx, principal.Email); err != nil {
			return err
		}
		return tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", principal.ID, principal.SessionID).Error
	})
	if err != nil {
		return err
	}
	s.publisher.CloseRevokedSockets(ctx, principal.ID)
	return nil
}

func validatePasswordLength(password string) error {
	if len(password) > maxPasswordBytes {
		params := i18n.Params{"Length": len(password), "Limit": maxPasswordBytes}
		return apperror.NewFieldError("password", "password_too_long", params)
	}
	return nil
}
