package computed

import (
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
)

// Topic identifies a family of computed exercises. Its values are stable, so they can be stored.
type Topic string

// gradeLevel counts school years from 6e.
type gradeLevel int

const (
	sixieme gradeLevel = iota
	cinquieme
	quatrieme
	troisieme
	seconde
	premiere
	terminale
)

// A grade draws from at least minShapeCount shapes, and leaves out the easiest beyond maxShapeCount.
const (
	minShapeCount = 2
	maxShapeCount = 3
)

// gradePrefixes is indexed by gradeLevel.
var gradePrefixes = [][]string{
	{"6", "six"}, {"5", "cinq"}, {"4", "quatr"}, {"3", "trois"}, {"2", "second"}, {"1", "prem"}, {"t"},
}

// parseGrade reads any usual spelling, such as "2nde" or "Seconde". An unknown grade counts as 3e.
func parseGrade(grade string) gradeLevel {
	folded := frenchtext.Fold(grade)
	for level, prefixes := range gradePrefixes {
		if slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(folded, prefix) }) {
			return gradeLevel(level)
		}
	}
	return troisieme
}

type topicDefinition struct {
	topic Topic
	// names are the phrases that name the topic, separated by commas. One in a title is enough.
	names string
	// terms is the other vocabulary of its lessons.
	terms string
	// shapes is sorted by grade.
	shapes []shape
}

// ParseTopic returns the topic whose identifier is id.
func ParseTopic(id string) (Topic, bool) {
	definition, isKnown := findDefinition(Topic(id))
	return definition.topic, isKnown
}

func findDefinition(topic Topic) (topicDefinition, bool) {
	for _, definition := range slices.Concat(mathsTopics, physicsTopics) {
		if definition.topic == topic {
			return definition, true
		}
	}
	return topicDefinition{}, false
}

// selectShapes returns the most advanced shapes that grade has met.
func (d topicDefinition) selectShapes(grade gradeLevel) []shape {
	end := minShapeCount
	for end < len(d.shapes) && d.shapes[end].grade <= grade {
		end++
	}
	start := max(end-maxShapeCount, 0)
	for start > 0 && d.shapes[start-1].grade == d.shapes[start].grade {
		start--
	}
	return d.shapes[start:end]
}
