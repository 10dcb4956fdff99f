package account_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/account"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/servertest"
)

const day = 24 * time.Hour

type object = servertest.Object

func signUp(server *servertest.Server, overrides object) *servertest.Response {
	body := object{
		"role": "student", "login": "renard", "password": servertest.Password,
		"display_name": "Renard", "grade": "4e", "time_zone": "Europe/Paris",
	}
	maps.Copy(body, overrides)
	return server.NewClient("").Post("/auth/signup", body)
}

func logIn(server *servertest.Server, login, password string, options ...servertest.RequestOption) *servertest.Response {
	return server.NewClient("").Post("/auth/login", object{"login": login, "password": password}, options...)
}

func getProfile(client *servertest.Client) apitypes.Profile {
	return servertest.Decode[apitypes.Profile](client.Get("/me"), http.StatusOK)
}

func forwardFor(address string) servertest.RequestOption {
	return servertest.WithHeader("X-Forwarded-For", address)
}

func TestSignUpSignsTheStudentIn(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	reply := servertest.Decode[apitypes.AuthReply](signUp(server, object{"subjects": []string{"Maths"}}), http.StatusCreated)

	assert.Equal(t, reply.Profile, getProfile(server.NewClient(reply.Token)))
	assert.Equal(t, []string{"Maths"}, reply.Profile.Subjects)
	assert.Equal(t, "18:00", reply.Profile.ReviewTime)
	assert.Equal(t, 1, reply.Profile.Level)
}

func TestOnlyAStudentNeedsAGrade(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	signUp(server, object{"grade": nil}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
	signUp(server, object{"grade": nil, "role": "parent"}).RequireStatus(http.StatusCreated)
}

func TestSignUpRefusalNamesItsField(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, refusal := range []struct{ field, value, code string }{
		{"role", "moderator", "validation_failed"},
		{"login", "deux mots", "login_invalid"},
		{"login", "Renard <renard@family.test>", "login_invalid"},
		{"password", "court", "validation_failed"},
		{"password", strings.Repeat("é", 37), "password_too_long"},
		{"display_name", "Gros connard", "display_name_not_allowed"},
		{"display_name", "06 12 34 56 78", "display_name_not_allowed"},
		{"display_name", " \u200b\u202e ", "validation_failed"},
		{"recovery_email", "maman", "validation_failed"},
		{"time_zone", "Europe/Atlantide", "validation_failed"},
	} {
		body := signUp(server, object{refusal.field: refusal.value}).RequireError(http.StatusUnprocessableEntity, refusal.code)
		assert.Equal(t, &refusal.field, body.Field)
	}
	assert.Zero(t, server.CountRows("profiles", "true"))
}

func TestLoginIgnoresCaseSpacesAndSplitAccents(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	signUp(server, object{"login": "léa.b"}).RequireStatus(http.StatusCreated)

	logIn(server, "Le\u0301a.B ", servertest.Password).RequireStatus(http.StatusOK)
	signUp(server, object{"login": "LÉA.B"}).RequireError(http.StatusConflict, "login_taken")
}

func TestSiblingsMayShareARecoveryAddress(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	signUp(server, object{"login": "aine", "recovery_email": "parent@family.test"}).RequireStatus(http.StatusCreated)
	signUp(server, object{"login": "cadet", "recovery_email": "parent@family.test"}).RequireStatus(http.StatusCreated)
}

func TestWrongPasswordAndUnknownLoginGetTheSameReply(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	wrongPassword := logIn(server, server.CreateStudent().Profile.Login, "wrong password")

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, logIn(server, "nobody", "wrong password").Body)
}

func TestLoginRefusesALongerPasswordWithTheSameFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	password := strings.Repeat("x", 72)
	signUp(server, object{"password": password}).RequireStatus(http.StatusCreated)

	logIn(server, "renard", password+"y").RequireError(http.StatusUnprocessableEntity, "password_too_long")
}

func TestGuessingIsLimitedUntilTimePasses(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	login := server.CreateStudent().Profile.Login
	// No proxy is trusted, so the forwarded addresses count for nothing.
	for index := range 10 {
		logIn(server, login, "wrong password", forwardFor(fmt.Sprintf("198.51.100.%d", index))).RequireStatus(http.StatusUnauthorized)
	}

	limited := logIn(server, login, servertest.Password)
	limited.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "90", limited.Header.Get("Retry-After"))

	server.Clock.Advance(2 * time.Minute)
	logIn(server, login, servertest.Password).RequireStatus(http.StatusOK)
}

func TestGuessesBehindATrustedProxyLockOnlyTheirOwnAddress(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(settings *config.Config, _ *app.Dependencies) {
		// Requests made by httptest come from this range.
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	})
	login := server.CreateStudent().Profile.Login
	for range 10 {
		logIn(server, login, "wrong password", forwardFor("198.51.100.1")).RequireStatus(http.StatusUnauthorized)
	}

	logIn(server, login, servertest.Password, forwardFor("198.51.100.2")).RequireStatus(http.StatusOK)
	logIn(server, login, servertest.Password, forwardFor("198.51.100.1")).RequireStatus(http.StatusTooManyRequests)
}

func TestWholeClassSignsUpAndInFromOneAddress(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for index := range 35 {
		login := fmt.Sprintf("eleve%d", index)
		signUp(server, object{"login": login}).RequireStatus(http.StatusCreated)
		logIn(server, login, "mistyped password").RequireStatus(http.StatusUnauthorized)
		logIn(server, login, servertest.Password).RequireStatus(http.StatusOK)
	}
}

func TestLogoutEndsOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	phone := server.CreateStudent()
	tablet := server.SignIn(phone.Profile)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestOnlyAnIdleSessionExpires(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	used := server.CreateStudent()
	idle := server.SignIn(used.Profile)

	for range 4 {
		server.Clock.Advance(100 * day)
		used.Get("/me").RequireStatus(http.StatusOK)
	}

	idle.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	server.RunCronTask("delete_expired_sessions")
	assert.Equal(t, 1, server.CountRows("auth_sessions", "true"))
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	genuine, _, err := jwt.NewParser().ParseUnverified(server.CreateStudent().Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodHS256: []byte("another secret"), jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType} {
		token, err := jwt.NewWithClaims(method, genuine.Claims).SignedString(key)
		require.NoError(t, err)
		server.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestCreatedModeratorCanSignIn(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	moderator := account.NewModerator{Login: "Staff", DisplayName: "Modérateur", Password: servertest.Password}

	require.NoError(t, account.CreateModerator(server.DB, moderator, server.Config.BcryptCost))

	reply := servertest.Decode[apitypes.AuthReply](logIn(server, "staff", servertest.Password), http.StatusOK)
	assert.Equal(t, apitypes.RoleModerator, reply.Profile.Role)
}
