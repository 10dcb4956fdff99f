package account

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
)

var (
	// ownerColumns are the columns that make a row an account's own. The export takes every table
	// that has one, so that a new feature's data is exported without a change here.
	ownerColumns = []string{"owner_id", "author_id", "student_id"}
	// unexportedTables hold secrets or synchronisation state.
	unexportedTables = []string{"applied_edits", "auth_sessions", "password_resets", "row_versions"}
	// unexportedColumns hold secrets or identify another account.
	unexportedColumns = `{blocked_id,code,parent_id}`
)

// dataExport is the contract's DataExport, with each table as PostgreSQL encoded it.
type dataExport struct {
	ExportedAt time.Time                  `json:"exported_at"`
	Profile    apitypes.Profile           `json:"profile"`
	Tables     map[string]json.RawMessage `json:"tables"`
}

type ownedTable struct {
	TableName  string
	ColumnName string
}

func (h handlers) exportData(c echo.Context) error {
	caller := auth.GetCaller(c)
	if err := h.exportLimiter.Allow(caller.ID.String()); err != nil {
		return err
	}
	export := dataExport{ExportedAt: h.Now().UTC(), Profile: convertProfile(caller)}
	err := h.GetDB(c).Transaction(func(tx *gorm.DB) (err error) {
		export.Tables, err = readOwnedRows(tx, caller.ID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, export)
}

func readOwnedRows(tx *gorm.DB, ownerID uuid.UUID) (map[string]json.RawMessage, error) {
	var tables []ownedTable
	err := tx.Raw(`
		SELECT relname AS table_name, attname AS column_name
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE relkind = 'r' AND relnamespace = to_regnamespace(current_schema()) AND attname IN ? AND relname NOT IN ?`,
		ownerColumns, unexportedTables).Scan(&tables).Error
	if err != nil {
		return nil, fmt.Errorf("list the owned tables: %w", err)
	}

	rowsByTable := make(map[string]json.RawMessage, len(tables))
	for _, table := range tables {
		var rows []byte
		err := tx.Raw(`SELECT coalesce(json_agg(to_jsonb(owned) - CAST(? AS text[])), '[]') FROM ? AS owned WHERE ? = ?`,
			unexportedColumns, clause.Table{Name: table.TableName}, clause.Column{Name: table.ColumnName}, ownerID).Row().Scan(&rows)
		if err != nil {
			return nil, fmt.Errorf("export table %s: %w", table.TableName, err)
		}
		rowsByTable[table.TableName] = rows
	}
	return rowsByTable, nil
}
