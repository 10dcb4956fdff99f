package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

var (
	parenthesisPattern = regexp.MustCompile(` \(([^()]+)\)`)
	// glossPattern captures the explanation that follows a term after a comma.
	glossPattern = regexp.MustCompile(`,? (?:c'est-à-dire|autrement dit),? ([^:;()]+)|, (?:qui (?:est|désigne|correspond à) )((?:l[ea] |l')[^:;()]+)|, ((?:l[ea] |l'|une? |des )[^:;(),]+)(?:,|$)`)
	// listTailPattern matches the last two items of a list, which a comma also precedes.
	listTailPattern = regexp.MustCompile(`^(?:\S+ ){2,6}(?:et|ou) (?:l|un|des )`)
	// describedNounPattern matches a noun and the clause that describes it: "images sacrées représentant le Christ".
	describedNounPattern = regexp.MustCompile(`^\p{Ll}{4,} (?:\p{Ll}+ )?(?:qui|où|\p{Ll}{3,}ant) \S+ \S`)
	uniquenessPattern    = regexp.MustCompile(`^l[ea] seule? `)
	etymonPattern        = regexp.MustCompile(`^(?:latin|grec|arabe|anglais|mot) `)
	glossPrefixPattern   = regexp.MustCompile(`^(?:= ?|c'est-à-dire,? )`)
)

// extractAsides returns the definitions, dates and works that a sentence gives in passing.
// isDefined says that the sentence as a whole is already a definition.
func (reader *extractor) extractAsides(current statement, isDefined bool) []Fact {
	var facts []Fact
	text := current.text
	work, isWorkCited := readWork(current)
	if isWorkCited {
		facts = append(facts, work)
	}
	for _, match := range parenthesisPattern.FindAllStringSubmatchIndex(text, -1) {
		if found, isFound := reader.readParenthesis(text[:match[0]], text[match[2]:match[3]]); isFound {
			facts = append(facts, found)
		} else if found, isFound := readAsideDate(current, match[2], match[3]); isFound && !isWorkCited {
			facts = append(facts, found)
		}
	}
	text = grammar.RemoveAsides(text)
	for _, match := range glossPattern.FindAllStringSubmatchIndex(text, -1) {
		if found, isFound := reader.readGloss(text, match); isFound {
			facts = append(facts, found)
		}
	}
	if found, isFound := readIntroducedName(current); isFound && !isDefined {
		facts = append(facts, found)
	}
	if found, isFound := reader.readTrailingDefinition(current); isFound && !isDefined {
		facts = append(facts, found)
	}
	for index := range facts {
		facts[index].Source, facts[index].Priority = current.source, cmp.Or(facts[index].Priority, HighPriority)
	}
	return facts
}

// findTrailingPhrase returns the noun phrase that ends text, and what precedes its article.
func findTrailingPhrase(text string) (phrase grammar.NounPhrase, before string, isFound bool) {
	text = quotationMarkRemover.Replace(text)
	phrases := grammar.FindNounPhrases(text)
	if len(phrases) == 0 || phrases[len(phrases)-1].End != len(text) {
		return grammar.NounPhrase{}, "", false
	}
	phrase = phrases[len(phrases)-1]
	before = strings.TrimSpace(text[:phrase.Start])
	return phrase, strings.TrimSpace(before[:len(before)-len(phrase.Article)]), true
}

// isNounComplement reports whether phrase completes an earlier noun, as in "la hausse des prix".
// An aside after it may then be about either noun.
func isNounComplement(phrase grammar.NounPhrase, before string) bool {
	tokens := grammar.Tokenize(before)
	lastIndex := len(tokens) - 1
	if last := grammar.GetToken(tokens, lastIndex); last.Lower == "de" || last.Lower == "d'" {
		lastIndex--
	} else if phrase.Article != "du" && phrase.Article != "des" {
		return false
	}
	governor := grammar.GetToken(tokens, lastIndex)
	return governor.IsContentWord() && !grammar.IsFiniteVerb(tokens, lastIndex) && !grammar.IsInfinitive(governor)
}

