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
	(*extractor).extractIdentity,
	(*extractor).extractActor,
	(*extractor).extractRelation,
	(*extractor).extractRule,
	(*extractor).markGapCandidate,
}

// maxSentenceLength, in bytes, keeps the rules off text without punctuation.
const maxSentenceLength = 700

func (reader *extractor) extractSentences(sentences []string) []Fact {
	var facts []Fact
	var previous statement
	var views viewTracker
	previousFactIndex := -1
	for index, sentence := range sentences {
		if hypothesisPattern.MatchString(sentence) && !digitPattern.MatchString(sentence) {
			reader.hypothesis = sentence
		}
		if reader.language != "" && isForeign(sentence) {
			facts = append(facts, extractForeignGap(sentence)...)
			continue
		}
		if len(sentence) > maxSentenceLength || !reader.isLessonStatement(sentence) {
			previous, previousFactIndex = statement{}, -1
			continue
		}
		current := prepareStatement(sentence, previous)
		if current.hasClause && reader.isUnknownName(current.clause.Subject) {
			current.hasClause, current.isSelfContained = false, false
		}
		if index+1 < len(sentences) && reader.isLessonStatement(sentences[index+1]) {
			current.next = sentences[index+1]
		}
		sentenceFacts := reader.applyRules(current)
		reader.recordPassage(current, previous)
		if reader.isPhilosophy {
			views.attribute(current, sentenceFacts)
		}
		if len(sentenceFacts) > 0 && sentenceFacts[0].Kind == Definition {
			current.definedTerm = sentenceFacts[0].Term
		}
		if len(sentenceFacts) == 0 && previousFactIndex >= 0 && followUpPattern.MatchString(sentence) {
			facts[previousFactIndex] = withFollowUp(facts[previousFactIndex], sentence)
		}
		previousFactIndex = -1
		if len(sentenceFacts) > 0 {
			previousFactIndex = len(facts)
		}
		facts, previous = append(facts, sentenceFacts...), current
	}
	return facts
}

var (
	hypothesisPattern = regexp.MustCompile(`^Soi(?:t|ent) .{10,120}$`)
	// followUpPattern matches a sentence about the one before. A personal pronoun may refer further back.
	followUpPattern     = regexp.MustCompile(`^(?:Ces?|Cet|Cette|C'est|Celui-ci|Celle-ci|Ceux-ci) .*\.$`)
	continuationPattern = regexp.MustCompile(`^(?:Ils?|Elles?|C'est) [^?]*$`)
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
	if parts := splitClauses(current); len(parts) > 1 && !isAnsweredInFull(facts, parts[len(parts)-1]) {
		previous := prepareStatement(parts[0], statement{})
		// What follows a name is that person's view, not a truth to define or to state.
		isAttributed := len(grammar.FindPeople(parts[0])) > 0
		for _, part := range parts[1:] {
			previous = prepareStatement(part, previous)
			previous.source, previous.label = current.source, parts[0]
			facts = append(facts, slices.DeleteFunc(reader.applySentenceRules(previous), func(found Fact) bool {
				return found.Kind == Gap || isAttributed && (found.Kind == Definition || found.Kind == Property)
			})...)
		}
	}
	asides := reader.extractAsides(current, len(facts) > 0 && facts[0].Kind == Definition)
	if slices.ContainsFunc(asides, func(aside Fact) bool { return aside.Kind == Gap }) {
		// The name that the sentence introduces is its best blank.
		facts = slices.DeleteFunc(facts, func(found Fact) bool { return found.Kind == Gap || found.Kind == Property && found.GapSentence != "" })
	}
	if len(asides) > 0 && len(facts) > 0 && facts[0].Kind == Gap {
		facts[0].Priority = QuizOnlyPriority
	}
	facts = append(facts, asides...)
	if current.isSelfContained && strings.HasSuffix(current.source, ".") {
		for index := range facts {
			facts[index].Statement = grammar.FormatSentence(current.text)
		}
	}
	return facts
}

// isAnsweredInFull reports whether the card of a sentence already asks for its last part.
func isAnsweredInFull(facts []Fact, lastPart string) bool {
	return len(facts) > 0 && facts[0].Kind != Gap && grammar.Mentions(facts[0].Question+" "+facts[0].Answer, lastPart)
}

