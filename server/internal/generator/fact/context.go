package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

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

// getChapterLine returns title without its numbering, or only its topic when it is too long for one card.
func (reader *extractor) getChapterLine() string {
	const maxLength = 90
	if line := grammar.Capitalize(titleOpeningPattern.ReplaceAllString(reader.title, "")); len(line) <= maxLength {
		return line
	}
	return reader.titleTopic
}

// situatedKinds are the facts whose question only has one answer within its chapter.
var situatedKinds = []Kind{Description, Event, Actor, Thesis, Cause, Relation, Enumeration, Figure, Gap}

// FormatPrompt returns question, which asks current for answer, under the chapter's title when it
// needs the title and the title does not give answer away.
func (analysis Analysis) FormatPrompt(current Fact, question, answer string) string {
	prompt := current.PrependContext(question)
	isSituated := slices.Contains(situatedKinds, current.Kind) || current.Kind == Definition && !current.ListedTerm.IsKey() && current.Context == ""
	isRevealed := grammar.Mentions(analysis.chapterLine, answer) || current.Kind == Actor && namesPerson(analysis.chapterLine, current.Person)
	if !isSituated || isRevealed || analysis.chapterLine == "" || grammar.Mentions(prompt, analysis.chapterLine) || ownContextPattern.MatchString(prompt) {
		return prompt
	}
	return analysis.chapterLine + "\n" + prompt
}

// ownContextPattern matches a question that addContext has prefixed.
var ownContextPattern = regexp.MustCompile(`^[^«]+ : \p{Ll}`)

// PrependContext returns question, which asks for the fact, after the fact's Context.
func (current Fact) PrependContext(question string) string {
	if current.Context == "" {
		return question
	}
	return current.Context + " " + lowerFirstWord(question)
}
