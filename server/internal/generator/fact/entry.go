package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

var (
	entrySeparatorPattern = regexp.MustCompile(`^([^:=→]{2,60}?) (?:=|→|=>|->|-) (.+)$`)
	presentativePattern   = regexp.MustCompile(`^(?i:c'est |ce sont |il s'agit (?:de |d')|cela correspond à |cela désigne |désigne )`)
	alternativesPattern   = regexp.MustCompile(`,? ou .*|, qui .*`)
)

// extractEntry reads a paragraph that opens with "terme : sens" or "date : événement". It returns
// how many of the sentences the entry uses, which is 0 when the paragraph is no entry.
func (reader *extractor) extractEntry(sentences []string) (found Fact, sentenceCount int) {
	if len(sentences) == 0 {
		return Fact{}, 0
	}
	label, content, isFound := grammar.CutAtColon(sentences[0])
	if match := entrySeparatorPattern.FindStringSubmatch(sentences[0]); !isFound && match != nil && !operatorPattern.MatchString(match[2]) {
		label, content, isFound = match[1], match[2], !reader.isQuantitative
	}
	if !isFound || !reader.isLessonStatement(sentences[0]) && !strings.Contains(content, "«") {
		return Fact{}, 0
	}
	if found, isFound = reader.readEntry(label, content, false); !isFound {
		return Fact{}, 0
	}
	found.Source = sentences[0]
	if len(sentences) > 1 && continuationPattern.MatchString(sentences[1]) {
		found = withDetail(found, sentences[1])
	}
	return found, 1
}

// readEntry interprets a label and its content. isGlossary says that the content is a meaning.
func (reader *extractor) readEntry(label, content string, isGlossary bool) (Fact, bool) {
	content = grammar.TrimPunctuation(referencePattern.ReplaceAllString(content, ""))
	if date, isDate := grammar.ParseDate(label); isDate && content != "" {
		event, comment, _ := grammar.CutAtColon(grammar.SplitSentences(content)[0])
		found := reader.newLabelledEvent(grammar.TrimPunctuation(event), date)
		if comment != "" {
			found = withDetail(found, grammar.FormatSentence(comment))
		}
		return found, grammar.IsSelfContained(event)
	}
	term := strings.TrimSpace(grammar.RemoveAsides(label))
	if !isTerm(term) || strings.Contains(term, " ou ") && grammar.CountWords(term) > 4 {
		term = alternativesPattern.ReplaceAllString(term, "")
	}
	if !isTerm(term) && !dayPattern.MatchString(term) || content == "" || strings.HasSuffix(content, "?") {
		return Fact{}, false
	}
	if date, isDate := grammar.ParseDate(grammar.RemoveAsides(content)); isDate {
		found := reader.newLabelledEvent(term, date)
		if date.Start == 0 && len(content) > date.End+1 {
			found = withDetail(found, label+" : "+content)
		}
		return found, true
	}
	found, isFound := reader.readDescription(term, content, isGlossary)
	if term != label && found.Detail == "" {
		found = withDetail(found, grammar.Capitalize(label))
	}
	return found, isFound
}

var dayPattern = regexp.MustCompile(`^\d{1,2} \pL+$`)

// readDescription returns a definition when content defines term, and a note otherwise.
func (reader *extractor) readDescription(term, content string, isGlossary bool) (Fact, bool) {
	meaning := presentativePattern.ReplaceAllString(content, "")
	first, head := grammar.GetFirstToken(meaning), grammar.GetHeadNoun(meaning)
	clause, isClause := grammar.ParseClause(meaning)
	termHead := grammar.GetHeadNoun(term)
	isAnnounced := isGlossary || reader.section.Rubric == outline.DefinitionRubric
	isGenericLabel := grammar.CountWords(term) <= 2 && (grammar.VagueNouns.HasNoun(termHead) || grammar.EvaluationNouns.HasNoun(termHead) || attributeLabels.HasNoun(termHead))
	isNominal := !first.IsPreposition() && (!isClause || !first.IsDeterminer()) && (grammar.CategoryNouns.HasNoun(head) || grammar.PersonNouns[head])
	isDescribed := isClause && grammar.Mentions(clause.Subject, term) && definingVerbPattern.MatchString(clause.GetPredicate())
	switch {
	case !grammar.IsSelfContained("La chose est "+cutAtClause(meaning)) && !isAnnounced, len(grammar.ListStems(meaning)) == 0:
		return Fact{}, false
	case isAnnounced && !isClause || isDescribed || !isGenericLabel && grammar.CountWords(meaning) > 1 && (isNominal || meaning != content || isAnnounced):
		return reader.newDefinition(term, meaning), true
	case isClause && grammar.Mentions(content, term), reader.isWorkedExample(content):
		return Fact{}, false
	}
	found := Fact{Kind: Note, Term: term, Answer: content, Question: reader.askForNote(term), Priority: MediumPriority}
	if _, isPerson := matchSubjectPerson(term); isPerson {
		found.Question, found.Priority = "Que faut-il retenir sur "+term+" ?", HighPriority
	}
	return found, grammar.CountWords(content) > 1 || reader.section.Rubric != outline.PlainRubric
}

// attributeLabels name an aspect of the subject under discussion rather than a notion.
var attributeLabels = grammar.NewWordSet(`durée date lieu titre nature fonction rôle caractéristique avantage limite
	religion population localisation capitale superficie acteur bilan devise structure emploi utilisation formation`)

// askForNote asks what the lesson says under a label that needs its heading to be understood.
func (reader *extractor) askForNote(label string) string {
	return reader.addContext("que faut-il retenir sur " + reader.formatTopic(label) + " ?")
}

// formatTopic writes a label so that it can follow a preposition.
func (reader *extractor) formatTopic(label string) string {
	if topic, hasArticle := reader.vocabulary.addArticle(label); hasArticle {
		return topic
	}
	return grammar.Quote(label)
}
