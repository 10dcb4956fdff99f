package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

// askForHeading asks what the lesson says under the current heading.
func (reader *extractor) askForHeading() string {
	const minStandaloneStemCount = 2
	heading, parent := grammar.RemoveAsides(reader.section.Heading), reader.section.ParentHeading
	if strings.HasSuffix(heading, "?") {
		return heading
	}
	question := "que faut-il retenir sur " + reader.formatTopic(heading) + " ?"
	if parent == "" {
		parent = reader.titleTopic
	}
	if len(grammar.ListStems(heading)) >= minStandaloneStemCount || parent == "" || strings.HasSuffix(parent, "?") ||
		grammar.Mentions(heading, parent) {
		return grammar.Capitalize(question)
	}
	return parent + " : " + question
}

var (
	definitionQuestionPattern = regexp.MustCompile(`^Qu'est[- ]ce qu(?:e |')(.+?) ?\?$`)
	theoremPattern            = regexp.MustCompile(`^(?i)(?:l[ea] )?((?:théorème|loi|principe|réciproque|propriété|règle|relation) d.+)$`)
)

// addHeadingFact pairs a short heading with the text under it, unless the facts of that text already name the heading.
func (reader *extractor) addHeadingFact(facts []Fact) []Fact {
	section := reader.section
	term := definitionQuestionPattern.ReplaceAllString(grammar.RemoveAsides(section.Heading), "$1")
	sentences := reader.listOpeningSentences()
	const minPreciseHeadingWordCount = 4
	isStale := section.IsContinuation && section.Rubric != outline.DefinitionRubric &&
		(!reader.isQuantitative || grammar.CountWords(term) < minPreciseHeadingWordCount)
	if len(sentences) == 0 || !isTerm(term) || reader.language != "" && !grammar.HasFiniteVerb(sentences[0]) || isStale ||
		slices.ContainsFunc(facts, func(existing Fact) bool {
			return existing.Source == sentences[0] && isSufficientUnderHeading(existing, term)
		}) {
		return facts
	}
	if reader.isUnrelatedToHeading(sentences[0]) || !reader.isQuantitative && (!reader.namesNotion(term) || grammar.MayReferBack(grammar.RemoveConnectors(sentences[0]))) {
		return facts
	}
	found, isFound := reader.readHeading(term, grammar.TrimPunctuation(grammar.RemoveConnectors(sentences[0])))
	if !isFound || found.Kind == Definition && reader.isNextListItem(term, sentences[0]) {
		return facts
	}
	found.Source = sentences[0]
	if len(sentences) > 1 && reader.isLessonStatement(sentences[1]) &&
		(found.Kind == Note && grammar.IsSelfContained(sentences[1]) && strings.HasSuffix(sentences[1], ".") || isContinuation(sentences[1])) {
		found = withDetail(found, sentences[1])
	}
	if found.Priority > ReservePriority {
		facts = demoteFactsFrom(facts, found.Source)
	}
	return append([]Fact{found}, facts...)
}

// namesNotion tells a heading that is a term or a name from one that sums up its part: "Les difficultés du royaume".
func (reader *extractor) namesNotion(heading string) bool {
	const maxUnlistedWordCount = 3
	_, isListed := reader.glossary.FindTerm(heading)
	_, isPerson := matchSubjectPerson(heading)
	_, core := grammar.SplitArticle(heading)
	return isListed || isPerson || acronymPattern.MatchString(heading) || eventNouns[grammar.GetHeadNoun(heading)] && digitPattern.MatchString(heading) ||
		reader.section.Rubric == outline.DefinitionRubric ||
		grammar.CountWords(core) <= maxUnlistedWordCount && reader.isDefinable(heading) && !isClassroomLabel(heading)
}

// isNextListItem reports two lines of a list without bullets, the first of which only looks like a heading.
func (reader *extractor) isNextListItem(heading, line string) bool {
	listed, _ := reader.glossary.FindTerm(heading)
	isFragment := line == grammar.TrimPunctuation(line) && !grammar.HasFiniteVerb(line)
	return isFragment && !reader.isQuantitative && reader.section.Rubric != outline.DefinitionRubric && countMatches(listed, line) < minMatchCount
}

// isUnrelatedToHeading reports a line that has a label or a date of its own, or that is a calculation.
func (reader *extractor) isUnrelatedToHeading(line string) bool {
	label, _, hasColon := grammar.CutAtColon(line)
	isLabelled := !reader.isQuantitative && (entrySeparatorPattern.MatchString(line) || hasColon && isTerm(label) && isClassroomLabel(label)) && !operatorPattern.MatchString(line) &&
		grammar.GetFirstToken(line).IsWord()
	dates := grammar.FindDates(line)
	isDated := len(dates) > 0 && dates[0].Start == 0 && strings.Contains(line, " : ")
	return isLabelled || isDated || !reader.isQuantitative && strings.Count(line, "=") > 1
}

// listOpeningSentences returns the first paragraph of the section. A sentence that opens a list ends with the list.
func (reader *extractor) listOpeningSentences() []string {
	blocks := reader.section.Blocks
	if len(blocks) == 0 {
		return nil
	}
	sentences := grammar.SplitSentences(blocks[0].Paragraph)
	if len(sentences) == 0 || !reader.isLessonStatement(sentences[0]) {
		return nil
	}
	if strings.HasSuffix(sentences[0], ":") && reader.section.Rubric != outline.DefinitionRubric {
		return nil
	}
	return sentences
}

