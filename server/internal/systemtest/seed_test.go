package systemtest

import (
	"fmt"
	"strings"
	"testing"
	"text/template"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"buvard/server/internal/model"
	"buvard/server/internal/servertest"
)

// studentStride is coprime with each student count, so that successive callers are all distinct and
// share no page of a table.
const studentStride = 389

// seedSize says how many rows a seed has. The counts but the first are for each student.
type seedSize struct {
	StudentCount, WeekCount, SlotCount, ChapterCount int
	// CardsPerChapter is also the number of questions, and three times that of exercises and of attempts.
	CardsPerChapter                                      int
	PagesPerChapter, CommentsPerSheet, ChildrenPerParent int
}

// seedParameters are the fields of testdata/seed.sql.tmpl.
type seedParameters struct {
	seedSize
	Monday, PasswordHash, ExerciseTopic string
}

func buildSchoolYearSize(studentCount int) seedSize {
	return seedSize{
		StudentCount: studentCount, WeekCount: 36, SlotCount: 30, ChapterCount: 5,
		CardsPerChapter: 12, PagesPerChapter: 2, CommentsPerSheet: 4, ChildrenPerParent: 2,
	}
}

// seedDatabase fills a new database. Student N logs in as formatStudentLogin(N).
func seedDatabase(t testing.TB, databaseURL string, size seedSize) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(servertest.Password), bcrypt.MinCost)
	require.NoError(t, err)
	seedTemplate, err := template.ParseFiles("testdata/seed.sql.tmpl")
	require.NoError(t, err)
	var script strings.Builder
	require.NoError(t, seedTemplate.Execute(&script, seedParameters{
		seedSize:      size,
		Monday:        servertest.StartTime.Format(time.DateOnly),
		PasswordHash:  string(passwordHash),
		ExerciseTopic: "fractions",
	}))

	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	for _, statement := range []string{script.String(), "VACUUM ANALYZE"} {
		_, err := connection.Exec(t.Context(), statement)
		require.NoError(t, err)
	}
}

func formatStudentLogin(number int) string { return fmt.Sprint("student", number) }

// seededServer is a server whose seeded students take turns as the caller.
type seededServer struct {
	*servertest.Server
	moderator    *servertest.Client
	studentCount int
	turnCount    int
}

func startSeededServer(t testing.TB, size seedSize) *seededServer {
	server := servertest.Start(t, useFixedReader)
	server.DB.Logger = statementRecorder{server.DB.Logger}
	seedDatabase(t, server.Config.Database.URL, size)
	return &seededServer{Server: server, moderator: server.CreateModerator(), studentCount: size.StudentCount}
}

// selectFixtureIDs has one column for each collection of the contract's paths. It prefers the
// chapter that earlier requests have changed least.
const selectFixtureIDs = `
	WITH chapter AS (SELECT id FROM chapters WHERE owner_id = @owner ORDER BY generation_number, created_at LIMIT 1)
	SELECT (SELECT id FROM chapter) AS chapters,
		(SELECT id FROM chapter_pages WHERE chapter_id = (TABLE chapter) LIMIT 1) AS "chapter-pages",
		(SELECT id FROM flashcards WHERE chapter_id = (TABLE chapter) LIMIT 1) AS flashcards,
		(SELECT id FROM quiz_questions WHERE chapter_id = (TABLE chapter) LIMIT 1) AS "quiz-questions",
		(SELECT id FROM exercises WHERE chapter_id = (TABLE chapter) LIMIT 1) AS exercises,
		(SELECT id FROM predictive_tests WHERE owner_id = @owner AND status = 'ready' LIMIT 1) AS "predictive-tests",
		(SELECT id FROM timetable_slots WHERE owner_id = @owner LIMIT 1) AS slots,
		(SELECT id FROM planner_items WHERE owner_id = @owner AND type = 'test' ORDER BY due_date DESC LIMIT 1) AS items,
		(SELECT id FROM review_sessions WHERE owner_id = @owner AND status = 'missed' LIMIT 1) AS "review-sessions",
		(SELECT id FROM media WHERE owner_id = @owner AND content_type = 'image/jpeg' LIMIT 1) AS media,
		(SELECT id FROM comments WHERE author_id = @owner AND reports = 0 AND NOT hidden LIMIT 1) AS comments,
		(SELECT blocked_id FROM author_blocks WHERE owner_id = @owner LIMIT 1) AS blocks,
		(SELECT id FROM parent_links WHERE student_id = @owner AND status = 'linked' LIMIT 1) AS "parent-links",
		seed_id('published', seed_classmate(@student, 1)) AS sheets,
		seed_id('student', @student) AS accounts`

// takeNextFixture returns a fixture whose owner is the next seeded student. Its sheet is a classmate's.
func (server *seededServer) takeNextFixture(t testing.TB) *fixture {
	student := server.turnCount * studentStride % server.studentCount
	server.turnCount++

	var owner model.Profile
	require.NoError(t, server.DB.Take(&owner, "login = ?", formatStudentLogin(student)).Error)
	ids := object{}
	require.NoError(t, server.DB.Raw(selectFixtureIDs, object{"owner": owner.ID, "student": student}).Scan(&ids).Error)

	f := &fixture{Server: server.Server, owner: server.SignIn(owner), moderator: server.moderator, ids: map[string]string{}}
	for collection, id := range ids {
		f.ids[collection] = fmt.Sprint(id)
	}
	f.mediaURL = "/media/" + f.ids["media"]
	return f
}
