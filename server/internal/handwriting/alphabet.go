package handwriting

import (
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
)

// blankClass is the CTC class that emits nothing.
const blankClass = 0

// class is one output of the network.
type class struct {
	character rune
	// folded is frenchtext.Fold of a letter or digit, and empty for any other class.
	folded string
}

func (c class) isLetter() bool { return c.folded != "" && !c.isDigit() }

func (c class) isDigit() bool { return unicode.IsDigit(c.character) }

// alphabet is indexed like the network's output.
type alphabet []class

func newAlphabet(characters string) alphabet {
	classes := alphabet{blankClass: {}}
	for _, character := range characters {
		current := class{character: character}
		if frenchtext.IsWordCharacter(character) {
			current.folded = frenchtext.Fold(string(character))
		}
		classes = append(classes, current)
	}
	return classes
}

func (a alphabet) formatText(classIndices []int) string {
	characters := make([]rune, len(classIndices))
	for index, classIndex := range classIndices {
		characters[index] = a[classIndex].character
	}
	return string(characters)
}

// foldText returns the folded letters and digits of classIndices.
func (a alphabet) foldText(classIndices []int) string {
	var folded strings.Builder
	for _, classIndex := range classIndices {
		folded.WriteString(a[classIndex].folded)
	}
	return folded.String()
}
