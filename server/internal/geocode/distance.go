package geocode

import (
	"math"

	"gotjang/server/internal/api"
)

const kilometersPerDegree = 111.195

// MeasureKilometers returns the distance between two locations in Korea. The equirectangular
// approximation is accurate to 0.1% at that scale.
func MeasureKilometers(from, to api.Location) float64 {
	longitudeScale := math.Cos((from.Lat + to.Lat) / 2 * math.Pi / 180)
	return kilometersPerDegree * math.Hypot(to.Lat-from.Lat, (to.Lng-from.Lng)*longitudeScale)
}

type boundingBox struct {
	MinLat, MaxLat, MinLng, MaxLng float64
}

func computeBoundingBox(points []api.AddressPoint) boundingBox {
	box := boundingBox{MinLat: 90, MaxLat: -90, MinLng: 180, MaxLng: -180}
	for _, point := range points {
		box.MinLat, box.MaxLat = min(box.MinLat, point.Lat), max(box.MaxLat, point.Lat)
		box.MinLng, box.MaxLng = min(box.MinLng, point.Lng), max(box.MaxLng, point.Lng)
	}
	return box
}

func (b boundingBox) measureKilometersFrom(location api.Location) float64 {
	return MeasureKilometers(location, api.Location{
		Lat: min(max(location.Lat, b.MinLat), b.MaxLat),
		Lng: min(max(location.Lng, b.MinLng), b.MaxLng),
	})
}
