package examformat

import (
	"regexp"
	"slices"
	"strings"
)

var (
	generalAdvicePattern = regexp.MustCompile(`\b(?:soin|copie|orthographe|toutes (?:les|tes|vos) reponses|(?:ton|votre) nom|au stylo|des phrases)\b`)
	subjectPattern       = regexp.MustCompile(`^(?:sujet|dissertation|redaction)\b`)
	// interrogativePattern finds a question whose mark was not recognised.
	interrogativePattern = regexp.MustCompile(`^(?:quel(?:le)?s? |qu'est|qu'appelle|pourquoi |comment |combien |en quoi |(?:en|a|dans) quel)`)
	calculationPattern   = regexp.MustCompile(`\d ?[-+×x*÷/=²] ?[\d(a-z]|[a-z)] ?= ?[-\d(]|\dx\b`)
	quantityPattern      = regexp.MustCompile(`\bcombien\b|\bquel(?:le)? (?:est|sera) (?:l[ea] |l'|s(?:on|a) )(?:prix|aire|volume|longueur|distance|vitesse|masse|probabilite|hauteur|duree|valeur|tension|intensite|pourcentage|perimetre|montant)`)
)

// kindPatterns name a kind outright, in an instruction or in an exercise's title.
var kindPatterns = []struct {
	kind    Kind
	pattern *regexp.Regexp
}{
	{TrueOrFalse, regexp.MustCompile(`\bvraie?s? ?(?:ou|/|-|[□☐○o])? ?(?:faux|fausses?)\b|\bv ?(?:/|ou) ?f\b`)},
	{MultipleChoice, regexp.MustCompile(`\bq\.?c\.?m\b|choix multiples?|(?:la|les) bonnes? reponses?|une seule (?:reponse|proposition)|reponse exacte|` + inlineOptionsPattern.String())},
	{WrittenAnswer, regexp.MustCompile(`developpement construit|paragraphe|redaction|dissertation|\bde lignes\b|\b\d+ lignes|quelques lignes|reponse (?:argumentee|organisee|redigee)|^sujet\b`)},
	{Ordering, regexp.MustCompile(`ordre chronologique|dans l'ordre|\bfrise\b`)},
	{GapFill, regexp.MustCompile(`texte a trous|mots manquants`)},
	{Problem, regexp.MustCompile(`^probleme\b`)},
}

// isPrompt reports whether folded text asks for something.
func isPrompt(text string) bool {
	return strings.Contains(text, "?") || interrogativePattern.MatchString(text) || len(findInstructions(text)) > 0
}

func findNamedKind(text string) (Kind, bool) {
	for _, candidate := range kindPatterns {
		if candidate.pattern.MatchString(text) {
			return candidate.kind, true
		}
	}
	return CourseQuestion, false
}

// classify returns the question that text asks. context is the text that introduces it.
func classify(text, context string) Question {
	var question Question
	instructions := findInstructions(text)
	if index := slices.IndexFunc(instructions, func(found instruction) bool { return found.infinitive != "justifier" }); index >= 0 {
		question = Question{Kind: instructions[index].kind, Verb: instructions[index].infinitive}
	}
	if kind, isNamed := findNamedKind(text); isNamed {
		question.Kind = kind
		return question
	}
	hasNumbers := strings.ContainsAny(context+text, "0123456789")
	isProof := question.Verb == "montrer" && calculationPattern.MatchString(context+" "+text)
	isArithmetic := question.Kind == Ordering && calculationPattern.MatchString(text) || strings.Contains(text, "croissant")
	switch {
	case isProof, isArithmetic, question.Kind == CourseQuestion &&
		(hasNumbers && quantityPattern.MatchString(text) || calculationPattern.MatchString(text) && strings.Contains(text, "=")):
		question.Kind = Calculation
	case question.Kind == Calculation && !hasNumbers && question.Verb != "calculer" && question.Verb != "résoudre" &&
		question.Verb != "factoriser":
		question.Kind = CourseQuestion
	}
	if question.Kind == Calculation && isStory(context+" "+text) {
		question.Kind = Problem
	}
	return question
}

