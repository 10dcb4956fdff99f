package examformat

import (
	"regexp"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

// Mood is the form in which a teacher writes instructions.
type Mood int

// Moods.
const (
	NoMood Mood = iota
	// TuImperative is "Calcule".
	TuImperative
	// VousImperative is "Calculez".
	VousImperative
	// Infinitive is "Calculer".
	Infinitive
)

// irregularImperatives give the "tu" and "vous" forms that the first group's rule does not.
var irregularImperatives = map[string][2]string{
	"compléter": {"complète", "complétez"}, "définir": {"définis", "définissez"}, "résoudre": {"résous", "résolvez"},
	"décrire": {"décris", "décrivez"}, "écrire": {"écris", "écrivez"}, "réécrire": {"réécris", "réécrivez"},
	"rappeler": {"rappelle", "rappelez"}, "relever": {"relève", "relevez"}, "répondre": {"réponds", "répondez"},
	"choisir": {"choisis", "choisissez"}, "remettre": {"remets", "remettez"}, "traduire": {"traduis", "traduisez"},
	"construire": {"construis", "construisez"}, "réduire": {"réduis", "réduisez"}, "convertir": {"convertis", "convertissez"},
	"dire": {"dis", "dites"}, "interpréter": {"interprète", "interprétez"}, "déduire": {"déduis", "déduisez"},
	"repérer": {"repère", "repérez"}, "mettre": {"mets", "mettez"},
}

// Conjugate returns the instruction verb infinitive in mood, capitalised. NoMood gives the infinitive.
func (mood Mood) Conjugate(infinitive string) string {
	forms, isIrregular := irregularImperatives[infinitive]
	if !isIrregular {
		stem := strings.TrimSuffix(infinitive, "r")
		forms = [2]string{stem, stem + "z"}
	}
	switch mood {
	case TuImperative:
		return grammar.Capitalize(forms[0])
	case VousImperative:
		return grammar.Capitalize(forms[1])
	}
	return grammar.Capitalize(infinitive)
}

// Choose returns the wording that suits mood.
func (mood Mood) Choose(withTu, withVous, neutral string) string {
	switch mood {
	case TuImperative:
		return withTu
	case VousImperative:
		return withVous
	}
	return neutral
}

// instructionVerbs lists the verbs that open an instruction, by the kind of question that they suggest.
var instructionVerbs = map[Kind]string{
	CourseQuestion: `définir citer donner nommer indiquer rappeler énoncer dater préciser identifier
		relever repérer situer localiser légender traduire conjuguer réécrire écrire répondre dire justifier distinguer
		souligner proposer relier associer mettre`,
	MultipleChoice: "cocher entourer choisir",
	GapFill:        "compléter",
	Ordering:       "remettre classer ranger ordonner",
	Calculation: `calculer résoudre développer factoriser simplifier réduire effectuer déterminer exprimer convertir
		démontrer déduire décomposer vérifier tracer construire dériver trouver`,
	Explanation:   "expliquer décrire présenter caractériser interpréter comparer",
	WrittenAnswer: "rédiger raconter montrer argumenter analyser commenter discuter imaginer résumer",
}

// instruction is a recognised verb form.
type instruction struct {
	infinitive string
	mood       Mood
	kind       Kind
}

var instructionsByForm = indexInstructions()

func indexInstructions() map[string]instruction {
	instructions := map[string]instruction{}
	for kind, infinitives := range instructionVerbs {
		for infinitive := range strings.FieldsSeq(infinitives) {
			for _, mood := range []Mood{TuImperative, VousImperative, Infinitive} {
				instructions[frenchtext.Fold(mood.Conjugate(infinitive))] = instruction{infinitive, mood, kind}
			}
		}
	}
	return instructions
}

// minMisreadVerbLength is the shortest word in which one misread letter is forgiven.
const minMisreadVerbLength = 7

// matchInstruction reads a folded word. The last letter carries the mood, so it must be exact.
func matchInstruction(word string) (instruction, bool) {
	if exact, isFound := instructionsByForm[word]; isFound || len(word) < minMisreadVerbLength {
		return exact, isFound
	}
	bestForm := ""
	for form := range instructionsByForm {
		isNear := len(form) == len(word) && form[len(form)-1] == word[len(word)-1] && frenchtext.ComputeEditDistance(form, word) == 1
		if isNear && (bestForm == "" || form < bestForm) {
			bestForm = form
		}
	}
	return instructionsByForm[bestForm], bestForm != ""
}

var (
	// openingWordPattern captures each word that starts a sentence or a clause of a folded text.
	openingWordPattern = regexp.MustCompile(`(?:^|[.?!:,] |\bpuis |\bet |\ben )([a-z0-9]{3,})`)
	// futurePattern matches "vous montrerez", the instruction of essay subjects.
	futurePattern = regexp.MustCompile(`\bvous ([a-z]+er)ez\b`)
	// nounPattern matches the labels and nouns that are spelt like an imperative.
	nounPattern = regexp.MustCompile(`^(?:date|classe|analyse|resume|legende|releve|repere|enonce|trace|derive) ?(?:[:.]|$|d[eu']s?\b|\d)`)
)

// findInstructions returns the instruction verbs of a folded text, in order.
func findInstructions(folded string) []instruction {
	var instructions []instruction
	for _, match := range openingWordPattern.FindAllStringSubmatchIndex(folded, -1) {
		found, isFound := matchInstruction(folded[match[2]:match[3]])
		// After "et", only a verb that follows another instruction is one.
		isCoordinated := strings.HasSuffix(folded[:match[2]], "et ")
		if isFound && !nounPattern.MatchString(folded[match[2]:]) && (!isCoordinated || len(instructions) > 0) {
			instructions = append(instructions, found)
		}
	}
	for _, match := range futurePattern.FindAllStringSubmatch(folded, -1) {
		if found, isFound := instructionsByForm[match[1]]; isFound {
			found.mood = VousImperative
			instructions = append(instructions, found)
		}
	}
	return instructions
}
