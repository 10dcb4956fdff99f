package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var eventNouns = grammar.NewWordSet(`bataille traité guerre révolution révolte loi édit accord crise conférence congrès
	armistice attentat assassinat chute prise mort sacre couronnement création fondation naissance invention découverte
	abolition proclamation signature déclaration débarquement libération indépendance appel construction élection massacre
	génocide blocus krach coup serment nuit ouverture exécution entrée fin début capitulation rafle siège règne concile
	arrivée victoire défaite adoption réforme unification réunification invasion interdiction persécution publication croisade califat`)

// namedEventNouns make the name of one event with a proper noun: "la bataille de Verdun".
var namedEventNouns = grammar.NewWordSet("bataille traité guerre révolution loi édit accord conférence congrès blocus serment concile siège rafle")

var actionNounPattern = regexp.MustCompile(`(?:[tsx]ion|ement)$`)

// newLabelledEvent asks for the date of an event that a noun phrase or a timeline entry names.
func (reader *extractor) newLabelledEvent(label string, date grammar.Date) Fact {
	found := Fact{Kind: Event, Term: label, Date: date, Answer: date.String(), Priority: TopPriority}
	if clause, isClause := grammar.ParseClause(label); isClause {
		found.Question = clause.FormatQuestion(date.GetInterrogative())
		return found
	}
	if aside := grammar.RemoveAsides(label); aside != label {
		found.Detail, label = grammar.FormatSentence(label), aside
	}
	name, hasArticle := reader.vocabulary.addArticle(label)
	head := grammar.GetHeadNoun(label)
	if article := (grammar.Agreement{Gender: grammar.GuessGender(head)}).Inflect("le", "la"); !hasArticle &&
		grammar.GetFirstToken(label).IsContentWord() && (eventNouns[head] || actionNounPattern.MatchString(head)) && article != "" {
		name, hasArticle = grammar.PrependWord(article, lowerFirstWord(label)), true
	}
	switch {
	case !hasArticle || !grammar.IsNounPhrase(grammar.RemoveAsides(name)) || grammar.CountWords(label) == 1 && eventNouns[head]:
		found.Question = reader.addContext("à quelle date correspond " + grammar.Quote(label) + " ?")
	case date.Precision == grammar.RangePrecision:
		found.Question = "Quelles sont les dates " + grammar.PrependWord("de", name) + " ?"
	case grammar.GetAgreement(name).IsPlural:
		found.Question = "De quand datent " + name + " ?"
	default:
		found.Question = "De quand date " + name + " ?"
	}
	return found
}

// extractEvent asks when the action of a simple dated sentence takes place.
func (reader *extractor) extractEvent(current statement) (Fact, bool) {
	date, isDated := reader.findAskableDate(current)
	clause, isRemoved := removeDate(current, date)
	if !isDated || !isRemoved || !current.isSimple() || reader.isHistory && strings.HasPrefix(date.Preposition, "depuis") || !namesSomething(clause.FormatStatement()) && !eventNouns[grammar.GetHeadNoun(clause.Subject)] || !reader.isHistory && !namesSomething(clause.Complement) && !reader.isAboutNotion(current) {
		return Fact{}, false
	}
	found := Fact{
		Kind: Event, Date: date, Answer: date.String(), Priority: HighPriority,
		Term: grammar.Capitalize(clause.FormatStatement()), Question: clause.FormatQuestion(date.GetInterrogative()),
	}
	if place := strings.Split(current.clause.Lead, ", ")[0]; placeLeadPattern.MatchString(place) {
		found.Question = prependLead(place, found.Question)
	}
	return found, true
}

// namesSomething reports a capital letter in text, which starts in lower case unless it starts with a name.
func namesSomething(text string) bool { return text != strings.ToLower(text) }

// placeLeadPattern matches an opening such as "En Italie", without which a question may have several answers.
var placeLeadPattern = regexp.MustCompile(`^(?:En|Au|Aux|À) \p{Lu}\p{Ll}[\pL -]+$`)