func (reader *extractor) readParenthesis(before, content string) (Fact, bool) {
	if acronymPattern.MatchString(content) {
		return readAcronym(content, before)
	}
	phrase, opening, isFound := findTrailingPhrase(before)
	if !isFound {
		return Fact{}, false
	}
	if etymonPattern.MatchString(phrase.Core) {
		return Fact{}, false
	}
	term := formatWithArticle(phrase)
	if date, isDate := grammar.ParseDate(strings.Split(content, ", ")[0]); isDate {
		name, isNamed := nameDatedEvent(before, phrase, opening)
		return reader.newLabelledEvent(name, date), isNamed
	}
	if acronymPattern.MatchString(phrase.Core) {
		return readAcronym(phrase.Core, content)
	}
	if strings.HasPrefix(content, "qui ") && strings.HasSuffix(before, "»") && !phrase.IsProper {
		return reader.newDefinition(term, grammar.GetHeadNoun(phrase.Core)+" "+content), grammar.CountWords(phrase.Core) > 1
	}
	meaning := glossPrefixPattern.ReplaceAllString(content, "")
	head := grammar.GetHeadNoun(meaning)
	isCategory := grammar.CategoryNouns.HasNoun(head) && !strings.Contains(meaning, ",") &&
		!grammar.GetFirstToken(meaning).IsCapitalized() &&
		grammar.IsNounPhrase(cutAtRelativeClause(meaning)) && isExplicitGloss(meaning, phrase)
	isSubjectGloss := opening == "" && strings.HasPrefix(phrase.Article, "l") && !phrase.IsProper && describedNounPattern.MatchString(meaning)
	isExplained := (isCategory || isSubjectGloss || reader.isNotionGloss(phrase, meaning)) && (!phrase.IsProper || !digitPattern.MatchString(meaning) && !grammar.GetFirstToken(meaning).IsDeterminer())
	return reader.newDefinition(term, meaning), isExplained && isGlossable(phrase, opening) ||
		meaning != content && grammar.CountWords(meaning) > 1 && !isNounComplement(phrase, opening) &&
			!strings.ContainsAny(meaning, "0123456789")
}

// paraphrasePattern matches words in lower case that are neither a list nor a figure.
var paraphrasePattern = regexp.MustCompile(`^[\p{Ll}' -]+$`)

// isNotionGloss reports whether meaning, which follows a technical term in parentheses, paraphrases it.
func (reader *extractor) isNotionGloss(phrase grammar.NounPhrase, meaning string) bool {
	first := grammar.GetFirstToken(meaning)
	isTechnical := doctrinePattern.MatchString(phrase.Core) || technicalCompoundPattern.MatchString(phrase.Core)
	return isTechnical && strings.HasPrefix(phrase.Article, "l") && reader.vocabulary.getUsage(phrase).isNotion() && paraphrasePattern.MatchString(meaning) &&
		first.IsContentWord() && !grammar.IsParticiple(first) && !grammar.IsVerbForm(first) && isExplicitGloss(meaning, phrase)
}

// readAsideDate blanks the date, between the byte offsets start and end, of an event that has no name.
func readAsideDate(current statement, start, end int) (Fact, bool) {
	date, isDate := grammar.ParseDate(current.text[start:end])
	if !isDate || date.Precision > grammar.DayPrecision || date.Preposition != "" || !current.isSelfContained || !current.hasClause {
		return Fact{}, false
	}
	found := newDateGap(current.text[:start]+Blank+current.text[end:], date)
	found.Priority = LowPriority
	return found, len(current.text) <= maxGapSentenceLength
}

// isExplicitGloss tells a meaning from a synonym, an example or a pair of examples.
func isExplicitGloss(meaning string, phrase grammar.NounPhrase) bool {
	stemCount := len(grammar.ListStems(meaning))
	opening := strings.Fields(meaning)[:min(3, grammar.CountWords(meaning))]
	return (stemCount > 2 || stemCount == 2 && phrase.IsProper && grammar.CountWords(phrase.Core) == 1) &&
		!slices.Contains(opening, "et") && !slices.Contains(opening, "ou")
}

