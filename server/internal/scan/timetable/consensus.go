package timetable

import (
	"slices"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/scan"
	"buvard/server/internal/subject"
)

const (
	minTeacherSimilarity = 0.75
	minNameSimilarity    = 0.75
)

// applyConsensus corrects doubtful lessons from the others of the same page, since a subject and
// its teacher come back several times a week.
func applyConsensus(lessons []lesson, matcher *subject.Matcher) {
	isUnknown := func(candidate lesson) bool {
		_, isKnown := matcher.MatchWhole(candidate.subject.Name)
		return !isKnown && candidate.subject.Name != ""
	}
	unknown := slices.DeleteFunc(slices.Clone(lessons), func(candidate lesson) bool { return !isUnknown(candidate) })
	for index := range lessons {
		current := &lessons[index]
		if isUnknown(*current) {
			current.subject.Name = findCommonSpelling(current.subject.Name, unknown)
		}
	}
	for index := range lessons {
		current := &lessons[index]
		if current.subject.Score >= scan.FlagThreshold {
			continue
		}
		if name, isFound := findTeacherSubject(current.teacher, lessons); isFound {
			current.subject.Name = name
		}
	}
}

// findCommonSpelling returns the surest spelling, among lessons, of a misread or clipped name.
func findCommonSpelling(name string, lessons []lesson) string {
	key := []rune(frenchtext.Fold(name))
	weights := map[string]float64{}
	best := name
	for _, other := range lessons {
		otherKey := []rune(frenchtext.Fold(other.subject.Name))
		compared := otherKey[:min(len(otherKey), max(len(key), 2*len(otherKey)/3))]
		if frenchtext.ComputeSimilarity(string(key), string(compared)) < minNameSimilarity {
			continue
		}
		weights[other.subject.Name] += other.subject.Score * float64(len(otherKey))
		if weights[other.subject.Name] > weights[best] {
			best = other.subject.Name
		}
	}
	return best
}

// findTeacherSubject returns the subject of teacher, if the sure lessons agree on one.
func findTeacherSubject(teacher string, lessons []lesson) (name string, isFound bool) {
	for _, other := range lessons {
		if teacher == "" || other.subject.Score < scan.FlagThreshold ||
			frenchtext.ComputeSimilarity(teacher, other.teacher) < minTeacherSimilarity {
			continue
		}
		if isFound && name != other.subject.Name {
			return "", false
		}
		name, isFound = other.subject.Name, true
	}
	return name, isFound
}
