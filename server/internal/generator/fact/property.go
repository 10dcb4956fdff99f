package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

var (
	implicationPattern = regexp.MustCompile(`^((?:[^,]+, )?(?:[Ss]i |[Ss]'il|Lorsque? |Lorsqu'|Quand ).+?)(,? alors|,) (.+)$`)
	thenPattern        = regexp.MustCompile(`^(.*(?:[Ss]i |[Ss]'il).+?)(,? alors) (.+)$`)
	correlationPattern = regexp.MustCompile(`^((?:Plus|Moins) [^,]+, )((?:plus|moins) .+)$`)
	conditionPattern   = regexp.MustCompile(`,? ((?:si et seulement si |si |s'ils? |lorsque |lorsqu'|quand |à condition ).+)$`)
	methodPattern      = regexp.MustCompile(`^Pour ([^,]+), ((?:on |il faut |il suffit ).+)$`)
	calculationPattern = regexp.MustCompile(`^on (?:divise|multiplie|additionne|soustrait|calcule|rapporte|compte) `)
	recognitionPattern = regexp.MustCompile(`^On reconnaît (.+?) ((?:à|au|aux) .+)$`)
	instrumentPattern  = regexp.MustCompile(`^On utilise (.+?) (pour .+)$`)
	digitPattern       = regexp.MustCompile(`[1-9₁-₉]`)
)

// isWorkedExample reports whether text is a calculation of a subject whose numbers are examples.
func (reader *extractor) isWorkedExample(text string) bool {
	return reader.isQuantitative && reader.section.Rubric == outline.PlainRubric && digitPattern.MatchString(text)
}

// extractProperty reads an implication, a condition or a method.
func (reader *extractor) extractProperty(current statement) (Fact, bool) {
	text := current.text
	found := Fact{Kind: Property, Priority: HighPriority}
	if match := instrumentPattern.FindStringSubmatch(text); match != nil && isTerm(match[1]) {
		found.Question, found.Answer = reader.addContext("à quoi sert "+match[1]+" ?"), "à "+strings.TrimPrefix(match[2], "pour ")
		return found, !grammar.GetAgreement(match[1]).IsPlural && startsWithInfinitive(match[2])
	}
	if !current.isSelfContained || strings.HasSuffix(current.source, ":") || strings.Contains(text, "suivante") {
		return Fact{}, false
	}
	if match := methodPattern.FindStringSubmatch(text); match != nil && startsWithInfinitive("pour "+match[1]) {
		found.Question, found.Answer = "Comment "+match[1]+" ?", match[2]
		return found, reader.isQuantitative || calculationPattern.MatchString(match[2]) && current.hasAnchor()
	}
	if match := recognitionPattern.FindStringSubmatch(text); match != nil && isTerm(match[1]) {
		found.Question, found.Answer = "À quoi reconnaît-on "+match[1]+" ?", match[2]
		return found, true
	}
	if match := correlationPattern.FindStringSubmatch(text); match != nil {
		return newCompletion(match[1], match[2]), reader.isQuantitative || current.hasAnchor()
	}
	// In other subjects, a conditional sentence tells a story or gives an example.
	isRule := reader.isQuantitative || reader.section.Rubric == outline.PropertyRubric
	if condition, consequence, isFound := cutImplication(text); isFound {
		return newCompletion(condition+" ", consequence), isRule && !strings.Contains(consequence, "possible")
	}
	found, isFound := readCondition(current)
	subject, _ := reader.glossary.FindTerm(current.clause.Subject)
	return found, isFound && (isRule || subject.Kind == curriculum.Idea && current.clause.Lead == "" && current.clause.HasCopula())
}

// newCompletion asks for the end of a sentence.
func newCompletion(opening, ending string) Fact {
	sentence := grammar.FormatSentence(opening + Blank)
	return Fact{Kind: Property, Question: FormatCompletion(sentence), GapSentence: sentence, Answer: ending, Priority: HighPriority}
}

// extractRule asks for the end of a general statement of mathematics or physics, where every
// sentence that is not an example is to be learnt.
func (reader *extractor) extractRule(current statement) (Fact, bool) {
	const minWordCount, maxWordCount = 5, 24
	wordCount := grammar.CountWords(current.text)
	if !reader.isQuantitative || !current.isSelfContained || reader.isWorkedExample(current.text) || wordCount < minWordCount ||
		wordCount > maxWordCount ||
		strings.HasSuffix(current.source, ":") {
		return Fact{}, false
	}
	if match := solutionPattern.FindStringSubmatch(current.text); match != nil {
		found := Fact{Kind: Property, Answer: match[1], Priority: HighPriority, Question: "Quelle est la solution de " + match[2] + " ?"}
		return found, reader.hypothesis != ""
	}
	clause := current.clause
	if !current.hasClause || !clause.HasCopula() || symbolPattern.MatchString(clause.Complement) || clause.HasPronounSubject() {
		return Fact{}, false
	}
	ending := strings.TrimPrefix(clause.Complement, adverbOpeningPattern.FindString(clause.Complement))
	opening, isSuffix := strings.CutSuffix(current.text, ending)
	const maxEndingWordCount = 4
	found := newCompletion(opening, ending)
	found.Priority = MediumPriority
	isSpecific := grammar.CountWords(clause.Subject) > 2 || clause.IsNegative() || reader.hypothesis != ""
	return found, isSuffix && ending != "" && isSpecific && grammar.CountWords(ending) <= maxEndingWordCount &&
		!strings.Contains(ending, "...")
}

