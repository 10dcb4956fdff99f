package quiz

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// contrastSets hold words that exclude each other, so that one of them completes a property.
var contrastSets = [][]string{
	{"croissante", "décroissante", "constante", "périodique"},
	{"positif", "négatif", "nul", "indéfini"},
	{"positive", "négative", "nulle", "indéfinie"},
	{"parallèles", "perpendiculaires", "sécantes", "symétriques"},
	{"rectangle", "isocèle", "équilatéral", "quelconque"},
	{"augmente", "diminue", "ne change pas", "s'annule"},
	{"additionne", "soustrait", "multiplie", "divise"},
	{"opposé", "inverse", "carré", "double"},
	{"acide", "basique", "neutre", "saturée"},
}

// draftContrastQuestion blanks the last word of a property that has ready-made alternatives.
func draftContrastQuestion(current fact.Fact) draft {
	sentence := grammar.RemoveConnectors(current.Source)
	tokens := grammar.Tokenize(sentence)
	for index, token := range slices.Backward(tokens) {
		if previous := grammar.GetToken(tokens, index-1).Lower; previous == "un" || previous == "une" {
			continue // The word is a noun here, which its alternatives are not.
		}
		for _, words := range contrastSets {
			rest := sentence[:token.Start] + fact.Blank + sentence[token.End:]
			if slices.Contains(words, token.Text) && !strings.Contains(rest, " "+token.Text) && grammar.IsSelfContained(sentence) {
				return draft{fact.FormatCompletion(rest), token.Text, words}
			}
		}
	}
	return draft{}
}

var operatorPattern = regexp.MustCompile(` [-+x×÷/*] |[×÷/]`)

// draftFormulaQuestion offers the formula with each other operator in place of its first one.
func draftFormulaQuestion(current fact.Fact) draft {
	name, expression, isFormula := strings.Cut(current.Answer, " = ")
	location := operatorPattern.FindStringIndex(expression)
	if !isFormula || name != current.Term || location == nil || len(current.Answer) > maxMeaningLength {
		return draft{}
	}
	formatWith := func(operator string) string {
		return name + " = " + expression[:location[0]] + " " + operator + " " + expression[location[1]:]
	}
	operator := strings.NewReplacer("x", "×", "*", "×", "/", "÷").Replace(strings.TrimSpace(expression[location[0]:location[1]]))
	return draft{current.Question, formatWith(operator), []string{formatWith("+"), formatWith("-"), formatWith("×"), formatWith("÷")}}
}

// draftStepQuestions asks for the first, the last and the second step of a procedure, among its steps.
func draftStepQuestions(current fact.Fact) []draft {
	steps := current.Items
	return []draft{
		{current.Term + " : quelle est la première étape ?", steps[0], steps},
		{current.Term + " : quelle est la dernière étape ?", steps[len(steps)-1], steps},
		{current.Term + " : quelle est la deuxième étape ?", steps[1], steps},
	}
}
