package handwriting

import (
	"cmp"
	"math"
	"slices"
)

const (
	beamWidth = 24
	// A class below this probability in a frame does not extend a prefix there.
	minClassProbability = 0.0005
	// A prefix whose probability is below this share of the best one leaves the beam.
	minRelativeProbability = 1e-6
)

// prefix is a node of the tree of readings: its parent's text and one more character.
type prefix struct {
	parent   *prefix
	children []*prefix
	// classIndex is the last character, and blankClass at the root.
	classIndex int
	word       wordState
	// languageFactor is what the language model multiplies the probability by for that character.
	languageFactor float64
	// nextIndex locates the prefix among the next frame's hypotheses, if it is there.
	nextIndex int
}

// hypothesis is a prefix with the probabilities of its paths that end in a blank and in a character.
type hypothesis struct {
	*prefix
	blank, nonBlank float64
}

func (h hypothesis) getProbability() float64 { return h.blank + h.nonBlank }

// beamSearch is a CTC prefix beam search under a language model.
type beamSearch struct {
	alphabet   alphabet
	model      *languageModel
	beam, next []hypothesis
}

// searchReadings returns the most probable readings of frames, the best first. Their probabilities
// are relative to each other.
func searchReadings(frames [][]float64, classes alphabet, model *languageModel) []hypothesis {
	root := &prefix{word: model.startWord()}
	search := beamSearch{alphabet: classes, model: model, beam: []hypothesis{{prefix: root, blank: 1}}}
	for _, probabilities := range frames {
		search.extendBeam(probabilities)
		search.pruneBeam()
	}
	for _, current := range search.beam {
		probability := current.getProbability() * math.Exp(model.scoreWordEnd(current.word))
		search.next = append(search.next, hypothesis{prefix: current.prefix, blank: probability})
	}
	search.pruneBeam()
	return search.beam
}

func (s *beamSearch) extendBeam(probabilities []float64) {
	for _, current := range s.beam {
		unchanged := s.getNext(current.prefix)
		unchanged.blank += current.getProbability() * probabilities[blankClass]
		unchanged.nonBlank += current.nonBlank * probabilities[current.classIndex]
	}
	for classIndex, classProbability := range probabilities {
		if classIndex == blankClass || classProbability < minClassProbability {
			continue
		}
		for _, current := range s.beam {
			probability := current.getProbability()
			if classIndex == current.classIndex {
				// A doubled character needs a blank between its two occurrences.
				probability = current.blank
			}
			child := s.getChild(current.prefix, classIndex)
			s.getNext(child).nonBlank += probability * classProbability * child.languageFactor
		}
	}
}

func (s *beamSearch) getChild(parent *prefix, classIndex int) *prefix {
	for _, child := range parent.children {
		if child.classIndex == classIndex {
			return child
		}
	}
	word, score := s.model.scoreClass(parent.word, s.alphabet[parent.classIndex], s.alphabet[classIndex])
	child := &prefix{parent: parent, classIndex: classIndex, word: word, languageFactor: math.Exp(score)}
	parent.children = append(parent.children, child)
	return child
}

// getNext returns the next frame's hypothesis for node. The pointer is valid until the next call.
func (s *beamSearch) getNext(node *prefix) *hypothesis {
	if node.nextIndex >= len(s.next) || s.next[node.nextIndex].prefix != node {
		node.nextIndex = len(s.next)
		s.next = append(s.next, hypothesis{prefix: node})
	}
	return &s.next[node.nextIndex]
}

// pruneBeam makes the best next hypotheses the beam, scaled so that they cannot underflow.
func (s *beamSearch) pruneBeam() {
	best := slices.MaxFunc(s.next, compareHypotheses).getProbability()
	kept := slices.DeleteFunc(s.next, func(current hypothesis) bool {
		return current.getProbability() < best*minRelativeProbability
	})
	slices.SortFunc(kept, func(left, right hypothesis) int { return compareHypotheses(right, left) })
	s.beam, s.next = kept[:min(len(kept), beamWidth)], s.beam[:0]
	for index := range s.beam {
		s.beam[index].blank /= best
		s.beam[index].nonBlank /= best
	}
}

func compareHypotheses(left, right hypothesis) int {
	return cmp.Compare(left.getProbability(), right.getProbability())
}

// listClasses returns the characters of the prefix, in reading order.
func (p *prefix) listClasses() []int {
	var classIndices []int
	for node := p; node.parent != nil; node = node.parent {
		classIndices = append(classIndices, node.classIndex)
	}
	slices.Reverse(classIndices)
	return classIndices
}
