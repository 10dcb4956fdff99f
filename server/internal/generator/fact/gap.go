package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

const (
	maxGapSentenceLength = 280
	// minClueCount is how many content words must remain around a blank to identify it.
	minClueCount = 3
)

var (
	// namingOpeningPattern matches the words that give a name to what the sentence describes.
	namingOpeningPattern        = regexp.MustCompile(`(?:(?:appel|nomm)\pL+|(?:formen?t?|utilise|obtient|relèven?t?(?: de)?|le nom de)|(?:parle|parler|qualifie\pL*)(?: alors)? d[e']|il s'agit d[e']|(?:[:,] |^)(?:[Cc]'est|[Cc]e sont|[Cc]'était)(?: le début(?: de)?| la naissance(?: de)?)?|[«"]) ?$`)
	explicitIntroductionPattern = regexp.MustCompile(`(?:appel(?:ée?s?|le|lent)|qu'on nomme|le nom de)(?: aussi)? (?:« |")?$`)
	// definiteAttributePattern matches a described subject and the verb that equates it with one term.
	definiteAttributePattern = regexp.MustCompile(`^L(?:[ea]s? |')(?:\S+ ){3,}(?:est|sont) l(?:[ea]s? |')$`)
	// explanationOpeningPattern matches the words that explain the noun before them.
	explanationOpeningPattern = regexp.MustCompile(`^(?: : |, (?:qui|où|dont|c'est-à-dire|lorsqu|puisqu|soit une?|ces?|cette|celui|celle|\pL+ (?:lequel|laquelle|lesquel\pL*))\b)`)
	// continuedPhrasePattern matches the rest of a list that a blank would cut in two.
	continuedPhrasePattern = regexp.MustCompile(`^(?: (?:et |ou |puis |tel)(?:l[ea]s? |l'|une? |des? |d'|du |aux? |à |\p{Ll}+s\b)|\.\.\.|, etc|, (?:l[ea]s? |l'|une? |des? |d'|du )[^,]*(?:,| et | ou ))`)
	// listOpeningPattern matches the words before one example, or one item, among others.
	listOpeningPattern = regexp.MustCompile(`(?::|dont|où) $|(?:comme|notamment|parmi lesquel\pL+|par exemple|tel(?:le)?s? que) [^.:;]*$|(?:,| et| ou| ni) (?:surtout |aussi )?(?:à |de |d'|par |en )?$`)
	// denialPattern matches a negation before the end of its clause.
	denialPattern = regexp.MustCompile(`\b(?:ne |n'|non |sans )[^,:;]*$`)
)

// proposeGap leaves out of its sentence a notion that is not the subject.
func (reader *extractor) proposeGap(cited mention, current statement, parts []statement) (Fact, bool) {
	const minCitedClueCount = 6
	before, after, remainder := current.text[:cited.start], current.text[cited.end:], cited.getRemainder(current.text)
	isNamed := namingOpeningPattern.MatchString(current.text[:cited.phrase.Start]) || namingOpeningPattern.MatchString(before) ||
		strings.HasSuffix(before, ": ") && remainder == "" || definiteAttributePattern.MatchString(current.text[:cited.phrase.Start]) && remainder == ""
	isExplained := isNamed && !continuedPhrasePattern.MatchString(after) ||
		explanationOpeningPattern.MatchString(remainder) && cited.term.IsListed() && (!strings.HasPrefix(remainder, " : ") || grammar.IsSentence(remainder[len(" : "):])) && !cited.isNounComplement(current.text) &&
			!presentativePattern.MatchString(strings.TrimLeft(after, " :"))
	isIntroduced := explicitIntroductionPattern.MatchString(current.text[:cited.phrase.Start]) || explicitIntroductionPattern.MatchString(before)
	isNotion := cited.isNotion() && (cited.term.IsListed() || isExplained || !cited.phrase.IsProper || nameHeads[grammar.GetHeadNoun(cited.name)]) || isIntroduced && !cited.isPerson && isGivenName(cited.name) ||
		isNamed && cited.isTechnical() && strings.HasPrefix(after, " »")
	isNotion = isNotion && (!isListItem(before, remainder) || reader.isQuantitative)
	if !isNotion || cited.end > cited.phrase.End || grammar.Mentions(reader.title, cited.phrase.Core) || isInsideAside(before) ||
		isInsideQuotation(current.text[:cited.phrase.Start]) {
		return Fact{}, false
	}
	// A name or a complement of a noun is only the setting of its sentence.
	isSetting := (cited.isNounComplement(current.text) || cited.phrase.IsProper && cited.start > 0) && !reader.isQuantitative
	if !isExplained && (isSetting || cited.end <= len(current.clause.Lead) || !reader.isQuantitative && !followsMainVerb(cited, current) || continuedPhrasePattern.MatchString(after) ||
		listOpeningPattern.MatchString(before) || denialPattern.MatchString(before) && !reader.isQuantitative) {
		return Fact{}, false
	}
	if !isExplained {
		current.antecedent = ""
	}
	passage, isFound := reader.selectPassage(current, parts, cited.phrase.Core, maxGapSentenceLength)
	found, hasGap := newNotionGap(passage, cited)
	if !hasGap {
		found, hasGap = newNotionGap(grammar.RemoveAsides(passage), cited)
	}
	found.Priority, found.IsExplained = LowPriority, isExplained
	if isExplained {
		found.Priority = MediumPriority
	}
	// A usual noun that a sentence only cites is not what that sentence teaches.
	isPrecise := grammar.CountWords(cited.phrase.Core) > 1 || !grammar.IsFrequentNoun(strings.ToLower(cited.phrase.Core))
	isIdentified := isPrecise && len(grammar.ListStems(found.GapSentence)) >= minCitedClueCount
	return found, isFound && hasGap && (isExplained || isIdentified || reader.isQuantitative)
}

