package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

const (
	maxTermWordCount    = 7
	minMeaningWordCount = 3
	// maxCardLength, in bytes, is the answer and detail past which the detail is left out.
	maxCardLength = 300
	// maxFollowedCardLength, in bytes, bounds both sides of a card that also shows the next sentence.
	maxFollowedCardLength = 360
)

// wrapperPattern matches the words that only introduce a term: "le mot", "un processus de".
var wrapperPattern = regexp.MustCompile(`^(?i:une? |l[ea] |l')(?:(?:processus|phénomène|notion|concept|terme|existence) d(?:e |')|(?:mot|terme) )|^[Ll]'expression «`)

var (
	deityPattern          = regexp.MustCompile(`^(?i)(?:l[ea] )?(?:dieu|déesse|\pL+ des dieux)[ ,]`)
	wholeQuotationPattern = regexp.MustCompile(`^« ([^«»]+) »$`)
)

// newDefinition returns the definition of term, which may have its article.
func (reader *extractor) newDefinition(term, meaning string) Fact {
	term = strings.Trim(wrapperPattern.ReplaceAllString(term, ""), `«»" `)
	if !grammar.IsBalanced(term) {
		term = quotationMarkRemover.Replace(term)
	}
	meaning = wholeQuotationPattern.ReplaceAllString(strings.TrimPrefix(meaning, "donc "), "$1")
	found := Fact{Kind: Definition, Answer: grammar.TrimPunctuation(meaning), Priority: TopPriority}
	var isArticleKnown bool
	found.Term, isArticleKnown = reader.vocabulary.addArticle(term)
	found.ListedTerm, _ = reader.glossary.FindTerm(term)
	_, isPerson := matchSubjectPerson(term)
	isName := !isArticleKnown && grammar.GetFirstToken(term).IsCapitalized() &&
		(reader.vocabulary.surnames[term] || reader.vocabulary.properNouns[term] && grammar.PersonNouns[grammar.GetHeadNoun(meaning)])
	found.Term = chooseArticle(found, term)
	switch {
	case isPerson || isName:
		found.Kind, found.Term, found.Question = Note, term, "Qui est "+grammar.Decapitalize(term)+" ?"
		if !grammar.PersonNouns[grammar.GetHeadNoun(meaning)] {
			found.Question, found.Priority = "Que faut-il retenir sur "+grammar.Decapitalize(term)+" ?", ReservePriority
		}
	case strings.HasPrefix(found.Term, "la différence entre "):
		found.Kind, found.Question = Note, "Quelle est "+found.Term+" ?"
	case !isArticleKnown && siteNouns[grammar.GetHeadNoun(meaning)] && reader.vocabulary.properNouns[grammar.GetFirstToken(term).Text]:
		found.Kind, found.Question = Note, grammar.PrependWord("Qu'est-ce que", term)+" ?"
	case !isArticleKnown && deityPattern.MatchString(meaning) && grammar.GetFirstToken(term).IsCapitalized():
		found.Question = "Qui est " + term + " ?"
	case !isArticleKnown:
		found.Question = "Que désigne le terme " + grammar.Quote(term) + " ?"
		if grammar.CountWords(term) > 1 {
			found.Question = "Que désigne l'expression " + grammar.Quote(term) + " ?"
		}
		if grammar.IsInfinitive(grammar.GetFirstToken(term)) {
			found.Question = "Que signifie " + grammar.Quote(grammar.Decapitalize(term)) + " ?"
		}
	case (strings.HasPrefix(meaning, "que ") || strings.HasPrefix(meaning, "qu'")) && !grammar.GetAgreement(found.Term).IsPlural:
		found.Question = "Que signifie " + found.Term + " ?"
	default:
		found.Question = askWhatIs(found.Term, found.ListedTerm)
	}
	return found
}

// askWhatIs asks for the definition of name, which has its article and may name the listed term.
func askWhatIs(name string, term curriculum.Term) string {
	switch isPlural := grammar.GetAgreement(name).IsPlural; {
	case isPlural && (term.Kind == curriculum.People || term.Kind == curriculum.Organization):
		return "Qu'appelle-t-on " + name + " ?"
	case isPlural:
		return "Que sont " + name + " ?"
	}
	return grammar.PrependWord("Qu'est-ce que", name) + " ?"
}

var individualNouns = grammar.NewWordSet("personne individu habitant membre citoyen peuple")

// DescribesPerson reports whether meaning is that of a person or of a people.
func DescribesPerson(meaning string) bool {
	head := grammar.GetHeadNoun(meaning)
	return grammar.PersonNouns.HasNoun(head) || individualNouns.HasNoun(head) || grammar.GetFirstToken(meaning).Lower == "celui"
}

// chooseArticle returns the Term of found, which the lesson writes as written, with the article that its definition takes:
// "un archéologue", "l'étalement urbain".
func chooseArticle(found Fact, written string) string {
	article, core := grammar.SplitArticle(found.Term)
	agreement := grammar.GetAgreement(found.Term)
	switch {
	case article == "" || agreement.IsPlural || agreement.Gender == grammar.UnknownGender || namesSomething(core):
		return found.Term
	case DescribesPerson(found.Answer) && !startsWithArticle(written):
		return agreement.Inflect("un", "une") + " " + core
	case indefiniteArticles[article] && found.ListedTerm.Kind == curriculum.Idea && (actionNounPattern.MatchString(grammar.GetHeadNoun(core)) || schoolOfThoughtPattern.MatchString(core)):
		return grammar.PrependWord(agreement.Inflect("le", "la"), core)
	}
	return found.Term
}

// withDetail adds detail to found when both fit a card.
func withDetail(found Fact, detail string) Fact {
	if len(found.Answer)+len(detail) <= maxCardLength {
		found.Detail = detail
	}
	return found
}

// withFollowUp shows under the answer of found the next sentence, which has no card of its own.
func withFollowUp(found Fact, sentence string) Fact {
	if strings.Contains(found.Detail, sentence) {
		return found
	}
	detail := strings.TrimSpace(found.Detail + " " + sentence)
	if len(found.Question)+len(found.Answer)+len(detail) <= maxFollowedCardLength {
		found.Detail = detail
	}
	return found
}

// isTerm reports whether text is short and precise enough to be defined.
func isTerm(text string) bool {
	first := grammar.GetFirstToken(text)
	article, core := grammar.SplitArticle(text)
	isOpenedByArticle := !first.IsDeterminer() || article != "" && !first.IsPreposition()
	return isOpenedByArticle && (first.IsContentWord() || first.IsDeterminer() || first.Lower == "se" || first.Lower == "s'" ||
		first.Text == "«" || first.Text == `"`) && !first.IsNumber() &&
		grammar.CountWords(quotationPattern.ReplaceAllString(text, "x")) <= maxTermWordCount &&
		len(core) > 1 && !strings.Contains(text, " vs ") && !strings.Contains(text, " / ") &&
		(grammar.IsNounPhrase(text) || grammar.IsInfinitive(first) && !grammar.HasFiniteVerb(text)) && grammar.IsSelfContained(text)
}
