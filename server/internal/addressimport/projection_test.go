package addressimport

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// The expected values come from proj4 2.23.0.
func TestProjectionMatchesReferencePoints(t *testing.T) {
	const toleranceDegrees = 1e-7
	for name, point := range map[string]struct{ easting, northing, lat, lng float64 }{
		"origin":        {1000000, 2000000, 38, 127.5},
		"Seoul, Jongno": {953241.683263, 1954023.466812, 37.5844154, 126.9704055},
		"Seoul, Songpa": {967118, 1942008, 37.4767154, 127.1281060},
		"Sejong":        {983296.172464, 1833330.968984, 36.4974914, 127.3134863},
		"Mokpo":         {898862.407683, 1645465.912744, 34.7987358, 126.3943874},
		"Busan":         {1143000, 1688000, 35.1771249, 129.0704199},
		"Jeju":          {910000, 1501000, 33.4970759, 126.5311146},
	} {
		t.Run(name, func(t *testing.T) {
			location := convertToLocation(point.easting, point.northing)

			assert.InDelta(t, point.lat, location.Lat, toleranceDegrees)
			assert.InDelta(t, point.lng, location.Lng, toleranceDegrees)
		})
	}
}
