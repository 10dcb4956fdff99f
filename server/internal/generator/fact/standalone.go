package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// firstPersonReplacer makes impersonal the "je" of philosophy, which stands for anyone.
var firstPersonReplacer = strings.NewReplacer(" je ", " on ", "Je ", "On ", " j'", " on ", " mon ", " le ", " ma ", " la ", " mes ", " les ")

// isSelfContained reports whether every pronoun and summary noun of text, which may be a phrase, has an antecedent in it.
func (reader *extractor) isSelfContained(text string) bool {
	if reader.isPhilosophy {
		text = firstPersonReplacer.Replace(text)
	}
	return grammar.IsSelfContained(text) && !reader.hasSummaryNoun(text)
}

// standsAlone reports whether a card can show current without the sentences around it. In prose, any doubt rules it out.
func (reader *extractor) standsAlone(current statement) bool {
	hasVagueSubject := current.hasClause && !current.clause.HasPronounSubject() && isVagueSubject(current.clause.Subject)
	if hasVagueSubject || !grammar.IsBalanced(current.text) || !reader.isSelfContained(grammar.RemoveAsides(current.text)) {
		return false
	}
	return reader.isQuantitative ||
		!current.isDigression && !grammar.MayReferBack(current.text) && !hasLoosePossessive(current) && !hasLoosePronoun(current) && !reader.hasUnexplainedNoun(current, "")
}

var (
	// conditionalPattern matches a verb that supposes, or that reports a view without endorsing it.
	conditionalPattern = regexp.MustCompile(`\b(?:ser|aur|\pL{2,}(?:er|ir|ur|dr|vr|rr|tr))(?:ait|aient|ions|ais)\b`)
	// priceExamplePattern matches a sum of money that is small enough to be made up.
	priceExamplePattern = regexp.MustCompile(`\d (?:€|euros?\b)`)
)

// isDigression reports a command, an example, a supposition or a personal remark, which no neighbour turns into a fact.
func (reader *extractor) isDigression(current statement) bool {
	mainClause := cutAtRelativeClause(cutAtClause(current.text))
	isSupposition := conditionalPattern.MatchString(mainClause) && !isImperfect(current.clause.Verb)
	isExample := priceExamplePattern.MatchString(current.text) && len(grammar.FindDates(current.text)) == 0
	return grammar.IsImperative(current.text) || !reader.isPhilosophy && grammar.InvolvesReader(mainClause) || isSupposition || isExample
}

var (
	singularPossessives = grammar.NewWordSet("son sa ses")
	pluralPossessives   = grammar.NewWordSet("leur leurs")
)

// hasLoosePossessive reports, in the main clause, a possessive that agrees with neither the subject nor a plural object.
func hasLoosePossessive(current statement) bool {
	isSubjectPlural, hasPluralObject := grammar.IsPluralVerb(current.clause.Verb), false
	for _, token := range grammar.Tokenize(cutAtRelativeClause(cutAtClause(current.clause.Complement))) {
		if singularPossessives[token.Lower] && isSubjectPlural || pluralPossessives[token.Lower] && !isSubjectPlural && !hasPluralObject {
			return true
		}
		hasPluralObject = hasPluralObject || token.Lower == "les"
	}
	return false
}

// hasLoosePronoun reports, before any colon, a subject pronoun that does not agree with the subject,
// or that follows a verb of speech: the "il" of "Descartes affirme qu'il…" is seldom the author.
func hasLoosePronoun(current statement) bool {
	text := quotationPattern.ReplaceAllString(cutAtClause(current.text), "x")
	tokens := grammar.Tokenize(text)
	for index, token := range tokens {
		if !subjectPronouns[token.Lower] || impersonalPredicatePattern.MatchString(strings.TrimSpace(text[token.End:])) {
			continue
		}
		isReported := grammar.GetToken(tokens, index-2).Text == current.clause.Verb
		if isReported || !current.hasClause || current.clause.GetSubjectAgreement().GetPronoun() != token.Lower {
			return true
		}
	}
	return false
}

var (
	stressedPronouns = grammar.NewWordSet("lui elle eux elles")
	subjectPronouns  = grammar.NewWordSet("il elle ils elles")
)

// hasUnboundPronoun reports a pronoun in the relative clause of meaning that no person and no
// indefinite noun comes before: "l'aspect du sujet qu'il traite".
func hasUnboundPronoun(meaning string) bool {
	tokens := grammar.Tokenize(meaning)
	for index, token := range tokens {
		switch {
		case grammar.PersonNouns.HasNoun(token.Lower), token.IsCapitalized() && index > 0, indefiniteArticles[token.Lower], token.Lower == "chaque", token.Lower == "chacun":
			return false
		case singularPossessives[token.Lower] && grammar.GetToken(tokens, index-1).Lower == "que":
			return !strings.Contains(meaning[:token.Start], "même")
		case stressedPronouns[token.Lower] && grammar.GetToken(tokens, index-1).IsPreposition():
			return token.Lower != grammar.GetAgreement(meaning).GetPronoun()
		case subjectPronouns[token.Lower] && !impersonalPredicatePattern.MatchString(strings.TrimSpace(meaning[token.End:])):
			previous := grammar.GetToken(tokens, index-1).Lower
			return previous == "dont" || previous == "où" || strings.Contains(previous, "quel") || previous == "qu'" && grammar.GetToken(tokens, index-2).IsContentWord()
		}
	}
	return false
}

// hasOwnSubject reports a clause whose subject is a notion, or that has both a name and a date.
func (reader *extractor) hasOwnSubject(clause statement) bool {
	return reader.isAboutNotion(clause) || namesSomething(clause.clause.Subject) && len(grammar.FindDates(clause.text)) > 0
}
