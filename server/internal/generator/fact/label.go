package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

var (
	// listPattern matches a content that opens with one word and a comma, or that is three short items.
	listPattern = regexp.MustCompile(`^\S+, |^(?:(?:[^ ,]+ ){0,3}[^ ,]+, ){2,}(?:[^ ,]+ ?){1,4}$`)
	// labelReferencePattern matches a demonstrative that stands for the label: "La SA : créée en 1921, cette milice…".
	labelReferencePattern = regexp.MustCompile(`^([^,]+, )(?:ce|cet|cette|ces) `)
	// authorSensePattern captures an author, then the meaning that the author gives a term.
	authorSensePattern = regexp.MustCompile(`^(?i:chez|selon|pour) ([^,]+), (.+)$`)
)

// readDescription returns a definition when content defines term, and a note otherwise.
func (reader *extractor) readDescription(term, content string, isGlossary bool) (Fact, bool) {
	if match := authorSensePattern.FindStringSubmatch(content); match != nil && !grammar.HasMainVerb(match[2]) {
		if _, isPerson := matchSubjectPerson(match[1]); isPerson {
			found := reader.newDefinition(term, match[2])
			found.Context = formatAuthorContext(match[1])
			return found, true
		}
	}
	meaning := presentativePattern.ReplaceAllString(content, "")
	clause, isSentence := grammar.ParseClause(meaning)
	isAnnounced := isGlossary || reader.section.Rubric == outline.DefinitionRubric
	if isSentence && grammar.Mentions(clause.Subject, term) && !clause.IsNegative() &&
		(clause.HasCopula() || clause.Verb == "désigne") && isAnnounced {
		term, meaning, isSentence = clause.Subject, clause.Complement, false
	}
	first := grammar.GetFirstToken(meaning)
	// A sentence that repeats its label comments on it.
	isComment := grammar.Mentions(meaning, term) && grammar.GetHeadNoun(meaning) != grammar.GetHeadNoun(term) && grammar.HasFiniteVerb(meaning)
	isSentence = isSentence || !first.IsContentWord() && (isComment || grammar.HasMainVerb(meaning))
	// The "qui" that opens the meaning of an adjective binds the pronouns after it.
	isComplete := first.Lower == "qui" || reader.isSelfContained(term+" est "+cutAtClause(labelReferencePattern.ReplaceAllString(meaning, "${1}la ")))
	switch {
	case !isComplete && !isAnnounced, len(grammar.ListStems(meaning)) == 0:
		return Fact{}, false
	case meaning != content && first.IsPreposition():
		return Fact{}, false // "C'est à Florence que…" stresses a place.
	case isClassroomLabel(term) && !isGlossary, isNestedAdjective(term) && !isAnnounced, !reader.isQuantitative && grammar.MayReferBack(term),
		meaning != content && possessivePattern.MatchString(meaning):
		return Fact{}, false
	case isAnnounced && !isSentence, !isSentence && reader.isDefinable(term) && (meaning != content || !reader.isListingAspects && reader.defines(meaning, term)):
		return reader.newDefinition(term, meaning), true
	case isSentence && grammar.Mentions(content, term), reader.isWorkedExample(content):
		return Fact{}, false
	}
	return reader.readNote(term, content)
}

// isDefinable tells a term from a label that only names an aspect, a place or a step: "Causes principales", "La France".
func (reader *extractor) isDefinable(label string) bool {
	const maxUnlistedWordCount = 4
	named, _ := reader.findLeadingMention(label)
	if _, isListed := reader.glossary.FindTerm(label); isListed || named.term.IsKey() && named.end == len(label) || reader.isQuantitative {
		return true
	}
	article, core := grammar.SplitArticle(label)
	// A glossary leaves out the article, which a label that a list only comments on has.
	if strings.HasPrefix(article, "l") && grammar.CountWords(core) > 1 && core == strings.ToLower(core) && !named.isInHeading {
		return false
	}
	_, isPlace := grammar.FindPlaceAgreement(core)
	head := grammar.GetHeadNoun(label)
	isAspect := grammar.VagueNouns.HasNoun(head) || grammar.EvaluationNouns.HasNoun(head) || attributeLabels.HasNoun(head)
	isCoined := isAspect && grammar.CountWords(core) > 1 && !grammar.IsPluralNoun(head) && strings.Contains(core, " d")
	return !isPlace && (!isAspect || isCoined) && grammar.CountWords(core) <= maxUnlistedWordCount && !strings.Contains(core, " et ") &&
		!superlativePattern.MatchString(label+" ") && !digitPattern.MatchString(core) && !judgementPattern.MatchString(label) ||
		!isPlace && !isAspect && grammar.CountWords(core) == 1
}

