package curriculum

import (
	"slices"
	"strings"
	"sync"

	"buvard/server/internal/frenchtext"
)

// loadPeople indexes the people of definitions/people.txt by the last word of their name.
var loadPeople = sync.OnceValue(func() map[string][]Term {
	people := map[string][]Term{}
	for name, definition := range readDefinitions("people") {
		words := splitName(name)
		people[words[len(words)-1]] = append(people[words[len(words)-1]], Term{Core: name, Definition: definition, Kind: Individual})
	}
	for _, namesakes := range people {
		slices.SortFunc(namesakes, func(left, right Term) int { return strings.Compare(left.Core, right.Core) })
	}
	return people
})

var nameSeparatorReplacer = strings.NewReplacer("'", " ", ".", " ")

// splitName returns the folded words of name. A hyphen joins: "Waldeck-Rousseau" is no "Rousseau".
func splitName(name string) []string {
	return strings.Fields(frenchtext.Fold(nameSeparatorReplacer.Replace(name)))
}

// ListPeopleNamed returns the person of that very name, or else those whose full name has every word of name, and ends like it.
func ListPeopleNamed(name string) []Term {
	words := splitName(name)
	if len(words) == 0 {
		return nil
	}
	namesakes := loadPeople()[words[len(words)-1]]
	if index := slices.IndexFunc(namesakes, func(person Term) bool { return slices.Equal(splitName(person.Core), words) }); index >= 0 {
		return []Term{namesakes[index]}
	}
	return slices.DeleteFunc(slices.Clone(namesakes), func(person Term) bool {
		fullNameWords := splitName(person.Core)
		// An initial stands for any first name.
		return slices.ContainsFunc(words, func(word string) bool { return len(word) > 1 && !slices.Contains(fullNameWords, word) })
	})
}
