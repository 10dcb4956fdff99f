package homework

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/subject"
)

const (
	// maxLabelWordCount is the length of the longest subject outside the catalogue.
	maxLabelWordCount = 3
	// minUnmarkedScore is the match that a subject needs when nothing sets it apart from the task.
	minUnmarkedScore = 0.85
	// unknownSubjectScore puts a subject that no list confirms under the flag threshold.
	unknownSubjectScore = 0.55
)

// bulletPattern matches a bullet, a check box or a list number, and the characters that they are
// misread as.
var bulletPattern = regexp.MustCompile(`^(?:[^\p{L}\p{N}(\[]+|\[ ?[xX]? ?\] ?|[eoO0] |\d{1,2}[.)] )+`)

// label is the subject that opens an entry.
type label struct {
	subject.Match
	// isMarked is true when a colon, a gap or the end of the line sets the subject apart.
	isMarked bool
	// isKnown is false for text that is only in the position of a subject.
	isKnown bool
	// isGuessed is true when the subject comes from the shape of the ink and not from its reading.
	isGuessed bool
	// rest is the text after the subject.
	rest string
}

// findLabel reads the subject that starts a line, after a misread icon or check box if any.
func findLabel(finder subjectFinder, line textLine) (label, bool) {
	const maxIconLength = 2
	found, isFound := readLabel(finder, line)
	if icon, rest, _ := strings.Cut(line.text, " "); !found.isKnown && utf8.RuneCountInString(icon) <= maxIconLength && !isShortWord(icon) {
		line.text = bulletPattern.ReplaceAllString(rest, "")
		if afterIcon, _ := readLabel(finder, line); afterIcon.isKnown && afterIcon.isMarked && afterIcon.Score >= minUnmarkedScore {
			return afterIcon, true
		}
	}
	if found.Score < 1 && (line.parts[0].IsHandwritten || (found.isMarked && found.rest != "")) {
		chosen, isChosen := finder.chooseHandwrittenLabel(line)
		if isChosen && (!found.isKnown || chosen.Name == found.Name || chosen.Score > found.Score) {
			if chosen.isGuessed = chosen.Name != found.Name; !chosen.isGuessed && found.Score >= minUnmarkedScore {
				chosen.Score = max(chosen.Score, found.Score)
			}
			return chosen, true
		}
	}
	return found, isFound
}

func isShortWord(word string) bool {
	return slices.Contains(strings.Fields("de du en et la le un au ou ds dm ex"), strings.ToLower(word))
}

func readLabel(finder subjectFinder, line textLine) (label, bool) {
	head, rest, isMarked := line.cutHead()
	if match, isKnown := finder.MatchWhole(head); isMarked && isKnown && match.IsLesson && !isTaskWord(frenchtext.Fold(head)) {
		return label{Match: match, isMarked: true, isKnown: true, rest: dropTeacher(rest)}, true
	}
	match, prefixRest, isKnown := finder.MatchPrefix(line.text)
	if isKnown && match.IsLesson && match.Score >= minUnmarkedScore && !startsWithTaskWord(line.text) && !falseSubjectPattern.MatchString(line.text) {
		return label{Match: match, isKnown: true, rest: dropTeacher(prefixRest), isMarked: dropTeacher(prefixRest) == ""}, true
	}
	if isMarked && isPlausibleSubject(head) && (rest != "" || line.text != head || isUpperCase(head)) {
		match := subject.Match{Name: subject.FormatUnknown(head), Score: unknownSubjectScore}
		return label{Match: match, isMarked: true, rest: rest}, true
	}
	return label{}, false
}

// falseSubjectPattern matches openings that only resemble a subject: an article, as in "L'histoire
// de ce marché", and a number, as in "N°51", whose digits look like the letters of NSI.
var falseSubjectPattern = regexp.MustCompile(`(?i)^(l['’]|(le|la|les|un|une|en) |n ?[°º])`)

// teacherPattern matches the teacher's name or the status that software prints after a subject.
var teacherPattern = regexp.MustCompile(`^\(?(?:M\.|Mme|Mlle|Mr)\.? [\p{L}' .-]{2,25}(?:\) ?:?|:|$)`)

func dropTeacher(text string) string {
	return trimSeparators(teacherPattern.ReplaceAllString(text, ""))
}

func isPlausibleSubject(text string) bool {
	wordCount := len(strings.Fields(text))
	return wordCount >= 1 && wordCount <= maxLabelWordCount && !hasTaskWord(text) && !isRemark(text) &&
		strings.ContainsFunc(text, unicode.IsLetter)
}

// isRemark reports whether text introduces a remark inside an entry, as in "Attention : …".
func isRemark(text string) bool {
	remarkWords := strings.Fields("attention rappel important remarque consigne sujet materiel nb ps bonus facultatif")
	return containsSimilarWord(remarkWords, frenchtext.Fold(text))
}

func isUpperCase(text string) bool {
	const minLength = 3
	return len(text) >= minLength && !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsLower(character) || unicode.IsDigit(character)
	})
}

// findMentionedSubject finds a subject inside a task: "contrôle de maths", "DM d'anglais".
func findMentionedSubject(finder subjectFinder, text string) (subject.Match, bool) {
	const maxWordIndex = 5
	tokens := tokenize(text)
	for index := 1; index < min(len(tokens), maxWordIndex+1); index++ {
		previous := tokens[index-1].folded
		isIntroduced := previous == "de" || previous == "d" || previous == "en" || isTestWord(previous) || previous == "dm" ||
			strings.HasSuffix(text[:tokens[index].start], "(")
		match, _, isKnown := finder.MatchPrefix(text[tokens[index].start:])
		if isIntroduced && isKnown && match.IsLesson && match.Score == 1 {
			return match, true
		}
	}
	return subject.Match{}, false
}

// textLine is one row of a column, or what is left of it after a date.
type textLine struct {
	// Fragment is the whole row.
	ocr.Fragment
	parts []ocr.Fragment
	// text has no bullet.
	text      string
	hasBullet bool
}

func newTextLine(parts []ocr.Fragment) textLine {
	joined := ocr.JoinFragments(parts)
	text := bulletPattern.ReplaceAllString(joined.Text, "")
	bullet := strings.TrimSuffix(joined.Text, text)
	hasBullet := bullet != "" && !strings.ContainsAny(joined.Text, "«»“”\"")
	if joined.IsHandwritten {
		// A stroke from the line above reads as any punctuation, and people draw few kinds of bullet.
		hasBullet = strings.ContainsAny(bullet, "-–•*>→)") && strings.IndexFunc(text, unicode.IsDigit) != 0
	}
	return textLine{Fragment: joined, parts: parts, text: text, hasBullet: hasBullet}
}

// cutHead splits the line at its first colon, dash, arrow or wide gap. isMarked is false when the
// line has none and is too long to be a subject.
func (line textLine) cutHead() (head, rest string, isMarked bool) {
	end := len(line.text)
	if bounds := headSeparatorPattern.FindStringIndex(line.text); bounds != nil {
		end = bounds[0]
	}
	for index := 1; index < len(line.parts); index++ {
		tail := ocr.JoinFragments(line.parts[index:]).Text
		if gapStart := len(line.text) - len(tail); gapStart > 0 && strings.HasSuffix(line.text, tail) {
			end = min(end, gapStart)
			break
		}
	}
	head = strings.TrimSpace(line.text[:end])
	return head, trimSeparators(line.text[end:]), head != ""
}

var headSeparatorPattern = regexp.MustCompile(`[:;→]| [-–—=]+>? |[-=]>`)