// defines reports whether meaning has the form of a dictionary's: "Tranchée : fossé creusé dans le sol".
func (reader *extractor) defines(meaning, term string) bool {
	const minOpeningWordCount = 4
	first, head, termHead := grammar.GetFirstToken(meaning), grammar.GetHeadNoun(meaning), grammar.GetHeadNoun(term)
	isVerb := grammar.IsInfinitive(grammar.GetFirstToken(term))
	listed, _ := reader.glossary.FindTerm(term)
	switch {
	case strings.HasPrefix(meaning, "ce qu"):
		return true
	case first.Lower == "qui":
		return grammar.CountWords(term) == 1 && !grammar.IsNoun(strings.ToLower(term))
	case grammar.IsInfinitive(first) && !grammar.IsFrequentNoun(first.Lower):
		return isVerb || abstractNounPattern.MatchString(termHead)
	case isNamePhrase(meaning), inhabitantNouns.HasNoun(head) && listed.Kind == curriculum.Place,
		isVerb && !grammar.IsFrequentNoun(termHead) && !grammar.CategoryNouns.HasNoun(head), first.IsPreposition(), first.IsNumber(),
		listPattern.MatchString(grammar.RemoveAsides(meaning)), grammar.CountWords(meaning) < 2:
		return false
	}
	opening := cutAtClause(strings.Split(grammar.RemoveAsides(meaning), ", ")[0])
	isCategory := grammar.CategoryNouns.HasNoun(head) || grammar.PersonNouns.HasNoun(head)
	agreesInNumber := grammar.IsPluralNoun(head) == grammar.IsPluralNoun(termHead) || collectiveNouns[head] || isCategory && !grammar.IsPluralNoun(head)
	isDescribedNoun := grammar.IsNoun(head) && first.Lower == head && grammar.CountWords(opening) >= minOpeningWordCount &&
		grammar.IsNounPhrase(cutAtRelativeClause(opening)) && !strings.HasPrefix(opening, first.Text+" et ")
	return reader.isQuantitative && isCategory || agreesInNumber && (isCategory || isDescribedNoun)
}

// inhabitantNouns say who lives in a place, and not what it is.
var inhabitantNouns = grammar.NewWordSet("population catégorie classe habitant")

// isNamePhrase reports a phrase that names one instance: "les Jeux Pythiques".
func isNamePhrase(phrase string) bool {
	article, core := grammar.SplitArticle(phrase)
	first := grammar.GetFirstToken(core)
	return strings.HasPrefix(article, "l") && first.IsCapitalized() && first.Text != "État"
}

var adjectivePattern = regexp.MustCompile(`^\p{Ll}+(?:ique|aire|ant|al|ale|el|elle|if|eux|é|ixe)$`)

// isNestedAdjective reports a label such as "circulant", which completes the noun of a list whose nesting is lost.
func isNestedAdjective(label string) bool {
	return adjectivePattern.MatchString(label) && !grammar.IsFrequentNoun(label) && !strings.HasSuffix(label, "té")
}

// aspectNouns are vague, yet name what a lesson's heading makes precise: "Causes", "Bilan".
var aspectNouns = grammar.NewWordSet(`cause conséquence rôle but objectif bilan origine effet résultat avantage inconvénient limite
	caractéristique atout contrainte enjeu défi thème`)

// isClassroomLabel reports a label that organises the page rather than names a notion: "Leçon principale".
func isClassroomLabel(label string) bool {
	head := grammar.GetHeadNoun(label)
	return classroomNouns.HasNoun(head) || grammar.VagueNouns.HasNoun(head) && !aspectNouns.HasNoun(head) && !grammar.CategoryNouns.HasNoun(head)
}

var classroomNouns = grammar.NewWordSet("synonyme traduction explication interprétation reformulation note consigne méthodologie formulation problématique correction feuille axe étude concept")
