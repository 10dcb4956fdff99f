package parentlink

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// namedLink is a link with its parent's display name, which is nil while the link is open.
type namedLink struct {
	model.ParentLink
	ParentName *string
}

func (h handlers) listLinks(c echo.Context) error {
	links, err := readActiveLinks(h.GetDB(c), auth.GetCaller(c).ID, h.Now())
	if err != nil {
		return err
	}
	reply := apitypes.ParentLinkList{Links: make([]apitypes.ParentLink, len(links))}
	for index, link := range links {
		reply.Links[index] = convertLink(link)
	}
	return c.JSON(http.StatusOK, reply)
}

func (h handlers) createLink(c echo.Context) error {
	studentID, now := auth.GetCaller(c).ID, h.Now()
	if err := h.codeLimiter.Allow(studentID.String()); err != nil {
		return err
	}
	link := model.ParentLink{ID: uuid.New(), StudentID: studentID, ExpiresAt: now.Add(codeLifetime), Status: apitypes.ParentLinkStatusOpen}
	err := h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if _, err := model.LockProfile(tx, studentID); err != nil {
			return err
		}
		active, err := readActiveLinks(tx, studentID, now)
		if err != nil {
			return err
		}
		if len(active) >= maxLinkCount {
			return apierror.LimitReached("parent links", maxLinkCount)
		}
		return insertWithUniqueCode(tx, &link)
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, convertLink(namedLink{ParentLink: link}))
}

func insertWithUniqueCode(tx *gorm.DB, link *model.ParentLink) error {
	for {
		link.Code = generateCode()
		inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(link)
		if inserted.Error != nil || inserted.RowsAffected > 0 {
			return inserted.Error
		}
	}
}

func (h handlers) revokeLink(c echo.Context) error {
	callerID := auth.GetCaller(c).ID
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	revoked := h.GetDB(c).Model(&model.ParentLink{}).
		Where("id = ? AND (student_id = ? OR parent_id = ?)", id, callerID, callerID).
		Update("status", apitypes.ParentLinkStatusRevoked)
	if revoked.Error != nil {
		return revoked.Error
	}
	if revoked.RowsAffected == 0 {
		return apierror.NotFound("parent link %s does not exist", id)
	}
	return c.NoContent(http.StatusNoContent)
}

func (h handlers) redeemLink(c echo.Context) error {
	parentID := auth.GetCaller(c).ID
	body, err := request.BindJSON[apitypes.ParentLinkRedemption](c)
	if err != nil {
		return err
	}
	if err := h.parentRedemptionLimiter.Allow(parentID.String()); err != nil {
		return err
	}
	if err := h.addressRedemptionLimiter.Allow(c.RealIP()); err != nil {
		return err
	}

	var link model.ParentLink
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		link, err = redeemCode(tx, parentID, normalizeCode(body.Code), h.Now())
		return err
	})
	if err != nil {
		return err
	}
	students, err := h.readLinkedStudents(h.GetDB(c), []model.ParentLink{link})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, students[0])
}

// redeemCode locks the open link, so that of two parents with one code only the first finds it open.
// The new link supersedes any that the parent already has with that student.
func redeemCode(tx *gorm.DB, parentID uuid.UUID, code string, now time.Time) (model.ParentLink, error) {
	var link model.ParentLink
	if _, err := model.LockProfile(tx, parentID); err != nil {
		return link, err
	}
	found := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Find(&link, "code = ? AND status = 'open' AND expires_at > ?", code, now)
	if found.Error != nil {
		return link, found.Error
	}
	if found.RowsAffected == 0 {
		return link, errCodeInvalid
	}

	err := tx.Model(&model.ParentLink{}).Where("student_id = ? AND parent_id = ?", link.StudentID, parentID).
		Update("status", apitypes.ParentLinkStatusRevoked).Error
	if err != nil {
		return link, err
	}
	return link, tx.Model(&link).Updates(map[string]any{"parent_id": parentID, "status": apitypes.ParentLinkStatusLinked, "linked_at": now}).Error
}

// readActiveLinks returns a student's linked parents and unexpired codes.
func readActiveLinks(db *gorm.DB, studentID uuid.UUID, now time.Time) ([]namedLink, error) {
	var links []namedLink
	err := db.Raw(`
		SELECT link.*, parent.display_name AS parent_name
		FROM parent_links AS link LEFT JOIN profiles AS parent ON parent.id = link.parent_id
		WHERE student_id = ? AND (status = 'linked' OR (status = 'open' AND expires_at > ?))
		ORDER BY link.created_at, link.id`, studentID, now).Scan(&links).Error
	if err != nil {
		return nil, fmt.Errorf("read parent links: %w", err)
	}
	return links, nil
}

func convertLink(link namedLink) apitypes.ParentLink {
	var code *string
	if link.Status == apitypes.ParentLinkStatusOpen {
		code = &link.Code
	}
	return apitypes.ParentLink{
		ID:         link.ID,
		Status:     link.Status,
		Code:       apitypes.ToNullable(code),
		ExpiresAt:  link.ExpiresAt.UTC(),
		ParentName: apitypes.ToNullable(link.ParentName),
		LinkedAt:   apitypes.ToNullable(link.LinkedAt),
	}
}
