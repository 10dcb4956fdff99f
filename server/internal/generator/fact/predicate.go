package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

var (
	definingVerbPattern = regexp.MustCompile(`^(?:désignent|désigne|signifie|se définit comme|se définissent comme|` +
		`(?:est|sont|peut être|peut se) (?:\pL+ment )?défini[er]?s? comme|renvoie à l'idée d[e']|(?:correspond|correspondent)(?: à|( aux?))) ?`)
	// restatementPattern matches "X, c'est Y".
	restatementPattern = regexp.MustCompile(`^([^,:]+), (?:c'est|ce sont) (.+)$`)
	// explanationPattern captures what a subject is, after a comment on it: "… jouent un rôle : ce sont des…".
	explanationPattern = regexp.MustCompile(`^[^:]+ : (?:c'est|ce sont) ((?:une?|des) .+)$`)
	// additionPattern matches "Voter, c'est aussi…", which adds a side of the term and does not say what it is.
	additionPattern = regexp.MustCompile(`\b(?:est|sont) (?:donc )?(?:aussi|encore|déjà|également|ensuite|enfin|en outre) |er, c'est donc `)
	synonymPattern  = regexp.MustCompile(`^(?:ou(?: encore)?|(?:aussi |encore |également )?(?:appelée?s?|dite?s?|nommée?s?)(?: aussi)?) (.+)$`)
)

// extractDirectDefinition reads a sentence whose subject is the term: "Une norme est une règle…".
func (reader *extractor) extractDirectDefinition(current statement) (Fact, bool) {
	term, meaning, isFound := reader.cutDirectDefinition(current)
	// "Percevoir, c'est habiter le monde" is a thesis, too terse for a meaning.
	const minVerbMeaningStemCount = 3
	isMaxim := grammar.IsInfinitive(grammar.GetFirstToken(meaning)) && len(grammar.ListStems(meaning)) < minVerbMeaningStemCount
	isAddition := !reader.isQuantitative && additionPattern.MatchString(cutAtRelativeClause(current.source))
	if !isFound || isAddition || isMaxim && reader.isPhilosophy || !isTerm(term) || grammar.CountWords(meaning) < minMeaningWordCount && !reader.isQuantitative ||
		!grammar.IsSelfContained(term+" est "+cutAtClause(meaning)) {
		return Fact{}, false
	}
	if parts := grammar.SplitOutsideNesting(meaning, semicolon); len(parts) > 1 && grammar.HasMainVerb(parts[1]) {
		meaning = parts[0]
	}
	detail := ""
	if isContinuation(current.next) {
		detail = current.next
	}
	if match := synonymPattern.FindStringSubmatch(current.clause.Apposition); match != nil {
		detail = strings.TrimSpace(formatSynonyms(match[1]) + " " + detail)
	}
	found := withDetail(reader.newDefinition(term, meaning), detail)
	found.isPartial = reader.isThesis(found, current)
	return found, true
}

// isThesis reports a claim about an everyday word that only has the form of a definition: "Le créateur est un homme qui rêve".
func (reader *extractor) isThesis(found Fact, current statement) bool {
	subject, _ := reader.findLeadingMention(found.Term)
	isExplicit := definingVerbPattern.MatchString(current.clause.GetPredicate()) || reader.section.Rubric == outline.DefinitionRubric ||
		indefiniteOpeningPattern.MatchString(current.clause.Subject)
	if !reader.isArgued && !reader.isHistory || isExplicit || subject.isNotion() || subject.isTechnical() || subject.isInHeading {
		return false
	}
	if grammar.IsInfinitive(grammar.GetFirstToken(found.Term)) {
		return reader.isPhilosophy
	}
	// "La norme est le contrat à durée indéterminée" names an instance.
	attribute, _ := reader.findLeadingMention(found.Answer)
	isSingularPerson := DescribesPerson(found.Answer) && !grammar.GetAgreement(found.Term).IsPlural
	isDefinite := strings.HasPrefix(found.Answer, "ce qu") || strings.HasPrefix(found.Answer, "l") && grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(found.Answer))
	isWord := found.ListedTerm.IsListed() || isDefinite && grammar.CountWords(found.Term) <= 2
	opening, _, hasComma := strings.Cut(found.Answer, ", ")
	isBareKind := hasComma && len(grammar.ListStems(opening)) == 1 && cutAtRelativeClause(found.Answer) == found.Answer
	return !isWord || isBareKind || isSingularPerson || attribute.isNotion()
}

