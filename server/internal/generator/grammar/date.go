package grammar

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Precision is the form of a Date. Dates of one precision can be options of one question.
type Precision int

// Precisions.
const (
	YearPrecision Precision = iota
	MonthPrecision
	DayPrecision
	CenturyPrecision
	RangePrecision
)

// Date is a date or a period found in a text.
type Date struct {
	// Text leaves out the preposition, except in a range.
	Text string
	// Preposition is the lower-case word before Text: "en", "le", "depuis".
	Preposition string
	Precision   Precision
	// Year, Month and Day locate the start. They are 0 when the text omits them.
	Year, Month, Day int
	// Start and End are the byte offsets of the date with its preposition.
	Start, End int
}

var monthNames = strings.Fields("janvier février mars avril mai juin juillet août septembre octobre novembre décembre")

const (
	monthExpression = `(?i:janvier|février|mars|avril|mai|juin|juillet|août|septembre|octobre|novembre|décembre)`
	eraExpression   = ` (?:av(?:ant|\.)?|apr?(?:ès|\.)?) (?:J\.?-?C\b\.?|Jésus-Christ|notre ère)`
	yearExpression  = `(?:-\d{1,3}(?: \d{3})+(?: ans)?|\d{1,3}(?: \d{3})+` + eraExpression + `|-\d{2,5}|\d{1,4}` + eraExpression + `|\d{3,4})`
	dayExpression   = `(?:1er|\d{1,2})`
	pointExpression = `(?:(?:` + dayExpression + `(?:(?:-| et )\d{1,2})? )?` + monthExpression + ` ` + yearExpression + `|` + yearExpression + `)`
	rangeStart      = `(?:` + pointExpression + `|(?:` + dayExpression + ` )?` + monthExpression + `)`
	rangeExpression = `(?:(?i:de |d'|du |entre (?:le )?)` + rangeStart + ` (?:à|au|et(?: le)?) |` + rangeStart + `(?: ?[-–] ?| à ))` + pointExpression
	dateExpression  = `(` + rangeExpression + `)|(?:((?i:à partir d[eu]|jusqu'en|jusqu'au|depuis(?: le)?|dès(?: le)?|vers|en|le|au)) )?` +
		`(?:([IVX]+(?:e|er|ème) siècle(?:` + eraExpression + `)?)|(` + pointExpression + `))`
)

var (
	datePattern      = regexp.MustCompile(`(?:^|[ (])(?:` + dateExpression + `)`)
	yearPattern      = regexp.MustCompile(`(?:^-| -)?\d{1,3}(?: \d{3})+\b|(?:^-| -)\d{2,5}|\d{3,4}|\d+ a(?:v[^r]|p)`)
	dayMonthPattern  = regexp.MustCompile(`(?:(\d{1,2})(?:er)? )?(` + monthExpression + `)`)
	quantityFollower = regexp.MustCompile(`^(?:[\d\pL%€°]|[-,.]\d| \d{3}| ?[%€°$]| (?:km|m|kg|g|ans|euros|habitants|morts|millions?|milliards?|hommes|soldats|personnes|jours|membres|députés)\b)`)
)

const (
	maxYear         = 2100
	yearsPerCentury = 100
)

// FindDates returns the dates of text. A bare number counts only after a preposition of time.
func FindDates(text string) []Date {
	if !strings.ContainsAny(text, "0123456789IVX") {
		return nil
	}
	var dates []Date
	for _, match := range datePattern.FindAllStringSubmatchIndex(text, -1) {
		date := readDate(text, match)
		isBareNumber := date.Precision == YearPrecision && slices.Contains([]string{"", "le", "au"}, date.Preposition)
		if !isBareNumber && date.Year <= maxYear && !quantityFollower.MatchString(text[date.End:]) {
			dates = append(dates, date)
		}
	}
	return dates
}

// ParseDate reads a text that is one date and nothing else, such as a table cell.
func ParseDate(text string) (Date, bool) {
	match := datePattern.FindStringSubmatchIndex(text)
	if match == nil || match[0] != 0 || strings.Trim(text[match[1]:], ". ") != "" {
		return Date{}, false
	}
	date := readDate(text, match)
	return date, date.Year <= maxYear
}

func readDate(text string, match []int) Date {
	getGroup := func(group int) string {
		if match[2*group] < 0 {
			return ""
		}
		return text[match[2*group]:match[2*group+1]]
	}
	period, century := getGroup(1), getGroup(3)
	date := Date{Text: Decapitalize(period) + century + getGroup(4), Preposition: strings.ToLower(getGroup(2)), End: match[1]}
	date.Start = date.End - len(strings.TrimLeft(getGroup(0), " ("))
	if century != "" {
		date.Precision = CenturyPrecision
		date.Year = (slices.Index(RomanNumerals, strings.TrimRight(strings.Fields(century)[0], "erèm")))*yearsPerCentury + 1
	} else {
		digits, _, _ := strings.Cut(yearPattern.FindString(date.Text), " a")
		date.Year, _ = strconv.Atoi(strings.ReplaceAll(digits, " ", ""))
	}
	if strings.Count(date.Text, " av") > strings.Count(date.Text, " avril") && date.Year > 0 {
		date.Year = -date.Year
	}
	if dayMonth := dayMonthPattern.FindStringSubmatch(date.Text); dayMonth != nil {
		date.Month = slices.Index(monthNames, strings.ToLower(dayMonth[2])) + 1
		date.Precision = MonthPrecision
		if date.Day, _ = strconv.Atoi(dayMonth[1]); date.Day > 0 {
			date.Precision = DayPrecision
		}
	}
	if period != "" {
		date.Precision = RangePrecision
	}
	return date
}

// RomanNumerals holds the numbers 1 to 21.
var RomanNumerals = strings.Fields("I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX XXI")

// String returns the date with its preposition.
func (date Date) String() string { return strings.TrimSpace(date.Preposition + " " + date.Text) }

// GetInterrogative returns the words that ask for the date: "En quelle année", "Depuis quand".
func (date Date) GetInterrogative() string {
	firstWord, _, _ := strings.Cut(date.Preposition, " ")
	switch firstWord {
	case "depuis":
		return "Depuis quand"
	case "à":
		return "À partir de quand"
	case "jusqu'en", "jusqu'au":
		return "Jusqu'à quand"
	case "vers":
		return "Vers quelle date"
	}
	return map[Precision]string{
		YearPrecision: "En quelle année", MonthPrecision: "Quand", DayPrecision: "À quelle date",
		CenturyPrecision: "À quel siècle", RangePrecision: "Entre quelles dates",
	}[date.Precision]
}

// Compare orders dates by their start.
func (date Date) Compare(other Date) int {
	return slices.Compare([]int{date.Year, date.Month, date.Day}, []int{other.Year, other.Month, other.Day})
}
