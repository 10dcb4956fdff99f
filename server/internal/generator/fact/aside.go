package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var (
	parenthesisPattern = regexp.MustCompile(` \(([^()]+)\)`)
	// describedNounPattern matches a noun and the clause that describes it: "images sacrées représentant le Christ".
	describedNounPattern = regexp.MustCompile(`^\p{Ll}{4,} (?:\p{Ll}+ )?(?:qui|où|\p{Ll}{3,}ant) \S+ \S`)
	etymonPattern        = regexp.MustCompile(`^(?:latin|grec|arabe|anglais|mot) `)
	glossPrefixPattern   = regexp.MustCompile(`^(?:= ?|c'est-à-dire,? )`)
)

// extractAsides returns the definitions, dates and works that a sentence gives in passing.
func (reader *extractor) extractAsides(current statement) []Fact {
	var facts []Fact
	text := current.text
	work, isWorkCited := readWork(current)
	if isWorkCited {
		facts = append(facts, work)
	}
	for _, match := range parenthesisPattern.FindAllStringSubmatchIndex(text, -1) {
		if found, isFound := reader.readParenthesis(current, match[0], text[match[2]:match[3]]); isFound && (!isWorkCited || found.Kind != Event) {
			facts = append(facts, found)
		} else if found, isFound := readAsideDate(current, match[2], match[3]); isFound && !isWorkCited {
			facts = append(facts, found)
		}
	}
	for _, named := range current.mentions {
		if found, isFound := reader.explainMention(current, named); isFound {
			facts = append(facts, found)
		}
	}
	if found, isFound := reader.readTrailingDefinition(current); isFound {
		facts = append(facts, found)
	}
	for index := range facts {
		facts[index].Source, facts[index].Priority = current.source, cmp.Or(facts[index].Priority, HighPriority)
	}
	return facts
}

// mentionRules read the words next to a mention that say what it is, most explicit first.
var mentionRules = []func(*extractor, string, mention) (Fact, bool){
	(*extractor).readGloss,
	(*extractor).readIntroducedDefinition,
	(*extractor).readApposition,
}

func (reader *extractor) explainMention(current statement, named mention) (Fact, bool) {
	for _, rule := range mentionRules {
		if found, isFound := rule(reader, current.text, named); isFound && found.Priority > ReservePriority {
			return reader.reverseIfPartial(withAuthor(found, current))
		}
	}
	return Fact{}, false
}

// findTrailingMention returns the mention of text that ends at the byte offset end, quotation mark aside.
func findTrailingMention(text string, mentions []mention, end int) (mention, bool) {
	end = len(strings.TrimRight(text[:end], ` »"`))
	index := slices.IndexFunc(mentions, func(candidate mention) bool { return candidate.end == end })
	if index < 0 {
		return mention{}, false
	}
	return mentions[index], true
}

// readParenthesis reads content, an aside that opens at the byte offset start of current.
func (reader *extractor) readParenthesis(current statement, start int, content string) (Fact, bool) {
	text := current.text
	if acronymPattern.MatchString(content) {
		return readAcronym(content, text[:start])
	}
	named, isFound := findTrailingMention(text, current.mentions, start)
	core := named.phrase.Core
	if strings.HasPrefix(content, "qui ") {
		return reader.readQuotedTerm(text[:start], content)
	}
	if !isFound || named.isPerson || etymonPattern.MatchString(core) {
		return Fact{}, false
	}
	if date, isDate := grammar.ParseDate(strings.Split(content, ", ")[0]); isDate {
		isNamedEvent := named.isNotion() && (named.phrase.IsProper || named.term.Kind == curriculum.Event) &&
			(named.term.Kind == curriculum.Event || named.term.Kind == curriculum.Text || !named.isNounComplement(text))
		return withSentence(reader.newLabelledEvent(named.name, date), current), isNamedEvent && !digitPattern.MatchString(named.name)
	}
	if acronymPattern.MatchString(core) {
		return readAcronym(core, content)
	}
	meaning := glossPrefixPattern.ReplaceAllString(content, "")
	if meaning != content {
		return reader.newDefinition(named.name, meaning), len(grammar.ListStems(meaning)) > 1 && !grammar.GetFirstToken(meaning).IsPreposition() &&
			!grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(named.name)) && !named.isNounComplement(text) &&
			!strings.ContainsAny(meaning, "0123456789")
	}
	isSubjectGloss := named.start == 0 && strings.HasPrefix(named.phrase.Article, "l") && !named.phrase.IsProper && describedNounPattern.MatchString(meaning)
	return reader.newDefinition(named.name, meaning), (isSubjectGloss || isParaphrase(meaning, named)) && !named.isNounComplement(text)
}