// extractDateGap leaves out a date that no direct question can ask for.
func (reader *extractor) extractDateGap(current statement) (Fact, bool) {
	date, isDated := reader.findAskableDate(current)
	passage, isFound := selectPassage(current, date.Text)
	if !isDated || !isFound || date.Precision == grammar.RangePrecision || strings.Count(passage, date.Text) != 1 {
		return Fact{}, false
	}
	before, after, _ := strings.Cut(passage, date.Text)
	found := newDateGap(before+Blank+after, date)
	if clause, isRemoved := removeDate(current, date); isRemoved && current.isSelfContained {
		found.Term = grammar.Capitalize(clause.FormatStatement())
	}
	// Outside history, a date that is not that of the main verb is a detail.
	if !reader.isHistory && date.Start > 0 && !reader.isAboutNotion(current) {
		found.Priority = LowPriority
	}
	isBound := rangeOpeningPattern.MatchString(current.text[:date.Start]) || nextYearPattern.MatchString(after)
	isAnchored := namesSomething(grammar.Decapitalize(before+after)) && (!reader.isArgued || len(grammar.FindPeople(passage)) > 0) || slices.ContainsFunc(current.mentions, mention.isNotion)
	return found, !isBound && isAnchored && (current.hasClause || reader.isHistory) && !isLastingState(current, date)
}

// isLastingState reports a sentence that would be just as true of the dates around its own.
func isLastingState(current statement, date grammar.Date) bool {
	clause := current.clause
	isStart := date.Preposition == "depuis" || strings.HasPrefix(date.Preposition, "à partir")
	isOfSentence := date.End <= len(clause.Lead) || strings.HasSuffix(clause.Subject, date.Text)
	return isOfSentence && !isStart && date.Precision != grammar.CenturyPrecision && (statePattern.MatchString(clause.GetPredicate()) || isImperfect(clause.Verb) ||
		date.Preposition == "vers" && indefiniteOpeningPattern.MatchString(clause.Subject))
}

// nextYearPattern matches a second date that shares the preposition of the first.
var nextYearPattern = regexp.MustCompile(`^(?: et| ou|,) (?:en )?\d{3}`)

// isAboutNotion reports whether the subject of current is a term to learn.
func (reader *extractor) isAboutNotion(current statement) bool {
	subject, _ := reader.findLeadingMention(current.clause.Subject)
	return subject.isNotion()
}

func newDateGap(blankedText string, date grammar.Date) Fact {
	sentence := grammar.FormatSentence(blankedText)
	return Fact{
		Kind: Event, Date: date, Answer: date.Text, GapSentence: sentence, Priority: HighPriority,
		Question: CompletionVerb + " avec la date : " + grammar.Quote(sentence),
	}
}

// findAskableDate returns the first date of current, unless it is a story's, an example's or a mere setting.
func (reader *extractor) findAskableDate(current statement) (grammar.Date, bool) {
	// In literature, a later year is that of a story.
	const maxLiteraryYear = 2030
	dates := grammar.FindDates(current.text)
	dates = slices.DeleteFunc(dates, func(date grammar.Date) bool { return isInsideAside(current.text[:date.Start+1]) })
	if len(dates) == 0 {
		return grammar.Date{}, false
	}
	date := dates[0]
	isSetting := date.Precision == grammar.CenturyPrecision && !slices.ContainsFunc(current.mentions, mention.isNotion)
	return date, !isSetting && (!reader.isArgued || date.Year <= maxLiteraryYear) && (!reader.isQuantitative || date.Preposition == "en")
}

// statePattern matches a predicate that describes a lasting state, which no single date answers.
var statePattern = regexp.MustCompile(`^(?:ne |n'|(?:est|sont|était|étaient) (?:un|une|des|le|la|les|l'|en|très|plus|encore|déjà|souvent)\b|(?:a|ont|avait|compte|comptent|reste|restent|vit|vivent|possède|représente|représentent) (?:un|une|des|le|la|les|l'|plus|près|environ|\d))`)

// durativeVerbPattern matches a predicate whose start and end are worth asking for.
var durativeVerbPattern = regexp.MustCompile(`^(?:dure|règne|se déroule|a lieu|ont lieu|dirige|gouverne|occupe|oppose|mène|préside|ravage|est (?:président|roi|au pouvoir))`)

