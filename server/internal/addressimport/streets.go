package addressimport

import (
	"context"
	"iter"
	"slices"

	"github.com/jackc/pgx/v5"

	"gotjang/server/internal/api"
	"gotjang/server/internal/geocode"
)

// The files place a few points over 100 km from their road. No district reaches this far from the
// middle of one of its streets.
const maxKilometersFromMedian = 70

// selectPointsSQL returns one point per address, grouped by street. A lot takes the coordinates of
// the building that it names, or else of another building at the same road address.
const selectPointsSQL = `
	SELECT DISTINCT ON (street_index, main_number, sub_number, is_underground, is_mountain)
		street_index, main_number, sub_number, is_underground, is_mountain, lat, lng
	FROM (
		SELECT street_index, main_number, sub_number, level = $1 AS is_underground,
			false AS is_mountain, true AS is_named_building, is_entrance, lat, lng
		FROM staged_buildings
		UNION ALL
		SELECT lots.street_index, lot_main_number, lot_sub_number, false,
			is_mountain, lots.building_id = buildings.building_id, is_entrance, lat, lng
		FROM staged_lots AS lots
		JOIN staged_buildings AS buildings USING (township_code, road_code, level, main_number, sub_number)
	) AS points
	ORDER BY street_index, main_number, sub_number, is_underground, is_mountain,
		is_named_building DESC, is_entrance DESC, lat, lng`

// assembleStreets yields the staged streets one at a time and counts their points in summary.
func assembleStreets(ctx context.Context, tx pgx.Tx, keys []streetKey, summary *Summary) iter.Seq2[geocode.Street, error] {
	return func(yield func(geocode.Street, error) bool) {
		rows, _ := tx.Query(ctx, selectPointsSQL, undergroundLevel)
		defer rows.Close()

		var points []api.AddressPoint
		var currentIndex int
		for rows.Next() {
			var index int
			var point api.AddressPoint
			err := rows.Scan(&index, &point.MainNumber, &point.SubNumber,
				&point.IsUnderground, &point.IsMountain, &point.Lat, &point.Lng)
			if err != nil {
				yield(geocode.Street{}, err)
				return
			}
			if index != currentIndex && len(points) > 0 {
				if !yield(buildStreet(keys[currentIndex], points, summary), nil) {
					return
				}
				points = nil
			}
			currentIndex, points = index, append(points, point)
		}

		if err := rows.Err(); err != nil {
			yield(geocode.Street{}, err)
			return
		}
		yield(buildStreet(keys[currentIndex], points, summary), nil)
	}
}

func buildStreet(key streetKey, points []api.AddressPoint, summary *Summary) geocode.Street {
	keptPoints := removeOutliers(points)
	summary.PointCount += len(keptPoints)
	summary.OutlierCount += len(points) - len(keptPoints)
	return geocode.Street{
		Type: key.streetType, Name: key.name, Points: keptPoints,
		Province: key.province, District: key.district, Township: key.township,
	}
}

// removeOutliers keeps every point if the points far from the median are not a minority, because
// it is then unknown which are wrong.
func removeOutliers(points []api.AddressPoint) []api.AddressPoint {
	lats, lngs := make([]float64, len(points)), make([]float64, len(points))
	for index, point := range points {
		lats[index], lngs[index] = point.Lat, point.Lng
	}
	slices.Sort(lats)
	slices.Sort(lngs)
	median := api.Location{Lat: lats[len(points)/2], Lng: lngs[len(points)/2]}

	nearPoints := slices.DeleteFunc(slices.Clone(points), func(point api.AddressPoint) bool {
		return geocode.MeasureKilometers(median, api.Location{Lat: point.Lat, Lng: point.Lng}) > maxKilometersFromMedian
	})
	if 2*len(nearPoints) <= len(points) {
		return points
	}
	return nearPoints
}
