package checkin

import (
	"context"
	"time"

	"github.com/google/uuid"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/registration"
)

// A device's clock may be wrong, so any ScannedAt in these years is accepted.
const (
	minScanYear = 1970
	maxScanYear = 2999
)

// Scan is one upload of a scanning device, which generates ID.
type Scan struct {
	ID          uuid.UUID
	BookingCode string
	Measurement model.ChronoMeasurement
	ScannedAt   time.Time
}

// CreateCheckIn checks in the holder of scan.BookingCode, also after the event has ended.
func (s *Service) CreateCheckIn(ctx context.Context, user model.User, eventID uuid.UUID, scan Scan) (model.CheckIn, error) {
	return s.applyScanOnce(ctx, user, eventID, scan, func(lock *registration.EventLock, ticket model.Registration) error {
		if ticket.Status == model.RegistrationCheckedIn {
			return newAlreadyCheckedInError(lock, ticket)
		}
		checkIn := model.CheckIn{
			ID: scan.ID, RegistrationID: ticket.ID, ScannedBy: &user.ID, ScannedAt: scan.ScannedAt, SyncedAt: lock.Now,
		}
		if err := lock.Tx.Create(&checkIn).Error; err != nil {
			return err
		}
		if err := createReading(lock, checkIn.ID, scan); err != nil {
			return err
		}
		return lock.UpdateStatus([]model.Registration{ticket}, model.RegistrationCheckedIn)
	})
}

// AddReading appends scan to the check-in of scan.BookingCode, whichever device created it.
func (s *Service) AddReading(ctx context.Context, user model.User, eventID uuid.UUID, scan Scan) (model.CheckIn, error) {
	return s.applyScanOnce(ctx, user, eventID, scan, func(lock *registration.EventLock, ticket model.Registration) error {
		if ticket.Status != model.RegistrationCheckedIn {
			return apperror.New(apperror.NotCheckedIn, "registration %s is %s", ticket.ID, ticket.Status)
		}
		checkIn, err := findActiveCheckIn(lock.Tx, ticket.ID)
		if err != nil {
			return err
		}
		if err := createReading(lock, checkIn.ID, scan); err != nil {
			return err
		}
		lock.MarkChanged(ticket.ID)
		return lock.Tx.Exec("UPDATE check_ins SET revision = DEFAULT WHERE id = ?", checkIn.ID).Error
	})
}

// applyScanOnce calls apply with the registration of scan.BookingCode, unless scan.ID is already
// stored. It returns the check-in that holds the reading of scan.
func (s *Service) applyScanOnce(
	ctx context.Context, user model.User, eventID uuid.UUID, scan Scan,
	apply func(*registration.EventLock, model.Registration) error,
) (model.CheckIn, error) {
	if year := scan.ScannedAt.UTC().Year(); year < minScanYear || year > maxScanYear {
		return model.CheckIn{}, apperror.NewFieldError("scannedAt", "invalid", nil)
	}
	err := s.registrations.RunWithEventLock(ctx, eventID, func(lock *registration.EventLock) error {
		if err := requireOrganizerOrStaff(lock.Tx, lock.Event, user); err != nil {
			return err
		}
		var storedCount int64
		err := lock.Tx.Model(&model.ChronoReading{}).Where("id = ?", scan.ID).Count(&storedCount).Error
		if err != nil || storedCount > 0 {
			return err
		}
		ticket, err := findValidTicket(lock, scan.BookingCode)
		if err != nil {
			return err
		}
		return apply(lock, ticket)
	})
	if err != nil {
		return model.CheckIn{}, err
	}
	return findCheckInByReading(s.db.WithContext(ctx), eventID, scan.ID)
}

// findValidTicket returns the approved or checked-in registration with bookingCode. Every other
// status gets the error of an unknown code, because staff may know only of approved registrations.
func findValidTicket(lock *registration.EventLock, bookingCode string) (model.Registration, error) {
	if lock.Event.Status == model.EventCancelled {
		return model.Registration{}, apperror.New(apperror.EventCancelled, "event %s is cancelled", lock.Event.ID)
	}
	var tickets []model.Registration
	err := lock.Tx.Where("event_id = ? AND status IN ?", lock.Event.ID, model.OccupyingStatuses).
		Find(&tickets, "booking_code = ?", bookingCode).Error
	if err != nil {
		return model.Registration{}, err
	}
	if len(tickets) == 0 {
		return model.Registration{}, apperror.New(
			apperror.UnknownBookingCode, "no approved registration of event %s has bookingCode", lock.Event.ID)
	}
	return tickets[0], nil
}

func createReading(lock *registration.EventLock, checkInID uuid.UUID, scan Scan) error {
	rules, err := listWeaponRules(lock.Tx, lock.Event.ID)
	if err != nil {
		return err
	}
	reading := model.EvaluateMeasurement(scan.Measurement, rules)
	reading.ID, reading.CheckInID, reading.MeasuredAt = scan.ID, checkInID, scan.ScannedAt
	return lock.Tx.Create(&reading).Error
}

func newAlreadyCheckedInError(lock *registration.EventLock, ticket model.Registration) error {
	existing, err := findActiveCheckIn(lock.Tx, ticket.ID)
	if err != nil {
		return err
	}
	conflict := apperror.New(apperror.AlreadyCheckedIn, "registration %s has check-in %s", ticket.ID, existing.ID)
	conflict.ExistingCheckIn = &existing
	return conflict
}
