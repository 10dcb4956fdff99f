package library

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/frenchtext"
)

const (
	// maxWordBytes is above any real word, and below PostgreSQL's limit on a lexeme.
	maxWordBytes      = 100
	maxQueryWordCount = 12
)

// listWords returns the distinct words of text, without case or accents. They hold only letters and
// digits, so none can be read as a tsquery operator.
func listWords(text string) []string {
	words := slices.DeleteFunc(frenchtext.FoldWords(text), func(word string) bool { return len(word) > maxWordBytes })
	slices.Sort(words)
	return slices.Compact(words)
}

// indexSheet stores the stems of text, which match plurals, and its words, which match prefixes.
func indexSheet(tx *gorm.DB, sheetID uuid.UUID, text string) error {
	words := strings.Join(listWords(text), " ")
	return tx.Exec(`
		INSERT INTO sheet_documents (sheet_id, terms)
		VALUES (?, strip(to_tsvector('french', ?)) || array_to_tsvector(string_to_array(?, ' ')))
		ON CONFLICT (sheet_id) DO UPDATE SET terms = excluded.terms`, sheetID, words, words).Error
}

// buildTextQuery returns a tsquery in which each word matches by stem or by prefix, or "" when text
// has no word. Stop words count only when there is nothing else.
func buildTextQuery(db *gorm.DB, text string) (string, error) {
	words := listWords(text)
	if len(words) == 0 {
		return "", nil
	}
	var query string
	err := db.Raw(`
		SELECT coalesce(
			string_agg('(' || (stem || prefix)::text || ')', ' & ') FILTER (WHERE numnode(stem) > 0),
			string_agg(prefix::text, ' & '))
		FROM unnest(string_to_array(?, ' ')) AS word,
			plainto_tsquery('french', word) AS stem,
			CAST(word || ':*' AS tsquery) AS prefix`,
		strings.Join(words[:min(len(words), maxQueryWordCount)], " ")).Scan(&query).Error
	return query, err
}
