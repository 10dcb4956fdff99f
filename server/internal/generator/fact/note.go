package fact

import (
	"strings"

	"buvard/server/internal/generator/grammar"
)

// readNote reads what the lesson says under a label that it does not define.
func (reader *extractor) readNote(label, content string) (Fact, bool) {
	found := Fact{Kind: Note, Term: label, Answer: content, Question: reader.askForNote(label), Priority: MediumPriority}
	if person, isPerson := matchSubjectPerson(label); isPerson {
		found.Question, found.Priority = "Que faut-il retenir sur "+label+" ?", HighPriority
		if _, isClause := grammar.ParseClause(content); isClause && person.Field == grammar.PhilosopherField &&
			grammar.IsSelfContained(content) {
			found.Kind, found.Person = Thesis, person
			found.Question, found.Context = "Quelle est la thèse "+grammar.PrependWord("de", label)+" ?", getContextTopic(reader.title)
		}
		return found, true
	}
	const maxFragmentWordCount = 5
	isFragment := grammar.GetFirstToken(content).IsPreposition() && grammar.CountWords(content) <= maxFragmentWordCount
	// A terse content, or a label that the lesson never uses in a sentence, may only make sense on its page.
	if _, hasArticle := reader.vocabulary.addArticle(label); grammar.CountWords(content) < minMeaningWordCount ||
		!grammar.HasMainVerb(content) && (!hasArticle && !reader.isName(label) || isFragment) {
		found.Priority = LowPriority
	}
	isSubstantial := grammar.CountWords(content) > 1 || grammar.GetFirstToken(content).IsCapitalized()
	return found, isSubstantial && !strings.ContainsAny(content, "=<>") && reader.isAskableLabel(label)
}

// isAskableLabel reports whether a student can tell what label refers to away from its page.
func (reader *extractor) isAskableLabel(label string) bool {
	// A lower-case word is an item of a nested list, whose parent is lost.
	isNested := grammar.CountWords(label) == 1 && !grammar.GetFirstToken(label).IsCapitalized()
	if isNested || judgementPattern.MatchString(label) {
		return false
	}
	hasContext := getContextTopic(reader.section.Heading) != ""
	return hasContext || reader.isName(label) || reader.vocabulary.usages[getPhraseKey(label)] != nil ||
		abstractNounPattern.MatchString(grammar.GetHeadNoun(label)) ||
		grammar.CountWords(label) == 1 && !attributeLabels.HasNoun(strings.ToLower(label))
}

// isName reports whether label has a capital letter that its position does not explain.
func (reader *extractor) isName(label string) bool {
	_, core := grammar.SplitArticle(label)
	return lowerFirstWord(core) != strings.ToLower(core) || reader.vocabulary.properNouns[core]
}

// askForNote asks what the lesson says under a label that needs its heading to be understood.
func (reader *extractor) askForNote(label string) string {
	return reader.addContext("que faut-il retenir sur " + reader.formatTopic(label) + " ?")
}

// formatTopic writes a label so that it can follow a preposition.
func (reader *extractor) formatTopic(label string) string {
	topic, hasArticle := reader.vocabulary.addArticle(label)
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

// extractIdentity reads a sentence that says what a name is: "Airbus est un constructeur européen".
func (*extractor) extractIdentity(current statement) (Fact, bool) {
	const minAttributeStemCount = 4
	clause := current.clause
	attribute := cutAtClause(cutSecondClause(clause))
	isIdentifying := recordPattern.MatchString(attribute) || indefiniteOpeningPattern.MatchString(attribute) &&
		!superlativePattern.MatchString(attribute) && !grammar.EvaluationNouns.HasNoun(grammar.GetHeadNoun(attribute))
	found := Fact{
		Kind: Note, Term: clause.Subject, Question: "Que faut-il retenir sur " + clause.Subject + " ?", Priority: MediumPriority,
		Answer: clause.Subject + " " + clause.Verb + " " + attribute,
	}
	return found, current.hasClause && current.isSelfContained && clause.HasCopula() && clause.Clitics == "" && clause.Lead == "" &&
		grammar.GetFirstToken(clause.Subject).IsCapitalized() && isIdentifying && len(grammar.ListStems(attribute)) >= minAttributeStemCount
}
