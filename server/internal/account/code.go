package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"enedra/server/internal/apperror"
	"enedra/server/internal/database"
	"enedra/server/internal/i18n"
	"enedra/server/internal/mail"
	"enedra/server/internal/model"
)

const (
	codeLifetime         = 10 * time.Minute
	maxWrongAttemptCount = 5
)

// Client describes the origin of a sign-in request.
type Client struct {
	IPAddress string
	Locale    i18n.Locale
}

// RequestCode emails a new code to email, replacing any earlier one. It behaves the same whether
// or not email has an account.
func (s *Service) RequestCode(ctx context.Context, client Client, email string) error {
	if err := s.consumeAttempt(ctx, codeRequestLimit, email, client.IPAddress); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SignInCode{
		Email:     email,
		CodeHash:  s.hashCode(email, code),
		ExpiresAt: s.clock.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return err
	}
	// The mail bypasses the outbox, which would store the code in plain text.
	params := i18n.Params{"Code": code}
	err = s.mailSender.Send(ctx, mail.Message{
		Recipient: email,
		Subject:   i18n.Translate(client.Locale, "mail.sign_in_code.subject", params),
		Body:      i18n.Translate(client.Locale, "mail.sign_in_code.body", params),
	})
	if err != nil {
		return errors.Join(apperror.New(apperror.MailUnavailable, "the mail server did not accept the message"), err)
	}
	return nil
}

// SignInWithCode starts a session for email and creates its account on first use.
func (s *Service) SignInWithCode(ctx context.Context, client Client, email, code string) (SignInResult, error) {
	if err := s.redeemCode(ctx, client, email, code); err != nil {
		return SignInResult{}, err
	}
	user, err := s.findOrCreateUser(ctx, email, client.Locale)
	if err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, user)
}

// redeemCode deletes the stored code of email if it equals code, and counts a wrong attempt if not.
func (s *Service) redeemCode(ctx context.Context, client Client, email, code string) error {
	if err := s.consumeAttempt(ctx, codeAttemptLimit, email, client.IPAddress); err != nil {
		return err
	}
	isMatch := false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var storedCode model.SignInCode
		err := tx.Clauses(database.RowLock).
			Where("expires_at > ? AND wrong_attempt_count < ?", s.clock.Now(), maxWrongAttemptCount).
			Take(&storedCode, "email = ?", email).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.New(apperror.CodeExpired, "email has no valid sign-in code")
		}
		if err != nil {
			return err
		}
		isMatch = hmac.Equal(storedCode.CodeHash, s.hashCode(email, code))
		if !isMatch {
			return tx.Model(&storedCode).Update("wrong_attempt_count", storedCode.WrongAttemptCount+1).Error
		}
		return errors.Join(
			tx.Delete(&storedCode).Error, codeAttemptLimit.Reset(tx, email), codeRequestLimit.Reset(tx, email))
	})
	if err != nil {
		return err
	}
	if !isMatch {
		return apperror.New(apperror.WrongCode, "code does not match the latest code sent to email")
	}
	return nil
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(email + ":" + code))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}
