// Package addressimport loads the government's navigation database (내비게이션용DB) into the streets
// table.
package addressimport

import (
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/geocode"
)

// Summary counts what an import stored.
type Summary struct {
	StreetCount  int64
	PointCount   int
	OutlierCount int
}

// ImportDirectory replaces all streets with those of the files in directory and writes progress
// lines to progress. It uses two connections of pool. A failed import changes nothing.
func ImportDirectory(ctx context.Context, pool *pgxpool.Pool, directory string, progress io.Writer) (Summary, error) {
	files, err := findSourceFiles(directory)
	if err != nil {
		return Summary{}, err
	}
	stagingTx, err := pool.Begin(ctx)
	if err != nil {
		return Summary{}, err
	}
	// The staging tables are never needed afterwards, and a failed rollback closes the connection.
	defer func() { _ = stagingTx.Rollback(ctx) }()

	streetKeys, err := stageFiles(ctx, stagingTx, files, progress)
	if err != nil {
		return Summary{}, err
	}

	fmt.Fprintf(progress, "joining and storing up to %d streets\n", len(streetKeys))
	var summary Summary
	streetCount, err := geocode.NewStore(pool).ReplaceStreets(ctx, assembleStreets(ctx, stagingTx, streetKeys, &summary))
	if err != nil {
		return Summary{}, fmt.Errorf("store streets: %w", err)
	}
	summary.StreetCount = streetCount
	return summary, nil
}
