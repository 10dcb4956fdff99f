package fact

import (
	"regexp"
	"slices"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// minMatchCount is how many words a passage shares with the reference definition of a term that it explains.
const minMatchCount = 2

// commonStems are in too many definitions to show that a passage is about one.
var commonStems = grammar.ListStems("ensemble fait faire être avoir peut grand autre permet partie siècle auteur français")

// countMatches returns how many distinct words of the reference definition of term are in text, those of the term aside.
func countMatches(term curriculum.Term, text string) int {
	ignoredStems, textStems := append(grammar.ListStems(term.Core), commonStems...), grammar.ListStems(text)
	stems := slices.DeleteFunc(grammar.ListStems(term.Definition), func(stem string) bool {
		return slices.Contains(ignoredStems, stem) || !slices.Contains(textStems, stem)
	})
	slices.Sort(stems)
	return len(slices.Compact(stems))
}

// listTermUses returns a termUse for each term and each person of current that has a reference definition.
func (reader *extractor) listTermUses(current statement) []Fact {
	if reader.language != "" {
		return nil
	}
	var uses []Fact
	for _, named := range current.mentions {
		terms := []curriculum.Term{named.term}
		if named.isPerson {
			terms = curriculum.ListPeopleNamed(named.name)
		}
		if len(terms) == 0 || terms[0].Definition == "" {
			continue
		}
		use := Fact{Kind: termUse, Phrase: named.phrase, IsExplained: isSubjectOf(named, current) || isPresentedIn(named, current.text) || named.isInHeading}
		if index := slices.IndexFunc(current.people, func(person grammar.Person) bool { return person.Start == named.start }); index >= 0 {
			use.Person = current.people[index]
			use.IsExplained = isCredited(current, use.Person)
		}
		for _, term := range terms {
			if passage, matchCount := selectTermPassage(current, named, term); use.Source == "" || matchCount > use.matchCount {
				use.ListedTerm, use.Source, use.matchCount = term, passage, matchCount
			}
		}
		uses = append(uses, use)
	}
	return uses
}

// glossOpeningPattern matches the words with which a sentence goes on to say what a noun is.
var glossOpeningPattern = regexp.MustCompile(`^ : |^ qui |^, (?:une?|des|\pL+[éu]e?s? en) `)

// isPresentedIn reports whether text gives named as a name, or stops to explain it.
func isPresentedIn(named mention, text string) bool {
	before, remainder := text[:named.start], named.getRemainder(text)
	return introductionEndPattern.MatchString(before) || presentationEndPattern.MatchString(before) ||
		explanationOpeningPattern.MatchString(remainder) || glossOpeningPattern.MatchString(remainder)
}

func isSubjectOf(named mention, current statement) bool {
	return getPhraseKey(current.clause.Subject) == getPhraseKey(named.phrase.Core) && !isComment(current.clause)
}

// followUpPattern matches a sentence that goes on about the one before.
var followUpPattern = regexp.MustCompile(`^(?:Ces?|Cet|Cette|C'est|Ils?|Elles?|Sa|Son|Ses|Cel\pL+-ci|On désigne ainsi) `)

// selectTermPassage returns the sentence of current, with the neighbour that adds most of the reference
// definition of term, and how many words of that definition the passage has.
func selectTermPassage(current statement, named mention, term curriculum.Term) (passage string, matchCount int) {
	// maxBackLength, in bytes, bounds a reference definition and a passage of two sentences.
	const maxBackLength = 350
	sentence := removeReferences(current.source)
	withPrevious, withNext := removeReferences(current.previousSource)+" "+sentence, sentence+" "+removeReferences(current.next)
	isBackReference := grammar.GetFirstToken(named.phrase.Article).IsDemonstrative() || backReferencePattern.MatchString(current.text) ||
		!grammar.Mentions(sentence, named.phrase.Core)
	if current.previousSource != "" && isBackReference {
		return withPrevious, countMatches(term, withPrevious)
	}
	passage, matchCount = sentence, countMatches(term, sentence)
	// A neighbour that does not point at the sentence may share one word with the definition by chance.
	for _, extension := range []struct {
		neighbour, passage string
		isLinked           bool
	}{
		{current.next, withNext, followUpPattern.MatchString(current.next)},
		{current.previousSource, withPrevious, followUpPattern.MatchString(sentence)},
	} {
		if extension.neighbour == "" || len(term.Definition+extension.passage) > maxBackLength {
			continue
		}
		if extendedCount := countMatches(term, extension.passage); extendedCount > matchCount+1 || extension.isLinked && extendedCount > matchCount {
			return extension.passage, extendedCount
		}
	}
	return passage, matchCount
}

// getScore says how clearly the passage of a termUse, or the sentence of a Gap, explains its term.
func (current Fact) getScore() int {
	if current.IsExplained {
		return current.matchCount + 1
	}
	return current.matchCount
}
