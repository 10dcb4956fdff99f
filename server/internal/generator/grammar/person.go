package grammar

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"
)

// Person is a name found in a text.
type Person struct {
	// Name is as written, with the first name when there is one.
	Name string
	// Surname identifies the person across mentions. A monarch's is the whole name.
	Surname string
	Gender  Gender
	// Field groups people who could be mistaken for each other. It is empty for an unlisted person.
	Field string
	// Rank is the position in Field, which is roughly chronological.
	Rank int
	// Start and End are the byte offsets of Name.
	Start, End int
}

// Values of Person.Field.
const (
	PhilosopherField = "philosophers"
	WriterField      = "writers"
	ScientistField   = "scientists"
)

var authorFields = NewWordSet("philosophers writers economists sociologists scientists historians")

// IsAuthor reports a listed person who is known for writing.
func (person Person) IsAuthor() bool { return authorFields[person.Field] }

var (
	listedPeople = readListedPeople()

	firstNameSections   = readLexiconSections("first-names.txt")
	masculineFirstNames = NewWordSet(firstNameSections["masculine"])
	feminineFirstNames  = NewWordSet(firstNameSections["feminine"])

	nameParticles       = NewWordSet("de d' du von van")
	regnalNumberPattern = regexp.MustCompile(`^(?:[IVX]+|Ier|1er)$`)
	romanOrdinalPattern = regexp.MustCompile(`^[IVX]+(?:e|er|re|ère|ème|è)$`)
	// eponymOpeners come before a name that designates no person: "le plan Marshall", "l'affaire Dreyfus".
	eponymOpeners = NewWordSet("plan loi lois affaire doctrine rue place musée lycée collège prix ligne code rapport à en")
)

func readListedPeople() map[string]Person {
	people := map[string]Person{}
	for field, entries := range readLexiconSections("people.txt") {
		for rank, entry := range strings.Fields(entries) {
			surname, isWoman := strings.CutSuffix(strings.ReplaceAll(entry, "_", " "), "*")
			person := Person{Name: Capitalize(surname), Surname: surname, Gender: Masculine, Field: field, Rank: rank}
			if isWoman {
				person.Gender = Feminine
			}
			people[strings.ToLower(surname)] = person
		}
	}
	return people
}

// ListPeopleInField returns the listed people of a Person.Field, in alphabetical order.
func ListPeopleInField(field string) []Person {
	var people []Person
	for _, key := range slices.Sorted(maps.Keys(listedPeople)) {
		if listedPeople[key].Field == field {
			people = append(people, listedPeople[key])
		}
	}
	return people
}

// isRomanOrdinal reports whether token is an ordinal such as "XIXe".
func isRomanOrdinal(token Token) bool { return romanOrdinalPattern.MatchString(token.Text) }

// FindPeople returns the names in text that have a listed surname or first name, or that follow an author's title.
func FindPeople(text string) []Person {
	var people []Person
	tokens := Tokenize(text)
	for index := 0; index < len(tokens); index++ {
		previous := GetToken(tokens, index-1)
		person, tokenCount := matchPerson(text, tokens[index:])
		if field, isTitled := findTitleField(tokens, index); isTitled && person.Field == "" {
			tokenCount = max(tokenCount, countNameTokens(tokens[index:], true))
			last := tokens[index+tokenCount-1]
			person = Person{
				Name: text[tokens[index].Start:last.End], Surname: last.Text, Gender: cmp.Or(person.Gender, Masculine), Field: field,
				Start: tokens[index].Start, End: last.End,
			}
		}
		isEponym := eponymOpeners[previous.Lower] && (previous.Lower != "à" || person.Surname == "Washington")
		if tokenCount > 0 && !isEponym && !articles[previous.Lower] {
			people = append(people, person)
		}
		index += max(0, tokenCount-1)
	}
	return people
}

