package registration

import (
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"enedra/server/internal/model"
)

// minCodeSearchLength keeps the first letters of a name from matching random booking codes.
const minCodeSearchLength = 4

// searchSQL uses strpos, to which % and _ are ordinary characters.
const searchSQL = `(
	NOT EXISTS (
		SELECT FROM unnest(string_to_array(normalize_search_text(@search), ' ')) AS word
		WHERE strpos(concat_ws(' ', users.search_name, teams.search_name), word) = 0
	)
	OR starts_with(registrations.email, lower(@search))
	OR (@isCode AND strpos(registrations.booking_code, @code) > 0)
)`

// codeSearchReplacer removes separators and maps Greek capitals to the Latin ones of the same shape.
var codeSearchReplacer = strings.NewReplacer(
	" ", "", "-", "",
	"Α", "A", "Β", "B", "Ε", "E", "Ζ", "Z", "Η", "H", "Κ", "K",
	"Μ", "M", "Ν", "N", "Ρ", "P", "Τ", "T", "Υ", "Y", "Χ", "X",
)

// Filter selects registrations of one event. Its zero value matches all of them.
type Filter struct {
	Status *model.RegistrationStatus
	// Search holds words of a name or a team, the start of an email, or a part of a booking code.
	Search string
}

// applyConditions narrows a query of registrations that has nameJoinsSQL.
func (f Filter) applyConditions(query *gorm.DB) *gorm.DB {
	if f.Status != nil {
		query = query.Where("registrations.status = ?", *f.Status)
	}
	search := strings.Join(strings.Fields(f.Search), " ")
	if search == "" {
		return query
	}
	code := codeSearchReplacer.Replace(strings.ToUpper(search))
	return query.Where(searchSQL, map[string]any{
		"search": search, "code": code, "isCode": utf8.RuneCountInString(code) >= minCodeSearchLength,
	})
}
