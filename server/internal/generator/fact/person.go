package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

// matchSubjectPerson returns the person whom subject names, after an optional title: "le général de Gaulle".
func matchSubjectPerson(subject string) (grammar.Person, bool) {
	people := grammar.FindPeople(subject)
	if len(people) != 1 || people[0].End != len(subject) {
		return grammar.Person{}, false
	}
	title := strings.TrimSpace(subject[:people[0].Start])
	isTitle := grammar.PersonNouns[grammar.GetHeadNoun(title)] && !strings.HasSuffix(title, " de") && !strings.HasSuffix(title, "d'")
	return people[0], title == "" || isTitle
}

// debatePattern matches a move in a discussion, which means nothing without the moves around it.
var debatePattern = regexp.MustCompile(`^(?:répond|réplique|maintient|ajoute|précise|poursuit|prolonge|reprend|retient|commence|conclut|renverse|(?:va|ira) plus loin)|^oppose une? |l'exemple|(?:thèse|position) (?:inverse|plus )|(?:second|deuxième|troisième)e? (?:voie|solution|thèse|réponse|argument)|\bautres?\b`)

func isDebateMove(clause grammar.Clause) bool {
	clause.Complement = clause.CutComplement()
	return debatePattern.MatchString(clause.GetPredicate()) || !grammar.IsSelfContained(clause.FormatStatement())
}

// unfinishedRestPattern matches the rest of a sentence that its main verb still governs.
var unfinishedRestPattern = regexp.MustCompile(`^, (?:et ce |que |qu'|comment |pourquoi |combien |[^,:;]+, (?:et )?(?:l[ea]s? |l'|une? |des )[^:;]*$)`)

// extractActor asks who does what a simple sentence says of a person.
func (reader *extractor) extractActor(current statement) (Fact, bool) {
	const minPredicateStemCount = 3
	clause := current.clause
	person, isPerson := matchSubjectPerson(clause.Subject)
	predicate := clause.GetPredicate()
	if !current.isSimple() || !isPerson || clause.Subject != person.Name || clause.Lead != "" || strings.Contains(predicate, ",") || !reader.isDeed(clause, person) {
		return Fact{}, false
	}
	question := "Qui " + predicate + " ?"
	found := Fact{Kind: Actor, Person: person, Question: question, Answer: person.Name, Priority: HighPriority}
	found.IndirectQuestion = formatIndirectQuestion(question)
	if person.Gender == grammar.Feminine && clause.HasCopula() {
		found.Question = "Quelle femme" + strings.TrimPrefix(question, "Qui")
	}
	return found, len(grammar.ListStems(predicate)) >= minPredicateStemCount && reader.isIdentifying(predicate) && !grammar.Mentions(question, person.Surname)
}

// assertionPattern matches a verb with which an author states an idea.
var assertionPattern = regexp.MustCompile(`(?:^|, )(?:a |avait )?(?:défini|distingu|appel|nomm|compar|montr|affirm|sout[ie]|voit |voyait |dénon[cç]|critiqu|imagin|décri|` +
	`expliqu|fond|écri|publi|invent|défend|consid|forg|analys|di[st]|fait d|théoris|observ|identifi)`)

// lifePattern matches a predicate that is true of many contemporaries.
var lifePattern = regexp.MustCompile(`^(?:a vécu|vit|vivait|vécut|est née?|naît|naquit|meurt|est morte?|mourut) `)

// isIdentifying reports whether predicate fits one person only. Outside history, it must state an idea or name something.
func (reader *extractor) isIdentifying(predicate string) bool {
	named := statement{text: predicate, mentions: reader.listMentions(predicate)}
	return !lifePattern.MatchString(predicate) &&
		(reader.isHistory || !reader.isArgued || assertionPattern.MatchString(predicate) || named.hasAnchor() || strings.Contains(predicate, "«"))
}

