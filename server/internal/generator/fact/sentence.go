package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// sentenceRule returns the fact that it recognises in a statement.
type sentenceRule func(*extractor, statement) (Fact, bool)

// sentenceRules are in order of preference: the first that applies gives the sentence's card.
var sentenceRules = []sentenceRule{
	(*extractor).extractNamedDefinition,
	(*extractor).extractQuotation,
	(*extractor).extractThesis,
	(*extractor).extractDirectDefinition,
	(*extractor).extractQualification,
	(*extractor).extractInlineEnumeration,
	(*extractor).extractProperty,
	(*extractor).extractFormula,
	(*extractor).extractFigure,
	(*extractor).extractEvent,
	(*extractor).extractCause,
	(*extractor).extractDateGap,
	(*extractor).extractRecord,
	(*extractor).extractActor,
	(*extractor).extractRelation,
	(*extractor).extractRule,
	(*extractor).extractNameGap,
}

// maxSentenceLength, in bytes, keeps the rules off text without punctuation.
const maxSentenceLength = 700

func (reader *extractor) extractSentences(sentences []string) []Fact {
	var facts []Fact
	var previous statement
	isStatement := make([]bool, len(sentences))
	for index, sentence := range sentences {
		isStatement[index] = reader.isLessonStatement(sentence)
	}
	for index, sentence := range sentences {
		if hypothesisPattern.MatchString(sentence) && !digitPattern.MatchString(sentence) {
			reader.hypothesis = sentence
		}
		if reader.language != "" && isForeign(sentence) {
			facts = append(facts, extractForeignGap(sentence)...)
			continue
		}
		if len(sentence) > maxSentenceLength || !isStatement[index] {
			facts = append(facts, reader.extractFromRemark(sentence)...)
			previous = statement{}
			continue
		}
		current := reader.prepareStatement(sentence, previous)
		if current.hasClause && reader.isUnknownName(current.clause.Subject) {
			current.hasClause, current.isSelfContained = false, false
		}
		if index+1 < len(sentences) && isStatement[index+1] && (!current.hasNamedPerson || !strings.HasPrefix(sentences[index+1], "Il ")) {
			current.next = sentences[index+1]
		}
		current.parts = reader.listParts(current)
		sentenceFacts := reader.applyRules(current)
		if len(sentenceFacts) > 0 && sentenceFacts[0].Kind == Definition {
			current.definedTerm = sentenceFacts[0].Term
		}
		facts, previous = append(append(facts, sentenceFacts...), reader.listTermUses(current)...), current
	}
	return facts
}

var (
	hypothesisPattern   = regexp.MustCompile(`^Soi(?:t|ent) .{10,120}$`)
	continuationPattern = regexp.MustCompile(`^(?:Ils?|Elles?|C'est) [^?]*[^?:]$`)
)

// isUnknownName reports a one-word subject that only its position capitalises, such as a misspelt pronoun.
func (reader *extractor) isUnknownName(subject string) bool {
	_, isPerson := grammar.MatchLeadingPerson(subject)
	return grammar.CountWords(subject) == 1 && grammar.GetFirstToken(subject).IsCapitalized() && !strings.Contains(subject, "'") &&
		!isPerson && !reader.vocabulary.properNouns[subject]
}

// describeSymbol returns what hypothesis says that symbol is, or "" when it is about another symbol.
func describeSymbol(symbol, hypothesis string) string {
	if description, isFound := strings.CutPrefix(hypothesis, "Soit "+symbol+" "); isFound {
		return grammar.TrimPunctuation(description)
	}
	return ""
}

// isContinuation reports whether sentence goes on about the subject of the one before it.
func isContinuation(sentence string) bool {
	predicate, startsWithIl := strings.CutPrefix(sentence, "Il ")
	return continuationPattern.MatchString(sentence) && (!startsWithIl || !impersonalPredicatePattern.MatchString(predicate))
}

func (reader *extractor) applyRules(current statement) []Fact {
	facts := reader.applySentenceRules(current)
	for index, part := range current.parts {
		if index == 0 && !part.isRestated && len(facts) > 0 || isAnsweredInFull(facts, part.text) {
			continue
		}
		// What follows a name is that person's view, not a truth to define or to state.
		isAttributed := len(grammar.FindPeople(part.label)) > 0
		facts = append(facts, slices.DeleteFunc(reader.applySentenceRules(part), func(found Fact) bool {
			return isAttributed && (found.Kind == Definition || found.Kind == Property) || found.GapSentence != "" && found.Kind != Property ||
				part.isRestated && found.Kind == Cause || !part.isRestated && found.Kind == Relation && !reader.isQuantitative
		})...)
	}
	facts = append(facts, reader.extractAsides(current)...)
	if index := slices.IndexFunc(facts, isCard); index >= 0 && facts[index].Detail == "" && !slices.Contains([]Kind{Definition, Description, Enumeration}, facts[index].Kind) {
		facts[index] = withSentence(facts[index], current)
	}
	facts = append(facts, reader.proposeGaps(current)...)
	for index := range facts {
		facts[index].isFromProse = true
		if current.isSelfContained && strings.HasSuffix(current.source, ".") {
			facts[index].Statement = grammar.FormatSentence(current.text)
		}
	}
	return facts
}

func (reader *extractor) listParts(current statement) []statement {
	var parts []statement
	if clauses := splitClauses(current.text); len(clauses) > 1 {
		var previous statement
		for index, clause := range clauses {
			previous = reader.prepareStatement(clause, previous)
			previous.source, previous.antecedent = current.source, ""
			if index > 0 {
				// A later clause is about what the first one names, unless it names as much itself.
				previous.label, previous.isSelfContained = clauses[0], previous.isSelfContained && (reader.isQuantitative || reader.hasOwnSubject(previous))
			}
			parts = append(parts, previous)
		}
	}
	for _, sentence := range restateModifiers(current.text, current.mentions) {
		part := reader.prepareStatement(sentence, statement{})
		part.source, part.isRestated = current.source, true
		parts = append(parts, part)
	}
	return parts
}

func isCard(found Fact) bool { return found.Priority > LowPriority }

// isAnsweredInFull reports whether one of facts already asks for part.
func isAnsweredInFull(facts []Fact, part string) bool {
	return slices.ContainsFunc(facts, func(found Fact) bool { return grammar.Mentions(found.Question+" "+found.Answer, part) })
}

func (reader *extractor) applySentenceRules(current statement) []Fact {
	var facts []Fact
	for _, rule := range sentenceRules {
		found, isFound := rule(reader, current)
		// A definition, a list or a thesis leaves nothing else to ask of its sentence.
		isExhausted := len(facts) > 0 && (slices.Contains([]Kind{Definition, Description, Enumeration, Thesis}, facts[0].Kind) ||
			slices.ContainsFunc(facts, func(earlier Fact) bool { return earlier.Kind == found.Kind }))
		if !isFound || isExhausted || len(found.Question) > maxQuestionLength {
			continue
		}
		if found, isFound = reader.reverseIfPartial(withAuthor(found, current)); !isFound {
			continue
		}
		if found.Source == "" {
			found.Source = current.source
		}
		if found.Kind == Property && reader.hypothesis != "" && symbolPattern.MatchString(current.text) {
			found.Question = reader.hypothesis + " " + found.Question
		}
		if found.Kind == Definition && len(found.Answer) == 1 {
			found.Answer = describeSymbol(found.Answer, reader.hypothesis)
		}
		if len(facts) > 0 {
			found.Priority = QuizOnlyPriority
		}
		facts = append(facts, found)
	}
	return facts
}
