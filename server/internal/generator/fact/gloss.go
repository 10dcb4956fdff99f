package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

var (
	// glossMarkerPattern matches the words that announce a meaning, and the preposition that they may repeat.
	glossMarkerPattern = regexp.MustCompile(`^(?:,? (?:c'est-à-dire|autrement dit),? (?:(?:de|par|dans|sur|à|avec) (l[ea]s? |l'|une? |des |tout )|d'(une? ))?|` +
		`, (?:entendu|défini|compris)e?s? comme |,? qui (?:désigne|désignent) )`)
	// weakGlossMarkerPattern matches words that announce a meaning only when a description follows.
	weakGlossMarkerPattern = regexp.MustCompile(`^(?:, soit |, qui (?:est|sont|était|étaient|correspond à) |, | : )`)
	// descriptionPattern matches what makes a description of a noun: a relative clause or a complement.
	descriptionPattern = regexp.MustCompile(` (?:qui|que|dont|où|lequel|laquelle|lesquel(?:le)?s|de|du|des|à|pour|par|sur|aux?|dans|entre|en|contre|sans) | (?:qu|d)'`)
	// nextItemPattern matches a later item of a list, which a comma also precedes.
	nextItemPattern = regexp.MustCompile(`(?:,| et| ou) (?:(?:de |à )?(?:l[ea]s? |l')|(?:d')?une? |des |du |aux? )`)
	storyPattern    = regexp.MustCompile(`(?:, (?:qui |que |qu'|dont )| ou comme ).*`)
	siteNouns       = grammar.NewWordSet("ville village port station île église temple palais château quartier région sanctuaire")
	collectiveNouns = grammar.NewWordSet("ensemble groupe totalité somme série")
	// nonDefiningPattern matches an apposition that rates its noun, or that is about the whole clause.
	nonDefiningPattern = regexp.MustCompile(`^(?:l[ea] (?:premier|première) (?:\S+ ){0,2}d(?:u|es?) |l[ea] seule? |l[ea]s? plus \pL+ d(?:u|e|es) |ce qu|ce dont|chaque |(?:\S+ ){1,3}(?:étant|ayant) )| et donc `)
)

// readGloss defines a mention by the words after it: "un habitus, soit un ensemble de dispositions".
func (reader *extractor) readGloss(text string, current mention) (Fact, bool) {
	remainder := current.getRemainder(text)
	match := glossMarkerPattern.FindStringSubmatch(remainder)
	if match == nil {
		return reader.readWeakGloss(text, current)
	}
	meaning := cutModifier(match[1] + match[2] + remainder[len(match[0]):])
	first := grammar.GetFirstToken(meaning)
	isNounPhrase := first.IsDeterminer() && first.Lower != "du" && !first.IsPreposition() && !grammar.HasMainVerb(meaning)
	// In "le droit d'avoir des droits", the meaning is that of the whole phrase.
	isInsidePhrase := current.isNounComplement(text) || current.phrase.Article == "des" && strings.HasPrefix(getGovernor(text, current), "d'")
	isClear := current.isNotion() || !isInsidePhrase && !grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(current.name))
	return reader.newDefinition(current.name, meaning), isNounPhrase && isClear && reader.isMeaningComplete(meaning)
}

// readWeakGloss reads the words after a comma or a colon, which only their form shows to be a meaning.
func (reader *extractor) readWeakGloss(text string, current mention) (Fact, bool) {
	remainder := current.getRemainder(text)
	marker := weakGlossMarkerPattern.FindString(remainder)
	rest := remainder[len(marker):]
	if marker == "" || isInsideAside(text[:current.start]) || marker == " : " && !canColonOpenGloss(text, current, rest) {
		return Fact{}, false
	}
	meaning, isRelative := cutModifier(rest), strings.HasPrefix(rest, "ce qu")
	if marker == " : " && isRelative {
		return reader.newDefinition(current.name, cutAtClause(rest)), reader.isMeaningComplete(cutAtClause(rest))
	}
	isMarked := isRelative || strings.HasPrefix(marker, ", s") || strings.HasPrefix(marker, ", qui")
	if !isMarked && !canOpenApposition(text, current, meaning) {
		return Fact{}, false
	}
	meaning = replaceDemonstrative(meaning)
	// What follows a name's description is the story that the name is in.
	if current.isBareName || current.isPerson {
		meaning = storyPattern.ReplaceAllString(meaning, "")
	}
	isGloss := reader.describes(meaning, current) && reader.isMeaningComplete(meaning) && isAttached(text, current, meaning)
	return reader.newDefinition(current.name, meaning), isGloss
}

