package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// getUsage returns what the lesson shows about phrase, which is nothing for a phrase that a rule reworded.
func (index *vocabulary) getUsage(phrase grammar.NounPhrase) phraseUsage {
	if usage := index.usages[getPhraseKey(phrase.Core)]; usage != nil {
		return *usage
	}
	return phraseUsage{}
}

// isPlainNoun reports a phrase that is one precise word.
func (usage phraseUsage) isPlainNoun() bool {
	core := usage.phrase.Core
	return grammar.CountWords(core) == 1 && isPreciseHead(core) && !grammar.CategoryNouns.HasNoun(core)
}

func isPreciseHead(core string) bool {
	const minCoreLength = 4
	head := grammar.GetHeadNoun(core)
	return len(core) >= minCoreLength && !etymonPattern.MatchString(core) && !strings.Contains(core, "siècle") &&
		!partialPhrasePattern.MatchString(core) && grammar.GetFirstToken(core).Lower == head && !symbolPattern.MatchString(core) &&
		!grammar.VagueNouns.HasNoun(head) && !grammar.EvaluationNouns.HasNoun(head)
}

var (
	// technicalCompoundPattern tells a term such as "exode rural" from a description such as "séparation nette".
	technicalCompoundPattern = regexp.MustCompile(`^\S+ \S+(?:ique|ale?|aux|el|elle|i[fv]e?|aire|ien|ienne|iste|aine?|oire|trice|ière?|ieuse|icole)s?$`)
	// partialPhrasePattern matches the start of "les plans politique et religieux".
	partialPhrasePattern = regexp.MustCompile(`^\p{Ll}+[^riu]s \p{Ll}+(?:ique|al|el|aire)$`)
	// nameHeads open the name of a place or of a text: "canal de Suez".
	nameHeads = grammar.NewWordSet("canal détroit golfe palais salle château convention ordonnance pacte plan doctrine affaire")
)

const maxNotionWordCount = 4

// isNotion reports whether the lesson treats the phrase as a term to learn.
func (usage phraseUsage) isNotion() bool {
	core := usage.phrase.Core
	head, wordCount := grammar.GetHeadNoun(core), grammar.CountWords(core)
	switch {
	case usage.isDefined:
		return true
	case !isPreciseHead(core) || wordCount > maxNotionWordCount:
		return false
	case usage.phrase.IsProper:
		return wordCount > 1 && (grammar.GetFirstToken(core).IsCapitalized() || eventNouns[head] || nameHeads[head])
	case wordCount == 1:
		return usage.isPlainNoun() && (usage.isInHeading || doctrinePattern.MatchString(core))
	}
	return usage.isInHeading || usage.occurrenceCount > 1 || technicalCompoundPattern.MatchString(core)
}

// isRecurrent reports a short and precise phrase that the lesson repeats.
func (usage phraseUsage) isRecurrent() bool {
	return usage.occurrenceCount > 1 && isPreciseHead(usage.phrase.Core) && grammar.CountWords(usage.phrase.Core) <= maxNotionWordCount
}

var doctrinePattern = regexp.MustCompile(`(?:isme|isation)$`)

// maxKeyPhraseCount bounds the search for wrong options.
const maxKeyPhraseCount = 200

func (index *vocabulary) listKeyPhrases() []KeyPhrase {
	var phrases []KeyPhrase
	for _, usage := range index.usageOrder {
		if (usage.occurrenceCount > 0 && usage.isNotion() || usage.isRecurrent()) && len(phrases) < maxKeyPhraseCount {
			phrases = append(phrases, KeyPhrase{NounPhrase: usage.phrase, IsNotion: usage.isNotion(), IsDefined: usage.isDefined, Heading: usage.heading})
		}
	}
	return phrases
}
