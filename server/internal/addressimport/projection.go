package addressimport

import (
	"math"

	"gotjang/server/internal/api"
)

// The parameters of EPSG:5179 (UTM-K), a transverse Mercator projection of the GRS80 ellipsoid.
const (
	semiMajorAxis   = 6378137.0
	flattening      = 1 / 298.257222101
	scaleFactor     = 0.9996
	originLatitude  = 38.0
	originLongitude = 127.5
	falseEasting    = 1_000_000.0
	falseNorthing   = 2_000_000.0
)

const (
	radiansPerDegree = math.Pi / 180

	// n is the third flattening, the variable of Krüger's series. Three terms give millimeters.
	n                = flattening / (2 - flattening)
	rectifyingRadius = semiMajorAxis / (1 + n) * (1 + n*n/4 + n*n*n*n/64)
)

var (
	rectifyingTerms = [3]float64{-3*n/2 + 9*n*n*n/16, 15 * n * n / 16, -35 * n * n * n / 48}
	conformalTerms  = [3]float64{n/2 - 2*n*n/3 + 37*n*n*n/96, n*n/48 + n*n*n/15, 17 * n * n * n / 480}
	geodeticTerms   = [3]float64{2*n - 2*n*n/3 - 2*n*n*n, 7*n*n/3 - 8*n*n*n/5, 56 * n * n * n / 15}

	originRectifyingLatitude = addSineSeries(originLatitude*radiansPerDegree, rectifyingTerms)
)

// convertToLocation converts EPSG:5179 meters to degrees.
func convertToLocation(easting, northing float64) api.Location {
	xi := originRectifyingLatitude + (northing-falseNorthing)/(scaleFactor*rectifyingRadius)
	eta := (easting - falseEasting) / (scaleFactor * rectifyingRadius)

	sphericalXi, sphericalEta := xi, eta
	for index, term := range conformalTerms {
		multiple := 2 * float64(index+1)
		sine, cosine := math.Sincos(multiple * xi)
		sphericalXi -= term * sine * math.Cosh(multiple*eta)
		sphericalEta -= term * cosine * math.Sinh(multiple*eta)
	}

	conformalLatitude := math.Asin(math.Sin(sphericalXi) / math.Cosh(sphericalEta))
	return api.Location{
		Lat: addSineSeries(conformalLatitude, geodeticTerms) / radiansPerDegree,
		Lng: originLongitude + math.Atan2(math.Sinh(sphericalEta), math.Cos(sphericalXi))/radiansPerDegree,
	}
}

func addSineSeries(angle float64, terms [3]float64) float64 {
	sum := angle
	for index, term := range terms {
		sum += term * math.Sin(2*float64(index+1)*angle)
	}
	return sum
}

// isInKorea includes the outermost islands: Baengnyeongdo, Dokdo and Marado.
func isInKorea(easting, northing float64) bool {
	return easting >= 700_000 && easting <= 1_420_000 && northing >= 1_420_000 && northing <= 2_100_000
}
