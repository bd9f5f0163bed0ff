package notification

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"enedra/server/internal/clock"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

// term is one property of an event as text. Its label is the message "notification.term.<name>".
type term struct {
	name  string
	value string
}

// describeTermChanges returns one "label: previous → current" line per term that differs.
func describeTermChanges(locale i18n.Locale, previous, current model.EventTerms) []string {
	showsDates := !isWithinOneDay(previous.Schedule, current.Schedule)
	previousTerms, currentTerms := listTerms(locale, previous, showsDates), listTerms(locale, current, showsDates)
	names := lo.Map(slices.Concat(currentTerms, previousTerms), func(term term, _ int) string { return term.name })
	var lines []string
	for _, name := range lo.Uniq(names) {
		previousValue, currentValue := findTermValue(locale, previousTerms, name), findTermValue(locale, currentTerms, name)
		if previousValue != currentValue {
			label := i18n.Translate(locale, "notification.term."+name, nil)
			lines = append(lines, fmt.Sprintf("%s: %s → %s", label, previousValue, currentValue))
		}
	}
	return lines
}

func isWithinOneDay(previous, current model.Schedule) bool {
	instants := []time.Time{previous.ArrivalAt, previous.EndAt, current.ArrivalAt, current.EndAt}
	dates := lo.UniqMap(instants, func(instant time.Time, _ int) string {
		return instant.In(clock.Athens).Format(time.DateOnly)
	})
	return len(dates) == 1
}

// findTermValue returns "not allowed" for a missing name, which only a rule can be.
func findTermValue(locale i18n.Locale, terms []term, name string) string {
	if match, exists := lo.Find(terms, func(term term) bool { return term.name == name }); exists {
		return match.value
	}
	return i18n.Translate(locale, "notification.value.not_allowed", nil)
}

func listTerms(locale i18n.Locale, eventTerms model.EventTerms, showsDates bool) []term {
	var terms []term
	for _, phase := range eventTerms.Schedule.ListPhases() {
		value := formatTime(phase.Time)
		if showsDates {
			value = formatDateTime(locale, phase.Time)
		}
		terms = append(terms, term{string(phase.Phase), value})
	}
	terms = append(terms,
		term{"parts", strings.Join(eventTerms.PartNames, ", ")},
		term{"fee", fmt.Sprintf("€%d.%02d", eventTerms.FeeCents/100, eventTerms.FeeCents%100)})
	for _, rule := range eventTerms.WeaponRules {
		terms = append(terms, term{rule.Category, formatWeaponRule(locale, rule)})
	}
	for _, rule := range eventTerms.GrenadeRules {
		terms = append(terms, term{rule.Type + "_" + rule.Kind, formatGrenadeRule(locale, rule)})
	}
	return terms
}

func formatWeaponRule(locale i18n.Locale, rule model.WeaponRule) string {
	return i18n.Translate(locale, "notification.value.weapon_rule", i18n.Params{
		"FPS":      rule.MaxFPS,
		"Joules":   fmt.Sprintf("%.2f", rule.MaxJoules),
		"Distance": rule.MinEngagementM,
		"Magazine": lo.FromPtr(rule.MagCapacity),
	})
}

func formatGrenadeRule(locale i18n.Locale, rule model.GrenadeRule) string {
	messageID := lo.Ternary(rule.Allowed, "notification.value.allowed", "notification.value.not_allowed")
	value := i18n.Translate(locale, messageID, nil)
	if note := lo.FromPtr(rule.Note); note != "" {
		return value + " (" + note + ")"
	}
	return value
}
