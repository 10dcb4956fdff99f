package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	// glossMarkerPattern matches the words that announce a meaning, and the preposition that they may repeat.
	glossMarkerPattern = regexp.MustCompile(`^(?:,? (?:c'est-à-dire|autrement dit),? (?:(?:de|par|dans|sur|à|avec) (l[ea]s? |l'|une? |des )|d'(une? ))?|` +
		`, (?:entendu|défini|compris)e?s? comme |,? qui (?:désigne|désignent) )`)
	// weakGlossMarkerPattern matches words that announce a meaning only when a description follows.
	weakGlossMarkerPattern = regexp.MustCompile(`^(?:, soit |, qui (?:est|sont|était|étaient|correspond à) |, | : )`)
	// descriptionPattern matches what makes a description of a noun: a relative clause or a complement.
	descriptionPattern = regexp.MustCompile(` (?:qui|que|dont|où|lequel|laquelle|lesquel(?:le)?s|de|du|des|à|pour|par|sur|aux?|dans|entre) | (?:qu|d)'`)
	// nextItemPattern matches a later item of a list, which a comma also precedes.
	nextItemPattern = regexp.MustCompile(`(?:,| et| ou) (?:(?:de |à )?(?:l[ea]s? |l')|(?:d')?une? |des |du |aux? )`)
	storyPattern    = regexp.MustCompile(`(?:, (?:qui |que |qu'|dont )| ou comme ).*`)
	siteNouns       = grammar.NewWordSet("ville village port station île église temple palais château quartier région sanctuaire")
	collectiveNouns = grammar.NewWordSet("ensemble groupe totalité somme série")
	// nonDefiningPattern matches an apposition that rates its noun, or that is about the whole clause.
	nonDefiningPattern = regexp.MustCompile(`^(?:l[ea] seule? |ce qu|ce dont|(?:\S+ ){1,3}(?:étant|ayant) )`)
)

