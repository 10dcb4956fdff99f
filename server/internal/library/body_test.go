package library

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
	"pgregory.net/rapid"
)

const mediaURL = "/media/0b9e6c1e-6f0a-4f0b-9a55-3f6d1c2b7a10"

func TestAllowedMarkupIsKeptAsWritten(t *testing.T) {
	const source = `<h2>L'essentiel</h2><p>a &lt; b, <strong>"toujours"</strong></p><ul><li>x²</li></ul><img src="` + mediaURL + `">`

	body, err := sanitizeBody(source)

	require.NoError(t, err)
	assert.Equal(t, source, body.html)
}

func TestLinksScriptsAndForeignImagesAreRemoved(t *testing.T) {
	body, err := sanitizeBody(`<p onclick="run()"><a href="https://example.org">lien</a><script>run()</script><img src="https://example.org/a.png"></p>`)

	require.NoError(t, err)
	assert.Equal(t, "<p>lien</p>", body.html)
}

func TestTextHasOneLineForEachBlock(t *testing.T) {
	body := parseBody("<h2>Titre</h2><p>Un <strong>mot</strong>.</p><ul><li>a</li><li>b</li></ul>")

	assert.Equal(t, "Titre\n\nUn mot.\n- a\n- b", body.text)
	assert.Equal(t, "Titre · Un mot. a · b", body.formatExcerpt())
}

func TestNoMixOfMarkupLeavesAForeignTagOrAttribute(t *testing.T) {
	fragments := rapid.SliceOfN(rapid.SampledFrom([]string{
		"<", ">", `"`, "'", "&#34;", "&#39;", "&lt;", " ", "/", "=", "<p", "<img", " src=", mediaURL, " onerror=", "<a href=", "<script>", "<svg", "<!--", "-->", "é",
	}), 0, 30)

	for seed := range 2000 {
		body, _ := sanitizeBody(strings.Join(fragments.Example(seed), ""))
		tokenizer := html.NewTokenizer(strings.NewReader(body.html))
		for tokenizer.Next() != html.ErrorToken {
			if token := tokenizer.Token(); token.Type != html.TextToken {
				require.Contains(t, []string{"p", "img"}, token.Data, body.html)
				require.Subset(t, []html.Attribute{{Key: "src", Val: mediaURL}}, token.Attr, body.html)
			}
		}
	}
}
