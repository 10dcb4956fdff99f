package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// maxViewSentenceCount is how many sentences after a philosopher's name still report that philosopher's view.
const maxViewSentenceCount = 2

// otherViewPattern matches a sentence that turns to a school of thought.
var otherViewPattern = regexp.MustCompile(`^(?:Pour|Selon|Chez) les |^L(?:e |')\pL+isme |^Les \pL+(?:istes|ogues|ophes|iens) `)

// turnPattern matches the opening of a sentence that objects, or that changes the subject.
var turnPattern = regexp.MustCompile(`^(?:Mais|Pourtant|Cependant|Toutefois|En revanche|Au contraire|À l'inverse|Or|On|En \pL+,|Quant) ?\b`)

// viewTracker follows, along a paragraph, whose view its sentences report.
type viewTracker struct {
	author         string
	remainingCount int
}

// attribute names the author in the Context of facts, which come from current, when they state a view as a truth.
func (tracker *viewTracker) attribute(current statement, facts []Fact) {
	if len(current.people) > 0 {
		*tracker = viewTracker{}
		if person, isFound := findSolePerson(current); isFound && person.Field == grammar.PhilosopherField {
			*tracker = viewTracker{author: person.Name, remainingCount: maxViewSentenceCount}
		}
		return
	}
	if otherViewPattern.MatchString(current.text) || turnPattern.MatchString(current.source) {
		*tracker = viewTracker{}
	}
	if tracker.remainingCount == 0 {
		return
	}
	tracker.remainingCount--
	for index := range facts {
		if facts[index].Kind != Actor && facts[index].Kind != Event && !isDoctrine(facts[index]) {
			facts[index].Context = formatViewContext(tracker.author)
		}
	}
}

func formatViewContext(author string) string {
	return "La pensée " + grammar.PrependWord("de", author)
}

var namingVerbPattern = regexp.MustCompile(`^ (?:appelle|nomme) `)

// withAuthor credits a definition to the author whose view its sentence reports.
func withAuthor(found Fact, current statement) Fact {
	person, isCredited := findSolePerson(current)
	isCredited = isCredited || person.Name != "" && namingVerbPattern.MatchString(current.text[person.End:])
	// "On appelle" gives a name that is in common use.
	if isCredited && !strings.Contains(current.text, "on appelle") && person.IsAuthor() && found.Kind == Definition && !found.ListedTerm.IsProperName() && !isDoctrine(found) {
		found.Context = formatViewContext(person.Name)
	}
	return found
}

// isDoctrine reports a fact about a school of thought, which the author at hand may well reject.
func isDoctrine(found Fact) bool { return schoolOfThoughtPattern.MatchString(found.ListedTerm.Core) }
