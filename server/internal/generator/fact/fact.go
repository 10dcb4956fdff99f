// Package fact finds what a lesson asks a student to remember, and words a question for each fact.
package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// Kind says what a Fact's Term and Answer are.
type Kind int

// Kinds of facts.
const (
	// Definition: Answer is the meaning of Term.
	Definition Kind = iota
	// Note: Answer is what the lesson says under the label Term, without defining it.
	Note
	// Description: Answer is the Term that Question describes without defining it.
	Description
	// Event: Answer is the Date of the event Term.
	Event
	// Actor: Answer is the name of the Person who acts.
	Actor
	// Biography: Answer says who the Person is.
	Biography
	// Thesis: Answer is what the Person claims or is quoted as saying.
	Thesis
	// Cause: Answer is the reason or the aim that Question asks for.
	Cause
	// Relation: Answer completes a verb such as "permet" or "repose sur", which is Term.
	Relation
	// Enumeration: Items are the members of Term.
	Enumeration
	// Procedure: Items are ordered steps.
	Procedure
	// Property: Answer is a condition, a consequence or a formula.
	Property
	// Translation: Answer is Term in the other language.
	Translation
	// Figure: Answer is a quantity left out of a sentence.
	Figure
	// Gap: Answer is the key Phrase left out of a sentence.
	Gap
	// ForeignGap: Answer is a word left out of a sentence in the language taught.
	ForeignGap
	// termUse: Source uses ListedTerm. Analyze turns it into a Definition or a Biography, or drops it.
	termUse
)

// Fact is one statement to remember, with a French question that asks for it and stands alone.
type Fact struct {
	Kind     Kind
	Question string
	Answer   string
	// IndirectQuestion, when set, can follow an instruction verb: "pourquoi le roi fuit Paris".
	IndirectQuestion string
	// Detail is what a card shows under Answer, if anything.
	Detail string
	Term   string
	// Source is the sentence, line or table row of the lesson that states the fact.
	Source string
	// Statement, when set, is Source reworded to stand alone: no connector, and no pronoun for a subject.
	Statement string
	// Heading is the heading above Source.
	Heading string
	// Context, when set, names the topic or the author without which Question is ambiguous: "Chez Kant,".
	Context string
	// Priority ranks facts when a lesson has more than a study set holds.
	Priority Priority

	// Clue is the description that the Question of a Description quotes.
	Clue string
	// GapSentence is set when Question is a sentence to complete. It has a Blank in place of Answer.
	GapSentence string
	Items       []string
	Date        grammar.Date
	Person      grammar.Person
	Phrase      grammar.NounPhrase
	// ListedTerm is the curriculum term that Term names, if any.
	ListedTerm curriculum.Term
	// IsExplained reports a Gap whose sentence is about the missing phrase, and so fits no other.
	IsExplained bool
	// IsReference reports a fact whose Answer is the curriculum's, and not the lesson's.
	IsReference bool
	// isFromProse reports a fact that is cut out of a sentence, unlike an entry or a table row.
	isFromProse bool
	// matchCount is how many words of its term's reference definition a termUse has.
	matchCount int
	// isPartial reports a Definition whose wording only shows that it describes its term.
	isPartial bool
}

// Priority is how much a fact matters. Higher values matter more.
type Priority int

// Priorities.
const (
	// QuizOnlyPriority marks a second question about a sentence that already has a card.
	QuizOnlyPriority Priority = iota
	// ReservePriority marks a fact that is only used when the lesson has too few others.
	ReservePriority
	LowPriority
	MediumPriority
	HighPriority
	TopPriority
)

// CompletionVerb opens the question of every fact that has a GapSentence.
const CompletionVerb = "Complète"

// Blank replaces the answer in a sentence to complete.
const Blank = "_____"

// Analysis is the result of reading a lesson.
type Analysis struct {
	Title string
	// Facts are in the order of the lesson.
	Facts []Fact
	// Notions are the listed terms that the lesson uses, everyday words aside, in order of first occurrence.
	Notions []curriculum.Term
	// People are those whom the lesson names, each once.
	People []grammar.Person
	// Language is the French name of the language taught ("anglais"), or empty.
	Language  string
	WordCount int
	// IsQuantitative reports a subject whose terms each have one precise sense: mathematics, physics, computing.
	IsQuantitative bool

	// chapterLine is the title as a question shows it, which may be empty.
	chapterLine string
	associates  map[[2]string]bool
}

// AreAssociated reports whether a sentence names one person next to the other, so that both may deserve the same credit.
func (analysis Analysis) AreAssociated(left, right grammar.Person) bool {
	return analysis.associates[[2]string{left.Surname, right.Surname}] || analysis.associates[[2]string{right.Surname, left.Surname}]
}

// FilterByKind returns the facts of the given kinds, in the order of the lesson.
func (analysis Analysis) FilterByKind(kinds ...Kind) []Fact {
	var facts []Fact
	for _, current := range analysis.Facts {
		for _, kind := range kinds {
			if current.Kind == kind {
				facts = append(facts, current)
			}
		}
	}
	return facts
}

// AskForAuthor words the question that asks whose idea claim is.
func AskForAuthor(claim string) string {
	return "À qui doit-on l'idée suivante ? " + grammar.Quote(grammar.FormatSentence(claim))
}

// AskForName words the question that asks, with interrogative, what description is about.
func AskForName(interrogative, description string) string {
	return interrogative + " s'agit-il ? " + grammar.Quote(grammar.FormatSentence(description))
}

// FormatCompletion words the instruction to fill the Blank of sentence.
func FormatCompletion(sentence string) string {
	return CompletionVerb + " : " + grammar.Quote(grammar.FormatSentence(sentence))
}

// FormatAnswer returns Answer with the capital and the stop that it needs to be shown alone.
func (current Fact) FormatAnswer() string {
	switch {
	case current.Kind == Translation, current.GapSentence != "", strings.Contains(current.Answer, "\n"):
		return current.Answer
	case current.Kind == Event, current.Kind == Actor, current.Kind == Description, current.Kind == Property && strings.Contains(current.Answer, " = "):
		return grammar.Capitalize(current.Answer)
	}
	return grammar.FormatSentence(current.Answer)
}

// FormatFullAnswer returns the answer to an open question as a student should write it: in a full sentence.
func (current Fact) FormatFullAnswer() string {
	if current.Statement != "" && (current.Kind == Cause || current.Kind == Relation) {
		return current.Statement
	}
	return current.FormatAnswer()
}

// FillGapSentence returns GapSentence with filler in place of its Blank.
func (current Fact) FillGapSentence(filler string) string {
	return strings.Replace(current.GapSentence, Blank, filler, 1)
}

var instructionPattern = regexp.MustCompile(`(?:^|[:.] )(?:Complète|[Cc]ompare|Cite)[ -]`)

// HasInstruction reports whether Question addresses the student with an imperative.
func (current Fact) HasInstruction() bool { return instructionPattern.MatchString(current.Question) }
