package homework

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"buvard/server/internal/frenchtext"
)

const (
	minMonthAbbreviationLength = 3
	minMonthSimilarity         = 0.7
	// minFuzzyMonthLength keeps "mais" and "pars" from being read as months.
	minFuzzyMonthLength = 6
)

var (
	tokenPattern = regexp.MustCompile(strings.Join([]string{
		`\d{1,2} ?/ ?\d{1,2}(/\d{2,4})?`,   // 15/01/27
		`\d{1,2}[.-]\d{2}([.-]\d{2,4})?\b`, // 15.01.27
		`\b[TIl]\d\b|\b[1-3]O\b`,           // A day number with a misread digit.
		`\d+(er|ᵉʳ)?`,
		`[\p{L}\p{Mn}]+`,
	}, "|"))
	numericDatePattern = regexp.MustCompile(`^(\d{1,2}) ?[/.-] ?(\d{1,2})(?:[/.-](\d{2}|20\d{2}))?$`)
	dayPattern         = regexp.MustCompile(`^(0?[1-9]|[12]\d|3[01])(?:er)?$`)
	yearPattern        = regexp.MustCompile(`^20\d{2}$`)
)

// digitLookalikes repairs a misread day number, such as "T9" or "2O".
var digitLookalikes = strings.NewReplacer("t", "1", "i", "1", "l", "1", "o", "0")

var monthNames = []string{
	"janvier", "fevrier", "mars", "avril", "mai", "juin",
	"juillet", "aout", "septembre", "octobre", "novembre", "decembre",
}

// token is a word, a number or a numeric date, with its byte offsets in the source text.
type token struct {
	// folded has neither capitals nor accents.
	folded     string
	start, end int
}

func tokenize(text string) []token {
	var tokens []token
	for _, bounds := range tokenPattern.FindAllStringIndex(text, -1) {
		folded := frenchtext.Fold(text[bounds[0]:bounds[1]])
		if strings.ContainsAny(folded, "0123456789") {
			folded = digitLookalikes.Replace(folded)
		}
		tokens = append(tokens, token{folded, bounds[0], bounds[1]})
	}
	return tokens
}

// relativeDate names a date by its distance from today.
type relativeDate int

const (
	notRelative relativeDate = iota
	today
	tomorrow
	afterTomorrow
	nextWeek
	nextClass
)

var relativePhrases = []struct {
	words []string
	date  relativeDate
}{
	{[]string{"aujourd", "hui"}, today},
	{[]string{"demain"}, tomorrow},
	{[]string{"apres", "demain"}, afterTomorrow},
	{[]string{"semaine", "prochaine"}, nextWeek},
	{[]string{"prochain", "cours"}, nextClass},
	{[]string{"cours", "prochain"}, nextClass},
	{[]string{"prochaine", "fois"}, nextClass},
	{[]string{"prochaine", "seance"}, nextClass},
}

// writtenDate holds the parts of a date as written. A part that was not written is zero.
type writtenDate struct {
	relative   relativeDate
	weekday    time.Weekday
	hasWeekday bool
	// isWeekdayExact is false for an abbreviated or a misread weekday.
	isWeekdayExact bool
	day            int
	month          time.Month
	year           int
}

// isComplete reports whether the parts name one day, which a lone number or month does not.
func (date writtenDate) isComplete() bool {
	return date.relative != notRelative || date.isWeekdayExact || (date.day != 0 && (date.hasWeekday || date.month != 0))
}

// parseDate reads the date parts that start tokens, in any order, and counts the tokens used.
func parseDate(tokens []token) (date writtenDate, tokenCount int) {
	for _, phrase := range relativePhrases {
		if hasPrefixWords(tokens, phrase.words) {
			date.relative, tokenCount = phrase.date, len(phrase.words)
		}
	}
	for tokenCount < len(tokens) && date.addPart(tokens[tokenCount].folded) {
		tokenCount++
	}
	return date, tokenCount
}

func hasPrefixWords(tokens []token, words []string) bool {
	return len(tokens) >= len(words) && slices.EqualFunc(tokens[:len(words)], words, func(actual token, expected string) bool {
		return isSimilarWord(actual.folded, expected)
	})
}

// addPart stores word in a part that is still empty, and reports whether it could.
func (date *writtenDate) addPart(word string) bool {
	weekday, weekdayScore := frenchtext.MatchWeekday(word)
	month := matchMonth(word)
	switch {
	case weekdayScore > 0 && !date.hasWeekday && (month == 0 || date.day == 0):
		date.weekday, date.hasWeekday, date.isWeekdayExact = weekday, true, weekdayScore == 1
	case month != 0 && date.month == 0:
		date.month = month
	case dayPattern.MatchString(word) && date.day == 0:
		date.day = parseNumber(strings.TrimSuffix(word, "er"))
	case yearPattern.MatchString(word) && date.month != 0 && date.year == 0:
		date.year = parseNumber(word)
	case word == "prochain" && date.hasWeekday:
	default:
		return date.day == 0 && date.addNumericDate(word)
	}
	return true
}

