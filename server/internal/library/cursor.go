package library

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"buvard/server/internal/apierror"
)

// cursor holds the sort keys of a page's last row. Unlike an offset, it survives new rows.
type cursor struct {
	Likes int32     `json:"l"`
	Time  time.Time `json:"t"`
	ID    uuid.UUID `json:"i"`
}

// decodeCursor returns nil for the first page.
func decodeCursor(text *string) (*cursor, error) {
	if text == nil {
		return nil, nil
	}
	var position cursor
	content, err := base64.RawURLEncoding.DecodeString(*text)
	if err != nil || json.Unmarshal(content, &position) != nil {
		return nil, apierror.Malformed("cursor is not a next_cursor of this API").WithField("cursor")
	}
	return &position, nil
}

// cutPage takes rows read with a limit of pageSize + 1, and returns the page and its next cursor.
func cutPage[Row any](rows []Row, pageSize int, getCursor func(Row) cursor) ([]Row, nullable.Nullable[string], error) {
	if len(rows) <= pageSize {
		return rows, nullable.NewNullNullable[string](), nil
	}
	content, err := json.Marshal(getCursor(rows[pageSize-1]))
	return rows[:pageSize], nullable.NewNullableWithValue(base64.RawURLEncoding.EncodeToString(content)), err
}
