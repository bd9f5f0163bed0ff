package notification

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/mail"
	"enedra/server/internal/model"
	"enedra/server/internal/ratelimit"
)

const mailInsertBatchSize = 500

// invitationMailLimit keeps a captain who removes and adds an email again from mailing it again.
var invitationMailLimit = ratelimit.Limit{
	Name: "team_invitation_mail", MaxCount: 1, Window: 90 * 24 * time.Hour, Code: apperror.RateLimited,
}

var typesWithBookingCode = []model.NotificationType{
	model.NotificationRegistrationApproved,
	model.NotificationRegistrationPromoted,
	model.NotificationRegisteredByTeam,
	model.NotificationBookingCodeReissued,
}

type mailRecipient struct {
	Email string
	// Locale is nil when Email has no account.
	Locale *i18n.Locale
	// BookingCode is nil unless Email has an approved registration for the event.
	BookingCode *string
}

func enqueueMails(tx *gorm.DB, entry model.NotificationOutboxEntry, kind model.NotificationKind) error {
	isInvitation := entry.Payload.Type == model.NotificationTeamInvitation
	if kind != model.NotificationKindApproval && !isInvitation {
		return nil
	}
	recipients, err := listMailRecipients(tx, entry, kind)
	if err == nil && isInvitation {
		recipients, err = keepFirstInvitations(tx, entry, recipients)
	}
	if err != nil {
		return err
	}
	mails := make([]model.OutgoingMail, len(recipients))
	for index, recipient := range recipients {
		mails[index] = renderMail(recipient, entry.Payload)
	}
	return tx.CreateInBatches(mails, mailInsertBatchSize).Error
}

func listMailRecipients(
	tx *gorm.DB, entry model.NotificationOutboxEntry, kind model.NotificationKind,
) ([]mailRecipient, error) {
	var recipients []mailRecipient
	err := tx.Raw(`
		SELECT DISTINCT recipient.email, users.locale, registrations.booking_code
		FROM notification_outbox
		CROSS JOIN jsonb_array_elements_text(recipient_emails) AS recipient (email)
		LEFT JOIN users ON users.email = recipient.email
		LEFT JOIN registrations ON registrations.email = recipient.email AND event_id = ? AND status IN ?
		WHERE notification_outbox.id = ? AND `+toggleColumnsByKind[kind]+` IS NOT FALSE`,
		entry.Payload.EventID, model.OccupyingStatuses, entry.ID).Find(&recipients).Error
	return recipients, err
}

func keepFirstInvitations(
	tx *gorm.DB, entry model.NotificationOutboxEntry, recipients []mailRecipient,
) ([]mailRecipient, error) {
	var firstTimeRecipients []mailRecipient
	for _, recipient := range recipients {
		err := invitationMailLimit.Consume(tx, entry.CreatedAt, entry.Payload.TeamID.String()+recipient.Email, 1)
		if _, isOverLimit := errors.AsType[*apperror.Error](err); isOverLimit {
			continue
		}
		if err != nil {
			return nil, err
		}
		firstTimeRecipients = append(firstTimeRecipients, recipient)
	}
	return firstTimeRecipients, nil
}

// renderMail writes in Greek and English to a recipient without an account, whose language is unknown.
func renderMail(recipient mailRecipient, payload model.NotificationPayload) model.OutgoingMail {
	locales, footerID := []i18n.Locale{i18n.Greek, i18n.English}, "mail.notification.sign_up_footer"
	if recipient.Locale != nil {
		locales, footerID = []i18n.Locale{*recipient.Locale}, "mail.notification.settings_footer"
	}
	var titles, sections []string
	for _, locale := range locales {
		text := RenderText(locale, payload)
		paragraphs := []string{text.Body}
		if recipient.BookingCode != nil && slices.Contains(typesWithBookingCode, payload.Type) {
			params := i18n.Params{"Code": *recipient.BookingCode}
			paragraphs = append(paragraphs, i18n.Translate(locale, "mail.notification.booking_code", params))
		}
		paragraphs = append(paragraphs, i18n.Translate(locale, footerID, nil))
		titles, sections = append(titles, text.Title), append(sections, strings.Join(paragraphs, "\n\n"))
	}
	return model.OutgoingMail{
		Recipient: recipient.Email,
		Subject:   strings.Join(titles, " / ") + ": " + cmp.Or(payload.EventTitle, payload.TeamName),
		Body:      strings.Join(sections, "\n\n----------\n\n"),
	}
}

func (s *Service) sendMail(ctx context.Context, tx *gorm.DB, mailID int64) error {
	var outgoing model.OutgoingMail
	if err := tx.Take(&outgoing, mailID).Error; err != nil {
		return err
	}
	message := mail.Message{Recipient: outgoing.Recipient, Subject: outgoing.Subject, Body: outgoing.Body}
	return s.mailSender.Send(ctx, message)
}
