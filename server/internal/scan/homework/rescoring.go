package homework

import (
	"math"
	"slices"
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/subject"
)

const (
	// maxDoubtfulConfidence is the confidence under which a handwritten word is read again.
	maxDoubtfulConfidence = 0.75
	// minAgendaWordScore is the log-likelihood that a word of agendaWords may lose against the free
	// reading, which is what it gains by being far more common in an agenda than in French.
	minAgendaWordScore = -3.5
	// subjectAdvantage is what a subject gains by being the usual first word of a line.
	subjectAdvantage = 3
	// correctedConfidence is the least confidence of a corrected word.
	correctedConfidence = 0.5

	// minSubjectProbability is the probability under which a subject is not even proposed.
	minSubjectProbability = 0.3
	// minIllegibleSubjectProbability applies when the free reading is no more credible.
	minIllegibleSubjectProbability = 0.03
	// otherSubjectPenalty applies to the subjects that the student does not have.
	otherSubjectPenalty = 3
	// shortSpellingPenalty applies to spellings of one or two letters, which any scribble resembles.
	shortSpellingPenalty = 0.5
)

// agendaWords are the words that decide a row's type and date, and the most common others.
var agendaWords = strings.Fields("DS DM DST éval l'éval évaluation interro interrogation contrôle devoir surveillé bilan " +
	"ex exo exos exercice exercices p page chap chapitre leçon cours cahier classeur fiche feuille questions vocabulaire " +
	"apprendre réviser revoir lire relire faire finir terminer corriger signer rendre apporter répondre préparer " +
	"pour demain prochain et sur lundi mardi mercredi jeudi vendredi samedi " +
	"janvier février mars avril mai juin septembre octobre novembre décembre")

// correctWords returns a handwritten fragment with its doubtful words replaced by the agenda words
// that fit the ink almost as well.
func (finder subjectFinder) correctWords(fragment ocr.Fragment) ocr.Fragment {
	if !fragment.IsHandwritten || fragment.Handwriting == nil {
		return fragment
	}
	words := slices.Clone(fragment.Words)
	for index, word := range words {
		letters := strings.TrimRightFunc(word.Text, unicode.IsPunct)
		if word.Confidence >= maxDoubtfulConfidence || letters == "" || strings.ContainsFunc(letters, unicode.IsDigit) {
			continue
		}
		best, bestScore := "", minAgendaWordScore
		for _, candidate := range agendaWords {
			if score := fragment.ScoreWords(candidate, words[index:index+1]); score > bestScore {
				best, bestScore = candidate, score
			}
		}
		mayBeSubject := index == 0 && finder.scoreSubjects(fragment, words[:1], "")+subjectAdvantage >= bestScore
		if best != "" && !mayBeSubject && isBetterReading(fragment, index, best, bestScore) {
			words[index].Text, words[index].Confidence = best+word.Text[len(letters):], max(word.Confidence, correctedConfidence)
		}
	}
	corrected := ocr.NewReading(words, true)
	corrected.Handwriting = fragment.Handwriting
	fragment.Reading = corrected
	return fragment
}

// isBetterReading keeps the words that are already right, and the short ones, such as "le" and
// "de", unless the ink itself prefers the candidate.
func isBetterReading(fragment ocr.Fragment, index int, candidate string, score float64) bool {
	word := fragment.Words[index]
	folded := strings.Join(frenchtext.FoldWords(word.Text), " ")
	if folded == strings.Join(frenchtext.FoldWords(candidate), " ") {
		return false
	}
	isCommon := isShortWord(word.Text) || len(folded) == 1
	isAcronym := strings.ToUpper(candidate) == candidate && startsWithCapital(word.Text)
	return !isCommon || isAcronym || score > fragment.ScoreWords(word.Text, fragment.Words[index:index+1])
}

// subjectFinder recognises subjects in read text and, for handwriting, in the ink itself.
type subjectFinder struct {
	*subject.Matcher
	choices []ocr.Choice[subject.Match]
}

