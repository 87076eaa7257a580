package geocode

import (
	"encoding/binary"
	"math"
	"slices"

	"gotjang/server/internal/api"
)

// A stored point is four little-endian uint32 values (main number, sub-number, and latitude and
// longitude in millionths of a degree) and one byte of flags.
const (
	packedPointSize       = 17
	microdegreesPerDegree = 1e6

	undergroundFlag = 1 << 0
	mountainFlag    = 1 << 1
)

func packPoints(points []api.AddressPoint) []byte {
	packed := make([]byte, 0, len(points)*packedPointSize)
	for _, point := range points {
		var flags byte
		if point.IsUnderground {
			flags |= undergroundFlag
		}
		if point.IsMountain {
			flags |= mountainFlag
		}
		packed = binary.LittleEndian.AppendUint32(packed, uint32(point.MainNumber))
		packed = binary.LittleEndian.AppendUint32(packed, uint32(point.SubNumber))
		packed = binary.LittleEndian.AppendUint32(packed, uint32(math.Round(point.Lat*microdegreesPerDegree)))
		packed = binary.LittleEndian.AppendUint32(packed, uint32(math.Round(point.Lng*microdegreesPerDegree)))
		packed = append(packed, flags)
	}
	return packed
}

func unpackPoints(packed []byte) []api.AddressPoint {
	points := make([]api.AddressPoint, 0, len(packed)/packedPointSize)
	for record := range slices.Chunk(packed, packedPointSize) {
		points = append(points, api.AddressPoint{
			MainNumber:    int(binary.LittleEndian.Uint32(record[0:])),
			SubNumber:     int(binary.LittleEndian.Uint32(record[4:])),
			Lat:           float64(binary.LittleEndian.Uint32(record[8:])) / microdegreesPerDegree,
			Lng:           float64(binary.LittleEndian.Uint32(record[12:])) / microdegreesPerDegree,
			IsUnderground: record[16]&undergroundFlag != 0,
			IsMountain:    record[16]&mountainFlag != 0,
		})
	}
	return points
}
