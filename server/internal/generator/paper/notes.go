package paper

import (
	"fmt"

	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/grammar"
)

// writeStyleNotes tells the student what was read in the past tests, and what could not be imitated.
func writeStyleNotes(format examformat.ExamFormat, missingKinds []examformat.Kind) []string {
	const maxListedKindCount = 4
	kinds := format.ListKinds()
	notes := []string{
		describeLayout(format),
		describeScale(format),
		"Ton prof propose " + describeKinds(kinds[:min(len(kinds), maxListedKindCount)]) + ".",
		describeInstructions(format),
	}
	if format.DurationMinutes > 0 {
		notes = append(notes, "Le contrôle dure "+formatDuration(format.DurationMinutes)+".")
	}
	if format.AsksForJustification {
		notes = append(notes, "Ton prof demande de justifier : explique toujours ta réponse.")
	}
	if format.HasBonus {
		notes = append(notes, "Ton prof ajoute parfois un bonus, qui n'est pas repris ici.")
	}
	if len(missingKinds) > 0 {
		notes = append(notes, "Ce chapitre ne permet pas d'écrire "+describeKinds(missingKinds)+" : d'autres questions les remplacent.")
	}
	return notes
}

func describeLayout(format examformat.ExamFormat) string {
	subject := "Le sujet de ton prof"
	if format.PaperCount > 1 {
		subject = fmt.Sprintf("Le plus typique des %d sujets lus", format.PaperCount)
	}
	questions := formatCount(countQuestions(format.Exercises), "question")
	switch format.HeadingWord {
	case "":
		return subject + " compte " + questions + ", sans titre d'exercice."
	case "Partie":
		return subject + " compte " + questions + " en " + formatCount(len(format.Exercises), "partie") + "."
	}
	return subject + " compte " + questions + " en " + formatCount(len(format.Exercises), "exercice") + "."
}

func formatCount(count int, noun string) string {
	if count > 1 {
		noun += "s"
	}
	return fmt.Sprintf("%d %s", count, noun)
}

func describeScale(format examformat.ExamFormat) string {
	total := formatPoints(format.TotalPoints)
	switch {
	case !format.HasPoints:
		return "Aucun barème n'est lisible : ce contrôle blanc est noté sur " + total + "."
	case format.UsesHalfPoints:
		return "Le barème est sur " + total + ", avec des demi-points."
	}
	return "Le barème est sur " + total + "."
}

func describeKinds(kinds []examformat.Kind) string {
	names := make([]string, len(kinds))
	for index, kind := range kinds {
		names[index] = kindDescriptions[kind].plural
	}
	return grammar.JoinList(names)
}

func describeInstructions(format examformat.ExamFormat) string {
	const maxListedVerbCount = 3
	if format.Mood == examformat.NoMood {
		return "Ton prof pose des questions directes plutôt que des consignes."
	}
	var verbs []string
	for _, verb := range format.Verbs[:min(len(format.Verbs), maxListedVerbCount)] {
		verbs = append(verbs, grammar.Quote(format.Mood.Conjugate(verb)))
	}
	return format.Mood.Choose("Ses consignes te tutoient : ", "Ses consignes te vouvoient : ", "Ses consignes sont à l'infinitif : ") + grammar.JoinList(verbs) + "."
}

func formatDuration(minutes int) string {
	const minutesPerHour = 60
	switch {
	case minutes < minutesPerHour:
		return fmt.Sprintf("%d minutes", minutes)
	case minutes%minutesPerHour == 0:
		return formatCount(minutes/minutesPerHour, "heure")
	}
	return fmt.Sprintf("%d h %02d", minutes/minutesPerHour, minutes%minutesPerHour)
}
