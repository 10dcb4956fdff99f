package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// mention is a noun phrase or a person's name in a text.
type mention struct {
	// phrase is the listed term alone, or else the whole noun phrase.
	phrase grammar.NounPhrase
	term   curriculum.Term
	// name has an article and keeps the modifiers of a listed term: "la propagande nazie".
	name string
	// start and end are byte offsets. They enclose the determiner and the modifiers.
	start, end int
	isPerson   bool
	// isBareName reports a proper noun without an article that is not known to be a person's: "Athéna", "Lagos".
	isBareName bool
	// isInHeading reports a phrase that a heading of the lesson names, or a variety of what its title names.
	isInHeading bool
}

// bareNamePattern captures the plural mark of "appelés", then the name without an article that follows it.
var bareNamePattern = regexp.MustCompile(`(?:appelée?(s?)(?: aussi)?|le (?:nom|titre) de) (?:« |")?(\p{Ll}[\p{Ll}-]{3,}(?: \p{Ll}{4,})?)(?:$|[,"]| [»:;(])`)

// quotedNounPattern captures an article, then the common noun that quotation marks present as a term: une « muséification ».
var quotedNounPattern = regexp.MustCompile(`\b(une?|des|l[ea]s?|l') ?« (\p{Ll}[\p{Ll}' -]{3,30}) »`)

// apposedNamePattern captures the capitalised words before an apposition.
var apposedNamePattern = regexp.MustCompile(`(?:^|[ '])(\p{Lu}[\pL-]+(?: \p{Lu}[\pL-]+)?), \p{Ll}`)

// listMentions returns the listed terms, the other noun phrases and the people of text, in order.
func (reader *extractor) listMentions(text string) []mention {
	var mentions []mention
	add := func(added mention) {
		if !slices.ContainsFunc(mentions, func(other mention) bool {
			return other.phrase.Start <= added.phrase.Start && added.phrase.Start < other.phrase.End
		}) {
			mentions = append(mentions, added)
		}
	}
	tokens := grammar.Tokenize(text)
	matches := reader.glossary.FindMatches(tokens)
	// Key terms come first, since the phrase of an everyday word may enclose one: "une politique de déflation".
	slices.SortStableFunc(matches, func(left, right curriculum.Match) int { return rankMatch(left) - rankMatch(right) })
	for _, match := range matches {
		// "Pascal" and "Newton" are people before they are units.
		if person, isPerson := grammar.MatchLeadingPerson(text[tokens[match.FirstIndex].Start:]); !isPerson || person.End < tokens[match.LastIndex].End-tokens[match.FirstIndex].Start {
			add(newListedMention(text, tokens, match))
		}
	}
	for _, person := range grammar.FindPeople(text) {
		phrase := grammar.NounPhrase{Core: person.Name, Start: person.Start, End: person.End, Agreement: grammar.Agreement{Gender: person.Gender}, IsProper: true}
		add(mention{phrase: phrase, name: person.Name, start: person.Start, end: person.End, isPerson: true})
	}
	for _, phrase := range grammar.FindNounPhrases(text) {
		start := len(strings.TrimRight(text[:phrase.Start], " ")) - len(phrase.Article)
		// In "un fort étalement urbain", the listed term is the mention.
		if !slices.ContainsFunc(mentions, func(other mention) bool { return other.start == start }) {
			add(mention{phrase: phrase, name: formatWithArticle(phrase), start: start, end: phrase.End})
		}
	}
	for _, match := range quotedNounPattern.FindAllStringSubmatchIndex(text, -1) {
		article, core := text[match[2]:match[3]], text[match[4]:match[5]]
		phrase := grammar.NounPhrase{Article: article, Core: core, Start: match[4], End: match[5], Agreement: grammar.GetAgreement(grammar.JoinArticle(article, core))}
		if grammar.IsNounPhrase(core) {
			add(mention{phrase: phrase, name: formatWithArticle(phrase), start: match[2], end: phrase.End})
		}
	}
	for _, match := range bareNamePattern.FindAllStringSubmatchIndex(text, -1) {
		phrase := grammar.NounPhrase{Core: text[match[4]:match[5]], Start: match[4], End: match[5], Agreement: getNounAgreement(text[match[4]:match[5]])}
		// The ending of a foreign name, such as "basileus", does not tell its number.
		phrase.Agreement.IsPlural = match[3] > match[2]
		name, _ := grammar.AddDefiniteArticle(phrase.Core, phrase.Agreement)
		if grammar.GetFirstToken(phrase.Core).IsContentWord() {
			add(mention{phrase: phrase, name: name, start: phrase.Start, end: phrase.End})
		}
	}
	for _, match := range apposedNamePattern.FindAllStringSubmatchIndex(text, -1) {
		phrase := grammar.NounPhrase{Core: text[match[2]:match[3]], Start: match[2], End: match[3], IsProper: true}
		if first := grammar.GetFirstToken(phrase.Core); first.IsContentWord() && (match[2] > 0 || reader.vocabulary.properNouns[first.Text]) {
			add(mention{phrase: phrase, name: phrase.Core, start: phrase.Start, end: phrase.End, isBareName: true})
		}
	}
	for index := range mentions {
		phrase := mentions[index].phrase
		isVariety := (phrase.Article == "le" || phrase.Article == "la" || phrase.Article == "l'") && !strings.Contains(phrase.Core, " d") &&
			!reader.isHistory && grammar.Mentions(reader.titleTopic, grammar.GetHeadNoun(phrase.Core))
		mentions[index].isInHeading = isVariety || reader.vocabulary.headingKeys[getPhraseKey(phrase.Core)]
	}
	slices.SortFunc(mentions, func(left, right mention) int { return cmp.Compare(left.start, right.start) })
	return mentions
}

