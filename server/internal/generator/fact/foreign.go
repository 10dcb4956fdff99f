package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	foreignFunctionWords = grammar.NewWordSet(`the of and is are was were to in with that for by
		el los las del y es son una con por para der die das und ist sind ein eine mit von nicht di che gli è sono per della`)
	// foreignAnaphors open a sentence that depends on the one before.
	foreignAnaphors = grammar.NewWordSet(`he she it they this that these those his her its their then but so
		él ella ellos ellas este esta estos estas eso su sus er sie es dieser diese dieses sein ihr lui lei questo questa`)
	yearOrNamePattern = regexp.MustCompile(`\b(?:1\d|20)\d\d\b|(?:\p{Lu}\p{Ll}+ )+\p{Lu}\p{Ll}+`)
)

// isForeign reports whether sentence is written in the language taught rather than in French.
func isForeign(sentence string) bool {
	const minFunctionWordCount = 2
	count := 0
	for _, token := range grammar.Tokenize(sentence) {
		if foreignFunctionWords[token.Lower] {
			count++
		}
	}
	return count >= minFunctionWordCount+max(0, scoreFrench(sentence))
}

// extractForeignGap blanks a year, a name or else the longest word of a sentence, which keeps its language.
func extractForeignGap(sentence string) []Fact {
	const minWordCount, minAnswerLength = 7, 7
	tokens := grammar.Tokenize(sentence)
	if grammar.CountWords(sentence) < minWordCount || len(sentence) > maxPassageLength || foreignAnaphors[tokens[0].Lower] ||
		!strings.HasSuffix(sentence, ".") {
		return nil
	}
	found := Fact{Kind: ForeignGap, Source: sentence, Answer: yearOrNamePattern.FindString(sentence[tokens[0].End:]), Priority: MediumPriority}
	if found.Answer == "" {
		found.Priority = LowPriority
		for _, token := range tokens[1:] {
			if token.IsWord() && len(token.Text) >= max(minAnswerLength, len(found.Answer)+1) {
				found.Answer = token.Text
			}
		}
	}
	found.GapSentence = strings.Replace(sentence, found.Answer, Blank, 1)
	found.Question = FormatCompletion(found.GapSentence)
	return []Fact{found}
}
