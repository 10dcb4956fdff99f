package quiz

import (
	"math"
	"slices"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// draftPersonQuestion offers other people of the lesson, then listed people of the same field.
// All are given by surname, so that a first name does not single one out.
func (writer *Writer) draftPersonQuestion(prompt string, current fact.Fact) draft {
	answer := current.Person
	if grammar.Mentions(prompt, answer.Surname) {
		return draft{}
	}
	// An unlisted person is taken to be a contemporary of the first listed one.
	if index := slices.IndexFunc(writer.analysis.People, func(person grammar.Person) bool { return person.Field != "" }); answer.Field == "" && index >= 0 {
		answer.Field, answer.Rank = writer.analysis.People[index].Field, writer.analysis.People[index].Rank
	}
	field := answer.Field
	const outsiderPenalty, ranksPerDistanceUnit = 1.5, 20
	lessonPeople := writer.analysis.People[:min(len(writer.analysis.People), maxPeerCount)]
	actorSurnames := map[string]bool{}
	for _, other := range slices.Concat(writer.factsByKind[fact.Actor], writer.factsByKind[fact.Thesis]) {
		actorSurnames[other.Person.Surname] = true
	}
	var candidates []candidate
	for index, person := range slices.Concat(lessonPeople, grammar.ListPeopleInField(field)) {
		isSamePerson := grammar.SharesStem(person.Name, answer.Name) && !hasRegnalNumber(person) ||
			isNapoleon(person) && (isNapoleon(answer) || index >= len(lessonPeople))
		isGenderRevealed := strings.HasPrefix(prompt, "Quelle femme") || answer.Gender == grammar.Masculine
		// An unlisted name that does nothing in the lesson may be another name of the answer.
		isObscure := person.Field == "" && !hasRegnalNumber(person) && !actorSurnames[person.Surname] && field != ""
		isCoauthor := answer.IsAuthor() && (writer.analysis.AreAssociated(answer, person) || isSocratic(answer) && isSocratic(person))
		if isSamePerson || isObscure || isCoauthor || strings.Contains(current.Source+prompt, person.Surname) ||
			isGenderRevealed && person.Gender != answer.Gender {
			continue
		}
		distance := outsiderPenalty*penalize(index >= len(lessonPeople)) + penalize(person.Field != answer.Field) +
			penalize(!actorSurnames[person.Surname]) +
			math.Abs(float64(person.Rank-answer.Rank))/ranksPerDistanceUnit
		candidates = append(candidates, candidate{text: formatSurname(person), distance: distance})
	}
	return draft{prompt, formatSurname(current.Person), writer.rankCandidates(candidates)}
}

// formatSurname keeps whole a name whose surname is never said alone: "Olympe de Gouges".
func formatSurname(person grammar.Person) string {
	if strings.HasSuffix(person.Name, " de "+person.Surname) && person.Gender == grammar.Feminine {
		return person.Name
	}
	return grammar.Capitalize(person.Surname)
}

func hasRegnalNumber(person grammar.Person) bool {
	return person.Field == "" && person.Surname == person.Name
}

// isNapoleon reports the one person of the curriculum whom lessons call by two unrelated names.
func isNapoleon(person grammar.Person) bool {
	return strings.Contains(person.Name, "Napoléon") || strings.Contains(person.Name, "Bonaparte")
}

// isSocratic reports Socrates or Plato, who wrote down what Socrates says.
func isSocratic(person grammar.Person) bool {
	return person.Surname == "Socrate" || person.Surname == "Platon"
}
