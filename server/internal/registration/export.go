package registration

import (
	"bytes"
	"context"
	"encoding/csv"
	"regexp"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/clock"
	"enedra/server/internal/i18n"
)

const (
	// Without a byte order mark, Excel reads the file in the system's code page.
	byteOrderMark = "\ufeff"
	// The comma is the Greek decimal separator, so Greek spreadsheets split on semicolons.
	csvSeparator = ';'
)

const exportColumnsSQL = "registrations.*, users.display_name, teams.name AS team_name," + listItemColumnsSQL

var csvColumnNames = []string{
	"name", "email", "team", "status", "booking_code", "registered_at", "earlier_check_ins", "rejection_reason",
}

var (
	formulaPattern      = regexp.MustCompile(`^[=+\-@＝＋－＠\t\r]`)
	numberOrDatePattern = regexp.MustCompile(`^[.,(€]?\d[\d\s.,:/%€)Ee+-]*$`)
)

// ExportRegistrations returns all registrations of eventID to its organizer userID as a CSV file in locale.
func (s *Service) ExportRegistrations(
	ctx context.Context, userID, eventID uuid.UUID, locale i18n.Locale,
) ([]byte, error) {
	db := s.db.WithContext(ctx)
	if err := authorizeOrganizer(db, userID, eventID); err != nil {
		return nil, err
	}
	var items []ListItem
	err := selectNumberedRegistrations(db, eventID).Joins(detailJoinsSQL).
		Select(exportColumnsSQL).Order(listOrderSQL).Find(&items).Error
	if err != nil {
		return nil, err
	}
	records := [][]string{lo.Map(csvColumnNames, func(name string, _ int) string {
		return i18n.Translate(locale, "export.column."+name, nil)
	})}
	for _, item := range items {
		records = append(records, buildCSVRecord(item, locale))
	}
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.Comma, writer.UseCRLF = csvSeparator, true
	if err := writer.WriteAll(records); err != nil {
		return nil, err
	}
	return content.Bytes(), nil
}

// buildCSVRecord returns the cells of item in the order of csvColumnNames.
func buildCSVRecord(item ListItem, locale i18n.Locale) []string {
	return []string{
		escapeCSVText(item.DisplayName),
		escapeCSVText(item.Email),
		escapeCSVText(item.TeamName),
		i18n.Translate(locale, "export.status."+string(item.Status), nil),
		// The space also keeps a code such as 23456789E2 from being read as a number.
		item.BookingCode[:bookingCodeLength/2] + " " + item.BookingCode[bookingCodeLength/2:],
		item.CreatedAt.In(clock.Athens).Format("2006-01-02 15:04"),
		strconv.Itoa(item.EarlierCheckInCount),
		escapeCSVText(item.RejectionReason),
	}
}

// escapeCSVText prefixes an apostrophe to text that a spreadsheet would evaluate or convert.
func escapeCSVText(optionalText *string) string {
	text := lo.FromPtr(optionalText)
	if formulaPattern.MatchString(text) || numberOrDatePattern.MatchString(text) {
		return "'" + text
	}
	return text
}
