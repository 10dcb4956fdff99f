package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// termRecord gathers what a lesson says of one term with a reference definition.
type termRecord struct {
	bestUse      Fact
	bestUseIndex int
	useCount     int
	// isDefined reports a definition in the lesson's own words that is as good as the reference one.
	isDefined bool
	// doubtfulIndexes locate the lesson's other meanings, which the reference definition replaces.
	doubtfulIndexes []int
}

// addReferenceDefinitions replaces the termUses of facts. A term that the lesson teaches, without
// defining it in words that a card can quote alone, gets its reference definition above the lesson's passage.
func (reader *extractor) addReferenceDefinitions(facts []Fact) []Fact {
	records := map[string]*termRecord{}
	for index, current := range facts {
		if key := current.ListedTerm.GetReferentKey(); current.ListedTerm.Definition != "" {
			if records[key] == nil {
				records[key] = &termRecord{}
			}
			reader.addToRecord(records[key], current, index)
		}
	}
	for _, record := range records {
		reader.applyRecord(*record, facts)
	}
	return removeRestatedRelations(slices.DeleteFunc(facts, func(current Fact) bool { return current.Kind == termUse }))
}

// removeRestatedRelations drops "En quoi consiste X ?" when the reference definition of X quotes the same sentence.
func removeRestatedRelations(facts []Fact) []Fact {
	termsBySource := map[string][]string{}
	for _, current := range facts {
		if current.IsReference && current.Detail != "" {
			termsBySource[current.Source] = append(termsBySource[current.Source], current.ListedTerm.Core)
		}
	}
	return slices.DeleteFunc(facts, func(current Fact) bool {
		return current.Kind == Relation && current.Term == "En quoi" &&
			slices.ContainsFunc(termsBySource[current.Source], func(term string) bool { return grammar.Mentions(current.Question, term) })
	})
}

// applyRecord leaves in facts one meaning of the term of record, or the lesson's doubtful ones when nothing replaces them.
func (reader *extractor) applyRecord(record termRecord, facts []Fact) {
	if record.useCount == 0 {
		return
	}
	use, useIndex := record.bestUse, record.bestUseIndex
	isKeyUse := use.ListedTerm.IsKey() && use.getScore() > 0 && !reader.lacksAuthor(use)
	// A lesson that tries to define a key term teaches it, in whatever words.
	isAttempted := len(record.doubtfulIndexes) > 0 && isKeyUse && !reader.isPhilosophy
	if !record.isDefined && !isAttempted && !reader.isTaught(use, record.useCount) {
		if isKeyUse && len(record.doubtfulIndexes) == 0 && reader.isReserveTerm(use.ListedTerm) {
			facts[useIndex] = reader.newReferenceFact(use)
			facts[useIndex].Priority = ReservePriority
		}
		return
	}
	// The teacher's own attempt at a definition is the passage to quote.
	if len(record.doubtfulIndexes) > 0 {
		useIndex = record.doubtfulIndexes[0]
		use = convertToTermUse(facts[useIndex])
		use.matchCount = max(use.matchCount, minMatchCount)
	}
	for _, index := range record.doubtfulIndexes {
		facts[index].Kind = termUse
	}
	if !record.isDefined {
		facts[useIndex] = reader.newReferenceFact(use)
	}
}

// isReserveTerm reports a common noun of the lesson's main list, which is worth a card in a short deck however little the lesson says of it.
func (reader *extractor) isReserveTerm(term curriculum.Term) bool {
	return !reader.isQuantitative && !term.IsSecondary && !term.IsProperName() && !namesSomething(term.Core)
}

func (reader *extractor) addToRecord(record *termRecord, current Fact, index int) {
	if reader.isDoubtfulMeaning(current) {
		record.doubtfulIndexes, current = append(record.doubtfulIndexes, index), convertToTermUse(current)
	}
	record.isDefined = record.isDefined || current.Kind == Definition
	if current.Kind != termUse {
		return
	}
	if record.useCount++; record.useCount == 1 || current.getScore() > record.bestUse.getScore() {
		record.bestUse, record.bestUseIndex = current, index
	}
}

// isDoubtfulMeaning reports what a lesson says of a term that would make a worse card than the
// reference definition. The entries of a glossary or of a table are trusted when they are well formed.
func (reader *extractor) isDoubtfulMeaning(current Fact) bool {
	const minStemCount = 3
	switch {
	case current.Kind == Description:
		return true
	case reader.isQuantitative:
		return false
	case current.Kind == Note:
		return !strings.Contains(current.Answer, "\n") && (countMatches(current.ListedTerm, current.Answer) > 0 || current.ListedTerm.IsProperName())
	case current.Kind != Definition:
		return false
	case !grammar.IsWellFormed(current.Answer):
		return true
	case !current.isFromProse:
		// "La métropolisation : concentrer les hommes" is a heading.
		return grammar.IsInfinitive(grammar.GetFirstToken(current.Answer)) && !grammar.IsNoun(grammar.GetHeadNoun(current.Answer))
	}
	isStory := current.IsMeaningSentence() && !conditionOpeningPattern.MatchString(current.Answer)
	// What a lesson says of "la Terreur" or "l'ONU" is rarely enough to tell it from the others of its kind.
	isNamed := current.ListedTerm.IsProperName() && (current.ListedTerm.Kind != curriculum.Organization || grammar.GetFirstToken(current.ListedTerm.Core).IsCapitalized())
	return isStory || isNamed || len(grammar.ListStems(current.Answer)) < minStemCount || grammar.MayReferBack("On a "+current.Answer) ||
		countMatches(current.ListedTerm, current.Answer) < minMatchCount
}

func convertToTermUse(meaning Fact) Fact {
	article, _ := grammar.SplitArticle(meaning.Term)
	return Fact{
		Kind: termUse, ListedTerm: meaning.ListedTerm, Phrase: grammar.NounPhrase{Article: article, Agreement: grammar.GetAgreement(meaning.Term)},
		Source: meaning.Source, Heading: meaning.Heading, Person: meaning.Person, IsExplained: true, matchCount: countMatches(meaning.ListedTerm, meaning.Source),
	}
}

// authorOpeningPattern captures the author whose notion a reference definition gives.
var authorOpeningPattern = regexp.MustCompile(`^chez (\p{Lu}[^,]+), `)

// isTaught reports false for a term that the lesson only cites, or may use in another sense. use is its best one of useCount.
func (reader *extractor) isTaught(use Fact, useCount int) bool {
	term, score := use.ListedTerm, use.getScore()
	isCompound := strings.Contains(term.Core, " ")
	switch {
	case reader.lacksAuthor(use):
		return use.matchCount > minMatchCount
	case term.Kind == curriculum.Individual:
		return score >= minMatchCount
	case !term.IsKey(), term.IsSecondary && !isCompound:
		return score > minMatchCount && (use.IsExplained || useCount > 1 || !term.IsEveryday)
	case !isCompound && reader.isPhilosophy:
		// Each philosopher has a sense of their own for the same word.
		return use.matchCount >= minMatchCount || score >= minMatchCount && !grammar.IsFrequentNoun(term.Core) && !schoolOfThoughtPattern.MatchString(term.Core)
	}
	return score >= minMatchCount || isCompound && !term.IsSecondary && (use.IsExplained || use.matchCount > 0 && useCount > 1)
}

// lacksAuthor reports a reference definition that gives the sense of an author whom the lesson does not name.
func (reader *extractor) lacksAuthor(use Fact) bool {
	author := authorOpeningPattern.FindStringSubmatch(use.ListedTerm.Definition)
	return author != nil && !reader.vocabulary.namesAnyOf(author[1])
}