var (
	wordPattern = regexp.MustCompile(`[a-z]{3,}`)
	// abstractPattern matches givens that are a figure or a formula rather than a situation.
	abstractPattern = regexp.MustCompile(`\b(?:soit|on considere|fonction|triangle|expressions?|equations?|suite|fractions?)\b`)
)

func isStory(text string) bool {
	const minStoryWordCount = 12
	return len(wordPattern.FindAllString(text, -1)) >= minStoryWordCount && strings.ContainsAny(text, "0123456789") &&
		!abstractPattern.MatchString(text)
}

// readQuestions tells the questions of an exercise from its givens, options and shared instructions.
func (exercise *exerciseText) readQuestions() Exercise {
	const maxTitleWordCount = 5
	title := exercise.heading.title
	result := Exercise{Points: exercise.points, HasTitle: title != "" && len(strings.Fields(title)) <= maxTitleWordCount}
	// lead is the text that the next items depend on: the title, a shared instruction, givens.
	lead := title
	entries := slices.DeleteFunc(slices.Clone(exercise.entries), isBonus)
	for index := 0; index < len(entries); index++ {
		current := entries[index]
		items := takeSubordinates(entries, index)
		switch {
		case areOptions(current, items, lead):
			result.Questions = append(result.Questions, Question{Kind: MultipleChoice, Points: current.points})
			index += len(items)
		case len(items) > 0 && current.level == proseLevel:
			lead = title + ". " + current.text
		case len(items) > 0:
			result.Questions = append(result.Questions, readItems(items, lead+". "+current.text, current.points)...)
			index += len(items)
		default:
			result.Questions = append(result.Questions, readItems([]entry{current}, lead, 0)...)
		}
	}
	if len(result.Questions) == 0 {
		result.Questions = readItems([]entry{{text: lead}}, "", 0)
	}
	if result.Points == 0 && !slices.ContainsFunc(result.Questions, func(question Question) bool { return question.Points == 0 }) {
		for _, question := range result.Questions {
			result.Points += question.Points
		}
	}
	return result
}

// takeSubordinates returns the run of deeper entries that follows entries[index].
func takeSubordinates(entries []entry, index int) []entry {
	end := index + 1
	for end < len(entries) && entries[end].level > entries[index].level {
		end++
	}
	return entries[index+1 : end]
}

// areOptions reports whether items are the choices of the question stem.
func areOptions(stem entry, items []entry, lead string) bool {
	const minOptionCount = 3
	if len(items) == 0 || slices.ContainsFunc(items, func(item entry) bool {
		return item.level != letterLevel ||
			isPrompt(item.text) || item.points > 0
	}) {
		return false
	}
	if kind, isNamed := findNamedKind(lead + ". " + stem.text); isNamed {
		return kind == MultipleChoice
	}
	instructions := findInstructions(stem.text)
	return len(items) >= minOptionCount && (len(instructions) == 0 || instructions[0].kind == MultipleChoice)
}

// readItems reads sibling items. One that asks nothing itself is an instance of the instruction in
// lead. sharedPoints are those of all the items together.
func readItems(items []entry, lead string, sharedPoints float64) []Question {
	leadKind, isKindNamed := findNamedKind(strings.TrimPrefix(lead, ". "))
	var questions []Question
	for _, item := range items {
		question := classify(item.text, lead)
		_, isOwnKindNamed := findNamedKind(item.text)
		switch {
		case isOwnKindNamed:
		case isKindNamed && leadKind == Problem && isPrompt(item.text), isKindNamed && item.level != proseLevel:
			question.Kind = leadKind
		case isPrompt(item.text):
			if isKindNamed {
				question.Kind = leadKind
			}
		case item.level != proseLevel && isPrompt(lead):
			question = classify(strings.TrimPrefix(lead, ". ")+" "+item.text, "")
		case item.points == 0 || item.level == proseLevel:
			continue
		}
		question.Points = item.points
		if question.Points == 0 {
			question.Points = sharedPoints / float64(len(items))
		}
		questions = append(questions, question)
	}
	return questions
}
