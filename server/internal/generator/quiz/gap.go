package quiz

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

var (
	negationPattern = regexp.MustCompile(` n(?:e |')\S+ (?:pas|jamais|plus) [^,:;]*` + fact.Blank)
	// blankArticlePattern captures what precedes a definite article, then matches the article and its blank.
	blankArticlePattern = regexp.MustCompile(`(^|\S+ )(?i:l[ea]s? |l')` + fact.Blank)
	// laterAgreementPattern matches the words after a blank that may show its gender.
	laterAgreementPattern = regexp.MustCompile(fact.Blank + `(?:,| \S+ée?s? | (?:\S+ )?(?:est|sont|était|étaient|été|reste|devient) |.* (?:ils?|elles?) )`)

	elidingArticles = grammar.NewWordSet("le la l' du au")
)

// draftGapQuestion offers notions of the lesson that fit the grammar of the blank. Where it can, the
// article moves into the options, so that more notions fit.
func (writer *Writer) draftGapQuestion(current fact.Fact) draft {
	// What is denied of one phrase can be denied of many.
	if negationPattern.MatchString(current.GapSentence) {
		return draft{}
	}
	answer := current.Phrase
	match := blankArticlePattern.FindStringSubmatch(current.GapSentence)
	if match == nil || match[1] == "de " || match[1] == "à " {
		return draft{current.Question, answer.Core, writer.listWrongPhrases(current, func(phrase grammar.NounPhrase) (string, bool) {
			fitsArticle := !elidingArticles[answer.Article] || grammar.StartsWithVowelSound(phrase.Core) == (answer.Article == "l'")
			return phrase.Core, answer.Article == "" || fitsArticle && phrase.Agreement.Gender == answer.Agreement.Gender
		})}
	}
	sentence := strings.Replace(current.GapSentence, match[0], match[1]+fact.Blank, 1)
	isGenderShown := laterAgreementPattern.MatchString(current.GapSentence)
	options := slices.Insert(writer.listWrongPhrases(current, func(phrase grammar.NounPhrase) (string, bool) {
		text, hasArticle := addDefiniteArticle(phrase)
		return text, hasArticle && (!isGenderShown || phrase.Agreement.Gender == answer.Agreement.Gender)
	}), 0, current.Term)
	if strings.HasPrefix(sentence, fact.Blank) {
		for index, option := range options {
			options[index] = grammar.Capitalize(option)
		}
	}
	return draft{fact.FormatCompletion(sentence), options[0], options[1:]}
}

// addDefiniteArticle reports false when the gender of phrase is unknown.
func addDefiniteArticle(phrase grammar.NounPhrase) (string, bool) {
	if phrase.Agreement.IsPlural {
		return "les " + phrase.Core, true
	}
	article := phrase.Agreement.Inflect("le", "la")
	return grammar.PrependWord(article, phrase.Core), article != ""
}

// isBroaderTerm reports whether phrase starts answer, as "socialisation" does "socialisation primaire", and so fits its gap too.
func isBroaderTerm(phrase, answer string) bool { return strings.HasPrefix(answer, phrase+" ") }

// listWrongPhrases returns the key phrases that fit the gap, as format writes them. Only a defined term may be in its sentence.
func (writer *Writer) listWrongPhrases(current fact.Fact, format func(grammar.NounPhrase) (string, bool)) []string {
	answer := current.Phrase
	answerHead := grammar.GetHeadNoun(answer.Core)
	var candidates []candidate
	for _, phrase := range writer.analysis.KeyPhrases {
		text, isFitting := format(phrase.NounPhrase)
		ratio := computeLengthRatio(answer.Core, phrase.Core)
		if !isFitting || phrase.Agreement.IsPlural != answer.Agreement.IsPlural || isName(phrase.Core) != isName(answer.Core) ||
			ratio > maxLengthRatio || isBroaderTerm(phrase.Core, answer.Core) {
			continue
		}
		// Only a definition shows that two phrases with one head exclude each other.
		isSibling := grammar.GetHeadNoun(phrase.Core) == answerHead && phrase.IsDefined
		distance := ratio + penalize(!isSibling) + penalize(isAbstract(phrase.Core) != isAbstract(answer.Core)) +
			penalize(phrase.IsProper != answer.IsProper) + penalize(!phrase.IsNotion) + penalize(!phrase.IsDefined) +
			penalize(phrase.Heading == current.Heading && !phrase.IsDefined) // A neighbour might fit the sentence too.
		candidates = append(candidates, candidate{text: text, distance: distance, isSafe: func() bool {
			return (phrase.IsDefined || !grammar.Mentions(current.Source+" "+current.Question, phrase.Core)) &&
				!grammar.Mentions(phrase.Core, answer.Core) && (isSibling || !grammar.SharesStem(phrase.Core, answer.Core))
		}})
	}
	return writer.rankCandidates(candidates)
}

func isName(phrase string) bool { return grammar.GetFirstToken(phrase).IsCapitalized() }
