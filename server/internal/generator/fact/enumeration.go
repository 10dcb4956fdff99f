package fact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/outline"
)

const (
	minItemCount = 2
	maxItemCount = 8
)

var (
	itemSeparators = grammar.NewWordSet(", ; et")
	// countedNounPattern captures the phrase that announces a list: "trois types de risques".
	countedNounPattern = regexp.MustCompile(`(?:^| )(?:les |ses )?((deux|trois|quatre|cinq|six|sept|huit|[2-8]|plusieurs|différent[e]?s) \pL.*)$`)
	existentialPattern = regexp.MustCompile(`^(?:Il existe|Il y a|On (?:distingue|compte|trouve|peut distinguer|identifie|retient))$`)
	itemCounts         = map[string]int{"deux": 2, "trois": 3, "quatre": 4, "cinq": 5, "six": 6, "sept": 7, "huit": 8, "2": 2, "3": 3, "4": 4, "5": 5, "6": 6, "7": 7, "8": 8}
)

// askForList words the question that introduction, the words before a colon, answers with a list.
func askForList(introduction string) (question string, announcedCount int, isFound bool) {
	introduction = grammar.RemoveAsides(grammar.TrimPunctuation(grammar.RemoveConnectors(introduction)))
	match := countedNounPattern.FindStringSubmatchIndex(introduction)
	if match == nil || !grammar.IsSelfContained(introduction) || strings.Contains(introduction, " ; ") || !grammar.IsWellFormed(introduction) {
		return "", 0, false
	}
	opening, phrase, count := introduction[:match[0]], introduction[match[2]:], introduction[match[4]:match[5]]
	if !strings.Contains(opening, "nomme") && !strings.Contains(opening, "appelle") {
		introduction = strings.Replace(introduction, " les "+phrase, " "+phrase, 1)
	}
	phrase = strings.TrimPrefix(phrase, "plusieurs ")
	which := grammar.Agreement{Gender: grammar.GetAgreement("les " + phrase).Gender, IsPlural: true}
	switch {
	case which.Gender == grammar.UnknownGender && existentialPattern.MatchString(opening):
		question = "Cite les " + phrase + "."
	case existentialPattern.MatchString(opening) && grammar.CountWords(phrase) > 2:
		question = which.Inflect("Quel", "Quelle") + " sont les " + phrase + " ?"
	case existentialPattern.MatchString(opening) || !grammar.HasFiniteVerb(opening):
		return "", 0, false
	case which.Gender == grammar.UnknownGender:
		question = introduction + ". Cite-les."
	default:
		question = introduction + ". " + which.Inflect("Lesquel", "Lesquelle") + " ?"
	}
	const maxPhraseWordCount, maxIntroductionWordCount = 9, 22
	return question, itemCounts[count], grammar.CountWords(introduction) <= maxIntroductionWordCount && grammar.CountWords(phrase) <= maxPhraseWordCount && !strings.Contains(phrase, ",") &&
		grammar.GetToken(grammar.Tokenize(phrase), 1).Lower != "par" && !grammar.HasFiniteVerb(cutAtRelativeClause(phrase))
}

// extractInlineEnumeration reads "Il existe trois types de X : a, b et c".
func (reader *extractor) extractInlineEnumeration(current statement) (Fact, bool) {
	introduction, list, hasColon := grammar.CutAtColon(current.text)
	if !hasColon {
		return Fact{}, false
	}
	question, announcedCount, isFound := askForList(introduction)
	var items []string
	for _, item := range grammar.SplitOutsideNesting(list, itemSeparators) {
		if item != "" {
			items = append(items, item)
		}
	}
	_, isClause := grammar.ParseClause(list)
	found := Fact{Kind: Enumeration, Question: question, Answer: list, Priority: TopPriority}
	return found, isFound && len(items) >= max(minItemCount, announcedCount) && !isClause && !grammar.HasMainVerb(list) && reader.prepareStatement(introduction, statement{}).isSelfContained
}

// aspectListPattern matches the introduction of a list of causes, effects or problems.
var aspectListPattern = regexp.MustCompile(`(?i)\b(?:causes|facteurs|raisons|conséquences|effets|impacts?|avantages|inconvénients|limites|problèmes|défis|enjeux|atouts|s'explique\pL*|entraîne\pL*)\b`)

// extractList reads the list at blockIndex as a whole, then each of its items.
func (reader *extractor) extractList(blockIndex int) []Fact {
	block := reader.section.Blocks[blockIndex]
	introduction := ""
	if blockIndex > 0 {
		if sentences := grammar.SplitSentences(reader.section.Blocks[blockIndex-1].Paragraph); len(sentences) > 0 {
			introduction = sentences[len(sentences)-1]
		}
	}
	reader.isListingAspects = aspectListPattern.MatchString(cmp.Or(introduction, reader.section.Heading))
	defer func() { reader.isListingAspects = false }()
	var itemFacts []Fact
	for _, item := range block.Items {
		// A numbered list holds steps, or the answers to questions that the text leaves out.
		if !block.IsOrdered || strings.HasSuffix(item, ".") && !grammar.IsInfinitive(grammar.GetFirstToken(item)) ||
			strings.Contains(item, " : ") {
			itemFacts = append(itemFacts, reader.extractParagraph(closeSentence(item))...)
		}
	}
	found, isFound := reader.readList(block, introduction, blockIndex == 0 && len(itemFacts) == 0)
	if !isFound {
		return itemFacts
	}
	return append([]Fact{found}, itemFacts...)
}

