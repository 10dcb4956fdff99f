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
	// explanationOpeningPattern matches the words that explain the noun before them.
	explanationOpeningPattern = regexp.MustCompile(`^(?: : |, (?:qui|où|dont|c'est-à-dire|lorsqu|puisqu|soit une?|ces?|cette|celui|celle|\pL+ (?:lequel|laquelle|lesquel\pL*))\b)`)
	// continuedPhrasePattern matches the rest of a list that a blank would cut in two.
	continuedPhrasePattern = regexp.MustCompile(`^(?: (?:et |ou |puis |tel)(?:l[ea]s? |l'|une? |des? |d'|du |aux? |à |\p{Ll}+s\b)|\.\.\.|, etc|, (?:l[ea]s? |l'|une? |des? |d'|du )[^,]*(?:,| et | ou ))`)
	// listOpeningPattern matches the words before one example, or one item, among others.
	listOpeningPattern = regexp.MustCompile(`: $|(?:comme|notamment|parmi lesquel\pL+|par exemple|tel(?:le)?s? que) [^.:;]*$|(?:,| et| ou| ni) (?:surtout |aussi )?(?:à |de |d'|par |en )?$`)
	// denialPattern matches a negation before the end of its clause.
	denialPattern = regexp.MustCompile(`\b(?:ne |n'|non |sans )[^,:;]*$`)
)

// proposeGap leaves out of its sentence a notion that is not the subject.
func (reader *extractor) proposeGap(cited mention, current statement, parts []statement) (Fact, bool) {
	const minCitedClueCount = 6
	before, after, remainder := current.text[:cited.start], current.text[cited.end:], cited.getRemainder(current.text)
	isNamed := namingOpeningPattern.MatchString(current.text[:cited.phrase.Start]) || namingOpeningPattern.MatchString(before) ||
		strings.HasSuffix(before, ": ") && remainder == ""
	isExplained := isNamed && !continuedPhrasePattern.MatchString(after) ||
		explanationOpeningPattern.MatchString(remainder) && cited.term.IsListed() && !cited.isNounComplement(current.text) &&
			!presentativePattern.MatchString(strings.TrimLeft(after, " :"))
	isIntroduced := explicitIntroductionPattern.MatchString(current.text[:cited.phrase.Start]) || explicitIntroductionPattern.MatchString(before)
	isNotion := cited.isNotion() && (cited.term.IsListed() || isExplained || !cited.phrase.IsProper || nameHeads[grammar.GetHeadNoun(cited.name)]) || isIntroduced && !cited.isPerson && isGivenName(cited.name) ||
		isNamed && cited.isTechnical() && strings.HasPrefix(after, " »")
	if !isNotion || cited.end > cited.phrase.End || grammar.Mentions(reader.title, cited.phrase.Core) || isInsideAside(before) ||
		isInsideQuotation(current.text[:cited.phrase.Start]) {
		return Fact{}, false
	}
	if !isExplained && (cited.end <= len(current.clause.Lead) || continuedPhrasePattern.MatchString(after) ||
		listOpeningPattern.MatchString(before) || denialPattern.MatchString(before) && !reader.isQuantitative) {
		return Fact{}, false
	}
	if !isExplained {
		current.antecedent = ""
	}
	passage, isFound := reader.selectPassage(current, parts, cited.phrase.Core, maxGapSentenceLength)
	found, hasGap := newNotionGap(passage, cited)
	found.Priority, found.IsExplained = LowPriority, isExplained
	if isExplained {
		found.Priority = MediumPriority
	}
	// A usual noun that a sentence only cites is not what that sentence teaches.
	isPrecise := grammar.CountWords(cited.phrase.Core) > 1 || !grammar.IsFrequentNoun(strings.ToLower(cited.phrase.Core))
	isIdentified := isPrecise && len(grammar.ListStems(found.GapSentence)) >= minCitedClueCount
	return found, isFound && hasGap && (isExplained || isIdentified || reader.isQuantitative)
}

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
