package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var examplesPattern = regexp.MustCompile(` \((?:ex|par exemple)[^()]*\)`)

// selectPassage returns words of the lesson that hold anchor and stand alone, in at most maxLength bytes:
// the sentence, else one of its parts, else the sentence after the one that it refers to.
func (reader *extractor) selectPassage(current statement, parts []statement, anchor string, maxLength int) (string, bool) {
	const minPartStemCount = 4
	var candidates []string
	if current.isSelfContained && current.isSentence() {
		candidates = append(candidates, examplesPattern.ReplaceAllString(current.text, ""), grammar.RemoveAsides(current.text))
	}
	for _, part := range parts {
		if part.isSelfContained && part.isSentence() && len(grammar.ListStems(part.text)) >= minPartStemCount {
			candidates = append(candidates, part.text)
		}
	}
	if current.antecedent != "" && !current.isSelfContained && current.isSentence() && !grammar.PointsOutsideLesson(current.text) {
		candidates = append(candidates, current.antecedent+" "+grammar.TrimPunctuation(removeReferences(current.source)))
	}
	for _, candidate := range candidates {
		if len(candidate) <= maxLength && strings.Contains(strings.ToLower(candidate), strings.ToLower(anchor)) {
			return candidate, true
		}
	}
	return "", false
}

// selectGapSentence returns the statement, or its first clause, when it can be shown with a blank.
func (reader *extractor) selectGapSentence(current statement) (string, bool) {
	const minWordCount = 5
	text := examplesPattern.ReplaceAllString(current.text, "")
	if len(text) > maxGapSentenceLength {
		text = grammar.RemoveAsides(text)
	}
	if len(text) > maxGapSentenceLength || !current.isSelfContained {
		text = cutAtClause(text)
	}
	if current.hasClause && (len(text) > maxGapSentenceLength || !reader.isSelfContainedPart(current, text)) {
		text = formatMainClause(current.clause)
	}
	return text, current.isSentence() && grammar.IsSentence(text) && len(text) <= maxGapSentenceLength && grammar.CountWords(text) >= minWordCount &&
		reader.isSelfContainedPart(current, text) && !strings.HasSuffix(current.source, ":")
}

// formatMainClause returns the clause without its trailing comments, unless that leaves it unfinished.
func formatMainClause(clause grammar.Clause) string {
	mainClause := clause
	mainClause.Complement = clause.CutComplement()
	if !isCompleteClause(mainClause) {
		return formatSentenceText(clause)
	}
	return formatSentenceText(mainClause)
}

// formatSentenceText writes clause with its opening phrase and its apposition.
func formatSentenceText(clause grammar.Clause) string {
	if clause.Apposition != "" {
		clause.Subject += ", " + clause.Apposition + ","
	}
	return grammar.Capitalize(strings.TrimPrefix(clause.Lead+", "+clause.FormatStatement(), ", "))
}

// firstPersonReplacer makes impersonal the "je" of philosophy, which stands for anyone.
var firstPersonReplacer = strings.NewReplacer(" je ", " on ", "Je ", "On ", " j'", " on ", " mon ", " le ", " ma ", " la ", " mes ", " les ")

func (reader *extractor) isSelfContained(text string) bool {
	if reader.isPhilosophy {
		text = firstPersonReplacer.Replace(text)
	}
	return grammar.IsSelfContained(text) && !reader.hasAnaphoricNoun(text)
}

// isSelfContainedPart reports whether the opening part of a statement stands alone.
func (reader *extractor) isSelfContainedPart(current statement, part string) bool {
	opening := current
	opening.text = part
	return current.isSelfContained || reader.isSelfContained(part) && grammar.IsBalanced(part) &&
		current.hasClause && reader.hasPreciseArguments(current.clause) && (!current.isDoubtful || !mayReferBack(opening))
}

// withSentence shows the whole sentence under the answer when the card leaves part of it out.
func withSentence(found Fact, current statement) Fact {
	const minHiddenStemCount = 2
	sharedCount, stemCount := grammar.CountSharedStems(current.text, found.Question+" "+found.Answer)
	if found.GapSentence != "" || !current.isSelfContained || stemCount-sharedCount < minHiddenStemCount || !grammar.IsWellFormed(current.text) || strings.HasSuffix(current.source, ":") {
		return found
	}
	return withDetail(found, grammar.FormatSentence(current.text))
}
