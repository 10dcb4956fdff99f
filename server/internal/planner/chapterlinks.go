package planner

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
)

// linkedChapters is the state of the chapters that an edit's items link to.
type linkedChapters struct {
	isDeleted map[uuid.UUID]bool
}

// lockLinkedChapters checks that the owner has, or has deleted, the chapter of each link.
func lockLinkedChapters(e edit.Edit, links ...nullable.Nullable[uuid.UUID]) (linkedChapters, error) {
	var ids, foundIDs []uuid.UUID
	for _, link := range links {
		if id := apitypes.ToPointer(link); id != nil {
			ids = append(ids, *id)
		}
	}
	if len(ids) == 0 {
		return linkedChapters{}, nil
	}
	err := e.Tx.Raw("SELECT id FROM chapters WHERE id IN ? AND owner_id = ? FOR KEY SHARE", ids, e.Owner.ID).Scan(&foundIDs).Error
	if err != nil {
		return linkedChapters{}, fmt.Errorf("lock the linked chapters: %w", err)
	}
	missingIDs := slices.DeleteFunc(ids, func(id uuid.UUID) bool { return slices.Contains(foundIDs, id) })
	if len(missingIDs) == 0 {
		return linkedChapters{}, nil
	}
	isDeleted, err := e.FindDeletedIDs(missingIDs)
	if err != nil {
		return linkedChapters{}, err
	}
	for _, id := range missingIDs {
		if !isDeleted[id] {
			return linkedChapters{}, apierror.NotFound("chapter %s does not exist", id)
		}
	}
	return linkedChapters{isDeleted: isDeleted}, nil
}

// resolveLink makes a link to a deleted chapter null, so that the rest of the edit is not lost.
func (chapters linkedChapters) resolveLink(link nullable.Nullable[uuid.UUID]) nullable.Nullable[uuid.UUID] {
	if id := apitypes.ToPointer(link); id != nil && chapters.isDeleted[*id] {
		return nullable.NewNullNullable[uuid.UUID]()
	}
	return link
}
