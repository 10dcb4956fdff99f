package homework

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
)

// minBoilerplateSimilarity lets small grey print be misread by one letter in four.
const minBoilerplateSimilarity = 0.75

// boilerplateLabels are the labels of school software and printed agendas, folded, without spaces.
var boilerplateLabels = strings.Fields("fait nonfait afaire effectue noneffectue jaitermine marquercommefait marquercommeeffectue " +
	"voirlecours voirplus deposermacopie piecejointe piecesjointes contenudeseance contenudescours contenusetressources " +
	"vuechronologique vuehebdomadaire travailafaire cahierdetextes devoirs mesdevoirs agenda accueil toutvoir touteslesmatieres " +
	"emploidutemps viescolaire messagerie notes pronote ecoledirecte semaine")

// noHomeworkExpression matches folded text which says that there is nothing to do.
const noHomeworkExpression = `(rien|(pas de|aucun) (devoirs?|travail))( a faire| en \w+)?\W*$`

var noHomeworkPattern = regexp.MustCompile(`^` + noHomeworkExpression)

// boilerplatePattern matches folded lines that vary: dates of assignment, week numbers, teachers'
// names, attachments, hours, page titles and page numbers.
var boilerplatePattern = regexp.MustCompile(`^\W*(\w )?(` + strings.Join([]string{
	`d\w{2,5} ?le ?\S*\d`,
	`(donne|publie|ajoute|modifie|edite|imprime)e? (le|par)\b`,
	`.{0,22}\[\S{1,3} ?jours?\W*$`,
	`sem(aine|\.)? ?(n\W*)?(\d{1,2}|[ab])\W*$`,
	`(m\.|mme|mlle|mr)\.? [a-z' .-]{2,25}$`,
	`\S+\.(pdf|docx?|odt|pptx?|jpe?g|png|mp[34])\W*$`,
	`\d{1,2} ?(h ?(\d{2})?|:\d{2})(\W+\d{1,2} ?[h:] ?(\d{2})?)?\W*$`,
	`(travail a faire|cahier de textes?|devoirs( de la semaine)?) ?([-–—(]|de la|classe|\d)`,
	`page \d ?(/|sur) ?\d$`,
	`(mon|tues|wednes|thurs|fri|satur|sun)day\W*(lunes|martes|mi|jueves|viernes|sabado|domingo|montag|di|donnerstag|freitag|s[ao]|$)`,
	`(college|lycee) [a-z' -]+$`,
	noHomeworkExpression,
}, "|") + `)`)

// isBoilerplate reports whether a fragment belongs to the page's template and not to an entry.
func isBoilerplate(fragment ocr.Fragment) bool {
	if boilerplatePattern.MatchString(frenchtext.Fold(fragment.Text)) {
		return true
	}
	// A check box or an icon beside a label is read as one or two stray characters.
	words := frenchtext.FoldWords(fragment.Text)
	withoutIcons := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return len(word) <= 2 && word != "le" && word != "de" })
	return isBoilerplateLabel(strings.Join(words, "")) || (!fragment.IsHandwritten && isBoilerplateLabel(strings.Join(withoutIcons, "")))
}

func isBoilerplateLabel(key string) bool {
	return slices.ContainsFunc(boilerplateLabels, func(label string) bool {
		return frenchtext.ComputeSimilarity(key, label) > minBoilerplateSimilarity
	})
}

// removeBoilerplate returns the fragments of a column that may belong to a heading or an entry.
func removeBoilerplate(finder subjectFinder, column []ocr.Fragment) []ocr.Fragment {
	bounds := computeBounds(column)
	var kept []ocr.Fragment
	for _, row := range ocr.GroupRows(column) {
		if isHeaderRow(row) {
			continue
		}
		for index, fragment := range row {
			isApart := index == 0 || fragment.Bounds.Min.X-row[index-1].Bounds.Max.X > bounds.Dx()/5
			isFarRight := 10*(fragment.Bounds.Min.X-bounds.Min.X) > 7*bounds.Dx()
			if isLabel := isApart && isFarRight && isSideNote(finder, fragment); !isLabel && !isBoilerplate(fragment) {
				kept = append(kept, fragment)
			}
		}
	}
	return kept
}

// isSideNote reports whether a fragment at the far right of its column is a short label, such as a
// saint's name or a misread "Non fait".
func isSideNote(finder subjectFinder, fragment ocr.Fragment) bool {
	const maxWordCount = 3
	_, isDate := parseHeading(fragment.Text)
	match, _ := finder.MatchWhole(fragment.Text)
	return len(fragment.Words) <= maxWordCount && !isDate && match.Score < 1 && !startsWithTaskWord(fragment.Text)
}