func (reader *extractor) applySentenceRules(current statement) []Fact {
	var facts []Fact
	for _, rule := range sentenceRules {
		found, isFound := rule(reader, current)
		// A definition, a list or a thesis leaves nothing else to ask of its sentence but a gap.
		isExhausted := len(facts) > 0 && slices.Contains([]Kind{Definition, Enumeration, Thesis}, facts[0].Kind) && found.Kind != Gap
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

var (
	// classroomPattern matches instructions, examples and the teacher's remarks about the lesson.
	classroomPattern = regexp.MustCompile(`^(?i)(?:par exemple|exemple|ex ?[.:]|soit |soient |supposons|imagin|voir |cf\b|voici|voilà|` +
		`(?:savoir|être capable|à l'aide|à partir d[ue]s? (?:doc|tableau|texte)|d'après l|en suivant|en t'aidant|en vous aidant)|` +
		`(?:indiquer|identifier|calculer|expliquer|justifier|compléter|relever|rédiger|décrire|citer|lire|apprendre|réviser) |` +
		`(?:indique|identifie|calcule|explique|justifie|complète|relève|rédige|décris|cite|lis|apprends|révise|observe|regarde) |` +
		`\pL+(?:ons|ez)\b(?:-| l| d| u| m| qu|,))`)
	metaPattern = regexp.MustCompile(`(?i)\b(?:nous (?:allons|verrons|avons vu|étudierons|reparlerons)|on (?:va|verra|voit|étudie|introduit|plonge)|` +
		`(?:ce|le|du|au|prochain) (?:chapitre|cours|programme de)\b|(?:la|cette) (?:leçon|page|séance|vidéo)|le document|(?:la carte|le graphique|le tableau|le schéma|la photographie|l'affiche) (?:\S+ )?(?:montre|présente|représente|illustre)|par exemple,|https?:|www\.)`)
	referencePattern = regexp.MustCompile(` ?\((?i:voir|cf|doc|document|p|page|pages|fig|figure|carte|manuel|source|nous en)\b[^()]*\)| ?\[\d+\]`)
	// workedExamplePattern matches a named point or a numbered object, as in "le point A" and "f₁".
	workedExamplePattern = regexp.MustCompile(`(?:point|droite|segment|triangle) [A-Z]{1,3}\b.*\d|\d.*point [A-Z]\b|[a-z][₁₂]\(|= -?[1-9]|\b(?:notre|nos) |«`)
)

func (reader *extractor) isLessonStatement(sentence string) bool {
	sentence = referencePattern.ReplaceAllString(sentence, "")
	first := grammar.GetFirstToken(sentence)
	isNounInOns := first.IsDeterminer() || strings.HasSuffix(first.Lower, "tions")
	isQuestion := strings.HasSuffix(strings.TrimRight(sentence, "."), "?")
	return !isQuestion && (isNounInOns || !classroomPattern.MatchString(sentence)) &&
		!metaPattern.MatchString(strings.ReplaceAll(sentence, "u cours d", "")) &&
		!strings.Contains(sentence, "|") && (!reader.isQuantitative || !workedExamplePattern.MatchString(sentence))
}

func prepareStatement(sentence string, previous statement) statement {
	text := grammar.TrimPunctuation(grammar.RemoveConnectors(referencePattern.ReplaceAllString(sentence, "")))
	text = removeBackReferringLead(resolveAttribution(text, previous))
	current := statement{source: sentence, text: text, previous: previous.text}
	if topic, hasTopic := getTopic(previous); hasTopic && previous.clause.HasCopula() &&
		grammar.GetFirstToken(previous.clause.Complement).IsDeterminer() {
		current.previousTopic = topic
	}
	current.clause, current.hasClause = grammar.ParseClause(text)
	if antecedent, isFound := resolveSubject(current, previous); isFound {
		current.clause.Subject = antecedent
		current.text = grammar.Capitalize(strings.TrimPrefix(current.clause.Lead+", "+current.clause.FormatStatement(), ", "))
	}
	current.isSelfContained = grammar.IsSelfContained(grammar.RemoveAsides(current.text)) && grammar.IsBalanced(current.text) &&
		(!current.hasClause || current.clause.HasPronounSubject() || !isVagueSubject(current.clause.Subject))
	return current
}

// circumstancePattern matches an opening phrase without which its sentence stays true.
var circumstancePattern = regexp.MustCompile(`^(?:Face (?:à|aux?)|Après|Malgré|Suite à|Grâce à|Devant) (?:ce|cet|cette|ces|son|sa|ses|leurs?) [^,\d]+, `)

// removeBackReferringLead removes an opening such as "Face à cette crise,".
func removeBackReferringLead(text string) string {
	return grammar.Capitalize(circumstancePattern.ReplaceAllString(text, ""))
}

// ellipsisPattern matches a subject whose noun is in an earlier sentence: "l'une des plus connues".
var ellipsisPattern = regexp.MustCompile(`^(?:l'une?|une?) d(?:es|'entre) |^l(?:e|a|es) (?:plus|moins) \pL+(?:ant|u)e?s?$`)

// isVagueSubject reports a subject such as "le problème", which only its context identifies.
func isVagueSubject(subject string) bool {
	article, core := grammar.SplitArticle(subject)
	head := grammar.GetHeadNoun(subject)
	isOrdinal := strings.HasPrefix(core, "premi") || strings.HasPrefix(core, "second") || strings.HasPrefix(core, "derni") ||
		strings.HasPrefix(core, "deuxi")
	return head == "" && subject != "on" && subject != "il" || ellipsisPattern.MatchString(subject) ||
		strings.HasPrefix(article, "l") && (grammar.CountWords(core) == 1 && (grammar.VagueNouns.HasNoun(head) || isOrdinal) ||
			isOrdinal && grammar.VagueNouns.HasNoun(head) && grammar.CountWords(core) == 2)
}
