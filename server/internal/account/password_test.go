package account_test

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/mail"
	"buvard/server/internal/model"
	"buvard/server/internal/servertest"
)

const newPassword = "a brand new password"

var resetCodePattern = regexp.MustCompile(`: (\d{8})\n`)

// flakyMailer fails once, then delivers.
type flakyMailer struct {
	mail.Mailer
	hasFailed atomic.Bool
}

func (mailer *flakyMailer) SendMessage(ctx context.Context, message mail.Message) error {
	if !mailer.hasFailed.Swap(true) {
		return errors.New("451 try again later")
	}
	return mailer.Mailer.SendMessage(ctx, message)
}

func createRecoverableStudent(server *servertest.Server) *servertest.Client {
	return server.CreateStudent(func(profile *model.Profile) {
		profile.Login, profile.RecoveryEmail = "renard", new("parent@family.test")
	})
}

func requestReset(server *servertest.Server, login string) *servertest.Response {
	defer server.WaitForJobs()
	return server.NewClient("").Post("/auth/password-reset", object{"login": login})
}

// requestResetCode returns the code that is mailed for the account of createRecoverableStudent.
func requestResetCode(server *servertest.Server) string {
	requestReset(server, "renard").RequireStatus(http.StatusAccepted)
	messages := server.Mailbox.ListMessages()
	return resetCodePattern.FindStringSubmatch(messages[len(messages)-1].Body)[1]
}

func confirmReset(server *servertest.Server, code string) *servertest.Response {
	return server.NewClient("").Post("/auth/password-reset/confirm", object{"login": "renard", "code": code, "new_password": newPassword})
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	phone := server.CreateStudent()
	tablet := server.SignIn(phone.Profile)

	phone.Post("/me/password", object{"current_password": servertest.Password, "new_password": newPassword}).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusOK)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	logIn(server, phone.Profile.Login, newPassword).RequireStatus(http.StatusOK)
}

func TestWrongPasswordOfASignedInCallerIsNotA401(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	student.Post("/me/password", object{"current_password": "wrong", "new_password": newPassword}).RequireError(http.StatusForbidden, "wrong_password")
	student.Post("/me/deletion", object{"password": "wrong"}).RequireError(http.StatusForbidden, "wrong_password")
	student.Get("/me").RequireStatus(http.StatusOK)
}

func TestMailedCodeResetsThePasswordAndEndsEverySession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := createRecoverableStudent(server)

	reply := servertest.Decode[apitypes.AuthReply](confirmReset(server, " "+requestResetCode(server)), http.StatusOK)

	student.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.NewClient(reply.Token).Get("/me").RequireStatus(http.StatusOK)
	logIn(server, "renard", servertest.Password).RequireStatus(http.StatusUnauthorized)
	logIn(server, "renard", newPassword).RequireStatus(http.StatusOK)
}

func TestResetMailGoesToTheRecoveryAddressElseToTheLogin(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRecoverableStudent(server)
	server.CreateParent(func(profile *model.Profile) { profile.Login = "other@family.test" })

	requestReset(server, "Renard")
	requestReset(server, "other@family.test")

	messages := server.Mailbox.ListMessages()
	require.Len(t, messages, 2)
	assert.Equal(t, "parent@family.test", messages[0].To)
	assert.Equal(t, "other@family.test", messages[1].To)
}

func TestResetRequestRevealsNothingAboutTheLogin(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	requestReset(server, "nobody@family.test").RequireStatus(http.StatusAccepted)
	requestReset(server, server.CreateStudent().Profile.Login).RequireStatus(http.StatusAccepted)

	assert.Empty(t, server.Mailbox.ListMessages())
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRecoverableStudent(server)
	code := requestResetCode(server)

	confirmReset(server, code).RequireStatus(http.StatusOK)
	confirmReset(server, code).RequireError(http.StatusUnprocessableEntity, "reset_code_invalid")
}

func TestResetCodeExpiresAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRecoverableStudent(server)
	code := requestResetCode(server)

	server.Clock.Advance(30 * time.Minute)

	confirmReset(server, code).RequireError(http.StatusUnprocessableEntity, "reset_code_invalid")
}

func TestFiveWrongCodesEndOnlyTheCurrentReset(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createRecoverableStudent(server)
	code := requestResetCode(server)
	for range 5 {
		confirmReset(server, "wrong").RequireError(http.StatusUnprocessableEntity, "reset_code_invalid")
	}

	confirmReset(server, code).RequireError(http.StatusUnprocessableEntity, "reset_code_invalid")
	confirmReset(server, requestResetCode(server)).RequireStatus(http.StatusOK)
}

func TestResetMailsAreLimitedForEachLogin(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for range 5 {
		requestReset(server, "renard").RequireStatus(http.StatusAccepted)
	}

	requestReset(server, "renard").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestResetMailIsRetriedAfterAFailure(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Mailer = &flakyMailer{Mailer: dependencies.Mailer}
	})
	createRecoverableStudent(server)

	confirmReset(server, requestResetCode(server)).RequireStatus(http.StatusOK)
}

func TestResetWithoutAMailServerSaysSo(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Mailer = nil })

	requestReset(server, "renard").RequireError(http.StatusConflict, "mail_unavailable")
}