// canColonOpenGloss rejects a label, which extractEntry reads, an argument, and the means after "limiter l'immigration :".
func canColonOpenGloss(text string, current mention, rest string) bool {
	isIntroduced := strings.HasPrefix(rest, "ce qu") && current.isNotion() || indefiniteArticles[current.phrase.Article] ||
		transparentNouns[getGovernor(text, current)]
	isSpecific := current.isNotion() || isTechnicalCompound(current.phrase.Core) || current.phrase.Agreement.IsPlural
	return isIntroduced && isSpecific && grammar.HasFiniteVerb(text[:current.start]) && !grammar.IsSentence(rest)
}

// isAttached reports whether meaning is about current rather than about a noun that current completes.
func isAttached(text string, current mention, meaning string) bool {
	if !current.isNounComplement(text) {
		return true
	}
	governor := getGovernor(text, current)
	return current.isBareName && !grammar.PersonNouns[governor] ||
		current.isNotion() && grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning)) && !grammar.IsNoun(governor)
}

func getGovernor(text string, current mention) string {
	words := strings.Fields(strings.TrimSuffix(strings.TrimSuffix(text[:current.start], "de "), "d'"))
	if len(words) == 0 {
		return ""
	}
	return words[len(words)-1]
}

// earlyPossessivePattern matches a possessive that only the defined noun precedes, and so has no owner: "le prestige lié à sa présence".
var earlyPossessivePattern = regexp.MustCompile(`^(?:l[ea]s? |l'|une? |des )\pL+ (?:\pL+(?:é|ée|és|ées) )?(?:à|de|par|dans) (?:son|sa|ses|leurs?) `)

func (reader *extractor) isMeaningComplete(meaning string) bool {
	return grammar.CountWords(meaning) >= minMeaningWordCount && reader.isSelfContained("On a "+meaning) && grammar.IsBalanced(meaning) &&
		!earlyPossessivePattern.MatchString(meaning)
}

// describes reports whether meaning is a described noun that can say what current is.
func (reader *extractor) describes(meaning string, current mention) bool {
	head := grammar.GetHeadNoun(meaning)
	// A relative clause makes even "une situation" or "un obstacle" precise enough to define a notion.
	isRestricted := current.term.IsKey() && restrictedNounPattern.MatchString(meaning)
	isJudgement := grammar.EvaluationNouns.HasNoun(head) && !isRestricted || superlativePattern.MatchString(meaning+" ")
	if !isNominal(meaning, current) || grammar.CountWords(meaning) < minMeaningWordCount || nonDefiningPattern.MatchString(meaning) || isJudgement {
		return false
	}
	if current.isPerson || current.isBareName {
		isSite := current.isBareName && grammar.GetFirstToken(meaning).IsDeterminer() && siteNouns[head] && descriptionPattern.MatchString(meaning)
		return grammar.PersonNouns[head] || isSite
	}
	opening, _ := reader.findLeadingMention(meaning)
	agreesInNumber := grammar.IsPluralNoun(head) == current.phrase.Agreement.IsPlural || collectiveNouns[head]
	isHeadPrecise := isRestricted || strings.HasPrefix(head, "sorte") || !isClassroomLabel(head)
	return isGlossable(current, meaning) && agreesInNumber && isHeadPrecise && descriptionPattern.MatchString(meaning) &&
		!isNextPhrase(meaning, current) && !opening.term.IsSiblingOf(current.term)
}

// restrictedNounPattern matches a noun that a relative clause soon follows.
var restrictedNounPattern = regexp.MustCompile(`^(?:une? |des )?\p{Ll}{4,} (?:\p{Ll}+ |des \p{Ll}+ )?(?:qui |que |qu'|où |dans l(?:e|a|es)quel)`)