func rankMatch(match curriculum.Match) int {
	if match.Term.IsKey() {
		return 0
	}
	return 1
}

func newListedMention(text string, tokens []grammar.Token, match curriculum.Match) mention {
	first, determiner := tokens[match.FirstIndex], grammar.GetToken(tokens, match.FirstIndex-1)
	found := mention{term: match.Term, start: first.Start, end: tokens[grammar.FindNounPhraseEnd(tokens, match.LastIndex)].End}
	found.phrase = grammar.NounPhrase{Start: first.Start, End: tokens[match.LastIndex].End, Agreement: match.Term.Agreement}
	if determiner.Text == "«" || determiner.Text == `"` {
		determiner = grammar.GetToken(tokens, match.FirstIndex-2)
	}
	if determiner.IsDeterminer() {
		found.start, found.phrase.Article = determiner.Start, determiner.Lower
	} else if beforeAdjective := grammar.GetToken(tokens, match.FirstIndex-2); determiner.IsContentWord() && beforeAdjective.IsDeterminer() {
		found.start, found.phrase.Article = beforeAdjective.Start, beforeAdjective.Lower
	}
	// The modifiers of an everyday word make another term of it.
	if !match.Term.IsKey() && found.end > found.phrase.End {
		found.term, found.phrase.End = curriculum.Term{}, found.end
	}
	found.phrase.Core = text[found.phrase.Start:found.phrase.End]
	found.phrase.Agreement.IsPlural = isWrittenInPlural(found.phrase.Core, match.Term) || grammar.GetAgreement(found.phrase.Article).IsPlural
	core := text[first.Start:found.end]
	// A capital in mid-sentence makes a name of a common noun: "la Commune".
	if isName := first.IsCapitalized() && match.Term.Core == strings.ToLower(match.Term.Core) && found.phrase.Article != "" &&
		match.FirstIndex == match.LastIndex && grammar.IsFrequentNoun(first.Lower); isName {
		found.term = curriculum.Term{}
	} else if !match.Term.IsProperName() || found.phrase.Article == "" {
		core = matchInitialCase(core, match.Term)
	}
	found.phrase.IsProper = core != strings.ToLower(core)
	found.name, _ = grammar.AddDefiniteArticle(core, found.phrase.Agreement)
	if determiner.Lower == "un" || determiner.Lower == "une" {
		found.name = determiner.Lower + " " + core
	}
	return found
}

