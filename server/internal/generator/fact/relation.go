package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// prependLead puts the opening phrase of a sentence back before the question made from it.
func prependLead(lead, question string) string {
	// A participle would be left without its subject.
	if lead == "" || grammar.IsParticiple(grammar.GetFirstToken(lead)) {
		return question
	}
	return grammar.Capitalize(grammar.RemoveAsides(lead)) + ", " + lowerFirstWord(question)
}

// relationVerbs are verbs whose complement is worth asking for, by the preposition that they govern.
var relationVerbs = []struct {
	verbPattern   *regexp.Regexp
	interrogative string
}{
	{regexp.MustCompile(`^(permet(?:tent)?|entraîne(?:nt)?|provoque(?:nt)?|engendre(?:nt)?|garanti(?:t|ssent)|interdi(?:t|sent)|` +
		`dénonce(?:nt)?|critique(?:nt)?|défend(?:ent)?|revendique(?:nt)?|réclame(?:nt)?|prône(?:nt)?|rejette(?:nt)?|privilégie(?:nt)?|` +
		`mesure(?:nt)?|regroupe(?:nt)?|réuni(?:t|ssent)|favorise(?:nt)?|rassemble(?:nt)?|exprime(?:nt)?|symbolise(?:nt)?|prévoi(?:t|ent)|instaure(?:nt)?|proclame(?:nt)?|` +
		`suppose(?:nt)?|implique(?:nt)?|contien(?:t|nent)|comprend|comprennent|raconte(?:nt)?|étudie(?:nt)?|assure(?:nt)?|indique(?:nt)?|` +
		`transmet(?:tent)?|crée(?:nt)?|produi(?:t|sent)|impose(?:nt)?|fixe(?:nt)?|aboli(?:t|ssent)|` +
		`accorde(?:nt)?|établi(?:t|ssent)|supprime(?:nt)?|décri(?:t|vent)|` +
		`évoque(?:nt)?|représente(?:nt)?|met(?:tent)? en (?:scène|place|valeur)|exige(?:nt)?|nécessite(?:nt)?) ` +
		`((?:l[ea]s? |l'|une? |des |de |d'|que |qu').+)$`), "Que"},
	{regexp.MustCompile(`^(permet(?:tent)?) ((?:à|aux?) [^,]+ d(?:e |')(?:se |s')?\pL+(?:er|ir|re) .+)$`), "Que"},
	{regexp.MustCompile(`^(repose(?:nt)?|s'appuie(?:nt)?|se fonde(?:nt)?|(?:est|sont) (?:fondé|basé)e?s?|débouche(?:nt)?) (sur .+)$`), "Sur quoi"},
	{regexp.MustCompile(`^(se caractérise(?:nt)?|se tradui(?:t|sent)|se manifeste(?:nt)?|s'explique(?:nt)?|se mesure(?:nt)?|` +
		`(?:est|sont) (?:caractérisé|mesuré|provoqué|causé|déterminé)e?s?) (par .+)$`), "Par quoi"},
	{regexp.MustCompile(`^(dépend(?:ent)?|résulte(?:nt)?|se compose(?:nt)?|provien(?:t|nent)|découle(?:nt)?|s'accompagne(?:nt)?|souffre(?:nt)?|` +
		`s'inspire(?:nt)?|(?:est|sont) (?:composé|constitué|formé)e?s?) ((?:de |d'|du |des ).+)$`), "De quoi"},
	{regexp.MustCompile(`^(sert|servent|vise(?:nt)?|s'oppose(?:nt)?|condui(?:t|sent)|abouti(?:t|ssent)|correspond(?:ent)?|` +
		`(?:est|sont) (?:lié|liée|liés|liées|dû|due|dus|dues)) ((?:à |aux? ).+)$`), "À quoi"},
	{regexp.MustCompile(`^(consiste(?:nt)?) ((?:à|en) .+)$`), "En quoi"},
	{regexp.MustCompile(`^(lutte(?:nt)?|protège(?:nt)?) (contre .+)$`), "Contre quoi"},
	{regexp.MustCompile(`^(se situe(?:nt)?|se trouve(?:nt)?|se concentre(?:nt)?|se localise(?:nt)?|(?:est|sont) (?:situé|localisé)e?s?) ((?:dans|sur|en|à|aux?|le long|près|autour|entre) .+)$`), "Où"},
	{regexp.MustCompile(`^(se calcule(?:nt)?|se mesure(?:nt)?|s'obtien(?:t|nent)|se forme(?:nt)?) (en \pL+ant .+)$`), "Comment"},
	{regexp.MustCompile(`^(a lieu|ont lieu|se produi(?:t|sent)|apparaî?i?t|survient) ((?:quand |lorsqu).+)$`), "Quand"},
}

