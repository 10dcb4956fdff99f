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

func (index *vocabulary) markDefinedTerms(facts []Fact) {
	for _, current := range facts {
		if usage := index.usages[getPhraseKey(current.Term)]; usage != nil && current.Kind == Definition {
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

// Weights of the signs that a noun phrase is one of the lesson's notions.
const (
	definedTermWeight  = 4
	properNounWeight   = 3
	headingWeight      = 2
	compoundWeight     = 2
	abstractNounWeight = 1
	maxRepetitionBonus = 2
	maxPhraseWordCount = 5
	// MinKeyPhraseSalience is the salience from which a phrase is one of the lesson's notions.
	MinKeyPhraseSalience = 3
)

// computeSalience returns 0 for a phrase that is too vague or too long to be an answer.
func (index *vocabulary) computeSalience(phrase grammar.NounPhrase) int {
	usage := index.usages[getPhraseKey(phrase.Core)]
	head, wordCount := grammar.GetHeadNoun(phrase.Core), grammar.CountWords(phrase.Core)
	const minCoreLength = 3
	if usage == nil || wordCount > maxPhraseWordCount || len(phrase.Core) < minCoreLength ||
		strings.Contains(phrase.Core, "siècle") || symbolPattern.MatchString(phrase.Core) ||
		grammar.VagueNouns.HasNoun(head) && !usage.isDefined && !phrase.IsProper {
		return 0
	}
	salience := min(max(usage.occurrenceCount-1, 0), maxRepetitionBonus)
	startsWithHead := grammar.GetFirstToken(phrase.Core).Lower == head
	for _, sign := range []struct {
		isPresent bool
		weight    int
	}{
		{usage.isDefined, definedTermWeight},
		{phrase.IsProper, properNounWeight},
		{usage.isInHeading, headingWeight},
		{wordCount > 1 && startsWithHead, compoundWeight},
		{wordCount > 1 && usage.occurrenceCount == 1 && !isTechnicalCompound(phrase.Core), -compoundWeight},
		{abstractNounPattern.MatchString(strings.TrimSuffix(head, "s")), abstractNounWeight},
	} {
		if sign.isPresent {
			salience += sign.weight
		}
	}
	// An everyday word is a poor answer, and so is a name that is on every line.
	const ubiquitousCount = 8
	isEveryday := !phrase.IsProper && !usage.isDefined && grammar.CategoryNouns.HasNoun(head)
	if wordCount == 1 && (isEveryday || phrase.IsProper && usage.occurrenceCount >= ubiquitousCount) {
		return min(salience, minGapSalience-1)
	}
	return salience
}

// maxKeyPhraseCount bounds the search for wrong options.
const maxKeyPhraseCount = 200

func (index *vocabulary) listKeyPhrases() []KeyPhrase {
	var phrases []KeyPhrase
	for _, usage := range index.usageOrder {
		if salience := index.computeSalience(usage.phrase); salience > 0 && usage.occurrenceCount > 0 {
			phrases = append(phrases, KeyPhrase{NounPhrase: usage.phrase, Salience: salience, Heading: usage.heading})
		}
	}
	slices.SortStableFunc(phrases, func(left, right KeyPhrase) int { return right.Salience - left.Salience })
	return phrases[:min(len(phrases), maxKeyPhraseCount)]
}

var relationalAdjectivePattern = regexp.MustCompile(
	`(?:ique|ale?|aux|el|elle|i[fv]e?|aire|ien|ienne|iste|aine?|oire|trice|ière?)s?$`)

// isTechnicalCompound tells a term such as "exode rural" from a description such as "séparation nette".
func isTechnicalCompound(phrase string) bool {
	return relationalAdjectivePattern.MatchString(phrase) || strings.Contains(phrase, " d") || phrase != strings.ToLower(phrase)
}
