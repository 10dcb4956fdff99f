package examformat

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator"
)

// Every pattern here reads folded text. Recognition confuses 1 with "l", "i" and "|", and 0 with "o".
const numberExpression = `((?:\d{1,3}|[li|]o?|o)(?: ?[,.] ?\d{1,2})?)`

var (
	pointsPattern = regexp.MustCompile(`(?:^|[ (\[{/])(?:sur )?` + numberExpression + ` ?(?:p[o0][il1]nts?|pts?)\b\.?( par| chacun)? ?[)\]}]?`)
	// slashPointsPattern matches "… / 4" at the end of a line. A digit before the slash makes a fraction.
	slashPointsPattern = regexp.MustCompile(`(?:^|[^\d) ] |[.(_])/ ?(\d{1,2}(?:[,.]5)?) ?\)?$`)
	totalPattern       = regexp.MustCompile(`(?:\b(?:note|total|bareme|notee?)\b[^a-z]*?(?:/|sur|total :) ?|(?:^|[\d. _])/ ?)(\d{1,3})\b|\b(?:total|bareme)\W*(\d{1,3}) ?(?:points|pts)`)
	hoursPattern       = regexp.MustCompile(`(?:^|[ :(])([1-4li]|une|deux|trois|quatre) ?h(?:eures?)? ?(\d\d)?\b`)
	minutesPattern     = regexp.MustCompile(`(?:^|[ :(])(\d{1,3}) ?(?:minutes|min|mn)\b`)
	testHeaderPattern  = regexp.MustCompile(`\b(?:nom|prenom|duree|note) ?:|\b(?:controle|evaluation|interrogation|interro|devoir|ds|dst|(?:brevet|bac) blanc|calculatrice)\b`)
	headingPattern     = regexp.MustCompile(`^\W*([\pL\d]+)\.? ?(?:n ?[°o] ?)?(\d{1,2}|[ivl]{1,3}|[a-d])?\b(.*)$`)
	romanPattern       = regexp.MustCompile(`^([ivl]{1,3}) ?[-./)] (.+)$`)
	numberPattern      = regexp.MustCompile(`^(?:(?:question|q) ?(\d{1,2})\b ?[-.:)]?|(\d{1,2}|l) ?(?:°? ?\)|[./°-](?: |$))) ?(.*)$`)
	letterPattern      = regexp.MustCompile(`^(?:\(?[a-h] ?\) ?|(?:[a-h] ?\.|[-•□☐○o]|\[ ?x?\]) )(.+)$`)
	// inlineOptionsPattern matches three options printed on one line.
	inlineOptionsPattern = regexp.MustCompile(`\ba ?[.)] .+ b ?[.)] .+ c ?[.)] |(?:(?:[□☐○]|\[ ?x?\]) ?[^□☐○\[]+){3}`)
)

var digitReplacer = strings.NewReplacer("l", "1", "i", "1", "|", "1", "o", "0", ",", ".", " ", "")

func parseNumber(text string) float64 {
	value, _ := strconv.ParseFloat(digitReplacer.Replace(text), 64)
	return value
}

// maxItemPoints refuses a misread scale such as "(45 points)" for "(4,5 points)" on a short paper.
const maxItemPoints = 40

// cutPoints returns line without its scale, and the points that the scale gives, or 0.
func cutPoints(line string) (rest string, points float64) {
	for _, pattern := range []*regexp.Regexp{pointsPattern, slashPointsPattern} {
		match := pattern.FindStringSubmatchIndex(line)
		if match == nil {
			continue
		}
		isPerAnswer := pattern == pointsPattern && match[4] >= 0
		// In geometry, "2 points" that the sentence goes on after are not a scale.
		isInSentence := match[1] < len(line) && !strings.ContainsAny(line[match[0]:match[1]], "()[]{}") &&
			!strings.Contains(line[match[0]:match[1]], "pt")
		points = math.Round(parseNumber(line[match[2]:match[3]])/generator.PointStep) * generator.PointStep
		if !isPerAnswer && !isInSentence && points <= maxItemPoints {
			start := match[0] + strings.IndexAny(line[match[0]:], "([{/s0123456789lio|")
			return strings.TrimSpace(line[:start] + line[match[1]:]), points
		}
	}
	return line, 0
}

