package addressimport

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/encoding/korean"
)

const progressLineInterval = 250_000

// stagingTable is a temporary table that one kind of file is copied into.
type stagingTable struct {
	name    string
	columns []string
}

var (
	buildingTable = stagingTable{"staged_buildings", []string{
		"street_index", "township_code", "road_code", "level", "main_number", "sub_number", "building_id",
		"is_entrance", "lat", "lng",
	}}
	lotTable = stagingTable{"staged_lots", []string{
		"street_index", "township_code", "road_code", "level", "main_number", "sub_number", "building_id",
		"is_mountain", "lot_main_number", "lot_sub_number",
	}}
)

const createStagingTablesSQL = `
	SET LOCAL work_mem = '32MB';
	CREATE TEMPORARY TABLE staged_buildings (
		street_index integer, township_code bigint, road_code bigint, level integer,
		main_number integer, sub_number integer, building_id text,
		is_entrance boolean, lat double precision, lng double precision
	);
	CREATE TEMPORARY TABLE staged_lots (
		street_index integer, township_code bigint, road_code bigint, level integer,
		main_number integer, sub_number integer, building_id text,
		is_mountain boolean, lot_main_number integer, lot_sub_number integer
	)`

// lineConverter returns the values of a staging row, or nil to skip the line.
type lineConverter func(line string) ([]any, error)

// stager streams the files into PostgreSQL, which joins and sorts them on disk. It keeps only the
// street names in memory.
type stager struct {
	tx       pgx.Tx
	progress io.Writer

	streets       []streetKey
	streetIndexes map[streetKey]int32
}

func stageFiles(ctx context.Context, tx pgx.Tx, files sourceFiles, progress io.Writer) ([]streetKey, error) {
	if _, err := tx.Exec(ctx, createStagingTablesSQL); err != nil {
		return nil, fmt.Errorf("create staging tables: %w", err)
	}
	s := &stager{tx: tx, progress: progress, streetIndexes: make(map[streetKey]int32)}
	for index := range files.buildingPaths {
		if err := s.copyFile(ctx, files.buildingPaths[index], buildingTable, s.convertBuilding); err != nil {
			return nil, err
		}
		if err := s.copyFile(ctx, files.lotPaths[index], lotTable, s.convertLot); err != nil {
			return nil, err
		}
	}
	_, err := tx.Exec(ctx, `ANALYZE staged_buildings, staged_lots`)
	return s.streets, err
}

func (s *stager) convertBuilding(line string) ([]any, error) {
	parsed, err := parseBuilding(line)
	if err != nil || parsed.isDeleted || parsed.location == nil {
		return nil, err
	}
	return append(s.listKeyValues(parsed.street, parsed.address, parsed.buildingID),
		parsed.isEntrance, parsed.location.Lat, parsed.location.Lng), nil
}

func (s *stager) convertLot(line string) ([]any, error) {
	parsed, err := parseLot(line)
	if err != nil || parsed.isDeleted {
		return nil, err
	}
	return append(s.listKeyValues(parsed.street, parsed.address, parsed.buildingID),
		parsed.isMountain, parsed.mainNumber, parsed.subNumber), nil
}

// listKeyValues returns the values of the columns that both staging tables start with.
func (s *stager) listKeyValues(street streetKey, address roadAddress, buildingID string) []any {
	return []any{
		s.internStreet(street), address.townshipCode, address.roadCode, address.level,
		address.mainNumber, address.subNumber, buildingID,
	}
}

func (s *stager) internStreet(street streetKey) int32 {
	if index, exists := s.streetIndexes[street]; exists {
		return index
	}
	// The names are substrings, which would keep their whole line in memory.
	for _, name := range []*string{&street.name, &street.province, &street.district, &street.township} {
		*name = strings.Clone(*name)
	}
	index := int32(len(s.streets))
	s.streets = append(s.streets, street)
	s.streetIndexes[street] = index
	return index
}

func (s *stager) copyFile(ctx context.Context, path string, table stagingTable, convert lineConverter) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	source := &lineSource{
		fileName: filepath.Base(path),
		scanner:  bufio.NewScanner(korean.EUCKR.NewDecoder().Reader(file)),
		convert:  convert,
		progress: s.progress,
	}
	rowCount, copyErr := s.tx.CopyFrom(ctx, pgx.Identifier{table.name}, table.columns, pgx.CopyFromFunc(source.readRow))

	switch err := errors.Join(copyErr, file.Close()); {
	case source.err != nil:
		return fmt.Errorf("%s:%d: %w", path, source.lineNumber, source.err)
	case err != nil:
		return fmt.Errorf("%s: %w", path, err)
	case rowCount == 0:
		return fmt.Errorf("%s: no usable row; expected current addresses with EPSG:5179 coordinates", path)
	}
	fmt.Fprintf(s.progress, "%s: %d rows read, %d skipped as deleted or without coordinates\n",
		source.fileName, rowCount, source.skippedCount)
	return nil
}

// lineSource feeds COPY from one file.
type lineSource struct {
	fileName string
	scanner  *bufio.Scanner
	convert  lineConverter
	progress io.Writer

	lineNumber   int
	skippedCount int
	// err is kept because CopyFrom returns it only as the text of a SQL error.
	err error
}

// readRow returns nil at the end of the file.
func (l *lineSource) readRow() ([]any, error) {
	for l.lineNumber++; l.scanner.Scan(); l.lineNumber++ {
		if l.lineNumber%progressLineInterval == 0 {
			fmt.Fprintf(l.progress, "%s: line %d\n", l.fileName, l.lineNumber)
		}
		line := l.scanner.Text()
		if strings.TrimSpace(line) == "" {
			continue
		}
		var values []any
		if values, l.err = l.convert(line); values != nil || l.err != nil {
			return values, l.err
		}
		l.skippedCount++
	}
	l.err = l.scanner.Err()
	return nil, l.err
}