// verbLinkPattern matches what may stand between a verb and its first complement.
var verbLinkPattern = regexp.MustCompile(`^(?:\p{Ll}+ ){0,2}(?:à|de|par|sur|en|dans)? ?$`)

// followsMainVerb reports whether cited is the subject or the first complement of its sentence.
func followsMainVerb(cited mention, current statement) bool {
	complementStart := len(current.text) - len(current.clause.Complement)
	if !current.hasClause || cited.start < complementStart {
		return current.hasClause && cited.start <= len(current.clause.Lead+", ")
	}
	link := current.text[complementStart:cited.start]
	return verbLinkPattern.MatchString(link) && len(grammar.FindNounPhrases(link)) == 0
}

// lastItemPattern matches the words before the last item of a list.
var lastItemPattern = regexp.MustCompile(`,[^,]+ (?:et|ou) $|ainsi que $`)

// isListItem reports whether the phrase between before and remainder is one of three items or more.
func isListItem(before, remainder string) bool {
	return lastItemPattern.MatchString(before) && !strings.HasSuffix(before, ", et ") || itemsPattern.MatchString(remainder)
}

var itemsPattern = regexp.MustCompile(`^, (?:l[ea]s? |l')[^,]*(?:, l| et l)`)

// newNotionGap blanks the notion in passage, provided that the other words do not give it away.
func newNotionGap(passage string, notion mention) (Fact, bool) {
	phrase := notion.phrase
	start := strings.Index(strings.ToLower(passage), strings.ToLower(phrase.Core))
	if start < 0 || len(passage) > maxGapSentenceLength || len(strings.ToLower(passage)) != len(passage) {
		return Fact{}, false
	}
	sentence := grammar.FormatSentence(passage[:start] + Blank + passage[start+len(phrase.Core):])
	found := Fact{
		Kind: Gap, Phrase: phrase, ListedTerm: notion.term, Term: notion.getGenericName(), Answer: phrase.Core,
		GapSentence: sentence, Question: FormatCompletion(sentence),
	}
	words := strings.Fields(phrase.Core)
	// A quotation that the blank only opens is a title or a citation.
	if openedQuotationPattern.MatchString(sentence) {
		return Fact{}, false
	}
	return found, len(grammar.ListStems(sentence)) >= minClueCount && !isInsideQuotation(passage[:start]) && !grammar.Mentions(sentence, words[len(words)-1]) &&
		!acronymAfterBlankPattern.MatchString(sentence)
}

var (
	acronymAfterBlankPattern = regexp.MustCompile(Blank + ` \(\p{Lu}{2,6}\)`)
	openedQuotationPattern   = regexp.MustCompile(`(?:« |")` + Blank + ` \pL`)
)
