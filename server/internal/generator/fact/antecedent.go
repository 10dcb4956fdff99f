package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var impersonalPredicatePattern = regexp.MustCompile(
	`^(?:ne |n')?(?:y |en |fau[td]|fall|a fallu|exist|s'agi|suffi|sembl|rest|manqu|importe|appartient (?:à|aux?) .* d[e']|paraî|est pas jusqu|arrive que|convient|vaut mieux|se peut|peut (?:se produire|y avoir|arriver|s'agir|exister)|ne peut pas y|est (?:à ses yeux |pas |point )?de \pL+ .* que |doit pas y|doit y|(?:est|devient|était|serait) (?:\S+ ){1,2}(?:de |d'|que |qu'))`)

// resolveSubject returns what the subject of current stands for, when it is a pronoun, a
// demonstrative or a possessive that only one phrase of previous can explain.
func resolveSubject(current, previous statement) (string, bool) {
	if !current.hasClause {
		return "", false
	}
	determiner, noun, _ := strings.Cut(current.clause.Subject, " ")
	switch determiner {
	case "il", "elle", "ils", "elles":
		return resolvePronoun(current.clause, previous)
	case "ce", "cet", "cette", "ces":
		return resolveDemonstrative(noun, previous)
	case "son", "sa", "ses":
		return resolvePossessive(determiner, noun, previous)
	}
	return "", false
}

// ownNotionPattern captures a subject after its possessive or its demonstrative.
var ownNotionPattern = regexp.MustCompile(`^(?:ce|cet|cette|ces|son|sa) (.+)$`)

// nameSubjectNotion turns "ce protectionnisme" into "le protectionnisme": a notion needs no antecedent.
func (reader *extractor) nameSubjectNotion(current statement) (string, bool) {
	match := ownNotionPattern.FindStringSubmatch(current.clause.Subject)
	if !current.hasClause || match == nil {
		return "", false
	}
	term, _ := reader.glossary.FindTerm(match[1])
	name, _ := reader.vocabulary.addArticle(match[1])
	return name, term.IsKey() && (term.IsProperName() || term.Kind == curriculum.Idea && (strings.Contains(term.Core, " ") || schoolOfThoughtPattern.MatchString(term.Core)))
}

// getTopic returns the subject of previous when it names something.
func getTopic(previous statement) (string, bool) {
	subject := previous.clause.Subject
	return subject, previous.hasClause && !previous.clause.HasPronounSubject() && grammar.IsSelfContained(subject) &&
		!indefiniteSubjectPattern.MatchString(subject)
}

// findSolePerson returns the one person whom previous names as its subject or as its author.
func findSolePerson(previous statement) (grammar.Person, bool) {
	people := previous.people
	if len(people) != 1 {
		return grammar.Person{}, false
	}
	return people[0], isSpeaker(previous, people[0])
}

func resolvePronoun(clause grammar.Clause, previous statement) (string, bool) {
	if clause.Subject == "il" && impersonalPredicatePattern.MatchString(clause.GetPredicate()) {
		return "", false
	}
	subject, hasTopic := getTopic(previous)
	agreement := previous.clause.GetSubjectAgreement()
	isSubjectCompatible := hasTopic && agreement.GetPronoun() == clause.Subject
	if person, isFound := findSolePerson(previous); isFound &&
		(grammar.Agreement{Gender: person.Gender}).GetPronoun() == clause.Subject {
		return person.Name, (!isSubjectCompatible || strings.HasSuffix(subject, person.Name)) && !namesSomeoneElse(previous.text[person.End:])
	}
	if !isSubjectCompatible || clause.Subject == "il" && previous.hasNamedPerson {
		return "", false
	}
	// The nouns of a description do not compete with what they describe.
	if previous.clause.HasCopula() && previous.clause.Lead == "" || previous.definedTerm != "" {
		return subject, previous.definedTerm == "" || getPhraseKey(previous.definedTerm) == getPhraseKey(subject)
	}
	for _, phrase := range grammar.FindNounPhrases(previous.clause.Complement) {
		isCompatible := phrase.Agreement.Gender == agreement.Gender || phrase.Agreement.Gender == grammar.UnknownGender
		if isCompatible && phrase.Agreement.IsPlural == agreement.IsPlural {
			return "", false
		}
	}
	return subject, true
}

// namesSomeoneElse reports a person, or a name that no preposition or article marks as a place, in text.
func namesSomeoneElse(text string) bool {
	tokens := grammar.Tokenize(text)
	for index, token := range tokens {
		previous := grammar.GetToken(tokens, index-1)
		isName := token.IsCapitalized() && !previous.IsCapitalized() && !previous.IsDeterminer() && !placePrepositions[previous.Lower]
		if isName && previous.IsWord() || grammar.PersonNouns[token.Lower] && previous.IsDeterminer() {
			return true
		}
	}
	return false
}

var placePrepositions = grammar.NewWordSet("à en de d' dans vers sur")

// notionNouns can stand for any notion: "ce phénomène".
var notionNouns = grammar.NewWordSet("phénomène processus mouvement courant principe doctrine régime système procédé")

// resolveDemonstrative turns "cette guerre" into "la guerre de Cent Ans".
func resolveDemonstrative(noun string, previous statement) (string, bool) {
	if article, _ := grammar.SplitArticle(previous.definedTerm); notionNouns[noun] && article != "" {
		return previous.definedTerm, !grammar.GetAgreement(previous.definedTerm).IsPlural
	}
	var matches []string
	for _, phrase := range grammar.FindNounPhrases(previous.text) {
		if !indefiniteArticles[phrase.Article] && strings.HasPrefix(phrase.Core, noun+" ") {
			matches = append(matches, formatWithArticle(phrase))
		}
	}
	if len(matches) != 1 {
		return "", false
	}
	return matches[0], true
}

// resolvePossessive turns "son règne" into "le règne de Louis XIV".
func resolvePossessive(possessive, noun string, previous statement) (string, bool) {
	owner, hasTopic := getTopic(previous)
	_, isPerson := matchSubjectPerson(owner)
	article := map[string]string{"son": "le", "sa": "la", "ses": "les"}[possessive]
	isOwnerCertain := isPerson && len(previous.people) == 1 ||
		previous.clause.HasCopula() && !grammar.IsPluralVerb(previous.clause.Verb) &&
			grammar.GetFirstToken(previous.clause.Complement).IsDeterminer()
	return grammar.PrependWord(article, noun) + " " + grammar.PrependWord("de", owner), hasTopic && isOwnerCertain &&
		grammar.CountWords(noun) <= 2
}

var attributedPronounPattern = regexp.MustCompile(`^(Selon|Pour|D'après) (?:lui|elle|l'auteur|le philosophe),`)

// resolveAttribution turns "Selon lui," into "Selon Freud,".
func resolveAttribution(text string, previous statement) string {
	if !attributedPronounPattern.MatchString(text) {
		return text
	}
	if person, isFound := findSolePerson(previous); isFound {
		return attributedPronounPattern.ReplaceAllString(text, "$1 "+person.Name+",")
	}
	return text
}