var (
	solutionPattern      = regexp.MustCompile(`^(\pL = [^=]+) est (?:la )?solution de (l'équation .+)$`)
	adverbOpeningPattern = regexp.MustCompile(`^(?:(?:toujours|jamais|pas|notée?) )+`)
)

func cutImplication(text string) (condition, consequence string, isFound bool) {
	for _, pattern := range []*regexp.Regexp{thenPattern, implicationPattern} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return match[1] + match[2], match[3], grammar.IsBalanced(match[1])
		}
	}
	return "", "", false
}

// otherCasePattern matches the second half of "négative quand elle nuit, et positive quand elle profite".
var otherCasePattern = regexp.MustCompile(`,? (?:et|ou|mais) \p{Ll}+ (?:lorsqu|quand |si |s'il).*`)

// readCondition asks for the condition in "Un produit est nul si l'un de ses facteurs est nul".
func readCondition(current statement) (Fact, bool) {
	clause := current.clause
	complement := " " + clause.Complement
	match := conditionPattern.FindStringSubmatchIndex(complement)
	if !current.hasClause || match == nil || clause.HasPronounSubject() || strings.HasSuffix(complement[:match[0]], "même") ||
		strings.HasPrefix(complement[match[2]:], "si bien") {
		return Fact{}, false
	}
	condition := otherCasePattern.ReplaceAllString(complement[match[2]:], "")
	clause.Complement = strings.TrimSpace(complement[:match[0]])
	interrogative := "À quelle condition"
	if strings.HasPrefix(condition, "lorsqu") || strings.HasPrefix(condition, "quand") {
		interrogative = "Quand"
	}
	found := Fact{Kind: Property, Answer: condition, Priority: HighPriority}
	found.Question = prependLead(clause.Lead, clause.FormatQuestion(interrogative))
	const maxComplementWordCount = 8
	return found, len(grammar.FindDates(clause.Lead)) == 0 && clause.CutComplement() == clause.Complement &&
		grammar.CountWords(clause.Complement) <= maxComplementWordCount && !hasSubordinateClause(clause.Complement) &&
		isCompleteClause(clause) && !clause.IsNegative() && grammar.HasFiniteVerb(condition)
}

var (
	// formulaPattern matches an equality between words or letters: "v = d / t", "Profit = recettes - coûts".
	formulaPattern  = regexp.MustCompile(`^(?:.*: )?(\pL[\pL\pN' ]{0,40}|\pL\(\pL\)) = ([^=<>]+)$`)
	operatorPattern = regexp.MustCompile(`[+×÷*²√]| [-x/] |(?:^| )\pL{1,2}/\pL{1,2}(?: |$)|\)/`)
)

// extractFormula reads a general formula, and leaves calculations out.
func (reader *extractor) extractFormula(current statement) (Fact, bool) {
	match := formulaPattern.FindStringSubmatch(grammar.TrimPunctuation(current.source))
	if match == nil || reader.isHumanities || !operatorPattern.MatchString(match[2]) || grammar.HasFiniteVerb(match[1]) ||
		strings.Contains(match[2], ", ") {
		return Fact{}, false
	}
	name, formula := match[1], match[1]+" = "+match[2]
	if !strings.ContainsFunc(match[2], func(character rune) bool { return character >= 'A' && character != '×' && character != '÷' }) {
		return Fact{}, false
	}
	const maxSymbolLength = 4
	found := Fact{Kind: Property, Term: name, Answer: formula, Priority: TopPriority}
	if _, hasArticle := reader.vocabulary.addArticle(name); hasArticle && len(name) > maxSymbolLength {
		found.Question = "Quelle formule donne " + reader.formatTopic(name) + " ?"
		return found, true
	}
	found.Question = reader.addContext("quelle formule donne " + grammar.Quote(name) + " ?")
	// Outside the sciences, a symbol is known on its page only.
	return found, name != "x" && (len(name) > maxSymbolLength || !strings.Contains(name, " ") && reader.isQuantitative)
}
