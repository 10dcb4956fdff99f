package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	// classroomPattern matches instructions, examples and the teacher's remarks about the lesson.
	classroomPattern = regexp.MustCompile(`^(?i)(?:par exemple|exemple|ex ?[.:]|soit |soient |supposons|imagin|voir |cf\b|voici|voilà|` +
		`(?:savoir|être capable|à l'aide|à partir d[ue]s? (?:doc|tableau|texte)|d'après l|en t'aidant|en vous aidant)|` +
		`(?:indiquer|identifier|calculer|expliquer|justifier|compléter|relever|rédiger|décrire|citer|lire|apprendre|réviser) |` +
		`(?:indique|identifie|calcule|explique|justifie|complète|relève|rédige|décris|cite|lis|apprends|révise|observe|regarde) |` +
		`\pL+ons\b(?:-| l| d| u| m| qu|,)|\pL{3,}ez[ ,-])`)
	// metaPatterns match, in lower case, a remark about the class, the page or a document. Apart, they are searched faster than as one.
	metaPatterns = compilePatterns(
		` en classe`, `nous (?:allons|verrons|avons (?:vu|étudié|lu|rencontré|classé|travaillé)|étudierons|reparlerons|intéresse)`,
		` (?:l'|qu')?on (?:va|verra|voit (?:que|sur|ici|d.abord)|étudie|introduit|plonge)`, ` (?:ce|le|du|au|prochain) (?:chapitre|programme de)\b`,
		` (?:ce|notre|prochain) cours\b`, ` (?:cette|la prochaine) leçon`, ` (?:la|cette) (?:page|séance|séquence|vidéo)`, ` (?:cet |l')extrait`,
		` le document`, `paragraphe`, `voir (?:le )?dossier`, ` lot [a-d]\b`, `pour le brevet`, `à connaître`, `faut retenir`, `notre (?:lecture|étude)`, `fais (?:bien )?attention`,
		` (?:la carte|le graphique|le tableau|le schéma|la photographie|l'affiche) (?:\S+ )?(?:montre|présente|représente|illustre)`,
		`(?:dois|devez) (?:savoir|connaître)`, `retenez`, `retiens`, `https?:`, `www\.`,
	)
	referencePattern = regexp.MustCompile(` ?\((?i:voir|cf|doc|document|p|page|pages|fig|figure|carte|manuel|source|schéma|exercice|vidéo|nous en)\b[^()]*\)| ?\[\d+\]`)
	// workedExamplePattern matches a named point or a numbered object, as in "le point A" and "f₁".
	workedExamplePattern = regexp.MustCompile(`(?:point|droite|segment|triangle) [A-Z]{1,3}\b.*\d|\d.*point [A-Z]\b|[a-z][₁₂]\(|= -?[1-9]|\b(?:notre|nos) |«`)
)

func (reader *extractor) isLessonStatement(sentence string) bool {
	sentence = removeReferences(sentence)
	first := grammar.GetFirstToken(sentence)
	isNounInOns := first.IsDeterminer() || strings.HasSuffix(first.Lower, "tions")
	isQuestion := strings.HasSuffix(strings.TrimRight(sentence, "."), "?")
	return !isQuestion && (isNounInOns || !classroomPattern.MatchString(sentence)) &&
		!isMetaRemark(sentence) &&
		!strings.Contains(sentence, "|") && (!reader.isQuantitative || !workedExamplePattern.MatchString(sentence))
}

func removeReferences(text string) string { return referencePattern.ReplaceAllString(text, "") }

func isMetaRemark(sentence string) bool {
	text := " " + strings.ToLower(sentence)
	return slices.ContainsFunc(metaPatterns, func(pattern *regexp.Regexp) bool { return pattern.MatchString(text) })
}

func compilePatterns(expressions ...string) []*regexp.Regexp {
	patterns := make([]*regexp.Regexp, len(expressions))
	for index, expression := range expressions {
		patterns[index] = regexp.MustCompile(expression)
	}
	return patterns
}

// remarkOpeningPattern matches a teacher's remark, in which a notion may still be explained.
var remarkOpeningPattern = regexp.MustCompile(`^(?:Voici|Voilà|\pL+(?:ez|ons)) [^?]*$`)

// extractFromRemark reads only the notions of a remark to the class: "Relevez les modalisateurs, qui…".
func (reader *extractor) extractFromRemark(sentence string) []Fact {
	if reader.isQuantitative || len(sentence) > maxSentenceLength || !remarkOpeningPattern.MatchString(sentence) || isMetaRemark(sentence) {
		return nil
	}
	return reader.listTermUses(reader.prepareStatement(sentence, statement{}))
}
