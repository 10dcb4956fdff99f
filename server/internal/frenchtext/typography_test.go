package frenchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/frenchtext"
)

func TestTypographyKeepsPunctuationWithItsWord(t *testing.T) {
	assert.Equal(t, "Que signifie «\u00a0foyer\u00a0»\u00a0?", frenchtext.ApplyTypography("Que signifie « foyer » ?"))
}

func TestTypographyCurlsElisions(t *testing.T) {
	assert.Equal(t, "Qu’est-ce que l’ADN. L’État, aujourd’hui", frenchtext.ApplyTypography("Qu'est-ce que l'ADN. L'État, aujourd'hui"))
}

func TestTypographyLeavesPrimesAlone(t *testing.T) {
	const formula = "f'(x) = u'v + uv' et (d') coupe [C'D']"

	assert.Equal(t, formula, frenchtext.ApplyTypography(formula))
}