// readGloss defines a mention by the words after it: "un habitus, soit un ensemble de dispositions".
func (reader *extractor) readGloss(text string, current mention) (Fact, bool) {
	remainder := current.getRemainder(text)
	if match := glossMarkerPattern.FindStringSubmatch(remainder); match != nil {
		meaning := cutModifier(match[1] + match[2] + remainder[len(match[0]):])
		first := grammar.GetFirstToken(meaning)
		isNominal := first.IsDeterminer() && first.Lower != "du" && !first.IsPreposition() && !grammar.HasMainVerb(meaning)
		isClear := current.isNotion() || !current.isNounComplement(text) && !grammar.VagueNouns.HasNoun(grammar.GetHeadNoun(current.name))
		return reader.newDefinition(current.name, meaning), isNominal && isClear && reader.isMeaningComplete(meaning)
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
	if !isMarked && !strings.HasPrefix(meaning, "ce qu") && !canOpenApposition(text, current, meaning) || marker == " : " && (!isIntroduced || !current.isNamed() && !isTechnicalCompound(current.phrase.Core)) {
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

// canOpenApposition tells an apposition from the next item of a list, and from the subject after an opening phrase.
func canOpenApposition(text string, current mention, meaning string) bool {
	before, first := text[:current.start], grammar.GetFirstToken(meaning)
	segment := before[strings.LastIndexAny(before, ",:;")+1:]
	_, rest, _ := strings.Cut(current.getRemainder(text), meaning)
	if isSubject := strings.TrimSpace(segment) == "" && !grammar.HasFiniteVerb(before); isSubject {
		return strings.HasPrefix(current.getRemainder(text), ",") && strings.HasPrefix(rest, ", ") && grammar.HasMainVerb("il"+rest[1:])
	}
	if first.IsContentWord() && (current.phrase.Article == "" || first.Lower == "fait" || agreesAsParticiple(first, current.phrase.Agreement)) {
		return false
	}
	if demonstratives[first.Lower] || first.IsContentWord() {
		return grammar.HasFiniteVerb(before) && !grammar.HasMainVerb(meaning)
	}
	isListed := nextItemPattern.MatchString(cutAtRelativeClause(meaning)) || nextItemPattern.MatchString(rest) && !grammar.HasFiniteVerb(rest) || strings.HasSuffix(segment, " et ") || strings.HasSuffix(segment, " ou ")
	// The items of a list have articles of one kind, and a bare noun after the same article is the next item.
	isListed = isListed && indefiniteArticles[first.Lower] == indefiniteArticles[current.phrase.Article] || first.Lower == current.phrase.Article && !descriptionPattern.MatchString(strings.Split(meaning, ", ")[0]) && !strings.Contains(meaning, " qui ")
	isSameArticle := strings.HasPrefix(first.Lower, "l") && strings.HasPrefix(current.phrase.Article, "l")
	isInLead := grammar.GetFirstToken(text).IsSubordinator() && !strings.Contains(before, ",")
	return grammar.HasFiniteVerb(segment) && !isListed && !isInLead &&
		(!isSameArticle || grammar.CategoryNouns.HasNoun(grammar.GetHeadNoun(meaning)) && (current.isNotion() || cutAtRelativeClause(meaning) != meaning))
}

// describes reports whether meaning is a described noun that can say what current is.
func (reader *extractor) describes(meaning string, current mention) bool {
	const minDescriptionWordCount, minUnlistedWordCount = 3, 5
	first, head := grammar.GetFirstToken(meaning), grammar.GetHeadNoun(meaning)
	isNominal := (first.IsDeterminer() && !first.IsPreposition() || first.Lower == "de" && grammar.IsPluralNoun(head) || first.IsContentWord()) &&
		(grammar.IsNoun(head) || first.IsDeterminer()) && !grammar.IsSentence(meaning) && !first.IsCapitalized() && (!first.IsContentWord() || !grammar.IsAdjective(first.Lower) || current.isPerson || current.isBareName)
	if !isNominal || grammar.CountWords(meaning) < minDescriptionWordCount || nonDefiningPattern.MatchString(meaning) ||
		grammar.EvaluationNouns.HasNoun(head) || superlativePattern.MatchString(meaning+" ") {
		return false
	}
	if current.isPerson || current.isBareName {
		return grammar.PersonNouns[head] || current.isBareName && first.IsDeterminer() && siteNouns[head] && descriptionPattern.MatchString(meaning)
	}
	if current.phrase.IsProper && (grammar.IsAdjective(strings.ToLower(current.phrase.Core)) || len(grammar.FindPeople(current.phrase.Core)) > 0 && !current.isNotion()) {
		return false
	}
	if isNextPhrase(meaning, current) {
		return false
	}
	opening, _ := reader.findLeadingMention(meaning)
	agreesInNumber := grammar.IsPluralNoun(head) == current.phrase.Agreement.IsPlural || collectiveNouns[head]
	// An unlisted phrase needs a long description, which an item of a list seldom is.
	isTechnical := current.isNamed() || current.isDescribable() && grammar.CountWords(meaning) >= minUnlistedWordCount &&
		(current.isTechnical() || !current.phrase.IsProper && cutAtRelativeClause(meaning) != meaning || current.phrase.IsProper && grammar.CategoryNouns.HasNoun(head))
	return isTechnical && agreesInNumber && descriptionPattern.MatchString(meaning) && !opening.term.IsSiblingOf(current.term) &&
		(!current.term.IsEveryday || grammar.CategoryNouns.HasNoun(head) || current.start == 0) && (!isClassroomLabel(head) || strings.HasPrefix(head, "sorte"))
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

// technicalCompoundPattern tells a term such as "exode rural" from a description such as "séparation nette".
var technicalCompoundPattern = regexp.MustCompile(`^\S+ (?:\S+(?:ique|ale?|aux|el|elle|i[fv]e?|aire|ien|ienne|iste|aine?|oire|trice|ière?|ieuse|icole)s?|d(?:e |')\p{Ll}+)$`)

func isTechnicalCompound(core string) bool {
	head := grammar.GetFirstToken(core).Lower
	return technicalCompoundPattern.MatchString(core) && grammar.GetHeadNoun(core) == head &&
		!grammar.VagueNouns.HasNoun(head) && !grammar.EvaluationNouns.HasNoun(head)
}

var (
	demonstratives         = grammar.NewWordSet("ce cet cette ces")
	demonstrativeArticles  = map[string]string{"ce": "le", "cet": "le", "cette": "la", "ces": "des"}
	relativePronounPattern = regexp.MustCompile(`^(?:qui|que|dont) |^qu'`)
)

// replaceDemonstrative turns "cette façon de se mentir" into "la façon de se mentir".
func replaceDemonstrative(phrase string) string {
	determiner, rest, _ := strings.Cut(phrase, " ")
	article, isDemonstrative := demonstrativeArticles[strings.ToLower(determiner)]
	if !isDemonstrative || relativePronounPattern.MatchString(rest) {
		return phrase
	}
	return grammar.PrependWord(article, rest)
}

var (
	// introductionPattern matches the words between a description and the name that it is given.
	introductionPattern = regexp.MustCompile(`(?:,? (?:qu'on|que l'on|que les \pL+) (?:appellen?t?|nommen?t?|qualifien?t? d[e'])|,? (?:aussi )?(?:appel|surnomm|nomm)ée?s?(?: aussi)?|, ou) ?(?:« |")?$`)
	indefiniteArticles  = grammar.NewWordSet("un une des")
)

// readIntroducedDefinition defines a mention by the phrase before it: "des journées de travail gratuit, les corvées".
func (reader *extractor) readIntroducedDefinition(text string, current mention) (Fact, bool) {
	const minDescriptionStemCount = 2
	before, remainder := text[:current.start], current.getRemainder(text)
	introduction := introductionPattern.FindString(before)
	isSetOff := remainder == "" || strings.HasPrefix(remainder, ",")
	isApposition := introduction == "" && strings.HasSuffix(before, ", ") && strings.HasPrefix(current.phrase.Article, "l")
	if isApposition {
		introduction = ", "
	}
	isExplicit := !isApposition && !strings.HasPrefix(introduction, ", ou")
	if introduction == "" || current.isPerson || !isExplicit && (!current.isNotion() || !isSetOff) {
		return Fact{}, false
	}
	description := findTrailingDescription(strings.TrimSuffix(before, introduction))
	opening, _ := reader.findLeadingMention(description)
	isPrecise := descriptionPattern.MatchString(description) || isTechnicalCompound(opening.phrase.Core) || opening.start == 0 && strings.HasPrefix(before, description)
	isDescription := isPrecise && len(grammar.ListStems(description)) >= minDescriptionStemCount && !opening.term.IsSiblingOf(current.term) &&
		grammar.IsPluralNoun(grammar.GetHeadNoun(description)) == current.phrase.Agreement.IsPlural &&
		(!isApposition || indefiniteArticles[grammar.GetFirstToken(description).Lower] && !nextItemPattern.MatchString(remainder))
	description = replaceDemonstrative(grammar.Decapitalize(description))
	return reader.newDefinition(current.name, description), isDescription && reader.isMeaningComplete(description) && isGivenName(current.name)
}

// findTrailingDescription returns the subject that is all of text, or else the indefinite phrase that ends it.
func findTrailingDescription(text string) string {
	if grammar.GetFirstToken(text).IsDeterminer() && grammar.IsNounPhrase(text) {
		return text
	}
	tokens := grammar.Tokenize(text)
	for index, token := range slices.Backward(tokens) {
		isComplement := token.Lower == "des" && grammar.IsNoun(grammar.GetToken(tokens, index-1).Lower) && !grammar.IsFiniteVerb(tokens, index-1)
		if indefiniteArticles[token.Lower] && !isComplement {
			if grammar.IsNounPhrase(text[token.Start:]) {
				return text[token.Start:]
			}
			break
		}
	}
	return ""
}

var relativeClausePattern = regexp.MustCompile(` (?:qui |que |qu'|dont |où |\pL+ (?:lequel|laquelle|lesquel)).*`)

func cutAtRelativeClause(text string) string { return relativeClausePattern.ReplaceAllString(text, "") }
