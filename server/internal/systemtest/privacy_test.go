package systemtest

import (
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/account"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/servertest"
)

// unexportedTables are the tables that hold something of an account and are rightly not exported.
var unexportedTables = []string{
	"profiles",                         // Exported as "profile", without its secrets.
	"auth_sessions", "password_resets", // Secrets.
	"applied_edits", "row_versions", // Synchronisation state.
	"media_references", "sheet_documents", "river_job", // Derived from exported rows.
	"moderation_decisions", // The staff's record. The student's sheet holds its reason.
}

func (f *fixture) listTables(t *testing.T) []string {
	var tables []string
	require.NoError(t, f.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1").Scan(&tables).Error)
	return tables
}

// listTablesWithTraces returns the tables in which any column of any row holds the owner's login,
// address or nickname, or the id of one of the owner's rows.
func (f *fixture) listTablesWithTraces(t *testing.T) []string {
	profile := f.owner.Profile
	traces := []string{profile.Login, profile.DisplayName, profile.AuthSubject, *profile.RecoveryEmail}
	for _, id := range f.ids {
		traces = append(traces, id)
	}
	return slices.DeleteFunc(f.listTables(t), func(table string) bool {
		return f.CountRows(table, "CAST("+table+" AS text) ~ ?", strings.Join(traces, "|")) == 0
	})
}

func requestDeletion(client *servertest.Client) {
	client.Post("/me/deletion", object{"password": servertest.Password}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) purgeAfter(delay time.Duration) {
	f.Clock.Advance(delay)
	f.RunCronTask(account.CronPurge)
}

func TestFixtureFillsEveryTable(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	emptyTables := slices.DeleteFunc(f.listTables(t), func(table string) bool {
		return strings.HasPrefix(table, "river_") || f.CountRows(table, "true") > 0
	})

	assert.Equal(t, []string{"parent_link_mails"}, emptyTables, "only a mail that waits is in that table")
}

func TestPurgeLeavesNothingOfTheAccountInAnyTableOrFile(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	require.NotEmpty(t, f.listTablesWithTraces(t))
	requestDeletion(f.owner)

	f.purgeAfter(24 * time.Hour)

	assert.Empty(t, f.listTablesWithTraces(t))
	entries, err := os.ReadDir(f.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestPurgeCorrectsLikeCounts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	require.Equal(t, 1, librarytest.GetSheet(f.classmate, f.classmateSheet).Summary.Likes)
	requestDeletion(f.owner)

	f.purgeAfter(24 * time.Hour)

	assert.Zero(t, librarytest.GetSheet(f.classmate, f.classmateSheet).Summary.Likes)
}

func TestPurgeOfAParentLeavesTheStudentsData(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	requestDeletion(f.parent)
	before := exportTables(f.owner)

	f.purgeAfter(24 * time.Hour)

	assert.Zero(t, f.CountRows("profiles", "role = 'parent'"))
	assert.Equal(t, before, exportTables(f.owner))
	f.owner.Get(f.mediaURL).RequireStatus(http.StatusOK)
}

func TestDeletionRequestEndsEverySessionAndTheLoginAtOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	phone := server.CreateStudent()
	tablet := server.SignIn(phone.Profile)

	requestDeletion(phone)

	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	phone.Post("/auth/login", object{"login": phone.Profile.Login, "password": servertest.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestLoginOfADeletedAccountIsFreeAtOnce(t *testing.T) {
	t.Parallel()
	parent := servertest.Start(t).CreateParent()

	requestDeletion(parent)

	parent.Post("/auth/signup", object{
		"role": "parent", "login": parent.Profile.Login, "password": servertest.Password, "display_name": "Papa", "time_zone": "Europe/Paris",
	}).RequireStatus(http.StatusCreated)
}

func TestExportCoversEveryTableThatHoldsSomethingOfTheAccount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	exported := exportTables(f.owner)

	for _, table := range f.listTablesWithTraces(t) {
		assert.Equal(t, !slices.Contains(unexportedTables, table), len(exported[table]) > 0, table)
	}
}

func TestExportHoldsNoSecretAndNothingOfOtherAccounts(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	var excluded []string
	require.NoError(t, f.DB.Raw(`
		SELECT CAST(id AS text) FROM profiles WHERE id <> ?
		UNION SELECT password_hash FROM profiles UNION SELECT auth_subject FROM profiles
		UNION SELECT code FROM parent_links UNION SELECT code_hash FROM password_resets`, f.owner.Profile.ID).Scan(&excluded).Error)

	export := string(f.owner.Get("/me/export").Body)

	require.Contains(t, export, "Thalès")
	for _, value := range excluded {
		assert.NotContains(t, export, value)
	}
}
