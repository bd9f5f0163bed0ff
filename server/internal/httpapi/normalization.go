package httpapi

import (
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"enedra/server/internal/apperror"
)

// normalizeJSON normalizes every string in value, which is decoded JSON at path.
func normalizeJSON(value any, path []string) (normalized any, err error) {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			return nil, apperror.NewFieldError(strings.Join(path, "."), "control_character", nil)
		}
		return normalizeString(typed, path), nil
	case []any:
		for index, element := range typed {
			if typed[index], err = normalizeJSON(element, append(path, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, element := range typed {
			if typed[key], err = normalizeJSON(element, append(path, key)); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// normalizeString applies NFC, so that an accented letter counts as one character however it was typed.
func normalizeString(text string, path []string) string {
	text = norm.NFC.String(text)
	if slices.Contains(path, "password") {
		return text
	}
	text = strings.TrimFunc(text, isInvisible)
	if slices.Contains(path, "email") || slices.Contains(path, "emails") {
		return strings.ToLower(text)
	}
	return text
}

// isInvisible matches white space and the zero-width characters that surround pasted text.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Bidi_Control, character) ||
		character == '\u200b' || character == '\ufeff'
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
