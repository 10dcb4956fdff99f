package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// newReferenceFact answers for the term of use with its reference definition, then quotes the lesson.
func (reader *extractor) newReferenceFact(use Fact) Fact {
	term := use.ListedTerm
	found := Fact{ListedTerm: term, Answer: term.Definition, Source: use.Source, Heading: use.Heading, IsReference: true, Priority: HighPriority}
	if term.Kind == curriculum.Individual {
		found.Kind, found.Term, found.Person, found.Question = Biography, term.Core, use.Person, "Qui est "+term.Core+" ?"
	} else {
		found.Kind, found.Term = Definition, formatName(term, use.Phrase)
		found.Question = askWhatIs(found.Term, term)
	}
	if !reader.isQuantitative && isQuotable(use.Source) {
		found.Detail = "Dans le cours : " + grammar.Quote(grammar.FormatSentence(use.Source))
	}
	if use.getScore() <= minMatchCount {
		found.Priority = LowPriority
	}
	return found
}

// isQuotable rejects a passage that is faulty, too long for a card, a heading, or a piece of a longer sentence.
func isQuotable(passage string) bool {
	first := grammar.GetFirstToken(passage)
	isWhole := (first.IsCapitalized() || first.IsDeterminer() || !first.IsWord()) && !strings.HasSuffix(passage, ":")
	isHeading := passage == strings.ToUpper(passage)
	return isWhole && !isHeading && len(passage) <= maxQuotationLength && grammar.IsWellFormed(passage)
}

// maxQuotationLength, in bytes, leaves room on the back of a card for the longest reference definition.
const maxQuotationLength = 330

// formatName writes "un vizir" for a person, or for a noun that the lesson counts in usage, and "la féodalité" otherwise.
func formatName(term curriculum.Term, usage grammar.NounPhrase) string {
	isCounted := usage.Agreement.IsPlural && term.Kind != curriculum.Event || indefiniteArticles[usage.Article] && !massNounPattern.MatchString(grammar.GetHeadNoun(term.Core))
	// A right and an author's thesis are unique.
	isCounted = isCounted && !strings.HasPrefix(term.Core, "droit ") && !authorOpeningPattern.MatchString(term.Definition)
	if (isCounted || term.Kind == curriculum.People && DescribesPerson(term.Definition)) && !namesSomething(term.Core) && !term.Agreement.IsPlural {
		return term.Agreement.Inflect("un", "une") + " " + term.Core
	}
	name, _ := grammar.AddDefiniteArticle(term.Core, term.Agreement)
	return name
}

var massNounPattern = regexp.MustCompile(`(?:isme|ation|ité|ence|ance|ment)$`)
