package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// statement is a sentence prepared for the rules.
type statement struct {
	// source is the sentence as the lesson writes it.
	source string
	// text has no connector and no final stop, and names its subject where source has a pronoun.
	text string
	// previous is the text of the sentence before, in the same paragraph.
	previous string
	// antecedent is the sentences before source that stand alone, and so can be shown first to explain it.
	antecedent string
	// previousTopic is the subject of that sentence when it says what its subject is.
	previousTopic string
	// label is what precedes the colon when text is only a part of source.
	label string
	// next is the sentence after, in the same paragraph.
	next string
	// definedTerm is the term that the sentence defines, once the rules have run.
	definedTerm     string
	clause          grammar.Clause
	hasClause       bool
	isSelfContained bool
	// hasNamedPerson reports a paragraph that has named someone so far, for whom a later "il" may stand.
	hasNamedPerson bool
	// isDoubtful reports a text that mayReferBack to the sentence before it.
	isDoubtful bool
	// isRestated reports a text made of a term and of the modifier that follows it in source.
	isRestated bool
	mentions   []mention
	people     []grammar.Person
}

// isSentence tells a sentence from a note, which has no main verb or starts with a bare noun.
func (current statement) isSentence() bool {
	first := grammar.GetFirstToken(current.text)
	isNoteLike := first.IsContentWord() && (grammar.IsNoun(first.Lower) || grammar.IsVerbForm(first)) && !first.IsNumber()
	return current.hasClause || !isNoteLike && first.IsWord() && grammar.IsSentence(current.text)
}

// formatAsAntecedent returns the sentences that end with current and stand alone, or "".
func (current statement) formatAsAntecedent() string {
	switch {
	case !current.isSentence() || grammar.PointsOutsideLesson(current.text):
		return ""
	case current.isSelfContained:
		return grammar.FormatSentence(current.text)
	case current.antecedent != "" && len(current.antecedent) < maxCardLength:
		return current.antecedent + " " + removeReferences(current.source)
	}
	return ""
}

// hasAnchor reports whether the statement names a notion, a person, a place or a date: something that a test could ask about.
func (current statement) hasAnchor() bool {
	return len(grammar.FindDates(current.text)) > 0 || slices.ContainsFunc(current.mentions, func(named mention) bool {
		return named.isNotion() || named.phrase.IsProper
	})
}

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
	(*extractor).extractIdentity,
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
	var views viewTracker
	previousFactIndex := -1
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
			previous, previousFactIndex = statement{}, -1
			continue
		}
		current := reader.prepareStatement(sentence, previous)
		if current.hasClause && reader.isUnknownName(current.clause.Subject) {
			current.hasClause, current.isSelfContained = false, false
		}
		if index+1 < len(sentences) && isStatement[index+1] && (!current.hasNamedPerson || !strings.HasPrefix(sentences[index+1], "Il ")) {
			current.next = sentences[index+1]
		}
		sentenceFacts := reader.applyRules(current)
		if reader.isPhilosophy {
			views.attribute(current, sentenceFacts)
		}
		if len(sentenceFacts) > 0 && sentenceFacts[0].Kind == Definition {
			current.definedTerm = sentenceFacts[0].Term
		}
		if !slices.ContainsFunc(sentenceFacts, isCard) && previousFactIndex >= 0 && followUpPattern.MatchString(sentence) &&
			grammar.IsWellFormed(sentence) && !grammar.PointsOutsideLesson(sentence) {
			facts[previousFactIndex] = withFollowUp(facts[previousFactIndex], sentence)
		}
		previousFactIndex = -1
		// A definition taken from the middle of a sentence is not what the next one goes on about.
		if len(sentenceFacts) > 0 && grammar.Mentions(sentenceFacts[0].Question+" "+sentenceFacts[0].Answer+" "+sentenceFacts[0].Detail, current.text) {
			previousFactIndex = len(facts)
		}
		facts, previous = append(facts, sentenceFacts...), current
	}
	return facts
}

var (
	hypothesisPattern = regexp.MustCompile(`^Soi(?:t|ent) .{10,120}$`)
	// followUpPattern matches a sentence about the one before. A personal pronoun may refer further back.
	followUpPattern     = regexp.MustCompile(`^(?:Ces?|Cet|Cette|C'est) (?:[^nq]|n[^'e]).*\.$`)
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
	parts := reader.listParts(current)
	for index, part := range parts {
		if index == 0 && !part.isRestated && len(facts) > 0 || isAnsweredInFull(facts, part.text) {
			continue
		}
		// What follows a name is that person's view, not a truth to define or to state.
		isAttributed := len(grammar.FindPeople(part.label)) > 0
		facts = append(facts, slices.DeleteFunc(reader.applySentenceRules(part), func(found Fact) bool {
			// A topic card shows a restated modifier whole.
			return isAttributed && (found.Kind == Definition || found.Kind == Property) || part.isRestated && found.Kind == Cause
		})...)
	}
	facts = append(facts, reader.extractAsides(current)...)
	if index := slices.IndexFunc(facts, isCard); index >= 0 && facts[index].Detail == "" && facts[index].Kind != Definition && facts[index].Kind != Enumeration {
		facts[index] = withSentence(facts[index], current)
	}
	facts = append(facts, reader.proposeNotionFacts(current, parts)...)
	if current.isSelfContained && strings.HasSuffix(current.source, ".") {
		for index := range facts {
			facts[index].Statement = grammar.FormatSentence(current.text)
		}
	}
	return facts
}

