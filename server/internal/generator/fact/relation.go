package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// causeMarkers pair the words that introduce a reason, an aim or a means with the words that ask for it.
var causeMarkers = []struct {
	pattern       *regexp.Regexp
	interrogative string
}{
	{regexp.MustCompile(`,? ((?:car|parce que?|parce qu'|puisque|puisqu'|en raison d|à cause d|du fait d)\b.+|à cause d.+|en raison d.+)$`), "Pourquoi"},
	{regexp.MustCompile(`,? ((?:afin d|afin qu).+)$`), "Dans quel but"},
	{regexp.MustCompile(`,? (pour (?:mieux |se |s'|ne pas )?\pL+(?:er|ir|re) .+)$`), "Dans quel but"},
	{regexp.MustCompile(`,? (grâce (?:à|aux?) .+)$`), "Grâce à quoi"},
}

// degreePattern matches a clause in which "pour" introduces a consequence rather than an aim.
var degreePattern = regexp.MustCompile(`\b(?:trop|assez|consisten?t?|suffi\pL+|nécessaires?|essentiel\pL*|indispensables?|faut|connue?s?|utiles?|difficultés?|moyens?|exemples?)(?: |$)`)

// processNounPattern matches a subject that has no aim.
var processNounPattern = regexp.MustCompile(`isation$`)

// vagueComplementPattern matches an answer that only announces the real one: "grâce à différents moyens".
var vagueComplementPattern = regexp.MustCompile(`(?:^| )(?:différente?s|plusieurs|diverse?s|nombreu(?:x|ses)|certaine?s|multiples|deux|trois|quatre|multitude de) \pL+$| (?:différente?s|variée?s|diverse?s)$|^\S+ (?:plusieurs|différente?s) [^:]*$`)

// extractCause asks why, to what end or thanks to what something happens.
func (reader *extractor) extractCause(current statement) (Fact, bool) {
	const minReasonWordCount, minEffectStemCount = 4, 2
	clause := current.clause
	if !current.hasClause || clause.HasPronounSubject() && clause.Subject != "on" || !reader.hasPreciseArguments(clause) ||
		grammar.HasFiniteVerb(clause.Lead) || clause.IsNegative() || current.isDoubtful || strings.HasPrefix(clause.Complement, "ensuite") {
		return Fact{}, false
	}
	complement := " " + cutAtClause(clause.Complement)
	for _, marker := range causeMarkers {
		match := marker.pattern.FindStringSubmatchIndex(complement)
		if match == nil {
			continue
		}
		reason := complement[match[2]:]
		if !strings.HasPrefix(marker.interrogative, "Pourquoi") {
			reason, _, _ = strings.Cut(cutSecondClause(grammar.Clause{Complement: reason}), ", ce qui ")
			reason, _, _ = strings.Cut(reason, ", ou d")
		}
		clause.Complement = strings.TrimSpace(grammar.RemoveAsides(complement[:match[0]]))
		isAim := !strings.HasPrefix(marker.interrogative, "Pourquoi")
		if clause.CutComplement() != clause.Complement || hasSubordinateClause(clause.Complement) || !isCompleteClause(clause) ||
			!reader.isQuantitative && len(grammar.ListStems(clause.FormatStatement())) < minEffectStemCount || strings.HasPrefix(clause.Subject, "tou") || strings.HasPrefix(clause.Subject, "divers") ||
			!reader.hasPreciseArguments(clause) || vagueComplementPattern.MatchString(clause.Complement) ||
			isAim && (processNounPattern.MatchString(grammar.GetHeadNoun(clause.Subject)) || clause.Verb == "a" || clause.Verb == "ont" || strings.Contains(clause.Complement, ",") || degreePattern.MatchString(clause.GetPredicate()) ||
				clause.HasCopula() && !grammar.IsParticiple(grammar.GetFirstToken(clause.Complement)) ||
				strings.HasPrefix(reason, "pour être ") || strings.HasPrefix(reason, "pour ") && !startsWithInfinitive(reason)) {
			return Fact{}, false
		}
		question := prependLead(clause.Lead, clause.FormatQuestion(marker.interrogative))
		found := Fact{
			Kind: Cause, Term: marker.interrogative, Question: question, Priority: HighPriority,
			Answer: reason,
		}
		if opening := becausePattern.FindString(reason); opening != "" {
			found.Answer = grammar.PrependWord("parce que", strings.TrimPrefix(reason, opening))
		}
		if clause.Lead == "" {
			found.IndirectQuestion = lowerFirstWord(marker.interrogative) + " " + clause.FormatStatement()
		}
		return found, grammar.CountWords(reason) >= minReasonWordCount && !vagueComplementPattern.MatchString(reason) && grammar.IsSelfContained(clause.Lead) &&
			reader.isSelfContained(clause.FormatStatement()+" "+reason) && !reader.isWorkedExample(current.text)
	}
	return Fact{}, false
}

var (
	becausePattern       = regexp.MustCompile(`^(?:car |puisque |puisqu')`)
	aimOpeningPattern    = regexp.MustCompile(`^pour (?:mieux |se |s'|ne pas )?`)
	danglingWordsPattern = regexp.MustCompile(`(?:^| )(?:notamment|surtout|aussi|seulement|pas|non|principalement|essentiellement|partie|et|ou|mais)$`)
)

func startsWithInfinitive(aim string) bool {
	tokens := grammar.Tokenize(aimOpeningPattern.ReplaceAllString(aim, ""))
	first := grammar.GetToken(tokens, 0)
	return grammar.IsInfinitive(first) || first.IsContentWord() && strings.HasSuffix(first.Text, "er") &&
		grammar.GetToken(tokens, 1).IsDeterminer()
}

