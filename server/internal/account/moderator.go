package account

import (
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
)

// moderatorTimeZone only matters until the moderator's phone sends its own.
const moderatorTimeZone = "Europe/Paris"

// NewModerator describes a staff account, which sign-up never creates.
type NewModerator struct {
	Login       string
	DisplayName string
	Password    string
}

// CreateModerator saves a staff account. Its login and its password follow the rules of sign-up.
func CreateModerator(db *gorm.DB, moderator NewModerator, bcryptCost int) error {
	displayName, err := normalizeDisplayName(moderator.DisplayName)
	if err != nil {
		return err
	}
	profile := model.NewProfile(apitypes.RoleModerator, normalizeLogin(moderator.Login), displayName, moderatorTimeZone)
	if profile.PasswordHash, err = hashPassword("password", moderator.Password, bcryptCost); err != nil {
		return err
	}
	return insertProfile(db, &profile)
}
