package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// maxTerseMeaningLength, in bytes, is a meaning so short that the next sentence must explain it.
const maxTerseMeaningLength = 40

const (
	namedTermExpression = `([^,:;.()]+?)(?: ?[,;(].*)?$`
	// namingExpression gives a name to what was just described.
	namingExpression = `on (?:les? |la |l')(?:appelle|nomme)(?: parfois| aussi| alors)?|(?:ce|cet|cette|ces) \pL+ (?:s'appelle(?:nt)?|se nomme(?:nt)?|(?:est|sont) appelée?s?)`
)

var (
	// meaningFirstPatterns capture a meaning, then the name that it is given. All but the last are
	// explicit enough for any name.
	meaningFirstPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(.+?) ?[:,;] (?:c'est ce (?:que l'|qu')on (?:appelle|nomme)|ce (?:que l'|qu')on appelle|on parle (?:alors |ici |donc )?d[e']|on appelle cela|` + namingExpression + `) ?` + namedTermExpression),
		regexp.MustCompile(`^(.+?),? (?:s'appelle(?:nt)?|se nomme(?:nt)?|(?:est|sont) appelée?s?) ` + namedTermExpression),
		regexp.MustCompile(`^(.+?)(?: :|,) (?:c'est|ce sont|il s'agit d[e']) ?((?:l[ea]s? |l'|une? |des )[^,:;.()]+?)(?: ?[,(].*)?$`),
	}
	// backReferencePattern captures a name given to what the previous sentence describes.
	backReferencePattern = regexp.MustCompile(
		`^(?:C'est ce (?:que l'|qu')on (?:appelle|nomme) |On parle (?:alors |ici |donc )?d[e'] ?|On appelle cela |(?i:` + namingExpression + `) |(?:C'est|Ce sont) (?:(l[ea]s? |l')))` + namedTermExpression)
	// nameFirstPatterns capture a name, then its meaning.
	nameFirstPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(?:[^,]+, )?[Oo]n (?:appelle|nomme|désigne par|entend par) ((?:l[ea]s? |l')?.+?),? ((?:l[ea]s? |l'|une? |toute?s? |tous |ce qu).+)$`),
		regexp.MustCompile(`^On parle d[e'] ?(.+?) ((?:lorsqu|quand |si |s'il|pour désigner ).+)$`),
		regexp.MustCompile(`^On définit (.+?) comme (.+)$`),
	}
)

// extractNamedDefinition reads a sentence that gives a name: "On appelle X…", "… : c'est X".
func (reader *extractor) extractNamedDefinition(current statement) (Fact, bool) {
	for _, pattern := range nameFirstPatterns {
		if match := pattern.FindStringSubmatch(current.text); match != nil && isTerm(match[1]) &&
			!grammar.GetFirstToken(match[1]).IsNumber() {
			return reader.newDescribedName(match[1], strings.TrimPrefix(match[2], "pour désigner "))
		}
	}
	for index, pattern := range meaningFirstPatterns {
		if match := pattern.FindStringSubmatch(current.text); match != nil && !backReferencePattern.MatchString(current.text) &&
			!isRestatement(current.text, match[1]) &&
			(isGivenName(match[2]) || index < len(meaningFirstPatterns)-1 && isTerm(match[2])) {
			found, isFound := reader.newDescribedName(match[2], match[1])
			// "Ce n'est pas X : c'est Y" corrects a judgement.
			isFound = isFound && (!current.clause.IsNegative() || !current.clause.HasCopula())
			if len(found.Answer) < maxTerseMeaningLength {
				found = withDetail(found, current.next)
			}
			return found, isFound
		}
	}
	if match := backReferencePattern.FindStringSubmatch(current.text); match != nil && isGivenName(match[1]+match[2]) {
		found, isFound := reader.newDescribedName(match[1]+match[2], current.previous)
		found.Source = grammar.FormatSentence(current.previous) + " " + current.source
		return found, isFound
	}
	return Fact{}, false
}

var (
	possessivePattern = regexp.MustCompile(`^(?:son|sa|leur) `)
	rankPattern       = regexp.MustCompile(`^l[ea] (?:premi|deuxi|troisi|second|derni)`)
)

// isRestatement tells "Habiter, c'est vivre…", whose opening is the term, from "Les riches s'isolent, c'est la ségrégation".
func isRestatement(text, opening string) bool {
	if !strings.HasPrefix(text[len(opening):], ", c") || strings.Contains(text, "on appelle") {
		return false
	}
	clause, isClause := grammar.ParseClause(opening)
	return !isClause || clause.Lead != "" || hasSubordinateClause(clause.Complement)
}

// isGivenName tells "c'est la périurbanisation" from "c'est le début de la crise".
func isGivenName(text string) bool {
	const maxNameWordCount = 6
	text = possessivePattern.ReplaceAllString(text, "")
	head := grammar.GetHeadNoun(text)
	return isTerm(text) && grammar.CountWords(text) <= maxNameWordCount && !strings.Contains(text, " et ") &&
		!superlativePattern.MatchString(text+" ") && !rankPattern.MatchString(text) &&
		!grammar.EvaluationNouns.HasNoun(head) && (!grammar.VagueNouns.HasNoun(head) || head == "effet")
}

// newDescribedName defines name by the words that lead to it, which may be a whole clause.
func (reader *extractor) newDescribedName(name, description string) (Fact, bool) {
	name = possessivePattern.ReplaceAllString(name, "")
	if noun, isPlural := strings.CutPrefix(name, "des "); isPlural {
		name = "les " + noun
	}
	if rest := occurrencePattern.FindStringSubmatch(description); rest != nil {
		description = grammar.PrependWord("le fait que", rest[1])
	}
	found := reader.newDefinition(name, grammar.Decapitalize(description))
	_, isClause := grammar.ParseClause(description)
	isClause = isClause || grammar.HasMainVerb(description)
	article, core := grammar.SplitArticle(found.Term)
	switch {
	case found.Kind != Definition:
	case conditionOpeningPattern.MatchString(found.Answer) && !isClause:
		found.Question = "Quand parle-t-on " + grammar.PrependWord("de", core) + " ?"
	case isClause && article != "":
		found.Question = "Qu'appelle-t-on " + found.Term + " ?"
	case isClause:
		found.Question = "Qu'appelle-t-on " + grammar.Quote(found.Term) + " ?"
	}
	return found, grammar.CountWords(description) >= minMeaningWordCount && grammar.IsSelfContained(description)
}

var (
	occurrencePattern       = regexp.MustCompile(`^Il arrive (?:que |qu')(.+)$`)
	conditionOpeningPattern = regexp.MustCompile(`^(?:lorsqu|quand |si |s'il)`)
)
