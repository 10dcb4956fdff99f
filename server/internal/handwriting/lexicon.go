package handwriting

import (
	"fmt"
	"slices"
	"sort"
	"strconv"
	"strings"
	"unicode"

	"buvard/server/internal/frenchtext"
)

// lexicon is a sorted list of folded words with their frequencies.
type lexicon struct {
	keys []string
	// spellings[i] lists the accented forms of keys[i], separated by spaces, the most frequent
	// first. It is empty when the key is the only form.
	spellings []string
	// cumulativeCounts[i] is the total count of keys[:i].
	cumulativeCounts []int
}

// keyRange is the half-open range of the lexicon's keys that share a prefix.
type keyRange struct{ start, end int }

// parseLexicon reads the sorted lines of "key count spelling..." that training/lexicon.py writes.
func parseLexicon(text string) (*lexicon, error) {
	lineCount := strings.Count(text, "\n")
	words := &lexicon{
		keys:             make([]string, 0, lineCount),
		spellings:        make([]string, 0, lineCount),
		cumulativeCounts: make([]int, 1, lineCount+1),
	}
	totalCount := 0
	for line := range strings.Lines(text) {
		key, fields, _ := strings.Cut(strings.TrimSpace(line), " ")
		countField, spellings, _ := strings.Cut(fields, " ")
		count, err := strconv.Atoi(countField)
		if err != nil {
			return nil, fmt.Errorf("count of key %q: %w", key, err)
		}
		totalCount += count
		words.keys = append(words.keys, key)
		words.spellings = append(words.spellings, spellings)
		words.cumulativeCounts = append(words.cumulativeCounts, totalCount)
	}
	return words, nil
}

// narrowRange keeps the keys that have letter at index. The keys must share their first index bytes.
func (l *lexicon) narrowRange(keys keyRange, index int, letter byte) keyRange {
	candidates := l.keys[keys.start:keys.end]
	findFirst := func(minimum byte) int {
		return keys.start + sort.Search(len(candidates), func(i int) bool {
			return len(candidates[i]) > index && candidates[i][index] >= minimum
		})
	}
	return keyRange{findFirst(letter), findFirst(letter + 1)}
}

// getProbability returns the share of all word occurrences that keys hold.
func (l *lexicon) getProbability(keys keyRange) float64 {
	count := l.cumulativeCounts[keys.end] - l.cumulativeCounts[keys.start]
	return float64(count) / float64(l.cumulativeCounts[len(l.keys)])
}

// containsWords reports whether every run of letters and digits of text is in the lexicon.
func (l *lexicon) containsWords(text string) bool {
	return !slices.ContainsFunc(frenchtext.FoldWords(text), func(key string) bool {
		_, isKnown := slices.BinarySearch(l.keys, key)
		return !isKnown
	})
}

// restoreAccents respells each run of letters of text whose accents match no form in the lexicon.
func (l *lexicon) restoreAccents(text string) string {
	characters := []rune(text)
	for start := 0; start < len(characters); start++ {
		end := start
		for end < len(characters) && unicode.IsLetter(characters[end]) {
			end++
		}
		l.respellWord(characters[start:end])
		start = end
	}
	return string(characters)
}

// respellWord changes the accents of word in place, and keeps the case of each letter.
func (l *lexicon) respellWord(word []rune) {
	index, isKnown := slices.BinarySearch(l.keys, frenchtext.Fold(string(word)))
	if !isKnown {
		return
	}
	spellings := strings.Fields(l.spellings[index])
	if len(spellings) == 0 {
		spellings = []string{l.keys[index]}
	}
	spelling := []rune(spellings[0])
	if len(spelling) != len(word) || slices.Contains(spellings, strings.ToLower(string(word))) {
		return
	}
	for position, letter := range spelling {
		if unicode.IsUpper(word[position]) {
			letter = unicode.ToUpper(letter)
		}
		word[position] = letter
	}
}
