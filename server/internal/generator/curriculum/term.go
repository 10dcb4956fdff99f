// Package curriculum lists the terms that French secondary-school lessons teach, and finds them in a text.
//
// Each line of a file under terms is one family, "kind: term; term; …", whose terms exclude each
// other. " = " joins the names of one term. A name has its definite article, "*" at its end when
// it is feminine after "l'" or "les", and "~" after its article when it is also an everyday word.
// Each line of a file under definitions is "name: reference definition". A name without a line
// has the definition of the first name of its term.
package curriculum

import (
	"cmp"
	"embed"
	"fmt"
	"iter"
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
	// Individual is the kind of one named person, who belongs to no family.
	Individual Kind = "individual"
)

// Term is one name of something that lessons teach. The zero Term is an unlisted phrase.
type Term struct {
	// Core is the name without its article.
	Core      string
	Agreement grammar.Agreement
	Kind      Kind
	// Definition is the reference definition, a noun phrase without an article. Some terms have none.
	Definition string
	// IsEveryday reports a name that lessons also use as an ordinary word: "le marché".
	IsEveryday bool
	// IsOffSubject reports a term that only the lists of other subjects hold.
	IsOffSubject bool
	// IsSecondary reports a term that is not in the list that its lesson draws on most: civics in a history lesson.
	IsSecondary bool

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

// GetReferentKey returns a text that the names of one referent share.
func (term Term) GetReferentKey() string {
	if !term.IsListed() {
		return term.Definition
	}
	return term.listName + " " + term.family.members[term.memberIndex].Core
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

//go:embed terms/*.txt definitions/*.txt
var listFiles embed.FS

func readLines(path string) iter.Seq[string] {
	content, err := listFiles.ReadFile(path)
	if err != nil {
		panic(err) // The files are embedded at build time.
	}
	return strings.SplitSeq(string(content), "\n")
}

// readDefinitions returns the reference definitions of a list, by the name of their term with its article.
func readDefinitions(listName string) map[string]string {
	definitions := map[string]string{}
	for line := range readLines("definitions/" + listName + ".txt") {
		if name, definition, isEntry := strings.Cut(line, ": "); isEntry {
			definitions[name] = definition
		}
	}
	return definitions
}

var markerRemover = strings.NewReplacer("~", "", "*", "")

// readTermList returns every name in the embedded list. It panics on a malformed line, which the tests rule out.
func readTermList(listName string) []Term {
	var terms []Term
	definitions := readDefinitions(listName)
	for line := range readLines("terms/" + listName + ".txt") {
		if line = strings.TrimSpace(line); line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		kind, members, _ := strings.Cut(line, ": ")
		lineFamily := &family{}
		for memberIndex, member := range strings.Split(members, "; ") {
			names := strings.Split(member, " = ")
			for nameIndex, name := range names {
				term := parseName(name)
				term.Definition = cmp.Or(definitions[markerRemover.Replace(name)], definitions[markerRemover.Replace(names[0])])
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
