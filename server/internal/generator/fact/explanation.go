package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var (
	// meansLeadPattern matches an opening that makes its noun the topic of the sentence: "Grâce au point de vue interne,".
	meansLeadPattern = regexp.MustCompile(`^(?:Par|Grâce(?: à)?|Avec|Dans|Pendant|Selon(?: la théorie(?: de)?)?|(?:À l'intérieur|Au sein|Au cours|Lors)(?: de)?) $`)
	// imagePattern matches a predicate that only compares its subject with something familiar.
	imagePattern  = regexp.MustCompile(`^(?:f(?:ait|ont) penser|ressemblen?t? |rappellen?t? )`)
	futurePattern = regexp.MustCompile(`r(?:a|ont)$`)
	// approachNouns name one of several ways to think or to act.
	approachNouns = grammar.NewWordSet("approche modèle conception système régime logique méthode théorie")
	// commentPattern matches a predicate that comments on its subject, or supposes, and states no fact about it.
	commentPattern = regexp.MustCompile(`^(?:ne |n')?(?:serai|jouen?t? (?:\S+ )?(?:un|le même) rôle|occupen?t? une place|\pL+[ei]r(?:ait|aient) |aurai|(?:est|sont) (?:\S+ )?(?:très|importante?s?|différente?s?|nombreu|essentiel))`)
	// evaluationPattern matches a predicate that rates its subject, or announces what follows.
	evaluationPattern = regexp.MustCompile(`^[^:(,]*\b(?:majeure?s?|importante?s?|similaires?|profonde?s?|complexes?|plusieurs|différente?s)\b[^:(]*$`)
)

// isComment reports a clause that states no fact about its subject.
func isComment(clause grammar.Clause) bool {
	return commentPattern.MatchString(clause.GetPredicate()) || imagePattern.MatchString(clause.GetPredicate())
}

// findTopic returns the notion that part is about: its subject, or the means that opens it.
func (reader *extractor) findTopic(part statement) (mention, bool) {
	const minStemCount, minRestatedStemCount = 3, 2
	clause := part.clause
	// What a second clause says of another subject tells nothing about the first.
	stemCount := len(grammar.ListStems(splitCoordination(part.text)[0]))
	isParsed := part.hasClause || clause.Lead != "" && grammar.IsSentence(part.text)
	if !isParsed || strings.Contains(clause.Apposition, " ce") || isComment(clause) || evaluationPattern.MatchString(clause.GetPredicate()) {
		return mention{}, false
	}
	for _, candidate := range part.mentions {
		isSubject := part.hasClause && getPhraseKey(clause.Subject) == getPhraseKey(quotationMarkRemover.Replace(part.text[candidate.start:candidate.end])) &&
			candidate.start >= len(clause.Lead) && candidate.start <= len(clause.Lead+", ") && candidate.phrase.Article != "des" && !candidate.isPerson
		isMeans := reader.isFrameOf(part, candidate)
		isExplained := part.isRestated || isMeans
		isTopic := candidate.isNotion() || candidate.isTechnical() && (isExplained || candidate.term.IsListed() && strings.Contains(candidate.phrase.Core, " "))
		if !isTopic || !isMeans && (!isSubject || !part.isRestated && !reader.isIntroducedBy(part, candidate)) {
			continue
		}
		clueCount := stemCount - len(grammar.ListStems(candidate.name))
		return candidate, clueCount >= minStemCount || part.isRestated && clueCount >= minRestatedStemCount
	}
	return mention{}, false
}

// isFrameOf reports an opening phrase that part is about: "Grâce au point de vue interne,", "Pour l'empirisme,".
func (reader *extractor) isFrameOf(part statement, candidate mention) bool {
	if candidate.end != len(part.clause.Lead) {
		return false
	}
	opening, isIdea := part.text[:candidate.start], candidate.term.Kind == curriculum.Idea && !candidate.term.IsOffSubject
	if meansLeadPattern.MatchString(opening) {
		isApproach := candidate.isTechnical() && strings.HasPrefix(part.text, "Dans l") && approachNouns[grammar.GetHeadNoun(candidate.name)]
		return part.isRestated || isIdea || isApproach
	}
	isSetting := opening == "" && strings.HasPrefix(part.text, "Au ") || opening == "Pour " && schoolOfThoughtPattern.MatchString(candidate.phrase.Core)
	return isSetting && isIdea && candidate.term.IsKey() && !reader.isHistory
}

// isIntroducedBy tells a sentence about its subject from a story in which the subject only takes part.
func (reader *extractor) isIntroducedBy(part statement, subject mention) bool {
	const maxModifierWordCount, maxEarlierMentionCount = 1, 1
	isOccurrence := futurePattern.MatchString(part.clause.Verb) || strings.HasPrefix(subject.phrase.Article, "un") && reader.isHistory && !part.clause.HasCopula()
	isOrdinary := grammar.PersonNouns.HasNoun(subject.phrase.Core) || !reader.isHistory && grammar.IsFrequentNoun(subject.phrase.Core)
	isActor := subject.term.Kind == curriculum.People && !subject.phrase.IsProper && (isOrdinary || part.label != "" && !reader.isContrasted(part))
	isTitle := len(grammar.FindPeople(part.text[subject.phrase.End:subject.end])) > 0
	// After its first mentions, a name is one actor among others.
	isKnown := subject.phrase.IsProper && reader.mentionCounts[getPhraseKey(subject.phrase.Core)] > maxEarlierMentionCount
	isDenial := part.clause.IsNegative() && subject.phrase.IsProper
	return !isOccurrence && !isDenial && !isActor && !isTitle && !isKnown && grammar.CountWords(part.text[subject.phrase.End:subject.end]) <= maxModifierWordCount
}

// isContrasted reports a clause that follows one about another notion: "…, alors que les serfs…".
func (reader *extractor) isContrasted(part statement) bool {
	first, _ := reader.findLeadingMention(part.label)
	return first.isNotion()
}

// proposeTopicGap leaves topic out of part, a piece of sentence that is about it.
func (reader *extractor) proposeTopicGap(topic mention, part, sentence statement) (Fact, bool) {
	const minPlaceClueCount = 6
	sentence.parts = []statement{part}
	if part.isRestated && !sentence.isSelfContained {
		sentence.antecedent = ""
	}
	gap, hasGap := newGap(sentence, topic)
	gap.Priority, gap.IsExplained = MediumPriority, true
	if topic.term.IsOffSubject {
		gap.Priority = LowPriority
	}
	// A short fact about a place is often true of another.
	isIdentified := topic.term.Kind != curriculum.Place || len(grammar.ListStems(gap.GapSentence)) >= minPlaceClueCount
	return gap, hasGap && isIdentified && topic.end == topic.phrase.End
}
