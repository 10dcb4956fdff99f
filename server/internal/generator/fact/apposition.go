package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// addressPattern matches a verb in the first or second person plural, which the lexicon does not conjugate.
var addressPattern = regexp.MustCompile(`^(?:Vous \pL+ez|Nous \pL+ons) `)

// canOpenApposition tells an apposition from the next item of a list, and from the subject after an opening phrase.
func canOpenApposition(text string, current mention, meaning string) bool {
	before, first := text[:current.start], grammar.GetFirstToken(meaning)
	segment := before[strings.LastIndexAny(before, ",:;")+1:]
	remainder := current.getRemainder(text)
	_, rest, _ := strings.Cut(remainder, meaning)
	isCategory := grammar.CategoryNouns.HasNoun(first.Lower) || strings.HasPrefix(first.Lower, "sorte")
	switch {
	case (strings.TrimSpace(segment) == "" || strings.HasPrefix(segment, "Seul") && grammar.CountWords(segment) == 1) && !grammar.HasFiniteVerb(before):
		return strings.HasPrefix(remainder, ",") && strings.HasPrefix(rest, ", ") && grammar.HasMainVerb("il"+rest[1:])
	case first.IsContentWord() && (current.phrase.Article == "" || first.Lower == "fait" || agreesAsParticiple(first, current.phrase.Agreement)):
		return false
	case first.IsContentWord() && indefiniteArticles[current.phrase.Article] && !current.isNotion() && !isCategory:
		return false // A comment on one instance: "un chœur de paysans, souvenir de la tragédie".
	case first.IsDemonstrative() || first.IsContentWord():
		return grammar.HasFiniteVerb(before) && !grammar.HasMainVerb(meaning)
	}
	isInLead := grammar.GetFirstToken(text).IsSubordinator() && !strings.Contains(before, ",")
	isLastItem := strings.HasSuffix(segment, " et ") || strings.HasSuffix(segment, " ou ")
	return (grammar.HasFiniteVerb(segment) || addressPattern.MatchString(segment)) && !isInLead && !isNextItem(current, meaning, rest, isLastItem)
}

// isNextItem reports whether meaning, which rest follows, and current are rather two items of a list.
func isNextItem(current mention, meaning, rest string, isLastItem bool) bool {
	article := grammar.GetFirstToken(meaning).Lower
	hasOtherItems := isLastItem || nextItemPattern.MatchString(cutAtRelativeClause(meaning)) || nextItemPattern.MatchString(rest) && !grammar.HasFiniteVerb(rest)
	isBareNoun := !descriptionPattern.MatchString(strings.Split(meaning, ", ")[0]) && !strings.Contains(meaning, " qui ")
	// The items of a list have articles of one kind.
	if hasOtherItems && indefiniteArticles[article] == indefiniteArticles[current.phrase.Article] || article == current.phrase.Article && isBareNoun {
		return true
	}
	isDefinition := current.term.Kind == curriculum.Text ||
		grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning)) && (current.isNotion() || cutAtRelativeClause(meaning) != meaning)
	return strings.HasPrefix(article, "l") && strings.HasPrefix(current.phrase.Article, "l") && !isDefinition
}
