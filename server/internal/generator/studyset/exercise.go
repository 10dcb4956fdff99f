package studyset

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

const (
	maxExerciseCount  = 10
	minExerciseTarget = 4
	// maxSeriesCount is how many exercises of one type a chapter gets.
	maxSeriesCount            = 3
	maxTranslationSeriesCount = 6
	minSeriesLength           = 2
	shortSeriesLength         = 3
	longSeriesLength          = 5
)

// writeFactExercises asks fewer questions per exercise in a short lesson, so that it still has several.
func writeFactExercises(analysis fact.Analysis, cardFacts []fact.Fact, random *rand.Rand) []generator.Exercise {
	analysis.Facts = cardFacts
	exercises := writeAlternatingExercises(analysis, shortSeriesLength, random)
	if len(exercises) < minExerciseTarget {
		return writeAlternatingExercises(analysis, minSeriesLength, random)
	}
	return exercises
}

// writeAlternatingExercises alternates the types of exercises that the facts allow.
func writeAlternatingExercises(analysis fact.Analysis, seriesLength int, random *rand.Rand) []generator.Exercise {
	definitions := analysis.FilterByKind(fact.Definition)
	// From the end, the terms are not those that the first exercises ask to define.
	matchedDefinitions := slices.DeleteFunc(slices.Clone(definitions), fact.Fact.RevealsTerm)
	slices.Reverse(matchedDefinitions)
	events := analysis.FilterByKind(fact.Event)
	eventExercises := writeChronologyExercises(events, random)
	if len(eventExercises) == 0 {
		eventExercises = writeSeries(events, seriesLength, maxSeriesCount, writeQuestionExercise)
	}
	exercisesByType := [][]generator.Exercise{
		writeSeries(definitions, seriesLength, maxSeriesCount, writeDefinitionExercise),
		eventExercises,
		writeSeries(analysis.FilterByKind(fact.Cause, fact.Thesis, fact.Relation), seriesLength, maxSeriesCount, writeQuestionExercise),
		writeSeries(matchedDefinitions, longSeriesLength, maxSeriesCount, func(series []fact.Fact) generator.Exercise { return writeMatchingExercise(series, random) }),
		writeTranslationExercises(analysis, random),
		writeOrderingExercises(analysis.FilterByKind(fact.Procedure), random),
		writeSeries(analysis.FilterByKind(fact.Biography), seriesLength, maxSeriesCount, writeQuestionExercise),
		writeSeries(analysis.FilterByKind(fact.Property, fact.Enumeration, fact.Actor, fact.Figure, fact.Note, fact.Description), seriesLength, maxSeriesCount, writeQuestionExercise),
		writeSeries(analysis.FilterByKind(fact.Gap, fact.ForeignGap), seriesLength+1, maxSeriesCount, func(gaps []fact.Fact) generator.Exercise { return writeGapExercise(gaps, random) }),
		writeParagraphExercises(analysis),
	}
	var exercises []generator.Exercise
	for round := range maxTranslationSeriesCount {
		for _, ofType := range exercisesByType {
			if round < len(ofType) {
				exercises = fillTo(exercises, ofType[round:round+1], maxExerciseCount)
			}
		}
	}
	return exercises
}

// writeSeries groups facts by seriesLength and writes an exercise for each of the first groups.
func writeSeries(facts []fact.Fact, seriesLength, seriesCount int, write func([]fact.Fact) generator.Exercise) []generator.Exercise {
	var exercises []generator.Exercise
	for series := range slices.Chunk(facts, seriesLength) {
		if len(series) >= minSeriesLength && len(exercises) < seriesCount {
			exercises = append(exercises, write(series))
		}
	}
	return exercises
}

var lineJoiner = strings.NewReplacer("\n• ", " ; ", "• ", "", "\n", " ; ")

// formatLettered returns one line per item, "a) …", with the text that format gives it.
func formatLettered[Item any](items []Item, format func(Item) string) string {
	lines := make([]string, len(items))
	for index, item := range items {
		lines[index] = fmt.Sprintf("%c) %s", 'a'+index, lineJoiner.Replace(format(item)))
	}
	return strings.Join(lines, "\n")
}

func getQuestion(current fact.Fact) string { return current.PrependContext(current.Question) }

