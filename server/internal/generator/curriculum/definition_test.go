package curriculum

import (
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator/grammar"
)

func TestEveryDefinitionNamesAListedTermWithTheArticleThatACardWrites(t *testing.T) {
	for _, listName := range allListNames {
		names := map[string]bool{}
		for _, term := range readTermList(listName) {
			name, _ := grammar.AddDefiniteArticle(term.Core, term.Agreement)
			names[name] = true
		}
		for name := range readDefinitions(listName) {
			assert.True(t, names[name], "%s: %s", listName, name)
		}
	}
}

func TestEveryDefinitionIsOnePhraseThatFitsAnOption(t *testing.T) {
	for _, listName := range append(slices.Clone(allListNames), "people") {
		for name, definition := range readDefinitions(listName) {
			assert.LessOrEqual(t, utf8.RuneCountInString(definition), 150, name)
			assert.NotRegexp(t, `[:;()’]|[^C]\.$|^ | $`, definition, name)
		}
	}
}

func TestSynonymHasTheDefinitionOfTheFirstName(t *testing.T) {
	assert.Equal(t, findTerm(t, "SES", "le preneur de prix").Definition, findTerm(t, "SES", "le price taker").Definition)
}

func listFullNames(name string) []string {
	var fullNames []string
	for _, person := range ListPeopleNamed(name) {
		fullNames = append(fullNames, person.Core)
	}
	return fullNames
}

func TestSurnameNamesEveryNamesake(t *testing.T) {
	assert.Equal(t, []string{"Gary Becker", "Howard Becker"}, listFullNames("Becker"))
}

func TestExactNameExcludesTheLongerOnes(t *testing.T) {
	assert.Equal(t, []string{"François Ier"}, listFullNames("François Ier"))
}

func TestPartOfAHyphenatedSurnameDoesNotNameItsBearer(t *testing.T) {
	assert.Equal(t, []string{"Jean-Jacques Rousseau"}, listFullNames("Rousseau"))
}

func TestAnotherFirstNameNamesNobody(t *testing.T) {
	assert.Empty(t, listFullNames("Boris Becker"))
}
