package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// proposeGap leaves a phrase out of its sentence. The gap matters most when the sentence explains the phrase.
func (reader *extractor) proposeGap(blanked mention, current statement) (Fact, bool) {
	const minCitedClueCount = 6
	isExplained := isExplainedIn(blanked, current.text) || reader.namesPreviousSentence(blanked, current)
	if !reader.canBeBlanked(blanked, current.text) || !isExplained && !reader.isKeyCitation(blanked, current) {
		return Fact{}, false
	}
	priority := MediumPriority
	if !isExplained {
		priority, current.antecedent = LowPriority, ""
	}
	found, hasGap := newGap(current, blanked)
	found.Priority, found.IsExplained = priority, isExplained
	return found, hasGap && (isExplained || reader.isQuantitative || len(grammar.ListStems(found.GapSentence)) >= minCitedClueCount)
}

// namesPreviousSentence reports a new notion whose demonstrative gives a name to what precedes: "Cet exode rural…".
func (reader *extractor) namesPreviousSentence(named mention, current statement) bool {
	return grammar.GetFirstToken(named.phrase.Article).IsDemonstrative() && named.isNotion() && current.antecedent != "" &&
		reader.mentionCounts[getPhraseKey(named.phrase.Core)] == 0
}

var (
	// lastItemPattern matches the words before the last item of a list.
	lastItemPattern = regexp.MustCompile(`,[^,]+[^,] (?:et|ou) $|ainsi que $`)
	// laterItemsPattern matches the two items that follow the first of a list.
	laterItemsPattern = regexp.MustCompile(`^, (?:l[ea]s? |l')[^,]*(?:, l| et l)`)
)

// canBeBlanked rejects a part of a term, and a word of an aside, a quotation or a list.
func (reader *extractor) canBeBlanked(blanked mention, text string) bool {
	before := text[:blanked.start]
	isListItem := lastItemPattern.MatchString(before) || laterItemsPattern.MatchString(blanked.getRemainder(text))
	// "Effet de serre" is only a part of "gaz à effet de serre".
	isInsideTerm := blanked.phrase.Article == "" && strings.HasSuffix(before, " à ")
	return !blanked.isPerson && !blanked.isBareName && !isInsideTerm && blanked.end == blanked.phrase.End &&
		!isInsideAside(before) && !isInsideQuotation(text[:blanked.phrase.Start]) && (!isListItem || reader.isQuantitative)
}

var (
	// introductionEndPattern matches the words that give any phrase as a name.
	introductionEndPattern = regexp.MustCompile(`(?:appel(?:ée?s?|le|lent|ons)|qu'on nomme|le (?:nom|titre) de)(?: aussi)? (?:« |")?$`)
	// presentationEndPattern matches the words that present a term as the name of what precedes.
	presentationEndPattern = regexp.MustCompile(`(?:nomm\pL+|\bformen?t?(?: ensemble)?|constituen?t?|affaire à|il y a|(?:[Tt]el(?:le)? est)|range\pL* parmi|utilise|obtient|relèven?t?(?: de)?|(?:parler?|qualifie\pL*)(?: alors)? d[e']|il s'agit d[e']|` +
		`(?:[:,] |^)(?:[Cc]'est|[Cc]e sont|[Cc]'était)(?: le début(?: de)?| la naissance(?: de)?)?|[«"]) ?$`)
	// equationEndPattern matches a colon, or a described subject and its copula, which a term may complete alone.
	equationEndPattern = regexp.MustCompile(`: $|^L(?:[ea]s? |')(?:\S+ ){2,}(?:est|sont) $`)
	// explanationOpeningPattern matches the words that explain the noun before them.
	explanationOpeningPattern = regexp.MustCompile(`^, (?:qui|où|dont|c'est-à-dire|lorsqu|puisqu|soit une?|ces?|cette|celui|celle|\pL+ (?:lequel|laquelle|lesquel\pL*))\b|^ (?:en \pL+ant |lorsqu)|^, si bien qu|^, (?:autrement dit|en ce sens qu|en \pL+ant )`)
	// continuedListPattern matches the rest of a list that a blank would cut in two.
	continuedListPattern = regexp.MustCompile(`^(?: (?:et |ou |puis |tel)(?:sur |l[ea]s? |l'|une? |des? |d'|du |aux? |à |\p{Ll}+s\b)|\.\.\.|, etc|, (?:l[ea]s? |l'|une? |des? |d'|du )[^,]*(?:,| et | ou ))`)
)

