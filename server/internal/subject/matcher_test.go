package subject_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/subject"
)

func assertNames(t *testing.T, matcher *subject.Matcher, expectedNames map[string]string) {
	t.Helper()
	for text, expected := range expectedNames {
		match, _ := matcher.Match(text)
		assert.Equal(t, expected, match.Name, text)
	}
}

func TestSchoolSoftwareLabelsGiveCanonicalNames(t *testing.T) {
	assertNames(t, subject.NewMatcher(nil), map[string]string{
		"SCIENCES VIE & TERRE": "SVT", "ANGLAIS LV1": "Anglais", "HIST.GEO.GEOPOL.S.P.": "HGGSP",
		"SC.NUMERIQ.TECHNOL.": "SNT", "LCA LATIN": "Latin", "ENS. MORAL & CIVIQUE": "EMC",
	})
}

func TestWholeAliasWinsOverFragment(t *testing.T) {
	assertNames(t, subject.NewMatcher(nil), map[string]string{
		"ED.PHYSIQUE": "EPS", "Histoire des arts": "Histoire des arts", "Soutien maths": "Mathématiques",
	})
}

func TestMisreadSubjectsMatch(t *testing.T) {
	assertNames(t, subject.NewMatcher(nil), map[string]string{
		"MATHEMAT1QUFS": "Mathématiques", "5VT": "SVT", "Anglals": "Anglais",
	})
}

func TestClippedSubjectsMatch(t *testing.T) {
	assertNames(t, subject.NewMatcher(nil), map[string]string{
		"PHYSIQUE-CH": "Physique-Chimie", "EDUC. MUSIC.": "Éducation musicale", "ESPAG…": "Espagnol",
	})
}

func TestTextThatFitsTwoSubjectsScoresLow(t *testing.T) {
	match, _ := subject.NewMatcher(nil).Match("SCIENC")
	assert.Less(t, match.Score, 0.6)
}

func TestStudentSpellingReplacesCanonicalName(t *testing.T) {
	assertNames(t, subject.NewMatcher([]string{"Maths", "Breton"}), map[string]string{
		"MATHEMATIQUES": "Maths", "BRETON LV3": "Breton", "Fr": "Français",
	})
}

func TestStudentSubjectsThatShareACanonicalNameStayApart(t *testing.T) {
	assertNames(t, subject.NewMatcher([]string{"Histoire", "Géographie"}), map[string]string{
		"HISTOIRE": "Histoire", "GEOGRAPHIE": "Géographie",
	})
}

func TestLunchPermanenceAndStudyAreNotLessons(t *testing.T) {
	for _, text := range []string{"Pause déjeuner", "PERMANENCE", "Étude"} {
		match, isKnown := subject.NewMatcher(nil).Match(text)
		assert.True(t, isKnown && !match.IsLesson, text)
	}
}

func TestUnrelatedTextIsNotASubject(t *testing.T) {
	for _, text := range []string{"", "MARCHAL F.", "Salle 12", "LV2", "Exercices"} {
		_, isKnown := subject.NewMatcher(nil).Match(text)
		assert.False(t, isKnown, text)
	}
}

func TestPrefixSplitsSubjectFromTitle(t *testing.T) {
	for line, expected := range map[string][2]string{
		"Hist-géo : p. 12":            {"Histoire-Géographie", "p. 12"},
		"Maths ex 3 p 45":             {"Mathématiques", "ex 3 p 45"},
		"Anglais LV1 - verbes":        {"Anglais", "verbes"},
		"Physique chimie TP à finir":  {"Physique-Chimie", "TP à finir"},
		"Histoire : géo de la France": {"Histoire-Géographie", "géo de la France"},
		"Mathématiques DM":            {"Mathématiques", "DM"},
	} {
		match, rest, _ := subject.NewMatcher(nil).MatchPrefix(line)
		assert.Equal(t, expected, [2]string{match.Name, rest}, line)
	}
}

func TestEverySpellingMatchesItsOwnSubject(t *testing.T) {
	matcher := subject.NewMatcher([]string{"Maths"})
	for _, spelling := range matcher.ListSpellings() {
		match, _ := matcher.MatchWhole(spelling.Text)
		assert.Equal(t, spelling.Match, match, spelling.Text)
	}
}

func TestUnknownSubjectIsKeptAsText(t *testing.T) {
	assert.Equal(t, "Atelier cinéma", subject.FormatUnknown(" ATELIER  CINÉMA :"))
}

func TestOnlyTheStudentSubjectsAreExpected(t *testing.T) {
	for _, spelling := range subject.NewMatcher([]string{"SNT"}).ListSpellings() {
		if spelling.Match.IsLesson {
			assert.Equal(t, spelling.Match.Name == "SNT", spelling.IsExpected, spelling.Text)
		}
	}
}
