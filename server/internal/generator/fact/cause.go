package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// causeMarkers pair the words that introduce a reason, an aim or a means with the words that ask for it.
var causeMarkers = []struct {
	pattern       *regexp.Regexp
	interrogative string
}{
	{regexp.MustCompile(`,? ((?:car|parce que?|parce qu'|en raison d|à cause d|du fait d)\b.+|à cause d.+|en raison d.+)$`), "Pourquoi"},
	{regexp.MustCompile(`,? ((?:afin d|afin qu).+)$`), "Dans quel but"},
	{regexp.MustCompile(`,? (pour (?:mieux |se |s'|ne pas )?\pL+(?:er|ir|re) .+)$`), "Dans quel but"},
	{regexp.MustCompile(`[^,] (grâce (?:à|aux?) .+)$`), "Grâce à quoi"},
}

// degreePattern matches a clause in which "pour" introduces a consequence rather than an aim.
var degreePattern = regexp.MustCompile(`\b(?:trop|assez|consisten?t?|suffi\pL+|nécessaires?|essentiel\pL*|indispensables?|faut|connue?s?|utiles?|difficultés?|moyens?|exemples?)(?: |$)`)

// processNounPattern matches a subject that has no aim.
var processNounPattern = regexp.MustCompile(`isation$`)

// vagueComplementPattern matches an answer that only announces the real one: "grâce à différents moyens".
var vagueComplementPattern = regexp.MustCompile(`(?:^| )(?:différente?s|plusieurs|diverse?s|nombreu(?:x|ses)|certaine?s|multiples|deux|trois|quatre|multitude de) \pL+$| (?:différente?s|variée?s|diverse?s)$|^\S+ (?:plusieurs|différente?s) [^:]*$`)

// extractCause asks why, to what end or thanks to what something happens.
func (reader *extractor) extractCause(current statement) (Fact, bool) {
	const minReasonWordCount = 4
	clause := current.clause
	if !current.hasClause || clause.HasPronounSubject() && clause.Subject != "on" || !current.isSelfContained ||
		grammar.HasFiniteVerb(clause.Lead) || clause.IsNegative() || reader.isPhilosophy && len(current.people) == 0 || strings.HasPrefix(clause.Complement, "ensuite") {
		return Fact{}, false
	}
	complement := " " + cutAtClause(clause.Complement)
	for _, marker := range causeMarkers {
		match := marker.pattern.FindStringSubmatchIndex(complement)
		if match == nil {
			continue
		}
		reason, isAim := complement[match[2]:], marker.interrogative != "Pourquoi"
		if isAim {
			reason, _, _ = strings.Cut(cutSecondClause(grammar.Clause{Complement: reason}), ", ce qui ")
			reason, _, _ = strings.Cut(reason, ", ou d")
		}
		clause.Complement = strings.TrimSpace(grammar.RemoveAsides(strings.TrimRight(complement[:match[2]], ", ")))
		if !reader.isAskableEffect(clause) || isAim && !isAimOf(reason, clause) || reader.isArgued && strings.HasPrefix(reason, "pour ") {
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

// isAskableEffect reports whether effect, a clause without its reason, is simple and precise enough for a question.
func (reader *extractor) isAskableEffect(effect grammar.Clause) bool {
	const minStemCount = 2
	isSimple := effect.CutComplement() == effect.Complement && !hasSubordinateClause(effect.Complement) && isCompleteClause(effect)
	isVague := strings.HasPrefix(effect.Subject, "tou") || strings.HasPrefix(effect.Subject, "divers") || vagueComplementPattern.MatchString(effect.Complement)
	text := effect.FormatStatement()
	isAnchored := statement{text: text, mentions: reader.listMentions(text)}.hasAnchor() || namesSomething(text) || grammar.Mentions(reader.title, effect.Subject)
	return isSimple && !isVague && (reader.isQuantitative || isAnchored && len(grammar.ListStems(text)) >= minStemCount)
}

// isAimOf tells the aim of action from an outcome, and from the complement of a noun or an adjective.
func isAimOf(reason string, action grammar.Clause) bool {
	isState := action.Verb == "a" || action.Verb == "ont" || action.HasCopula() && !grammar.IsParticiple(grammar.GetFirstToken(action.Complement))
	isOutcome := processNounPattern.MatchString(grammar.GetHeadNoun(action.Subject)) || degreePattern.MatchString(action.GetPredicate()) ||
		strings.HasPrefix(reason, "pour être ")
	return !isState && !isOutcome && !grammar.IsSentence(reason) && action.Complement != "" && !strings.Contains(action.Complement, ",") && (!strings.HasPrefix(reason, "pour ") || startsWithInfinitive(reason))
}

var (
	becausePattern       = regexp.MustCompile(`^car `)
	aimOpeningPattern    = regexp.MustCompile(`^pour (?:mieux |se |s'|ne pas )?`)
	danglingWordsPattern = regexp.MustCompile(`(?:^| )(?:notamment|surtout|aussi|seulement|pas|non|principalement|essentiellement|partie|et|ou|mais|le|un|du|au)$`)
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
	return !danglingWordsPattern.MatchString(clause.Complement) && !grammar.HasUnfinishedClause(clause.FormatStatement()) &&
		(clause.Complement != "" || !needsComplement) && !endsWithVerblessClause(clause)
}
