package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// ellipsisPattern matches a subject whose noun is in an earlier sentence: "l'une des plus connues".
var ellipsisPattern = regexp.MustCompile(`^(?:l'une?|une?) d(?:es|'entre) |^l(?:e|a|es) (?:plus|moins) \pL+$`)

// isVagueSubject reports a subject such as "le problème", which only its context identifies.
func isVagueSubject(subject string) bool {
	article, core := grammar.SplitArticle(subject)
	head := grammar.GetHeadNoun(subject)
	isOrdinal := strings.HasPrefix(core, "premi") || strings.HasPrefix(core, "second") || strings.HasPrefix(core, "derni") ||
		strings.HasPrefix(core, "deuxi")
	// "L'homme" and "les hommes" are mankind.
	if core == "homme" || core == "hommes" {
		return false
	}
	return head == "" && subject != "on" && subject != "il" || ellipsisPattern.MatchString(subject) ||
		strings.HasPrefix(article, "l") && (grammar.CountWords(core) == 1 && (grammar.VagueNouns.HasNoun(head) || isOrdinal) ||
			isOrdinal && grammar.VagueNouns.HasNoun(head) && grammar.CountWords(core) == 2)
}

// situationalNouns have one referent in any lesson that uses them: "le roi", unlike "la ville" or "le programme".
var situationalNouns = grammar.NewWordSet(`homme roi reine empereur pape président peuple population gouvernement parlement armée guerre paix
	monarchie république régime opinion presse police justice école société économie industrie agriculture commerce droite gauche
	climat température eau mer terre soleil lecteur spectateur narrateur héros poète chômage consommateur producteur employeur salarié
	électeur citoyen individu enfant sociologue`)

// bareDefinitePattern captures a noun that has a definite article and no modifier but a participle.
var bareDefinitePattern = regexp.MustCompile(`^l(?:[ea] |')(\p{Ll}+)(?: \p{Ll}+ée?(?: en .*)?)?$`)

// refersBack reports a phrase such as "la rupture", whose definite article points at an earlier sentence.
func (reader *extractor) refersBack(phrase string) bool {
	match := bareDefinitePattern.FindStringSubmatch(phrase)
	if match == nil || reader.isQuantitative {
		return isVagueSubject(phrase)
	}
	noun := match[1]
	term, _ := reader.glossary.FindTerm(noun)
	isGeneric := term.IsKey() || term.IsListed() && !term.IsOffSubject && !reader.isHistory || situationalNouns[noun] ||
		!grammar.IsFrequentNoun(noun) || abstractNounPattern.MatchString(noun) && !reader.isHistory || grammar.Mentions(reader.title, noun)
	return !isGeneric || isVagueSubject(phrase)
}

// hasPreciseArguments reports whether neither the subject of clause nor its direct object refers back.
// A subject that the clause defines is generic.
func (reader *extractor) hasPreciseArguments(clause grammar.Clause) bool {
	isDefined := definingPredicatePattern.MatchString(clause.GetPredicate()) || clause.Apposition != ""
	object := trailingObjectPattern.FindStringSubmatch(clause.Complement)
	isSubjectPrecise := clause.HasPronounSubject() || !isVagueSubject(clause.Subject) && (isDefined || !reader.refersBack(clause.Subject))
	return isSubjectPrecise && (object == nil || !summaryNouns[object[1]])
}

var (
	definingPredicatePattern = regexp.MustCompile(`^(?:est (?:une? |l[ea] |l'|ce )|désigne|correspond|consiste|se défini|signifie)`)
	// trailingObjectPattern captures the noun of "ont encore accéléré le mouvement".
	trailingObjectPattern = regexp.MustCompile(`^(?:\p{Ll}+ ){0,2}l(?:[ea] |')(\p{Ll}+)$`)
)

// anaphoricNouns, without a modifier, stand for something named earlier: "l'île" for Cuba.
var anaphoricNouns = grammar.NewWordSet(`île archipel système terme mot expression formule thèse projet accord traité ouvrage recueil
	phénomène affaire opération argument objection dispositif mesure réforme épisode incident
	recette doctrine théorie impasse difficulté paradoxe problème débat`)

// hasAnaphoricNoun reports a phrase of text such as "le système" that neither text nor the title explains.
func (reader *extractor) hasAnaphoricNoun(text string) bool {
	tokens := grammar.Tokenize(strings.ReplaceAll(text, " même ", " "))
	for index, token := range tokens {
		if reader.isQuantitative || !isAnaphoricNoun(tokens, index) || isModifier(tokens, index+1) {
			continue
		}
		isIntroduced := slices.ContainsFunc(tokens[:index], func(earlier grammar.Token) bool { return earlier.Lower == token.Lower })
		if !isIntroduced && !grammar.Mentions(reader.title, token.Lower) {
			return true
		}
	}
	return false
}

// isAnaphoricNoun reports the noun of "le système", "les deux couronnes" or "le nouveau régime".
func isAnaphoricNoun(tokens []grammar.Token, index int) bool {
	noun, previous, article := tokens[index], grammar.GetToken(tokens, index-1).Lower, grammar.GetToken(tokens, index-2).Lower
	switch previous {
	case "deux":
		namesBoth := slices.ContainsFunc(tokens[:index], func(earlier grammar.Token) bool { return earlier.Lower == "et" })
		return article == "les" && grammar.IsFrequentNoun(noun.Lower) && !namesBoth
	case "nouveau", "nouvelle", "ancienne":
		return singularDefiniteArticles[article] && !noun.IsCapitalized()
	}
	return anaphoricNouns[noun.Lower] && singularDefiniteArticles[previous]
}

var (
	singularDefiniteArticles = grammar.NewWordSet("le la l' du au")
	modifierOpeners          = grammar.NewWordSet(`de d' du des qui que qu' dont où selon entre « "`)
)

// isModifier reports whether tokens[index] starts words that say which instance of the noun before it is meant.
func isModifier(tokens []grammar.Token, index int) bool {
	token := grammar.GetToken(tokens, index)
	return modifierOpeners[token.Lower] || strings.Contains(grammar.GetToken(tokens, index+1).Lower, "quel") || token.IsContentWord() && !grammar.IsFiniteVerb(tokens, index)
}
