package paper

import (
	"fmt"
	"slices"
	"strings"

	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// writeExplanation asks for a cause, else for a part of the lesson, else for a relation or a notion.
func (source *itemSource) writeExplanation() (item, bool) {
	if written, isWritten := source.explainFact(fact.Cause, fact.Thesis); isWritten {
		return written, true
	}
	// A written answer needs a theme more than an explanation does.
	if len(source.themes) > source.format.KindCounts[examformat.WrittenAnswer] {
		theme, _ := source.takeTheme()
		return item{
			prompt:       source.conjugate("expliquer") + " en quelques phrases le sujet " + grammar.Quote(theme.Title) + ".",
			workedAnswer: fact.FormatNumbered(theme.Sentences),
			criteria:     listIdeaCriteria(theme),
		}, true
	}
	if written, isWritten := source.explainFact(fact.Relation); isWritten {
		return written, true
	}
	return source.explainFact(fact.Definition)
}

func (source *itemSource) explainFact(kinds ...fact.Kind) (item, bool) {
	return source.takeFact(func(current fact.Fact) (item, bool) {
		question := current.IndirectQuestion
		if _, term := grammar.SplitArticle(current.Term); current.Kind == fact.Definition {
			question = "ce que désigne le terme " + grammar.Quote(grammar.Capitalize(term))
		}
		return item{
			prompt: source.conjugate("expliquer") + " " + question + ".", workedAnswer: formatWorkedAnswer(current), criteria: listCriteria(current),
		}, question != "" && slices.Contains(kinds, current.Kind)
	})
}

func (source *itemSource) takeTheme() (fact.Theme, bool) {
	if len(source.themes) == 0 {
		return fact.Theme{}, false
	}
	// The subject whose sentences the other questions have given away least.
	slices.SortStableFunc(source.themes, func(left, right fact.Theme) int {
		return source.countUsed(left.Sources) - source.countUsed(right.Sources)
	})
	theme := source.themes[0]
	source.themes = source.themes[1:]
	return theme, true
}

func listIdeaCriteria(theme fact.Theme) []string {
	var criteria []string
	for index := range theme.Sentences {
		criteria = append(criteria, fmt.Sprintf("L'idée %d du corrigé est présente", index+1))
	}
	return criteria
}

func (source *itemSource) writeEssay(plannedVerb string) (item, bool) {
	theme, isFound := source.takeTheme()
	if !isFound {
		return item{}, false
	}
	subject := grammar.Quote(theme.Title)
	instruction := source.conjugate("rédiger") + " un paragraphe organisé sur le sujet " + subject + "."
	if verb := source.chooseVerb(plannedVerb, "rédiger", "expliquer", "présenter", "résumer"); verb != "rédiger" {
		instruction = "En un paragraphe organisé, " + strings.ToLower(source.conjugate(verb)) + " l'essentiel du sujet " + subject + "."
	}
	return item{
		prompt:       instruction + theme.FormatKeywordHint(source.conjugate("utiliser")),
		workedAnswer: "Commence par une phrase qui annonce le sujet, puis développe ces idées :\n" + fact.FormatNumbered(theme.Sentences),
		criteria:     append(listIdeaCriteria(theme), "Le paragraphe est organisé, avec des phrases complètes"),
	}, true
}

func (source *itemSource) countUsed(sentences []string) int {
	count := 0
	for _, sentence := range sentences {
		if source.usedKeys[sentence] {
			count++
		}
	}
	return count
}