// nounOfTimePattern matches words that make one phrase with the date after them: "à la fin du".
var nounOfTimePattern = regexp.MustCompile(`(?:^| )(?:fin|début|milieu|moitié|nuit|jusqu'|avant|après|et|du|de|dès|s'étend|va|[IVX]+e) ?$`)

// otherEventPattern matches a complement that names a second event, which the date after it may belong to.
var otherEventPattern = regexp.MustCompile(`(?:^| )(?:après|avant|depuis|grâce à|à la suite d|lors d|jusqu'à)`)

// announcementPattern matches a complement that only announces what its colon names: "un accord : la convention…".
var announcementPattern = regexp.MustCompile(`(?:^| )une? \pL+ : `)

// removeDate returns the main clause without date, provided that date belongs to the main verb.
func removeDate(current statement, date grammar.Date) (grammar.Clause, bool) {
	// A longer clause reads better unchanged, with a blank.
	const maxQuestionWordCount = 18
	clause := current.clause
	isUnfitRange := date.Precision == grammar.RangePrecision && !durativeVerbPattern.MatchString(clause.GetPredicate())
	if !current.hasClause || clause.HasPronounSubject() || isUnfitRange || indefiniteSubjectPattern.MatchString(clause.Subject) ||
		strings.HasPrefix(clause.Subject, "un") || grammar.GetFirstToken(clause.Subject).IsNumber() || statePattern.MatchString(clause.GetPredicate()) &&
		!strings.HasPrefix(date.Preposition, "depuis") {
		return clause, false
	}
	// An imperfect describes, and a clause after "que" is the object that a question cannot do without.
	if isImperfect(clause.Verb) || announcementPattern.MatchString(clause.Complement) ||
		unfinishedRestPattern.MatchString(strings.TrimPrefix(clause.Complement, clause.CutComplement())) {
		return clause, false
	}
	clause.Complement, _, _ = strings.Cut(clause.CutComplement(), " lorsqu")
	if hasSubordinateClause(clause.Complement) || grammar.CountWords(clause.FormatStatement()) > maxQuestionWordCount {
		return clause, false
	}
	complementDates := grammar.FindDates(clause.Complement)
	if leadDate, isDate := grammar.ParseDate(strings.Split(clause.Lead, ", ")[0]); isDate && leadDate.Text == date.Text {
		return clause, len(complementDates) == 0 && isSpecificAction(clause)
	}
	if len(complementDates) != 1 || complementDates[0].Text != date.Text ||
		date.Preposition == "" && !grammar.GetFirstToken(date.Text).IsPreposition() {
		return clause, false
	}
	before, after := clause.Complement[:complementDates[0].Start], clause.Complement[complementDates[0].End:]
	for index, token := range grammar.Tokenize(before) {
		isAuxiliaryComplement := index <= 1 && (clause.HasCopula() || clause.Verb == "a" || clause.Verb == "ont")
		if token.IsSubordinator() && token.Lower != "comme" ||
			grammar.IsParticiple(token) && !isAuxiliaryComplement && token.Text == token.Lower && !eventNouns[token.Lower] {
			return clause, false
		}
	}
	clause.Complement = strings.Join(strings.Fields(strings.Trim(before, ", ")+" "+strings.TrimLeft(after, ", ")), " ")
	isOneOfSeveral := strings.HasPrefix(after, " et ") || strings.HasPrefix(after, " puis ")
	return clause, !isOneOfSeveral && isCompleteClause(clause) && !nounOfTimePattern.MatchString(before) && !otherEventPattern.MatchString(before)
}

// isSpecificAction rejects a clause such as "tout change", which many dates would answer.
func isSpecificAction(clause grammar.Clause) bool {
	const minStemCount = 3
	return len(grammar.ListStems(clause.FormatStatement())) >= minStemCount || namesSomething(clause.Subject)
}

func isImperfect(verb string) bool {
	return strings.HasSuffix(verb, "ait") && !strings.HasSuffix(verb, "fait") || strings.HasSuffix(verb, "aient")
}
