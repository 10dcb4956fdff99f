package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var (
	subjectRelativePattern = regexp.MustCompile(`^(?:,? qui|, (?:lequel|laquelle|lesquel(?:le)?s))([ ,].+)$`)
	// governedRelativePattern captures the preposition of a relative pronoun, then the clause after it.
	governedRelativePattern = regexp.MustCompile(`^, (?:(par|dans|pendant|selon|pour|avec) (?:lequel|laquelle|lesquel(?:le)?s|qui)|(à l'intérieur|au sein|au cours) (?:duquel|de laquelle|desquel(?:le)?s)) (.+)$`)
	// secondRelativePattern matches a clause that was coordinated with the restated one, and cannot follow it.
	secondRelativePattern = regexp.MustCompile(`(?:,? et (?:qui |que |qu'|dont |où ).*)`)
	// laterModifierPattern matches, after a participle, words that are about the noun or the verb before it.
	laterModifierPattern = regexp.MustCompile(`, (?:d|(?:\S+ ){0,2}\pL*quel)`)
	// definingRelativePattern matches a clause that can only be about a notion, and not about the noun that it completes.
	definingRelativePattern = regexp.MustCompile(`^, qui (?:consiste|mesure|sert|repose|correspond) `)
	pastParticiplePattern   = regexp.MustCompile(`^\pL+?(?:é|i|u|is|it|ert)(e?)(s?)$`)
)

// restateModifiers rewrites as sentences the relative clauses and the participles that follow the named mentions of text.
func restateModifiers(text string, mentions []mention) []string {
	var sentences []string
	for _, current := range mentions {
		if !current.isNamed() && !current.isDescribable() || isInsideAside(text[:current.start]) || isInsideQuotation(text[:current.start]) {
			continue
		}
		if sentence, isRestated := restateModifier(text, current); isRestated && !grammar.HasUnfinishedClause(sentence) {
			sentences = append(sentences, grammar.Capitalize(secondRelativePattern.ReplaceAllString(sentence, "")))
		}
	}
	return sentences
}

// restateModifier turns "…la haute mer, qui n'appartient à aucun État" into "la haute mer n'appartient à aucun État".
func restateModifier(text string, current mention) (string, bool) {
	// What is said of "le bas clergé" does not hold for "le clergé".
	if words := grammar.Tokenize(text[current.start:current.phrase.Start]); slices.ContainsFunc(words, isQualifier) {
		return "", false
	}
	remainder, name := current.getRemainder(text), current.getGenericName()
	if match := governedRelativePattern.FindStringSubmatch(remainder); match != nil {
		lead := match[1] + " " + name
		if match[2] != "" {
			lead = match[2] + " " + grammar.PrependWord("de", name)
		}
		if match[1] == "selon" && getGovernor(text, current) == "théorie" {
			lead = "selon la théorie " + grammar.PrependWord("de", name)
		}
		clause := cutModifier(match[3])
		return lead + ", " + clause, grammar.IsSentence(clause) && (current.isPerson || current.isNotion() && !current.isNounComplement(text))
	}
	// After the last item of a list, a plural modifier may describe the whole list.
	if strings.HasSuffix(text[:current.start], " et ") && current.phrase.Agreement.IsPlural && !strings.HasSuffix(text[:current.start], ", et ") {
		return "", false
	}
	// Without a comma, a clause restricts a common noun to some of its instances.
	if current.isNounComplement(text) && (current.term.Kind != curriculum.Idea || !definingRelativePattern.MatchString(remainder)) || !strings.HasPrefix(remainder, ",") && !current.phrase.IsProper || current.isPerson ||
		!current.isNotion() && !current.term.IsListed() && !strings.HasPrefix(current.phrase.Article, "l") {
		return "", false
	}
	// "Une métropole attractive" or "cet australopithèque" is one instance, of which the modifier says nothing general.
	if indefiniteArticles[current.phrase.Article] && current.end > current.phrase.End || grammar.GetFirstToken(current.phrase.Article).IsDemonstrative() && current.term.Kind != curriculum.Idea {
		return "", false
	}
	if match := subjectRelativePattern.FindStringSubmatch(remainder); match != nil {
		sentence := name + strings.TrimPrefix(cutModifier("qui"+match[1]), "qui")
		clause, isParsed := grammar.ParseClause(sentence)
		return sentence, isParsed && grammar.IsPluralVerb(clause.Verb) == current.phrase.Agreement.IsPlural
	}
	modifier, hasComma := strings.CutPrefix(remainder, ", ")
	copula := " est "
	if current.phrase.Agreement.IsPlural {
		copula = " sont "
	}
	// In "l'IDH, publié depuis 1990, qui tient compte…", the relative clause is about the noun too.
	modifier, _, _ = strings.Cut(cutModifier(modifier), ", qui ")
	sentence, participle := name+copula+modifier, grammar.GetFirstToken(modifier)
	if relative, hasRelative := strings.CutPrefix(remainder, ", "+modifier+", qui "); hasRelative {
		sentence = name + ", " + modifier + ", " + cutModifier(relative)
	}
	// A subject's modifier that reaches the end of its clause has taken in the main verb.
	hasMainVerb := current.start == 0 && cutAtClause(remainder) == ", "+modifier
	return sentence, hasComma && !hasMainVerb && !laterModifierPattern.MatchString(modifier) && current.isNotion() && agreesAsParticiple(participle, current.phrase.Agreement) &&
		!grammar.IsFrequentNoun(participle.Lower) && isClause(sentence)
}

// agreesAsParticiple reports whether token is a past participle of the given gender and number.
func agreesAsParticiple(token grammar.Token, agreement grammar.Agreement) bool {
	match := pastParticiplePattern.FindStringSubmatch(token.Text)
	return match != nil && grammar.IsParticiple(token) && !grammar.IsVerbForm(token) &&
		(match[1] == "e") == (agreement.Gender == grammar.Feminine) && (match[2] == "s") == agreement.IsPlural
}

func isInsideAside(before string) bool {
	return strings.Count(before, "(") > strings.Count(before, ")")
}

// isInsideQuotation ignores a quotation mark that ends before: it sets off the next term alone.
func isInsideQuotation(before string) bool {
	before = strings.TrimSuffix(strings.TrimSuffix(before, "« "), `"`)
	return strings.Count(before, "«") > strings.Count(before, "»") || strings.Count(before, `"`)%2 == 1
}

func isQualifier(token grammar.Token) bool { return token.IsContentWord() && !token.IsNumber() }
