package library

import (
	"net/http"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"

	"buvard/server/internal/apierror"
)

const (
	maxBodyLength = 20_000
	maxImageCount = 10
	excerptLength = 160
)

var bodyPolicy = newBodyPolicy()

// quoteRestorer undoes the escaping of quotes, which would make each French apostrophe count as
// five characters. That is safe because the only attribute, src, can hold no quote.
var quoteRestorer = strings.NewReplacer("&#39;", "'", "&#34;", `"`)

// linePrefixes holds the elements that start a line of the plain text.
var linePrefixes = map[string]string{"h2": "\n", "p": "\n", "blockquote": "\n", "br": "", "li": "- "}

// sheetBody is a body that holds only the allowed HTML.
type sheetBody struct {
	html string
	// text has one line for each paragraph, heading and list item.
	text      string
	imageURLs []string
}

func newBodyPolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements("h2", "p", "br", "ul", "ol", "li", "strong", "em", "blockquote")
	policy.AllowAttrs("src").Matching(regexp.MustCompile(`^/media/[0-9a-f-]{36}$`)).OnElements("img")
	return policy
}

func sanitizeBody(untrustedHTML string) (sheetBody, error) {
	body := parseBody(quoteRestorer.Replace(bodyPolicy.Sanitize(untrustedHTML)))
	if utf8.RuneCountInString(body.html) > maxBodyLength || len(body.imageURLs) > maxImageCount {
		return body, apierror.New(http.StatusUnprocessableEntity, "sheet_too_long",
			"body_html may hold %d characters and %d images", maxBodyLength, maxImageCount).WithField("body_html")
	}
	return body, nil
}

func parseBody(sanitizedHTML string) sheetBody {
	body := sheetBody{html: sanitizedHTML}
	var text strings.Builder
	tokenizer := html.NewTokenizer(strings.NewReader(sanitizedHTML))
	for tokenizer.Next() != html.ErrorToken {
		token := tokenizer.Token()
		prefix, isBlock := linePrefixes[token.Data]
		switch {
		case token.Type == html.TextToken:
			text.WriteString(token.Data)
		case token.Data == "img" && len(token.Attr) > 0:
			body.imageURLs = append(body.imageURLs, token.Attr[0].Val)
		case isBlock && token.Type != html.EndTagToken:
			text.WriteString("\n" + prefix)
		}
	}
	body.text = strings.TrimSpace(text.String())
	return body
}

func (body sheetBody) isEmpty() bool {
	return strings.Trim(body.text, "-\n ") == "" && len(body.imageURLs) == 0
}

// formatExcerpt returns the start of the text on one line.
func (body sheetBody) formatExcerpt() string {
	var lines []string
	for line := range strings.Lines(body.text) {
		if words := strings.Fields(strings.TrimPrefix(line, "- ")); len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	excerpt := []rune(strings.ReplaceAll(strings.Join(lines, " · "), ". · ", ". "))
	if len(excerpt) <= excerptLength {
		return string(excerpt)
	}
	return string(excerpt[:excerptLength-1]) + "…"
}
