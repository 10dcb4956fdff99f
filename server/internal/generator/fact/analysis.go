package fact

import (
	"slices"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
	"buvard/server/internal/subject"
)

var (
	languageSubjects     = []string{"Anglais", "Espagnol", "Allemand", "Italien", "Latin"}
	humanitiesSubjects   = []string{"Histoire-Géographie", "HGGSP", "EMC", "Français", "Philosophie"}
	arguedSubjects       = []string{"Philosophie", "HLP", "Français", "SES"}
	quantitativeSubjects = []string{"Mathématiques", "Physique-Chimie", "NSI", "SNT", "Technologie"}
)

// extractor reads the sections of one lesson.
type extractor struct {
	vocabulary *vocabulary
	glossary   curriculum.Glossary
	title      string
	// titleTopic is the subject of title, which may be empty.
	titleTopic string
	language   string
	// isQuantitative reports a subject whose numbers are worked examples rather than facts.
	isQuantitative bool
	// isHumanities reports a subject in which "=" is shorthand rather than a formula.
	isHumanities bool
	// isHistory reports a subject that tells of events.
	isHistory bool
	section   outline.Section
	// isListingAspects reports a list of causes or effects, whose items comment on their labels and do not define them.
	isListingAspects bool
	// mentionCounts counts, by key, the mentions in the sentences read so far.
	mentionCounts map[string]int
	// hypothesis is the last "Soit f…" sentence, which names the symbols of the properties after it.
	hypothesis string
	// isArgued reports a subject whose lessons go from one author to the next.
	isArgued bool
	// isPhilosophy reports a subject whose sentences often state an author's view.
	isPhilosophy bool
}

// Analyze extracts the facts of lesson. Its time is linear in the length of the text.
func Analyze(lesson generator.Lesson) Analysis {
	sections := outline.Parse(lesson.Text)
	match, _ := subject.NewMatcher(nil).Match(lesson.Subject)
	glossary := curriculum.NewGlossary(match.Name, strings.Join(listTexts(sections), "\n"))
	reader := extractor{
		vocabulary:     indexVocabulary(sections, glossary),
		glossary:       glossary,
		title:          outline.NormalizeText(lesson.Title),
		isQuantitative: slices.Contains(quantitativeSubjects, match.Name),
		isPhilosophy:   match.Name == "Philosophie" || match.Name == "",
		isArgued:       slices.Contains(arguedSubjects, match.Name),
		mentionCounts:  map[string]int{},
		isHistory:      match.Name == "Histoire-Géographie" || match.Name == "HGGSP",
		isHumanities:   slices.Contains(humanitiesSubjects, match.Name),
	}
	reader.titleTopic = reader.getContextTopic(reader.title)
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
	facts = chooseGaps(reader.addReferenceDefinitions(reader.removeFlawedFacts(removeFalseTranslations(facts))))
	return Analysis{
		Title:          reader.title,
		Facts:          removeRepeatedFacts(facts),
		chapterLine:    reader.getChapterLine(),
		Notions:        reader.vocabulary.notions,
		People:         reader.vocabulary.people,
		associates:     reader.vocabulary.associates,
		IsQuantitative: reader.isQuantitative,
		Language:       reader.language,
		WordCount:      reader.vocabulary.wordCount,
	}
}

func (reader *extractor) extractSection() []Fact {
	var facts []Fact
	blocks := reader.section.Blocks
	for index, block := range blocks {
		switch {
		case block.Rows != nil:
			facts = append(facts, reader.extractTable(block.Rows)...)
		case block.Items != nil:
			facts = append(facts, reader.extractList(index)...)
		default:
			opensList := index+1 < len(blocks) && blocks[index+1].Paragraph == ""
			facts = append(facts, reader.extractParagraph(closeIntroduction(block.Paragraph, opensList))...)
		}
	}
	return reader.addHeadingFact(facts)
}

// closeIntroduction ends with a stop a complete sentence whose colon only leads to a formula or a quotation.
func closeIntroduction(paragraph string, opensList bool) string {
	text, hasColon := strings.CutSuffix(paragraph, " :")
	words := strings.Fields(text)
	if !hasColon || opensList || len(words) == 0 || !grammar.IsNoun(words[len(words)-1]) || countedNounPattern.MatchString(text) || !grammar.IsSentence(text) {
		return paragraph
	}
	return text + "."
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
