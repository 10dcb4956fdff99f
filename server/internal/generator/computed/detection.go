package computed

import (
	"cmp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
)

const (
	// When the title names no topic, the text must use a topic's vocabulary this much.
	minDistinctPhraseCount = 3
	minOccurrenceCount     = 4
	maxWordsPerOccurrence  = 60
	// A topic is offered this many years before its first shape, and after its last.
	maxYearsEarly = 1
	maxYearsLate  = 3
)

// evidence is how much of one topic's vocabulary a chapter uses.
type evidence struct {
	topic           Topic
	isInTitle       bool
	phraseCount     int
	occurrenceCount int
}

// DetectTopics returns the topics of a maths or physics chapter, the best first. It returns none
// for another subject, or when neither the title nor the vocabulary of text is conclusive.
func DetectTopics(subject, grade, title, text string) []Topic {
	definitions := listSubjectTopics(subject)
	if len(definitions) == 0 {
		return nil
	}
	names, terms := uncoveredNames, ""
	for _, definition := range definitions {
		names, terms = names+","+definition.names, terms+","+definition.terms
	}
	textWords := splitStems(text)
	titleCounts := indexPhrases(names).countMatches(splitStems(title))
	textCounts := indexPhrases(names + terms).countMatches(textWords)

	var candidates []evidence
	for _, definition := range definitions {
		if definition.isSuitedTo(parseGrade(grade)) {
			candidates = append(candidates, collectEvidence(definition, titleCounts, textCounts))
		}
	}
	slices.SortStableFunc(candidates, func(left, right evidence) int {
		return cmp.Compare(right.occurrenceCount, left.occurrenceCount)
	})
	titleTopics := selectTopics(candidates, func(current evidence) bool { return current.isInTitle })
	if len(titleTopics) > 0 || countPhrases(titleCounts, uncoveredNames) > 0 {
		return titleTopics
	}
	return selectTopics(candidates, func(current evidence) bool {
		return current.phraseCount >= minDistinctPhraseCount &&
			current.occurrenceCount >= max(minOccurrenceCount, len(textWords)/maxWordsPerOccurrence) &&
			current.occurrenceCount > countPhrases(textCounts, uncoveredNames) &&
			2*current.occurrenceCount > candidates[0].occurrenceCount
	})
}

func selectTopics(candidates []evidence, isSelected func(evidence) bool) []Topic {
	var topics []Topic
	for _, candidate := range candidates {
		if isSelected(candidate) {
			topics = append(topics, candidate.topic)
		}
	}
	return topics
}

func listSubjectTopics(subject string) []topicDefinition {
	words := frenchtext.FoldWords(subject)
	hasWord := func(candidates ...string) bool {
		return slices.ContainsFunc(words, func(word string) bool { return slices.Contains(candidates, word) })
	}
	switch {
	case hasWord("math", "maths", "mathematique", "mathematiques", "algebre", "geometrie"):
		return mathsTopics
	case hasWord("education", "ed", "sportive"):
		return nil
	case hasWord("physique", "physiques", "phys", "chimie", "pc", "spc"):
		return physicsTopics
	default:
		return nil
	}
}

func (d topicDefinition) isSuitedTo(grade gradeLevel) bool {
	return grade >= d.shapes[0].grade-maxYearsEarly && grade <= d.shapes[len(d.shapes)-1].grade+maxYearsLate
}

func collectEvidence(definition topicDefinition, titleCounts, textCounts map[string]int) evidence {
	collected := evidence{topic: definition.topic, isInTitle: countPhrases(titleCounts, definition.names) > 0}
	for _, phrase := range splitPhrases(definition.names + "," + definition.terms) {
		collected.phraseCount += min(textCounts[phrase], 1)
		collected.occurrenceCount += textCounts[phrase]
	}
	return collected
}

func countPhrases(counts map[string]int, list string) int {
	total := 0
	for _, phrase := range splitPhrases(list) {
		total += counts[phrase]
	}
	return total
}

// splitStems returns the folded words of text without their plural "s".
func splitStems(text string) []string {
	words := frenchtext.FoldWords(text)
	for index, word := range words {
		words[index] = strings.TrimSuffix(word, "s")
	}
	return words
}

// splitPhrases returns each comma-separated phrase of list as stems joined by spaces.
func splitPhrases(list string) []string {
	phrases := strings.Split(list, ",")
	for index, phrase := range phrases {
		phrases[index] = strings.Join(splitStems(phrase), " ")
	}
	return phrases
}

// phraseIndex maps a stem to the phrases that start with it, the longest first.
type phraseIndex map[string][][]string

func indexPhrases(list string) phraseIndex {
	phrases := splitPhrases(list)
	slices.SortFunc(phrases, func(left, right string) int { return cmp.Compare(len(right), len(left)) })
	index := phraseIndex{}
	for _, phrase := range phrases {
		stems := strings.Split(phrase, " ")
		index[stems[0]] = append(index[stems[0]], stems)
	}
	return index
}

// countMatches counts the longest phrase at each position, so that "suite arithmétique" does not
// also count as "arithmétique".
func (i phraseIndex) countMatches(stems []string) map[string]int {
	counts := map[string]int{}
	for len(stems) > 0 {
		length := 1
		for _, phrase := range i[stems[0]] {
			if len(phrase) <= len(stems) && slices.Equal(phrase, stems[:len(phrase)]) {
				counts[strings.Join(phrase, " ")]++
				length = len(phrase)
				break
			}
		}
		stems = stems[length:]
	}
	return counts
}
