package handwriting

import (
	"math"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
)

// foldedCharacters are the folded classes after the blank.
const foldedCharacters = "abcdefghijklmnopqrstuvwxyz0123456789"

// minLogLikelihood is the log-likelihood of a text that does not fit in the frames. It is finite so
// that scores can be added and subtracted.
const minLogLikelihood = -1e4

// foldFrames merges the classes that differ by case or accent, and counts punctuation and spaces
// as blanks.
func foldFrames(frames [][]float64, classes alphabet) [][]float64 {
	foldedIndices := make([]int, len(classes))
	for index, current := range classes {
		if current.folded != "" {
			foldedIndices[index] = strings.IndexByte(foldedCharacters, current.folded[0]) + 1
		}
	}
	folded := make([][]float64, len(frames))
	for frame, probabilities := range frames {
		folded[frame] = make([]float64, len(foldedCharacters)+1)
		for index, probability := range probabilities {
			folded[frame][foldedIndices[index]] += probability
		}
	}
	return folded
}

// encodeFolded returns the classes of text in the frames that foldFrames returns.
func encodeFolded(text string) []int {
	var classIndices []int
	// foldFrames counts the ligature as its first letter.
	for _, character := range frenchtext.Fold(strings.ReplaceAll(text, "œ", "o")) {
		if index := strings.IndexRune(foldedCharacters, character); index >= 0 {
			classIndices = append(classIndices, index+1)
		}
	}
	return classIndices
}

// decodeGreedily returns the text of the path that takes the most probable class of each frame.
func decodeGreedily(frames [][]float64) []int {
	path := make([]int, len(frames))
	for frame, probabilities := range frames {
		path[frame] = findMaximumIndex(probabilities, 0, len(probabilities)-1)
	}
	return slices.DeleteFunc(slices.Compact(path), func(classIndex int) bool { return classIndex == blankClass })
}

// listStates returns the CTC states of a text: its classes, with a blank around each.
func listStates(classIndices []int) []int {
	states := make([]int, 2*len(classIndices)+1)
	for index, classIndex := range classIndices {
		states[2*index+1] = classIndex
	}
	return states
}

// getFirstPredecessor returns the lowest state from which a path can step to state.
func getFirstPredecessor(states []int, state int) int {
	if state >= 2 && states[state] != states[state-2] {
		return state - 2
	}
	return max(state-1, 0)
}

// computeLogLikelihood sums the probabilities of every path that spells classIndices (the CTC
// forward algorithm).
func computeLogLikelihood(frames [][]float64, classIndices []int) float64 {
	states := listStates(classIndices)
	forward := make([]float64, len(states))
	forward[0] = 1
	logScale := 0.0
	for _, probabilities := range frames {
		total := math.SmallestNonzeroFloat64
		for state := len(states) - 1; state >= 0; state-- {
			forward[state] = sumValues(forward[getFirstPredecessor(states, state):state+1]) * probabilities[states[state]]
			total += forward[state]
		}
		for state := range forward {
			forward[state] /= total
		}
		logScale += math.Log(total)
	}
	return max(logScale+math.Log(sumValues(forward[max(len(forward)-2, 0):])), minLogLikelihood)
}

func sumValues(values []float64) float64 {
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return sum
}

// alignClasses returns the first frame of each of classIndices on their most probable path (the
// Viterbi algorithm).
func alignClasses(frames [][]float64, classIndices []int) []int {
	states := listStates(classIndices)
	scores := slices.Repeat([]float64{math.Inf(-1)}, len(states))
	scores[0] = 0
	stepSizes := make([]uint8, len(frames)*len(states))
	for frame, probabilities := range frames {
		for state := len(states) - 1; state >= 0; state-- {
			best := findMaximumIndex(scores, getFirstPredecessor(states, state), state)
			stepSizes[frame*len(states)+state] = uint8(state - best)
			scores[state] = scores[best] + math.Log(probabilities[states[state]])
		}
	}
	firstFrames := make([]int, len(classIndices))
	state := findMaximumIndex(scores, max(len(states)-2, 0), len(states)-1)
	for frame := len(frames) - 1; frame >= 0; frame-- {
		if states[state] != blankClass {
			firstFrames[state/2] = frame
		}
		state -= int(stepSizes[frame*len(states)+state])
	}
	return firstFrames
}

// findMaximumIndex searches values from first to last inclusive.
func findMaximumIndex(values []float64, first, last int) int {
	best := last
	for index := first; index < last; index++ {
		if values[index] > values[best] {
			best = index
		}
	}
	return best
}
