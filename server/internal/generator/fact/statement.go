package fact

import (
	"regexp"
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
	// continuation is the next sentence when it goes on about the same subject.
	continuation    string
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
	(*extractor).extractInlineEnumeration,
	(*extractor).extractProperty,
	(*extractor).extractFormula,
	(*extractor).extractFigure,
	(*extractor).extractEvent,
	(*extractor).extractCause,
	(*extractor).extractActor,
	(*extractor).extractRelation,
	(*extractor).markGapCandidate,
}

// maxSentenceLength, in bytes, keeps the rules off text without punctuation.
const maxSentenceLength = 700

func (reader *extractor) extractSentences(sentences []string) []Fact {
	var facts []Fact
	var previous statement
	for index, sentence := range sentences {
		if len(sentence) > maxSentenceLength || !reader.isLessonStatement(sentence) {
			previous = statement{}
			continue
		}
		current := prepareStatement(sentence, previous)
		if index+1 < len(sentences) && continuationPattern.MatchString(sentences[index+1]) {
			current.continuation = sentences[index+1]
		}
		facts = append(facts, reader.applyRules(current)...)
		previous = current
	}
	return facts
}

var continuationPattern = regexp.MustCompile(`^(?:Ils?|Elles?|C'est|Cette|Ce) [^?]*$`)

func (reader *extractor) applyRules(current statement) []Fact {
	facts := reader.applySentenceRules(current)
	// What follows a colon or a semicolon is often a statement of its own.
	if parts := grammar.SplitOutsideNesting(current.text, clauseSeparators); len(parts) > 1 && !isAnsweredInFull(facts, parts[len(parts)-1]) {
		previous := prepareStatement(parts[0], statement{})
		for _, part := range parts[1:] {
			previous = prepareStatement(part, previous)
			previous.source = current.source
			facts = append(facts, reader.applySentenceRules(previous)...)
		}
	}
	return append(facts, reader.extractAsides(current)...)
}

var clauseSeparators = grammar.NewWordSet(": ;")

// isAnsweredInFull reports whether the card of a sentence already asks for its last part.
func isAnsweredInFull(facts []Fact, lastPart string) bool {
	return len(facts) > 0 && facts[0].Kind != Gap && grammar.Mentions(facts[0].Question+" "+facts[0].Answer, lastPart)
}

func (reader *extractor) applySentenceRules(current statement) []Fact {
	var facts []Fact
	for _, rule := range sentenceRules {
		found, isFound := rule(reader, current)
		if !isFound || len(found.Question) > maxQuestionLength {
			continue
		}
		if found.Source == "" {
			found.Source = current.source
		}
		if len(facts) > 0 {
			found.Priority = QuizOnlyPriority
		}
		facts = append(facts, found)
		if found.Kind == Definition {
			break
		}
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
		`(?:ce|le|du|au|prochain) (?:chapitre|cours|programme de)\b|(?:la|cette) (?:leçon|page|séance|vidéo)|le document|par exemple,|https?:|www\.)`)
	referencePattern = regexp.MustCompile(` ?\((?i:voir|cf|doc|document|p|page|pages|fig|figure|carte|manuel|source)\b[^()]*\)| ?\[\d+\]`)
	// workedExamplePattern matches a named point or a numbered object, as in "le point A" and "f₁".
	workedExamplePattern = regexp.MustCompile(`(?:point|droite|segment|triangle) [A-Z]{1,3}\b.*\d|\d.*point [A-Z]\b|[a-z][₁₂]\(|= ?-?\d+[,./]?\d* ?[a-z]|= -?[1-9]|\b(?:notre|nos) |« [^»]* ».*« `)
)

func (reader *extractor) isLessonStatement(sentence string) bool {
	first := grammar.GetFirstToken(sentence)
	isNounInOns := first.IsDeterminer() || strings.HasSuffix(first.Lower, "tions")
	isQuestion := strings.HasSuffix(strings.TrimRight(sentence, "."), "?")
	return !isQuestion && (isNounInOns || !classroomPattern.MatchString(sentence)) && !metaPattern.MatchString(strings.ReplaceAll(sentence, "u cours d", "")) &&
		!strings.Contains(sentence, "|") && (!reader.isQuantitative || !workedExamplePattern.MatchString(sentence))
}

func prepareStatement(sentence string, previous statement) statement {
	text := grammar.TrimPunctuation(grammar.RemoveConnectors(referencePattern.ReplaceAllString(sentence, "")))
	current := statement{source: sentence, text: text, previous: previous.text}
	current.clause, current.hasClause = grammar.ParseClause(text)
	if antecedent, isFound := findAntecedent(current, previous); isFound {
		current.clause.Subject = antecedent
		current.text = grammar.Capitalize(strings.TrimPrefix(current.clause.Lead+", "+current.clause.FormatStatement(), ", "))
	}
	current.isSelfContained = grammar.IsSelfContained(grammar.RemoveAsides(current.text)) && grammar.IsBalanced(current.text) &&
		(!current.hasClause || !isVagueSubject(current.clause.Subject))
	return current
}

// isVagueSubject reports a subject such as "le problème", which only its context identifies.
func isVagueSubject(subject string) bool {
	article, core := grammar.SplitArticle(subject)
	head := grammar.GetHeadNoun(subject)
	isOrdinal := strings.HasPrefix(core, "premi") || strings.HasPrefix(core, "second") || strings.HasPrefix(core, "derni") || strings.HasPrefix(core, "deuxi")
	return head == "" && subject != "on" && subject != "il" ||
		article != "" && (grammar.CountWords(core) == 1 && (grammar.VagueNouns.HasNoun(head) || isOrdinal) || isOrdinal && grammar.VagueNouns.HasNoun(head) && grammar.CountWords(core) == 2)
}

var impersonalPredicatePattern = regexp.MustCompile(
	`^(?:ne |n')?(?:y |en |faut|fallait|existe|s'agit|s'agissait|suffit|semble|reste|arrive que|convient|vaut mieux|se peut|peut (?:se produire|y avoir|arriver|s'agir|exister)|ne peut pas y|doit pas y|doit y|(?:est|devient|était|serait) (?:\S+ ){1,2}(?:de |d'|que |qu'))`)

// findAntecedent returns the subject of previous when the pronoun subject of current can only stand for it.
func findAntecedent(current, previous statement) (string, bool) {
	if !current.hasClause || !previous.hasClause || !current.clause.HasPronounSubject() || previous.clause.HasPronounSubject() ||
		current.clause.Subject == "il" && impersonalPredicatePattern.MatchString(current.clause.GetPredicate()) {
		return "", false
	}
	subject, agreement := previous.clause.Subject, previous.clause.GetSubjectAgreement()
	if agreement.GetPronoun() != current.clause.Subject || !grammar.IsSelfContained(subject) {
		return "", false
	}
	_, isPerson := matchSubjectPerson(subject)
	if isPerson {
		return subject, len(grammar.FindPeople(previous.clause.Complement)) == 0
	}
	// The nouns of a definition describe its subject, so they do not compete with it.
	if previous.clause.HasCopula() || definingVerbPattern.MatchString(previous.clause.GetPredicate()) {
		return subject, len(grammar.FindPeople(previous.text)) == 0
	}
	for _, phrase := range grammar.FindNounPhrases(previous.clause.Complement) {
		isCompatible := phrase.Agreement.Gender == agreement.Gender || phrase.Agreement.Gender == grammar.UnknownGender
		if isCompatible && phrase.Agreement.IsPlural == agreement.IsPlural {
			return "", false
		}
	}
	return subject, len(grammar.FindPeople(previous.text)) == 0
}
