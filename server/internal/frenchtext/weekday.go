package frenchtext

import (
	"strings"
	"time"
)

const (
	minAbbreviationLength = 3
	abbreviationScore     = 0.9
	minWeekdaySimilarity  = 0.75
)

// weekdayNames is indexed by time.Weekday.
var weekdayNames = [...]string{"dimanche", "lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi"}

// FormatWeekday returns the lower-case French name of weekday.
func FormatWeekday(weekday time.Weekday) string {
	return weekdayNames[weekday]
}

// MatchWeekday reads one word as a weekday. The score is 1 for the full name, 0.9 for an
// abbreviation of three letters or more ("mer."), the similarity for a misread name ("Lundl"),
// and 0 when word is not a weekday.
func MatchWeekday(word string) (weekday time.Weekday, score float64) {
	key := strings.Join(FoldWords(word), "")
	for index, name := range weekdayNames {
		nameScore := ComputeSimilarity(key, name)
		if len(key) >= minAbbreviationLength && strings.HasPrefix(name, key) {
			nameScore = max(nameScore, abbreviationScore)
		}
		if nameScore >= minWeekdaySimilarity && nameScore > score {
			weekday, score = time.Weekday(index), nameScore
		}
	}
	return weekday, score
}
