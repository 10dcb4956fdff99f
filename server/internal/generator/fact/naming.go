package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// maxTerseMeaningLength, in bytes, is a meaning so short that the next sentence must explain it.
const maxTerseMeaningLength = 40

const (
	namedTermExpression = `([^,:;.()]+?)(?: ?[,;:(].*)?$`
	// namingExpression gives a name to what was just described.
	namingExpression = `(?:on|nous|\p{Lu}\pL+) (?:les? |la |l')(?:appell|nomm)(?:e|erons)(?: parfois| aussi| alors)?|` +
		`(?:ce|cet|cette|ces) \pL+ (?:s'appel(?:le|lent|ait)|se nomme(?:nt)?|(?:est|sont) appelée?s?)|` +
		`(?:c'est )?ce (?:que l'on|qu'on|que (?:les \pL+|\p{Lu}[\pL -]+)) (?:appellen?t?|nommen?t?)|` +
		`(?:si bien que l'|et l')?on (?:parle (?:alors |ici |donc |dans ce cas )?d[e']|dit (?:alors )?qu'il y a)|on appelle cela`
	presentativeExpression = `c'est|ce sont|c'était|il s'agit d[e']`
)

var (
	// meaningFirstPatterns capture a meaning, then the name that it is given. The first two are
	// explicit enough for any name, and the others need a listed one.
	meaningFirstPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(.+?) ?[:,;] (?:` + namingExpression + `) ?` + namedTermExpression),
		regexp.MustCompile(`^(?:.+, (?:et|mais) )?(.+?),? (?:s'appelle(?:nt)?|se nomme(?:nt)?|(?:est|sont) appelée?s?|(?:porten?t?|a reçu|prend) le nom d[e']|est ce qu(?:e l)?'on appelle) ?` + namedTermExpression),
		regexp.MustCompile(`^(.+?)(?: :|,) (?:` + presentativeExpression + `) ?((?:l[ea]s? |l'|une? |des )[^,:;.()]+?)(?: ?[,(].*)?$`),
		regexp.MustCompile(`^((?:Ce |Cet |Cette |L'ensemble |Le fait )[^,:]+ [^,:]+ [^,:]+ [^,:]+) (?:constitue|est) ((?:l[ea]s? |l'|une? )[^,:;.()]+?)(?: \(.*)?$`),
		regexp.MustCompile(`^((?:Une?|Des|Les) (?:[^,:]+ (?:qui|où|dont)|\pL+ \pL+ée?s? (?:par|à|de)) [^,:]+) (?:formen?t?|constituen?t?|est|sont) ((?:l[ea]s? |l'|une? |des )[^,:;.()]+?)(?: \(.*)?$`),
	}
	// backReferencePattern captures a name given to what the previous sentence describes.
	backReferencePattern = regexp.MustCompile(`^(?:(?i:` + namingExpression + `) ?|(?:C'est|Ce sont|C'était) (l[ea]s? |l'))` + namedTermExpression)
	// nameFirstPatterns capture a name, then its meaning.
	nameFirstPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(?:[^,]+, )?[Oo]n (?:appelle|nomme|désigne par|entend par) ((?:l[ea]s? |l')?.+?),? (` + meaningOpeningExpression + `.+)$`),
		regexp.MustCompile(`^(?:[^,]+, )?(?:(?:[Oo]n parle|[Ll]es \pL+ parlent|[Oo]n est en situation) d[e']|[Ii]l y a) ?(.+?),? ((?:lorsqu|quand |si |s'il|chaque fois qu|dès qu|pour (?:désigner|souligner|dire) ).+)$`),
		regexp.MustCompile(`^On donne le nom d[e'] ?(.+?) à (` + meaningOpeningExpression + `.+)$`),
		regexp.MustCompile(`^On définit (.+?) comme (.+)$`),
		regexp.MustCompile(`^Par ([^,]+), (?:il faut entendre|on entend|on désigne) (.+)$`),
		regexp.MustCompile(`^(?:Nous entendons|Entendons|Il faut entendre) par (.+?),? (` + meaningOpeningExpression + `.+)$`),
	}
	// attributedNamePattern captures a name that someone gives, then its meaning: "Kant appelle autonomie la capacité…".
	attributedNamePattern = regexp.MustCompile(`\pL{2} (?:appellen?t?|nommen?t?|a appelé|a nommé) ([^,:]+?) (` + meaningOpeningExpression + `.+)$`)
	purposeReplacer       = strings.NewReplacer("pour désigner ", "", "pour souligner qu", "le fait qu", "pour dire qu", "le fait qu")
)

