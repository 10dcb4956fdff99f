package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// proposeNotionFacts returns, for each notion of a sentence, the card and the gap that the sentence
// allows. chooseNotionFacts keeps the best of them once the whole lesson is read.
func (reader *extractor) proposeNotionFacts(current statement, parts []statement) []Fact {
	if reader.language != "" || reader.isWorkedExample(current.text) || strings.HasSuffix(current.source, ":") {
		return nil
	}
	var facts []Fact
	explainedKeys := map[string]bool{}
	for _, part := range append([]statement{current}, parts...) {
		topic, isFound := reader.findTopic(part)
		if key := getPhraseKey(topic.phrase.Core); isFound && !explainedKeys[key] {
			explainedKeys[key] = true
			facts = append(facts, reader.proposeTopicFacts(topic, part, current, parts)...)
		}
	}
	for _, cited := range current.mentions {
		if !explainedKeys[getPhraseKey(cited.phrase.Core)] {
			gap, hasGap := reader.proposeGap(cited, current, parts)
			if card, hasCard := reader.proposeExplanation(cited, current); hasCard {
				facts, gap.Priority = append(facts, card), QuizOnlyPriority
			}
			if hasGap {
				facts = append(facts, gap)
			}
		}
	}
	for index := range facts {
		facts[index].Source, facts[index].isProposal = current.source, true
	}
	return facts
}

var (
	// meansLeadPattern matches an opening that makes its noun the topic of the sentence: "Grâce au point de vue interne,".
	meansLeadPattern = regexp.MustCompile(`^(?:Par|Grâce(?: à)?|Avec|Dans|Pendant|Selon(?: la théorie(?: de)?)?|(?:À l'intérieur|Au sein|Au cours|Lors)(?: de)?) $`)
	// approachNouns name one of several ways to think or to act.
	approachNouns = grammar.NewWordSet("approche modèle conception système régime logique méthode théorie")
	// commentPattern matches a predicate that comments on its subject, or supposes, and states no fact about it.
	commentPattern = regexp.MustCompile(`^(?:ne |n')?(?:serai|jouen?t? (?:\S+ )?(?:un|le même) rôle|occupen?t? une place|\pL+[ei]r(?:ait|aient) |aurai|(?:est|sont) (?:\S+ )?(?:très|importante?s?|différente?s?|nombreu|essentiel))`)
	// evaluationPattern matches a predicate that rates its subject, or announces what follows.
	evaluationPattern = regexp.MustCompile(`^[^:(,]*\b(?:majeure?s?|importante?s?|similaires?|profonde?s?|complexes?|plusieurs|différente?s)\b[^:(]*$`)
)

// findTopic returns the notion that part is about: its subject, or the means that opens it.
func (reader *extractor) findTopic(part statement) (mention, bool) {
	const minStemCount, minRestatedStemCount = 3, 2
	clause := part.clause
	stemCount := len(grammar.ListStems(part.text))
	if !part.hasClause || strings.Contains(clause.Apposition, " ce") || commentPattern.MatchString(clause.GetPredicate()) || evaluationPattern.MatchString(clause.GetPredicate()) {
		return mention{}, false
	}
	for _, candidate := range part.mentions {
		isSubject := getPhraseKey(clause.Subject) == getPhraseKey(quotationMarkRemover.Replace(part.text[candidate.start:candidate.end])) &&
			candidate.start >= len(clause.Lead) && candidate.start <= len(clause.Lead+", ") && candidate.phrase.Article != "des" && !candidate.isPerson
		isMeans := candidate.end == len(clause.Lead) && meansLeadPattern.MatchString(part.text[:candidate.start]) &&
			(part.isRestated || candidate.term.Kind == curriculum.Idea && !candidate.term.IsOffSubject ||
				candidate.isTechnical() && strings.HasPrefix(part.text, "Dans l") && approachNouns[grammar.GetHeadNoun(candidate.name)])
		isExplained := part.isRestated || isMeans
		isTopic := candidate.isNotion() || candidate.isTechnical() && (isExplained || candidate.term.IsListed()) || candidate.isPeopleName()
		if !isTopic || !isMeans && (!isSubject || !part.isRestated && !reader.isIntroducedBy(part, candidate)) {
			continue
		}
		clueCount := stemCount - len(grammar.ListStems(candidate.name))
		return candidate, clueCount >= minStemCount || part.isRestated && clueCount >= minRestatedStemCount
	}
	return mention{}, false
}

