package addressimport

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/geocode"
)

func findStreets(t *testing.T, pool *pgxpool.Pool, streetType api.StreetType, name string) []api.Street {
	t.Helper()
	streets, err := geocode.NewStore(pool).FindStreets(t.Context(), api.StreetQuery{Type: streetType, Street: name})
	require.NoError(t, err)
	return streets
}

func importLines(t *testing.T, pool *pgxpool.Pool, buildings, lots string) {
	t.Helper()
	_, err := ImportDirectory(t.Context(), pool, writeDownload(t, buildings, lots), io.Discard)
	require.NoError(t, err)
}

func TestImportedRoadPoints(t *testing.T) {
	pool := testdb.Create(t).Pool
	building := formatBuilding(nil)
	underground := createSongpaPoint(94, 0)
	underground.IsUnderground = true

	for name, testCase := range map[string]struct {
		buildings string
		expected  []api.AddressPoint
	}{
		"entrance is preferred to the center": {
			formatBuilding(columns{24: songpaX, 25: songpaY}),
			[]api.AddressPoint{createJongnoPoint(94, 0)},
		},
		"center replaces a missing entrance": {
			formatBuilding(columns{24: songpaX, 25: songpaY, 26: "0", 27: "0"}),
			[]api.AddressPoint{createSongpaPoint(94, 0)},
		},
		"buildings of one address give the point of the one with an entrance": {
			formatBuilding(columns{11: "2", 24: songpaX, 25: songpaY, 26: "", 27: ""}) + building,
			[]api.AddressPoint{createJongnoPoint(94, 0)},
		},
		"underground address is separate": {
			building + formatBuilding(columns{7: "1", 26: songpaX, 27: songpaY}),
			[]api.AddressPoint{createJongnoPoint(94, 0), underground},
		},
		"building without coordinates is skipped": {
			building + formatBuilding(columns{8: "96", 26: "", 27: ""}),
			[]api.AddressPoint{createJongnoPoint(94, 0)},
		},
		"deleted building is skipped": {
			building + formatBuilding(columns{8: "96", 33: "63"}),
			[]api.AddressPoint{createJongnoPoint(94, 0)},
		},
		"point far from its road is dropped": {
			building + formatBuilding(columns{9: "1"}) + formatBuilding(columns{8: "96", 26: jejuX, 27: jejuY}),
			[]api.AddressPoint{createJongnoPoint(94, 0), createJongnoPoint(94, 1)},
		},
		"CRLF and blank lines are accepted": {
			"\r\n" + strings.ReplaceAll(building, "\n", "\r\n") + "\r\n",
			[]api.AddressPoint{createJongnoPoint(94, 0)},
		},
	} {
		t.Run(name, func(t *testing.T) {
			importLines(t, pool, testCase.buildings, formatLot(nil))

			assert.Equal(t, []api.Street{{Province: "서울특별시", District: "종로구", Street: "자하문로", AddressPoints: testCase.expected}},
				findStreets(t, pool, api.StreetTypeRoad, "자하문로"))
		})
	}
}

func TestImportedLotPoints(t *testing.T) {
	pool := testdb.Create(t).Pool
	twoBuildings := formatBuilding(nil) + formatBuilding(columns{11: "2", 26: songpaX, 27: songpaY})
	mountain := createJongnoPoint(108, 14)
	mountain.IsMountain = true

	for name, testCase := range map[string]struct {
		buildings, lots string
		expected        []api.AddressPoint
	}{
		"lot takes the point of the building that it names": {
			twoBuildings, formatLot(nil) + formatLot(columns{8: "15", 19: "2"}),
			[]api.AddressPoint{createJongnoPoint(108, 14), createSongpaPoint(108, 15)},
		},
		"lot falls back to its road address": {
			formatBuilding(nil), formatLot(columns{19: "9"}),
			[]api.AddressPoint{createJongnoPoint(108, 14)},
		},
		"mountain lot is separate": {
			formatBuilding(nil), formatLot(nil) + formatLot(columns{6: "1"}),
			[]api.AddressPoint{createJongnoPoint(108, 14), mountain},
		},
		"lot without a building is skipped": {
			formatBuilding(nil), formatLot(nil) + formatLot(columns{8: "15", 11: "96"}),
			[]api.AddressPoint{createJongnoPoint(108, 14)},
		},
	} {
		t.Run(name, func(t *testing.T) {
			importLines(t, pool, testCase.buildings, testCase.lots)

			assert.Equal(t, []api.Street{{Province: "서울특별시", District: "종로구", Street: "청운동", AddressPoints: testCase.expected}},
				findStreets(t, pool, api.StreetTypeLot, "청운동"))
		})
	}
}

