package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	introducedAsPattern = regexp.MustCompile(`,? (?:qu'on appelle|que l'on appelle|que les \pL+ appellent|(?:aussi )?appelée?s?(?: aussi)?|surnommée?s?) ((?:l[ea]s? |l'|des |une? )?(?:« [^»]+ »|"[^"]+"|[^,:;.()]+))`)
	// quotedTermPattern captures a common noun that quotation marks present as a term: une « muséification ».
	quotedTermPattern     = regexp.MustCompile(` (?:une?|des|l[ea]s?) « (\p{Ll}[\p{Ll}' -]{4,30}) »`)
	singularNamingPattern = regexp.MustCompile(`ée? (?:« )?$`)
	nameEndPattern        = regexp.MustCompile(` (?:pour|ou) .*`)
	quotationMarkRemover  = strings.NewReplacer("« ", "", " »", "", `"`, "")
	demonstrativePattern  = regexp.MustCompile(`^(?:Ce|Cet|Cette|Ces) (\pL)`)
)

// readIntroducedName reads "des soldats appelés « poilus »" as a name to find in its sentence.
func readIntroducedName(current statement) (Fact, bool) {
	const minClueStemCount = 6
	text := current.text
	match := introducedAsPattern.FindStringSubmatchIndex(text)
	if opening, _, isExplained := strings.Cut(text, " : "); match == nil && isExplained {
		match = quotedTermPattern.FindStringSubmatchIndex(opening)
	}
	// A long sentence identifies the name even when its subject refers back.
	isIdentified := current.isSelfContained || len(grammar.ListStems(text)) > minClueStemCount &&
		grammar.IsSelfContained(demonstrativePattern.ReplaceAllString(text, "Le $1"))
	if match == nil || !isIdentified {
		return Fact{}, false
	}
	name := quotationMarkRemover.Replace(strings.TrimSpace(text[match[2]:match[3]]))
	name = nameEndPattern.ReplaceAllString(cutAtRelativeClause(name), "")
	article, core := grammar.SplitArticle(name)
	before, offset := text[:match[0]], strings.Index(text[match[2]:], core)
	if !isGivenName(name) || offset < 0 || strings.HasSuffix(before, " ce") ||
		strings.HasSuffix(before, " est") || strings.HasSuffix(before, " sont") {
		return Fact{}, false
	}
	start := match[2] + offset
	phrase := grammar.NounPhrase{Article: article, Core: core, Start: start, End: start + len(core), Agreement: getNounAgreement(core)}
	// The ending of a foreign name, such as "basileus", does not tell its number.
	if article == "" && singularNamingPattern.MatchString(text[:start]) {
		phrase.Agreement.IsPlural = false
	}
	return withGap(Fact{}, text, phrase), true
}

var indefiniteOpeningPattern = regexp.MustCompile(`^(une?|des) `)

// readTrailingDefinition defines the indefinite phrase that ends a clause by what comes next:
// "… des enclaves touristiques : des complexes fermés où…", "… un cahier de doléances. C'est un document où…".
func (reader *extractor) readTrailingDefinition(current statement) (Fact, bool) {
	opening, meaning, hasColon := grammar.CutAtColon(current.text)
	if rest := presentativePattern.ReplaceAllString(current.text, ""); rest != current.text && current.previousTopic == "" {
		opening, meaning, hasColon = current.previous, rest, true
	}
	phrase, before, isFound := findTrailingPhrase(grammar.RemoveAsides(opening))
	article := indefiniteOpeningPattern.FindString(meaning)
	if !hasColon || !isFound || article == "" || !indefiniteOpeningPattern.MatchString(phrase.Article+" ") ||
		(article == "des ") != (phrase.Article == "des") || isNounComplement(phrase, before) {
		return Fact{}, false
	}
	description := cutAtRelativeClause(grammar.RemoveAsides(meaning))
	isDescribed := description != grammar.RemoveAsides(meaning) && !strings.Contains(description, ",") && grammar.IsNounPhrase(description)
	isTechnical := isPreciseHead(phrase.Core) && grammar.CountWords(phrase.Core) > 1 &&
		(reader.vocabulary.getUsage(phrase).isNotion() || strings.Contains(phrase.Core, " de "))
	return reader.newDefinition(formatWithArticle(phrase), meaning), isDescribed && isTechnical &&
		!grammar.EvaluationNouns.HasNoun(grammar.GetHeadNoun(meaning)) && grammar.IsSelfContained("La chose est "+meaning)
}

// qualificationPattern captures a clause that ends with a technical adjective, then what the adjective means.
var qualificationPattern = regexp.MustCompile(`^([^,:]+ (?:est|sont|devient|deviennent) \p{Ll}+(?:iste|aire|ade)s?) : ((?:ils?|elles?) .+)$`)

// extractQualification reads "Les Égyptiens sont polythéistes : ils croient en plusieurs dieux".
func (*extractor) extractQualification(current statement) (Fact, bool) {
	match := qualificationPattern.FindStringSubmatch(current.text)
	if match == nil {
		return Fact{}, false
	}
	question := "Que veut dire " + grammar.Quote(grammar.Decapitalize(match[1])) + " ?"
	return Fact{Kind: Relation, Term: "Que veut dire", Question: question, Answer: match[2], Priority: HighPriority}, current.isSelfContained
}
