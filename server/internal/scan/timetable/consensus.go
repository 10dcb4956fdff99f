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
	// A room letter is the page's convention when this many rooms have it.
	minRoomLetterCount = 2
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
		current.room = restoreRoomLetter(current.room, lessons)
	}
	for index := range lessons {
		current := &lessons[index]
		isLegible := isUnknown(*current) && current.subject.Score >= guessedConfidence
		if current.subject.Score >= scan.FlagThreshold || isLegible {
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

// restoreRoomLetter turns "8226" back into "B226" or "S226" on a page whose rooms have that letter.
func restoreRoomLetter(room string, lessons []lesson) string {
	if room == "" {
		return room
	}
	for _, letter := range map[byte]string{'8': "BS", '5': "S", '0': "DC", '4': "A"}[room[0]] {
		sameLengthCount := 0
		for _, other := range lessons {
			if len(other.room) == len(room) && rune(other.room[0]) == letter {
				sameLengthCount++
			}
		}
		if sameLengthCount >= minRoomLetterCount {
			return string(letter) + room[1:]
		}
	}
	return room
}
