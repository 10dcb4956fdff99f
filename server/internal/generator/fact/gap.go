package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

const (
	minGapSentenceWordCount = 6
	maxGapSentenceLength    = 230
	// minClueCount is how many content words must remain around a blank to identify it.
	minClueCount   = 3
	minGapSalience = MinKeyPhraseSalience - 1
)

var examplesPattern = regexp.MustCompile(` \((?:ex|par exemple)[^()]*\)`)

// selectGapSentence returns the statement, or its first clause, when it can be shown with a blank.
func selectGapSentence(current statement) (string, bool) {
	text := examplesPattern.ReplaceAllString(current.text, "")
	if len(text) > maxGapSentenceLength {
		text = grammar.RemoveAsides(text)
	}
	if len(text) > maxGapSentenceLength || !current.isSelfContained {
		text = cutAtClause(text)
	}
	if current.hasClause && (len(text) > maxGapSentenceLength || !isSelfContainedPart(current, text)) {
		text = formatMainClause(current.clause)
	}
	first := grammar.GetFirstToken(text)
	isStatement := current.hasClause || grammar.HasFiniteVerb(cutAtRelativeClause(text)) && !first.IsSubordinator() &&
		(!first.IsContentWord() || len(grammar.FindPeople(text)) > 0)
	return text, isStatement && len(text) <= maxGapSentenceLength && grammar.CountWords(text) >= minGapSentenceWordCount &&
		isSelfContainedPart(current, text) && !strings.HasSuffix(current.source, ":")
}

// formatMainClause returns the clause with its opening phrase and without its trailing comments.
func formatMainClause(clause grammar.Clause) string {
	clause.Complement = clause.CutComplement()
	return grammar.Capitalize(strings.TrimPrefix(clause.Lead+", "+clause.FormatStatement(), ", "))
}

// rangeOpeningPattern matches the first bound of a range, whose second bound is no answer alone.
var rangeOpeningPattern = regexp.MustCompile(`\d (?:à|et|ou|-) $|[IVX]e (?:et )?$`)

// figurePattern captures a quantity: a number, then the unit that makes it one.
var figurePattern = regexp.MustCompile(
	`(?:^|[ (])((?:\d{1,3}(?: \d{3})+|\d+(?:,\d+)?)(?: ?%| millions?| milliards?)|\d{1,3}(?: \d{3})+|(\d+(?:,\d+)?) (?:km|m |mètres|kilomètres|ans|jours|heures|°C|habitants|hab|États|pays|euros|€|membres|régions|départements|syllabes|vers |chromosomes))`)

// extractFigure leaves a quantity out of its sentence.
func (reader *extractor) extractFigure(current statement) (Fact, bool) {
	text, isUsable := selectGapSentence(current)
	match := figurePattern.FindStringSubmatchIndex(text)
	if !isUsable || match == nil || reader.isQuantitative {
		return Fact{}, false
	}
	start, end := match[2], match[3]
	if match[4] >= 0 {
		end = match[5]
	}
	if len(grammar.ListStems(text[:start]+text[end:])) < minClueCount || isInsideAside(text[:start]) ||
		rangeOpeningPattern.MatchString(text[:start]) || strings.HasSuffix(text[:start], "depuis ") {
		return Fact{}, false
	}
	for _, date := range grammar.FindDates(text) {
		if date.Start <= start && start < date.End {
			return Fact{}, false
		}
	}
	sentence := grammar.FormatSentence(text[:start] + Blank + text[end:])
	question := CompletionVerb + " avec le bon chiffre : " + grammar.Quote(sentence)
	return Fact{Kind: Figure, Question: question, GapSentence: sentence, Answer: text[start:end], Priority: HighPriority}, true
}

// markGapCandidate returns a Gap whose Question is the whole sentence, and whose Detail is the
// sentence to show before it, if any. chooseGaps picks the blank once the lesson's defined terms are known.
func (reader *extractor) markGapCandidate(current statement) (Fact, bool) {
	text, isUsable := selectGapSentence(current)
	found := Fact{Kind: Gap, Question: text, Priority: LowPriority}
	if !isUsable {
		found.Question, found.Detail = current.text, grammar.FormatSentence(current.previous)
		isUsable = isCompletedByPrevious(current)
	}
	// Outside the sciences, what is denied of one thing could be denied of many.
	isDenial := current.clause.IsNegative() && !reader.isQuantitative
	return found, isUsable && !isDenial && !reader.isWorkedExample(found.Question) && !strings.Contains(found.Question, "=")
}

