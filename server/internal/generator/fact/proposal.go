package fact

import (
	"slices"
	"strings"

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
	for _, cited := range current.mentions {
		reader.mentionCounts[getPhraseKey(cited.phrase.Core)]++
	}
	for index := range facts {
		facts[index].Source, facts[index].isProposal = current.source, true
	}
	return facts
}

// proposalChooser decides which proposals become cards.
type proposalChooser struct {
	cardsBySource map[string][]Fact
	// coveredKeys are the notions that have a card, and topicsByKey those whose card is a Topic.
	coveredKeys map[string]bool
	topicsByKey map[string]*Fact
	// gapCounts counts, by key, the cards that a notion is the answer of.
	gapCounts map[string]int
}

// chooseNotionFacts keeps one card for each notion that no definition covers. The other gaps are
// in reserve when their sentence has no card, and otherwise for the quiz only.
func chooseNotionFacts(facts []Fact) []Fact {
	chooser := proposalChooser{cardsBySource: map[string][]Fact{}, coveredKeys: map[string]bool{}, topicsByKey: map[string]*Fact{}, gapCounts: map[string]int{}}
	var proposals []*Fact
	for index, current := range facts {
		switch {
		case current.Priority == QuizOnlyPriority:
		case current.isProposal:
			proposals = append(proposals, &facts[index])
		default:
			chooser.addCard(&facts[index])
		}
	}
	slices.SortStableFunc(proposals, func(left, right *Fact) int { return int(right.Priority - left.Priority) })
	for _, proposal := range proposals {
		if proposal.Priority = chooser.rank(*proposal); proposal.Priority > QuizOnlyPriority {
			chooser.addCard(proposal)
		}
	}
	return slices.DeleteFunc(facts, func(current Fact) bool { return current.Kind == Topic && current.Priority == QuizOnlyPriority })
}

func (chooser proposalChooser) addCard(card *Fact) {
	key := getPhraseKey(card.Term)
	chooser.cardsBySource[card.Source] = append(chooser.cardsBySource[card.Source], *card)
	switch card.Kind {
	case Topic:
		chooser.coveredKeys[key], chooser.topicsByKey[key] = true, card
	case Gap:
		chooser.coveredKeys[key] = true
		chooser.gapCounts[key]++
	case Definition, Note:
		chooser.coveredKeys[key] = chooser.coveredKeys[key] || !strings.HasPrefix(card.Question, acronymQuestionOpening)
	}
}

// rank returns the priority that proposal keeps. A second sentence about a topic joins that topic's card.
func (chooser proposalChooser) rank(proposal Fact) Priority {
	const maxGapCount = 2
	key := getPhraseKey(proposal.Term)
	switch {
	case slices.ContainsFunc(chooser.cardsBySource[proposal.Source], func(card Fact) bool { return makesRedundant(card, proposal) }):
		return QuizOnlyPriority
	case !chooser.coveredKeys[key]:
		return proposal.Priority
	case proposal.Kind == Gap && chooser.gapCounts[key] < maxGapCount:
		return ReservePriority
	case proposal.Kind == Topic && chooser.topicsByKey[key] != nil:
		if mergeTopic(chooser.topicsByKey[key], proposal) {
			chooser.cardsBySource[proposal.Source] = append(chooser.cardsBySource[proposal.Source], proposal)
		}
	}
	return QuizOnlyPriority
}

// mergeTopic shows on card a second sentence about its notion, and reports whether both fit.
func mergeTopic(card *Fact, second Fact) bool {
	sentence := grammar.FormatSentence(second.Answer)
	if card.Detail != "" || len(card.Answer)+len(sentence) > maxTopicLength || grammar.Mentions(sentence, card.Answer) {
		return false
	}
	card.Detail = sentence
	return true
}

// makesRedundant reports whether card, from the same sentence, already teaches what proposal would.
func makesRedundant(card, proposal Fact) bool {
	shown := card.Question + " " + card.Answer + " " + card.Detail
	switch {
	case proposal.Kind == Topic:
		asksAboutSubject := card.Kind == Relation || card.Kind == Cause || card.Kind == Event && card.Term != proposal.Term
		return grammar.Mentions(shown, proposal.Answer) || asksAboutSubject && grammar.Mentions(card.Question, proposal.Term)
	case proposal.Priority > LowPriority:
		return grammar.Mentions(shown, proposal.Answer) && card.Kind != Event && card.Kind != Figure
	}
	return true
}
