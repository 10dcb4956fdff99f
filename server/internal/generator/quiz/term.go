package quiz

import (
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// maxMeaningLength, in bytes, is the longest option that a phone shows comfortably.
const maxMeaningLength = 150

func formatTerm(term string) string {
	_, core := grammar.SplitArticle(term)
	return grammar.Capitalize(core)
}

// couldBeSynonyms reports whether the source of either fact names the other's term, or both say the same.
func couldBeSynonyms(left, right fact.Fact) bool {
	sharedCount, stemCount := grammar.CountSharedStems(left.Answer, right.Answer)
	const maxSharedRatio = 0.8
	return float64(sharedCount) > maxSharedRatio*float64(stemCount) ||
		left.Source == right.Source && grammar.Mentions(left.Answer, right.Term)
}

// draftTermQuestion gives a meaning and asks for its term.
func (writer *Writer) draftTermQuestion(current fact.Fact) draft {
	prompt, isAsked := current.AskForTerm()
	if !isAsked {
		return draft{}
	}
	return draft{prompt, formatTerm(current.Term), writer.listWrongTerms(current, current.Answer, newBareTermFormatter(current))}
}

// draftDescriptionQuestion offers names of the kind that the description is about.
func (writer *Writer) draftDescriptionQuestion(current fact.Fact) draft {
	if current.Person.Name != "" {
		return writer.draftPersonQuestion(current.Question, current)
	}
	return draft{current.Question, formatTerm(current.Term), writer.listWrongTerms(current, current.Clue, newBareTermFormatter(current))}
}

// newBareTermFormatter writes terms without an article. People and objects take the number of current's, which would otherwise stand out.
func newBareTermFormatter(current fact.Fact) termFormatter {
	isPlural := grammar.GetAgreement(current.Term).IsPlural
	isConcrete := slices.Contains([]curriculum.Kind{curriculum.People, curriculum.Object}, getKind(current))
	return func(core string, agreement grammar.Agreement) (string, bool) {
		isFitting := agreement.IsPlural == isPlural || !isConcrete
		if !isFitting && isPlural {
			core, isFitting = grammar.Pluralize(core)
		}
		return grammar.Capitalize(core), isFitting
	}
}

// meaningOption is the meaning of a definition, written as an option.
type meaningOption struct {
	definition fact.Fact
	text       string
	isSentence bool
}

// listMeaningOptions leaves out the meanings that are too long, or that name their own term.
func listMeaningOptions(definitions []fact.Fact) []meaningOption {
	var options []meaningOption
	for _, definition := range definitions {
		if text := formatMeaning(definition.Answer); len(text) <= maxMeaningLength && !definition.IsReference && !grammar.Mentions(text, definition.Term) {
			options = append(options, meaningOption{definition: definition, text: text, isSentence: definition.IsMeaningSentence()})
		}
	}
	return options
}

// draftMeaningQuestion gives a term and asks for its meaning.
func (writer *Writer) draftMeaningQuestion(current fact.Fact) draft {
	answer, isSentence := formatMeaning(current.Answer), current.IsMeaningSentence()
	if len(answer) > maxMeaningLength || current.RevealsTerm() {
		return draft{}
	}
	if current.IsReference {
		return writer.draftSiblingMeaningQuestion(current)
	}
	var candidates []candidate
	for _, option := range writer.meanings {
		other, ratio := option.definition, computeLengthRatio(answer, option.text)
		if ratio > maxLengthRatio || option.isSentence != isSentence || !isSameKind(current, other) || other.ListedTerm.IsSynonymOf(current.ListedTerm) {
			continue
		}
		distance := ratio + penalize(other.Heading != current.Heading)
		candidates = append(candidates, candidate{text: option.text, distance: distance, isSafe: func() bool {
			return !isNarrowerOrBroader(current, other) && !couldBeSynonyms(current, other)
		}})
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

// draftSiblingMeaningQuestion gives a term, and offers the reference definitions of its siblings beside its own.
func (writer *Writer) draftSiblingMeaningQuestion(current fact.Fact) draft {
	term := current.ListedTerm
	var candidates []candidate
	for _, sibling := range term.ListSiblings() {
		// An author's name in one option only would single it out.
		isAlike := sibling.Definition != "" && strings.HasPrefix(sibling.Definition, "chez ") == strings.HasPrefix(term.Definition, "chez ")
		if isAlike && isNamedAlike(current, sibling.Core) && !grammar.Mentions(sibling.Core, term.Core) {
			distance := computeLengthRatio(term.Definition, sibling.Definition) + writer.penalizeAbsence(sibling) + penalize(sibling.Agreement.IsPlural != term.Agreement.IsPlural)
			candidates = append(candidates, candidate{text: grammar.Capitalize(sibling.Definition), distance: distance})
		}
	}
	return draft{current.Question, grammar.Capitalize(term.Definition), writer.rankCandidates(candidates)}
}

func isNarrowerOrBroader(current, other fact.Fact) bool {
	return grammar.Mentions(current.Term, other.Term) || grammar.Mentions(other.Term, current.Term) || grammar.Mentions(current.Answer, other.Term)
}

func formatMeaning(meaning string) string {
	opening, _, _ := grammar.CutAtColon(meaning)
	const minOpeningWordCount = 5
	if grammar.CountWords(opening) >= minOpeningWordCount {
		meaning = opening
	}
	if len(meaning) > maxMeaningLength {
		meaning = grammar.RemoveAsides(meaning)
	}
	return grammar.Capitalize(meaning)
}

// draftLabelQuestion gives a note and asks for its label among those of the same table or list.
func (writer *Writer) draftLabelQuestion(current fact.Fact) draft {
	if current.ListedTerm.IsKey() && grammar.IsSentence(current.Answer) && !grammar.SharesStem(current.Term, current.Answer) {
		prompt := "À quel terme le cours associe-t-il l'idée suivante ? " + grammar.Quote(grammar.FormatSentence(current.Answer))
		return draft{prompt, formatTerm(current.Term), writer.listWrongTerms(current, current.Answer, newBareTermFormatter(current))}
	}
	if strings.Contains(current.Answer, "\n") || grammar.SharesStem(current.Term, current.Answer) || current.Heading == "" || len(grammar.FindPeople(current.Answer)) > 0 ||
		strings.Contains(current.Question, "exemple") || current.Term == strings.ToUpper(current.Term) || current.Priority <= fact.LowPriority ||
		!grammar.GetFirstToken(current.Answer).IsContentWord() && !grammar.GetFirstToken(current.Answer).IsDeterminer() {
		return draft{}
	}
	var candidates []candidate
	for _, other := range slices.Concat(writer.factsByKind[fact.Note], writer.factsByKind[fact.Definition]) {
		if other.Heading == current.Heading && isSameKind(current, other) && other.Priority > fact.LowPriority && !strings.Contains(other.Answer, "\n") &&
			!couldBeSynonyms(current, other) && !grammar.SharesStem(other.Term, current.Answer) &&
			!grammar.Mentions(current.Heading, other.Term) {
			candidates = append(candidates, candidate{text: formatTerm(other.Term)})
		}
	}
	prompt := "à quoi le cours associe-t-il " + grammar.Quote(current.Answer) + " ?"
	if strings.ContainsAny(current.Heading, "?:") {
		prompt = grammar.Capitalize(prompt)
	} else {
		prompt = current.Heading + " : " + prompt
	}
	return draft{prompt, formatTerm(current.Term), writer.rankCandidates(candidates)}
}

// draftComplementQuestion offers the complements that the same kind of verb has about other subjects.
func (writer *Writer) draftComplementQuestion(current fact.Fact) draft {
	answer := grammar.Capitalize(current.Answer)
	var candidates []candidate
	for _, other := range writer.factsByKind[current.Kind] {
		ratio := computeLengthRatio(current.Answer, other.Answer)
		if other.Term == current.Term && ratio <= maxLengthRatio && max(len(answer), len(other.Answer)) <= maxMeaningLength &&
			hasEarlyInfinitive(other.Answer) == hasEarlyInfinitive(current.Answer) &&
			!grammar.SharesStem(other.Question, current.Question) &&
			grammar.IsSelfContained(other.Answer) {
			candidates = append(candidates, candidate{text: grammar.Capitalize(other.Answer), distance: ratio})
		}
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

func hasEarlyInfinitive(complement string) bool {
	return grammar.IsInfinitive(grammar.GetToken(grammar.Tokenize(complement), 1))
}