var backReferringSubjectPattern = regexp.MustCompile(`^(?:ce|cet|cette|ces|ils?|elles?|son|sa|ses|leurs?)(?: |$)`)

// isCompletedByPrevious reports a sentence whose subject alone refers back, to a sentence short enough to show with it.
func isCompletedByPrevious(current statement) bool {
	const maxPairLength = 260
	clause := current.clause
	return current.hasClause && current.isPreviousSelfContained && backReferringSubjectPattern.MatchString(clause.Subject) &&
		len(current.previous)+len(current.text) <= maxPairLength && !strings.HasSuffix(current.source, ":") &&
		grammar.IsSelfContained("Le sujet "+clause.GetPredicate())
}

// chooseGaps blanks the most salient phrase of each candidate, and drops those that have none.
func (reader *extractor) chooseGaps(facts []Fact) []Fact {
	var completed []Fact
	answerCounts := map[string]int{}
	for _, current := range facts {
		if current.Kind != Gap || current.GapSentence != "" {
			completed = append(completed, current)
			continue
		}
		sentence, introduction := current.Question, current.Detail
		phrase, salience := reader.findBestGap(sentence, introduction, answerCounts)
		// A page of mathematics or physics has few sentences, and each of them counts.
		if reader.isQuantitative && salience > 0 {
			salience++
		}
		if salience < minGapSalience {
			continue
		}
		if current.Priority != QuizOnlyPriority {
			answerCounts[getPhraseKey(phrase.Core)]++
		}
		if current.Priority == LowPriority && salience > definedTermWeight {
			current.Priority = MediumPriority
		}
		current.Phrase, current.Answer, current.Term = phrase, phrase.Core, formatWithArticle(phrase)
		current.GapSentence = strings.TrimSpace(introduction + " " + grammar.FormatSentence(sentence[:phrase.Start]+Blank+sentence[phrase.End:]))
		current.Detail = ""
		current.Question = FormatCompletion(current.GapSentence)
		completed = append(completed, current)
	}
	return completed
}

// Penalties on the salience of a phrase that would make a poor blank.
const (
	titlePenalty        = 4
	repetitionPenalty   = 3
	coordinationPenalty = 2
)

var (
	// incompletePattern matches the rest of a name that the blank would cut in two.
	incompletePattern  = regexp.MustCompile(`^ (?:des |du |de |d'|«|")`)
	cardinalPoints     = grammar.NewWordSet("Nord Sud Est Ouest")
	coordinatedPattern = regexp.MustCompile(` (?:et|ou) (?:à |de |par )?\S+ ?$`)
)

func (reader *extractor) findBestGap(sentence, introduction string, answerCounts map[string]int) (best grammar.NounPhrase, bestSalience int) {
	for _, phrase := range grammar.FindNounPhrases(sentence) {
		before, after := sentence[:phrase.Start], sentence[phrase.End:]
		if grammar.Mentions(introduction+" "+before+" "+after, grammar.GetHeadNoun(phrase.Core)) ||
			cardinalPoints[phrase.Core] || len(grammar.ListStems(before+" "+after)) < minClueCount || isInsideAside(before) ||
			isListItem(before, after) {
			continue
		}
		salience := reader.vocabulary.computeSalience(phrase) - repetitionPenalty*answerCounts[getPhraseKey(phrase.Core)]
		if incompletePattern.MatchString(after) && grammar.CountWords(phrase.Core) == 1 || strings.HasPrefix(after, "(") {
			continue
		}
		if strings.HasPrefix(after, " et l") || strings.HasPrefix(after, ", l") && grammar.HasFiniteVerb(before) ||
			coordinatedPattern.MatchString(before) {
			salience -= coordinationPenalty
		}
		if grammar.Mentions(reader.title, phrase.Core) {
			salience = min(salience-titlePenalty, minGapSalience-1)
		}
		if salience >= bestSalience {
			best, bestSalience = phrase, salience
		}
	}
	return best, bestSalience
}

func isInsideAside(before string) bool {
	return strings.Count(before, "(") > strings.Count(before, ")")
}

var exampleOpeningPattern = regexp.MustCompile(`(?:comme|notamment|par exemple|tel(?:le)?s? que) [^.:;]*$`)

// isListItem reports whether the phrase between before and after is one example among others.
func isListItem(before, after string) bool {
	return exampleOpeningPattern.MatchString(before) &&
		(strings.HasPrefix(after, ",") || strings.HasPrefix(after, " ou ") || strings.Contains(before, " ou ")) ||
		strings.HasPrefix(after, "...") || strings.HasPrefix(after, ", etc")
}