const (
	meaningOpeningExpression = `(?:l[ea]s? |l'|une? |toute?s? |tous |ce |cet |cette |ces )`
	// maxBareNameWordCount bounds the name in "Il y a aliénation lorsque…".
	maxBareNameWordCount = 4
	explicitPatternCount = 2
)

// extractNamedDefinition reads a sentence that gives a name: "On appelle X…", "… : c'est X".
func (reader *extractor) extractNamedDefinition(current statement) (Fact, bool) {
	if found, isFound := reader.readNameThenMeaning(current); isFound {
		return found, true
	}
	if match := backReferencePattern.FindStringSubmatch(current.text); match != nil {
		name, isName := reader.readGivenName(match[1]+match[2], match[1] == "")
		found, isFound := reader.newDescribedName(name, current.previous)
		found.Source = grammar.FormatSentence(current.previous) + " " + current.source
		found = withNamingSentence(found, grammar.FormatSentence(current.previous)+" "+current.text)
		isDescribed := reader.isQuantitative || current.antecedent == grammar.FormatSentence(current.previous) && !digitPattern.MatchString(current.previous)
		return found, isName && isFound && isDescribed && !grammar.Mentions(current.previous, name) && !strings.HasSuffix(current.source, ":")
	}
	for index, pattern := range meaningFirstPatterns {
		match := pattern.FindStringSubmatch(current.text)
		if match == nil || isRestatement(current.text, match[1]) || strings.HasSuffix(match[1], " qui") {
			continue
		}
		isClassification := index == len(meaningFirstPatterns)-1 && isTechnicalCompound(strings.TrimPrefix(strings.TrimPrefix(match[2], "une "), "un "))
		if name, isName := reader.readGivenName(match[2], index < explicitPatternCount || isClassification); isName {
			found, isFound := reader.newDescribedName(name, match[1])
			found = withNamingSentence(found, current.text)
			if len(found.Answer) < maxTerseMeaningLength && (reader.isQuantitative || isContinuation(current.next)) {
				found = withFollowUp(found, current.next)
			}
			// "Ce n'est pas X : c'est Y" corrects a judgement.
			return found, isFound && (!current.clause.IsNegative() || !current.clause.HasCopula())
		}
	}
	return Fact{}, false
}

// withNamingSentence shows the name after a meaning that is a sentence, which would not answer the question alone.
func withNamingSentence(found Fact, sentence string) Fact {
	if strings.HasPrefix(found.Question, "Qu'appelle") && strings.HasPrefix(sentence, grammar.Capitalize(found.Answer)) && len(sentence) <= maxCardLength {
		found.Detail = grammar.FormatSentence(sentence)
	}
	return found
}

func (reader *extractor) readNameThenMeaning(current statement) (Fact, bool) {
	for _, pattern := range nameFirstPatterns {
		if match := pattern.FindStringSubmatch(current.text); match != nil && isTerm(match[1]) &&
			(!strings.Contains(current.text, "l y a ") || !grammar.GetFirstToken(match[1]).IsDeterminer() && grammar.CountWords(match[1]) <= maxBareNameWordCount) {
			found, isFound := reader.newDescribedName(match[1], purposeReplacer.Replace(match[2]))
			return found, isFound
		}
	}
	match := attributedNamePattern.FindStringSubmatch(current.text)
	if match == nil {
		return Fact{}, false
	}
	// Only a notion tells naming from appointing: "le roi nomme intendant un fidèle".
	term, _ := reader.glossary.FindTerm(strings.Trim(match[1], `«»" `))
	found, isFound := reader.newDescribedName(match[1], cutModifier(match[2]))
	return found, isFound && term.Kind == curriculum.Idea && !grammar.GetFirstToken(match[1]).IsDeterminer()
}

var (
	possessivePattern = regexp.MustCompile(`^(?:son|sa|leur) `)
	rankPattern       = regexp.MustCompile(`^l[ea] (?:premi|deuxi|troisi|second|derni)`)
)

// isRestatement tells "Habiter, c'est vivre…", whose opening is the term, from "Les riches s'isolent, c'est la ségrégation".
func isRestatement(text, opening string) bool {
	if !strings.HasPrefix(text[len(opening):], ", c") || strings.HasPrefix(text[len(opening):], ", ce qu") || strings.Contains(text, "on appelle") {
		return false
	}
	clause, isClause := grammar.ParseClause(opening)
	return !isClause || clause.Lead != "" || hasSubordinateClause(clause.Complement)
}