// isDeed reports whether clause says what person, and nobody else, does.
func (reader *extractor) isDeed(clause grammar.Clause, person grammar.Person) bool {
	isDescription := clause.HasCopula() && indefiniteOpeningPattern.MatchString(clause.Complement) || clause.Verb == "a" && grammar.GetFirstToken(clause.Complement).IsDeterminer()
	isView := reportingPattern.MatchString(clause.GetPredicate()) || isDebateMove(clause)
	return !isDescription && !isView && !grammar.IsPluralVerb(clause.Verb) && !clause.IsNegative() &&
		!namesPerson(reader.title, person) && !reader.isCitedAsExample(clause, person)
}

// isCitedAsExample reports someone whose habits, outside history, only illustrate an author's argument.
func (reader *extractor) isCitedAsExample(clause grammar.Clause, person grammar.Person) bool {
	return !reader.isHistory && isImperfect(clause.Verb) && (!person.IsAuthor() || reader.isPhilosophy && person.Field == grammar.ScientistField)
}

var (
	attributionPattern = regexp.MustCompile(`^(?:Selon|Pour|D'après|Chez) ([^,]+)(?:, (?:dans|en) [^,]+)?(?:, (.+))?$`)
	reportingPattern   = regexp.MustCompile(`^(?:(?:affirm|pens|consid[èé]r|estim|montr|expliqu|soulign|observ|remarqu|constat|démontr|suppos|déclar|object)(?:e|ait)|` +
		`soutient|écrit|rappelle|défend l'idée|a montré|défend|dit|juge|fait l'hypothèse|conclut) (?:que |qu')(.+)$`)
)

const maxClaimLength = 220

var secondClaimPattern = regexp.MustCompile(`(?:,| -) (?:et|mais) qu.*`)

var semicolon = grammar.NewWordSet(";")

// extractThesis reads "Selon Kant, …" and "Kant affirme que…".
func (reader *extractor) extractThesis(current statement) (Fact, bool) {
	author, claim := current.clause.Subject, ""
	if match := attributionPattern.FindStringSubmatch(grammar.RemoveAsides(current.text)); match != nil {
		author, claim = match[1], match[2]
	} else if match := reportingPattern.FindStringSubmatch(current.clause.GetPredicate()); match != nil && current.hasClause {
		claim = match[1]
	}
	claim = grammar.SplitOutsideNesting(claim, semicolon)[0]
	if title, rest, hasComma := strings.Cut(claim, ", "); hasComma && grammar.PersonNouns[grammar.GetHeadNoun(title)] &&
		!grammar.HasFiniteVerb(title) {
		claim = rest
	}
	if relative, rest, hasComma := strings.Cut(claim, ", "); hasComma && grammar.GetFirstToken(relative).Lower == "qui" {
		claim = rest
	}
	claim = wholeQuotationPattern.ReplaceAllString(secondClaimPattern.ReplaceAllString(claim, ""), "$1")
	if strings.Contains(claim, " ainsi ") {
		claim = grammar.Decapitalize(grammar.RemoveConnectors(claim))
	}
	if len(claim) > maxClaimLength || !reader.isSelfContained(claim) {
		claim = cutAtClause(claim)
	}
	person, isPerson := matchSubjectPerson(author)
	const minClaimStemCount = 3
	// What happens "chez" a writer is a detail of a work, and not an idea.
	isDetail := person.Field == grammar.WriterField && strings.HasPrefix(current.text, "Chez ")
	if !isPerson || isDetail || strings.Contains(claim, ", qu'il ") || len(grammar.ListStems(claim)) < minClaimStemCount {
		return Fact{}, false
	}
	stated := reader.prepareStatement(claim, statement{})
	if !stated.isSelfContained || current.isRestated {
		return Fact{}, false
	}
	found := Fact{Kind: Thesis, Person: person, Answer: claim, Priority: TopPriority}
	clause := stated.clause
	if stated.hasClause && !clause.HasPronounSubject() && clause.Lead == "" && isTerm(clause.Subject) && !grammar.IsPluralVerb(clause.Verb) &&
		strings.HasPrefix(clause.Subject, "l") && !isVagueSubject(clause.Subject) && !grammar.Mentions(clause.Subject, person.Surname) {
		found.Term = clause.Subject
		found.Question = "Que dit " + person.Name + " à propos " + grammar.PrependWord("de", clause.Subject) + " ?"
		found.IndirectQuestion = formatIndirectQuestion(found.Question)
		return found, true
	}
	found.Kind, found.Answer = Actor, person.Name
	found.Question = AskForAuthor(claim)
	return found, grammar.HasFiniteVerb(claim) && !grammar.Mentions(claim, person.Surname) && !namesPerson(reader.title, person) && !grammar.IsParticiple(grammar.GetFirstToken(claim))
}

