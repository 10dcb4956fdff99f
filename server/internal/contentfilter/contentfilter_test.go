package contentfilter

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInsultIsFoundUnderItsDisguises(t *testing.T) {
	for _, text := range []string{
		"espèce de connard", "ENCULÉS", "t’es con ou quoi", "Ta  gueule !", "s4l0pe", "connnnaaard", "con\u200bnard", "fdp.",
	} {
		assert.True(t, ContainsInsult(text), text)
	}
}

func TestContactDetailsAreFound(t *testing.T) {
	for _, text := range []string{
		"appelle le 06 12 34 56 78", "0612345678", "tel,06.12.34.56.78", "+33 6 12 34 56 78", "+32470123456", "0470 12 34 56",
		"514-555-0199", "lea@exemple.fr", "lea arobase exemple point fr", "https://exemple.test/x", "www.exemple.test",
		"va sur exemple.com", "ajoute mon snap", "insta: lea_b", "suis @lea.b",
	} {
		assert.True(t, ContainsContactDetails(text), text)
	}
}

func TestSchoolTextIsAccepted(t *testing.T) {
	for _, text := range []string{
		"Merci, ta fiche est géniale !", "La technique est réputée unique, et le député la dispute.", "Un pique-nique en salopette",
		"to bite, bit, bitten", "Vivo con mis padres", "Le régime nazi, 1933-1945", "Le Niger et le Monténégro",
		"1914 1918 1939 1945", "c = 299 792 458 m/s", "1/81 = 0,0123456789", "le 01/02/2027 à 10h", "2x+12 = 300 000 000",
		"Fin du chapitre.Merci", "cf. p. 12, ex. 3", "Le débit du fleuve", "Le Pd est un métal",
	} {
		assert.False(t, ContainsInsult(text), text)
		assert.False(t, ContainsContactDetails(text), text)
	}
}

func TestNicknameWithAnInsultOrAContactIsRefused(t *testing.T) {
	for _, nickname := range []string{"GrosConnard", "xX_fdp_Xx", "con", "H1tler", "e.n.c.u.l.e", "Admin", "lea 751234", "snap_lea", "lea@exemple.fr"} {
		assert.False(t, IsNicknameAllowed(nickname), nickname)
	}
}

func TestOrdinaryNicknameIsAllowed(t *testing.T) {
	for _, nickname := range []string{"Constance", "Monique", "Hercule", "Nazim", "Salomé", "Léa2013", "Connor", "Sussex", "Pénélope", "Conan", "Pedro", "🦊 Renard", "李明"} {
		assert.True(t, IsNicknameAllowed(nickname), nickname)
	}
}
