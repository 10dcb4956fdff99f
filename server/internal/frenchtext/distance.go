package frenchtext

import "unicode/utf8"

// ComputeEditDistance returns the Levenshtein distance between left and right, in runes.
func ComputeEditDistance(left, right string) int {
	rightRunes := []rune(right)
	distances := make([]int, len(rightRunes)+1)
	for index := range distances {
		distances[index] = index
	}
	for _, leftRune := range left {
		diagonal := distances[0]
		distances[0]++
		for index, rightRune := range rightRunes {
			substitution := diagonal
			if leftRune != rightRune {
				substitution++
			}
			diagonal = distances[index+1]
			distances[index+1] = min(substitution, diagonal+1, distances[index]+1)
		}
	}
	return distances[len(rightRunes)]
}

// ComputeSimilarity returns 1 minus the edit distance over the longer length: 1 for equal
// strings, 0 for unrelated ones. It does not fold its arguments.
func ComputeSimilarity(left, right string) float64 {
	maxLength := max(utf8.RuneCountInString(left), utf8.RuneCountInString(right), 1)
	return 1 - float64(ComputeEditDistance(left, right))/float64(maxLength)
}
