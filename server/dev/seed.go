package main

import (
	"context"
	_ "embed"
	"encoding/json"

	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/api"
	"gotjang/server/internal/geocode"
)

//go:embed buildings.json
var buildingsJSON []byte

type building struct {
	Province, District, Dong, Road string
	MainNumber, SubNumber          int
	LotMainNumber, LotSubNumber    int
	IsUnderground, IsMountain      bool
	Lat, Lng                       float64
}

type streetKey struct {
	streetType               api.StreetType
	name, province, district string
}

// seedStreets loads buildings.json, unless the table is larger and thus holds imported addresses.
func seedStreets(ctx context.Context, pool *pgxpool.Pool) error {
	var buildings []building
	if err := json.Unmarshal(buildingsJSON, &buildings); err != nil {
		return err
	}
	pointsByStreet := groupByStreet(buildings)

	var streetCount int
	if err := pool.QueryRow(ctx, `SELECT count(*) FROM streets`).Scan(&streetCount); err != nil {
		return err
	}
	if streetCount > len(pointsByStreet) {
		return nil
	}

	_, err := geocode.NewStore(pool).ReplaceStreets(ctx, func(yield func(geocode.Street, error) bool) {
		for key, points := range pointsByStreet {
			street := geocode.Street{
				Type: key.streetType, Name: key.name, Province: key.province, District: key.district, Points: points,
			}
			if !yield(street, nil) {
				return
			}
		}
	})
	return err
}

func groupByStreet(buildings []building) map[streetKey][]api.AddressPoint {
	pointsByStreet := make(map[streetKey][]api.AddressPoint)
	for _, b := range buildings {
		road := streetKey{api.StreetTypeRoad, b.Road, b.Province, b.District}
		pointsByStreet[road] = append(pointsByStreet[road], api.AddressPoint{
			MainNumber: b.MainNumber, SubNumber: b.SubNumber, IsUnderground: b.IsUnderground, Lat: b.Lat, Lng: b.Lng,
		})
		dong := streetKey{api.StreetTypeLot, b.Dong, b.Province, b.District}
		pointsByStreet[dong] = append(pointsByStreet[dong], api.AddressPoint{
			MainNumber: b.LotMainNumber, SubNumber: b.LotSubNumber, IsMountain: b.IsMountain, Lat: b.Lat, Lng: b.Lng,
		})
	}
	return pointsByStreet
}