// isIntroducedBy tells a sentence about its subject from a story in which the subject only takes part.
func (reader *extractor) isIntroducedBy(part statement, subject mention) bool {
	const maxModifierWordCount = 1
	isOccurrence := strings.HasPrefix(subject.phrase.Article, "un") && reader.isHistory && !part.clause.HasCopula()
	isActor := subject.term.Kind == curriculum.People && !subject.phrase.IsProper && (part.label != "" && !reader.isContrasted(part) || grammar.PersonNouns.HasNoun(subject.phrase.Core))
	isTitle := len(grammar.FindPeople(part.text[subject.phrase.End:subject.end])) > 0
	return !isOccurrence && !isActor && !isTitle && grammar.CountWords(part.text[subject.phrase.End:subject.end]) <= maxModifierWordCount
}

// isContrasted reports a clause that follows one about another notion: "…, alors que les serfs…".
func (reader *extractor) isContrasted(part statement) bool {
	first, _ := reader.findLeadingMention(part.label)
	return first.isNotion()
}

// maxTopicLength, in bytes, leaves room on a card for the question and its context.
const maxTopicLength = 300

// proposeTopicFacts answers for topic with the lesson's own words, so the card holds even where no rule understands them.
func (reader *extractor) proposeTopicFacts(topic mention, part, sentence statement, parts []statement) []Fact {
	clauses := slices.DeleteFunc(slices.Clone(parts), func(other statement) bool { return other.clause.Subject != part.clause.Subject })
	passage, isFound := reader.selectPassage(sentence, clauses, topic.phrase.Core, maxTopicLength)
	if part.isRestated {
		passage, isFound = part.text, part.isSelfContained
	}
	if !isFound {
		return nil
	}
	card := newTopic(topic, passage)
	if part.isRestated {
		card.Priority = HighPriority
	} else if topic.term.IsOffSubject {
		card.Priority = LowPriority
	}
	if passage == sentence.text && isContinuation(sentence.next) {
		card = withDetail(card, sentence.next)
	}
	if !part.isSelfContained && len(clauses) > 0 {
		part = clauses[0]
	}
	gap, hasGap := newNotionGap(part.text, topic)
	if !hasGap || !part.isSelfContained || topic.end > topic.phrase.End || part.clause.IsNegative() && !part.isRestated {
		return []Fact{card}
	}
	gap.Priority, gap.IsExplained = QuizOnlyPriority, true
	return []Fact{card, gap}
}

func newTopic(topic mention, passage string) Fact {
	name := topic.getGenericName()
	return Fact{
		Kind: Topic, Term: name, Question: "Que faut-il retenir sur " + name + " ?", Answer: passage,
		Phrase: topic.phrase, ListedTerm: topic.term, Priority: MediumPriority,
	}
}

