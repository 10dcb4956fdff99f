package quiz

import (
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// WriteClaims returns a true and a false statement of current, for a true-or-false question. A
// phrase gap gives none, since another phrase might make its sentence true as well.
func (writer *Writer) WriteClaims(current fact.Fact) (trueClaim, falseClaim string, isWritten bool) {
	options, state := writer.prepareClaim(current)
	for _, distractor := range options.distractors {
		if !strings.EqualFold(distractor, options.answer) {
			return state(options.answer), state(distractor), true
		}
	}
	return "", "", false
}

// prepareClaim returns the options of a question on current, and the function that states one of them.
func (writer *Writer) prepareClaim(current fact.Fact) (draft, func(option string) string) {
	predicate, isWhoQuestion := strings.CutPrefix(current.Question, "Qui ")
	switch {
	case current.Kind == fact.Definition && !current.IsMeaningSentence():
		return writer.draftMeaningQuestion(current), func(meaning string) string { return stateDefinition(current.Term, meaning) }
	case current.Kind == fact.Event && current.GapSentence != "", current.Kind == fact.Figure:
		return writer.listDrafts(current)[0], current.FillGapSentence
	case current.Kind == fact.Event && current.Term != "" &&
		(current.Date.Preposition == "" || current.Date.Preposition == "en" || current.Date.Preposition == "le"):
		return writer.listDrafts(current)[0], func(date string) string {
			return grammar.Capitalize(current.Term) + " : " + date + "."
		}
	case current.Kind == fact.Actor && isWhoQuestion:
		return writer.listDrafts(current)[0], func(name string) string { return name + " " + strings.TrimSuffix(predicate, " ?") + "." }
	case current.Kind == fact.Thesis:
		return writer.listDrafts(current)[0], func(name string) string { return "Selon " + name + ", " + current.Answer + "." }
	case current.Kind == fact.Translation && !current.AsksForNumber():
		return writer.listDrafts(current)[0], func(french string) string {
			return grammar.Quote(current.Term) + " signifie " + grammar.Quote(french) + "."
		}
	}
	return draft{}, nil
}

// stateDefinition says "Une faille est une cassure…", or "Faille : cassure…" when an article is missing.
func stateDefinition(term, meaning string) string {
	termArticle, _ := grammar.SplitArticle(term)
	meaningArticle, _ := grammar.SplitArticle(meaning)
	if termArticle == "" || meaningArticle == "" {
		return grammar.FormatSentence(formatTerm(term) + " : " + grammar.Decapitalize(meaning))
	}
	verb := " est "
	if grammar.GetAgreement(term).IsPlural {
		verb = " sont "
	}
	return grammar.FormatSentence(term + verb + grammar.Decapitalize(meaning))
}