// readGivenName returns the name that starts text. Unless the sentence is explicit about giving a
// name, it must be a term of the curriculum or look like one.
func (reader *extractor) readGivenName(text string, isExplicit bool) (string, bool) {
	text = possessivePattern.ReplaceAllString(quotationMarkRemover.Replace(text), "")
	named, isFound := reader.findLeadingMention(text)
	if rankPattern.MatchString(text) && !named.term.IsProperName() {
		return "", false
	}
	if isFound && named.term.IsListed() && (named.end == len(text) || named.end == len(cutAtRelativeClause(text))) {
		return named.name, isExplicit || !named.term.IsEveryday || reader.isQuantitative
	}
	if isExplicit {
		return text, isGivenName(text) && !strings.Contains(text, " ou ") || isTerm(text) && reader.isQuantitative
	}
	_, core := grammar.SplitArticle(text)
	isTechnical := isTechnicalCompound(core) || grammar.CountWords(core) == 1 && !grammar.IsFrequentNoun(core) && core == strings.ToLower(core)
	return text, isGivenName(text) && (reader.isQuantitative || isTechnical && strings.HasPrefix(text, "l") && !named.phrase.IsProper)
}

// isGivenName tells "la périurbanisation" from "le début de la crise".
func isGivenName(text string) bool {
	const maxNameWordCount = 6
	head := grammar.GetHeadNoun(text)
	return isTerm(text) && grammar.CountWords(text) <= maxNameWordCount && !strings.Contains(text, " et ") &&
		!superlativePattern.MatchString(text+" ") && !rankPattern.MatchString(text) &&
		!grammar.EvaluationNouns.HasNoun(head) && (!grammar.VagueNouns.HasNoun(head) || head == "effet")
}

// newDescribedName defines name by the words that lead to it, which may be a whole clause.
func (reader *extractor) newDescribedName(name, description string) (Fact, bool) {
	if noun, isPlural := strings.CutPrefix(name, "des "); isPlural {
		name = "les " + noun
	}
	if rest := occurrencePattern.FindStringSubmatch(description); rest != nil {
		description = grammar.PrependWord("le fait que", rest[1])
	}
	isDemonstrative := grammar.GetFirstToken(description).IsDemonstrative()
	clause, isParsed := grammar.ParseClause(description)
	isSentence := isParsed || grammar.HasMainVerb(description) || grammar.IsSentence(description)
	if isParsed && strings.HasPrefix(clause.Subject, "ces ") && len(grammar.ListStems(clause.Subject)) > 1 {
		description = replaceDemonstrative(clause.FormatStatement())
	} else if !isSentence && descriptionPattern.MatchString(description) {
		description = replaceDemonstrative(description)
	}
	found := reader.newDefinition(name, grammar.Decapitalize(description))
	// "Ce vaste transfert de plantes" leaves the rest of its meaning to the sentence before.
	found.isPartial = isDemonstrative && found.ListedTerm.IsKey()
	article, core := grammar.SplitArticle(found.Term)
	switch {
	case found.Kind != Definition:
	case conditionOpeningPattern.MatchString(found.Answer) && !isSentence:
		found.Question = "Quand parle-t-on " + grammar.PrependWord("de", core) + " ?"
	case isSentence && article != "":
		found.Question = "Qu'appelle-t-on " + found.Term + " ?"
	case isSentence:
		found.Question = "Qu'appelle-t-on " + grammar.Quote(found.Term) + " ?"
	}
	// A dated or personal sentence is one instance of the name, which a gap asks for better.
	isInstance := !reader.isQuantitative && (len(grammar.FindDates(description)) > 0 || namesSomething(grammar.Decapitalize(description)))
	if isSentence {
		const minStemCount = 3
		isAlone := reader.isSelfContained(description) && (reader.isQuantitative || reader.prepareStatement(description, statement{}).isSelfContained)
		return found, !isInstance && isAlone && (reader.isQuantitative || len(grammar.ListStems(description)) >= minStemCount)
	}
	return found, reader.isMeaningComplete(description) && !grammar.GetFirstToken(description).IsPreposition()
}

var (
	occurrencePattern       = regexp.MustCompile(`^Il arrive (?:même |aussi )?(?:que |qu')(.+)$`)
	conditionOpeningPattern = regexp.MustCompile(`^(?:lorsqu|quand |si |s'il|chaque fois qu|dès qu)`)
)

var namingVerbPattern = regexp.MustCompile(`^ (?:appelle|nomme|a appelé|a nommé|définit|désigne) `)

// withAuthor credits a definition to the author who gives the name, or to the philosopher whose view its sentence reports.
func withAuthor(found Fact, current statement) Fact {
	for _, person := range current.people {
		if person.IsAuthor() && found.Kind == Definition && !schoolOfThoughtPattern.MatchString(found.ListedTerm.Core) && (namingVerbPattern.MatchString(current.text[person.End:]) || person.Field == grammar.PhilosopherField && isCredited(current, person)) {
			found.Context = formatAuthorContext(person.Name)
		}
	}
	return found
}

func formatAuthorContext(author string) string { return "Chez " + author + "," }