func (reader *extractor) readList(block outline.Block, introduction string, isUnderHeading bool) (Fact, bool) {
	items := shortenItems(block.Items)
	if len(items) < minItemCount || len(items) > maxItemCount {
		return Fact{}, false
	}
	found := Fact{Kind: Enumeration, Items: items, Answer: "• " + strings.Join(items, "\n• "), Priority: HighPriority}
	found.Source = strings.TrimSpace(introduction + " " + strings.Join(items, " ; "))
	heading := reader.section.Heading
	isImperative := !slices.ContainsFunc(items, func(item string) bool {
		return !startsWithInfinitive(lowerFirstWord(strings.TrimPrefix(item, "Ne pas ")))
	})
	if block.IsOrdered && isImperative && heading != "" && !strings.HasSuffix(heading, "?") {
		found.Kind, found.Term, found.Question = Procedure, heading, heading+" : quelles sont les étapes à suivre ?"
		return found, true
	}
	if question, announcedCount, isFound := askForList(introduction); isFound && strings.HasSuffix(introduction, ":") {
		found.Question = question
		return found, (announcedCount == 0 || announcedCount == len(items)) && reader.prepareStatement(introduction, statement{}).isSelfContained
	}
	label := heading
	if introduction != "" || !isUnderHeading {
		label = grammar.TrimPunctuation(introduction)
	} else if block.IsOrdered || reader.section.IsContinuation || slices.ContainsFunc(items, grammar.HasFiniteVerb) {
		return Fact{}, false
	}
	if introduction != "" && !strings.HasSuffix(introduction, ":") || !reader.isLessonStatement(label) || !grammar.IsSelfContained(label) ||
		reader.isWorkedExample(found.Answer) || strings.Contains(found.Answer, " = ") {
		return Fact{}, false
	}
	var isAsked bool
	found.Question, isAsked = reader.askForItems(label, items)
	return found, isAsked
}

// askForItems words the question that items answer under label, which is a noun phrase or the start of a sentence.
func (reader *extractor) askForItems(label string, items []string) (string, bool) {
	const maxItemWordCount, minOpeningStemCount = 12, 3
	label = grammar.RemoveConnectors(label)
	if !isTerm(label) {
		hasLongItem := slices.ContainsFunc(items, func(item string) bool { return grammar.CountWords(item) > maxItemWordCount })
		// After a complete sentence, which ends with a noun, the items are only examples.
		opening, words := reader.prepareStatement(label, statement{}), strings.Split(label, " ")
		return CompletionVerb + " la liste : " + grammar.Quote(label+" : "+Blank), !hasLongItem && opening.hasClause && opening.hasAnchor() &&
			!grammar.IsNoun(words[len(words)-1]) &&
			!opening.clause.HasPronounSubject() && len(grammar.ListStems(label)) >= minOpeningStemCount && grammar.IsWellFormed(label)
	}
	topic, hasArticle := reader.vocabulary.addArticle(label)
	if !hasArticle || isClassroomLabel(label) || digitPattern.MatchString(label) || judgementPattern.MatchString(label) {
		return "", false
	}
	agreement := grammar.GetAgreement(topic)
	named, _ := reader.findLeadingMention(topic)
	isWholeNotion := named.isNotion() && named.end == len(topic)
	if question, isAsked := askWhich(topic, agreement); isAsked && agreement.IsPlural && !isWholeNotion {
		isPrecise := grammar.CountWords(topic) > 2 || aspectNouns.HasNoun(grammar.GetHeadNoun(topic)) && reader.getHeadingTopic(reader.section.Heading) != ""
		return reader.addContext(question), isPrecise
	}
	return reader.addContext("que faut-il retenir sur " + topic + " ?"), isWholeNotion || reader.isQuantitative
}

// shortenItems keeps the name of each item when the whole list is too long for a card. It returns
// nil for a list of questions.
func shortenItems(items []string) []string {
	const maxListLength = 260
	isTooLong := len(strings.Join(items, "")) > maxListLength
	shortened := make([]string, len(items))
	for index, item := range items {
		if strings.HasSuffix(item, "?") {
			return nil
		}
		if isTooLong {
			name, _, _ := grammar.CutAtColon(grammar.RemoveAsides(item))
			item = relativeTailPattern.ReplaceAllString(name, "")
		}
		shortened[index] = grammar.TrimPunctuation(item)
	}
	return shortened
}

var relativeTailPattern = regexp.MustCompile(`(?:, (?:qui|c'est-à-dire|avec|notamment) |\. | afin d| pour qu).*`)

// closeSentence ends with a stop a list item that the lesson ends with a separator.
func closeSentence(item string) string {
	if trimmed := strings.TrimRight(item, " ,;"); trimmed != item {
		return trimmed + "."
	}
	return item
}
