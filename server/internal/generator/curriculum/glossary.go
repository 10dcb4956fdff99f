package curriculum

import (
	"cmp"
	"slices"
	"strings"
	"sync"
	"unicode/utf8"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

var (
	allListNames = strings.Fields("history geography civics economics literature philosophy biology physics mathematics computing")
	// listNamesBySubject is keyed by canonical subject name.
	listNamesBySubject = map[string]string{
		"Histoire-Géographie": "history geography civics", "HGGSP": "geography history civics", "EMC": "civics history",
		"SES": "economics civics", "Philosophie": "philosophy", "Français": "literature", "HLP": "literature philosophy",
		"SVT": "biology", "Physique-Chimie": "physics", "Enseignement scientifique": "biology physics",
		"Sciences et technologie": "biology physics computing", "Mathématiques": "mathematics",
		"NSI": "computing", "SNT": "computing", "Technologie": "computing",
	}
)

const defaultListNames = "history geography civics economics literature"

// termIndex maps the key of each name to its terms, and each proper prefix of a key to nil.
type termIndex map[string][]Term

var loadTermIndex = sync.OnceValue(func() termIndex {
	index := termIndex{}
	for _, listName := range allListNames {
		for _, term := range readTermList(listName) {
			key := ""
			for _, token := range grammar.Tokenize(term.Core) {
				key = extendKey(key, token)
				if _, isKnown := index[key]; !isKnown {
					index[key] = nil
				}
			}
			index[key] = append(index[key], term)
		}
	}
	return index
})

// extendKey appends token to key regardless of case, accents, hyphens and number.
func extendKey(key string, token grammar.Token) string {
	words := frenchtext.FoldWords(token.Lower)
	if len(words) == 0 {
		return key + " " + token.Text
	}
	for _, word := range words {
		key += " " + grammar.ToSingular(word)
	}
	return key
}

// Glossary is the terms as the lessons of one subject use them.
type Glossary struct {
	index     termIndex
	listNames []string
}

// NewGlossary returns the glossary of a lesson. A subjectName that is not canonical gets that of the
// humanities. Among the subject's lists, the one that lessonText draws on most comes first.
func NewGlossary(subjectName, lessonText string) Glossary {
	listNames := strings.Fields(cmp.Or(listNamesBySubject[subjectName], defaultListNames))
	if len(listNames) == 1 {
		return Glossary{index: loadTermIndex(), listNames: listNames}
	}
	matchCounts := map[string]int{}
	tokens := grammar.Tokenize(lessonText)
	for _, listName := range listNames {
		for _, match := range (Glossary{index: loadTermIndex(), listNames: []string{listName}}).FindMatches(tokens) {
			if match.Term.IsKey() {
				matchCounts[listName]++
			}
		}
	}
	slices.SortStableFunc(listNames, func(left, right string) int { return matchCounts[right] - matchCounts[left] })
	return Glossary{index: loadTermIndex(), listNames: listNames}
}

// Match is a Term found in a text.
type Match struct {
	Term Term
	// FirstIndex and LastIndex are token indexes.
	FirstIndex, LastIndex int
}

// FindMatches returns the longest terms that tokens use as nouns, in order and without overlap.
func (glossary Glossary) FindMatches(tokens []grammar.Token) []Match {
	var matches []Match
	for index := 0; index < len(tokens); index++ {
		if match, isFound := glossary.matchAt(tokens, index); isFound && grammar.CanStartNoun(tokens, index) && !hasOtherGender(grammar.GetToken(tokens, index-1), match.Term) {
			matches, index = append(matches, match), match.LastIndex
		}
	}
	return matches
}

// hasOtherGender tells "la mémoire" from "les mémoires" by the determiner before it.
func hasOtherGender(determiner grammar.Token, term Term) bool {
	gender := grammar.GetAgreement(determiner.Lower).Gender
	return gender != grammar.UnknownGender && gender != term.Agreement.Gender && term.Kind != People
}

// FindTerm returns the term that phrase names as a whole, with or without its article.
func (glossary Glossary) FindTerm(phrase string) (Term, bool) {
	_, core := grammar.SplitArticle(phrase)
	tokens := grammar.Tokenize(core)
	match, isFound := glossary.matchAt(tokens, 0)
	if !isFound || match.LastIndex != len(tokens)-1 {
		return Term{}, false
	}
	return match.Term, true
}

func (glossary Glossary) matchAt(tokens []grammar.Token, firstIndex int) (match Match, isFound bool) {
	key := ""
	for index := firstIndex; index < len(tokens); index++ {
		key = extendKey(key, tokens[index])
		terms, isPrefix := glossary.index[key]
		if !isPrefix {
			break
		}
		if term, isChosen := glossary.chooseTerm(terms, tokens[firstIndex:index+1]); isChosen {
			match, isFound = Match{Term: term, FirstIndex: firstIndex, LastIndex: index}, true
		}
	}
	return match, isFound
}

// chooseTerm returns, among the terms that share the key of tokens, the one nearest to the subject.
func (glossary Glossary) chooseTerm(terms []Term, tokens []grammar.Token) (chosen Term, isChosen bool) {
	chosenRank := len(glossary.listNames) + 1
	for _, term := range terms {
		rank := slices.Index(glossary.listNames, term.listName)
		if rank < 0 {
			rank, term.IsOffSubject = len(glossary.listNames), true
		}
		term.IsSecondary = rank > 0
		if rank < chosenRank && (len(tokens) > 1 || isSpeltLike(tokens[0], term.Core)) {
			chosen, chosenRank, isChosen = term, rank, true
		}
	}
	return chosen, isChosen
}

// isSpeltLike tells "marché" from "marche", "la Terreur" from "la terreur" and "SA" from "Sa".
// Only a capital letter may lack its accent.
func isSpeltLike(token grammar.Token, name string) bool {
	const maxShortAcronymLength = 3
	first := grammar.GetFirstToken(name)
	if first.IsCapitalized() && !token.IsCapitalized() || name == strings.ToUpper(name) && len(name) <= maxShortAcronymLength && token.Text != name {
		return false
	}
	if token.Text == strings.ToUpper(token.Text) || strings.ContainsAny(name, " -") {
		return true
	}
	word, expected := grammar.ToSingular(token.Lower), grammar.ToSingular(first.Lower)
	return word == expected || token.IsCapitalized() && removeFirstRune(word) == removeFirstRune(expected)
}

func removeFirstRune(word string) string {
	_, size := utf8.DecodeRuneInString(word)
	return word[size:]
}
