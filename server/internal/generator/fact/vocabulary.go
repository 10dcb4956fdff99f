package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

// vocabulary indexes the noun phrases, the notions and the people of a lesson.
type vocabulary struct {
	glossary curriculum.Glossary
	// phrases holds the first occurrence of each noun phrase, by getPhraseKey.
	phrases          map[string]grammar.NounPhrase
	occurrenceCounts map[string]int
	// headingKeys are the keys of the noun phrases in headings.
	headingKeys map[string]bool
	notions     []curriculum.Term
	people      []grammar.Person
	surnames    map[string]bool
	// associates holds the pairs of surnames that follow each other in a sentence.
	associates map[[2]string]bool
	// properNouns are the words that the lesson capitalises inside a sentence, or introduces as names.
	properNouns grammar.WordSet
	wordCount   int
}

// getPhraseKey identifies a phrase regardless of its article, case, accents and number.
func getPhraseKey(phrase string) string {
	_, core := grammar.SplitArticle(phrase)
	words := frenchtext.FoldWords(core)
	for index, word := range words {
		words[index] = grammar.ToSingular(word)
	}
	return strings.Join(words, " ")
}

func indexVocabulary(sections []outline.Section, glossary curriculum.Glossary) *vocabulary {
	index := &vocabulary{
		glossary: glossary, phrases: map[string]grammar.NounPhrase{},
		occurrenceCounts: map[string]int{}, headingKeys: map[string]bool{},
		surnames: map[string]bool{}, associates: map[[2]string]bool{}, properNouns: grammar.WordSet{},
	}
	for _, text := range listTexts(sections) {
		index.addText(text)
	}
	for _, section := range sections {
		index.addPhrases(section.Heading)
		index.headingKeys[getPhraseKey(section.Heading)] = true
		for _, phrase := range grammar.FindNounPhrases(section.Heading) {
			index.headingKeys[getPhraseKey(phrase.Core)] = index.headingKeys[getPhraseKey(phrase.Core)] || strings.HasPrefix(phrase.Article, "l")
		}
	}
	return index
}

// listTexts returns the paragraphs, list items and table cells of sections.
func listTexts(sections []outline.Section) []string {
	var texts []string
	for _, section := range sections {
		for _, block := range section.Blocks {
			texts = append(texts, slices.Concat([]string{block.Paragraph}, block.Items, slices.Concat(block.Rows...))...)
		}
	}
	return texts
}

// maxNotionCount bounds the search for wrong options.
const maxNotionCount = 200

func (index *vocabulary) addText(text string) {
	index.wordCount += grammar.CountWords(text)
	index.addPhrases(text)
	tokens := grammar.Tokenize(text)
	for tokenIndex, token := range tokens {
		previous := grammar.GetToken(tokens, tokenIndex-1)
		if token.IsCapitalized() && (previous.IsWord() || previous.Text == "," || opensWithName(tokens, tokenIndex)) {
			index.properNouns[token.Text] = true
		}
	}
	for _, match := range index.glossary.FindMatches(tokens) {
		if match.Term.IsKey() && len(index.notions) < maxNotionCount && !slices.ContainsFunc(index.notions, match.Term.IsSynonymOf) {
			index.notions = append(index.notions, match.Term)
		}
	}
	for _, sentence := range grammar.SplitSentences(text) {
		index.addPeople(grammar.FindPeople(sentence))
	}
}

// addPeople records the people whom one sentence names.
func (index *vocabulary) addPeople(people []grammar.Person) {
	for personIndex, person := range people {
		if !index.surnames[person.Surname] {
			index.surnames[person.Surname] = true
			index.people = append(index.people, person)
		}
		if personIndex > 0 {
			index.associates[[2]string{people[personIndex-1].Surname, person.Surname}] = true
		}
	}
}

// opensWithName reports an unknown word that opens a sentence, and that a person's description follows: "Toinette, la servante".
func opensWithName(tokens []grammar.Token, index int) bool {
	const maxDescriptionTokenCount = 3
	word := tokens[index]
	if grammar.GetToken(tokens, index+1).Text != "," || !word.IsContentWord() || grammar.IsNoun(word.Lower) || grammar.IsAdjective(word.Lower) || grammar.IsParticiple(word) {
		return false
	}
	description := tokens[index+2 : min(len(tokens), index+2+maxDescriptionTokenCount)]
	return slices.ContainsFunc(description, func(token grammar.Token) bool { return grammar.PersonNouns[token.Lower] }) && !strings.HasSuffix(word.Lower, "ment")
}

func (index *vocabulary) addPhrases(text string) {
	for _, phrase := range grammar.FindNounPhrases(text) {
		key := getPhraseKey(phrase.Core)
		if index.occurrenceCounts[key]++; index.occurrenceCounts[key] == 1 {
			index.phrases[key] = phrase
		}
	}
}

// symbolPattern matches a mathematical name such as "f" or "yA".
var symbolPattern = regexp.MustCompile(`(?:^| )(?:[b-xz]|\p{Ll}\p{Lu})(?:[ (,.]|$)|(?:^| )a [=<>]| \p{Lu}\p{Ll}?[₀-₉²³⁺⁻]*$`)

var abstractNounPattern = regexp.MustCompile(`(?:isme|ation|ité|ence|ance|ie)$`)

// addArticle returns term with its article, which the lesson, the curriculum or the lexicon gives.
func (index *vocabulary) addArticle(term string) (string, bool) {
	if article, core := grammar.SplitArticle(term); article != "" {
		return grammar.JoinArticle(article, core), true
	}
	if listed, isListed := index.glossary.FindTerm(term); isListed {
		agreement := grammar.Agreement{Gender: listed.Agreement.Gender, IsPlural: isWrittenInPlural(term, listed)}
		return grammar.AddDefiniteArticle(matchInitialCase(term, listed), agreement)
	}
	head := grammar.GetFirstToken(term)
	if grammar.IsInfinitive(head) && (!grammar.CategoryNouns[head.Lower] || head.Lower == "être") || !grammar.IsNounPhrase(term) {
		return term, false
	}
	if phrase := index.phrases[getPhraseKey(term)]; frenchtext.Fold(phrase.Core) == frenchtext.Fold(term) {
		return formatWithArticle(phrase), true
	}
	if agreement, isPlace := grammar.FindPlaceAgreement(term); isPlace {
		return grammar.AddDefiniteArticle(term, agreement)
	}
	isAcronym := len(head.Text) > 1 && head.Text == strings.ToUpper(head.Text)
	if noun := grammar.GetHeadNoun(term); grammar.IsNoun(noun) && !isAcronym && !head.IsNumber() && !index.properNouns[head.Text] {
		if name, hasArticle := grammar.AddDefiniteArticle(lowerFirstWord(term), getNounAgreement(term)); hasArticle {
			return name, true
		}
	}
	return term, false
}

func getNounAgreement(phrase string) grammar.Agreement {
	head := grammar.GetHeadNoun(phrase)
	return grammar.Agreement{Gender: grammar.GuessGender(head), IsPlural: grammar.IsPluralNoun(head)}
}

// lowerFirstWord keeps the capital of a compound's second part: "cité-État".
func lowerFirstWord(text string) string {
	word, _, _ := strings.Cut(grammar.GetFirstToken(text).Text, "-")
	return strings.Replace(text, word, strings.ToLower(word), 1)
}

// namesAnyOf reports whether the lesson has one of the proper nouns of names.
func (index *vocabulary) namesAnyOf(names string) bool {
	return slices.ContainsFunc(grammar.Tokenize(names), func(token grammar.Token) bool { return index.surnames[token.Text] || index.properNouns[token.Text] })
}