func formatSynonyms(synonyms string) string { return "On dit aussi : " + synonyms + "." }

func cutAtClause(text string) string {
	return grammar.SplitOutsideNesting(text, grammar.ClauseSeparators)[0]
}

// scopeLeadPattern matches an opening phrase that leaves a definition true: "En économie,".
var scopeLeadPattern = regexp.MustCompile(`^(?:$|En \pL+$|Au sens |Du (?:latin|grec) |Par définition|De manière générale|Dans (?:le langage|son sens)|Pour l(?:es |'\pL+$|e \p{Ll}+$)|(?:Invent|Cré|Apparu|Né)\pL* )`)

func (reader *extractor) cutDirectDefinition(current statement) (term, meaning string, isFound bool) {
	if match := restatementPattern.FindStringSubmatch(current.text); match != nil {
		isComment := grammar.IsParticiple(grammar.GetFirstToken(match[1])) || grammar.GetFirstToken(match[2]).IsSubordinator()
		return grammar.Decapitalize(match[1]), match[2], !isComment
	}
	if meaning, isRestated := strings.CutPrefix(current.text, "C'est "); isRestated && current.previousTopic != "" {
		return current.previousTopic, meaning, strings.HasPrefix(meaning, "un") &&
			reader.isDefiningAttribute(current.previousTopic, meaning)
	}
	clause := current.clause
	if !current.hasClause || clause.HasPronounSubject() || ellipsisPattern.MatchString(clause.Subject) ||
		!scopeLeadPattern.MatchString(clause.Lead) {
		return "", "", false
	}
	if match := explanationPattern.FindStringSubmatch(clause.Complement); match != nil && commentPattern.MatchString(clause.GetPredicate()) {
		return clause.Subject, match[1], reader.isDefiningAttribute(clause.Subject, match[1])
	}
	predicate := clause.GetPredicate()
	if match := definingVerbPattern.FindStringSubmatch(predicate); match != nil {
		meaning = domainPattern.ReplaceAllString(predicate[len(match[0]):], "")
		if article := map[string]string{" au": "le ", " aux": "les "}[match[1]]; article != "" {
			meaning = article + meaning
		}
		return clause.Subject, meaning, !strings.HasPrefix(clause.Verb, "correspond") ||
			grammar.CountWords(clause.Subject) <= 2 && strings.HasPrefix(meaning, "l") && !isVagueSubject(clause.Subject) ||
			reader.isDefiningAttribute(clause.Subject, meaning)
	}
	isPresentCopula := clause.Clitics == "" && (clause.Verb == "est" || clause.Verb == "sont")
	if isPresentCopula && reader.isNameOf(clause.Complement, clause.Subject) {
		return clause.Complement, clause.Subject, true
	}
	meaning = domainPattern.ReplaceAllString(cutSecondClause(clause), "")
	// "Foi / savoir : la foi est…" announces a definition of each term.
	isAnnounced := strings.Contains(current.label, " / ") && grammar.Mentions(current.label, clause.Subject) &&
		grammar.GetFirstToken(meaning).IsDeterminer()
	return clause.Subject, meaning, isPresentCopula && (isAnnounced || reader.isDefiningAttribute(clause.Subject, meaning))
}

var (
	domainPattern      = regexp.MustCompile(`^(?:en \pL+|, [^,]+,|traditionnellement|généralement|avant tout) `)
	superlativePattern = regexp.MustCompile(`^\S+ (?:\S+ ){0,3}(?:le|la|les) (?:plus|moins) |^(?:l'une?|une?) des |\S+ \S+ (?:majeure?s?|essentiel(?:le)?s?|importante?s?|complexes?|centrale?|ancien(?:ne)?s?|récente?s?|universel(?:le)?s?|courante?s?|fréquente?s?) |\btrès `)
)

