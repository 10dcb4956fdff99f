package timetable

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestWeekIsReadInEveryNotation(t *testing.T) {
	for text, expected := range map[string]string{
		"(semaine A)": weekA, "Sem. B": weekB, "Q1": weekA, "Q2": weekB, "213 (B)": weekB,
		"semaine paire": weekA, "sem. impaire": weekB, "A : Latin": weekA,
	} {
		week, _ := cutWeek(text)
		assert.Equal(t, expected, week, text)
	}
}

func TestInitialsAndRoomsAreNotWeeks(t *testing.T) {
	for _, text := range []string{"MARTIN A.", "B. Durand", "B204", "Salle A", "Groupe B"} {
		week, _ := cutWeek(text)
		assert.Empty(t, week, text)
	}
}

func TestRoomLeavesOutTheWordSalle(t *testing.T) {
	for text, expected := range map[string]string{"Salle S110": "S110", "Labo 2": "Labo 2", "Gymnase": "Gymnase", "$107": "S107"} {
		assert.Equal(t, expected, parseRoom(text), text)
	}
}

func TestTeacherIsNotARoom(t *testing.T) {
	for _, text := range []string{"LE GALL M.", "Mme Dubois", "S. Martin"} {
		assert.Empty(t, parseRoom(text), text)
	}
}
