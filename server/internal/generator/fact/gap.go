package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

const (
	minGapSentenceWordCount = 5
	maxGapSentenceLength    = 230
	// minClueCount is how many content words must remain around a blank to identify it.
	minClueCount = 4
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

// commentPattern matches a predicate that comments on its subject, or supposes, and states no fact about it.
var commentPattern = regexp.MustCompile(`^(?:jouen?t? (?:\S+ )?un rôle|\pL+[ei]r(?:a|ont|ait|aient) |aurai|(?:est|sont) (?:\S+ )?(?:très|importante?s?|différente?s?|nombreu|essentiel))`)

// markGapCandidate returns a Gap whose Question is the whole sentence. chooseGaps picks the blank
// once the lesson's defined terms are known.
func (reader *extractor) markGapCandidate(current statement) (Fact, bool) {
	text, isUsable := selectGapSentence(current)
	clause := current.clause
	// What is denied of one subject, or said of an indefinite one, could be said of many others.
	isAssertion := current.hasClause && !clause.IsNegative() && !indefiniteSubjectPattern.MatchString(clause.Subject) &&
		!commentPattern.MatchString(clause.GetPredicate()) && !isDebateMove(clause)
	return Fact{Kind: Gap, Question: text, Priority: LowPriority},
		isUsable && (isAssertion || reader.isQuantitative) && !reader.isWorkedExample(text) && !strings.Contains(text, "=")
}

// chooseGaps blanks one phrase of each candidate, and drops those that have none. A phrase is the
// answer of its first sentence, and of later ones only in reserve.
func (reader *extractor) chooseGaps(facts []Fact) []Fact {
	var completed []Fact
	answeredKeys := map[string]bool{}
	for _, current := range facts {
		if current.Kind != Gap || current.GapSentence != "" {
			completed = append(completed, current)
			continue
		}
		phrase, priority, isFound := reader.findBestGap(current.Question, answeredKeys)
		if !isFound {
			continue
		}
		current.Priority = min(current.Priority, priority)
		if current.Priority > QuizOnlyPriority {
			answeredKeys[getPhraseKey(phrase.Core)] = true
		}
		completed = append(completed, withGap(current, current.Question, phrase))
	}
	return completed
}

// withGap makes found ask for phrase, whose offsets are in sentence.
func withGap(found Fact, sentence string, phrase grammar.NounPhrase) Fact {
	found.Kind, found.Phrase, found.Answer, found.Term = Gap, phrase, phrase.Core, formatWithArticle(phrase)
	found.GapSentence = grammar.FormatSentence(sentence[:phrase.Start] + Blank + sentence[phrase.End:])
	found.Question = FormatCompletion(found.GapSentence)
	return found
}

// findBestGap returns, among the phrases of the highest priority, the one that a colon explains, else the first.
func (reader *extractor) findBestGap(sentence string, answeredKeys map[string]bool) (best grammar.NounPhrase, bestPriority Priority, isFound bool) {
	clause, _ := grammar.ParseClause(sentence)
	for _, phrase := range grammar.FindNounPhrases(sentence) {
		before, after, key := sentence[:phrase.Start], sentence[phrase.End:], getPhraseKey(phrase.Core)
		clueCount := len(grammar.ListStems(before + " " + after))
		if phrase.End <= len(clause.Lead) || !isWholePhrase(before, after) || clueCount < minClueCount && !reader.isQuantitative ||
			grammar.Mentions(before+" "+after, grammar.GetHeadNoun(phrase.Core)) {
			continue
		}
		isSubject := getPhraseKey(clause.Subject) == key
		if !isSubject && nextItemPattern.MatchString(before) || isSubject && !reader.isQuantitative && isPredicateTerse(clause) {
			continue
		}
		isBeforeColon := strings.HasPrefix(after, " : ") && !attributePattern.MatchString(before)
		priority, isAnswer := reader.rankGapAnswer(phrase, isSubject || isBeforeColon)
		if holdsRecord(clause, phrase) {
			priority, isAnswer = LowPriority, !grammar.Mentions(reader.title, phrase.Core)
		}
		if answeredKeys[key] && !reader.isQuantitative {
			priority = ReservePriority
		}
		if isAnswer && (priority > bestPriority || priority == bestPriority && isBeforeColon) {
			best, bestPriority, isFound = phrase, priority, true
		}
	}
	return best, bestPriority, isFound
}

// holdsRecord reports whether clause says that phrase is the first, or the most, of something.
func holdsRecord(clause grammar.Clause, phrase grammar.NounPhrase) bool {
	key := getPhraseKey(phrase.Core)
	return clause.HasCopula() && (phrase.IsProper && key == getPhraseKey(clause.Subject) && recordPattern.MatchString(clause.Complement) ||
		key == getPhraseKey(clause.CutComplement()) && recordPattern.MatchString(clause.Subject))
}

// isPredicateTerse reports a predicate, such as "diminue", that many subjects could have.
func isPredicateTerse(clause grammar.Clause) bool {
	const minComplementStemCount = 2
	return len(grammar.ListStems(clause.CutComplement())) < minComplementStemCount && !strings.ContainsAny(clause.Complement, ":(")
}

// rankGapAnswer says how surely the rest of its sentence identifies phrase. isExplained says that
// phrase is the subject, or that a colon follows it.
func (reader *extractor) rankGapAnswer(phrase grammar.NounPhrase, isExplained bool) (priority Priority, isAnswer bool) {
	const ubiquitousCount = 7
	usage := reader.vocabulary.getUsage(phrase)
	isCompound := grammar.CountWords(phrase.Core) > 1
	isDefinite := !strings.HasPrefix(phrase.Article, "un") && (phrase.Article != "des" || isExplained)
	switch {
	case reader.isQuantitative:
		return LowPriority, usage.isNotion() || usage.isPlainNoun() && strings.Contains(phrase.Core, "-")
	case grammar.Mentions(reader.title, phrase.Core):
		return ReservePriority, false
	case usage.isDefined, usage.occurrenceCount >= ubiquitousCount:
		// The phrase has a card of its own, or answers too many sentences.
		return ReservePriority, usage.isNotion()
	case usage.isNotion():
		isTechnical := usage.isRecurrent() && technicalCompoundPattern.MatchString(phrase.Core)
		if isExplained || isDefinite && isCompound && (isTechnical || usage.isInHeading || phrase.IsProper) {
			return LowPriority, true
		}
		return ReservePriority, true
	case isExplained && isPreciseHead(phrase.Core) && nounOfNounPattern.MatchString(phrase.Core),
		isExplained && isDefinite && usage.isPlainNoun() && usage.isRecurrent() && !phrase.IsProper && !eventNouns.HasNoun(phrase.Core) &&
			!grammar.PersonNouns.HasNoun(phrase.Core):
		return LowPriority, true
	}
	return ReservePriority, usage.isRecurrent() && (isCompound || isDefinite && usage.isPlainNoun() && abstractNounPattern.MatchString(phrase.Core)) ||
		isExplained && isDefinite && (phrase.IsProper || usage.isPlainNoun())
}

var (
	// continuedPhrasePattern matches the rest of a phrase or of a list that a blank would cut in two.
	continuedPhrasePattern = regexp.MustCompile(`^(?: (?:des |du |de |d'|«|"|et |ou |puis |tel)|\(|\.\.\.|, etc|, (?:l[ea]s? |l'|une? |des? |d')[^,]*(?:,| et | ou ))`)
	nounOfNounPattern      = regexp.MustCompile(`^\p{Ll}+ d(?:e |')\p{Ll}+[^s]$`)
	// attributePattern matches the words before a judgement: "le tourisme reste une…".
	attributePattern = regexp.MustCompile(` (?:est|reste|devient) une? $`)
	// recordPattern matches a phrase that has a single referent.
	recordPattern = regexp.MustCompile(`^(?:\S+ )?l(?:e|a|es) (?:premi|deuxi|(?:\S+ l(?:e|a|es) )?plus )`)
	// nextItemPattern matches the comma and the article before an item of a list.
	nextItemPattern = regexp.MustCompile(`, (?:l[ea]s? |l'|une? |des )$`)
	// listOpeningPattern matches the words before one example, or one item, among others.
	listOpeningPattern = regexp.MustCompile(`(?:comme|notamment|par exemple|tel(?:le)?s? que) [^.:;]*$| (?:et|ou) (?:à |de |par )?\S+ ?$`)
)

// isWholePhrase reports whether the phrase between before and after stands by itself in the main sentence.
func isWholePhrase(before, after string) bool {
	isQuoted := strings.Count(before, "«") > strings.Count(before, "»") || strings.Count(before, `"`)%2 == 1
	return !isQuoted && !isInsideAside(before) && !continuedPhrasePattern.MatchString(after) && !listOpeningPattern.MatchString(before)
}

func isInsideAside(before string) bool {
	return strings.Count(before, "(") > strings.Count(before, ")")
}
