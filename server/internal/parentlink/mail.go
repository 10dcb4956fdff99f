package parentlink

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/mail"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

const codeMailBody = `Bonjour,

%s vous invite à suivre ses révisions sur Buvard.

Votre code parent : %s

Ouvrez l’application Buvard, choisissez l’espace parent, puis saisissez ce code. Il ne sert qu’une fois et expire le %s.

Pour chaque matière, vous verrez sa moyenne aux quiz, ses révisions terminées et les dates de ses prochains contrôles.

Si ce message ne vous concerne pas, vous pouvez l’ignorer. Votre adresse n’est pas conservée.
`

type codeMailArgs struct {
	MailID uuid.UUID `json:"mail_id"`
}

func (codeMailArgs) Kind() string { return "parent_code_mail" }

func (codeMailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: mail.MaxAttempts}
}

func (h handlers) mailLink(c echo.Context) error {
	studentID := auth.GetCaller(c).ID
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ParentLinkMailRequest](c)
	if err != nil {
		return err
	}
	var link model.ParentLink
	if err := h.GetDB(c).Take(&link, "id = ? AND student_id = ?", id, studentID).Error; err != nil {
		return err
	}
	if !isRedeemable(link, h.Now()) {
		return errCodeInvalid
	}
	if h.mailer == nil {
		return mail.ErrUnavailable
	}
	if err := h.mailLimiter.Allow(studentID.String()); err != nil {
		return err
	}

	pending := model.ParentLinkMail{ID: uuid.New(), LinkID: link.ID, Recipient: body.Email}
	err = h.GetDB(c).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&pending).Error; err != nil {
			return err
		}
		return h.Jobs.Enqueue(tx, codeMailArgs{MailID: pending.ID})
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusAccepted)
}

// sendCodeMail sends nothing for a code that has stopped working since the request.
func (h handlers) sendCodeMail(ctx context.Context, job *river.Job[codeMailArgs]) error {
	db := h.DB.WithContext(ctx)
	var pending model.ParentLinkMail
	if found := db.Find(&pending, "id = ?", job.Args.MailID); found.Error != nil || found.RowsAffected == 0 {
		return found.Error
	}
	var link model.ParentLink
	if err := db.Take(&link, "id = ?", pending.LinkID).Error; err != nil {
		return err
	}
	var student model.Profile
	if err := db.Take(&student, "id = ?", link.StudentID).Error; err != nil {
		return err
	}

	if h.mailer != nil && isRedeemable(link, h.Now()) {
		expiry := link.ExpiresAt.In(student.Location()).Format("02/01/2006 à 15:04")
		err := h.mailer.SendMessage(ctx, mail.Message{
			To:      pending.Recipient,
			Subject: "Votre code parent Buvard",
			Body:    fmt.Sprintf(codeMailBody, student.DisplayName, link.Code, expiry),
		})
		if err != nil {
			return fmt.Errorf("send the parent code: %w", err)
		}
	}
	return db.Delete(&pending).Error
}

func isRedeemable(link model.ParentLink, now time.Time) bool {
	return link.Status == apitypes.ParentLinkStatusOpen && link.ExpiresAt.After(now)
}