// isNominal reports whether meaning is a noun phrase. Only a name's description may start with an adjective.
func isNominal(meaning string, current mention) bool {
	first, head := grammar.GetFirstToken(meaning), grammar.GetHeadNoun(meaning)
	switch {
	case first.IsCapitalized() || grammar.IsSentence(meaning):
		return false
	case first.IsContentWord():
		// An article after the first word makes a verb of it: "marque le début".
		isVerb := definiteOpeningPattern.MatchString(grammar.Capitalize(strings.TrimSpace(meaning[first.End:])))
		isComment := current.term.Kind == curriculum.People && current.phrase.Agreement.IsPlural || grammar.IsAdjective(first.Lower)
		return grammar.IsNoun(head) && !isVerb && (!isComment || current.isPerson || current.isBareName)
	}
	return first.IsDeterminer() && !first.IsPreposition() || first.Lower == "de" && grammar.IsPluralNoun(head) && grammar.IsNoun(head)
}

// isGlossable reports whether current is a term that meaning may gloss. An unlisted phrase needs a
// long description, which an item of a list seldom is.
func isGlossable(current mention, meaning string) bool {
	const minUnlistedWordCount = 5
	core, isCategory := current.phrase.Core, grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning))
	switch {
	case current.phrase.IsProper && (grammar.IsAdjective(strings.ToLower(core)) || len(grammar.FindPeople(core)) > 0 && !current.isNotion()):
		return false
	case current.term.Kind == curriculum.Idea && len(grammar.FindDates(meaning)) > 0:
		return false // What happens to an idea on one date does not say what it is.
	case current.term.IsEveryday:
		return isCategory || collectiveNouns[grammar.GetHeadNoun(meaning)] || current.start == 0
	case current.isNamed():
		return true
	}
	isSpecific := current.isTechnical() || current.phrase.IsProper && isCategory || !current.phrase.IsProper && cutAtRelativeClause(meaning) != meaning
	return isSpecific && current.isDescribable() && grammar.CountWords(meaning) >= minUnlistedWordCount
}

// trailingItemsPattern matches two more items of a list: ", un géant, des fées".
var trailingItemsPattern = regexp.MustCompile(`(?:, (?:l[ea]s? |l'|une? |des )[^,]+){2}$`)

// agentPattern matches a first word and the agent or the place that makes a participle of it: "écrit à Londres".
var agentPattern = regexp.MustCompile(`^\pL+ (?:par|à|en) [\p{Lu}\d]`)

// isNextPhrase reports a meaning that is rather the name of current, a participle, examples, or the rest of a list.
func isNextPhrase(meaning string, current mention) bool {
	const minOpeningWordCount = 3
	first := grammar.GetFirstToken(meaning)
	opening, _, _ := strings.Cut(grammar.RemoveAsides(meaning), ", ")
	isName := grammar.CountWords(opening) < minOpeningWordCount || isNamePhrase(meaning) ||
		indefiniteArticles[current.phrase.Article] && definiteOpeningPattern.MatchString(grammar.Capitalize(meaning))
	isParticiple := agreesAsParticiple(first, current.phrase.Agreement) || grammar.IsParticiple(first) && agentPattern.MatchString(meaning)
	areExamples := first.IsContentWord() && strings.Contains(meaning, " ou "+first.Text+" ")
	return isName || isParticiple || areExamples || trailingItemsPattern.MatchString(meaning)
}

var (
	demonstrativeArticles  = map[string]string{"ce": "le", "cet": "le", "cette": "la", "ces": "des"}
	relativePronounPattern = regexp.MustCompile(`^(?:qui|que|dont)[ ,]|^qu'`)
)

// replaceDemonstrative turns "cette façon de se mentir" into "la façon de se mentir".
func replaceDemonstrative(phrase string) string {
	determiner, rest, _ := strings.Cut(phrase, " ")
	article, isDemonstrative := demonstrativeArticles[strings.ToLower(determiner)]
	// "Cette façon de se déplacer" leaves to the previous sentence which one it is.
	const minStemCount = 3
	if !isDemonstrative || relativePronounPattern.MatchString(rest) || len(grammar.ListStems(rest)) < minStemCount {
		return phrase
	}
	return grammar.PrependWord(article, rest)
}

var relativeClausePattern = regexp.MustCompile(` (?:qui |que |qu'|dont |où |\pL+ (?:lequel|laquelle|lesquel)).*`)

func cutAtRelativeClause(text string) string { return relativeClausePattern.ReplaceAllString(text, "") }
