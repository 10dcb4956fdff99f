package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

const minNoteWordCount = 4

// readNote reads what the lesson says under a label that it does not define.
func (reader *extractor) readNote(label, content string) (Fact, bool) {
	found := Fact{Kind: Note, Term: label, Answer: content, Question: reader.askForNote(label), Priority: MediumPriority}
	found.ListedTerm, _ = reader.glossary.FindTerm(label)
	// "La loi de l'offre : dit que…" is one sentence.
	if _, isClause := grammar.ParseClause(label + " " + content); isClause && startsWithArticle(label) && grammar.IsVerbForm(grammar.GetFirstToken(content)) && !grammar.IsNoun(grammar.GetHeadNoun(content)) {
		found.Answer = label + " " + lowerFirstWord(content)
	}
	if person, isPerson := matchSubjectPerson(label); isPerson {
		found.Question, found.Priority = "Que faut-il retenir sur "+label+" ?", HighPriority
		if _, isClause := grammar.ParseClause(content); isClause && person.Field == grammar.PhilosopherField &&
			grammar.IsSelfContained(content) {
			found.Kind, found.Person = Thesis, person
			found.Question = "Quelle est la thèse " + grammar.PrependWord("de", label) + " ?"
		}
		return found, found.Kind == Thesis || grammar.CountWords(content) >= minNoteWordCount || grammar.PersonNouns[grammar.GetHeadNoun(content)]
	}
	if reader.isQuantitative {
		isSubstantial := grammar.CountWords(content) > 1 || grammar.GetFirstToken(content).IsCapitalized()
		return found, isSubstantial && !strings.ContainsAny(content, "=<>") && !isNestedLabel(label)
	}
	isExplanation := grammar.CountWords(grammar.RemoveAsides(content)) >= minNoteWordCount && grammar.IsWellFormed(content) &&
		!quotationOpeningPattern.MatchString(content) && !reader.hasOtherSubject(content, label)
	return found, isExplanation && reader.isAskableLabel(label, content)
}

// hasOtherSubject reports a content that opens with a pronoun that cannot stand for label.
func (reader *extractor) hasOtherSubject(content, label string) bool {
	clause, isParsed := grammar.ParseClause(content)
	isPersonal := isParsed && clause.HasPronounSubject() && clause.Subject != "on" && isContinuation(grammar.Capitalize(content))
	return isPersonal && grammar.GetAgreement(reader.formatTopic(label)).GetPronoun() != clause.Subject
}

// quotationOpeningPattern matches a content that is an example from a text seen in class.
var quotationOpeningPattern = regexp.MustCompile(`^[«"]`)

// isNestedLabel reports a lower-case word, which is an item of a nested list whose parent is lost.
func isNestedLabel(label string) bool {
	return grammar.CountWords(label) == 1 && !grammar.GetFirstToken(label).IsCapitalized()
}

// isAskableLabel reports whether a student can tell what label refers to away from its page, and expect content.
func (reader *extractor) isAskableLabel(label, content string) bool {
	const maxLabelWordCount = 5
	name, hasArticle := reader.vocabulary.addArticle(label)
	named, _ := reader.findLeadingMention(name)
	_, core := grammar.SplitArticle(name)
	head := grammar.GetHeadNoun(name)
	switch {
	case digitPattern.MatchString(label) && !named.isNotion() && !eventNouns[head], judgementPattern.MatchString(label), grammar.CountWords(core) > maxLabelWordCount:
		return false
	case aspectNouns.HasNoun(head):
		return hasArticle && (grammar.CountWords(core) > 2 || reader.getHeadingTopic(reader.section.Heading) != "")
	case !hasArticle:
		return reader.vocabulary.properNouns[label]
	case named.isNotion() && named.end == len(name), reader.isName(label), digitPattern.MatchString(label):
		return true
	}
	// A verbless content under an ordinary label only makes sense on its page.
	return grammar.CountWords(core) > 1 && !isClassroomLabel(label) &&
		(grammar.IsSentence(content) && grammar.IsSelfContained(content) ||
			isTechnicalCompound(core) && !listPattern.MatchString(content) && !grammar.IsAdjective(grammar.GetFirstToken(content).Lower))
}

// isName reports whether label has a capital letter that its position does not explain.
func (reader *extractor) isName(label string) bool {
	_, core := grammar.SplitArticle(label)
	_, isPlace := grammar.FindPlaceAgreement(core)
	return isPlace || lowerFirstWord(core) != strings.ToLower(core) || reader.vocabulary.properNouns[core]
}

// askForNote asks what the lesson says under a label that needs its heading to be understood.
func (reader *extractor) askForNote(label string) string {
	topic := reader.formatTopic(label)
	if term, _ := reader.glossary.FindTerm(label); term.IsKey() {
		return prependTopic(reader.titleTopic, "que faut-il retenir sur "+topic+" ?")
	}
	if agreement := grammar.GetAgreement(topic); aspectNouns.HasNoun(grammar.GetHeadNoun(topic)) {
		if question, isAsked := askWhich(topic, agreement); isAsked {
			return reader.addContext(question)
		}
	}
	return reader.addContext("que faut-il retenir sur " + topic + " ?")
}

// askWhich words "quels sont les avantages ?". It reports false when the gender is unknown.
func askWhich(topic string, agreement grammar.Agreement) (string, bool) {
	verb := " est "
	if agreement.IsPlural {
		verb = " sont "
	}
	return agreement.Inflect("quel", "quelle") + verb + topic + " ?", agreement.Gender != grammar.UnknownGender && strings.HasPrefix(topic, "l")
}

// formatTopic writes a label so that it can follow a preposition.
func (reader *extractor) formatTopic(label string) string {
	topic, hasArticle := reader.vocabulary.addArticle(label)
	if !hasArticle && reader.vocabulary.properNouns[label] {
		return label
	}
	if !hasArticle {
		return grammar.Quote(label)
	}
	article, core := grammar.SplitArticle(topic)
	if definite, isIndefinite := map[string]string{"un": "le", "une": "la", "des": "les"}[article]; isIndefinite &&
		topic != grammar.Decapitalize(label) {
		return grammar.PrependWord(definite, core)
	}
	return topic
}
