package grammar

import (
	"regexp"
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
	if next.Start == token.End || !next.IsCapitalized() && !next.IsNumber() && next.Text != "«" && next.Text != `"` {
		return false
	}
	if token.Text == "»" || token.Text == `"` {
		return sentenceEnds[previous.Text]
	}
	isInitial := previous.IsCapitalized() && utf8.RuneCountInString(previous.Text) == 1 && next.IsContentWord()
	isAbbreviation := abbreviations[previous.Lower] || numberedAbbreviations[previous.Lower] && next.IsNumber()
	return sentenceEnds[token.Text] && (token.Text != "." || !isAbbreviation && !isInitial)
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

var (
	leadingConnectorPattern = regexp.MustCompile(`^(?i:(?:mais|or|et|a l'inverse|seulement|d'ailleurs|en contrepartie|concrètement|plus précisément|entre-temps|donc|puis|ainsi|alors|enfin|ensuite|cependant|pourtant|` +
		`toutefois|néanmoins|en effet|de plus|en outre|par ailleurs|en revanche|par contre|au contraire|à l'inverse|` +
		`(?:tout )?d'abord|finalement|par conséquent|c'est pourquoi|dès lors|de même|en fait|en réalité|en résumé|en conclusion|` +
		`autrement dit|d'une part|d'autre part|premièrement|deuxièmement|surtout|bref|certes|désormais|rapidement|` +
		`parallèlement|dans le même temps|en même temps|en retour|de fait|inversement|peu à peu|progressivement|au total|` +
		`au final|par définition|attention|de son côté|de leur côté|pour autant|par la suite|très vite|parcontre|auparavant|à l'opposé|en somme|en particulier|en échange|dans ce (?:contexte|cadre)|on sait (?:aujourd'hui )?que)(?:,? |,))+`)
	// governingConnectorPattern matches a connector that governs a noun or a clause, and so belongs to its sentence.
	governingConnectorPattern = regexp.MustCompile(`^(?i:à l'inverse|au contraire|à l'opposé|en échange) d(?:e|u|es|')\b|^(?:Alors|Ainsi|De même|Dès lors) qu|^De plus en |^Seulement \d|^Et si `)
	leadingAdverbPattern      = regexp.MustCompile(`^\pL+(?:ément|emment|amment|[lqv]u?ement), `)
	etymologyPattern          = regexp.MustCompile(`^(?:Du|Issue? du|Venant du) (?:latin|grec) .*[»")], `)
	innerConnectorPattern     = regexp.MustCompile(`^(?:donc|alors|ainsi|aussi|également|ensuite|enfin|cependant|pourtant|` +
		`toutefois|néanmoins|d'abord|d'ailleurs|en effet|en revanche|au contraire|finalement|par ailleurs|en outre|certes|à (?:son|leur) tour|à l'inverse|de (?:son|leur) côté|pour (?:sa|leur) part|quant à (?:lui|elle|eux|elles)) `)
	parentheticalConnectorPattern = regexp.MustCompile(
		`, (?:quant à (?:lui|elle|eux|elles)|de (?:son|leur) côté|lui|elle|eux|en revanche|au contraire|cependant|en effet|par contre|toutefois|pourtant|néanmoins|enfin|donc|par exemple),`)
	// reportedConsequencePattern captures a reporting verb whose "ainsi que" compares nothing.
	reportedConsequencePattern = regexp.MustCompile(`(soutient|montre|affirme|explique|estime|observe|conclut|écrit) ainsi qu`)
	contrastMarkerPattern      = regexp.MustCompile(` quant à (?:lui|elles?|eux)([ ,])`)
	comparisonPattern          = regexp.MustCompile(`^(?:aussi \S+ qu|ainsi qu|alors qu|aussi bien)`)
)

// RemoveConnectors removes the words that tie a sentence to the previous one: "Cependant,", "donc".
func RemoveConnectors(sentence string) string {
	if !governingConnectorPattern.MatchString(sentence) {
		sentence = leadingConnectorPattern.ReplaceAllString(sentence, "")
	}
	sentence = etymologyPattern.ReplaceAllString(leadingAdverbPattern.ReplaceAllString(sentence, ""), "")
	// After an opening phrase, one of the two commas closes that phrase.
	separator := ""
	if match := parentheticalConnectorPattern.FindStringIndex(sentence); match != nil &&
		GetFirstToken(sentence).IsPreposition() && !strings.Contains(sentence[:match[0]], ",") {
		separator = ","
	}
	sentence = reportedConsequencePattern.ReplaceAllString(sentence, "$1 qu")
	sentence = contrastMarkerPattern.ReplaceAllString(parentheticalConnectorPattern.ReplaceAllString(sentence, separator), "$1")
	tokens := Tokenize(sentence)
	for index, token := range tokens[:max(0, len(tokens)-1)] {
		if IsFiniteVerb(tokens, index) {
			rest := sentence[tokens[index+1].Start:]
			if innerConnectorPattern.MatchString(rest) && !comparisonPattern.MatchString(rest) {
				sentence = sentence[:token.End] + " " + innerConnectorPattern.ReplaceAllString(rest, "")
			}
			break
		}
	}
	return Capitalize(sentence)
}