var fieldsByTitle = map[string]string{
	"philosophe": PhilosopherField, "sociologue": "sociologists", "anthropologue": "sociologists", "politiste": "sociologists",
	"économiste": "economists", "historien": "historians", "historienne": "historians", "géographe": "historians",
	"écrivain": "writers", "poète": "writers", "romancier": "writers", "dramaturge": "writers", "critique": "writers", "linguiste": "writers",
}

// findTitleField returns the field of the name at index when an author's title comes before it: "le sociologue américain Robert Park".
func findTitleField(tokens []Token, index int) (string, bool) {
	if !tokens[index].IsCapitalized() || !tokens[index].IsContentWord() {
		return "", false
	}
	titleIndex := index - 1
	if adjective := GetToken(tokens, titleIndex).Text; fieldsByTitle[adjective] == "" && IsAdjective(adjective) {
		titleIndex--
	}
	field := fieldsByTitle[GetToken(tokens, titleIndex).Text]
	article := GetToken(tokens, titleIndex-1).Lower
	return field, field != "" && (article == "le" || article == "l'" || article == "du" || article == "la" && field != "writers")
}

// maxNameByteCount bounds the text that MatchLeadingPerson reads.
const maxNameByteCount = 60

// MatchLeadingPerson returns the person whose name starts text.
func MatchLeadingPerson(text string) (Person, bool) {
	if first := GetFirstToken(text); !first.IsCapitalized() && first.Lower != "de" {
		return Person{}, false
	}
	person, tokenCount := matchPerson(text, Tokenize(text[:min(len(text), maxNameByteCount)]))
	return person, tokenCount > 0
}

// matchPerson returns a tokenCount of 0 when tokens do not start with a name.
func matchPerson(text string, tokens []Token) (person Person, tokenCount int) {
	first, second := GetToken(tokens, 0), GetToken(tokens, 1)
	if !first.IsCapitalized() && !second.IsCapitalized() {
		return Person{}, 0
	}
	hasFirstName := masculineFirstNames[first.Text] || feminineFirstNames[first.Text]
	_, isListed := listedPeople[first.Lower]
	_, isListedPair := listedPeople[first.Lower+" "+second.Lower]
	_, isSecondListed := listedPeople[second.Lower]
	switch {
	case isListedPair && (first.IsCapitalized() || first.Lower == "de"):
		tokenCount = 2
	case first.IsCapitalized() && (hasFirstName || isListed ||
		first.IsContentWord() && !eponymOpeners[first.Lower] && !IsVerbForm(first) && isSecondListed && second.IsCapitalized()):
		tokenCount = countNameTokens(tokens, hasFirstName)
	}
	if tokenCount == 0 || tokenCount == 1 && !isListed {
		return Person{}, 0
	}
	last := tokens[tokenCount-1]
	// The longest listed ending of the name is its surname.
	for _, token := range tokens[:tokenCount] {
		if person, isListed = listedPeople[strings.ToLower(text[token.Start:last.End])]; isListed {
			break
		}
	}
	person.Name, person.Start, person.End = text[first.Start:last.End], first.Start, last.End
	if !isListed {
		person.Surname, person.Gender = last.Text, Masculine
	}
	if regnalNumberPattern.MatchString(last.Text) {
		person.Surname = person.Name
	}
	if feminineFirstNames[first.Text] {
		person.Gender = Feminine
	}
	return person, tokenCount
}

const maxNameTokenCount = 5

func countNameTokens(tokens []Token, hasFirstName bool) int {
	count := 1
	for count < maxNameTokenCount {
		next, afterNext := GetToken(tokens, count), GetToken(tokens, count+1)
		switch {
		case regnalNumberPattern.MatchString(next.Text) && afterNext.Text != ".":
			return count + 1
		case next.IsCapitalized() && (next.IsContentWord() || afterNext.IsCapitalized()):
			count++
		case hasFirstName && count == 1 && nameParticles[next.Text] && afterNext.IsCapitalized(),
			next.Text == "." && len(tokens[count-1].Text) == 1 && afterNext.IsCapitalized():
			count += 2
		default:
			return count
		}
	}
	return count
}