// isSufficientUnderHeading reports whether existing, made from the first sentence under the
// heading term, is a better card than the heading would give.
func isSufficientUnderHeading(existing Fact, term string) bool {
	const maxOwnLabelWordCount = 3
	isEntry := existing.Kind == Definition || existing.Kind == Note
	hasOwnLabel := isEntry && grammar.CountWords(existing.Term) <= maxOwnLabelWordCount &&
		!strings.ContainsAny(existing.Source[:1], `"«`)
	return existing.Priority >= HighPriority && grammar.Mentions(existing.Question, term) ||
		hasOwnLabel && !strings.Contains(existing.Source, " = ") ||
		existing.Kind == Enumeration || existing.Kind == Property && existing.GapSentence == ""
}

func (reader *extractor) readHeading(term, sentence string) (Fact, bool) {
	section := reader.section
	if match := theoremPattern.FindStringSubmatch(term); match != nil && !strings.ContainsAny(term, "0123456789") &&
		(reader.isQuantitative || section.Rubric == outline.PropertyRubric) {
		name := lowerFirstWord(match[1])
		article := grammar.Agreement{Gender: grammar.GuessGender(grammar.GetHeadNoun(name))}.Inflect("le", "la")
		return Fact{Kind: Property, Term: term, Question: "Que dit " + grammar.PrependWord(article, name) + " ?", Answer: sentence, Priority: TopPriority}, true
	}
	_, isClause := grammar.ParseClause(sentence)
	isFragment := !isClause || !grammar.GetFirstToken(sentence).IsDeterminer() &&
		grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(sentence))
	isBox := section.ParentHeading != "" || section.Rubric == outline.DefinitionRubric
	startsWithNoun := grammar.GetFirstToken(sentence).IsContentWord() || strings.HasPrefix(sentence, "Un")
	isGloss := isFragment && startsWithNoun && (isBox || reader.isShortSection() || !strings.Contains(sentence, " qui ")) &&
		!grammar.HasFiniteVerb(cutAtRelativeClause(sentence))
	isSummary := reader.isShortSection() && (isBox || reader.isQuantitative || opensWith(sentence, term))
	// Under a term alone, a sentence that opens with a pronoun is about that term.
	listed, _ := reader.glossary.FindTerm(term)
	if listed.IsKey() && isClause && headingReferencePattern.MatchString(sentence) && (!strings.HasPrefix(sentence, "Il ") || isContinuation(sentence)) {
		return Fact{Kind: Note, Term: term, Answer: sentence, Question: reader.askForNote(term), Priority: MediumPriority}, grammar.IsWellFormed(sentence)
	}
	if !isGloss && !isSummary && !presentativePattern.MatchString(sentence) {
		found := Fact{Kind: Note, Term: term, Answer: sentence, Question: reader.askForHeading(), Priority: ReservePriority}
		return found, opensWith(sentence, term) && grammar.IsSelfContained(sentence) && grammar.IsWellFormed(sentence) &&
			!judgementPattern.MatchString(term) && !isClassroomLabel(term)
	}
	if isFragment && !strings.HasPrefix(sentence, `"`) || strings.HasPrefix(sentence, `"`) && !strings.HasSuffix(sentence, `"`) ||
		presentativePattern.MatchString(sentence) || section.Rubric == outline.DefinitionRubric &&
		!grammar.SharesStem(term, sentence) {
		if found, isFound := reader.readDescription(term, sentence, false); isFound &&
			grammar.CountWords(sentence) >= minMeaningWordCount &&
			(found.Kind != Note || strings.HasPrefix(found.Question, "Qui ")) {
			return found, true
		}
	}
	found := Fact{Kind: Note, Term: term, Answer: sentence, Question: reader.askForHeading(), Priority: HighPriority}
	const minSummaryWordCount = 5
	isSubstantial := isClause || grammar.CountWords(sentence) >= minSummaryWordCount || strings.Contains(sentence, ", ")
	return found, isSubstantial && (reader.isQuantitative || grammar.IsWellFormed(sentence)) && grammar.IsSelfContained(term+" est "+cutAtClause(sentence)) && !reader.isWorkedExample(sentence) &&
		!judgementPattern.MatchString(term)
}

var headingReferencePattern = regexp.MustCompile(`^(?:Ils?|Elles?|Cet|Cette|Ces) |^Ce [^qs]`)

// judgementPattern matches a heading or a label such as "Un royaume en crise", which sums up a part rather than naming a notion.
var judgementPattern = regexp.MustCompile(`^(?i:une?|des?) `)

// isShortSection reports whether two sentences are a fair answer to "what does the section say?".
func (reader *extractor) isShortSection() bool {
	const maxSentenceCount = 3
	return len(grammar.SplitSentences(reader.section.Blocks[0].Paragraph)) <= maxSentenceCount &&
		(len(reader.section.Blocks) == 1 || reader.section.ParentHeading != "" || reader.isQuantitative)
}

func opensWith(sentence, term string) bool {
	clause, isClause := grammar.ParseClause(sentence)
	return isClause && grammar.Mentions(clause.Subject, term)
}

// demoteFactsFrom keeps the facts made from source for the quiz, since another card now covers source.
func demoteFactsFrom(facts []Fact, source string) []Fact {
	for index := range facts {
		if facts[index].Source == source {
			facts[index].Priority = QuizOnlyPriority
		}
	}
	return facts
}