// quotedTermPattern captures a plural noun and the quoted word that completes it: des facteurs « push ».
var quotedTermPattern = regexp.MustCompile(`(?:[dl]es) (\p{Ll}+s) « (\p{Ll}+) »$`)

func (reader *extractor) readQuotedTerm(before, relativeClause string) (Fact, bool) {
	match := quotedTermPattern.FindStringSubmatch(before)
	if match == nil {
		return Fact{}, false
	}
	return reader.newDefinition("les "+match[1]+" "+match[2], match[1]+" "+relativeClause), true
}

// paraphrasePattern matches words that are neither a list nor a figure.
var paraphrasePattern = regexp.MustCompile(`^\p{Ll}[\pL' -]+$`)

// isParaphrase tells the meaning of a technical term from a synonym, an example or a pair of examples.
func isParaphrase(meaning string, named mention) bool {
	const minStemCount, openingWordCount = 3, 3
	head := grammar.GetHeadNoun(meaning)
	opening := strings.Fields(meaning)[:min(openingWordCount, grammar.CountWords(meaning))]
	isCategory := grammar.CategoryNouns.HasNoun(head) && (named.isNamed() || isTechnicalCompound(named.phrase.Core) && !named.phrase.IsProper)
	isAbstraction := (named.isNotion() || named.isTechnical()) && abstractNounPattern.MatchString(named.phrase.Core) && grammar.IsNoun(head) && !grammar.IsPluralNoun(head)
	return (isCategory || isAbstraction) && paraphrasePattern.MatchString(meaning) && len(grammar.ListStems(meaning)) >= minStemCount &&
		!slices.Contains(opening, "et") && !slices.Contains(opening, "ou") && grammar.IsNounPhrase(cutAtRelativeClause(meaning)) &&
		grammar.IsSelfContained("La chose est "+meaning)
}

// readAsideDate blanks the date, between the byte offsets start and end, of an event that has no name.
func readAsideDate(current statement, start, end int) (Fact, bool) {
	date, isDate := grammar.ParseDate(current.text[start:end])
	if !isDate || date.Precision > grammar.DayPrecision || date.Preposition != "" || !current.isSelfContained || !current.hasClause {
		return Fact{}, false
	}
	found := newDateGap(current.text[:start]+Blank+current.text[end:], date)
	found.Priority = LowPriority
	return found, len(current.text) <= maxPassageLength
}

var acronymPattern = regexp.MustCompile(`^\p{Lu}{2,6}$`)

const acronymQuestionOpening = "Que signifie le sigle "

// readAcronym finds in text the run of words whose initials spell acronym.
func readAcronym(acronym, text string) (Fact, bool) {
	var words []grammar.Token
	initials := ""
	for _, token := range grammar.Tokenize(text) {
		if folded := frenchtext.Fold(token.Text); token.IsContentWord() && folded != "" {
			words, initials = append(words, token), initials+folded[:1]
		}
	}
	letters := frenchtext.Fold(acronym)
	index := strings.LastIndex(initials, letters)
	if index < 0 || letters == "" || len(initials) != len(words) {
		return Fact{}, false
	}
	expansion := text[words[index].Start:words[index+len(letters)-1].End]
	return Fact{Kind: Note, Term: acronym, Question: acronymQuestionOpening + acronym + " ?", Answer: expansion}, true
}