// isExplainedIn reports whether text names blanked after describing it, or describes it after naming it.
func isExplainedIn(blanked mention, text string) bool {
	before, beforeCore, remainder := text[:blanked.start], text[:blanked.phrase.Start], blanked.getRemainder(text)
	if introductionEndPattern.MatchString(before) || introductionEndPattern.MatchString(beforeCore) {
		return blanked.isNotion() || isGivenName(blanked.name)
	}
	isQuoted := strings.HasSuffix(beforeCore, "« ") || strings.HasSuffix(beforeCore, `"`)
	if !blanked.isNotion() && (!isQuoted || !blanked.isTechnical()) {
		return false
	}
	isPresented := presentationEndPattern.MatchString(before) || presentationEndPattern.MatchString(beforeCore) ||
		equationEndPattern.MatchString(before) && remainder == "" && strings.HasPrefix(blanked.phrase.Article, "l")
	if isPresented && !continuedListPattern.MatchString(remainder) {
		return true
	}
	explanation, hasColon := strings.CutPrefix(remainder, " : ")
	isDescribed := explanationOpeningPattern.MatchString(remainder) || hasColon && grammar.IsSentence(explanation) && !presentativePattern.MatchString(explanation)
	return isDescribed && blanked.term.IsKey() && !blanked.isNounComplement(text) && !isOneInstance(blanked)
}

var (
	// exampleOpeningPattern matches the words before one example, or one item, among others.
	exampleOpeningPattern = regexp.MustCompile(`(?::|dont|où) $|(?:comme|notamment|parmi lesquel\pL+|par exemple|tel(?:le)?s? que) [^.:;]*$|(?:,| et| ou| ni) (?:surtout |aussi )?(?:à |de |d'|par |en )?$`)
	// denialPattern matches a negation before the end of its clause.
	denialPattern = regexp.MustCompile(`\b(?:ne |n'|non |sans )[^,:;]*$`)
	// suppositionPattern matches a sentence that supposes or that gives an example.
	suppositionPattern = regexp.MustCompile(`^(?:Si |S'il)|\pL{2}(?:[ei]|ur|dr|vr)r(?:ait|aient|ions)\b|par exemple`)
)

// isOneInstance reports a single indefinite noun, which names an instance rather than a term: "une charrue".
func isOneInstance(named mention) bool {
	isOrdinary := grammar.IsFrequentNoun(named.phrase.Core) || named.term.Kind == curriculum.Object
	return isOrdinary && indefiniteArticles[named.phrase.Article] && !strings.Contains(named.phrase.Core, " ")
}

// isKeyCitation reports whether much of what current teaches lies in a notion that it only cites.
func (reader *extractor) isKeyCitation(cited mention, current statement) bool {
	if !cited.isNotion() || isOneInstance(cited) && !reader.isQuantitative || grammar.Mentions(reader.title, cited.phrase.Core) {
		return false
	}
	before, core := current.text[:cited.start], cited.phrase.Core
	isSubject := current.hasClause && cited.start >= len(current.clause.Lead) && cited.start <= len(current.clause.Lead+", ")
	if cited.end <= len(current.clause.Lead) || continuedListPattern.MatchString(current.text[cited.end:]) || !isSubject && exampleOpeningPattern.MatchString(before) {
		return false
	}
	if reader.isQuantitative {
		return true
	}
	if denialPattern.MatchString(before) || isSubject && current.clause.IsNegative() || suppositionPattern.MatchString(current.text) || isComment(current.clause) {
		return false
	}
	isCompound := grammar.CountWords(core) > 1
	return isCompound || cited.phrase.Article != "" && !grammar.IsFrequentNoun(strings.ToLower(core))
}

var (
	// bareNamingPattern matches a sentence that ends on a name without saying what it names.
	bareNamingPattern = regexp.MustCompile(`(?:expression|terme|mot) (?:de )?[«"] ?` + Blank)
	// revealingBlankPattern matches a blank that its acronym follows, or that only opens a title or a citation.
	revealingBlankPattern = regexp.MustCompile(Blank + ` \(\p{Lu}{2,6}\)|(?:« |")` + Blank + ` \pL`)
)

// newGap blanks a mention in the passage of current, provided that the other words identify it and do not give it away.
func newGap(current statement, blanked mention) (Fact, bool) {
	const minClueCount = 3
	core := blanked.phrase.Core
	passage, isFound := selectPassage(current, core)
	start := strings.Index(passage, core)
	if !isFound || start < 0 {
		return Fact{}, false
	}
	sentence := grammar.FormatSentence(passage[:start] + Blank + passage[start+len(core):])
	found := Fact{
		Kind: Gap, Phrase: blanked.phrase, ListedTerm: blanked.term, Term: blanked.getGenericName(), Answer: core,
		GapSentence: sentence, Question: FormatCompletion(sentence),
	}
	const minQuotedClueCount = 6
	if bareNamingPattern.MatchString(sentence) && len(grammar.ListStems(sentence)) < minQuotedClueCount {
		return Fact{}, false
	}
	isGivenAway := grammar.Mentions(sentence, getLastWord(core)) || revealingBlankPattern.MatchString(sentence)
	return found, len(grammar.ListStems(sentence)) >= minClueCount && !isInsideQuotation(passage[:start]) && !isGivenAway
}