var (
	quotationPattern = regexp.MustCompile(`« ([^»]+) »|"([^"]+)"`)
	// signaturePattern matches what stands between a quotation and the name that signs it.
	signaturePattern = regexp.MustCompile(`^[ .,]*(?:[(-]|écrit|dit|affirme|disait|selon) ?$`)
)

// extractQuotation asks for the author of a quotation that the sentence attributes to one person.
func (*extractor) extractQuotation(current statement) (Fact, bool) {
	const minQuotationWordCount = 5
	match := quotationPattern.FindStringSubmatchIndex(current.text)
	if match == nil || isInsideAside(current.text[:match[0]]) {
		return Fact{}, false
	}
	quotation := grammar.TrimPunctuation(strings.Trim(current.text[match[0]:match[1]], `«»" `))
	before, after := current.text[:match[0]], current.text[match[1]:]
	authors := grammar.FindPeople(after)
	if len(authors) == 0 || !signaturePattern.MatchString(after[:authors[0].Start]) {
		authors = grammar.FindPeople(before)
		isIntroduced := strings.HasSuffix(before, ": ") || strings.HasSuffix(before, "que ") || strings.HasSuffix(before, ", ") || strings.HasSuffix(before, "selon lequel ")
		if len(authors) != 1 || !isIntroduced || !isCredited(current, authors[0]) {
			return Fact{}, false
		}
	}
	found := Fact{
		Kind: Actor, Person: authors[0], Answer: authors[0].Name, Priority: TopPriority,
		Question: "De qui est la citation " + grammar.Quote(quotation) + " ?",
	}
	isFragment := !grammar.GetFirstToken(quotation).IsCapitalized() && !grammar.HasFiniteVerb(cutAtRelativeClause(quotation)) &&
		!grammar.GetFirstToken(quotation).IsSubordinator()
	return found, grammar.CountWords(quotation) >= minQuotationWordCount && !isFragment
}

func isSpeaker(current statement, person grammar.Person) bool {
	opening := strings.TrimSpace(current.text[:person.Start])
	_, isSubject := matchSubjectPerson(current.clause.Subject)
	isOwner := definiteOpeningPattern.MatchString(opening) && strings.HasSuffix(opening, " de")
	return opening == "" || strings.HasSuffix(current.clause.Subject, person.Name) && (isSubject || isOwner) || attributionPattern.MatchString(opening+" x") ||
		strings.HasPrefix(opening, "Comme l")
}

// workPattern captures a title and its year in "dans le Léviathan (1651)" and in "Hobbes (Léviathan, 1651)".
var workPattern = regexp.MustCompile(
	`[Dd]ans (?:son \pL+ )?((?:l[ea]s? |l')?\p{Lu}[^(),:;«"]{3,60}) \((\d{4})\)|\pL \((\p{Lu}[^(),:;«"]{3,60}), (?:[^();]*, )?(\d{4})[);]`)

