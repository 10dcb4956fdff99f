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
	if match := glossMarkerPattern.FindStringSubmatch(remainder); match != nil {
		meaning := cutModifier(match[1] + match[2] + remainder[len(match[0]):])
		first := grammar.GetFirstToken(meaning)
		isNounPhrase := first.IsDeterminer() && first.Lower != "du" && !first.IsPreposition() && !grammar.HasMainVerb(meaning)
		isClear := current.isNotion() || !current.isNounComplement(text) && !grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(current.name))
		return reader.newDefinition(current.name, meaning), isNounPhrase && isClear && reader.isMeaningComplete(meaning)
	}
	marker := weakGlossMarkerPattern.FindString(remainder)
	if marker == "" || isInsideAside(text[:current.start]) {
		return Fact{}, false
	}
	meaning := cutModifier(remainder[len(marker):])
	isMarked := strings.HasPrefix(marker, ", s") || strings.HasPrefix(marker, ", qui")
	// After "limiter l'immigration :" come the means, and not a meaning.
	isIntroduced := strings.HasPrefix(meaning, "ce qu") && current.isNotion() || indefiniteArticles[current.phrase.Article] || transparentNouns[getGovernor(text, current)]
	// extractEntry reads a label, and a sentence after a colon is an argument or an example.
	if marker == " : " && (!grammar.HasFiniteVerb(text[:current.start]) || grammar.IsSentence(remainder[len(marker):])) {
		return Fact{}, false
	}
	if !isMarked && !strings.HasPrefix(meaning, "ce qu") && !canOpenApposition(text, current, meaning) || marker == " : " && (!isIntroduced || !current.isNotion() && !isTechnicalCompound(current.phrase.Core) && !current.phrase.Agreement.IsPlural) {
		return Fact{}, false
	}
	if marker == " : " && strings.HasPrefix(meaning, "ce qu") {
		meaning = cutAtClause(remainder[len(marker):])
		return reader.newDefinition(current.name, meaning), reader.isMeaningComplete(meaning)
	}
	meaning = replaceDemonstrative(meaning)
	// What follows a name's description is the story that the name is in.
	if current.isBareName || current.isPerson {
		meaning = storyPattern.ReplaceAllString(meaning, "")
	}
	return reader.newDefinition(current.name, meaning), reader.describes(meaning, current) && reader.isMeaningComplete(meaning) &&
		(!current.isNounComplement(text) || current.isBareName && !grammar.PersonNouns[getGovernor(text, current)] || current.isNotion() && grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning)) &&
			!grammar.IsNoun(getGovernor(text, current)))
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

// addressPattern matches a verb in the first or second person plural, which the lexicon does not conjugate.
var addressPattern = regexp.MustCompile(`^(?:Vous \pL+ez|Nous \pL+ons) `)

// canOpenApposition tells an apposition from the next item of a list, and from the subject after an opening phrase.
func canOpenApposition(text string, current mention, meaning string) bool {
	before, first := text[:current.start], grammar.GetFirstToken(meaning)
	segment := before[strings.LastIndexAny(before, ",:;")+1:]
	remainder := current.getRemainder(text)
	_, rest, _ := strings.Cut(remainder, meaning)
	switch {
	case (strings.TrimSpace(segment) == "" || strings.HasPrefix(segment, "Seul") && grammar.CountWords(segment) == 1) && !grammar.HasFiniteVerb(before):
		return strings.HasPrefix(remainder, ",") && strings.HasPrefix(rest, ", ") && grammar.HasMainVerb("il"+rest[1:])
	case first.IsContentWord() && (current.phrase.Article == "" || first.Lower == "fait" || agreesAsParticiple(first, current.phrase.Agreement)):
		return false
	case demonstratives[first.Lower] || first.IsContentWord():
		return grammar.HasFiniteVerb(before) && !grammar.HasMainVerb(meaning)
	}
	isInLead := grammar.GetFirstToken(text).IsSubordinator() && !strings.Contains(before, ",")
	isLastItem := strings.HasSuffix(segment, " et ") || strings.HasSuffix(segment, " ou ")
	return (grammar.HasFiniteVerb(segment) || addressPattern.MatchString(segment)) && !isInLead && !isNextItem(current, meaning, rest, isLastItem)
}

// isNextItem reports whether meaning, which rest follows, and current are rather two items of a list.
func isNextItem(current mention, meaning, rest string, isLastItem bool) bool {
	article := grammar.GetFirstToken(meaning).Lower
	hasOtherItems := isLastItem || nextItemPattern.MatchString(cutAtRelativeClause(meaning)) || nextItemPattern.MatchString(rest) && !grammar.HasFiniteVerb(rest)
	isBareNoun := !descriptionPattern.MatchString(strings.Split(meaning, ", ")[0]) && !strings.Contains(meaning, " qui ")
	// The items of a list have articles of one kind.
	if hasOtherItems && indefiniteArticles[article] == indefiniteArticles[current.phrase.Article] || article == current.phrase.Article && isBareNoun {
		return true
	}
	isDefinition := current.term.Kind == curriculum.Text ||
		grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning)) && (current.isNotion() || cutAtRelativeClause(meaning) != meaning)
	return strings.HasPrefix(article, "l") && strings.HasPrefix(current.phrase.Article, "l") && !isDefinition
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

// isNextPhrase reports a meaning that is rather the name of current, a participle, or the rest of a list.
func isNextPhrase(meaning string, current mention) bool {
	const minOpeningWordCount = 3
	first := grammar.GetFirstToken(meaning)
	opening, _, _ := strings.Cut(grammar.RemoveAsides(meaning), ", ")
	isName := grammar.CountWords(opening) < minOpeningWordCount || isNamePhrase(meaning) ||
		indefiniteArticles[current.phrase.Article] && definiteOpeningPattern.MatchString(grammar.Capitalize(meaning))
	return isName || agreesAsParticiple(first, current.phrase.Agreement) || trailingItemsPattern.MatchString(meaning)
}

var (
	demonstratives         = grammar.NewWordSet("ce cet cette ces")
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
