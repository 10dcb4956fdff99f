package fact

import (
	"regexp"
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

// extractEvent asks when the action of a dated sentence takes place.
func (reader *extractor) extractEvent(current statement) (Fact, bool) {
	_, date, isDated := reader.findFirstDate(current)
	clause, isRemoved := removeDate(current, date)
	if !isDated || !isRemoved || date.Precision == grammar.CenturyPrecision && !reader.isAboutNotion(current) {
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

// placeLeadPattern matches an opening such as "En Italie", without which a question may have several answers.
var placeLeadPattern = regexp.MustCompile(`^(?:En|Au|Aux|À) \p{Lu}\p{Ll}[\pL -]+$`)

// extractDateGap leaves out a date that no direct question can ask for.
func (reader *extractor) extractDateGap(current statement) (Fact, bool) {
	text, date, isDated := reader.findFirstDate(current)
	if _, isRemoved := removeDate(current, date); !isDated || isRemoved || date.Precision == grammar.RangePrecision ||
		current.clause.IsNegative() || date.Start == 0 && isImperfect(current.clause.Verb) && !reader.isAboutNotion(current) ||
		rangeOpeningPattern.MatchString(text[:date.Start]) || nextYearPattern.MatchString(text[date.End:]) ||
		date.Precision == grammar.CenturyPrecision && !reader.isAboutNotion(current) || !grammar.IsSentence(text) ||
		strings.HasSuffix(current.clause.Subject, "en "+date.Text) && statePattern.MatchString(current.clause.GetPredicate()) ||
		date.Start == 0 && current.hasClause && (!isSpecificAction(current.clause) ||
			date.Precision == grammar.CenturyPrecision && strings.HasPrefix(current.clause.Subject, "un")) {
		return Fact{}, false
	}
	found := newDateGap(text[:date.End-len(date.Text)]+Blank+text[date.End:], date)
	// Outside history, a date that is not that of the main verb is a detail.
	if !reader.isHistory && date.Start > 0 && !reader.isAboutNotion(current) {
		found.Priority = ReservePriority
	}
	// A state that holds at one date holds at its neighbours too.
	isState := date.End <= len(current.clause.Lead) && statePattern.MatchString(current.clause.GetPredicate())
	return found, !isState || date.Preposition == "depuis" || strings.HasPrefix(date.Preposition, "à partir")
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

// findFirstDate returns the part of a statement that stands alone, and its first date.
func (reader *extractor) findFirstDate(current statement) (text string, date grammar.Date, isFound bool) {
	text = concessionPattern.ReplaceAllString(grammar.RemoveAsides(cutAtClause(current.text)), "")
	if announcementPattern.MatchString(current.text) || strings.HasPrefix(current.text[len(cutAtClause(current.text)):], " : «") {
		text = grammar.RemoveAsides(current.text)
	}
	if current.hasClause && (len(text) > maxGapSentenceLength || !reader.isSelfContainedPart(current, text)) {
		text = formatMainClause(current.clause)
	}
	dates := grammar.FindDates(text)
	// In literature, a later year is that of a story.
	const maxLiteraryYear = 2030
	if len(dates) == 0 || reader.isArgued && dates[0].Year > maxLiteraryYear {
		return "", grammar.Date{}, false
	}
	return text, dates[0], (!reader.isQuantitative || dates[0].Preposition == "en") && reader.isSelfContainedPart(current, text)
}

var concessionPattern = regexp.MustCompile(`, (?:même si|bien que|ce qui) .*`)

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
	return len(grammar.ListStems(clause.FormatStatement())) >= minStemCount || clause.Subject != strings.ToLower(clause.Subject)
}

func isImperfect(verb string) bool {
	return strings.HasSuffix(verb, "ait") && !strings.HasSuffix(verb, "fait") || strings.HasSuffix(verb, "aient")
}
