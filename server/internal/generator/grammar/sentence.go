package grammar

import (
	"strings"
	"unicode/utf8"
)

var (
	abbreviations = NewWordSet("m mm mme st ste av apr ap ex cf p pp doc env fig hab chap n° vs")
	// numberedAbbreviations are also words, which may end a sentence.
	numberedAbbreviations = NewWordSet("art vol")
	sentenceEnds          = NewWordSet(". ! ? …")
)

// nestingTracker follows parentheses and quotation marks along a run of tokens.
type nestingTracker struct {
	depth             int
	isInStraightQuote bool
}

func (tracker *nestingTracker) advance(token Token) {
	switch token.Text {
	case "(", "[", "«":
		tracker.depth++
	case ")", "]", "»":
		tracker.depth = max(0, tracker.depth-1)
	case `"`:
		tracker.isInStraightQuote = !tracker.isInStraightQuote
	}
}

func (tracker *nestingTracker) isNested() bool { return tracker.depth > 0 || tracker.isInStraightQuote }

// maxNestedTokenCount ends a sentence whose parenthesis or quotation mark is never closed.
const maxNestedTokenCount = 90

// SplitSentences splits a paragraph after each final punctuation mark outside parentheses and quotations.
func SplitSentences(paragraph string) []string {
	var sentences []string
	var tracker nestingTracker
	tokens := Tokenize(paragraph)
	firstIndex := 0
	for index, token := range tokens {
		tracker.advance(token)
		isClosed := !tracker.isNested() || index-firstIndex > maxNestedTokenCount
		if index == len(tokens)-1 || isClosed && endsSentence(tokens, index) {
			sentences = append(sentences, paragraph[tokens[firstIndex].Start:token.End])
			firstIndex, tracker = index+1, nestingTracker{}
		}
	}
	return sentences
}

func endsSentence(tokens []Token, index int) bool {
	token, previous, next := tokens[index], GetToken(tokens, index-1), tokens[index+1]
	if next.Start == token.End || !next.IsCapitalized() && !next.IsNumber() && next.Text != "«" && next.Text != `"` && !opensParentheticalSentence(tokens, index+1) {
		return false
	}
	if token.Text == "»" || token.Text == `"` || token.Text == ")" {
		return sentenceEnds[previous.Text] && (token.Text != ")" || GetToken(tokens, index-2).IsWord() && !next.IsNumber())
	}
	isInitial := previous.IsCapitalized() && utf8.RuneCountInString(previous.Text) == 1 && next.IsContentWord()
	isAbbreviation := abbreviations[previous.Lower] || numberedAbbreviations[previous.Lower] && next.IsNumber()
	return sentenceEnds[token.Text] && (token.Text != "." || !isAbbreviation && !isInitial)
}

// opensParentheticalSentence tells "(L'Insee parle de…)" from "(Pascal)".
func opensParentheticalSentence(tokens []Token, index int) bool {
	first := GetToken(tokens, index+1)
	return tokens[index].Text == "(" && first.IsCapitalized() && !first.IsContentWord()
}

// SplitOutsideNesting splits text at each separator token that no parenthesis or quotation holds.
func SplitOutsideNesting(text string, separators WordSet) []string {
	var parts []string
	var tracker nestingTracker
	start := 0
	for _, token := range Tokenize(text) {
		tracker.advance(token)
		if separators[token.Text] && !tracker.isNested() {
			parts = append(parts, strings.TrimSpace(text[start:token.Start]))
			start = token.End
		}
	}
	return append(parts, strings.TrimSpace(text[start:]))
}

var colon = NewWordSet(":")

// CutAtColon cuts text around its first colon outside parentheses and quotations.
func CutAtColon(text string) (before, after string, isFound bool) {
	if !strings.Contains(text, ":") {
		return text, "", false
	}
	parts := SplitOutsideNesting(text, colon)
	return parts[0], strings.Join(parts[1:], " : "), len(parts) > 1
}

// IsBalanced reports whether text closes every parenthesis and quotation that it opens.
func IsBalanced(text string) bool {
	return strings.Count(text, "(") == strings.Count(text, ")") &&
		strings.Count(text, "«") == strings.Count(text, "»") && strings.Count(text, `"`)%2 == 0
}
