package fact

import (
	"regexp"
	"slices"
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
	// "Ce sont des déplacés climatiques" gives a name, and no meaning.
	attribute, _ := reader.findLeadingMention(meaning)
	return reader.newDefinition(named.name, meaning), isIntroduced && !attribute.isNotion() && !attribute.isTechnical() && reader.describes(meaning, named) && reader.isMeaningComplete(meaning)
}

// qualificationPattern captures a clause that ends with a technical adjective, then what the adjective means.
var qualificationPattern = regexp.MustCompile(`^([^,:]+ (?:est|sont|était|étaient|devient|deviennent) \p{Ll}+(?:iste|aire|ade)s?)(?: : |, c'est-à-dire qu')((?:ils?|elles?) .+)$`)

// extractQualification reads "Les Égyptiens sont polythéistes : ils croient en plusieurs dieux".
func (*extractor) extractQualification(current statement) (Fact, bool) {
	match := qualificationPattern.FindStringSubmatch(current.text)
	if match == nil {
		return Fact{}, false
	}
	question := "Que veut dire " + grammar.Quote(grammar.Decapitalize(match[1])) + " ?"
	return Fact{Kind: Relation, Term: "Que veut dire", Question: question, Answer: match[2], Priority: HighPriority}, current.isSelfContained
}

var (
	// introductionPattern matches the words between a description and the name that it is given.
	introductionPattern = regexp.MustCompile(`(?:,? (?:qu'on|que l'on|que les \pL+) (?:appellen?t?|nommen?t?|qualifien?t? d[e'])|,? (?:aussi )?(?:appel|surnomm|nomm)ée?s?(?: aussi)?|, ou) ?(?:« |")?$`)
	indefiniteArticles  = grammar.NewWordSet("un une des")
)

// readIntroducedDefinition defines a mention by the phrase before it: "des journées de travail gratuit, les corvées".
func (reader *extractor) readIntroducedDefinition(text string, current mention) (Fact, bool) {
	const minDescriptionStemCount = 2
	before, remainder := text[:current.start], current.getRemainder(text)
	introduction := introductionPattern.FindString(before)
	isSetOff := remainder == "" || strings.HasPrefix(remainder, ",")
	isApposition := introduction == "" && strings.HasSuffix(before, ", ") && strings.HasPrefix(current.phrase.Article, "l")
	if isApposition {
		introduction = ", "
	}
	isExplicit := !isApposition && !strings.HasPrefix(introduction, ", ou")
	// In "Dollfus a nommé X…", the meaning comes after the name.
	isActive := strings.HasSuffix(strings.TrimSuffix(before, introduction), " a")
	if introduction == "" || isActive || current.isPerson || !isExplicit && (!current.isNotion() || !isSetOff) {
		return Fact{}, false
	}
	description := findTrailingDescription(strings.TrimSuffix(before, introduction))
	opening, _ := reader.findLeadingMention(description)
	isPrecise := descriptionPattern.MatchString(description) || isTechnicalCompound(opening.phrase.Core) || opening.start == 0 && strings.HasPrefix(before, description)
	isDescription := isPrecise && len(grammar.ListStems(description)) >= minDescriptionStemCount && !opening.term.IsSiblingOf(current.term) &&
		grammar.IsPluralNoun(grammar.GetHeadNoun(description)) == current.phrase.Agreement.IsPlural &&
		(!isApposition || indefiniteArticles[grammar.GetFirstToken(description).Lower] && !nextItemPattern.MatchString(remainder))
	description = replaceDemonstrative(grammar.Decapitalize(description))
	return reader.newDefinition(current.name, description), isDescription && reader.isMeaningComplete(description) && isGivenName(current.name)
}

// findTrailingDescription returns the subject that is all of text, or else the indefinite phrase that ends it.
func findTrailingDescription(text string) string {
	if grammar.GetFirstToken(text).IsDeterminer() && grammar.IsNounPhrase(text) {
		return text
	}
	tokens := grammar.Tokenize(text)
	for index, token := range slices.Backward(tokens) {
		isComplement := token.Lower == "des" && grammar.IsNoun(grammar.GetToken(tokens, index-1).Lower) && !grammar.IsFiniteVerb(tokens, index-1)
		if indefiniteArticles[token.Lower] && !isComplement {
			if grammar.IsNounPhrase(text[token.Start:]) {
				return text[token.Start:]
			}
			break
		}
	}
	return ""
}
