package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	// numberingPattern matches the opening of a title such as "Chapitre 4 : le chômage".
	numberingPattern = regexp.MustCompile(`^(?i:chapitre|leçon|séquence|séance|thème|partie) [\dIVX]+(?: [-:] |$)`)
	// subtitlePattern matches what a title or a heading adds after its subject.
	subtitlePattern = regexp.MustCompile(` (?:[-:] |\().*`)
)

// getContextTopic returns the subject of a heading or a title, or "" when it is long or names none.
func getContextTopic(heading string) string {
	const maxContextWordCount = 10
	topic := subtitlePattern.ReplaceAllString(numberingPattern.ReplaceAllString(heading, ""), "")
	first := grammar.GetFirstToken(topic)
	if !first.IsWord() || first.IsSubordinator() || strings.Contains(topic, "?") || strings.Contains(topic, "xemple") ||
		grammar.CountWords(topic) > maxContextWordCount {
		return ""
	}
	return grammar.Capitalize(topic)
}

// addContext prefixes a question with the heading that it depends on, or else with the title.
func (reader *extractor) addContext(question string) string {
	topic := cmp.Or(getContextTopic(reader.section.Heading), getContextTopic(reader.title))
	if topic == "" || grammar.Mentions(question, topic) {
		return grammar.Capitalize(question)
	}
	return topic + " : " + question
}

// sentenceKinds are the facts whose question is a sentence of the lesson, reworded.
var sentenceKinds = []Kind{Event, Actor, Cause, Relation, Enumeration, Figure, Gap}

// assignContexts gives its heading, or else the title, to each question that names nothing in particular.
func (reader *extractor) assignContexts(facts []Fact) []Fact {
	for index, current := range facts {
		if current.Context != "" || !slices.Contains(sentenceKinds, current.Kind) || reader.isAnchored(current) {
			continue
		}
		facts[index].Context = reader.chooseContext(current)
	}
	return facts
}

// topicHeadingPattern matches a heading that names its subject, unlike "Un pouvoir sans partage" or a glossary word.
var topicHeadingPattern = regexp.MustCompile(`^L(?:[ea]s? |')|^\S+ .*\p{Lu}`)

// chooseContext returns "" when the question already says what the heading or the title would.
func (reader *extractor) chooseContext(current Fact) string {
	topics := []string{getContextTopic(reader.title)}
	if heading := getContextTopic(current.Heading); topicHeadingPattern.MatchString(heading) || grammar.SharesStem(heading, reader.title) {
		topics = slices.Insert(topics, 0, heading)
	}
	for _, topic := range topics {
		if sharedCount, stemCount := grammar.CountSharedStems(topic, current.Question); 2*sharedCount >= stemCount {
			return ""
		}
		if !grammar.SharesStem(current.Answer, topic) {
			return topic
		}
	}
	return ""
}

// anchorPattern matches a name, a year or a naming inside a question, or the context that addContext gave it.
var anchorPattern = regexp.MustCompile(`[\pL,][ ']\p{Lu}|\d{4}|^[^«]+ : \p{Ll}|^(?:De|À) qui | appel`)

// commonNamePattern matches the names that are in every lesson.
var commonNamePattern = regexp.MustCompile(`France|Français|Europe|États?[ ?]`)

// isAnchored reports whether a question names something that sets it apart from those of other lessons.
func (reader *extractor) isAnchored(current Fact) bool {
	const minSelfExplanatoryStemCount = 8
	isNamedEvent := current.Kind == Event && current.GapSentence == "" && !grammar.HasFiniteVerb(current.Term)
	if isNamedEvent || anchorPattern.MatchString(commonNamePattern.ReplaceAllString(current.Question, "")) || len(grammar.ListStems(cmp.Or(current.GapSentence, current.Question))) >= minSelfExplanatoryStemCount {
		return true
	}
	return slices.ContainsFunc(grammar.FindNounPhrases(current.Question), func(phrase grammar.NounPhrase) bool {
		usage := reader.vocabulary.getUsage(phrase)
		return usage.isDefined || doctrinePattern.MatchString(phrase.Core) || usage.isNotion() && usage.occurrenceCount > 1 && current.Kind != Actor
	})
}

// PrependContext returns question, which asks for the fact, after the fact's Context.
func (current Fact) PrependContext(question string) string {
	switch {
	case current.Context == "":
		return question
	case strings.HasPrefix(question, CompletionVerb), strings.Contains(question, ". "), strings.Contains(question, "? "):
		return current.Context + ". " + question
	}
	return current.Context + " : " + lowerFirstWord(question)
}

// maxViewSentenceCount is how many sentences after a philosopher's name still report that philosopher's view.
const maxViewSentenceCount = 2

// otherViewPattern matches a sentence that turns to a school of thought.
var otherViewPattern = regexp.MustCompile(`^(?:Pour|Selon|Chez) les |^L(?:e |')\pL+isme `)

// viewTracker follows, along a paragraph, whose view its sentences report.
type viewTracker struct {
	author         string
	remainingCount int
}

// attribute names the author in the Context of facts, which come from current, when they state a view as a truth.
func (tracker *viewTracker) attribute(current statement, facts []Fact) {
	if len(grammar.FindPeople(current.text)) > 0 {
		*tracker = viewTracker{}
		if person, isFound := findSolePerson(current); isFound && person.Field == grammar.PhilosopherField {
			*tracker = viewTracker{author: person.Name, remainingCount: maxViewSentenceCount}
		}
		return
	}
	if otherViewPattern.MatchString(current.text) {
		*tracker = viewTracker{}
	}
	if tracker.remainingCount == 0 {
		return
	}
	tracker.remainingCount--
	for index := range facts {
		facts[index].Context = formatViewContext(tracker.author)
	}
}

func formatViewContext(author string) string {
	return "La pensée " + grammar.PrependWord("de", author)
}
