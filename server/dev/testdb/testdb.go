// Package testdb gives a test its own PostgreSQL database.
package testdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/devdb"
)

// Create returns a migrated database that is dropped after the test. Without PostgreSQL the test
// fails.
func Create(t *testing.T) *devdb.Temporary {
	t.Helper()
	database, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop()) })
	return database
}
