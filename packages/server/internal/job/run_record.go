package job

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// jobRun is stored in PostgreSQL, so that any process can report a job that no worker is running.
type jobRun struct {
	Name        string `gorm:"primaryKey"`
	SucceededAt time.Time
}

// RecordSuccess stores the current time as the job's last success.
func RecordSuccess(db *gorm.DB, jobName string) error {
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&jobRun{Name: jobName, SucceededAt: db.NowFunc()}).Error; err != nil {
		return fmt.Errorf("record success of job name=%s: %w", jobName, err)
	}
	return nil
}

// GetLastSuccesses returns the time of each job's last success, by name.
func GetLastSuccesses(db *gorm.DB) (map[string]time.Time, error) {
	var runs []jobRun
	if err := db.Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list job runs: %w", err)
	}
	lastSuccesses := map[string]time.Time{}
	for _, run := range runs {
		lastSuccesses[run.Name] = run.SucceededAt
	}
	return lastSuccesses, nil
}
