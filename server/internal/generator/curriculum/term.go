// Package curriculum lists the terms that French secondary-school lessons teach, and finds them in a text.
//
// Each line of a file under terms is one family, "kind: term; term; …", whose terms exclude each
// other. " = " joins the names of one term. A name has its definite article, "*" at its end when
// it is feminine after "l'" or "les", and "~" after its article when it is also an everyday word.
package curriculum

import (
	"embed"
	"fmt"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// Kind is the sort of referent that a Term has.
type Kind string

// Kinds.
const (
	Idea         Kind = "idea"
	Event        Kind = "event"
	Text         Kind = "text"
	Organization Kind = "organization"
	People       Kind = "people"
	Place        Kind = "place"
	Object       Kind = "object"
)

// Term is one name of something that lessons teach. The zero Term is an unlisted phrase.
type Term struct {
	// Core is the name without its article.
	Core      string
	Agreement grammar.Agreement
	Kind      Kind
	// IsEveryday reports a name that lessons also use as an ordinary word: "le marché".
	IsEveryday bool
	// IsOffSubject reports a term that only the lists of other subjects hold.
	IsOffSubject bool

	listName string
	family   *family
	// memberIndex is shared by the synonyms in a family.
	memberIndex int
}

// family holds the main name of each of its members.
type family struct{ members []Term }

// IsListed reports whether term comes from a list.
func (term Term) IsListed() bool { return term.family != nil }

// IsKey reports a term that deserves a card wherever a lesson of its subject explains it.
func (term Term) IsKey() bool { return term.IsListed() && !term.IsEveryday && !term.IsOffSubject }

// IsProperName reports an event, a text or an organization.
func (term Term) IsProperName() bool {
	return term.Kind == Event || term.Kind == Text || term.Kind == Organization
}

// IsSynonymOf reports whether both terms are listed names of one referent.
func (term Term) IsSynonymOf(other Term) bool {
	return term.IsListed() && term.family == other.family && term.memberIndex == other.memberIndex
}

// IsSiblingOf reports whether the terms are distinct members of one family.
func (term Term) IsSiblingOf(other Term) bool {
	return term.IsListed() && term.family == other.family && term.memberIndex != other.memberIndex
}

// ListSiblings returns the other members of the term's family. A single word of another subject has
// none, since the lesson may use it in another sense: "l'élasticité" in economics.
func (term Term) ListSiblings() []Term {
	if !term.IsListed() || term.IsOffSubject && !strings.Contains(term.Core, " ") {
		return nil
	}
	var siblings []Term
	for _, member := range term.family.members {
		if term.IsSiblingOf(member) {
			siblings = append(siblings, member)
		}
	}
	return siblings
}

//go:embed terms/*.txt
var termFiles embed.FS

// readTermList returns every name in the embedded list. It panics on a malformed line, which the tests rule out.
func readTermList(listName string) []Term {
	content, err := termFiles.ReadFile("terms/" + listName + ".txt")
	if err != nil {
		panic(err)
	}
	var terms []Term
	for line := range strings.Lines(string(content)) {
		if line = strings.TrimSpace(line); line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		kind, members, _ := strings.Cut(line, ": ")
		lineFamily := &family{}
		for memberIndex, member := range strings.Split(members, "; ") {
			for nameIndex, name := range strings.Split(member, " = ") {
				term := parseName(name)
				term.Kind, term.listName, term.family, term.memberIndex = Kind(kind), listName, lineFamily, memberIndex
				terms = append(terms, term)
				if nameIndex == 0 {
					lineFamily.members = append(lineFamily.members, term)
				}
			}
		}
	}
	return terms
}

func parseName(name string) Term {
	name, isFeminine := strings.CutSuffix(name, "*")
	for _, article := range []string{"le ", "la ", "les ", "l'"} {
		if rest, hasArticle := strings.CutPrefix(name, article); hasArticle {
			term := Term{Agreement: grammar.Agreement{Gender: grammar.Masculine, IsPlural: article == "les "}}
			term.Core, term.IsEveryday = strings.CutPrefix(rest, "~")
			if isFeminine || article == "la " {
				term.Agreement.Gender = grammar.Feminine
			}
			return term
		}
	}
	panic(fmt.Sprintf("curriculum term %q has no definite article", name))
}
