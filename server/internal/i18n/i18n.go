// Package i18n translates the text that the server shows to users: errors, notifications and mail.
package i18n

import (
	"embed"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Locale is a supported language.
type Locale string

// The supported locales.
const (
	English Locale = "en"
	Greek   Locale = "el"
)

// Params holds the values for the placeholders of a message.
// The value under "Count", when present, also selects the plural form.
type Params map[string]any

//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle  = mustLoadBundle()
	locales = []Locale{English, Greek}
	matcher = language.NewMatcher([]language.Tag{language.English, language.Greek})
)

// MatchLocale returns the best Locale for the value of an Accept-Language header.
func MatchLocale(acceptLanguage string) Locale {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return locales[index]
}

// Translate renders the message messageID in locale. It panics when messageID is not defined.
func Translate(locale Locale, messageID string, params Params) string {
	return goi18n.NewLocalizer(bundle, string(locale)).MustLocalize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: params,
		PluralCount:  params["Count"],
	})
}

func mustLoadBundle() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return bundle
}