func (date *writtenDate) addNumericDate(word string) bool {
	parts := numericDatePattern.FindStringSubmatch(word)
	if parts == nil {
		return false
	}
	month := time.Month(parseNumber(parts[2]))
	if !dayPattern.MatchString(parts[1]) || month < time.January || month > time.December {
		return false
	}
	date.day, date.month = parseNumber(parts[1]), month
	if parts[3] != "" {
		date.year = 2000 + parseNumber(parts[3])%100
	}
	return true
}

// matchMonth returns the month that word names in full, abbreviated or misread, or 0.
func matchMonth(word string) time.Month {
	var best time.Month
	bestSimilarity := minMonthSimilarity
	for index, name := range monthNames {
		if len(word) >= minMonthAbbreviationLength && strings.HasPrefix(name, word) {
			return time.Month(index + 1)
		}
		if similarity := frenchtext.ComputeSimilarity(word, name); len(word) >= minFuzzyMonthLength && similarity >= bestSimilarity {
			best, bestSimilarity = time.Month(index+1), similarity
		}
	}
	return best
}

// parseNumber converts digits that a pattern has already matched.
func parseNumber(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}

// headingWords may come before the date of a heading: "Travail à faire pour le…".
var headingWords = []string{"pour", "pr", "le", "la", "ce", "du", "devoir", "devoirs", "travail", "lecons", "a", "faire", "rendre", "date"}

// heading is a date that starts a line.
type heading struct {
	date writtenDate
	// hasPreposition is true after "pour".
	hasPreposition bool
	// rest is the text after the date.
	rest string
}

// parseHeading reads the date that starts text, after an icon or a bullet if any.
func parseHeading(text string) (heading, bool) {
	tokens := tokenize(text)
	var result heading
	for len(tokens) > 0 && (slices.Contains(headingWords, tokens[0].folded) || isPreposition(tokens[0].folded) || isLoneLetter(tokens[0].folded)) {
		if tokens[0].folded == "p" {
			return heading{}, false // "p 12/13" is a range of pages.
		}
		result.hasPreposition = result.hasPreposition || isPreposition(tokens[0].folded)
		tokens = tokens[1:]
	}
	date, tokenCount := parseDate(tokens)
	if isLoneDay := result.hasPreposition && date.day != 0; !date.isComplete() && !isLoneDay {
		return heading{}, false
	}
	result.date, result.rest = date, trimSeparators(text[tokens[tokenCount-1].end:])
	return result, true
}

func isPreposition(word string) bool {
	return word == "pr" || frenchtext.ComputeEditDistance(word, "pour") <= 1 && strings.HasPrefix(word, "p")
}

func isLoneLetter(word string) bool {
	return len(word) == 1 && word >= "a"
}

// cutDueDate finds the due date inside an entry ("ex 3 pour le 15/01") and returns the entry
// without it. A date without "pour" counts only after "rendre" or in a test's announcement, since
// "réviser le 14 juillet 1789" is a topic.
func cutDueDate(text string) (date writtenDate, rest string, isFound bool) {
	tokens := tokenize(text)
	for index, current := range tokens {
		start := index
		if isPreposition(current.folded) || current.folded == "avant" {
			start++
		} else if index == 0 || !introducesDate(tokens[:index]) {
			continue
		}
		hasArticle := start < len(tokens) && slices.Contains([]string{"le", "la", "ce", "du", "de"}, tokens[start].folded)
		if hasArticle {
			start++
		}
		date, tokenCount := parseDate(tokens[start:])
		end := start + tokenCount
		isLoneDay := hasArticle && date.day != 0 && isPreposition(current.folded) && end == len(tokens)
		isHistorical := end < len(tokens) && len(tokens[end].folded) == 4 && tokens[end].folded[0] == '1'
		isUnmarkedNumber := start == index && !date.hasWeekday && date.relative == notRelative
		if (date.isComplete() || isLoneDay) && !isHistorical && !isUnmarkedNumber {
			before := strings.TrimRight(text[:current.start], separators+"([")
			after := strings.TrimLeft(text[tokens[end-1].end:], " )]")
			return date, joinAroundCut(before, after), true
		}
	}
	return writtenDate{}, text, false
}

// introducesDate reports whether a date that follows these words, without "pour", is a due date.
func introducesDate(before []token) bool {
	last := before[len(before)-1].folded
	if last == "rendre" {
		return true
	}
	const maxAnnouncementLength = 6
	isAnnouncement := len(before) <= maxAnnouncementLength && slices.ContainsFunc(before, func(word token) bool { return isTestWord(word.folded) }) &&
		!slices.ContainsFunc(before, func(word token) bool { return isFollowUpWord(word.folded) })
	return isAnnouncement && !slices.Contains([]string{"sur", "cours", "lecon", "le", "de", "du"}, last)
}

func joinAroundCut(before, after string) string {
	if before == "" {
		return trimSeparators(after)
	}
	if after == "" || strings.ContainsAny(after[:1], ".,") {
		return before + after
	}
	return before + " " + after
}