// isWrittenInPlural compares the first words of written and of the term that it spells.
func isWrittenInPlural(written string, term curriculum.Term) bool {
	hasPluralMark := func(core string) bool {
		word, _, _ := strings.Cut(grammar.GetFirstToken(core).Lower, "-")
		return grammar.ToSingular(word) != word || strings.HasSuffix(grammar.GetFirstToken(core).Text, "s")
	}
	if hasPluralMark(written) == hasPluralMark(term.Core) {
		return term.Agreement.IsPlural
	}
	return hasPluralMark(written)
}

// matchInitialCase removes from written the capital that only its position gives it.
func matchInitialCase(written string, term curriculum.Term) string {
	if grammar.GetFirstToken(term.Core).IsCapitalized() {
		return written
	}
	return lowerFirstWord(written)
}

// formatWithArticle writes phrase as it would be outside its sentence: "du roi" gives "le roi".
func formatWithArticle(phrase grammar.NounPhrase) string {
	uncontracted := map[string]string{"du": "le", "au": "le", "des": "les", "aux": "les"}
	return grammar.JoinArticle(cmp.Or(uncontracted[phrase.Article], phrase.Article), phrase.Core)
}

// getGenericName writes "un oligopole" as "l'oligopole".
func (current mention) getGenericName() string {
	article, core := grammar.SplitArticle(current.name)
	if definite, isIndefinite := map[string]string{"un": "le", "une": "la"}[article]; isIndefinite {
		return grammar.PrependWord(definite, core)
	}
	return current.name
}

var (
	schoolOfThoughtPattern = regexp.MustCompile(`^\p{Ll}{4,}isme$`)
	// temperamentNouns end like a doctrine without being one.
	temperamentNouns = grammar.NewWordSet("optimisme pessimisme dynamisme gigantisme égoïsme héroïsme mécanisme organisme cynisme activisme")
	institutionNouns = grammar.NewWordSet(`conseil comité conservatoire organisation union parti ligue front bureau cour agence fonds
		banque commission déclaration code charte société compagnie académie institut journée nuit`)
	// nameHeads open the name of a place or of a text: "canal de Suez".
	nameHeads = grammar.NewWordSet("canal détroit palais salle convention ordonnance pacte plan doctrine affaire protocole sommet charte")
)

// isNotion reports a term to learn: a listed one that is no everyday word, a doctrine, or a compound proper name.
func (current mention) isNotion() bool {
	if current.term.IsListed() {
		return current.term.IsKey()
	}
	const maxNameWordCount = 5
	core := current.phrase.Core
	head, wordCount := grammar.GetFirstToken(core), grammar.CountWords(core)
	_, isPlace := grammar.FindPlaceAgreement(core)
	isCompoundName := current.phrase.IsProper && wordCount > 1 && wordCount <= maxNameWordCount && !isPlace && !current.isPerson &&
		(head.IsCapitalized() && institutionNouns[head.Lower] || namedEventNouns.HasNoun(head.Lower) || nameHeads[head.Lower])
	return isCompoundName || schoolOfThoughtPattern.MatchString(core) && !temperamentNouns[core] || current.isInHeading && current.isTechnical()
}

// isTechnical reports a phrase that may be a term though it is no notion: one of another subject, a compound, or a rare noun.
func (current mention) isTechnical() bool {
	const minRareNounLength = 5
	core := current.phrase.Core
	isRareNoun := grammar.CountWords(core) == 1 && len(core) >= minRareNounLength && !grammar.IsFrequentNoun(core) && !grammar.IsAdjective(core) && !grammar.VagueNouns.HasNoun(core) &&
		!commonDerivationPattern.MatchString(core) && !grammar.IsParticiple(grammar.GetFirstToken(core)) &&
		!grammar.IsVerbForm(grammar.GetFirstToken(grammar.ToSingular(core)))
	if current.term.IsListed() {
		return current.term.IsOffSubject && !current.term.IsEveryday && !current.phrase.IsProper
	}
	return !current.phrase.IsProper && (isRareNoun || isTechnicalCompound(core))
}

