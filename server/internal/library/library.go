// Package library serves the shared revision sheets, with their likes, comments and reports.
package library

import (
	"net/http"
	"time"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/feature"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/ratelimit"
)

var (
	commentRule = ratelimit.Rule{Count: 10, Window: 5 * time.Minute}
	reportRule  = ratelimit.Rule{Count: 30, Window: time.Hour}
	saveRule    = ratelimit.Rule{Count: 120, Window: time.Hour}
)

type handlers struct {
	feature.Environment
	commentLimiter *ratelimit.Limiter
	reportLimiter  *ratelimit.Limiter
	saveLimiter    *ratelimit.Limiter
}

// Mount adds the library's routes, and lets the readers of a sheet see its images.
func Mount(environment feature.Environment, store *media.Store) {
	h := handlers{
		Environment:    environment,
		commentLimiter: environment.Limits.NewLimiter(commentRule),
		reportLimiter:  environment.Limits.NewLimiter(reportRule),
		saveLimiter:    environment.Limits.NewLimiter(saveRule),
	}
	store.AddReadRule(isSheetImageReadable)

	student := h.Auth.RequireRole(apitypes.RoleStudent)
	h.Router.GET("/sheets", h.searchSheets, student)
	h.Router.POST("/sheets", h.createSheet, student)
	h.Router.GET("/sheets/:id", h.getSheet, h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleModerator))
	h.Router.PATCH("/sheets/:id", h.updateSheet, student)
	h.Router.DELETE("/sheets/:id", h.deleteSheet, student)
	h.Router.POST("/sheets/:id/like", h.likeSheet, student)
	h.Router.DELETE("/sheets/:id/like", h.unlikeSheet, student)
	h.Router.POST("/sheets/:id/report", h.reportSheet, student)
	h.Router.GET("/me/sheets", h.listOwnSheets, student)

	h.Router.GET("/comments", h.listComments, student)
	h.Router.POST("/comments", h.createComment, student)
	h.Router.PATCH("/comments/:id", h.updateComment, student)
	h.Router.DELETE("/comments/:id", h.deleteComment, student)
	h.Router.POST("/comments/:id/report", h.reportComment, student)

	h.Router.GET("/me/blocks", h.listBlockedAuthors, student)
	h.Router.PUT("/me/blocks/:id", h.blockAuthor, student)
	h.Router.DELETE("/me/blocks/:id", h.unblockAuthor, student)
}

func checkNotSuspended(author model.Profile) error {
	if author.Suspended {
		return apierror.New(http.StatusForbidden, "account_suspended", "a suspended account may not publish or comment")
	}
	return nil
}

func newIDConflictError() error {
	return apierror.New(http.StatusConflict, "id_conflict", "the id is already in use").WithField("id")
}
