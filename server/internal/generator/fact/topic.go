package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// maxTopicOccurrenceCount is how often a lesson may name a phrase that one sentence still sums up.
const maxTopicOccurrenceCount = 4

var schoolOfThoughtPattern = regexp.MustCompile(`isme$`)

// topic is a phrase or a person that one sentence introduces.
type topic struct {
	// name has its article.
	name     string
	priority Priority
	// phrase locates the topic in its sentence. It is zero for a person.
	phrase grammar.NounPhrase
}

// passage is a sentence of the lesson, with the topics that no earlier sentence names.
type passage struct {
	source, heading string
	// text stands alone. It is empty when the sentence needs more than the one before it.
	text string
	// allowsGap says that text is the sentence alone, and that it identifies a phrase left out of it.
	allowsGap bool
	topics    []topic
}

// recordPassage notes what current introduces, for addTopicFacts.
func (reader *extractor) recordPassage(current, previous statement) {
	if reader.isQuantitative || reader.language != "" {
		return
	}
	recorded := passage{source: current.source, heading: reader.section.Heading}
	switch {
	case !current.hasClause || isDebateMove(current.clause) || commentPattern.MatchString(current.clause.GetPredicate()):
	case current.isSelfContained && !danglingPattern.MatchString(current.text):
		recorded.text = current.text
		recorded.allowsGap = len(current.text) <= maxGapSentenceLength && !current.clause.IsNegative() && !isPredicateTerse(current.clause)
	case previous.isSelfContained && previous.hasClause:
		recorded.text = grammar.FormatSentence(previous.text) + " " + current.source
	}
	for _, candidate := range reader.listTopics(current) {
		if key := getPhraseKey(candidate.name); !reader.introducedKeys[key] && recorded.text != "" {
			reader.introducedKeys[key] = true
			recorded.topics = append(recorded.topics, candidate)
		}
	}
	reader.passages = append(reader.passages, recorded)
}

// listTopics returns the doctrines, the subjects and the people of a sentence, in that order.
func (reader *extractor) listTopics(current statement) []topic {
	var subjectKeys []string
	for _, part := range append([]string{current.text}, splitClauses(current)...) {
		if clause, isClause := grammar.ParseClause(part); isClause && !isPredicateEmpty(clause) {
			subjectKeys = append(subjectKeys, getPhraseKey(clause.Subject))
		}
	}

	var doctrines, subjects, people []topic
	for _, phrase := range grammar.FindNounPhrases(current.text) {
		usage, name := reader.vocabulary.getUsage(phrase), formatWithArticle(phrase)
		isSubject := slices.Contains(subjectKeys, getPhraseKey(phrase.Core))
		isRare := usage.occurrenceCount <= maxTopicOccurrenceCount
		switch {
		case usage.occurrenceCount == 0 || phrase.Article == "des" && isSubject:
		case isSubject && usage.isNotion():
			subjects = append(subjects, topic{name: toGenericPhrase(phrase), phrase: phrase, priority: MediumPriority})
		case isSubject && isRare && current.isSelfContained && isSpecificPhrase(phrase):
			subjects = append(subjects, topic{name: toGenericPhrase(phrase), phrase: phrase, priority: LowPriority})
		case isRare && usage.isPlainNoun() && schoolOfThoughtPattern.MatchString(phrase.Core) &&
			isWholePhrase(current.text[:phrase.Start], current.text[phrase.End:]):
			doctrines = append(doctrines, topic{name: name, phrase: phrase, priority: MediumPriority})
		}
	}
	if subject := current.clause.Subject; len(subjects) == 0 && current.isSelfContained && isComplexName(current.clause) {
		subjects = append(subjects, topic{name: subject, priority: LowPriority})
	}
	if person, isFound := findSolePerson(current); isFound {
		people = append(people, topic{name: person.Name, priority: LowPriority})
	}
	return slices.Concat(doctrines, subjects, people)
}

// complexNamePattern matches a subject such as "la diagonale des faibles densités" or "l'armistice du 11 novembre 1918".
var complexNamePattern = regexp.MustCompile(`^l(?:[ea] |')\p{Ll}+ (?:du|des) (?:\S+ ){1,2}\S+$`)

func isComplexName(clause grammar.Clause) bool {
	head := grammar.GetHeadNoun(clause.Subject)
	return complexNamePattern.MatchString(clause.Subject) && !isPredicateEmpty(clause) && isPreciseHead(head) &&
		(eventNouns.HasNoun(head) || !grammar.CategoryNouns.HasNoun(head))
}

