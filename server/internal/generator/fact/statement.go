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
	// previous and previousSource are the text and the source of the sentence before, in the same paragraph.
	previous, previousSource string
	// antecedent is the sentence before, when a card can show it first to explain source.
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
	// isDigression reports a sentence that states no fact of the lesson, whatever is shown with it.
	isDigression bool
	// isRestated reports a text made of a term and of the modifier that follows it in source.
	isRestated bool
	mentions   []mention
	people     []grammar.Person
	// parts are the clauses of a compound sentence, then its modifiers restated as sentences.
	parts []statement
}

// isSentence tells a sentence from a note, which has no main verb or starts with a bare noun.
func (current statement) isSentence() bool {
	first := grammar.GetFirstToken(current.text)
	isNoteLike := first.IsContentWord() && (grammar.IsNoun(first.Lower) || grammar.IsVerbForm(first)) && !first.IsNumber()
	return current.hasClause || !isNoteLike && first.IsWord() && grammar.IsSentence(current.text)
}

// hasAnchor reports whether the statement names a notion, a person, a place or a date: something that a test could ask about.
func (current statement) hasAnchor() bool {
	return len(grammar.FindDates(current.text)) > 0 || slices.ContainsFunc(current.mentions, func(named mention) bool {
		return named.isNotion() || named.phrase.IsProper
	})
}

func (reader *extractor) prepareStatement(sentence string, previous statement) statement {
	text := grammar.TrimPunctuation(grammar.RemoveConnectors(removeReferences(sentence)))
	text = removeBackReferringLead(resolveAttribution(removeCleft(removeDislocation(text)), previous))
	current := statement{source: sentence, text: text, previous: previous.text, previousSource: previous.source}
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
	current.isDigression = !reader.isQuantitative && reader.isDigression(current)
	current.isSelfContained = reader.standsAlone(current)
	current.antecedent = reader.findAntecedent(current, previous)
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

// dislocationPattern captures a subject that "quant à" sets apart, the pronoun that repeats it, and the predicate.
var dislocationPattern = regexp.MustCompile(`^Quant (à |au |aux )([^,]+), (ils?|elles?) (.+)$`)

// removeDislocation turns "Quant à la poterie, elle sert…" into "La poterie sert…".
func removeDislocation(text string) string {
	match := dislocationPattern.FindStringSubmatch(text)
	if match == nil || impersonalPredicatePattern.MatchString(match[4]) {
		return text
	}
	subject := map[string]string{"au ": "le ", "aux ": "les "}[match[1]] + match[2]
	if pronoun := grammar.GetAgreement(subject).GetPronoun(); pronoun != "" && pronoun != match[3] {
		return text
	}
	return grammar.Capitalize(subject + " " + match[4])
}

// circumstancePattern matches an opening phrase without which its sentence stays true.
var circumstancePattern = regexp.MustCompile(`^(?:Face (?:à|aux?)|Après|Malgré|Suite à|Grâce à|Devant) (?:ce|cet|cette|ces|son|sa|ses|leurs?) [^,\d]+, `)

// removeBackReferringLead removes an opening such as "Face à cette crise,".
func removeBackReferringLead(text string) string {
	return grammar.Capitalize(circumstancePattern.ReplaceAllString(text, ""))
}
