package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// maxPassageLength, in bytes, leaves room on a card for the title, the instruction and the answer.
const maxPassageLength = 310

var examplesPattern = regexp.MustCompile(` \((?:ex|par exemple)[^()]*\)`)

// selectPassage returns words of the lesson that hold target and stand alone: the sentence, else one
// of its parts, else the sentence after its antecedent.
func selectPassage(current statement, target string) (string, bool) {
	const minPartStemCount = 4
	var candidates []string
	if current.isSelfContained && current.isSentence() {
		candidates = append(candidates, examplesPattern.ReplaceAllString(current.text, ""), grammar.RemoveAsides(current.text))
	}
	for _, part := range current.parts {
		if part.isSelfContained && part.isSentence() && len(grammar.ListStems(part.text)) >= minPartStemCount {
			candidates = append(candidates, part.text)
		}
	}
	if current.antecedent != "" && !current.isSelfContained {
		candidates = append(candidates, current.antecedent+" "+removeReferences(current.source))
	}
	for _, candidate := range candidates {
		if len(candidate) <= maxPassageLength && strings.Contains(strings.ToLower(candidate), strings.ToLower(target)) {
			return grammar.TrimPunctuation(candidate), !strings.HasSuffix(current.source, ":")
		}
	}
	return "", false
}

// speakerPronounPattern matches a pronoun that can only stand for an author.
var speakerPronounPattern = regexp.MustCompile(`(?i)\b(?:il|elle) (?:\pL+ )?(?:appelle|nomme|écrit|dit|montre|affirme|définit|soutient|distingue|propose|publie|pense|juge|estime)\b|-(?:il|elle)\b|(?:selon|pour) lui`)

// referringOpeningPattern matches a sentence whose subject plainly points at the one before.
var referringOpeningPattern = regexp.MustCompile(`^(?:[^,]{1,30}, )?(?i:ce|cet|cette|ces|ils?|elles?|son|sa|ses|leurs?|c'est|on (?:parle|l)) ?`)

// findAntecedent returns previous as a sentence when it stands alone and explains all that current refers to, or "".
// Without an anchor, it would too often go on with an earlier story.
func (reader *extractor) findAntecedent(current, previous statement) string {
	isNaming := backReferencePattern.MatchString(current.text)
	isStart := previous.isSelfContained && previous.isSentence() && (previous.hasAnchor() || isNaming)
	isSpeakerMissing := speakerPronounPattern.MatchString(current.text) && len(previous.people) == 0
	if !isStart || isSpeakerMissing || !current.isSentence() || current.isDigression || !referringOpeningPattern.MatchString(current.text) ||
		grammar.PointsOutsideLesson(current.text) || !isNaming && grammar.MayReferBack(current.text) || reader.hasUnexplainedNoun(current, previous.text) {
		return ""
	}
	return grammar.FormatSentence(previous.text)
}

// formatSentenceText writes clause with its opening phrase and its apposition.
func formatSentenceText(clause grammar.Clause) string {
	if clause.Apposition != "" {
		clause.Subject += ", " + clause.Apposition + ","
	}
	return grammar.Capitalize(strings.TrimPrefix(clause.Lead+", "+clause.FormatStatement(), ", "))
}

// isSimple reports a statement that stands alone and has one clause, so that a question made of it loses nothing.
func (current statement) isSimple() bool {
	clause := current.clause
	return current.hasClause && current.isSelfContained && !clause.HasPronounSubject() && !strings.HasSuffix(current.source, ":") &&
		clause.CutComplement() == strings.TrimSpace(grammar.RemoveAsides(" "+clause.Complement)) && isCompleteClause(clause)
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
