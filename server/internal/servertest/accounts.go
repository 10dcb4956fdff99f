package servertest

import (
	"crypto/rand"
	"strings"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

// Password is the password of every account that a Server creates.
const Password = "correct horse battery"

// ProfileOption changes a profile before it is saved.
type ProfileOption func(profile *model.Profile)

// CreateStudent returns a signed-in student of 4e who lives in Paris.
func (server *Server) CreateStudent(options ...ProfileOption) *Client {
	server.t.Helper()
	setGrade := func(profile *model.Profile) { profile.Grade = new(apitypes.Grade("4e")) }
	return server.createAccount(apitypes.RoleStudent, append([]ProfileOption{setGrade}, options...))
}

// CreateParent returns a signed-in parent.
func (server *Server) CreateParent(options ...ProfileOption) *Client {
	server.t.Helper()
	return server.createAccount(apitypes.RoleParent, options)
}

// CreateModerator returns a signed-in moderator.
func (server *Server) CreateModerator(options ...ProfileOption) *Client {
	server.t.Helper()
	return server.createAccount(apitypes.RoleModerator, options)
}

// NewClient returns a client that sends token, or no token when it is empty.
func (server *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: server}
}

// SignIn returns a client with a new session of profile, as on a second phone.
func (server *Server) SignIn(profile model.Profile) *Client {
	server.t.Helper()
	token, err := server.Auth.StartSession(server.DB, profile)
	require.NoError(server.t, err)
	return &Client{Profile: profile, Token: token, server: server}
}

func (server *Server) createAccount(role apitypes.Role, options []ProfileOption) *Client {
	server.t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), server.Config.BcryptCost)
	require.NoError(server.t, err)

	login := strings.ToLower(rand.Text())
	profile := model.NewProfile(role, login, "Pseudo "+login[:6], "Europe/Paris")
	profile.PasswordHash = string(passwordHash)
	for _, option := range options {
		option(&profile)
	}
	require.NoError(server.t, server.DB.Create(&profile).Error)
	return server.SignIn(profile)
}

// LoadProfile reads the client's profile as it is stored now.
func (client *Client) LoadProfile() model.Profile {
	client.server.t.Helper()
	var profile model.Profile
	require.NoError(client.server.t, client.server.DB.Take(&profile, "id = ?", client.Profile.ID).Error)
	return profile
}