// readTotal returns the total of a line such as "Note : 12,5 / 20", or 0.
func readTotal(line string) float64 {
	for _, match := range totalPattern.FindAllStringSubmatch(datePattern.ReplaceAllString(line, ""), -1) {
		total := parseNumber(match[1] + match[2])
		isLabelled := strings.ContainsAny(match[0], "nt") || strings.Contains(match[0], "bareme")
		if total >= minTotalPoints && total <= maxTotalPoints && (isLabelled || math.Mod(total, minTotalPoints) == 0) {
			return total
		}
	}
	return 0
}

var datePattern = regexp.MustCompile(`\d{1,2}/\d{1,2}/\d{2,4}|(?:date ?:|\b(?:le|du|lundi|mardi|mercredi|jeudi|vendredi)) ?\d{1,2}/\d{1,2}`)

var hourWords = map[string]float64{"une": 1, "deux": 2, "trois": 3, "quatre": 4}

// readDuration returns the minutes of "1 h 30", "2 heures" or "55 min", or 0.
func readDuration(line string) int {
	const minutesPerHour, minMinutes, maxMinutes = 60, 5, 240
	minutes := 0.0
	if match := hoursPattern.FindStringSubmatch(line); match != nil {
		minutes = max(hourWords[match[1]], parseNumber(match[1]))*minutesPerHour + parseNumber(match[2])
	} else if match := minutesPattern.FindStringSubmatch(line); match != nil {
		minutes = parseNumber(match[1])
	}
	if minutes < minMinutes || minutes > maxMinutes {
		return 0
	}
	return int(minutes)
}

// heading opens an exercise.
type heading struct {
	// word is what the teacher calls an exercise.
	word    string
	title   string
	isFirst bool
	isBonus bool
}

var firstNumerals = map[string]bool{"1": true, "i": true, "l": true, "a": true}

// readHeading reads a line whose scale is already cut off. hasPoints says that it had one.
func readHeading(line string, hasPoints bool) (heading, bool) {
	const maxMisreadLetterCount, maxTitleWordCount = 2, 8
	match := headingPattern.FindStringSubmatch(line)
	if match == nil {
		return heading{}, false
	}
	word, numeral := strings.TrimRight(match[1], "0123456789"), match[2]
	numeral += match[1][len(word):]
	found := heading{word: "Exercice", title: strings.Trim(match[3], " :.-–—"), isFirst: firstNumerals[numeral], isBonus: strings.Contains(line, "bonus")}
	isShort := len(strings.Fields(line)) <= maxTitleWordCount
	isExercise := frenchtext.ComputeEditDistance(word, "exercice") <= maxMisreadLetterCount && word != "exerce"
	switch {
	case isExercise && (numeral != "" || isShort), (word == "ex" || word == "exo") && numeral != "", found.isBonus && word == "bonus":
		return found, true
	case word == "probleme" && (numeral != "" || isShort):
		found.title = line
		return found, true
	case word == "partie" && numeral != "":
		found.word = "Partie"
		return found, true
	}
	if roman := romanPattern.FindStringSubmatch(line); roman != nil && roman[1] != "l" && isShort && !strings.HasSuffix(line, "?") {
		return heading{word: "Partie", title: roman[2], isFirst: roman[1] == "i"}, true
	}
	found.title, found.word = line, ""
	return found, hasPoints && isShort && sectionTitlePattern.MatchString(line)
}

var sectionTitlePattern = regexp.MustCompile(
	`^(?:questions? de cours|qcm|vrai ou faux|vrai ?/ ?faux|connaissances|vocabulaire|reperes|redaction|developpement construit|grammaire|comprehension|etude de doc)`)
