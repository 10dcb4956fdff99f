package grammar

import (
	"regexp"
	"slices"
	"strings"
)

// Clause is the main clause of a statement, cut around its verb.
type Clause struct {
	// Lead is the opening phrase without its comma: "En 1789".
	Lead string
	// Subject starts in lower case unless it is a proper noun.
	Subject string
	// Apposition is what commas set apart between the subject and the verb.
	Apposition string
	// Clitics are the words bound to the verb, with their trailing space: "ne se ".
	Clitics string
	Verb    string
	// Complement is the rest of the sentence, without the final stop.
	Complement string
}

const (
	maxSubjectWordCount = 11
	maxLeadCount        = 2
)

var (
	clitics     = NewWordSet("ne n' se s' y en lui nous le la l' les leur")
	comma       = NewWordSet(",")
	leadOpeners = NewWordSet("si s' quand lorsque lorsqu' comme aujourd'hui autrefois suite contrairement")
)

// ParseClause finds the subject and the main verb of sentence.
func ParseClause(sentence string) (Clause, bool) {
	lead, rest := cutLead(TrimPunctuation(sentence))
	tokens := Tokenize(rest)
	verbIndex := findMainVerb(tokens)
	if verbIndex < 0 {
		return Clause{}, false
	}
	cliticIndex := verbIndex
	for cliticIndex > 1 && clitics[tokens[cliticIndex-1].Lower] {
		cliticIndex--
	}
	verb := tokens[verbIndex]
	subjectParts := SplitOutsideNesting(rest[:tokens[cliticIndex].Start], comma)
	clause := Clause{
		Lead:       lead,
		Subject:    Decapitalize(RemoveAsides(subjectParts[0])),
		Apposition: strings.Trim(strings.Join(subjectParts[1:], ", "), ", "),
		Clitics:    rest[tokens[cliticIndex].Start:verb.Start],
		Verb:       verb.Text,
		Complement: strings.TrimSpace(rest[verb.End:]),
	}
	// Without a closing comma, the commas are those of a list of subjects.
	isAppositionClosed := subjectParts[len(subjectParts)-1] == "" && clause.Apposition != "" || len(subjectParts) == 1
	return clause, isAppositionClosed && clause.hasValidSubject()
}

// cutLead separates the opening phrases of sentence from the rest.
func cutLead(sentence string) (lead, rest string) {
	parts := SplitOutsideNesting(sentence, comma)
	leadCount := 0
	for leadCount < min(maxLeadCount, len(parts)-1) && isLead(parts[leadCount]) {
		leadCount++
	}
	if leadCount > 0 {
		return strings.Join(parts[:leadCount], ", "), strings.Join(parts[leadCount:], ", ")
	}
	if dates := FindDates(sentence); len(dates) > 0 && dates[0].Start == 0 && dates[0].Preposition != "" {
		return sentence[:dates[0].End], strings.TrimSpace(sentence[dates[0].End:])
	}
	return "", sentence
}

// timeOpeningPattern matches a noun phrase that only dates its sentence: "Le jour de Noël de l'an 800".
var timeOpeningPattern = regexp.MustCompile(`^(?:Le (?:jour|soir|matin|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche) .*\d|Chaque (?:année|jour|été|hiver)$)`)

// quantityOpeningPattern matches a subject that starts with a preposition: "Près de deux millions de personnes".
var quantityOpeningPattern = regexp.MustCompile(`^(?:Près de|Entre) (?:\d{1,3}\b|deux|trois|la moitié|un )`)

func isLead(phrase string) bool {
	first := GetFirstToken(phrase)
	if _, isDate := ParseDate(phrase); isDate || leadOpeners[first.Lower] {
		return true
	}
	if timeOpeningPattern.MatchString(phrase) && !HasFiniteVerb(phrase) {
		return true
	}
	_, isName := MatchLeadingPerson(phrase)
	isAdjectival := IsParticiple(first) || IsAdjective(first.Lower) && GetFirstToken(phrase[first.End:]).IsPreposition()
	// A bare noun with a complement is in apposition to the subject: "Fruit d'un compromis,".
	isApposition := IsFrequentNoun(first.Lower) && first.IsCapitalized() && GetFirstToken(phrase[first.End:]).IsPreposition()
	isQuantity := quantityOpeningPattern.MatchString(phrase)
	return (first.IsPreposition() || first.Text == "A" || first.Text == "Loin" || isAdjectival || isApposition) && !isName && !isQuantity && !HasFiniteVerb(phrase)
}

