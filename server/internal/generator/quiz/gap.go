package quiz

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

var (
	// blankDeterminerPattern captures the article before a blank, with the preposition that it contracts with.
	blankDeterminerPattern = regexp.MustCompile(`(?i)(?:^|[ (])((?:(de |à )?(?:l[ea]s? |l')|(du |des )|(aux? )|(de |d')?(une? )|(de |d'))?` + fact.Blank + `)`)
	// laterAgreementPattern matches the words after a blank that may show its gender.
	laterAgreementPattern = regexp.MustCompile(fact.Blank + `(?:,| \p{Ll}{4,} | (?:\S+ )?(?:est|sont|était|étaient|été|reste|devient) | qu[e'] ?(?:\S+ ){1,2}(?:a|ont|avons|avait) |.* (?:ils?|elles?|lequel|laquelle)\b)`)
	// earlierAgreementPattern matches a determiner, an adjective or a participle that agrees with a blank.
	earlierAgreementPattern = regexp.MustCompile(`^\pL+(?:ée?|ie?|ue?|ise?|ite?)s? [^,]*, [^,]*` + fact.Blank)
)

// draftGapQuestion offers terms that fit the grammar of the blank. The article moves into the
// options, so that it does not point at the right one.
func (writer *Writer) draftGapQuestion(current fact.Fact) draft {
	// Another term may well be true of a sentence that only cites this one, unless a date sets it apart.
	isDated := current.ListedTerm.IsProperName() && len(grammar.FindDates(current.GapSentence)) > 0
	if !current.IsExplained && !isDated && !writer.analysis.IsQuantitative {
		return draft{}
	}
	sentence, determine := current.GapSentence, func(core string, _ grammar.Agreement) string { return core }
	isArticleMoved := false
	if match := blankDeterminerPattern.FindStringSubmatch(sentence); match != nil && match[1] != fact.Blank {
		sentence, determine, isArticleMoved = strings.Replace(sentence, match[1], fact.Blank, 1), newDeterminer(match), true
	}
	answer := current.Phrase
	isGenderShown := laterAgreementPattern.MatchString(sentence) || earlierAgreementPattern.MatchString(sentence) ||
		!isArticleMoved && (answer.Article != "" || !strings.HasPrefix(sentence, fact.Blank))
	isCounted := strings.HasPrefix(answer.Article, "un") && grammar.IsCountable(answer.Core)
	format := func(core string, agreement grammar.Agreement) string {
		if strings.HasPrefix(sentence, fact.Blank) {
			return grammar.Capitalize(determine(core, agreement))
		}
		return determine(core, agreement)
	}
	distractors := writer.listWrongTerms(current, current.GapSentence, func(core string, agreement grammar.Agreement) (string, bool) {
		isInflected := agreement.IsPlural == answer.Agreement.IsPlural
		// The siblings of a term that is listed in the plural may have no plural: "hydrocarbures", "uranium".
		if answer.Agreement.IsPlural && !agreement.IsPlural && !current.ListedTerm.Agreement.IsPlural {
			core, isInflected = grammar.Pluralize(core)
			agreement.IsPlural = true
		}
		fitsGender := agreement.Gender != grammar.UnknownGender && (!isGenderShown || agreement.Gender == answer.Agreement.Gender)
		fitsElision := isArticleMoved || answer.Article == "" || agreement.IsPlural ||
			grammar.StartsWithVowelSound(core) == grammar.StartsWithVowelSound(answer.Core)
		// "La qualité de l'emploi du travail" would stack two complements.
		fitsComplement := !strings.Contains(core, " d") || !strings.Contains(sentence, fact.Blank+" d")
		return format(core, agreement), isInflected && fitsGender && fitsElision && fitsComplement && (!isCounted || grammar.IsCountable(core))
	})
	// Each place has its own preposition: "en Amazonie", "dans la Sun Belt".
	if answer.Agreement.Gender == grammar.UnknownGender || answer.IsProper && answer.Article == "" && current.ListedTerm.Kind == curriculum.Place {
		return draft{}
	}
	return draft{fact.FormatCompletion(sentence), format(answer.Core, answer.Agreement), distractors}
}

// newDeterminer returns the function that writes a noun after the determiner that blankDeterminerPattern matched.
func newDeterminer(match []string) func(core string, agreement grammar.Agreement) string {
	preposition := strings.ToLower(strings.TrimSpace(match[2]))
	switch {
	case match[3] != "", match[5] != "", match[7] != "":
		preposition = "de"
	case match[4] != "":
		preposition = "à"
	}
	return func(core string, agreement grammar.Agreement) string {
		phrase, _ := grammar.AddDefiniteArticle(core, agreement)
		switch {
		case match[6] != "":
			phrase = agreement.Inflect("un", "une") + " " + core
		case match[7] != "":
			phrase = core
		}
		if preposition == "" {
			return phrase
		}
		return grammar.PrependWord(preposition, phrase)
	}
}