func TestVillagesOfOneNameStaySeparate(t *testing.T) {
	pool := testdb.Create(t).Pool

	importLines(t, pool, formatBuilding(nil),
		formatLot(columns{3: "", 4: "장군면", 5: "하봉리"})+formatLot(columns{3: "", 4: "금남면", 5: "하봉리"}))

	streets := findStreets(t, pool, api.StreetTypeLot, "하봉리")
	require.Len(t, streets, 2)
	assert.Equal(t, []*string{new("장군면"), new("금남면")}, []*string{streets[0].Township, streets[1].Township})
}

func TestImportReportsProgressAndIgnoresChangeFiles(t *testing.T) {
	directory := writeDownload(t, formatBuilding(nil)+formatBuilding(columns{33: "63"}), formatLot(nil))
	writeCP949(t, filepath.Join(directory, "match_build_mod.txt"), formatBuilding(columns{8: "96"}))
	var progress strings.Builder

	summary, err := ImportDirectory(t.Context(), testdb.Create(t).Pool, directory, &progress)

	require.NoError(t, err)
	assert.Equal(t, Summary{StreetCount: 2, PointCount: 2}, summary)
	assert.Contains(t, progress.String(), "match_build_seoul.txt: 1 rows read, 1 skipped")
}

func TestFailedImportNamesTheCauseAndChangesNothing(t *testing.T) {
	pool := testdb.Create(t).Pool
	importLines(t, pool, formatBuilding(nil), formatLot(nil))
	streetsBefore := findStreets(t, pool, api.StreetTypeRoad, "자하문로")
	building, lot := formatBuilding(columns{8: "96"}), formatLot(nil)

	inUTF8 := writeDownload(t, building, lot)
	require.NoError(t, os.WriteFile(filepath.Join(inUTF8, "match_build_seoul.txt"), []byte(building), 0o600))
	withoutLots := writeDownload(t, building, lot)
	writeCP949(t, filepath.Join(withoutLots, "match_build_busan.txt"), building)

	for name, testCase := range map[string]struct{ directory, expectedMessage string }{
		"truncated line":     {writeDownload(t, building+"\n1111010100|서울", lot), "match_build_seoul.txt:3: found 2 columns, expected 33"},
		"invalid number":     {writeDownload(t, building, lot+formatLot(columns{7: "산1"})), `match_jibun_seoul.txt:2: column 7 is "산1"`},
		"invalid coordinate": {writeDownload(t, formatBuilding(columns{26: "x"}), lot), `match_build_seoul.txt:1: column 26 is "x"`},
		"degrees for meters": {writeDownload(t, formatBuilding(columns{26: "127", 27: "37"}), lot), "match_build_seoul.txt: no usable row"},
		"overlong line":      {writeDownload(t, building+strings.Repeat("a", 1<<17), lot), "match_build_seoul.txt:2: "},
		"empty file":         {writeDownload(t, building, ""), "match_jibun_seoul.txt: no usable row"},
		"UTF-8":              {inUTF8, "expected Korean text in CP949"},
		"missing lot file":   {withoutLots, "match_jibun_busan.txt"},
		"empty directory":    {t.TempDir(), "has no match_build_<region>.txt"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := ImportDirectory(t.Context(), pool, testCase.directory, io.Discard)

			require.ErrorContains(t, err, testCase.expectedMessage)
			assert.Equal(t, streetsBefore, findStreets(t, pool, api.StreetTypeRoad, "자하문로"))
		})
	}
}
