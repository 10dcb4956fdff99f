package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

// askForHeading asks what the lesson says under the current heading.
func (reader *extractor) askForHeading() string {
	const minStandaloneStemCount = 2
	heading, parent := grammar.RemoveAsides(reader.section.Heading), reader.section.ParentHeading
	question := "que faut-il retenir sur " + reader.formatTopic(heading) + " ?"
	if parent == "" {
		parent = reader.title
	}
	if len(grammar.ListStems(heading)) >= minStandaloneStemCount || parent == "" || strings.HasSuffix(parent, "?") || grammar.Mentions(heading, parent) {
		return grammar.Capitalize(question)
	}
	return parent + " : " + question
}

var (
	definitionQuestionPattern = regexp.MustCompile(`^Qu'est-ce qu(?:e |')(.+?) ?\?$`)
	theoremPattern            = regexp.MustCompile(`^(?i)(?:l[ea] )?((?:théorème|loi|principe|réciproque|propriété|règle|relation) d.+)$`)
)

// addHeadingFact pairs a short heading with the text under it, unless the facts of that text already name the heading.
func (reader *extractor) addHeadingFact(facts []Fact) []Fact {
	section := reader.section
	term := definitionQuestionPattern.ReplaceAllString(grammar.RemoveAsides(section.Heading), "$1")
	if len(section.Blocks) == 0 || section.Blocks[0].Paragraph == "" || !isTerm(term) || reader.language != "" {
		return facts
	}
	sentences := grammar.SplitSentences(section.Blocks[0].Paragraph)
	if len(sentences) == 0 || strings.HasSuffix(sentences[0], ":") || !reader.isLessonStatement(sentences[0]) {
		return facts
	}
	for _, existing := range facts {
		if existing.Kind == Definition && existing.Source == sentences[0] {
			return facts
		}
	}
	found, isFound := reader.readHeading(term, grammar.TrimPunctuation(sentences[0]))
	if !isFound {
		return facts
	}
	found.Source = sentences[0]
	if len(sentences) > 1 && reader.isLessonStatement(sentences[1]) && found.Kind == Note {
		found = withDetail(found, sentences[1])
	}
	return append([]Fact{found}, demoteFactsFrom(facts, found.Source)...)
}

func (reader *extractor) readHeading(term, sentence string) (Fact, bool) {
	section := reader.section
	if match := theoremPattern.FindStringSubmatch(term); match != nil && !strings.ContainsAny(term, "0123456789") && (reader.isQuantitative || section.Rubric == outline.PropertyRubric) {
		name := lowerFirstWord(match[1])
		article := grammar.Agreement{Gender: grammar.GuessGender(grammar.GetHeadNoun(name))}.Inflect("le", "la")
		return Fact{Kind: Property, Term: term, Question: "Que dit " + grammar.PrependWord(article, name) + " ?", Answer: sentence, Priority: TopPriority}, true
	}
	_, isClause := grammar.ParseClause(sentence)
	isFragment := !isClause || !grammar.GetFirstToken(sentence).IsDeterminer() && grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(sentence))
	isBox := section.ParentHeading != "" || section.Rubric == outline.DefinitionRubric
	startsWithNoun := grammar.GetFirstToken(sentence).IsContentWord()
	if !isBox && !presentativePattern.MatchString(sentence) && (!isFragment || !startsWithNoun || grammar.HasFiniteVerb(cutAtRelativeClause(sentence))) {
		return Fact{}, false
	}
	if isFragment || presentativePattern.MatchString(sentence) || section.Rubric == outline.DefinitionRubric && !grammar.SharesStem(term, sentence) {
		if found, isFound := reader.readDescription(term, sentence, false); isFound && found.Kind != Note || strings.HasPrefix(found.Question, "Qui ") {
			return found, true
		}
	}
	found := Fact{Kind: Note, Term: term, Answer: sentence, Question: reader.askForHeading(), Priority: HighPriority}
	return found, grammar.IsSelfContained(term+" est "+sentence) && !reader.isWorkedExample(sentence) && grammar.CountWords(sentence) >= minMeaningWordCount
}

// demoteFactsFrom keeps the gaps made from source for the quiz, since another card now covers source.
func demoteFactsFrom(facts []Fact, source string) []Fact {
	for index := range facts {
		if facts[index].Source == source && facts[index].Priority < TopPriority {
			facts[index].Priority = QuizOnlyPriority
		}
	}
	return facts
}