// readWork asks who wrote the work that a sentence cites for the view of its author.
func readWork(current statement) (Fact, bool) {
	match := workPattern.FindStringSubmatch(current.text)
	if match == nil {
		return Fact{}, false
	}
	title, year := grammar.Capitalize(match[1]+match[3]), match[2]+match[4]
	people := current.people
	index := slices.IndexFunc(people, func(person grammar.Person) bool { return person.IsAuthor() && isCredited(current, person) })
	// A name in the title may be that of the real author: "(Platon, Gorgias, 1950)".
	if index < 0 || len(grammar.FindPeople(title)) > 0 || match[3] != "" && !strings.Contains(current.text, people[index].Name+" ("+match[3]) {
		return Fact{}, false
	}
	question := "Qui a écrit " + grammar.Quote(title) + " (" + year + ") ?"
	return Fact{Kind: Actor, Person: people[index], Question: question, Answer: people[index].Name, Priority: MediumPriority}, true
}

// viewOpeningPattern matches the words before a name that credit the sentence to that person.
var viewOpeningPattern = regexp.MustCompile(`(?:^|[ ,])(?:[Ss]elon|[Pp]our|D'après|(?:remarque|écrit|dit|affirme|montre|explique|observe|dresse|décrit|souligne|note)|(?:thèse|idée|objection|soupçon|réponse|formule|analyse|hypothèse|théorie|position) (?:de|d')) ?(?:l[ea'] ?\pL+ (?:\p{Ll}+ )?)?$`)

// isCredited reports whether current gives the view or the words of person.
func isCredited(current statement, person grammar.Person) bool {
	return viewOpeningPattern.MatchString(current.text[:person.Start]) || isSpeaker(current, person)
}

// agentOpeningPattern matches the words before the name of someone who acts without being the subject.
var agentOpeningPattern = regexp.MustCompile(`\pL(?:ée?|ie?|ue?|ite?)s? par (?:l[ea'] ?\pL+ (?:\p{Ll}+ )?)?$`)

// initialPattern matches the initial of a first name, or "saint", before a blank.
var initialPattern = regexp.MustCompile(` (?:\p{Lu}\.|sainte?) ` + Blank)

// extractNameGap leaves out of a sentence the one person whose view, work or deed it reports.
func (reader *extractor) extractNameGap(current statement) (Fact, bool) {
	const minClueCount = 6
	people := current.people
	if len(people) != 1 || namesPerson(reader.title, people[0]) || current.label != "" || strings.HasSuffix(current.source, ":") {
		return Fact{}, false
	}
	person := people[0]
	isSubject := strings.HasSuffix(current.clause.Subject, person.Name)
	isAgent := isCredited(current, person) || agentOpeningPattern.MatchString(current.text[:person.Start])
	if !isAgent || isSubject && (grammar.IsPluralVerb(current.clause.Verb) || reader.isCitedAsExample(current.clause, person)) {
		return Fact{}, false
	}
	if !strings.Contains(current.source, person.Name) {
		current.antecedent = ""
	}
	text, isFound := selectPassage(current, person.Name)
	sentence := grammar.FormatSentence(strings.Replace(text, person.Name, Blank, 1))
	found := Fact{
		Kind: Actor, Person: person, Answer: person.Name, GapSentence: sentence, Priority: MediumPriority,
		Question: CompletionVerb + " avec le bon nom : " + grammar.Quote(sentence),
	}
	isMove := current.hasClause && !strings.Contains(text, " : ") &&
		(debatePattern.MatchString(current.clause.GetPredicate()) || isSubject && !reader.isIdentifying(current.clause.GetPredicate()))
	return found, isFound && !isMove && len(grammar.ListStems(sentence)) >= minClueCount && !strings.Contains(sentence, "'"+Blank) && !initialPattern.MatchString(sentence) &&
		!grammar.Mentions(sentence, person.Surname)
}

// namesPerson reports whether text names person, even in an adjective: "L'inconscient freudien".
func namesPerson(text string, person grammar.Person) bool {
	const rootLength = 5
	surname := frenchtext.Fold(person.Surname)
	return grammar.Mentions(text, surname) || len(surname) >= rootLength-1 && strings.Contains(frenchtext.Fold(text), surname[:min(len(surname), rootLength)])
}