// proposeExplanation answers for a notion that ends its clause with the sentence whose colon explains it:
// "Le roi applique le mercantilisme : il exporte…".
func (reader *extractor) proposeExplanation(cited mention, current statement) (Fact, bool) {
	const minExplanationStemCount = 3
	explanation, isExplained := strings.CutPrefix(cited.getRemainder(current.text), " : ")
	isQuoted := strings.HasPrefix(current.text[cited.end:], " »") || strings.HasPrefix(current.text[cited.end:], `"`)
	isIdea := cited.isNotion() && cited.term.Kind == curriculum.Idea || isQuoted && cited.isTechnical()
	isAttached := !cited.isNounComplement(current.text) || cited.phrase.Article == ""
	if !isExplained || !isIdea || !isAttached || strings.ContainsAny(current.text[:cited.start], ":;") || reader.isQuantitative ||
		isListItem(current.text[:cited.start], "") || presentativePattern.MatchString(explanation) || !grammar.IsSentence(explanation) ||
		len(grammar.ListStems(explanation)) < minExplanationStemCount || current.clause.IsNegative() {
		return Fact{}, false
	}
	if current.isSelfContained && len(current.text) <= maxTopicLength {
		return newTopic(cited, current.text), current.isSentence()
	}
	return newTopic(cited, explanation), reader.isSelfContained(explanation) && len(explanation) <= maxTopicLength && !reader.isHistory
}

// chooseNotionFacts keeps one card for each notion that no definition covers, and the other gaps for the quiz.
func (reader *extractor) chooseNotionFacts(facts []Fact) []Fact {
	coveredKeys := map[string]bool{}
	cardsBySource := map[string][]Fact{}
	topicsByKey := map[string]*Fact{}
	var proposalIndexes []int
	for index, current := range facts {
		switch {
		case current.isProposal:
			proposalIndexes = append(proposalIndexes, index)
		case current.Priority >= LowPriority:
			cardsBySource[current.Source] = append(cardsBySource[current.Source], current)
			if current.Kind == Definition || current.Kind == Note {
				coveredKeys[getPhraseKey(current.Term)] = true
			}
		}
	}
	slices.SortStableFunc(proposalIndexes, func(left, right int) int { return int(facts[right].Priority - facts[left].Priority) })
	for _, index := range proposalIndexes {
		proposal, key := &facts[index], getPhraseKey(facts[index].Term)
		if proposal.Priority == QuizOnlyPriority {
			continue
		}
		isRedundant := slices.ContainsFunc(cardsBySource[proposal.Source], func(card Fact) bool { return makesRedundant(card, *proposal) })
		switch {
		case isRedundant:
			proposal.Priority = QuizOnlyPriority
		case proposal.Kind == Topic && topicsByKey[key] != nil:
			mergeTopic(topicsByKey[key], *proposal)
			proposal.Priority = QuizOnlyPriority
		case coveredKeys[key] && (proposal.Kind == Topic || !reader.isQuantitative):
			proposal.Priority = QuizOnlyPriority
		default:
			cardsBySource[proposal.Source] = append(cardsBySource[proposal.Source], *proposal)
			if proposal.Kind == Topic {
				topicsByKey[key] = proposal
			}
		}
		coveredKeys[key] = coveredKeys[key] || proposal.Priority > ReservePriority || isRedundant && proposal.Kind == Topic
	}
	return slices.DeleteFunc(facts, func(current Fact) bool { return current.Kind == Topic && current.Priority == QuizOnlyPriority })
}

// mergeTopic shows on card a second sentence about its notion, when both fit.
func mergeTopic(card *Fact, second Fact) {
	if sentence := grammar.FormatSentence(second.Answer); card.Detail == "" && len(card.Answer)+len(sentence) <= maxTopicLength &&
		!grammar.Mentions(card.Answer, sentence) && !grammar.Mentions(sentence, card.Answer) {
		card.Detail = sentence
	}
}

// makesRedundant reports whether card, from the same sentence, already shows what proposal would.
func makesRedundant(card, proposal Fact) bool {
	shown := card.Question + " " + card.Answer + " " + card.Detail
	if proposal.Kind == Topic {
		return grammar.Mentions(shown, proposal.Answer) || card.Kind != Topic && card.Kind != Gap && grammar.Mentions(card.Question, proposal.Term) && card.Term != proposal.Term && card.Kind != Note &&
			2*len(shown) > len(proposal.Answer)
	}
	return grammar.Mentions(shown, proposal.Answer) && (!proposal.IsExplained || card.Kind != Event && card.Kind != Figure)
}
