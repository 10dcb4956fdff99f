package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var (
	// titleOpeningPattern matches the words before the subject of a title: "Chapitre 4 :", "Bilan sur".
	titleOpeningPattern    = regexp.MustCompile(`^(?i:(?:chapitre|leçon|séquence|séance|thème|partie|fiche|cours)(?: de \pL+| n°)? ?[\dIVX]*(?: [-:] |$)|(?:bilan|ce que je retiens|l'essentiel|cours|fiche) sur )`)
	definiteOpeningPattern = regexp.MustCompile(`^L(?:[ea]s? |')`)
	// subtitlePattern matches what a title or a heading adds after its subject.
	subtitlePattern = regexp.MustCompile(`(?: [-:] | \(|, une? ).*`)
)

// getContextTopic returns the subject of a heading or a title, or "" when it is long or names none.
// That of a question is its first term: "La liberté" for "La liberté est-elle une illusion ?".
func (reader *extractor) getContextTopic(heading string) string {
	const maxContextWordCount = 9
	topic := subtitlePattern.ReplaceAllString(titleOpeningPattern.ReplaceAllString(heading, ""), "")
	if strings.Contains(topic, "?") || grammar.CountWords(topic) > maxContextWordCount {
		mentions := reader.listMentions(topic)
		if person, isPerson := grammar.MatchLeadingPerson(topic); isPerson {
			return person.Name
		}
		index := slices.IndexFunc(mentions, mention.isNotion)
		if index < 0 {
			index = slices.IndexFunc(mentions, func(named mention) bool {
				return named.isPerson || named.term.IsListed() && !named.term.IsOffSubject || isTechnicalCompound(named.phrase.Core)
			})
		}
		if index >= 0 {
			return grammar.Capitalize(mentions[index].getGenericName())
		}
		return ""
	}
	first := grammar.GetFirstToken(topic)
	if !first.IsWord() || first.IsSubordinator() || strings.Contains(topic, "xemple") || strings.Contains(topic, "/") || grammar.HasShorthand(topic) {
		return ""
	}
	return grammar.Capitalize(topic)
}

// getHeadingTopic returns the subject of a heading that names a term, a person or a place, unlike "Un pouvoir sans partage".
func (reader *extractor) getHeadingTopic(heading string) string {
	topic := reader.getContextTopic(heading)
	isNamed := slices.ContainsFunc(reader.listMentions(topic), func(named mention) bool {
		return named.isPerson || named.isNotion() && (named.term.IsListed() || named.phrase.IsProper)
	})
	// The term of a question, or the start of a long heading, may not be what its part is about.
	isWhole := strings.HasPrefix(heading, topic) && !strings.Contains(heading, "?")
	isDefinite := isWhole && definiteOpeningPattern.MatchString(topic) && !isClassroomLabel(topic) && !aspectNouns.HasNoun(grammar.GetHeadNoun(topic))
	if reader.isQuantitative || !judgementPattern.MatchString(topic) && !grammar.HasFiniteVerb(topic) && topic != strings.ToUpper(topic) &&
		(isNamed || isDefinite && (grammar.SharesStem(topic, reader.title) || reader.titleTopic == "")) {
		return topic
	}
	return ""
}

// addContext prefixes a question with the heading that it depends on, or else with the title.
func (reader *extractor) addContext(question string) string {
	return prependTopic(cmp.Or(reader.getHeadingTopic(reader.section.Heading), reader.titleTopic), question)
}

func prependTopic(topic, question string) string {
	if topic == "" || grammar.Mentions(question, topic) {
		return grammar.Capitalize(question)
	}
	return topic + " : " + question
}

// sentenceKinds are the facts whose question is a sentence of the lesson, reworded.
var sentenceKinds = []Kind{Event, Actor, Cause, Relation, Enumeration, Figure, Gap, Topic}

// assignContexts gives its heading, or else the title, to each question that names nothing in particular.
func (reader *extractor) assignContexts(facts []Fact) []Fact {
	for index, current := range facts {
		if current.Context == "" && slices.Contains(sentenceKinds, current.Kind) && !reader.isAnchored(current) {
			facts[index].Context = reader.chooseContext(current)
		}
	}
	return facts
}

// chooseContext returns "" when the question already says what the heading or the title would.
func (reader *extractor) chooseContext(current Fact) string {
	topics := []string{reader.getHeadingTopic(current.Heading), reader.titleTopic}
	// A notion means the same throughout its lesson.
	if current.Kind == Topic {
		slices.Reverse(topics)
	}
	for _, topic := range topics {
		if topic == "" {
			continue
		}
		if sharedCount, stemCount := grammar.CountSharedStems(topic, current.Question); 2*sharedCount > stemCount {
			return ""
		}
		// A topic card's answer repeats its question, and is too long to be given away.
		if current.Kind == Topic || !grammar.SharesStem(current.Answer, topic) && (current.Kind != Actor || !namesPerson(topic, current.Person)) {
			return topic
		}
	}
	return ""
}

// anchorPattern matches a name, a year or a naming inside a question, or the context that addContext gave it.
var anchorPattern = regexp.MustCompile(`[\pL,][ ']\p{Lu}|\d{4}|^[^«]+ : \p{Ll}|^(?:De|À) qui | appel`)

// commonNamePattern matches the names that are in every lesson.
var commonNamePattern = regexp.MustCompile(`France|Français|Europe|États?[ ?,]|Église|Assemblée|Parlement`)

// isAnchored reports whether a question names something that sets it apart from those of other lessons.
func (reader *extractor) isAnchored(current Fact) bool {
	const minSelfExplanatoryStemCount = 12
	isNamedEvent := current.Kind == Event && current.GapSentence == "" && !grammar.HasFiniteVerb(current.Term)
	if isNamedEvent || anchorPattern.MatchString(commonNamePattern.ReplaceAllString(current.Question, "")) ||
		len(grammar.ListStems(cmp.Or(current.GapSentence, current.Question))) >= minSelfExplanatoryStemCount {
		return true
	}
	return current.Kind == Relation && slices.ContainsFunc(reader.listMentions(current.Question), func(named mention) bool {
		return named.isNotion() && named.term.Kind == curriculum.Idea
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
