package fact

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// SortDistinctEvents returns, oldest first, the named events whose dates put them in one certain order.
func SortDistinctEvents(events []Fact) []Fact {
	events = slices.DeleteFunc(slices.Clone(events), func(event Fact) bool {
		isPoint := event.Date.Precision < grammar.CenturyPrecision && !strings.HasPrefix(event.Date.Preposition, "jusqu") &&
			event.Date.Preposition != "depuis"
		return event.Term == "" || !isPoint || strings.ContainsAny(event.Term, "0123456789")
	})
	slices.SortStableFunc(events, func(left, right Fact) int { return left.Date.Compare(right.Date) })
	var distinct []Fact
	for _, event := range events {
		if len(distinct) == 0 || isCertainlyBefore(distinct[len(distinct)-1].Date, event.Date) {
			distinct = append(distinct, event)
		}
	}
	return distinct
}

func isCertainlyBefore(earlier, later grammar.Date) bool {
	return earlier.Year < later.Year || earlier.Month > 0 && earlier.Month < later.Month || earlier.Day > 0 && earlier.Day < later.Day
}

// FormatChronology returns the names of sorted events out of order, and the dated solution, one event per line.
func FormatChronology(events []Fact, random *rand.Rand) (labels []string, solution string) {
	var steps []string
	for _, event := range events {
		label := grammar.FormatSentence(event.Term)
		labels, steps = append(labels, label), append(steps, grammar.Capitalize(event.Answer)+" : "+label)
	}
	return Scramble(labels, random), FormatNumbered(steps)
}

// FormatNumbered returns one numbered sentence per line.
func FormatNumbered(sentences []string) string {
	lines := make([]string, len(sentences))
	for index, sentence := range sentences {
		lines[index] = fmt.Sprintf("%d. %s", index+1, grammar.FormatSentence(sentence))
	}
	return strings.Join(lines, "\n")
}

// Scramble returns items in a random order that, given two or more, is never theirs.
func Scramble[Item any](items []Item, random *rand.Rand) []Item {
	order := random.Perm(len(items))
	if slices.IsSorted(order) {
		slices.Reverse(order)
	}
	scrambled := make([]Item, len(items))
	for index, sourceIndex := range order {
		scrambled[index] = items[sourceIndex]
	}
	return scrambled
}
