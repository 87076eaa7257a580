package addressimport

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/korean"

	"gotjang/server/internal/api"
)

// Three EPSG:5179 positions. The first two are 18 km apart, and the third is in Jeju.
const (
	jongnoX, jongnoY = "953241.683263", "1954023.466812"
	songpaX, songpaY = "967118", "1942008"
	jejuX, jejuY     = "910000", "1501000"
)

// columns holds the fields of a line by their 1-based column numbers.
type columns map[int]string

func formatLine(columnCount int, layers ...columns) string {
	fields := make([]string, columnCount)
	for _, layer := range layers {
		for column, value := range layer {
			fields[column-1] = value
		}
	}
	return strings.Join(fields, "|") + "\n"
}

// formatBuilding returns the line of 자하문로 94 with overrides.
func formatBuilding(overrides columns) string {
	return formatLine(buildingColumnCount, columns{
		1: "1111010100", 2: "서울특별시", 3: "종로구", 4: "청운동", 5: "111103100012", 6: "자하문로",
		7: "0", 8: "94", 9: "0", 11: "1", 26: jongnoX, 27: jongnoY,
	}, overrides)
}

// formatLot returns the line of a lot of the default building with overrides.
func formatLot(overrides columns) string {
	return formatLine(lotColumnCount, columns{
		1: "1111010100", 2: "서울특별시", 3: "종로구", 4: "청운동", 6: "0", 7: "108", 8: "14",
		9: "111103100012", 10: "0", 11: "94", 12: "0", 13: "0", 19: "1", 20: "1111010100",
	}, overrides)
}

func createJongnoPoint(mainNumber, subNumber int) api.AddressPoint {
	return api.AddressPoint{MainNumber: mainNumber, SubNumber: subNumber, Lat: 37.584415, Lng: 126.970406}
}

func createSongpaPoint(mainNumber, subNumber int) api.AddressPoint {
	return api.AddressPoint{MainNumber: mainNumber, SubNumber: subNumber, Lat: 37.476715, Lng: 127.128106}
}

func writeCP949(t *testing.T, path, text string) {
	t.Helper()
	encoded, err := korean.EUCKR.NewEncoder().String(text)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, []byte(encoded), 0o600))
}

// writeDownload returns a directory with the two files of one region.
func writeDownload(t *testing.T, buildings, lots string) string {
	t.Helper()
	directory := t.TempDir()
	writeCP949(t, filepath.Join(directory, "match_build_seoul.txt"), buildings)
	writeCP949(t, filepath.Join(directory, "match_jibun_seoul.txt"), lots)
	return directory
}
