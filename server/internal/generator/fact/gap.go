package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

const maxGapSentenceLength = 280

// proposeGap leaves a phrase out of its sentence. The gap matters most when the sentence explains the phrase.
func (reader *extractor) proposeGap(blanked mention, current statement, parts []statement) (Fact, bool) {
	if !reader.canBeBlanked(blanked, current.text) {
		return Fact{}, false
	}
	priority, isExplained := MediumPriority, isExplainedIn(blanked, current.text)
	if !isExplained {
		var isKey bool
		if priority, isKey = reader.rankCitedPhrase(blanked, current); !isKey {
			return Fact{}, false
		}
		current.antecedent = ""
	}
	passage, isFound := reader.selectPassage(current, parts, blanked.phrase.Core, maxGapSentenceLength)
	found, hasGap := newGap(passage, blanked)
	if !hasGap {
		found, hasGap = newGap(grammar.RemoveAsides(passage), blanked)
	}
	found.Priority, found.IsExplained = priority, isExplained
	const minCitedClueCount = 6
	return found, isFound && hasGap && (isExplained || reader.isQuantitative || len(grammar.ListStems(found.GapSentence)) >= minCitedClueCount)
}

var (
	// lastItemPattern matches the words before the last item of a list.
	lastItemPattern = regexp.MustCompile(`,[^,]+[^,] (?:et|ou) $|ainsi que $`)
	// laterItemsPattern matches the two items that follow the first of a list.
	laterItemsPattern = regexp.MustCompile(`^, (?:l[ea]s? |l')[^,]*(?:, l| et l)`)
)

// canBeBlanked rejects a phrase that the title gives away, a part of a term, and a word of an aside, a quotation or a list.
func (reader *extractor) canBeBlanked(blanked mention, text string) bool {
	before := text[:blanked.start]
	isListItem := lastItemPattern.MatchString(before) || laterItemsPattern.MatchString(blanked.getRemainder(text))
	// "Effet de serre" is only a part of "gaz à effet de serre".
	isInsideTerm := blanked.phrase.Article == "" && strings.HasSuffix(before, " à ")
	return !blanked.isPerson && !blanked.isBareName && !isInsideTerm && blanked.end == blanked.phrase.End && !grammar.Mentions(reader.title, blanked.phrase.Core) &&
		!isInsideAside(before) && !isInsideQuotation(text[:blanked.phrase.Start]) && (!isListItem || reader.isQuantitative)
}

var (
	// introductionEndPattern matches the words that give any phrase as a name.
	introductionEndPattern = regexp.MustCompile(`(?:appel(?:ée?s?|le|lent|ons)|qu'on nomme|le (?:nom|titre) de)(?: aussi)? (?:« |")?$`)
	// presentationEndPattern matches the words that present a term as the name of what precedes.
	presentationEndPattern = regexp.MustCompile(`(?:nomm\pL+|formen?t?|constituen?t?|utilise|obtient|relèven?t?(?: de)?|(?:parler?|qualifie\pL*)(?: alors)? d[e']|il s'agit d[e']|` +
		`(?:[:,] |^)(?:[Cc]'est|[Cc]e sont|[Cc]'était)(?: le début(?: de)?| la naissance(?: de)?)?|[«"]) ?$`)
	// equationEndPattern matches a colon, or a described subject and its copula, which a term may complete alone.
	equationEndPattern = regexp.MustCompile(`: $|^L(?:[ea]s? |')(?:\S+ ){2,}(?:est|sont) $`)
	// explanationOpeningPattern matches the words that explain the noun before them.
	explanationOpeningPattern = regexp.MustCompile(`^, (?:qui|où|dont|c'est-à-dire|lorsqu|puisqu|soit une?|ces?|cette|celui|celle|\pL+ (?:lequel|laquelle|lesquel\pL*))\b|^ (?:en \pL+ant |lorsqu)|^, si bien qu`)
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

// rankCitedPhrase says how much of what current teaches lies in a phrase that it only cites.
func (reader *extractor) rankCitedPhrase(cited mention, current statement) (priority Priority, isKey bool) {
	if !cited.isNotion() && !cited.isTechnical() || isOneInstance(cited) && !reader.isQuantitative {
		return 0, false
	}
	before, core := current.text[:cited.start], cited.phrase.Core
	isSubject := current.hasClause && cited.start >= len(current.clause.Lead) && cited.start <= len(current.clause.Lead+", ")
	if cited.end <= len(current.clause.Lead) || continuedListPattern.MatchString(current.text[cited.end:]) || !isSubject && exampleOpeningPattern.MatchString(before) {
		return 0, false
	}
	if reader.isQuantitative {
		return LowPriority, cited.isNotion()
	}
	if denialPattern.MatchString(before) || isSubject && current.clause.IsNegative() || suppositionPattern.MatchString(current.text) || isComment(current.clause) {
		return 0, false
	}
	isCompound := grammar.CountWords(core) > 1
	// A name or the complement of a noun is often only the setting of its sentence.
	isSetting := cited.isNounComplement(current.text) || cited.phrase.Article == "" && !isCompound || cited.phrase.IsProper && !isSubject
	if cited.isNotion() && !isSetting && (isCompound || !grammar.IsFrequentNoun(strings.ToLower(core))) {
		return LowPriority, true
	}
	isRecurrent := reader.vocabulary.occurrenceCounts[getPhraseKey(core)] > 1
	isDefinite := strings.HasPrefix(cited.phrase.Article, "l") || cited.phrase.Article == "du" || cited.phrase.Article == "au"
	isProminent := isRecurrent || cited.term.IsListed() || isSubject && !cited.phrase.Agreement.IsPlural
	isPrecise := cited.isNotion() && !isSetting || cited.isTechnical() && isCompound && isDefinite && isProminent
	return ReservePriority, isPrecise && !secondModifierPattern.MatchString(current.text[cited.end:])
}

var (
	// secondModifierPattern matches the end of "la domination économique et symbolique".
	secondModifierPattern = regexp.MustCompile(`^ (?:et|ou) \p{Ll}+(?:$|[ ,])`)
	// bareNamingPattern matches a sentence that ends on a name without saying what it names.
	bareNamingPattern = regexp.MustCompile(`(?:expression|terme|mot) (?:de )?[«"] ?` + Blank)
	// revealingBlankPattern matches a blank that its acronym follows, or that only opens a title or a citation.
	revealingBlankPattern = regexp.MustCompile(Blank + ` \(\p{Lu}{2,6}\)|(?:« |")` + Blank + ` \pL`)
)

// newGap blanks a mention in passage, provided that the other words identify it and do not give it away.
func newGap(passage string, blanked mention) (Fact, bool) {
	const minClueCount = 3
	core := blanked.phrase.Core
	start := strings.Index(passage, core)
	if start < 0 || len(passage) > maxGapSentenceLength {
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
	isGivenAway := grammar.Mentions(sentence, core[strings.LastIndexAny(core, " '")+1:]) || revealingBlankPattern.MatchString(sentence)
	return found, len(grammar.ListStems(sentence)) >= minClueCount && !isInsideQuotation(passage[:start]) && !isGivenAway
}
