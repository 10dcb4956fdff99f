// Package outline recovers a lesson's structure from plain text, whether typed, pasted from a PDF
// or recognised in a photo. It leaves out objectives, examples, proofs and exercises.
package outline

import (
	"strings"
	"unicode"

	"buvard/server/internal/generator/grammar"
)

// Section is a run of blocks under one heading and one rubric.
type Section struct {
	// Heading has no numbering. It is empty before the first heading.
	Heading string
	// ParentHeading is the heading of the part that holds a boxed heading such as "Conséquences".
	ParentHeading string
	Rubric        Rubric
	// IsContinuation reports a section that a label opened under a heading that already has blocks.
	IsContinuation bool
	Blocks         []Block
}

// Block is a paragraph, a list or a table: exactly one of Paragraph, Items and Rows is set.
type Block struct {
	Paragraph string
	Items     []string
	// IsOrdered reports numbered Items.
	IsOrdered bool
	Rows      [][]string
}

// Parse returns the sections of text in order. Only those with a heading can be without blocks.
func Parse(text string) []Section {
	builder := sectionBuilder{lines: readLines(text), sections: []Section{{}}}
	for index := range builder.lines {
		builder.addLine(index)
	}
	var sections []Section
	for _, section := range builder.sections {
		if section.Rubric < exampleRubric && (len(section.Blocks) > 0 || section.Heading != "") {
			sections = append(sections, section)
		}
	}
	return sections
}

type sectionBuilder struct {
	lines    []line
	sections []Section
	// partHeading is the last heading that was numbered or followed by an empty line.
	partHeading string
}

func (builder *sectionBuilder) getSection() *Section {
	return &builder.sections[len(builder.sections)-1]
}

func (builder *sectionBuilder) getLine(index int) line {
	if index < 0 || index >= len(builder.lines) {
		return line{isAfterBlank: true}
	}
	return builder.lines[index]
}

func (builder *sectionBuilder) addLine(index int) {
	current := builder.lines[index]
	rubric := parseRubric(current.text)
	switch {
	case current.text == "":
	case rubric.rubric == PlainRubric && rubric.rest != "" && current.marker == headingMarker:
		builder.addHeading(index)
	case rubric.isFound && !current.isTableRow() && (current.marker != bulletMarker || rubric.rubric == exampleRubric):
		builder.addRubric(rubric)
	case builder.isHeading(index):
		builder.addHeading(index)
	default:
		if builder.endsRubric(index) {
			builder.startSection(PlainRubric)
		}
		// A table set apart from a box belongs to the part around the box.
		if parent := builder.getSection().ParentHeading; parent != "" && current.isTableRow() && current.isAfterBlank {
			builder.sections = append(builder.sections, Section{Heading: parent, IsContinuation: true})
		}
		builder.addContent(index)
	}
}

// startSection opens a section under the current heading.
func (builder *sectionBuilder) startSection(rubric Rubric) {
	section := builder.getSection()
	builder.sections = append(builder.sections, Section{
		Heading: section.Heading, ParentHeading: section.ParentHeading, Rubric: rubric,
		IsContinuation: section.IsContinuation || len(section.Blocks) > 0,
	})
}

func (builder *sectionBuilder) addRubric(label rubricLine) {
	if label.rubric == ignoredRubric && label.rest != "" {
		label.rubric = exampleRubric
	}
	builder.startSection(label.rubric)
	section := builder.getSection()
	switch {
	case label.rest == "":
	case label.rubric != PlainRubric && label.rubric != exampleRubric && looksLikeHeading(label.rest) &&
		!grammar.HasFiniteVerb(label.rest):
		section.Heading, section.IsContinuation = label.rest, false
	default:
		section.Blocks = []Block{{Paragraph: label.rest}}
	}
}

// endsRubric reports whether the line at index is past the box that the current label opened.
func (builder *sectionBuilder) endsRubric(index int) bool {
	section, current := builder.getSection(), builder.lines[index]
	if len(section.Blocks) == 0 {
		return false
	}
	isEntry := entryPattern.MatchString(current.text)
	isNewParagraph := current.isAfterBlank && current.marker == noMarker
	switch section.Rubric {
	case DefinitionRubric:
		return isNewParagraph && !isEntry
	case exampleRubric:
		isProse := current.marker == noMarker && !isEntry && grammar.HasFiniteVerb(current.text)
		// The example was one item of a list, which now goes on.
		isNextItem := current.marker == bulletMarker && builder.getLine(index-1).marker == bulletMarker && len(section.Blocks) == 1 &&
			section.Blocks[0].Items == nil
		return isNewParagraph || isProse || isNextItem
	}
	return false
}

const (
	maxHeadingWordCount       = 12
	maxMarkedHeadingWordCount = 20
)

func looksLikeHeading(text string) bool {
	return grammar.CountWords(text) <= maxHeadingWordCount && (!endsSentence(text) || strings.HasSuffix(text, "?")) &&
		!formulaPattern.MatchString(text) && !strings.ContainsAny(text, "{}|") && strings.ContainsFunc(text, unicode.IsLetter)
}

