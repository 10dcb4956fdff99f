package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
	"buvard/server/internal/subject"
)

var (
	languageSubjects     = []string{"Anglais", "Espagnol", "Allemand", "Italien", "Latin"}
	humanitiesSubjects   = []string{"Histoire-Géographie", "HGGSP", "EMC", "Français", "Philosophie"}
	quantitativeSubjects = []string{"Mathématiques", "Physique-Chimie", "NSI", "SNT", "Technologie"}
)

// extractor reads the sections of one lesson.
type extractor struct {
	vocabulary *vocabulary
	title      string
	language   string
	// isQuantitative reports a subject whose numbers are worked examples rather than facts.
	isQuantitative bool
	// isHumanities reports a subject in which "=" is shorthand rather than a formula.
	isHumanities bool
	section      outline.Section
	// hypothesis is the last "Soit f…" sentence, which names the symbols of the properties after it.
	hypothesis string
	// isPhilosophy reports a subject whose sentences often state an author's view.
	isPhilosophy bool
	// passages are the sentences read so far, and introducedKeys the keys of their topics.
	passages       []passage
	introducedKeys map[string]bool
}

// Analyze extracts the facts of lesson. Its time is linear in the length of the text.
func Analyze(lesson generator.Lesson) Analysis {
	sections := outline.Parse(lesson.Text)
	match, _ := subject.NewMatcher(nil).Match(lesson.Subject)
	reader := extractor{
		vocabulary:     indexVocabulary(sections),
		title:          outline.NormalizeText(lesson.Title),
		isQuantitative: slices.Contains(quantitativeSubjects, match.Name),
		introducedKeys: map[string]bool{},
		isPhilosophy:   match.Name == "Philosophie" || match.Name == "",
		isHumanities:   slices.Contains(humanitiesSubjects, match.Name),
	}
	if slices.Contains(languageSubjects, match.Name) {
		reader.language = strings.ToLower(match.Name)
	}
	var facts []Fact
	for _, section := range sections {
		if section.Heading != reader.section.Heading {
			reader.hypothesis = ""
		}
		reader.section = section
		for _, found := range reader.extractSection() {
			found.Heading = section.Heading
			facts = append(facts, found)
		}
	}
	reader.vocabulary.markDefinedTerms(facts)
	facts = reader.addTopicFacts(reader.chooseGaps(removeFalseTranslations(facts)))
	return Analysis{
		Title:      reader.title,
		Facts:      reader.assignContexts(removeFlawedFacts(facts)),
		KeyPhrases: reader.vocabulary.listKeyPhrases(),
		People:     reader.vocabulary.people,
		Language:   reader.language,
		WordCount:  reader.vocabulary.wordCount,
	}
}

func (reader *extractor) extractSection() []Fact {
	var facts []Fact
	for index, block := range reader.section.Blocks {
		switch {
		case block.Rows != nil:
			facts = append(facts, reader.extractTable(block.Rows)...)
		case block.Items != nil:
			facts = append(facts, reader.extractList(index)...)
		default:
			facts = append(facts, reader.extractParagraph(block.Paragraph)...)
		}
	}
	return reader.addHeadingFact(facts)
}

// extractParagraph reads a paragraph or a list item.
func (reader *extractor) extractParagraph(text string) []Fact {
	if pairs := reader.extractTranslationLine(text); pairs != nil {
		return pairs
	}
	sentences := grammar.SplitSentences(text)
	if entry, sentenceCount := reader.extractEntry(sentences); sentenceCount > 0 {
		if strings.HasSuffix(entry.Source, ".") {
			entry.Statement = entry.Source
		}
		return append([]Fact{entry}, reader.extractSentences(sentences[sentenceCount:])...)
	}
	return reader.extractSentences(sentences)
}

// Lengths past which a question or an answer no longer fits a card, in bytes.
const (
	maxQuestionLength = 290
	maxAnswerLength   = 340
)

// markupPattern matches LaTeX and wiki markup, which a card would show as it is.
var markupPattern = regexp.MustCompile(`\\\pL|\$\$|\(\(\pL{2}|~~|//`)

// removeFlawedFacts drops each fact that is oversized, holds markup, gives its answer away or repeats another.
func removeFlawedFacts(facts []Fact) []Fact {
	seenKeys := map[string]bool{}
	return slices.DeleteFunc(facts, func(current Fact) bool {
		if len(current.Question) > maxQuestionLength || len(current.Answer) > maxAnswerLength || current.Answer == "" ||
			!grammar.IsBalanced(current.Question) || markupPattern.MatchString(current.Question+current.Answer) ||
			givesAnswerAway(current) || isAnswerIncomplete(current) {
			return true
		}
		key := frenchtext.Fold(current.Question)
		if current.Kind == Definition {
			key = getPhraseKey(current.Term)
		}
		isRepeated := seenKeys[key]
		seenKeys[key] = true
		return isRepeated
	})
}

func givesAnswerAway(current Fact) bool {
	if current.Kind == Translation || current.Kind == Property {
		return frenchtext.Fold(current.Term) == frenchtext.Fold(current.Answer)
	}
	return grammar.Mentions(current.Question, current.Answer)
}

var echoPattern = regexp.MustCompile(`^(?i:l[ea]s? mêmes? |au contraire )`)

// isAnswerIncomplete reports an answer that stops before its list, or that leans on the sentence before.
func isAnswerIncomplete(current Fact) bool {
	tokens := grammar.Tokenize(current.Answer)
	last := grammar.GetToken(tokens, len(tokens)-1)
	isCut := len(tokens) > 1 && (last.Text == "à" || last.Text == "de" || last.Text == "que" || last.Text == "par" ||
		last.Text == "pour")
	return current.Kind != Translation && current.Kind != Enumeration && (isCut || echoPattern.MatchString(current.Answer))
}
