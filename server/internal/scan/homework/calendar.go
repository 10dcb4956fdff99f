package homework

import (
	"slices"
	"time"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/scan"
)

const (
	daysPerWeek = 7
	// middleOfMonth is nearer to 1 February than to 1 March, which usually share their weekday.
	middleOfMonth = 14
	// A date outside this range around today is more likely misread than meant.
	maxPastDays   = 45
	maxFutureDays = 120
)

// dueDate is a resolved date. The zero value stands for a missing date.
type dueDate struct {
	date time.Time
	// isGuessed is true when the written parts disagree or leave a doubt.
	isGuessed bool
}

// calendar resolves written dates, with what the student and the page say about the present.
type calendar struct {
	today           time.Time
	upcomingClasses []scan.UpcomingClass
	// pageMonth is the middle of the month that the page is titled with, or zero.
	pageMonth time.Time
	// pageWeek is the first day of the week that the page is titled with, or zero.
	pageWeek time.Time
}

func (c calendar) resolve(written writtenDate, subjectName string) dueDate {
	switch {
	case written.day != 0:
		return c.resolveDay(written)
	case written.hasWeekday && written.relative == notRelative:
		// A month without a day means that the number was not read.
		return dueDate{date: c.resolveWeekday(written.weekday), isGuessed: !written.isWeekdayExact || written.month != 0}
	case written.relative == nextClass:
		return c.findClass(subjectName, c.today)
	case written.relative == nextWeek:
		monday := findNextWeekday(c.today, time.Monday)
		if class := c.findClass(subjectName, monday); !class.date.IsZero() {
			return dueDate{date: class.date, isGuessed: true}
		}
		return dueDate{date: monday, isGuessed: true}
	case written.relative != notRelative:
		return dueDate{date: c.today.AddDate(0, 0, int(written.relative-today))}
	}
	return dueDate{}
}

func (c calendar) resolveWeekday(weekday time.Weekday) time.Time {
	if c.pageWeek.IsZero() {
		return findNextWeekday(c.today, weekday)
	}
	return findNextWeekday(c.pageWeek.AddDate(0, 0, -1), weekday)
}

// findNextWeekday returns the first such weekday strictly after date.
func findNextWeekday(date time.Time, weekday time.Weekday) time.Time {
	return date.AddDate(0, 0, (int(weekday-date.Weekday())+daysPerWeek-1)%daysPerWeek+1)
}

func (c calendar) findClass(subjectName string, earliest time.Time) dueDate {
	for _, class := range c.upcomingClasses {
		if class.Subject == subjectName && !class.Date.Before(earliest) {
			return dueDate{date: class.Date}
		}
	}
	return dueDate{}
}

// resolveDay returns the nearest date that has the written parts. When no near date has the
// written weekday too, one of the parts is misread, and the number is kept as a guess.
func (c calendar) resolveDay(written writtenDate) dueDate {
	const maxMonthSpillDays = 22 // A week that starts or ends in the page's month.
	anchor, maxDistance := c.today, maxFutureDays
	if written.month == 0 && !c.pageMonth.IsZero() {
		anchor, maxDistance = c.pageMonth, maxMonthSpillDays
	}
	candidates := listCandidates(written, anchor)
	if len(candidates) == 0 {
		return dueDate{}
	}
	for _, candidate := range candidates {
		agrees := !written.hasWeekday || candidate.Weekday() == written.weekday
		if agrees && countDaysBetween(anchor, candidate) <= maxDistance {
			isRemote := candidate.Before(c.today.AddDate(0, 0, -maxPastDays)) ||
				(written.month == 0 && countDaysBetween(anchor, candidate) > maxPastDays)
			return dueDate{date: candidate, isGuessed: isRemote}
		}
	}
	return dueDate{date: candidates[0], isGuessed: true}
}

// listCandidates returns the dates with the written day, month and year, nearest to anchor first.
func listCandidates(written writtenDate, anchor time.Time) []time.Time {
	const monthRange = 12
	if written.year != 0 {
		anchor = time.Date(written.year, written.month, 1, 0, 0, 0, 0, time.UTC)
	}
	var candidates []time.Time
	for offset := time.Month(monthRange); offset >= -monthRange; offset-- {
		candidate := time.Date(anchor.Year(), anchor.Month()+offset, written.day, 0, 0, 0, 0, time.UTC)
		if candidate.Day() == written.day && (written.month == 0 || candidate.Month() == written.month) &&
			(written.year == 0 || candidate.Year() == written.year) {
			candidates = append(candidates, candidate)
		}
	}
	slices.SortStableFunc(candidates, func(left, right time.Time) int {
		return countDaysBetween(anchor, left) - countDaysBetween(anchor, right)
	})
	return candidates
}

func countDaysBetween(first, second time.Time) int {
	return int(second.Sub(first).Abs().Hours() / 24)
}

// readPageTitle notes a title that dates the whole page, "Janvier 2027" or "Semaine du 11 au 15
// janvier", and reports whether text is one.
func (c *calendar) readPageTitle(text string) bool {
	tokens := tokenize(text)
	start := slices.IndexFunc(tokens, func(word token) bool { return word.folded == "du" })
	if start >= 0 && c.readWeekTitle(tokens[:start], tokens[start+1:]) {
		return true
	}
	written, tokenCount := parseDate(tokens)
	isTwoMonths := tokenCount == 1 && len(tokens) > 1 && len(tokens) <= 3 && matchMonth(tokens[1].folded) != 0
	if written.month == 0 || written.day != 0 || written.hasWeekday || (tokenCount < len(tokens) && !isTwoMonths) {
		return false
	}
	if written.year == 0 && frenchtext.ComputeSimilarity(tokens[0].folded, monthNames[written.month-1]) < minMonthSimilarity {
		return false // An abbreviation alone, such as "sept", is more likely a wrapped word.
	}
	if c.pageMonth.IsZero() {
		written.day = middleOfMonth
		c.pageMonth = listCandidates(written, c.today)[0]
	}
	return true
}

func (c *calendar) readWeekTitle(before, after []token) bool {
	isTitleWord := func(word token) bool { return isSimilarWord(word.folded, "semaine") }
	if len(before) > 0 && !slices.ContainsFunc(before, isTitleWord) && !hasPrefixWords(before, []string{"devoirs"}) {
		return false
	}
	first, tokenCount := parseDate(after)
	isRange := hasPrefixWords(after[tokenCount:], []string{"au"})
	if first.day == 0 || (!isRange && !slices.ContainsFunc(before, isTitleWord)) {
		return false
	}
	weekCalendar := calendar{today: c.today}
	if isRange {
		last, _ := parseDate(after[tokenCount+1:])
		if lastDate := weekCalendar.resolve(last, "").date; !lastDate.IsZero() {
			weekCalendar.today = lastDate
		}
	}
	c.pageWeek = weekCalendar.resolveDay(first).date
	c.pageMonth = c.pageWeek
	return true
}
