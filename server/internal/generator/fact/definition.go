package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

const (
	maxTermWordCount    = 7
	minMeaningWordCount = 3
	// maxCardLength, in bytes, is the answer and detail past which the detail is left out.
	maxCardLength = 300
	// maxFollowedCardLength, in bytes, bounds both sides of a card that also shows the next sentence.
	maxFollowedCardLength = 360
)

// wrapperPattern matches the words that only introduce a term: "le mot", "un processus de".
var wrapperPattern = regexp.MustCompile(`^(?i:une? |l[ea] |l')(?:(?:processus|phénomène|notion|concept|terme|existence) d(?:e |')|(?:mot|terme) )|^[Ll]'expression «`)

var (
	deityPattern          = regexp.MustCompile(`^(?i)(?:l[ea] )?(?:dieu|déesse|\pL+ des dieux)[ ,]`)
	wholeQuotationPattern = regexp.MustCompile(`^« ([^«»]+) »$`)
)

// newDefinition returns the definition of term, which may have its article.
func (reader *extractor) newDefinition(term, meaning string) Fact {
	term = strings.Trim(wrapperPattern.ReplaceAllString(term, ""), `«»" `)
	if !grammar.IsBalanced(term) {
		term = quotationMarkRemover.Replace(term)
	}
	meaning = wholeQuotationPattern.ReplaceAllString(strings.TrimPrefix(meaning, "donc "), "$1")
	found := Fact{Kind: Definition, Answer: grammar.TrimPunctuation(meaning), Priority: TopPriority}
	var hasArticle bool
	found.Term, hasArticle = reader.vocabulary.addArticle(term)
	found.ListedTerm, _ = reader.glossary.FindTerm(term)
	_, isPerson := matchSubjectPerson(term)
	isName := !hasArticle && grammar.GetFirstToken(term).IsCapitalized() &&
		(reader.vocabulary.surnames[term] || reader.vocabulary.properNouns[term] && grammar.PersonNouns[grammar.GetHeadNoun(meaning)])
	switch {
	case isPerson || isName:
		found.Kind, found.Term, found.Question = Note, term, "Qui est "+grammar.Decapitalize(term)+" ?"
		if !grammar.PersonNouns[grammar.GetHeadNoun(meaning)] {
			found.Question, found.Priority = "Que faut-il retenir sur "+grammar.Decapitalize(term)+" ?", ReservePriority
		}
	case strings.HasPrefix(found.Term, "la différence entre "):
		found.Kind, found.Question = Note, "Quelle est "+found.Term+" ?"
	case !hasArticle && siteNouns[grammar.GetHeadNoun(meaning)] && reader.vocabulary.properNouns[grammar.GetFirstToken(term).Text]:
		found.Kind, found.Question = Note, grammar.PrependWord("Qu'est-ce que", term)+" ?"
	case !hasArticle && deityPattern.MatchString(meaning) && grammar.GetFirstToken(term).IsCapitalized():
		found.Question = "Qui est " + term + " ?"
	case !hasArticle:
		found.Question = "Que désigne le terme " + grammar.Quote(term) + " ?"
		if grammar.CountWords(term) > 1 {
			found.Question = "Que désigne l'expression " + grammar.Quote(term) + " ?"
		}
		if grammar.IsInfinitive(grammar.GetFirstToken(term)) {
			found.Question = "Que signifie " + grammar.Quote(grammar.Decapitalize(term)) + " ?"
		}
	case (strings.HasPrefix(meaning, "que ") || strings.HasPrefix(meaning, "qu'")) && !grammar.GetAgreement(found.Term).IsPlural:
		found.Question = "Que signifie " + found.Term + " ?"
	case grammar.GetAgreement(found.Term).IsPlural:
		found.Question = "Que sont " + found.Term + " ?"
	default:
		found.Question = grammar.PrependWord("Qu'est-ce que", found.Term) + " ?"
	}
	return found
}

// withDetail adds detail to found when both fit a card.
func withDetail(found Fact, detail string) Fact {
	if len(found.Answer)+len(detail) <= maxCardLength {
		found.Detail = detail
	}
	return found
}

// withFollowUp shows under the answer of found the next sentence, which has no card of its own.
func withFollowUp(found Fact, sentence string) Fact {
	if strings.Contains(found.Detail, sentence) {
		return found
	}
	detail := strings.TrimSpace(found.Detail + " " + sentence)
	if len(found.Question)+len(found.Answer)+len(detail) <= maxFollowedCardLength {
		found.Detail = detail
	}
	return found
}