func writeDefinitionExercise(definitions []fact.Fact) generator.Exercise {
	return generator.Exercise{
		Statement: "Définis chaque terme en une phrase.\n" + formatLettered(definitions, func(current fact.Fact) string { return grammar.Capitalize(current.Term) }),
		Answer: formatLettered(definitions, func(current fact.Fact) string {
			return grammar.FormatSentence(current.Term + " : " + grammar.Decapitalize(current.Answer))
		}),
	}
}

func writeMatchingExercise(definitions []fact.Fact, random *rand.Rand) generator.Exercise {
	var terms []string
	for _, definition := range definitions {
		terms = append(terms, definition.Term)
	}
	return generator.Exercise{
		Statement: "Associe chaque définition à l'un de ces termes : " + strings.Join(fact.Scramble(terms, random), " ; ") + ".\n" +
			formatLettered(definitions, fact.Fact.FormatAnswer),
		Answer: formatLettered(definitions, func(definition fact.Fact) string { return grammar.Capitalize(definition.Term) }),
	}
}

func writeQuestionExercise(facts []fact.Fact) generator.Exercise {
	return generator.Exercise{
		Statement: "Réponds en t'appuyant sur le cours.\n" + formatLettered(facts, getQuestion),
		Answer:    formatLettered(facts, fact.Fact.FormatFullAnswer),
	}
}

func writeGapExercise(gaps []fact.Fact, random *rand.Rand) generator.Exercise {
	var answers []string
	for _, gap := range gaps {
		answers = append(answers, gap.Answer)
	}
	return generator.Exercise{
		Statement: "Complète les phrases avec : " + strings.Join(fact.Scramble(answers, random), " ; ") + ".\n" + formatLettered(gaps, func(gap fact.Fact) string { return gap.GapSentence }),
		Answer:    formatLettered(gaps, func(gap fact.Fact) string { return gap.FillGapSentence(gap.Answer) }),
	}
}

func writeTranslationExercises(analysis fact.Analysis, random *rand.Rand) []generator.Exercise {
	pairs := slices.DeleteFunc(analysis.FilterByKind(fact.Translation), fact.Fact.AsksForNumber)
	return writeSeries(pairs, longSeriesLength, maxTranslationSeriesCount, func(series []fact.Fact) generator.Exercise {
		series = fact.Scramble(series, random)
		return generator.Exercise{
			Statement: "Traduis en " + analysis.Language + ".\n" + formatLettered(series, func(pair fact.Fact) string { return pair.Answer }),
			Answer:    formatLettered(series, func(pair fact.Fact) string { return pair.Answer + " → " + pair.Term }),
		}
	})
}

func writeChronologyExercises(events []fact.Fact, random *rand.Rand) []generator.Exercise {
	const minEventCount = 3
	var exercises []generator.Exercise
	for series := range slices.Chunk(fact.SortDistinctEvents(events), longSeriesLength) {
		if len(series) < minEventCount || len(exercises) == maxSeriesCount {
			break
		}
		labels, steps := fact.FormatChronology(series, random)
		exercises = append(exercises, generator.Exercise{
			Statement: "Remets ces événements dans l'ordre chronologique, puis date-les.\n" + formatLettered(labels, grammar.Capitalize),
			Answer:    steps,
		})
	}
	return exercises
}

func writeOrderingExercises(procedures []fact.Fact, random *rand.Rand) []generator.Exercise {
	var exercises []generator.Exercise
	for _, procedure := range procedures[:min(len(procedures), maxSeriesCount)] {
		exercises = append(exercises, generator.Exercise{
			Statement: procedure.Term + " : remets les étapes dans l'ordre.\n" + formatLettered(fact.Scramble(procedure.Items, random), grammar.FormatSentence),
			Answer:    fact.FormatNumbered(procedure.Items),
		})
	}
	return exercises
}

func writeParagraphExercises(analysis fact.Analysis) []generator.Exercise {
	var exercises []generator.Exercise
	for _, theme := range analysis.ListThemes() {
		exercises = fillTo(exercises, []generator.Exercise{{
			Statement: "Rédige un paragraphe sur le sujet " + grammar.Quote(theme.Title) + "." + theme.FormatKeywordHint("Utilise"),
			Answer:    "Ton paragraphe doit contenir ces idées :\n" + strings.Join(theme.Sentences, "\n"),
		}}, maxSeriesCount)
	}
	return exercises
}