func hasSubordinateClause(text string) bool {
	for _, token := range grammar.Tokenize(text) {
		if token.IsSubordinator() {
			return true
		}
	}
	return false
}

var (
	// lastConjunctionPattern captures the words around the last "que" of a complement.
	lastConjunctionPattern = regexp.MustCompile(`^(.*) qu(?:e |')(.+)$`)
	comparisonPattern      = regexp.MustCompile(`\b(?:plus|moins|mieux|autant|ainsi|aussi|tant|tel|telle|tels|telles|autres?|mêmes?|plutôt)(?: |$)`)
)

// endsWithVerblessClause reports a complement that stops between "que" and its verb: "raconte qu'Épiméthée".
func endsWithVerblessClause(clause grammar.Clause) bool {
	match := lastConjunctionPattern.FindStringSubmatch(clause.Complement)
	return match != nil && !clause.IsNegative() && !comparisonPattern.MatchString(match[1]) && !grammar.HasFiniteVerb("que "+match[2])
}

// isCompleteClause reports whether clause still makes sense once its last complement is cut off.
func isCompleteClause(clause grammar.Clause) bool {
	needsComplement := clause.HasCopula() || clause.Verb == "a" || clause.Verb == "ont" || clause.Verb == "fait"
	return !danglingWordsPattern.MatchString(clause.Complement) && !grammar.HasUnfinishedClause(clause.FormatStatement()) && (clause.Complement != "" || !needsComplement) && !endsWithVerblessClause(clause)
}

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
var elidedVerbPattern = regexp.MustCompile(`^(?:à|en) .*, (?:et )?l(?:[ea]s? |')(?:\S+ ){1,2}(?:à|en) |, l(?:[ea]s? |')\pL+ l(?:[ea]s? |')`)

var purposePattern = regexp.MustCompile(`^(?:a|ont) pour (but|objectif|rôle|fonction|mission|conséquence|effet|capitale|devise) (?:de |d')?(.+)$`)

// extractRelation asks for the complement of a verb such as "permet" or "repose sur".
func (reader *extractor) extractRelation(current statement) (Fact, bool) {
	const minComplementStemCount, maxSubjectWordCount = 2, 8
	clause := current.clause
	if !current.hasClause || !current.isSelfContained || clause.HasPronounSubject() ||
		grammar.CountWords(clause.Subject) > maxSubjectWordCount ||
		strings.HasSuffix(current.source, ":") || reader.isWorkedExample(current.text) {
		return Fact{}, false
	}
	found := Fact{Kind: Relation, Priority: MediumPriority}
	if _, list, hasColon := grammar.CutAtColon(clause.Complement); !hasColon || grammar.IsSentence(list) {
		clause.Complement = clause.CutComplement()
	}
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
		!reader.isQuantitative && (reader.isExampleSubject(current) || sequelPattern.MatchString(cutAtClause(current.source)))
	isPrecise := reader.isQuantitative || strings.HasPrefix(clause.Verb, "consiste") && reader.isListedSubject(clause) || reader.isPreciseSubject(current)
	return found, len(grammar.ListStems(found.Answer)) >= minComplementStemCount && isPrecise && !isIndefinite && !vagueComplementPattern.MatchString(found.Answer) &&
		!grammar.HasFiniteVerb(clause.Lead)
}

// sequelPattern matches a sentence that gives one more of the answers to its question.
var sequelPattern = regexp.MustCompile(`\pL (?:ensuite|aussi|également|encore|enfin) `)

func (reader *extractor) isListedSubject(clause grammar.Clause) bool {
	_, isListed := reader.glossary.FindTerm(clause.Subject)
	return isListed
}

// isExampleSubject reports an indefinite subject that is no term: "un BTS".
func (reader *extractor) isExampleSubject(current statement) bool {
	subject, _ := reader.findLeadingMention(current.clause.Subject)
	return indefiniteArticles[subject.phrase.Article] && !subject.isNamed() && !subject.isTechnical() && len(grammar.ListStems(current.clause.Subject)) == 1
}

// isPreciseSubject tells a subject that names one thing throughout its lesson from "le compromis" or "l'effet net".
func (reader *extractor) isPreciseSubject(current statement) bool {
	const minDescribedStemCount = 3
	subject := current.clause.Subject
	named, _ := reader.findLeadingMention(subject)
	stemCount := len(grammar.ListStems(subject))
	// A country does many things, and only a date tells which one is asked for.
	_, core := grammar.SplitArticle(subject)
	if _, isPlace := grammar.FindPlaceAgreement(core); isPlace && len(grammar.FindDates(current.clause.Lead)) == 0 && !strings.HasPrefix(current.clause.Clitics, "s") {
		return false
	}
	isEvent := strings.HasPrefix(subject, "un") && reader.isHistory && !named.isNotion()
	isNamed := named.isNotion() || named.phrase.IsProper || grammar.GetFirstToken(subject).IsCapitalized() ||
		!reader.isHistory && (named.term.IsListed() && named.term.Kind != curriculum.People || current.isRestated) ||
		named.isTechnical() && (current.isRestated || current.hasAnchor() || strings.Contains(subject, " d") && !reader.isHistory)
	return isNamed && !isEvent || stemCount >= minDescribedStemCount || stemCount > 1 && current.hasAnchor() && !isVagueSubject(subject) &&
		!grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(subject)) && !isEvent
}

// formatIndirectQuestion rewords a question whose subject follows its verb, or is "qui".
func formatIndirectQuestion(question string) string {
	question = lowerFirstWord(strings.TrimSuffix(question, " ?"))
	if strings.HasPrefix(question, "que ") || strings.HasPrefix(question, "qu'") {
		return "ce " + question
	}
	return question
}