// isDefiningAttribute tells "Un séisme est une secousse du sol" from "La ville est un enjeu majeur".
func (reader *extractor) isDefiningAttribute(subject, attribute string) bool {
	const minAttributeWordCount = 5
	attributeArticle, attributeCore := grammar.SplitArticle(attribute)
	subjectArticle, subjectCore := grammar.SplitArticle(subject)
	head := grammar.GetHeadNoun(attribute)
	opening := strings.Join(strings.Fields(attribute)[:min(minAttributeWordCount, grammar.CountWords(attribute))], " ")
	if strings.HasPrefix(attribute, "ce qu") {
		return subjectArticle != "" && !isVagueSubject(subject) && grammar.CountWords(subject) <= 2
	}
	// "Très" marks a judgement of one instance, and not the description of a kind.
	if strings.HasPrefix(subjectArticle, "un") {
		opening = strings.Replace(opening, " très", "", 1)
	}
	if attributeArticle == "" || grammar.GetFirstToken(attribute).IsPreposition() || superlativePattern.MatchString(opening+" ") ||
		strings.Contains(opening+" ", " car ") || strings.Contains(opening, " parce") {
		return false
	}
	if _, isPerson := matchSubjectPerson(subject); isPerson {
		return grammar.PersonNouns[head]
	}
	isAnnounced := reader.section.Rubric == outline.DefinitionRubric || getPhraseKey(subject) == getPhraseKey(definitionQuestionPattern.ReplaceAllString(reader.section.Heading, "$1"))
	isJudgement := grammar.EvaluationNouns.HasNoun(head) || grammar.EvaluationNouns[grammar.GetFirstToken(attributeCore).Lower]
	isGeneric := subjectArticle == "un" || subjectArticle == "une"
	subjectHead := grammar.GetHeadNoun(subject)
	term, isListed := reader.glossary.FindTerm(subject)
	isPlace := grammar.GetFirstToken(subjectCore).IsCapitalized() && placeNouns.HasNoun(head)
	isExample := isGeneric && !isListed && subjectCore != strings.ToLower(subjectCore) && !reader.isQuantitative
	switch {
	case subjectArticle == "" && !isAnnounced, isPlace, isExample,
		(grammar.EvaluationNouns.HasNoun(subjectHead) || grammar.VagueNouns.HasNoun(subjectHead)) && !isAnnounced && !isGeneric &&
			!isListed && !reader.isQuantitative:
		return false
	case isAnnounced:
		return !isJudgement || isGeneric || reader.section.Rubric == outline.DefinitionRubric
	}
	isOccupation := subjectArticle == "les" && !strings.Contains(subjectCore, " ") && subjectCore == strings.ToLower(subjectCore) &&
		grammar.PersonNouns.HasNoun(head) && restrictedNounPattern.MatchString(attribute)
	isDescribedNotion := isListed && !term.IsProperName() && descriptionPattern.MatchString(attribute) &&
		(!term.IsEveryday || term.Kind == curriculum.People && grammar.PersonNouns[head])
	return !isJudgement && grammar.CountWords(attribute) >= minAttributeWordCount && (isGeneric || isDescribedNotion || isOccupation || grammar.CategoryNouns.HasNoun(head))
}

var placeNouns = grammar.NewWordSet("pays état puissance ville région territoire espace république démocratie monarchie dictature")

// isNameOf reports whether attribute names what subject describes, as in "Un nombre supérieur à 0
// est un nombre positif" and, under the heading "Ordonnée à l'origine", "Le paramètre b est l'ordonnée à l'origine".
func (reader *extractor) isNameOf(attribute, subject string) bool {
	const maxNameWordCount = 4
	isAnnounced := getPhraseKey(attribute) == getPhraseKey(reader.section.Heading)
	hasSameHead := grammar.GetHeadNoun(attribute) == grammar.GetHeadNoun(subject) && grammar.CountWords(attribute) <= maxNameWordCount
	return reader.isQuantitative && grammar.GetFirstToken(attribute).IsDeterminer() && (isAnnounced || hasSameHead)
}
