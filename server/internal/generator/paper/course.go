package paper

import (
	"fmt"
	"slices"
	"strings"

	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// factKindsByVerb are the facts that an instruction verb naturally asks for.
var factKindsByVerb = map[string][]fact.Kind{
	"définir": {fact.Definition}, "dater": {fact.Event}, "situer": {fact.Event},
	"citer": {fact.Enumeration, fact.Relation}, "nommer": {fact.Actor, fact.Enumeration}, "identifier": {fact.Actor},
	"énoncer": {fact.Property}, "rappeler": {fact.Property, fact.Definition},
	"traduire": {fact.Translation},
}

// writeCourseQuestion prefers a fact that suits verb, then any fact with a precise question, then a note.
func (source *itemSource) writeCourseQuestion(verb string) (item, bool) {
	for _, isSuitable := range []func(fact.Fact) bool{
		func(current fact.Fact) bool { return slices.Contains(factKindsByVerb[verb], current.Kind) },
		func(current fact.Fact) bool {
			// A cause is kept for the explanations, when the teacher asks for some.
			return current.Kind != fact.Note && (current.Kind != fact.Cause || source.format.KindCounts[examformat.Explanation] == 0)
		},
		func(fact.Fact) bool { return true },
	} {
		written, isWritten := source.takeFact(func(current fact.Fact) (item, bool) {
			if !isSuitable(current) || current.GapSentence != "" || current.HasInstruction() {
				return item{}, false
			}
			return item{prompt: source.wordCourseQuestion(current, verb), workedAnswer: formatWorkedAnswer(current), criteria: listCriteria(current)}, true
		})
		if isWritten {
			return written, true
		}
	}
	return item{}, false
}

// wordCourseQuestion turns the fact's direct question into an instruction when the teacher's was one.
func (source *itemSource) wordCourseQuestion(current fact.Fact, plannedVerb string) string {
	_, term := grammar.SplitArticle(current.Term)
	_, listName, isListQuestion := strings.Cut(current.Question, "s sont les ")
	switch {
	case plannedVerb == "":
		return current.Question
	case current.Kind == fact.Definition:
		name := "le terme " + grammar.Quote(grammar.Capitalize(term))
		if verb := source.chooseVerb(plannedVerb, "définir", "donner", "rappeler"); verb != "définir" {
			return source.conjugate(verb) + " la définition " + grammar.PrependWord("de", name) + "."
		}
		return source.conjugate("définir") + " " + name + "."
	case current.Kind == fact.Event && current.Term != "":
		if verb := source.chooseVerb(plannedVerb, "dater", "donner", "indiquer", "préciser"); verb != "dater" {
			return source.conjugate(verb) + " la date de l'événement suivant : " + grammar.Quote(grammar.Capitalize(current.Term)) + "."
		}
		return source.conjugate("dater") + " l'événement suivant : " + grammar.Quote(grammar.Capitalize(current.Term)) + "."
	case current.Kind == fact.Enumeration && isListQuestion && strings.HasPrefix(current.Question, "Quel"):
		return source.conjugate(source.chooseVerb(plannedVerb, "citer", "nommer", "donner")) + " les " + strings.TrimSuffix(listName, " ?") + "."
	case current.Kind == fact.Translation && !current.AsksForNumber():
		return source.conjugate("traduire") + " en français : " + grammar.Quote(current.Term) + "."
	case current.IndirectQuestion != "" && current.Kind == fact.Actor:
		return source.conjugate(source.chooseVerb(plannedVerb, "indiquer", "préciser", "dire")) + " " + current.IndirectQuestion + "."
	case current.IndirectQuestion != "":
		return source.conjugate(source.chooseVerb(plannedVerb, "expliquer", "indiquer", "préciser")) + " " + current.IndirectQuestion + "."
	}
	return current.Question
}

// formatWorkedAnswer gives the answer, then the lesson's sentence when that says more.
func formatWorkedAnswer(current fact.Fact) string {
	answer := current.FormatFullAnswer()
	if answer == current.Statement || grammar.Mentions(current.Answer+" "+current.Term, current.Source) {
		return answer
	}
	return answer + "\n" + formatCitation(current)
}

func formatCitation(current fact.Fact) string {
	return "Dans le cours : " + grammar.Quote(current.Source)
}

const wordingCriterion = "La réponse est une phrase complète, avec le vocabulaire du cours"

func listCriteria(current fact.Fact) []string {
	switch current.Kind {
	case fact.Definition:
		return []string{"La définition donne le sens exact", "Elle est complète, avec les mots du cours"}
	case fact.Event:
		return []string{"La date est exacte : " + current.Date.Text}
	case fact.Actor:
		return []string{"Le nom est exact : " + current.Answer}
	case fact.Translation:
		return []string{"La traduction est exacte"}
	case fact.Enumeration, fact.Procedure:
		return []string{"Au moins la moitié des éléments sont cités", "La liste est complète et sans intrus"}
	case fact.Cause:
		return []string{"La raison donnée est celle du cours", wordingCriterion}
	}
	return []string{"L'idée attendue est présente", wordingCriterion}
}

func (source *itemSource) writeGap(current fact.Fact) (item, bool) {
	return item{
		prompt:       source.conjugate("compléter") + " la phrase : " + grammar.Quote(current.GapSentence),
		workedAnswer: current.Answer + "\n" + current.FillGapSentence(current.Answer),
		criteria:     []string{"Les mots attendus sont trouvés : " + current.Answer},
	}, current.GapSentence != "" && !strings.HasPrefix(current.Question, "Soi")
}

func (source *itemSource) writeChronology() (item, bool) {
	const minEventCount, maxEventCount = 3, 4
	unused := slices.DeleteFunc(slices.Clone(source.facts), func(current fact.Fact) bool {
		return current.Kind != fact.Event || source.usedKeys[current.Source]
	})
	events := fact.SortDistinctEvents(unused)
	for len(events) > maxEventCount {
		index := source.random.IntN(len(events))
		events = slices.Delete(events, index, index+1)
	}
	if len(events) < minEventCount {
		return item{}, false
	}
	for _, event := range events {
		source.usedKeys[event.Source] = true
	}
	labels, steps := fact.FormatChronology(events, source.random)
	return item{
		prompt:       source.conjugate("remettre") + " ces événements dans l'ordre chronologique.\n" + formatOptions(labels),
		workedAnswer: steps,
		criteria:     []string{"Le premier et le dernier événement sont à leur place", "Tout l'ordre est exact"},
	}, true
}

func formatOptions(options []string) string {
	lines := make([]string, len(options))
	for index, option := range options {
		lines[index] = fmt.Sprintf("%c. %s", 'A'+index, option)
	}
	return strings.Join(lines, "\n")
}