// findMainVerb returns the index of the first finite verb outside asides, or -1.
func findMainVerb(tokens []Token) int {
	var tracker nestingTracker
	isInApposition := false
	for index, token := range tokens {
		tracker.advance(token)
		switch {
		case tracker.isNested():
		case token.Text == ",":
			isInApposition = !isInApposition && !IsFiniteVerb(tokens, index+1)
		case !isInApposition && index > 0 && IsFiniteVerb(tokens, index):
			return index
		}
	}
	return -1
}

var subjectPronouns = NewWordSet("il elle ils elles on nous")

// HasPronounSubject reports whether the subject is "il", "elle", "ils", "elles", "on" or "nous".
func (clause Clause) HasPronounSubject() bool { return subjectPronouns[clause.Subject] }

func (clause Clause) hasValidSubject() bool {
	if clause.HasPronounSubject() {
		return true
	}
	if !IsNounPhrase(clause.Subject) || CountWords(clause.Subject) > maxSubjectWordCount {
		return false
	}
	first := GetFirstToken(clause.Subject)
	if pluralDeterminers[first.Lower] {
		return IsPluralVerb(clause.Verb)
	}
	isCollective := strings.Contains(clause.Subject, " et ") || strings.Contains(clause.Subject, " des ")
	if first.IsContentWord() && !first.IsNumber() && !IsInfinitive(first) {
		return isName(clause.Subject)
	}
	return !first.IsDeterminer() || !IsPluralVerb(clause.Verb) || isCollective
}

// isName reports whether a subject without a determiner is a proper noun or a symbol. A common
// noun there belongs to a label or to a note, not to a sentence.
func isName(subject string) bool {
	tokens := Tokenize(subject)
	const maxShortNameTokenCount = 2
	return len(tokens) <= maxShortNameTokenCount && !CategoryNouns.HasNoun(tokens[0].Lower) ||
		tokens[len(tokens)-1].IsCapitalized() && !CategoryNouns.HasNoun(tokens[0].Lower)
}

var feminineParticiplePattern = regexp.MustCompile(`^\pL+(?:ée|ie|ue|ise|ite)s?$`)

var quantityNouns = NewWordSet("million milliard millier centaine dizaine plupart")

// GetSubjectAgreement returns the gender and number of the subject, which the verb helps to tell.
func (clause Clause) GetSubjectAgreement() Agreement {
	agreement := GetAgreement(clause.Subject)
	isPlural := IsPluralVerb(clause.Verb)
	if isPlural && agreement.Gender == Feminine && (!agreement.IsPlural || strings.Contains(clause.Subject, " et l")) {
		agreement.Gender = UnknownGender // A later noun of the subject may be masculine.
	}
	agreement.IsPlural = isPlural
	if quantityNouns.HasNoun(GetHeadNoun(clause.Subject)) {
		agreement.Gender = UnknownGender // The pronoun agrees with what is counted.
	}
	participle := GetFirstToken(clause.Complement)
	// "Les" leaves the gender to a guess, which a participle corrects.
	isGuessed := strings.HasPrefix(clause.Subject, "les ") && strings.HasSuffix(participle.Lower, "és")
	if (agreement.Gender == UnknownGender || isGuessed) && clause.HasCopula() && IsParticiple(participle) {
		agreement.Gender = Masculine
		if feminineParticiplePattern.MatchString(participle.Lower) {
			agreement.Gender = Feminine
		}
	}
	return agreement
}

var copulas = NewWordSet("est sont était étaient fut furent")

// HasCopula reports whether the verb is a form of "être".
func (clause Clause) HasCopula() bool { return copulas[clause.Verb] }

