package addressimport

import (
	"fmt"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxAddressNumber = 99_999

// row reads the fields of one line by the 1-based column numbers of the official layout. The first
// failure is kept in err, so that a caller reads all its columns and checks once.
type row struct {
	fields []string
	err    error
}

func splitRow(line string, columnCount int) (*row, error) {
	fields := strings.Split(line, "|")
	if len(fields) != columnCount {
		return nil, fmt.Errorf("found %d columns, expected %d separated by \"|\" in CP949", len(fields), columnCount)
	}
	return &row{fields: fields}, nil
}

func (r *row) recordError(column int, expected string) {
	if r.err == nil {
		r.err = fmt.Errorf("column %d is %q, expected %s", column, r.fields[column-1], expected)
	}
}

func (r *row) readText(column int) string {
	return strings.TrimSpace(r.fields[column-1])
}

func (r *row) readOptionalName(column int) string {
	name := r.readText(column)
	// The decoder turns bytes that are not CP949 into replacement characters, and UTF-8 into a
	// mixture of those and Chinese characters.
	isMisdecoded := strings.ContainsFunc(name, func(character rune) bool {
		return character == utf8.RuneError || unicode.IsControl(character) || unicode.Is(unicode.Han, character)
	})
	if isMisdecoded {
		r.recordError(column, "Korean text in CP949; use the file as downloaded, without converting it")
	}
	return name
}

func (r *row) readName(column int) string {
	name := r.readOptionalName(column)
	if name == "" {
		r.recordError(column, "a name")
	}
	return name
}

func (r *row) readCode(column int) int64 {
	code, err := strconv.ParseInt(r.readText(column), 10, 64)
	if err != nil {
		r.recordError(column, "a numeric code")
	}
	return code
}

func (r *row) readNumber(column, maximum int) int32 {
	number, err := strconv.ParseInt(r.readText(column), 10, 32)
	if err != nil || number < 0 || number > int64(maximum) {
		r.recordError(column, fmt.Sprintf("an integer from 0 to %d", maximum))
	}
	return int32(number)
}

// readCoordinate returns 0 for an empty column, which the files also write as 0.
func (r *row) readCoordinate(column int) float64 {
	text := r.readText(column)
	if text == "" {
		return 0
	}
	meters, err := strconv.ParseFloat(text, 64)
	if err != nil {
		r.recordError(column, "an EPSG:5179 coordinate in meters")
	}
	return meters
}
