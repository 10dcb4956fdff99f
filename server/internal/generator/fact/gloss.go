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
		`, (?:entendu|défini|compris)e?s? comme |,? qui (?:désigne|désignent) |, (?:entendons|entendez) |, qu(?:e|e l'on|'on)(?: \p{Lu}\pL+)* définit comme )`)
	// weakGlossMarkerPattern matches words that announce a meaning only when a description follows.
	weakGlossMarkerPattern = regexp.MustCompile(`^(?:, soit |, qui (?:est|sont|était|étaient|correspond à) | : )`)
	// descriptionPattern matches what makes a description of a noun: a relative clause or a complement.
	descriptionPattern = regexp.MustCompile(` (?:qui|que|dont|où|lequel|laquelle|lesquel(?:le)?s|de|du|des|à|pour|par|sur|aux?|dans|entre|en|contre|sans) | (?:qu|d)'`)
	siteNouns          = grammar.NewWordSet("ville village capitale province port station île église temple palais château quartier région sanctuaire")
	collectiveNouns    = grammar.NewWordSet("ensemble groupe totalité somme série peuple population")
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

// readWeakGloss reads the words after "soit", "qui est" or a colon, which only their form shows to be a meaning.
func (reader *extractor) readWeakGloss(text string, current mention) (Fact, bool) {
	remainder := current.getRemainder(text)
	marker := weakGlossMarkerPattern.FindString(remainder)
	rest := remainder[len(marker):]
	if marker == "" || isInsideAside(text[:current.start]) || marker == " : " && !canColonOpenGloss(text, current, rest) {
		return Fact{}, false
	}
	meaning := replaceDemonstrative(cutModifier(rest))
	if marker == " : " && strings.HasPrefix(rest, "ce qu") {
		return reader.newDefinition(current.name, cutAtClause(rest)), reader.isMeaningComplete(cutAtClause(rest))
	}
	isGloss := isNominal(meaning) && reader.describes(meaning, current) && reader.isMeaningComplete(meaning) && isAttached(text, current, meaning)
	found := reader.newDefinition(current.name, meaning)
	// A colon also introduces examples.
	found.isPartial = marker == " : " && current.term.Definition != ""
	return found, isGloss
}

// canColonOpenGloss rejects a label, which extractEntry reads, an argument, and the means after "limiter l'immigration :".
func canColonOpenGloss(text string, current mention, rest string) bool {
	isIntroduced := strings.HasPrefix(rest, "ce qu") && current.isNotion() || indefiniteArticles[current.phrase.Article] ||
		transparentNouns[getGovernor(text, current)]
	isSpecific := current.isNotion() || isTechnicalCompound(current.phrase.Core) || current.phrase.Agreement.IsPlural
	return isIntroduced && isSpecific && grammar.HasFiniteVerb(text[:current.start]) && !grammar.IsSentence(rest)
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

// describes reports whether meaning, a noun phrase, can say what current is.
func (reader *extractor) describes(meaning string, current mention) bool {
	head := grammar.GetHeadNoun(meaning)
	// A relative clause makes even "une situation" or "un obstacle" precise enough to define a notion.
	isRestricted := current.term.IsListed() && restrictedNounPattern.MatchString(meaning)
	isJudgement := grammar.EvaluationNouns.HasNoun(head) && !isRestricted || superlativePattern.MatchString(cutAtComplement(meaning)+" ")
	if nonDefiningPattern.MatchString(meaning) || isJudgement || isNamePhrase(meaning) {
		return false
	}
	if current.isPerson || current.isBareName {
		return grammar.PersonNouns[head] || current.isBareName && siteNouns[head] && grammar.GetFirstToken(meaning).IsDeterminer()
	}
	opening, _ := reader.findLeadingMention(meaning)
	agreesInNumber := grammar.IsPluralNoun(head) == current.phrase.Agreement.IsPlural || collectiveNouns[head]
	isHeadPrecise := isRestricted || strings.HasPrefix(head, "sorte") || !isClassroomLabel(head)
	return isGlossable(current, meaning) && agreesInNumber && isHeadPrecise && descriptionPattern.MatchString(meaning) && !opening.term.IsSiblingOf(current.term)
}

// restrictedNounPattern matches a noun that a relative clause soon follows.
var restrictedNounPattern = regexp.MustCompile(`^(?:une? |des |l[ea] |l')?\p{Ll}{4,} (?:\p{Ll}+ |des \p{Ll}+ )?(?:qui |que |qu'|où |dans l(?:e|a|es)quel)`)

// isGlossable reports whether current is a term that meaning may gloss. An unlisted phrase needs a
// long description, which an item of a list seldom is.
func isGlossable(current mention, meaning string) bool {
	const minUnlistedWordCount = 5
	core := current.phrase.Core
	switch {
	case current.phrase.IsProper && (grammar.IsAdjective(strings.ToLower(core)) || len(grammar.FindPeople(core)) > 0 && !current.isNotion()):
		return false
	case !current.phrase.IsProper && current.term.Kind != curriculum.Event && len(grammar.FindDates(meaning)) > 0:
		return false // What has a date is one instance of a common noun.
	case current.isNotion():
		return true
	case current.term.IsListed():
		return !grammar.VagueNouns.HasNoun(core) && !grammar.EvaluationNouns.HasNoun(core)
	}
	isSpecific := current.isTechnical() || grammar.GetFirstToken(core).IsCapitalized() || !current.phrase.IsProper && cutAtRelativeClause(meaning) != meaning
	return isSpecific && current.isDescribable() && grammar.CountWords(meaning) >= minUnlistedWordCount
}

var (
	demonstrativeArticles = map[string]string{"ce": "le", "cet": "le", "cette": "la", "ces": "des"}
	// nonRestrictiveCommaPattern matches the comma that "ce procédé, qui…" has and "le procédé qui…" has not.
	nonRestrictiveCommaPattern = regexp.MustCompile(`^((?:\pL+ ){0,3}\pL+), (qu[ie']|dont|où)`)
	relativePronounPattern     = regexp.MustCompile(`^(?:qui|que|dont)[ ,]|^qu'`)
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
	return grammar.PrependWord(article, nonRestrictiveCommaPattern.ReplaceAllString(rest, "$1 $2"))
}

var relativeClausePattern = regexp.MustCompile(` (?:qui |que |qu'|dont |où |\pL+ (?:lequel|laquelle|lesquel)).*`)

func cutAtRelativeClause(text string) string { return relativeClausePattern.ReplaceAllString(text, "") }