// IsNegative reports whether "ne" precedes the verb.
func (clause Clause) IsNegative() bool {
	return strings.HasPrefix(clause.Clitics, "n") && !strings.HasPrefix(clause.Clitics, "nous")
}

// GetPredicate returns the verb with its clitics and its complement.
func (clause Clause) GetPredicate() string {
	return joinWords(clause.Clitics+clause.Verb, clause.Complement)
}

// FormatStatement returns the subject and the predicate, without the lead and the apposition.
func (clause Clause) FormatStatement() string { return clause.Subject + " " + clause.GetPredicate() }

// FormatQuestion asks about the clause: "Pourquoi" gives "Pourquoi le roi fuit-il Paris ?". It
// falls back on "est-ce que" when the gender of the subject is unknown.
func (clause Clause) FormatQuestion(interrogative string) string {
	subject, pronoun := clause.Subject+" ", clause.GetSubjectAgreement().GetPronoun()
	if clause.HasPronounSubject() {
		subject, pronoun = "", clause.Subject
	}
	if pronoun == "" {
		return interrogative + " " + PrependWord("est-ce que", clause.FormatStatement()) + " ?"
	}
	liaison := "-t-"
	if strings.HasSuffix(clause.Verb, "t") || strings.HasSuffix(clause.Verb, "d") || pronoun == "nous" {
		liaison = "-"
	}
	return joinWords(interrogative+" "+subject+clause.Clitics+clause.Verb+liaison+pronoun, clause.Complement) + " ?"
}

func joinWords(left, right string) string {
	if right == "" || strings.HasPrefix(right, ",") {
		return left + right
	}
	return left + " " + right
}

// CutComplement returns the start of the complement that belongs to the main verb alone: it stops
// at a colon, at a comma that opens a comment, and at a second coordinated verb.
func (clause Clause) CutComplement() string {
	complement := RemoveAsides(" " + clause.Complement)
	tokens := Tokenize(complement)
	var tracker nestingTracker
	for index, token := range tokens {
		tracker.advance(token)
		if !tracker.isNested() && endsMainClause(tokens, index) {
			return strings.TrimSpace(strings.TrimRight(complement[:token.Start], " ,"))
		}
	}
	return strings.TrimSpace(complement)
}

var commentOpeners = NewWordSet("mais car puis ce c' c'est-à-dire soit alors tandis notamment donc même bien")

func endsMainClause(tokens []Token, index int) bool {
	next := GetToken(tokens, index+1)
	isClitic := clitics[next.Lower] && (!objectArticles[next.Lower] || IsFiniteVerb(tokens, index+2) || isVerbOnly(GetToken(tokens, index+2)))
	opensVerb := IsFiniteVerb(tokens, index+1) || isClitic || subjectPronouns[next.Lower]
	switch tokens[index].Lower {
	case ":", ";", "mais", "car", "tandis":
		return true
	case "-":
		return next.IsWord() && next.Start > tokens[index].End
	case "alors":
		return next.IsSubordinator()
	case ",":
		if next.Lower == "et" {
			afterNext := GetToken(tokens, index+2)
			return endsMainClause(tokens, index+1) || afterNext.IsSubordinator() || afterNext.IsAdverb() || commentOpeners[afterNext.Lower]
		}
		return opensVerb || commentOpeners[next.Lower] || next.IsSubordinator() || IsParticiple(next) || startsClause(tokens, index+1)
	case "et", "puis":
		// After a subordinate clause, a second verb is that clause's.
		return opensVerb && !slices.ContainsFunc(tokens[:index], isSubjectRelativePronoun) || next.Text == "," || !opensVerb && startsClause(tokens, index+1)
	}
	return false
}

// startsClause reports whether a subject and its verb start at index.
func startsClause(tokens []Token, index int) bool {
	for ; index < len(tokens) && !tokens[index].IsSubordinator() && tokens[index].Text != "," && !ClauseSeparators[tokens[index].Text]; index++ {
		if IsFiniteVerb(tokens, index) {
			return true
		}
	}
	return false
}

func isSubjectRelativePronoun(token Token) bool { return token.Lower == "qui" }
