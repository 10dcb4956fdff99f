package fact

import (
	"regexp"
	"strings"
	"unicode"

	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

var (
	entrySeparatorPattern    = regexp.MustCompile(`^([^:=→]{2,60}?) (?:=|→|=>|->|-) (.+)$`)
	presentativePattern      = regexp.MustCompile(`^(?i:c'est |ce sont |il s'agit (?:de |d')?|cela correspond à |cela désigne |désigne )`)
	commentSeparatorReplacer = strings.NewReplacer(" → ", " : ", " => ", " : ", " -> ", " : ", " ; ", " : ")
	synonymsPattern          = regexp.MustCompile(`^,? \(?ou (\pL{4}.*?)(?:\)|, qui .*)?$`)
	alternativesPattern      = regexp.MustCompile(`,? ou .*|, qui .*`)
)

// extractEntry reads a paragraph that opens with "terme : sens" or "date : événement". It returns
// how many of the sentences the entry uses, which is 0 when the paragraph is no entry.
func (reader *extractor) extractEntry(sentences []string) (found Fact, sentenceCount int) {
	if len(sentences) == 0 {
		return Fact{}, 0
	}
	label, content, isFound := grammar.CutAtColon(sentences[0])
	if match := entrySeparatorPattern.FindStringSubmatch(sentences[0]); match != nil &&
		(!isFound || grammar.CountWords(label) > maxTermWordCount) && !operatorPattern.MatchString(match[2]) {
		label, content, isFound = match[1], match[2], !reader.isQuantitative && !isDialogueTurn(match[1], match[2])
	}
	if !isFound || !reader.isLessonStatement(sentences[0]) && !strings.Contains(content, "«") {
		return Fact{}, 0
	}
	if found, isFound = reader.readEntry(label, content, false); !isFound {
		return Fact{}, 0
	}
	found.Source = sentences[0]
	// In "La campagne : le territoire autour de la cité", the meaning only holds under its heading.
	if article, core := grammar.SplitArticle(label); article != "" && grammar.CountWords(core) == 1 && found.Kind == Definition &&
		reader.section.Rubric == outline.PlainRubric {
		if topic := reader.getHeadingTopic(reader.section.Heading); topic != "" && !grammar.SharesStem(found.Term, topic) {
			found.Context = topic + " :"
		}
	}
	if len(sentences) > 1 && found.Detail == "" && isContinuation(sentences[1]) {
		found = withDetail(found, sentences[1])
	}
	return found, 1
}

// isDialogueTurn reports whether content, after a dash, is what the person named by label says.
func isDialogueTurn(label, content string) bool {
	_, isPerson := matchSubjectPerson(label)
	return isPerson && grammar.HasMainVerb(content)
}

// readEntry interprets a label and its content. isGlossary says that the content is a meaning.
func (reader *extractor) readEntry(label, content string, isGlossary bool) (Fact, bool) {
	content = grammar.TrimPunctuation(removeReferences(content))
	if !reader.isQuantitative && (grammar.HasShorthand(content) || len(content) > maxCardLength) {
		content = examplesPattern.ReplaceAllString(content, "")
	}
	if date, isDate := grammar.ParseDate(label); isDate && content != "" {
		event, comment, _ := grammar.CutAtColon(commentSeparatorReplacer.Replace(grammar.SplitSentences(content)[0]))
		found := reader.newLabelledEvent(grammar.TrimPunctuation(event), date)
		if comment != "" {
			found = withDetail(found, grammar.FormatSentence(comment))
		}
		return found, strings.ContainsFunc(event, unicode.IsLetter) && grammar.IsSelfContained(event) && !strings.Contains(grammar.RemoveAsides(event), "=")
	}
	const minContentLength, maxMetadataWordCount = 3, 5
	term := strings.TrimSpace(grammar.RemoveAsides(label))
	if !isTerm(term) || strings.Contains(term, " ou ") && grammar.CountWords(term) > 4 {
		term = alternativesPattern.ReplaceAllString(term, "")
		if !reader.isQuantitative && strings.Contains(label, ", qui ") {
			return Fact{}, false // The label is the start of a sentence.
		}
	}
	if !isTerm(term) && !dayPattern.MatchString(term) || len(content) < minContentLength ||
		strings.Contains(label+content, " ?") || grammar.IsSentence(term) || strings.HasPrefix(content, "(") ||
		documentLabels[strings.ToLower(term)] && !isGlossary && grammar.CountWords(content) <= maxMetadataWordCount {
		return Fact{}, false
	}
	if date, isDate := grammar.ParseDate(grammar.RemoveAsides(content)); isDate {
		found := reader.newLabelledEvent(term, date)
		if attributeLabels.HasNoun(strings.ToLower(term)) {
			found.Term, found.Question = "", reader.askForNote(term)
		}
		if date.Start == 0 && len(content) > date.End+1 {
			found = withDetail(found, label+" : "+content)
		}
		return found, true
	}
	found, isFound := reader.readDescription(term, content, isGlossary)
	if match := synonymsPattern.FindStringSubmatch(strings.TrimPrefix(label, term)); match != nil && found.Kind == Definition {
		found = withDetail(found, formatSynonyms(match[1]))
	} else if term != label && !grammar.HasShorthand(label) {
		found = withDetail(found, grammar.Capitalize(label))
	}
	return found, isFound
}

var dayPattern = regexp.MustCompile(`^\d{1,2} \pL+$`)

// documentLabels describe a document seen in class.
var documentLabels = grammar.NewWordSet("nature auteur titre date destinataire réalisateur")

// attributeLabels name an aspect of the subject under discussion rather than a notion.
var attributeLabels = grammar.NewWordSet(`durée date lieu titre nature fonction rôle caractéristique avantage limite
	religion population localisation capitale superficie acteur bilan devise structure emploi utilisation formation`)
