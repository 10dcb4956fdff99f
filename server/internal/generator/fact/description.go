package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// isPartialMeaning reports a sentence of prose that says something of its term, and perhaps not what it is:
// "L'euro est la deuxième monnaie de réserve".
func (reader *extractor) isPartialMeaning(found Fact) bool {
	_, core := grammar.SplitArticle(found.Term)
	switch {
	case found.Kind == Note:
		return strings.HasPrefix(found.Question, "Qui ") || strings.HasPrefix(found.Question, "Qu'est")
	case found.isPartial:
		return true
	case found.Kind != Definition, reader.isQuantitative, found.IsMeaningSentence():
		return false
	case namesSomething(core):
		return true
	}
	return rankPattern.MatchString(found.Answer)
}

// reverseIfPartial turns a partial meaning into a Description, which asks for the term. However little
// the meaning says, that answer is right. It reports false when the meaning cannot identify the term.
func (reader *extractor) reverseIfPartial(found Fact) (Fact, bool) {
	const minClueCount = 3
	if !reader.isPartialMeaning(found) {
		return found, true
	}
	described := Fact{
		Kind: Description, Term: found.Term, ListedTerm: found.ListedTerm, Answer: found.Term, Clue: found.Answer,
		Source: found.Source, Context: found.Context, Priority: HighPriority,
	}
	interrogative := "De quoi"
	if found.ListedTerm.Kind == curriculum.People || DescribesPerson(found.Answer) {
		interrogative = "De qui"
	}
	if person, isPerson := matchSubjectPerson(found.Term); isPerson {
		described.Person = person
		if namesakes := curriculum.ListPeopleNamed(person.Name); len(namesakes) == 1 {
			described.ListedTerm = namesakes[0]
		}
	}
	described.Question = AskForName(interrogative, found.Answer)
	isAlone := !grammar.MayReferBack("On a "+found.Answer) && !reader.hasUnexplainedNoun(statement{text: found.Answer}, grammar.GetHeadNoun(found.Answer)) &&
		!strings.Contains(relativeOpeningPattern.ReplaceAllString(found.Answer, ""), ", ")
	isName := namesSomething(found.Term) || found.ListedTerm.IsKey()
	return described, isName && isAlone && len(grammar.ListStems(found.Answer)) >= minClueCount && !found.RevealsTerm()
}

// relativeOpeningPattern matches the only comma that is sure to go on with a description, and not with the sentence around it.
var relativeOpeningPattern = regexp.MustCompile(`, (?:à )?(?:qu[ie']|dont|où)`)