// indefiniteSubjectPattern matches a subject that does not say which things it is about.
var indefiniteSubjectPattern = regexp.MustCompile(`^(?:certain|divers|plusieurs|quelques|tout|beaucoup|des |de |d')`)

// focusAdverbPattern matches an adverb between a verb and its complement that the answer can do without.
var focusAdverbPattern = regexp.MustCompile(`^(?:essentiellement|principalement|surtout|notamment|avant tout|d'abord|généralement|seulement) `)

// elidedVerbPattern matches a second subject that shares the verb: "X consiste à vouloir le bien, Y à choisir".
var elidedVerbPattern = regexp.MustCompile(`^(?:à|en) .*, (?:et )?l(?:[ea]s? |')(?:\S+ ){1,2}(?:à|en) |, (?:et )?l(?:[ea]s? |')\pL+ l(?:[ea]s? |')`)

var purposePattern = regexp.MustCompile(`^(?:a|ont) pour (but|objectif|rôle|fonction|mission|conséquence|effet|capitale|devise) (?:de |d')?(.+)$`)

// extractRelation asks for the complement of a verb such as "permet" or "repose sur".
func (reader *extractor) extractRelation(current statement) (Fact, bool) {
	const minComplementStemCount, maxSubjectWordCount = 2, 8
	clause := current.clause
	if !current.isSimple() || grammar.CountWords(clause.Subject) > maxSubjectWordCount || reader.isWorkedExample(current.text) {
		return Fact{}, false
	}
	found := Fact{Kind: Relation, Priority: MediumPriority}
	clause.Complement = strings.TrimPrefix(clause.Complement, focusAdverbPattern.FindString(clause.Complement))
	if !isCompleteClause(clause) || strings.Contains(clause.Complement, "%") || elidedVerbPattern.MatchString(clause.Complement) {
		return Fact{}, false
	}
	if match := purposePattern.FindStringSubmatch(clause.GetPredicate()); match != nil {
		agreement := grammar.Agreement{Gender: grammar.GuessGender(match[1])}
		found.Term, found.Answer = match[1], match[2]
		found.Question = agreement.Inflect("Quel", "Quelle") + " est " + grammar.PrependWord(agreement.Inflect("le", "la"), match[1]) +
			" " + grammar.PrependWord("de", clause.Subject) + " ?"
	}
	for _, relation := range relationVerbs {
		if match := relation.verbPattern.FindStringSubmatch(clause.GetPredicate()); match != nil {
			found.Term, found.Answer = relation.interrogative, match[2]
			found.Question = grammar.PrependWord(relation.interrogative, match[1]) + " " + clause.Subject + " ?"
		}
	}
	if clause.Lead == "" {
		found.IndirectQuestion = formatIndirectQuestion(found.Question)
	}
	found.Question = prependLead(clause.Lead, found.Question)
	isIndefinite := indefiniteSubjectPattern.MatchString(clause.Subject) || grammar.IsInfinitive(grammar.GetFirstToken(clause.Subject)) ||
		!reader.isQuantitative && sequelPattern.MatchString(cutAtClause(current.source))
	isPrecise := reader.isQuantitative || strings.HasPrefix(clause.Verb, "consiste") && reader.isListedSubject(clause) || reader.isAboutNotion(current) && (found.Term != "Que" || !grammar.IsPluralVerb(clause.Verb) || namesSomething(clause.Subject))
	return found, len(grammar.ListStems(found.Answer)) >= minComplementStemCount && isPrecise && !isIndefinite && !vagueComplementPattern.MatchString(found.Answer) &&
		!grammar.HasFiniteVerb(clause.Lead)
}

// sequelPattern matches a sentence that gives one more of the answers to its question.
var sequelPattern = regexp.MustCompile(`\pL (?:ensuite|aussi|également|encore|enfin) `)

func (reader *extractor) isListedSubject(clause grammar.Clause) bool {
	_, isListed := reader.glossary.FindTerm(clause.Subject)
	return isListed
}

// formatIndirectQuestion rewords a question whose subject follows its verb, or is "qui".
func formatIndirectQuestion(question string) string {
	question = lowerFirstWord(strings.TrimSuffix(question, " ?"))
	if strings.HasPrefix(question, "que ") || strings.HasPrefix(question, "qu'") {
		return "ce " + question
	}
	return question
}
