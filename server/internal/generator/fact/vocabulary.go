package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

// phraseUsage is what the whole lesson shows about one noun phrase.
type phraseUsage struct {
	phrase          grammar.NounPhrase
	occurrenceCount int
	// heading is that of the section where the phrase first occurs.
	heading     string
	isInHeading bool
	isDefined   bool
}

// vocabulary indexes the noun phrases and the people of a lesson.
type vocabulary struct {
	usages map[string]*phraseUsage
	// usageOrder lists the values of usages by first occurrence.
	usageOrder []*phraseUsage
	people     []grammar.Person
	surnames   map[string]bool
	// properNouns are the words that the lesson capitalises inside a sentence.
	properNouns grammar.WordSet
	wordCount   int
}

// getPhraseKey identifies a phrase regardless of its article, case, accents and number.
func getPhraseKey(phrase string) string {
	_, core := grammar.SplitArticle(phrase)
	words := frenchtext.FoldWords(core)
	for index, word := range words {
		words[index] = strings.TrimSuffix(word, "s")
	}
	return strings.Join(words, " ")
}

func indexVocabulary(sections []outline.Section) *vocabulary {
	index := &vocabulary{usages: map[string]*phraseUsage{}, surnames: map[string]bool{}, properNouns: grammar.WordSet{}}
	for _, section := range sections {
		for _, block := range section.Blocks {
			for _, text := range slices.Concat([]string{block.Paragraph}, block.Items, slices.Concat(block.Rows...)) {
				index.addText(text, section.Heading)
			}
		}
	}
	for _, section := range sections {
		for _, phrase := range grammar.FindNounPhrases(section.Heading) {
			index.addPhrase(phrase).isInHeading = true
		}
		if usage := index.usages[getPhraseKey(section.Heading)]; usage != nil {
			usage.isInHeading = true
		}
	}
	return index
}

func (index *vocabulary) addText(text, heading string) {
	index.wordCount += grammar.CountWords(text)
	for _, phrase := range grammar.FindNounPhrases(text) {
		usage := index.addPhrase(phrase)
		usage.occurrenceCount++
		usage.heading = cmp.Or(usage.heading, heading)
	}
	tokens := grammar.Tokenize(text)
	for tokenIndex, token := range tokens {
		if previous := grammar.GetToken(tokens, tokenIndex-1); token.IsCapitalized() && (previous.IsWord() || previous.Text == ",") {
			index.properNouns[token.Text] = true
		}
	}
	for _, person := range grammar.FindPeople(text) {
		if !index.surnames[person.Surname] {
			index.surnames[person.Surname] = true
			index.people = append(index.people, person)
		}
	}
}

func (index *vocabulary) addPhrase(phrase grammar.NounPhrase) *phraseUsage {
	key := getPhraseKey(phrase.Core)
	if index.usages[key] == nil {
		index.usages[key] = &phraseUsage{phrase: phrase}
		index.usageOrder = append(index.usageOrder, index.usages[key])
	}
	return index.usages[key]
}

// markDefinedTerms runs before chooseGaps, when the only gaps with a Term are names that the lesson introduces.
func (index *vocabulary) markDefinedTerms(facts []Fact) {
	for _, current := range facts {
		if usage := index.usages[getPhraseKey(current.Term)]; usage != nil && (current.Kind == Definition || current.Kind == Gap) {
			usage.isDefined = true
		}
	}
}

// symbolPattern matches a mathematical name such as "f" or "yA".
var symbolPattern = regexp.MustCompile(`(?:^| )(?:[b-xz]|\p{Ll}\p{Lu})(?:[ (,.]|$)|(?:^| )a [=<>]| \p{Lu}\p{Ll}?[₀-₉²³⁺⁻]*$`)

var abstractNounPattern = regexp.MustCompile(`(?:isme|ation|ité|ence|ance|ie)$`)

// addArticle returns term with the article that the lesson gives it, or that its ending implies.
func (index *vocabulary) addArticle(term string) (string, bool) {
	if article, core := grammar.SplitArticle(term); article != "" {
		return grammar.JoinArticle(article, core), true
	}
	if grammar.IsInfinitive(grammar.GetFirstToken(term)) && !grammar.CategoryNouns[strings.ToLower(term)] &&
		!strings.HasPrefix(strings.ToLower(term), "pouvoir ") {
		return term, false
	}
	if usage := index.usages[getPhraseKey(term)]; usage != nil && frenchtext.Fold(usage.phrase.Core) == frenchtext.Fold(term) {
		return formatWithArticle(usage.phrase), true
	}
	head, lowerTerm := grammar.GetFirstToken(term), lowerFirstWord(term)
	isCommonAbstraction := abstractNounPattern.MatchString(head.Lower) && !strings.HasSuffix(head.Lower, "ie")
	isCompound := grammar.CountWords(term) > 1 && (grammar.CategoryNouns[head.Lower] || eventNouns[head.Lower] ||
		grammar.EvaluationNouns[head.Lower])
	article := grammar.Agreement{Gender: grammar.GuessGender(head.Lower)}.Inflect("le", "la")
	if article == "" || !isCommonAbstraction && !isCompound || !grammar.IsNounPhrase(term) {
		return term, false
	}
	return grammar.PrependWord(article, lowerTerm), true
}

func lowerFirstWord(text string) string {
	first := grammar.GetFirstToken(text)
	return first.Lower + text[first.End:]
}

// formatWithArticle writes phrase as it would be outside its sentence: "du roi" gives "le roi".
func formatWithArticle(phrase grammar.NounPhrase) string {
	uncontracted := map[string]string{"du": "le", "au": "le", "des": "les", "aux": "les"}
	return grammar.JoinArticle(cmp.Or(uncontracted[phrase.Article], phrase.Article), phrase.Core)
}
