package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// readApposition defines a mention by the noun phrase that a comma sets beside it: "l'habitus, ensemble de dispositions".
func (reader *extractor) readApposition(text string, current mention) (Fact, bool) {
	rest, hasComma := strings.CutPrefix(current.getRemainder(text), ", ")
	if !hasComma || isInsideAside(text[:current.start]) {
		return Fact{}, false
	}
	apposition := cutModifier(rest)
	following, isPrefix := strings.CutPrefix(rest, apposition)
	if !isPrefix || !isNominal(apposition) || isSubjectAfterLead(text[:current.start], apposition, following) || isNextItem(text, current, apposition, following) {
		return Fact{}, false
	}
	meaning := replaceDemonstrative(apposition)
	isGloss := reader.describes(meaning, current) && reader.isMeaningComplete(meaning) && isAttached(text, current, apposition)
	found := reader.newDefinition(current.name, meaning)
	// An apposition may only comment on its noun, and where it ends is a guess.
	found.isPartial = true
	return found, isGloss
}

// isNominal reports whether phrase is a noun phrase, with or without a determiner.
func isNominal(phrase string) bool {
	tokens := grammar.Tokenize(phrase)
	first, head := grammar.GetToken(tokens, 0), grammar.GetHeadNoun(phrase)
	switch {
	case first.IsCapitalized() || first.IsPreposition() || first.IsNumber() || grammar.IsSentence(phrase):
		return false
	case first.IsContentWord():
		// An article after the first word makes a verb of it: "marque le début".
		isVerb := definiteOpeningPattern.MatchString(grammar.Capitalize(strings.TrimSpace(phrase[first.End:])))
		isModifier := first.Lower == head && (grammar.IsAdjective(head) || grammar.IsParticiple(first)) && !grammar.CategoryNouns.HasNoun(head) && !grammar.PersonNouns.HasNoun(head)
		return grammar.IsNoun(head) && !isVerb && !isModifier && head != "fait" && !agentPattern.MatchString(phrase)
	}
	return first.IsDeterminer() && grammar.GetToken(tokens, 1).IsContentWord() && (first.IsDemonstrative() || startsWithArticle(phrase))
}

// agentPattern matches a first word and the agent or the place that makes a participle of it: "écrit à Londres".
var agentPattern = regexp.MustCompile(`^\pL+ (?:par|à|en) [\p{Lu}\d]`)

func startsWithArticle(phrase string) bool {
	article, _ := grammar.SplitArticle(phrase)
	return article != ""
}

// isSubjectAfterLead reports whether phrase, between before and following, is the subject of the sentence: "En Égypte, un barrage, qui…, retient".
func isSubjectAfterLead(before, phrase, following string) bool {
	opening := grammar.GetFirstToken(before)
	isInLead := (opening.IsPreposition() || opening.IsSubordinator()) && (!strings.Contains(before, ",") || !grammar.IsSentence(before))
	rest := strings.TrimPrefix(following, ", ")
	return isInLead && grammar.GetFirstToken(phrase).IsDeterminer() && !grammar.HasMainVerb(before) && rest != "" && !isClause(rest) &&
		!grammar.GetFirstToken(rest).IsCapitalized()
}

var (
	// nextItemPattern matches a later item of a list, which a comma also precedes.
	nextItemPattern = regexp.MustCompile(`(?:,| et| ou| puis) (?:(?:de |à )?(?:l[ea]s? |l')|(?:d')?une? |des |du |aux? )`)
	// earlierItemPattern matches the end of an earlier item.
	earlierItemPattern = regexp.MustCompile(`(?:^|[ :])(?:l[ea]s? |l'|une? |des )[^,:]*, $`)
)

// isNextItem reports whether current and phrase, which following follows, are rather two items of a list.
func isNextItem(text string, current mention, phrase, following string) bool {
	first := grammar.GetFirstToken(phrase)
	if first.IsDemonstrative() {
		return false
	}
	if first.IsContentWord() {
		// The items of a list without articles have none before them either.
		return current.phrase.Article == "" && !current.isPerson && !current.isBareName
	}
	hasOtherItems := earlierItemPattern.MatchString(text[:current.start]) && grammar.HasFiniteVerb(text[:current.start]) && current.phrase.Article != "" ||
		nextItemPattern.MatchString(following) && !grammar.HasFiniteVerb(following) || nextItemPattern.MatchString(cutAtComplement(phrase))
	isSameArticleKind := indefiniteArticles[first.Lower] == indefiniteArticles[current.phrase.Article] && current.phrase.Article != ""
	isCategory := grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(phrase)) || grammar.PersonNouns.HasNoun(grammar.GetHeadNoun(phrase))
	return isSameArticleKind && (hasOtherItems || !isCategory && !current.isNotion() || strings.HasPrefix(first.Lower, "l") && !isCategory)
}

// trailingComplementPattern matches the complements whose "et" joins their own parts: "entre le domicile et le travail".
var trailingComplementPattern = regexp.MustCompile(` (?:entre|par|pour|qui|que|dont|où) .*| qu'.*`)

func cutAtComplement(phrase string) string {
	return trailingComplementPattern.ReplaceAllString(phrase, "")
}

// isAttached reports whether phrase is about current rather than about a noun that current completes.
func isAttached(text string, current mention, phrase string) bool {
	if !current.isNounComplement(text) {
		return true
	}
	governor := getGovernor(text, current)
	if current.isPerson || current.isBareName || current.term.Kind == curriculum.People {
		return !grammar.PersonNouns.HasNoun(governor) && DescribesPerson(phrase)
	}
	isNumberDecisive := grammar.IsPluralNoun(governor) != current.phrase.Agreement.IsPlural
	return current.isNotion() && (isNumberDecisive || current.term.Kind == curriculum.Idea && !startsWithArticle(phrase))
}
