// Package studyset selects the cards, quiz questions and exercises of a chapter from its facts.
package studyset

import (
	"math/rand/v2"
	"slices"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/quiz"
)

// Build returns the study set of a lesson whose computed exercises, if any, are on topics at the level of grade.
func Build(analysis fact.Analysis, topics []computed.Topic, grade string, random *rand.Rand) generator.StudySet {
	cardFacts := selectCardFacts(analysis)
	flashcards := make([]generator.Flashcard, len(cardFacts))
	for index, current := range cardFacts {
		flashcards[index] = generator.Flashcard{Front: formatFront(analysis, current), Back: formatBack(current)}
	}
	flashcards = fillTo(flashcards, writeReversedCards(analysis, cardFacts), minCardTarget)
	drawer := computedDrawer{topics: topics, grade: grade, random: random, seenStatements: map[string]bool{}}
	questions := selectQuizQuestions(analysis, random)
	return generator.StudySet{
		Flashcards:    flashcards,
		QuizQuestions: append(questions, drawer.writeQuestions(len(questions))...),
		Exercises:     fillTo(drawer.writeExercises(), writeFactExercises(analysis, cardFacts, random), maxExerciseCount),
	}
}

const (
	// maxCardCount is what a student can learn for one test. Vocabulary lists may exceed it.
	maxCardCount = 60
	// Low-priority facts only fill a deck up to one card per wordsPerCard words, or to lowCardTarget.
	wordsPerCard  = 28
	lowCardTarget = 18
	// Reserve facts only fill it up to one card per wordsPerReserveCard words, or to minCardTarget, as reversed definitions then do.
	wordsPerReserveCard = 70
	minCardTarget       = 10
)

// sortByPriority returns the indexes of facts, most important first and otherwise in lesson order.
func sortByPriority(facts []fact.Fact) []int {
	indexes := make([]int, len(facts))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(left, right int) int { return int(facts[right].Priority - facts[left].Priority) })
	return indexes
}

// selectCardFacts returns the most important facts in lesson order, then the remaining vocabulary.
func selectCardFacts(analysis fact.Analysis) []fact.Fact {
	fillTargets := map[fact.Priority]int{
		fact.LowPriority: max(lowCardTarget, analysis.WordCount/wordsPerCard), fact.ReservePriority: max(minCardTarget, analysis.WordCount/wordsPerReserveCard),
	}
	var mainIndexes, vocabularyIndexes []int
	for _, index := range sortByPriority(analysis.Facts) {
		current := analysis.Facts[index]
		isEligible := current.Priority > fact.LowPriority || len(mainIndexes) < fillTargets[current.Priority]
		switch {
		case isEligible && len(mainIndexes) < maxCardCount:
			mainIndexes = append(mainIndexes, index)
		case current.Kind == fact.Translation:
			vocabularyIndexes = append(vocabularyIndexes, index)
		}
	}
	var selected []fact.Fact
	for _, index := range slices.Concat(slices.Sorted(slices.Values(mainIndexes)), slices.Sorted(slices.Values(vocabularyIndexes))) {
		selected = append(selected, analysis.Facts[index])
	}
	return selected
}

// writeReversedCards asks for the term of each definition whose meaning does not give it away.
func writeReversedCards(analysis fact.Analysis, facts []fact.Fact) []generator.Flashcard {
	var cards []generator.Flashcard
	for _, current := range facts {
		if question, isAsked := current.AskForTerm(); isAsked {
			cards = append(cards, generator.Flashcard{Front: analysis.FormatPrompt(current, question, current.Term), Back: grammar.Capitalize(current.Term)})
		}
	}
	return cards
}

// formatFront gives the initials of a missing phrase, since other phrases might fit its sentence.
func formatFront(analysis fact.Analysis, current fact.Fact) string {
	question := analysis.FormatPrompt(current, current.Question, current.Answer)
	if current.Kind != fact.Gap && current.Kind != fact.ForeignGap && current.Kind != fact.Description && (current.Kind != fact.Actor || current.GapSentence == "") {
		return question
	}
	var initials []string
	for _, token := range grammar.Tokenize(current.Answer) {
		initial := token.Text + " "
		if token.IsContentWord() || token.IsNumber() || token.IsAdverb() {
			initial = string([]rune(token.Text)[0]) + "… "
		}
		initials = append(initials, initial)
	}
	return question + "\nIndice : " + strings.ReplaceAll(strings.TrimSpace(strings.Join(initials, "")), "' ", "'")
}

func formatBack(current fact.Fact) string {
	if current.Detail == "" {
		return current.FormatAnswer()
	}
	if strings.HasPrefix(current.Detail, strings.TrimSuffix(current.FormatAnswer(), ".")) {
		return current.Detail
	}
	return current.FormatAnswer() + "\n" + current.Detail
}

const (
	maxQuestionCount = 30
	// Low-priority facts, then reserve ones and second questions on one sentence, only fill a quiz up to minQuestionTarget.
	minQuestionTarget = 10
	// maxAttemptCount bounds the facts tried, which keeps a long lesson linear.
	maxAttemptCount = 150
)

func selectQuizQuestions(analysis fact.Analysis, random *rand.Rand) []generator.QuizQuestion {
	writer := quiz.NewWriter(analysis, random)
	var preferred, weak, spare []generator.QuizQuestion
	askedSources := map[string]bool{}
	indexes := sortByPriority(analysis.Facts)
	for _, index := range indexes[:min(len(indexes), maxAttemptCount)] {
		current := analysis.Facts[index]
		for _, question := range writer.WriteQuestions(current) {
			switch {
			case askedSources[current.Source], current.Kind == fact.Gap && !current.IsExplained,
				(current.Kind == fact.Event || current.IsReference) && current.Priority == fact.ReservePriority:
				spare = append(spare, question)
			case current.Priority == fact.LowPriority:
				weak = append(weak, question)
			default:
				preferred = append(preferred, question)
			}
			askedSources[current.Source] = true
		}
	}
	random.Shuffle(len(preferred), func(left, right int) { preferred[left], preferred[right] = preferred[right], preferred[left] })
	questions := fillTo(nil, preferred, maxQuestionCount)
	return fillTo(questions, slices.Concat(weak, spare), minQuestionTarget)
}

// fillTo appends extras to items until items has targetCount.
func fillTo[Item any](items, extras []Item, targetCount int) []Item {
	return append(items, extras[:min(len(extras), max(0, targetCount-len(items)))]...)
}
