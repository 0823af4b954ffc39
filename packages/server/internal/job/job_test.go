package job_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"porteira/server/internal/apitest"
	"porteira/server/internal/job"
)

func TestFailingRowDoesNotStopTheOthers(t *testing.T) {
	ids := []uuid.UUID{uuid.New(), uuid.New()}
	errRow := errors.New("row failed")
	var visitedIDs []uuid.UUID

	err := job.ProcessRows(t.Context(), apitest.NewServer(t).DB, ids, func(_ *gorm.DB, id uuid.UUID) error {
		visitedIDs = append(visitedIDs, id)
		return errRow
	})

	assert.ErrorIs(t, err, errRow)
	assert.Equal(t, ids, visitedIDs)
}