// commonDerivationPattern matches the endings of the everyday nouns that the lexicon leaves out.
var commonDerivationPattern = regexp.MustCompile(`(?:[^a]tion|[^sc]ation|sion|ment|eur|ité)s?$`)

// isDescribable reports a short phrase precise enough for an apposition to define it.
func (current mention) isDescribable() bool {
	const maxWordCount = 3
	core := current.phrase.Core
	head := grammar.GetHeadNoun(core)
	return grammar.CountWords(core) <= maxWordCount && grammar.GetFirstToken(core).Lower == head && !current.isBareName &&
		!grammar.VagueNouns.HasNoun(head) && !grammar.EvaluationNouns.HasNoun(head) && !grammar.PersonNouns.HasNoun(head) &&
		(grammar.CountWords(core) > 1 || !grammar.CategoryNouns.HasNoun(head))
}

// isNamed reports a listed term, a notion or a person: a mention whose limits are certain.
func (current mention) isNamed() bool {
	return current.term.IsListed() || current.isPerson || current.isNotion()
}

// transparentNouns only introduce their complement: "le principe de la séparation des pouvoirs".
var transparentNouns = grammar.NewWordSet("mot vertu système motif principe effet exemple notion idée concept phénomène processus situation forme cas nom terme fonction cadre théorie besoin critère schéma intérieur")

// isNounComplement reports whether the mention completes an earlier noun of text, as in "la hausse
// des prix". What follows it may then be about either noun.
func (current mention) isNounComplement(text string) bool {
	tokens := grammar.Tokenize(text[:current.start])
	lastIndex := len(tokens) - 1
	if last := grammar.GetToken(tokens, lastIndex); last.Lower == "de" || last.Lower == "d'" {
		lastIndex--
	} else if current.phrase.Article != "du" && current.phrase.Article != "des" {
		return false
	}
	governor := grammar.GetToken(tokens, lastIndex)
	isVerb := grammar.IsFiniteVerb(tokens, lastIndex) || grammar.IsInfinitive(governor)
	isPredicate := !grammar.IsNoun(governor.Lower) && grammar.IsVerbForm(grammar.GetToken(tokens, lastIndex-1))
	return governor.IsContentWord() && !isVerb && !isPredicate && !transparentNouns.HasNoun(governor.Lower) &&
		(!grammar.IsParticiple(governor) || grammar.IsNoun(governor.Lower))
}

// trailingMarksPattern matches the closing quotation mark and the aside that may follow a term.
var trailingMarksPattern = regexp.MustCompile(`^(?: »|")?(?: \([^()]*\))?`)

// getRemainder returns what follows the mention in text, past its quotation mark and its aside.
func (current mention) getRemainder(text string) string {
	return trailingMarksPattern.ReplaceAllString(text[current.end:], "")
}

// findLeadingMention returns the mention that starts text, with its determiner.
func (reader *extractor) findLeadingMention(text string) (mention, bool) {
	mentions := reader.listMentions(text)
	if len(mentions) == 0 || strings.Trim(text[:mentions[0].start], `«" `) != "" {
		return mention{}, false
	}
	return mentions[0], true
}

// technicalCompoundPattern tells a term such as "exode rural" from a description such as "séparation nette".
var technicalCompoundPattern = regexp.MustCompile(`^\S+ (?:\S+(?:ique|ale?|aux|el|elle|i[fv]e?|aire|ien|ienne|iste|aine?|oire|trice|ière?|ieuse|icole)s?|d(?:e |')\p{Ll}+)$`)

func isTechnicalCompound(core string) bool {
	head := grammar.GetFirstToken(core).Lower
	return technicalCompoundPattern.MatchString(core) && grammar.GetHeadNoun(core) == head &&
		!grammar.VagueNouns.HasNoun(head) && !grammar.EvaluationNouns.HasNoun(head)
}
