package fact

import (
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// Theme is a part of the lesson with enough facts to write a paragraph about.
type Theme struct {
	Title string
	// Sentences and Sources hold the Statement and the Source of each fact.
	Sentences []string
	Sources   []string
	Keywords  []string
}

const (
	minThemeSentenceCount = 3
	maxThemeSentenceCount = 5
	maxThemeKeywordCount  = 4
)

// ListThemes groups the facts that are stated in full sentences by their heading.
func (analysis Analysis) ListThemes() []Theme {
	var themes []Theme
	for _, current := range analysis.Facts {
		title := current.Heading
		if title == "" {
			title = analysis.Title
		}
		if title == "" || current.Kind == Translation || current.Statement == "" || len(current.Statement) > maxAnswerLength {
			continue
		}
		if len(themes) == 0 || themes[len(themes)-1].Title != title {
			themes = append(themes, Theme{Title: title})
		}
		themes[len(themes)-1].addFact(current)
	}
	return slices.DeleteFunc(themes, func(theme Theme) bool { return len(theme.Sentences) < minThemeSentenceCount })
}

func (theme *Theme) addFact(current Fact) {
	if !slices.Contains(theme.Sources, current.Source) {
		if len(theme.Sentences) == maxThemeSentenceCount {
			return
		}
		theme.Sentences, theme.Sources = append(theme.Sentences, current.Statement), append(theme.Sources, current.Source)
	}
	_, term := grammar.SplitArticle(current.Term)
	keyword := map[Kind]string{Definition: term, Actor: current.Person.Name, Thesis: current.Person.Name}[current.Kind]
	if current.Kind == Gap && current.Priority > ReservePriority {
		keyword = term
	}
	if keyword != "" && len(theme.Keywords) < maxThemeKeywordCount &&
		!grammar.Mentions(theme.Title+" "+strings.Join(theme.Keywords, " "), keyword) {
		theme.Keywords = append(theme.Keywords, keyword)
	}
}

// FormatKeywordHint returns a sentence, with its leading space, that starts with verb and lists
// the keywords. It returns "" when there are fewer than two.
func (theme Theme) FormatKeywordHint(verb string) string {
	if len(theme.Keywords) < 2 {
		return ""
	}
	return " " + verb + " les mots suivants : " + strings.Join(theme.Keywords, ", ") + "."
}
