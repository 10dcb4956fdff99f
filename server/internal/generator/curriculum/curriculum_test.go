package curriculum

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/generator/grammar"
)

func findTerm(t *testing.T, subjectName, phrase string) Term {
	t.Helper()
	term, isFound := NewGlossary(subjectName, "").FindTerm(phrase)
	require.True(t, isFound, phrase)
	return term
}

func listMatchedNames(subjectName, text string) []string {
	var names []string
	for _, match := range NewGlossary(subjectName, text).FindMatches(grammar.Tokenize(text)) {
		names = append(names, match.Term.Core)
	}
	return names
}

func TestEveryListedTermHasAKnownKind(t *testing.T) {
	for _, listName := range allListNames {
		for _, term := range readTermList(listName) {
			assert.Contains(t, []Kind{Idea, Event, Text, Organization, People, Place, Object}, term.Kind, term.Core)
		}
	}
}

func TestNoListedNameKeepsAMarker(t *testing.T) {
	for _, listName := range allListNames {
		for _, term := range readTermList(listName) {
			assert.NotRegexp(t, `[*~=;]|^ | $|^$`, term.Core)
		}
	}
}

func TestListNamesEachTermOnce(t *testing.T) {
	for _, listName := range allListNames {
		seenNames := map[string]bool{}
		for _, term := range readTermList(listName) {
			assert.False(t, seenNames[term.Core], "%s: %s", listName, term.Core)
			seenNames[term.Core] = true
		}
	}
}

func TestTermIsFoundRegardlessOfArticleAndNumber(t *testing.T) {
	assert.Equal(t, "oligopole", findTerm(t, "SES", "Les oligopoles").Core)
}

func TestLongestTermIsMatched(t *testing.T) {
	assert.Equal(t, []string{"socialisation primaire"}, listMatchedNames("SES", "On observe la socialisation primaire."))
}

func TestProperNameNeedsItsCapital(t *testing.T) {
	assert.NotContains(t, listMatchedNames("Histoire-Géographie", "On vit dans la terreur."), "Terreur")
}

func TestTermOfAnotherSubjectIsNotKey(t *testing.T) {
	assert.False(t, findTerm(t, "Français", "l'oligopole").IsKey())
}

func TestEverydayWordIsNotKey(t *testing.T) {
	assert.False(t, findTerm(t, "Français", "le commentaire").IsKey())
}

func TestSiblingsLeaveOutTheSynonyms(t *testing.T) {
	term := findTerm(t, "SES", "le price taker")

	require.NotEmpty(t, term.ListSiblings())
	for _, sibling := range term.ListSiblings() {
		assert.NotEqual(t, "preneur de prix", sibling.Core)
	}
}

func TestMatchesAreOrderedAndDoNotOverlap(t *testing.T) {
	words := strings.Fields("la le socialisation primaire monopole naturel de taux chômage , « est")
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOf(rapid.SampledFrom(words)).Draw(t, "words"), " ")

		previousIndex := -1
		for _, match := range NewGlossary("SES", text).FindMatches(grammar.Tokenize(text)) {
			assert.Greater(t, match.FirstIndex, previousIndex)
			previousIndex = match.LastIndex
		}
	})
}