// isTerm reports whether text is short and precise enough to be defined.
func isTerm(text string) bool {
	first := grammar.GetFirstToken(text)
	article, core := grammar.SplitArticle(text)
	isOpenedByArticle := !first.IsDeterminer() || article != "" && !first.IsPreposition()
	return isOpenedByArticle && (first.IsContentWord() || first.IsDeterminer() || first.Lower == "se" || first.Lower == "s'" ||
		first.Text == "«" || first.Text == `"`) && !first.IsNumber() &&
		grammar.CountWords(quotationPattern.ReplaceAllString(text, "x")) <= maxTermWordCount &&
		len(core) > 1 && !strings.Contains(text, " vs ") && !strings.Contains(text, " / ") &&
		(grammar.IsNounPhrase(text) || grammar.IsInfinitive(first) && !grammar.HasFiniteVerb(text)) && grammar.IsSelfContained(text)
}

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
	return withDetail(reader.newDefinition(term, meaning), detail), true
}

func formatSynonyms(synonyms string) string { return "On dit aussi : " + synonyms + "." }

func cutAtClause(text string) string { return grammar.SplitOutsideNesting(text, clauseSeparators)[0] }

// scopeLeadPattern matches an opening phrase that leaves a definition true: "En économie,".
var scopeLeadPattern = regexp.MustCompile(`^(?:$|En \pL+$|Au sens |Du (?:latin|grec) |Par définition|De manière générale|Dans (?:le langage|son sens)|Pour l(?:es |'\pL+$|e \p{Ll}+$)|(?:Invent|Cré|Apparu|Né)\pL* )`)

func (reader *extractor) cutDirectDefinition(current statement) (term, meaning string, isFound bool) {
	if match := restatementPattern.FindStringSubmatch(current.text); match != nil {
		return grammar.Decapitalize(match[1]), match[2], !grammar.IsParticiple(grammar.GetFirstToken(match[1]))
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

// innerCapitalPattern matches a name, which is an example rather than a meaning.
var innerCapitalPattern = regexp.MustCompile(`[ ']\p{Lu}`)

// AskForTerm words the question that gives the meaning of a Definition and asks for its term. It
// reports false when the meaning is too short to tell, or gives the term away.
func (current Fact) AskForTerm() (string, bool) {
	const minWordCount, minStemCount = 4, 3
	stemCount := len(grammar.ListStems(current.Answer))
	isShortGloss := current.ListedTerm.IsKey() && stemCount > 1 && !innerCapitalPattern.MatchString(current.Answer)
	isTelling := (grammar.CountWords(current.Answer) >= minWordCount || isShortGloss) && (stemCount >= minStemCount || !judgementPattern.MatchString(current.Answer))
	if current.Kind != Definition || !isTelling || len(current.Answer) > maxGapSentenceLength || current.RevealsTerm() {
		return "", false
	}
	if current.IsMeaningSentence() && current.ListedTerm.Kind != curriculum.Idea && current.ListedTerm.IsListed() {
		return "", false // A sentence about a people or an event tells of it, and does not identify it.
	}
	quotedMeaning := grammar.Quote(grammar.FormatSentence(current.Answer))
	switch {
	case conditionOpeningPattern.MatchString(current.Answer) && !grammar.IsSentence(current.Answer):
		condition, _, _ := strings.Cut(cutAtClause(current.Answer), ", ce qu")
		return "De quoi parle-t-on " + condition + " ?", true
	case current.IsMeaningSentence():
		return "Quel terme correspond à la description suivante ? " + quotedMeaning, true
	}
	return "Quel terme correspond à la définition suivante ? " + quotedMeaning, true
}

// IsMeaningSentence reports a Definition whose meaning is a clause rather than a phrase.
func (current Fact) IsMeaningSentence() bool {
	return grammar.IsSentence(current.Answer) || grammar.GetFirstToken(current.Answer).IsSubordinator()
}

// RevealsTerm reports whether the meaning of a Definition repeats the word that sets its term apart, the last one.
func (current Fact) RevealsTerm() bool {
	return grammar.Mentions(current.Answer, current.Term[strings.LastIndexAny(current.Term, " '")+1:]) || current.isMeaningExpansion()
}

// isMeaningExpansion reports a meaning that spells out its acronym.
func (current Fact) isMeaningExpansion() bool {
	_, core := grammar.SplitArticle(current.Term)
	_, isSpeltOut := readAcronym(core, current.Answer)
	return acronymPattern.MatchString(core) && isSpeltOut
}