// nameDatedEvent returns the event that ends text, whose last noun phrase is phrase, after opening.
func nameDatedEvent(text string, phrase grammar.NounPhrase, opening string) (string, bool) {
	if !isNounComplement(phrase, opening) {
		name := formatWithArticle(phrase)
		isNamedEvent := phrase.IsProper && len(grammar.FindPeople(name)) == 0 || eventNouns.HasNoun(grammar.GetHeadNoun(name))
		return name, isNamedEvent && (grammar.CountWords(phrase.Core) > 1 || acronymPattern.MatchString(phrase.Core))
	}
	// "La crise des missiles de Cuba" is two phrases.
	governor, _, isFound := findTrailingPhrase(strings.TrimSuffix(opening, " de"))
	if !isFound || !eventNouns.HasNoun(grammar.GetHeadNoun(governor.Core)) || strings.ContainsAny(text, `«"`) {
		return "", false
	}
	return formatWithArticle(governor) + text[governor.End:], true
}

var relativeClausePattern = regexp.MustCompile(` (?:qui |que |qu'|dont |où |\pL+ (?:lequel|laquelle|lesquel)).*`)

func cutAtRelativeClause(text string) string { return relativeClausePattern.ReplaceAllString(text, "") }

// isGlossable reports whether phrase is technical enough for an aside to be its definition.
func isGlossable(phrase grammar.NounPhrase, before string) bool {
	head := grammar.GetHeadNoun(phrase.Core)
	isEverydayNoun := grammar.CountWords(phrase.Core) == 1 && grammar.CategoryNouns.HasNoun(head)
	return !isNounComplement(phrase, before) && !grammar.VagueNouns.HasNoun(head) && !grammar.EvaluationNouns.HasNoun(head) &&
		!isEverydayNoun && grammar.GetFirstToken(phrase.Core).Lower == head
}

var acronymPattern = regexp.MustCompile(`^\p{Lu}{2,6}$`)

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
	if index < 0 || len(initials) != len(words) {
		return Fact{}, false
	}
	expansion := text[words[index].Start:words[index+len(letters)-1].End]
	return Fact{Kind: Note, Term: acronym, Question: "Que signifie le sigle " + acronym + " ?", Answer: expansion}, true
}

func (reader *extractor) readGloss(text string, match []int) (Fact, bool) {
	phrase, opening, isFound := findTrailingPhrase(text[:match[0]])
	const explicitGroup, appositionGroup = 2, 6
	start, end := max(match[2], match[4], match[6]), max(match[3], match[5], match[7])
	meaning := cutAtMainVerb(text[start:end])
	if !isFound || grammar.CountWords(meaning) < minMeaningWordCount || !grammar.IsSelfContained("La chose est "+meaning) {
		return Fact{}, false
	}
	first := grammar.GetFirstToken(meaning)
	isNominal := first.IsDeterminer() && !first.IsPreposition() && !grammar.HasMainVerb(meaning)
	term := wrapperPattern.ReplaceAllString(formatWithArticle(phrase), "")
	found := reader.newDefinition(term, meaning)
	if match[appositionGroup] < 0 {
		isClear := !isNounComplement(phrase, opening) || reader.vocabulary.getUsage(phrase).isNotion()
		isDefining := match[explicitGroup] >= 0 || reader.isDefiningAttribute(found.Term, meaning)
		return found, isNominal && isClear && isDefining && !grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(term))
	}
	// A bare apposition could be the next item of a list, or the subject after an opening phrase.
	const minAppositionWordCount = 6
	isApposition := grammar.CountWords(meaning) >= minAppositionWordCount && !uniquenessPattern.MatchString(meaning) &&
		!grammar.HasFiniteVerb(cutAtRelativeClause(text[start:end])) && !listTailPattern.MatchString(cutAtRelativeClause(meaning)) &&
		(grammar.HasFiniteVerb(opening[strings.LastIndexAny(opening, ",:;")+1:]) && end == len(text) || opening == "")
	isSubjectGloss := opening == "" && !grammar.EvaluationNouns.HasNoun(grammar.GetHeadNoun(meaning))
	return found, isApposition && (isSubjectGloss || grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning))) &&
		isGlossable(phrase, opening)
}

// cutAtMainVerb ends a gloss where the sentence around it resumes.
func cutAtMainVerb(gloss string) string {
	parts := strings.Split(gloss, ", ")
	for index := 1; index < len(parts); index++ {
		first := grammar.GetFirstToken(parts[index])
		if grammar.IsVerbForm(first) || first.Lower == "et" || first.Lower == "mais" || grammar.HasFiniteVerb(parts[index]) {
			return strings.Join(parts[:index], ", ")
		}
	}
	return strings.TrimSpace(gloss)
}
