package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// proposeGaps returns a gap for each notion of a sentence. chooseGaps keeps the best of them once the whole lesson is read.
func (reader *extractor) proposeGaps(current statement) []Fact {
	if reader.language != "" || reader.isWorkedExample(current.text) {
		return nil
	}
	var gaps []Fact
	blankedKeys := map[string]bool{}
	for _, part := range append([]statement{current}, current.parts...) {
		topic, isTopic := reader.findTopic(part)
		if key := getPhraseKey(topic.phrase.Core); isTopic && !blankedKeys[key] {
			if gap, hasGap := reader.proposeTopicGap(topic, part, current); hasGap {
				gaps, blankedKeys[key] = append(gaps, gap), true
			}
		}
	}
	for _, cited := range current.mentions {
		key := getPhraseKey(cited.phrase.Core)
		if gap, hasGap := reader.proposeGap(cited, current); hasGap && !blankedKeys[key] {
			gaps = append(gaps, gap)
		}
		reader.mentionCounts[key]++
	}
	gaps = slices.DeleteFunc(gaps, func(gap Fact) bool { return !reader.isQuantitative && !isIdentified(gap) })
	for index := range gaps {
		gaps[index].Source = current.source
	}
	return gaps
}

// isIdentified reports whether the sentence of gap says what sets its term apart. The reference definition
// tells best. An unlisted term needs words that give it as a name.
func isIdentified(gap Fact) bool {
	if gap.ListedTerm.Definition == "" {
		before, _, _ := strings.Cut(gap.GapSentence, Blank)
		return gap.IsExplained && (gap.ListedTerm.IsKey() || introductionEndPattern.MatchString(trailingArticlePattern.ReplaceAllString(before, "")))
	}
	gap.matchCount = countMatches(gap.ListedTerm, gap.GapSentence)
	return gap.getScore() > minMatchCount
}

var trailingArticlePattern = regexp.MustCompile(`(?:l[ea]s? |l'|une? |des )(?:« )?$`)

// gapChooser decides which gaps become cards.
type gapChooser struct {
	cardsBySource map[string][]Fact
	// cardCounts counts, by key, the cards that define a notion or ask for it.
	cardCounts map[string]int
}

// chooseGaps keeps one card for each notion that no definition covers. The other gaps are
// in reserve when their sentence has no card, and otherwise for the quiz only.
func chooseGaps(facts []Fact) []Fact {
	chooser := gapChooser{cardsBySource: map[string][]Fact{}, cardCounts: map[string]int{}}
	var gaps []*Fact
	for index, current := range facts {
		switch {
		case current.Priority == QuizOnlyPriority:
		case current.Kind == Gap:
			gaps = append(gaps, &facts[index])
		default:
			chooser.addCard(current)
		}
	}
	slices.SortStableFunc(gaps, func(left, right *Fact) int { return int(right.Priority - left.Priority) })
	for _, gap := range gaps {
		if gap.Priority = chooser.rank(*gap); gap.Priority > QuizOnlyPriority {
			chooser.addCard(*gap)
		}
	}
	return facts
}

func (chooser gapChooser) addCard(card Fact) {
	chooser.cardsBySource[card.Source] = append(chooser.cardsBySource[card.Source], card)
	if slices.Contains([]Kind{Gap, Definition, Description, Note}, card.Kind) && !strings.HasPrefix(card.Question, acronymQuestionOpening) {
		chooser.cardCounts[getPhraseKey(card.Term)]++
	}
}

// rank returns the priority that gap keeps.
func (chooser gapChooser) rank(gap Fact) Priority {
	const maxCardCountPerNotion = 2
	cardCount := chooser.cardCounts[getPhraseKey(gap.Term)]
	switch {
	case cardCount >= maxCardCountPerNotion, slices.ContainsFunc(chooser.cardsBySource[gap.Source], func(card Fact) bool { return makesRedundant(card, gap) }):
		return QuizOnlyPriority
	case cardCount > 0:
		return ReservePriority
	}
	return gap.Priority
}

// makesRedundant reports whether card, from the same sentence, already teaches what gap would.
func makesRedundant(card, gap Fact) bool {
	isShown := grammar.Mentions(card.Question+" "+card.Answer+" "+card.Detail, gap.Answer)
	return isShown && (!gap.IsExplained || card.GapSentence == "" && card.Kind != Event)
}
