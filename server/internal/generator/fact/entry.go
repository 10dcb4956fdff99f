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
		if topic := getContextTopic(reader.section.Heading); topicHeadingPattern.MatchString(topic) && !grammar.SharesStem(found.Term, topic) {
			found.Context = topic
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
	content = grammar.TrimPunctuation(referencePattern.ReplaceAllString(content, ""))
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
	}
	if !isTerm(term) && !dayPattern.MatchString(term) || len(content) < minContentLength ||
		strings.Contains(label+content, " ?") || strings.HasPrefix(content, "(") ||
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
	} else if term != label {
		found = withDetail(found, grammar.Capitalize(label))
	}
	return found, isFound
}

var dayPattern = regexp.MustCompile(`^\d{1,2} \pL+$`)

// listPattern matches a content that opens with one word and a comma, or that is three short items.
var listPattern = regexp.MustCompile(`^\S+, |^(?:(?:[^ ,]+ ){0,3}[^ ,]+, ){2,}(?:[^ ,]+ ?){1,4}$`)

// labelReferencePattern matches a demonstrative that stands for the label: "La SA : créée en 1921, cette milice…".
var labelReferencePattern = regexp.MustCompile(`^([^,]+, )(?:ce|cet|cette|ces) `)

// pluralPattern matches a noun that is plural or collective.
var pluralPattern = regexp.MustCompile(`[sx]$|^(?:ensemble|groupe)$`)

// authorSensePattern captures an author, then the meaning that the author gives a term.
var authorSensePattern = regexp.MustCompile(`^(?i:chez|selon|pour) ([^,]+), (.+)$`)

// readDescription returns a definition when content defines term, and a note otherwise.
func (reader *extractor) readDescription(term, content string, isGlossary bool) (Fact, bool) {
	if match := authorSensePattern.FindStringSubmatch(content); match != nil && !grammar.HasMainVerb(match[2]) {
		if _, isPerson := matchSubjectPerson(match[1]); isPerson {
			found := reader.newDefinition(term, match[2])
			found.Context = formatViewContext(match[1])
			return found, true
		}
	}
	meaning := presentativePattern.ReplaceAllString(content, "")
	first, head := grammar.GetFirstToken(meaning), grammar.GetHeadNoun(meaning)
	clause, isClause := grammar.ParseClause(meaning)
	termHead := grammar.GetHeadNoun(term)
	isAnnounced := isGlossary || reader.section.Rubric == outline.DefinitionRubric
	if isClause && grammar.Mentions(clause.Subject, term) && !clause.IsNegative() &&
		(clause.HasCopula() || clause.Verb == "désigne") && isAnnounced {
		term, meaning, isClause = clause.Subject, clause.Complement, false
	}
	// "Les régions viticoles : agriculture spécialisée" describes its label, and does not say what it is.
	isDescription := strings.HasPrefix(term, "Les ") && !pluralPattern.MatchString(head) || superlativePattern.MatchString(term)
	isGenericLabel := isDescription || grammar.CountWords(term) <= 2 && !technicalCompoundPattern.MatchString(term) &&
		(grammar.VagueNouns.HasNoun(termHead) || grammar.EvaluationNouns.HasNoun(termHead) || attributeLabels.HasNoun(termHead))
	isList := listPattern.MatchString(grammar.RemoveAsides(meaning))
	// A sentence that repeats its label comments on it.
	isComment := grammar.Mentions(meaning, term) && head != termHead && grammar.HasFiniteVerb(meaning)
	isClause = isClause || first.IsDeterminer() && (isComment || grammar.HasMainVerb(meaning))
	isNominal := strings.HasPrefix(meaning, "ce qu") && !isClause || !first.IsPreposition() && !isClause && !isList &&
		(grammar.CategoryNouns.HasNoun(head) || grammar.PersonNouns.HasNoun(head)) ||
		!isClause && !isList && isDictionaryStyle(term, meaning) || grammar.IsInfinitive(first) && abstractNounPattern.MatchString(termHead)
	switch {
	case !grammar.IsSelfContained("La chose est "+cutAtClause(labelReferencePattern.ReplaceAllString(meaning, "${1}la "))) && !isAnnounced, len(grammar.ListStems(meaning)) == 0:
		return Fact{}, false
	case isClassroomLabel(term) && !isGlossary, isNestedAdjective(term) && !isAnnounced:
		return Fact{}, false
	case isAnnounced && !isClause || !isGenericLabel && grammar.CountWords(meaning) > 1 &&
		(isNominal || meaning != content || isAnnounced):
		return reader.newDefinition(term, meaning), true
	case isClause && grammar.Mentions(content, term), reader.isWorkedExample(content):
		return Fact{}, false
	}
	return reader.readNote(term, content)
}

var adjectivePattern = regexp.MustCompile(`^\p{Ll}+(?:ique|aire|ant|al|el|if|eux|é|ixe)$`)

// isNestedAdjective reports a label such as "circulant", which completes the noun of a list whose nesting is lost.
func isNestedAdjective(label string) bool {
	return adjectivePattern.MatchString(label) && !grammar.CategoryNouns[label] && !strings.HasSuffix(label, "té")
}

// aspectNouns are vague, yet name what a lesson's heading makes precise: "Causes", "Bilan".
var aspectNouns = grammar.NewWordSet("cause conséquence rôle but objectif bilan origine effet résultat")

// isClassroomLabel reports a label that organises the page rather than names a notion: "Leçon principale".
func isClassroomLabel(label string) bool {
	head := grammar.GetHeadNoun(label)
	return grammar.VagueNouns.HasNoun(head) && !aspectNouns.HasNoun(head) && !grammar.CategoryNouns.HasNoun(head)
}

// isDictionaryStyle reports a short term and a meaning that is one described noun: "Tranchée : fossé creusé dans le sol".
func isDictionaryStyle(term, meaning string) bool {
	const maxDictionaryTermWordCount, minOpeningWordCount = 3, 5
	opening := cutAtClause(strings.Split(meaning, ", ")[0])
	first := grammar.GetFirstToken(meaning)
	isBareNoun := first.IsContentWord() && !first.IsNumber() && !grammar.IsParticiple(first) && !grammar.IsVerbForm(first) &&
		!grammar.IsInfinitive(first)
	article, core := grammar.SplitArticle(term)
	isName := article != "" && grammar.GetFirstToken(core).IsCapitalized()
	return isBareNoun && !isName && grammar.CountWords(term) <= maxDictionaryTermWordCount &&
		grammar.CountWords(opening) >= minOpeningWordCount &&
		!grammar.HasFiniteVerb(cutAtRelativeClause(opening))
}

// documentLabels describe a document seen in class.
var documentLabels = grammar.NewWordSet("nature auteur titre date destinataire réalisateur")

// attributeLabels name an aspect of the subject under discussion rather than a notion.
var attributeLabels = grammar.NewWordSet(`durée date lieu titre nature fonction rôle caractéristique avantage limite
	religion population localisation capitale superficie acteur bilan devise structure emploi utilisation formation`)