// listParts returns the clauses of a compound sentence, then its modifiers restated as sentences.
func (reader *extractor) listParts(current statement) []statement {
	var parts []statement
	if clauses := splitClauses(current.text); len(clauses) > 1 {
		var previous statement
		for index, clause := range clauses {
			previous = reader.prepareStatement(clause, previous)
			previous.source, previous.antecedent = current.source, ""
			if index > 0 {
				previous.label = clauses[0]
			}
			parts = append(parts, previous)
		}
	}
	for _, sentence := range restateModifiers(current.text, current.mentions) {
		part := reader.prepareStatement(sentence, statement{})
		part.source, part.isRestated = current.source, true
		part.isSelfContained = part.isSelfContained && !mayReferBack(part)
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
		isExhausted := len(facts) > 0 && (slices.Contains([]Kind{Definition, Enumeration, Thesis}, facts[0].Kind) ||
			slices.ContainsFunc(facts, func(earlier Fact) bool { return earlier.Kind == found.Kind }))
		if !isFound || isExhausted || len(found.Question) > maxQuestionLength {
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

func (reader *extractor) prepareStatement(sentence string, previous statement) statement {
	text := grammar.TrimPunctuation(grammar.RemoveConnectors(removeReferences(sentence)))
	text = removeBackReferringLead(resolveAttribution(removeCleft(text), previous))
	current := statement{source: sentence, text: text, previous: previous.text}
	current.antecedent = previous.formatAsAntecedent()
	current.hasNamedPerson = previous.hasNamedPerson || len(grammar.FindPeople(text)) > 0
	if topic, hasTopic := getTopic(previous); hasTopic && previous.clause.HasCopula() &&
		grammar.GetFirstToken(previous.clause.Complement).IsDeterminer() {
		current.previousTopic = topic
	}
	current.clause, current.hasClause = grammar.ParseClause(text)
	if antecedent, isFound := resolveSubject(current, previous); isFound {
		current.clause.Subject = antecedent
		current.text = formatSentenceText(current.clause)
	} else if name, isNotion := reader.nameSubjectNotion(current); isNotion {
		current.clause.Subject = name
		current.text = formatSentenceText(current.clause)
	}
	current.mentions, current.people = reader.listMentions(current.text), grammar.FindPeople(current.text)
	current.isSelfContained = reader.isSelfContained(grammar.RemoveAsides(current.text)) && grammar.IsBalanced(current.text) &&
		(!current.hasClause || reader.hasPreciseArguments(current.clause))
	current.isDoubtful = !reader.isQuantitative && mayReferBack(current)
	current.isSelfContained = current.isSelfContained && !current.isDoubtful
	return current
}

var (
	// datedCleftPattern captures the date and the clause of "C'est en 1789 que la Révolution éclate".
	datedCleftPattern = regexp.MustCompile(`^C'est ((?:en|vers|le|au|à partir d[eu]) [^,]*?(?:\d|siècle|J\.-C\.)) qu(?:e |')((?:l[ea]s? |l'|\p{Lu}).+)$`)
	// subjectCleftPattern captures the subject and the predicate of "C'est Colbert qui dirige les finances".
	subjectCleftPattern = regexp.MustCompile(`^C'est ([^,]+?) qui (.+)$`)
)

// removeCleft rewrites without "c'est… que" a sentence that stresses a date or a person.
func removeCleft(text string) string {
	if match := subjectCleftPattern.FindStringSubmatch(text); match != nil {
		if _, isPerson := matchSubjectPerson(match[1]); isPerson && !strings.Contains(match[2], "et qui ") {
			return grammar.Capitalize(match[1] + " " + match[2])
		}
	}
	return datedCleftPattern.ReplaceAllString(text, "$1, $2")
}

// circumstancePattern matches an opening phrase without which its sentence stays true.
var circumstancePattern = regexp.MustCompile(`^(?:Face (?:à|aux?)|Après|Malgré|Suite à|Grâce à|Devant) (?:ce|cet|cette|ces|son|sa|ses|leurs?) [^,\d]+, `)

// removeBackReferringLead removes an opening such as "Face à cette crise,".
func removeBackReferringLead(text string) string {
	return grammar.Capitalize(circumstancePattern.ReplaceAllString(text, ""))
}