func (builder *sectionBuilder) isHeading(index int) bool {
	previous, current, next := builder.getLine(index-1), builder.lines[index], builder.getLine(index+1)
	if current.isTableRow() || current.marker == bulletMarker {
		return false
	}
	wordCount := grammar.CountWords(current.text)
	switch current.marker {
	case headingMarker:
		return wordCount <= maxMarkedHeadingWordCount
	case numberMarker:
		isInList := previous.marker == numberMarker || next.marker == numberMarker && !next.isAfterBlank
		isSentence := strings.HasSuffix(current.text, ".") && grammar.HasFiniteVerb(current.text)
		isSetApart := current.isAfterBlank && next.isAfterBlank && next.marker == noMarker && endsSentence(previous.text) &&
			!endsSentence(current.text)
		isStep := isInList || grammar.IsInfinitive(grammar.GetFirstToken(current.text))
		return (isSetApart || !isStep) && !isSentence && wordCount <= maxHeadingWordCount
	}
	if _, _, hasColon := grammar.CutAtColon(current.text); hasColon && !builder.isTitle(index) && !builder.isSubtitledHeading(index) ||
		!looksLikeHeading(current.text) || startsInLowerCase(current.text) {
		return false
	}
	return !builder.isBoxContent(index) && (current.isAfterBlank || index == 0 || endsSentence(previous.text) ||
		next.marker == noMarker)
}

// isTitle reports whether the line at index opens the text and stands apart from what follows.
func (builder *sectionBuilder) isTitle(index int) bool {
	return index == 0 && len(builder.lines) > 1 && builder.lines[1].isAfterBlank &&
		grammar.GetFirstToken(builder.lines[0].text).IsWord()
}

// isSubtitledHeading tells "Aristote : la définition classique", alone above a paragraph, from an entry of a glossary.
func (builder *sectionBuilder) isSubtitledHeading(index int) bool {
	const maxSubtitleWordCount, minParagraphWordCount = 6, 20
	current, next := builder.lines[index], builder.getLine(index+1)
	_, subtitle, _ := grammar.CutAtColon(current.text)
	return current.isAfterBlank && next.isAfterBlank && next.marker == noMarker && subtitle != "" && builder.getSection().Rubric == PlainRubric &&
		grammar.CountWords(subtitle) <= maxSubtitleWordCount && grammar.CountWords(next.text) >= minParagraphWordCount &&
		!entryPattern.MatchString(next.text) && len(grammar.FindDates(current.text)) == 0
}

// isBoxContent reports whether the short line at index is the text under a heading or a label,
// rather than a heading itself.
func (builder *sectionBuilder) isBoxContent(index int) bool {
	current, next := builder.lines[index], builder.getLine(index+1)
	const minStatementWordCount = 7
	wordCount := grammar.CountWords(current.text)
	if strings.HasSuffix(current.text, "?") {
		return false
	}
	if !builder.isTitle(index) && wordCount >= minStatementWordCount && grammar.HasFiniteVerb(current.text) {
		return true
	}
	if index <= 1 || len(builder.getSection().Blocks) > 0 || builder.getLine(index-1).marker != noMarker || !next.isAfterBlank {
		return false
	}
	return !current.isAfterBlank || wordCount >= minStatementWordCount && grammar.GetFirstToken(current.text).IsContentWord() &&
		!grammar.SharesStem(builder.getSection().Heading, current.text)
}

func (builder *sectionBuilder) addHeading(index int) {
	current := builder.lines[index]
	section := Section{Heading: grammar.TrimPunctuation(current.text)}
	if current.marker != noMarker || builder.getLine(index+1).isAfterBlank {
		builder.partHeading = section.Heading
	} else {
		section.ParentHeading = builder.partHeading
	}
	// A glossary may give each of its terms a line of its own.
	if previous := builder.getSection(); previous.Rubric == DefinitionRubric && len(previous.Blocks) == 0 {
		section.Rubric = DefinitionRubric
	}
	builder.sections = append(builder.sections, section)
}

func (builder *sectionBuilder) addContent(index int) {
	section, current := builder.getSection(), builder.lines[index]
	last := &Block{}
	if len(section.Blocks) > 0 {
		last = &section.Blocks[len(section.Blocks)-1]
	}
	isOrdered := current.marker == numberMarker
	switch {
	case current.isTableRow() && last.Rows != nil && !current.isAfterBlank:
		last.Rows = append(last.Rows, strings.Split(current.text, "\t"))
	case current.isTableRow():
		section.Blocks = append(section.Blocks, Block{Rows: [][]string{strings.Split(current.text, "\t")}})
	case current.marker == noMarker || current.marker == headingMarker:
		section.Blocks = append(section.Blocks, Block{Paragraph: current.text})
	case last.Items != nil && last.IsOrdered == isOrdered:
		last.Items = append(last.Items, current.text)
	default:
		section.Blocks = append(section.Blocks, Block{Items: []string{current.text}, IsOrdered: isOrdered})
	}
}
