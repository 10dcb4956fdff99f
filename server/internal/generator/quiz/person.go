package quiz

import (
	"math"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// draftPersonQuestion offers other people of the lesson, then listed people of the same field.
func (writer *Writer) draftPersonQuestion(prompt string, current fact.Fact) draft {
	answer := current.Person
	if grammar.Mentions(prompt, answer.Surname) {
		return draft{}
	}
	// An unlisted person is taken to be a contemporary of the first listed one. Among writers, it may be a character.
	if index := slices.IndexFunc(writer.analysis.People, func(person grammar.Person) bool { return person.Field != "" }); answer.Field == "" && index >= 0 {
		if writer.analysis.People[index].Field == grammar.WriterField {
			return draft{}
		}
		answer.Field, answer.Rank = writer.analysis.People[index].Field, writer.analysis.People[index].Rank
	}
	field := answer.Field
	// A scholar whom only a title places in a field is more often a recent one than an ancient one.
	if peers := grammar.ListPeopleInField(field); !slices.ContainsFunc(peers, func(peer grammar.Person) bool { return peer.Surname == answer.Surname }) && current.Person.Field != "" {
		answer.Rank = len(peers)
	}
	const outsiderPenalty, ranksPerDistanceUnit = 1.5, 20
	lessonPeople := writer.analysis.People[:min(len(writer.analysis.People), maxPeerCount)]
	actorSurnames := map[string]bool{}
	for _, other := range slices.Concat(writer.factsByKind[fact.Actor], writer.factsByKind[fact.Thesis], writer.factsByKind[fact.Biography]) {
		actorSurnames[other.Person.Surname] = true
	}
	var candidates []candidate
	for index, person := range slices.Concat(lessonPeople, grammar.ListPeopleInField(field)) {
		isSamePerson := grammar.SharesStem(person.Name, answer.Name) && !hasRegnalNumber(person) ||
			isNapoleon(person) && (isNapoleon(answer) || index >= len(lessonPeople))
		isGenderRevealed := strings.HasPrefix(prompt, "Quelle femme") || strings.HasPrefix(prompt, "De qui s'agit") || answer.Gender == grammar.Masculine
		// An unlisted name that does nothing in the lesson may be another name of the answer.
		isObscure := person.Field == "" && !hasRegnalNumber(person) && !actorSurnames[person.Surname] && field != ""
		isCoauthor := answer.IsAuthor() && (writer.analysis.AreAssociated(answer, person) || coauthors[answer.Surname] == person.Surname || coauthors[person.Surname] == answer.Surname)
		isOutsider := person.Field != "" && field != "" && person.IsAuthor() != answer.IsAuthor() || person.Field != field && (field == grammar.WriterField || person.Field == grammar.WriterField)
		// "Becker" would repeat "Gary Becker".
		isAmbiguous := len(curriculum.ListPeopleNamed(person.Name)) > 1
		if isSamePerson || isAmbiguous || isObscure || isOutsider || isCoauthor || strings.Contains(current.Source+prompt, person.Surname) ||
			isGenderRevealed && person.Gender != answer.Gender {
			continue
		}
		distance := outsiderPenalty*penalize(index >= len(lessonPeople)) + penalize(person.Field != answer.Field) +
			penalize(!actorSurnames[person.Surname]) +
			math.Abs(float64(person.Rank-answer.Rank))/ranksPerDistanceUnit
		candidates = append(candidates, candidate{text: formatPersonName(person), distance: distance})
	}
	return draft{prompt, formatPersonName(current.Person), writer.rankCandidates(candidates)}
}

// formatPersonName returns the usual full name when it is known, so that a first name singles no option out.
func formatPersonName(person grammar.Person) string {
	if namesakes := curriculum.ListPeopleNamed(person.Name); len(namesakes) == 1 {
		return namesakes[0].Core
	}
	return grammar.Capitalize(person.Name)
}

func hasRegnalNumber(person grammar.Person) bool {
	return person.Field == "" && person.Surname == person.Name
}

// isNapoleon reports the one person of the curriculum whom lessons call by two unrelated names.
func isNapoleon(person grammar.Person) bool {
	return strings.Contains(person.Name, "Napoléon") || strings.Contains(person.Name, "Bonaparte")
}

// coauthors pairs the people whose ideas are each other's.
var coauthors = map[string]string{"Socrate": "Platon", "Marx": "Engels", "Bourdieu": "Passeron"}