// danglingPattern matches a possessive or a pronoun that no noun of its own sentence can explain.
var danglingPattern = regexp.MustCompile(`^(?:L[ea] |L')\S+ (?:\S+ )?leurs? |\p{Lu}\pL+ \pL+ qu'(?:elles?|ils) `)

// isSpecificPhrase tells "le cogito" and "une taxe" from "la ville" and "les paysans pauvres", which only describe.
func isSpecificPhrase(phrase grammar.NounPhrase) bool {
	wordCount := grammar.CountWords(phrase.Core)
	isEveryday := (wordCount == 1 || phrase.Agreement.IsPlural) && !strings.HasPrefix(phrase.Article, "un") &&
		grammar.IsCommonNoun(grammar.GetHeadNoun(phrase.Core))
	return !phrase.IsProper && !isEveryday && isPreciseHead(phrase.Core) && wordCount <= maxNotionWordCount
}

// evaluationPattern matches a predicate that rates its subject, or announces what follows.
var evaluationPattern = regexp.MustCompile(`^[^:(,]*\b(?:majeure?s?|importante?s?|similaires?|profonde?s?|complexes?|plusieurs|deux|trois|quatre)\b[^:(]*$`)

// isPredicateEmpty reports a clause, such as "les prix augmentent", that says too little for a card.
func isPredicateEmpty(clause grammar.Clause) bool {
	const minStemCount = 3
	return len(grammar.ListStems(clause.Lead+" "+clause.Apposition+" "+clause.GetPredicate())) < minStemCount ||
		evaluationPattern.MatchString(clause.GetPredicate())
}

// toGenericPhrase writes "un oligopole" as "l'oligopole".
func toGenericPhrase(phrase grammar.NounPhrase) string {
	if article, isIndefinite := map[string]string{"un": "le", "une": "la"}[phrase.Article]; isIndefinite {
		return grammar.PrependWord(article, phrase.Core)
	}
	return formatWithArticle(phrase)
}

// addTopicFacts asks what to remember about each topic that no other card names. The answer is the
// lesson's own sentence, so the card holds even where the other rules understand nothing.
func (reader *extractor) addTopicFacts(facts []Fact) []Fact {
	indexesBySource := map[string][]int{}
	for index, current := range facts {
		indexesBySource[current.Source] = append(indexesBySource[current.Source], index)
	}
	addedFactsByIndex := map[int][]Fact{}
	lastIndex := -1
	for _, current := range reader.passages {
		var siblings []Fact
		for _, index := range indexesBySource[current.source] {
			siblings, lastIndex = append(siblings, facts[index]), index
		}
		topicIndex := slices.IndexFunc(current.topics, func(candidate topic) bool { return reader.needsCard(candidate, siblings) })
		if topicIndex < 0 || len(current.text) > maxCardLength {
			continue
		}
		addedFactsByIndex[lastIndex] = append(addedFactsByIndex[lastIndex], reader.buildTopicFacts(current, current.topics[topicIndex])...)
		for _, index := range indexesBySource[current.source] {
			if facts[index].Priority == ReservePriority {
				facts[index].Priority = QuizOnlyPriority
			}
		}
	}

	merged := addedFactsByIndex[-1]
	for index, current := range facts {
		merged = append(append(merged, current), addedFactsByIndex[index]...)
	}
	return merged
}

// needsCard reports whether neither the lesson's definitions nor the other facts of its sentence cover candidate.
func (reader *extractor) needsCard(candidate topic, siblings []Fact) bool {
	isCovered := slices.ContainsFunc(siblings, func(sibling Fact) bool {
		return sibling.Priority >= LowPriority &&
			(candidate.priority == LowPriority || grammar.Mentions(sibling.Question+" "+sibling.Answer, candidate.name))
	})
	return !isCovered && !reader.vocabulary.getUsage(candidate.phrase).isDefined && !grammar.Mentions(reader.title, candidate.name)
}

// buildTopicFacts returns the topic's card and, for the quiz, its sentence with a blank in its place.
func (reader *extractor) buildTopicFacts(current passage, chosen topic) []Fact {
	facts := []Fact{{
		Kind: Topic, Term: chosen.name, Question: "Que faut-il retenir sur " + chosen.name + " ?", Answer: current.text,
		Source: current.source, Heading: current.heading, Context: getContextTopic(reader.title), Priority: chosen.priority,
	}}
	usage := reader.vocabulary.usages[getPhraseKey(chosen.phrase.Core)]
	if usage == nil {
		return facts
	}
	usage.isDefined = true
	if current.allowsGap {
		gap := Fact{Source: current.source, Heading: current.heading, Priority: QuizOnlyPriority}
		facts = append(facts, withGap(gap, current.text, chosen.phrase))
	}
	return facts
}
