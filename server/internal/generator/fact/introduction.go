package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var quotationMarkRemover = strings.NewReplacer("« ", "", " »", "", `"`, "")

var indefiniteOpeningPattern = regexp.MustCompile(`^(une?|des) `)

// readTrailingDefinition defines the indefinite phrase that ends a sentence by the next one:
// "… un cahier de doléances. C'est un document où…".
func (reader *extractor) readTrailingDefinition(current statement) (Fact, bool) {
	meaning := presentativePattern.ReplaceAllString(current.text, "")
	if meaning == current.text || current.previousTopic != "" || !indefiniteOpeningPattern.MatchString(meaning) {
		return Fact{}, false
	}
	opening := grammar.RemoveAsides(current.previous)
	named, isFound := findTrailingMention(opening, reader.listMentions(opening), len(opening))
	if !isFound || named.isPerson || !named.isNamed() && !named.isTechnical() || named.isNounComplement(opening) {
		return Fact{}, false
	}
	isIntroduced := named.isNotion() && named.phrase.Agreement.IsPlural ||
		indefiniteArticles[named.phrase.Article] && cutAtRelativeClause(meaning) != meaning
	return reader.newDefinition(named.name, meaning), isIntroduced && reader.describes(meaning, named) && reader.isMeaningComplete(meaning)
}

// qualificationPattern captures a clause that ends with a technical adjective, then what the adjective means.
var qualificationPattern = regexp.MustCompile(`^([^,:]+ (?:est|sont|devient|deviennent) \p{Ll}+(?:iste|aire|ade)s?)(?: : |, c'est-à-dire qu')((?:ils?|elles?) .+)$`)

// extractQualification reads "Les Égyptiens sont polythéistes : ils croient en plusieurs dieux".
func (*extractor) extractQualification(current statement) (Fact, bool) {
	match := qualificationPattern.FindStringSubmatch(current.text)
	if match == nil {
		return Fact{}, false
	}
	question := "Que veut dire " + grammar.Quote(grammar.Decapitalize(match[1])) + " ?"
	return Fact{Kind: Relation, Term: "Que veut dire", Question: question, Answer: match[2], Priority: HighPriority}, grammar.IsSelfContained(current.text)
}