func newSubjectFinder(studentSubjects []string) subjectFinder {
	finder := subjectFinder{Matcher: subject.NewMatcher(studentSubjects)}
	for _, spelling := range finder.ListSpellings() {
		choice := ocr.Choice[subject.Match]{Value: spelling.Match, Text: spelling.Text}
		if len(studentSubjects) > 0 && !slices.Contains(studentSubjects, spelling.Match.Name) {
			choice.Penalty += otherSubjectPenalty
		}
		if len(spelling.Text) <= 2 {
			choice.Penalty += shortSpellingPenalty
		}
		if !spelling.Match.IsLesson {
			continue
		}
		finder.choices = append(finder.choices, choice)
		// The recogniser reads two narrow letters that touch, as in "All", as one.
		if single := strings.Replace(choice.Text, "ll", "l", 1); single != choice.Text {
			finder.choices = append(finder.choices, ocr.Choice[subject.Match]{Value: choice.Value, Text: single, Penalty: choice.Penalty + 1})
		}
	}
	return finder
}

// chooseHandwrittenLabel finds the subject that the first words of a line resemble most.
func (finder subjectFinder) chooseHandwrittenLabel(line textLine) (label, bool) {
	first := line.parts[0]
	start := slices.IndexFunc(first.Words, func(word ocr.Word) bool { return strings.ContainsFunc(word.Text, unicode.IsLetter) })
	if start < 0 || !strings.HasPrefix(line.text, strings.TrimLeft(first.Words[start].Text, separators)) || isOrdinaryWord(first.Words[start]) {
		return label{}, false
	}
	var best label
	for end := start + 1; end <= min(start+maxLabelWordCount, len(first.Words)); end++ {
		if end > start+1 && isOrdinaryWord(first.Words[end-1]) {
			break
		}
		match, probability := ocr.ChooseValue(first.Reading, first.Words[start:end], finder.choices)
		isMarked := end == len(first.Words) || strings.ContainsAny(first.Words[end-1].Text, ":;") || strings.ContainsAny(first.Words[end].Text, ":;")
		minProbability := minSubjectProbability
		if isMarked && first.Words[start].Confidence < correctedConfidence {
			minProbability = minIllegibleSubjectProbability
		}
		// A longer run wins a tie, so that "Arts pla" leaves nothing behind.
		if probability < max(minProbability, 0.9*best.Score) || (end > start+1 && !finder.needsAllWords(first, start, end, match)) {
			continue
		}
		match.Score = probability
		rest := ocr.NewReading(line.Words[end:], true).Text
		best = label{Match: match, isKnown: true, isMarked: isMarked, isGuessed: true, rest: trimSeparators(rest)}
	}
	return best, best.isKnown
}

// needsAllWords reports whether a subject explains words[start:end] better than it explains them
// without the last one, which may be the first word of the task.
func (finder subjectFinder) needsAllWords(fragment ocr.Fragment, start, end int, match subject.Match) bool {
	const tolerance = 1.5
	return finder.scoreSubjects(fragment, fragment.Words[start:end], match.Name) >
		finder.scoreSubjects(fragment, fragment.Words[start:end-1], match.Name)-tolerance
}

// scoreSubjects returns the best log-likelihood of a spelling of the named subject, or of any
// subject when name is empty.
func (finder subjectFinder) scoreSubjects(fragment ocr.Fragment, words []ocr.Word, name string) float64 {
	best := math.Inf(-1)
	for _, choice := range finder.choices {
		if name == "" || choice.Value.Name == name {
			best = max(best, fragment.ScoreWords(choice.Text, words)-choice.Penalty)
		}
	}
	return best
}

// isOrdinaryWord reports whether a word was read with confidence as something else than a subject.
func isOrdinaryWord(word ocr.Word) bool {
	return (word.Confidence >= correctedConfidence && hasTaskWord(word.Text)) ||
		(word.Confidence >= maxDoubtfulConfidence && (isShortWord(word.Text) || unicode.IsDigit(rune(word.Text[0]))))
}
