package outline

import (
	"regexp"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

// Rubric is what a label such as "Définition" says of the blocks under it.
type Rubric int

// Rubrics.
const (
	PlainRubric Rubric = iota
	DefinitionRubric
	PropertyRubric
	MethodRubric
	// exampleRubric hides the blocks up to the next empty line.
	exampleRubric
	// ignoredRubric hides the blocks up to the next heading.
	ignoredRubric
)

var rubricPatterns = []struct {
	rubric  Rubric
	pattern *regexp.Regexp
}{
	{DefinitionRubric, regexp.MustCompile(`^(?:definitions?(?: \w+)?|def\.?|vocabulaire(?: \w+)*|lexique|glossaire|(?:notions et )?(?:mots?|notions?)[- ]cles?|notions)$`)},
	{PropertyRubric, regexp.MustCompile(`^(?:proprietes?|theoremes?|regles?|formules?|corollaire|proposition|reciproque)$`)},
	{MethodRubric, regexp.MustCompile(`^(?:methodes?|demarche|protocole)$`)},
	{exampleRubric, regexp.MustCompile(`^(?:(?:contre-)?exemples?|ex\.?|applications?|illustration|sources?|problematiques?|consignes?(?: .*)?|questions?(?: p.*)?|methodologie|` +
		`objectifs?(?: .*)?|competences?(?: .*)?|capacites?(?: .*)?|prerequis|je dois .*|ce que je dois .*|materiel|duree estimee|` +
		`bilan de (?:lecture|sequence|seance)|objets? d'etude|parcours(?: associe)?|notions liees|(?:pour l[ea] |au )?(?:brevet|bac)|pour (?:lundi|mardi|mercredi|jeudi|vendredi|demain)|conseils?(?: pour .*)?|sujets?(?: .*)?|redaction|nom|prenom|classe|professeur|matiere|niveau|voir aussi|reperes du programme|analogie|cartes? mentales?|videos?|liens?|devoirs?|travail a faire|a faire|controle|le sa(?:vais-tu|viez-vous) ?\??|anecdote|title|examples?|idees? recues?(?: .*)?)$`)},
	{ignoredRubric, regexp.MustCompile(`^(?:preuves?|demonstrations?|exercices?(?: .*)?|corrections?|corriges?|sommaire|` +
		`plan(?: d[eu] .*)?|bibliographie|quiz(?: .*)?|entrainement|(?:auto-?)?evaluation|entraine-toi|teste-toi|` +
		`deroule(?:ment)? .*|differenciation .*|modalites .*|references?(?: .*)?|ressources (?:complementaires|pedagogiques))$`)},
	{PlainRubric, regexp.MustCompile(`^(?:remarques?|rappels?|attention|a retenir|a savoir|a noter|nb|bilan|conclusion|introduction|intro|` +
		`resume|en resume|synthese|contexte|important|l'essentiel|trace ecrite|contenu disciplinaire|cours|le cours|transition|notations?|notes|astuce|pour aller plus loin|portrait|biographie|focus|zoom|point \w+|` +
		`(?:dates?|reperes?|personnages?|chiffres?)(?:[- ](?:cles?|chronologiques?|importante?s?|a retenir))?|chronologie)$`)},
}

type rubricLine struct {
	rubric Rubric
	// rest is the text after the label and its colon.
	rest    string
	isFound bool
}

const maxRubricLabelLength = 45

var (
	rubricNumberPattern = regexp.MustCompile(`(?: n°)? ?\d+$`)
	// boxLabelPattern captures a label that a dash or a question mark ends, in place of a colon.
	boxLabelPattern = regexp.MustCompile(`^([\pL' -]{3,25}?) [-?!] `)
	// gluedLabelPattern captures a label that nothing but a capital sets apart from its sentence.
	gluedLabelPattern = regexp.MustCompile(`^(Définition|Propriété|Remarque|Exemple) ((?:Une?|L[ea]s?|On) |L')`)
)

// parseRubric reads a line that is a label alone, or a label, a colon and some text.
func parseRubric(text string) rubricLine {
	label, rest, _ := grammar.CutAtColon(boxLabelPattern.ReplaceAllString(gluedLabelPattern.ReplaceAllString(text, "$1 : $2"), "$1 : "))
	if len(label) > maxRubricLabelLength {
		return rubricLine{}
	}
	label = rubricNumberPattern.ReplaceAllString(frenchtext.Fold(grammar.TrimPunctuation(grammar.RemoveAsides(label))), "")
	for _, candidate := range rubricPatterns {
		if candidate.pattern.MatchString(label) {
			return rubricLine{rubric: candidate.rubric, rest: rest, isFound: true}
		}
	}
	return rubricLine{}
}
