package datasync

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// Page is the ChangePage of openapi.yaml.
type Page struct {
	Cursor       int64              `json:"cursor"`
	HasMore      bool               `json:"hasMore"`
	IsReset      bool               `json:"isReset"`
	ServerTime   int64              `json:"serverTime"`
	User         api.User           `json:"user"`
	Projects     []model.Project    `json:"projects"`
	Tasks        []model.Task       `json:"tasks"`
	Dependencies []model.Dependency `json:"dependencies"`
	Tags         []model.Tag        `json:"tags"`
	Places       []model.Place      `json:"places"`
	Tombstones   []model.Tombstone  `json:"tombstones"`
}

// tableSummary describes one table's part of the first changes above a cursor.
type tableSummary struct {
	TableName string
	// LastVersion is 0 if the page has no row of the table.
	LastVersion int64
	HasMore     bool
}

// Each branch has its own limit, so that every plan reads at most that many index entries.
const summarizeChangesSQL = `
	WITH changes AS (
		(SELECT 'projects' AS table_name, version FROM projects ` + firstChangesSQL + `)
		UNION ALL (SELECT 'tasks', version FROM tasks ` + firstChangesSQL + `)
		UNION ALL (SELECT 'dependencies', version FROM dependencies ` + firstChangesSQL + `)
		UNION ALL (SELECT 'tags', version FROM tags ` + firstChangesSQL + `)
		UNION ALL (SELECT 'places', version FROM places ` + firstChangesSQL + `)
		UNION ALL (SELECT 'tombstones', version FROM tombstones ` + firstChangesSQL + `)
		ORDER BY version LIMIT @lookahead
	)
	SELECT table_name, coalesce(max(version) FILTER (WHERE is_in_page), 0) AS last_version, NOT bool_and(is_in_page) AS has_more
	FROM (SELECT *, row_number() OVER (ORDER BY version) < @lookahead AS is_in_page FROM changes) AS numbered
	GROUP BY table_name`

const (
	// changesCondition repeats the condition of the version indexes, so that PostgreSQL can use them.
	changesCondition = "owner_id = @owner AND version > @since AND version > 0"
	firstChangesSQL  = "WHERE " + changesCondition + " ORDER BY version LIMIT @lookahead"
)

// snapshotOptions makes a page's queries agree. Under READ COMMITTED, a push between two of them
// would move rows past the cursor unseen.
var snapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// PullChanges returns the first limit records and tombstones whose version is above since.
func (s *Service) PullChanges(ctx context.Context, userID uuid.UUID, since int64, limit int) (*Page, error) {
	page := &Page{
		Projects:     []model.Project{},
		Tasks:        []model.Task{},
		Dependencies: []model.Dependency{},
		Tags:         []model.Tag{},
		Places:       []model.Place{},
		Tombstones:   []model.Tombstone{},
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return page.load(tx, userID, since, limit)
	}, snapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("pull changes since %d for user %s: %w", since, userID, err)
	}
	page.ServerTime = s.clock.Now().UnixMilli()
	return page, nil
}

func (p *Page) load(tx *gorm.DB, userID uuid.UUID, since int64, limit int) error {
	user, err := model.FindUser(tx, userID)
	if err != nil {
		return err
	}
	p.User, p.Cursor, p.IsReset = user.ToAPI(), user.Version, since > user.Version
	if p.IsReset {
		since = 0
	}
	if since == user.Version {
		return nil
	}

	var summaries []tableSummary
	parameters := map[string]any{"owner": userID, "since": since, "lookahead": limit + 1}
	if err := tx.Raw(summarizeChangesSQL, parameters).Find(&summaries).Error; err != nil {
		return err
	}
	var lastVersion int64
	for _, summary := range summaries {
		lastVersion, p.HasMore = max(lastVersion, summary.LastVersion), p.HasMore || summary.HasMore
		query := tx.Where(changesCondition, parameters).Where("version <= ?", summary.LastVersion).Order("version")
		if err := p.loadRows(query, summary.TableName); err != nil {
			return err
		}
	}
	if p.HasMore {
		p.Cursor = lastVersion
	}
	return nil
}

func (p *Page) loadRows(query *gorm.DB, tableName string) (err error) {
	if tableName == "tasks" {
		p.Tasks, err = findTasks(query)
		return err
	}
	return query.Find(map[string]any{
		"projects":     &p.Projects,
		"dependencies": &p.Dependencies,
		"tags":         &p.Tags,
		"places":       &p.Places,
		"tombstones":   &p.Tombstones,
	}[tableName]).Error
}
