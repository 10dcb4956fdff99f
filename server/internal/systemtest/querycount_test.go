package systemtest

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm/logger"
)

type statementsKey struct{}

// statementRecorder is a GORM logger that appends each statement to the list in its context, if any.
type statementRecorder struct{ logger.Interface }

func (statementRecorder) Trace(ctx context.Context, _ time.Time, describe func() (string, int64), _ error) {
	if statements, isRecorded := ctx.Value(statementsKey{}).(*[]string); isRecorded {
		statement, _ := describe()
		*statements = append(*statements, statement)
	}
}

// recordStatements returns the SQL that one sample of op runs, with its values in place.
func (server *seededServer) recordStatements(t testing.TB, op operation, arrayLength int) []string {
	var statements []string
	server.sendSample(t, op, arrayLength, func(request *http.Request) {
		*request = *request.WithContext(context.WithValue(request.Context(), statementsKey{}, &statements))
	})
	return statements
}

func TestNoOperationsQueryCountGrowsWithItsRows(t *testing.T) {
	t.Parallel()
	const studentCount = 100
	fewRows := startSeededServer(t, seedSize{
		StudentCount: studentCount, WeekCount: 3, SlotCount: 1, ChapterCount: 1,
		CardsPerChapter: 1, PagesPerChapter: 1, CommentsPerSheet: 1, ChildrenPerParent: 1,
	})
	manyRows := startSeededServer(t, seedSize{
		StudentCount: studentCount, WeekCount: 6, SlotCount: 5, ChapterCount: 3,
		CardsPerChapter: 6, PagesPerChapter: 3, CommentsPerSheet: 3, ChildrenPerParent: 4,
	})

	for _, op := range listOperations(t) {
		baseline, statements := fewRows.recordStatements(t, op, 1), manyRows.recordStatements(t, op, 5)

		assert.LessOrEqual(t, len(statements), len(baseline), op.String())
		assert.True(t, len(op.roles) == 0 || len(baseline) > 0, "%s recorded no statement", op)
	}
}
