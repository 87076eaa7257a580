// Package geocode stores streets and finds the address points of one by its name.
package geocode

import (
	"cmp"
	"context"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/api"
)

const (
	// The phone accepts a street within 20 km that is less than half as far as the next one, so it
	// needs every street within 40 km. Rounding the location adds up to 8 km.
	searchRadiusKilometers = 50
	// With two results, the phone can tell that a distant name is ambiguous.
	minStreetCount = 2
	maxStreetCount = 24
)

// Store reads and writes the streets table.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store that uses pool.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// candidate is a street without its points.
type candidate struct {
	ID         int64
	LookupName string
	Province   string
	District   string
	boundingBox
}

// FindStreets returns the streets that query can mean, as openapi.yaml describes.
func (s *Store) FindStreets(ctx context.Context, query api.StreetQuery) ([]api.Street, error) {
	lookupNames := listLookupNames(query.Type, query.Street)
	for {
		rows, _ := s.pool.Query(ctx, `
			SELECT id, lookup_name, province, district, min_lat, max_lat, min_lng, max_lng
			FROM streets WHERE type = $1 AND lookup_name = ANY($2) ORDER BY id`, query.Type, lookupNames)
		candidates, err := pgx.CollectRows(rows, pgx.RowToStructByPos[candidate])
		if err != nil {
			return nil, err
		}
		selected := selectCandidates(candidates, lookupNames, query)
		streets, err := s.loadStreets(ctx, selected)
		// An import that commits between the two queries replaces every ID. Repeating the lookup
		// then is cheaper than two more round trips for a transaction in every lookup.
		if err != nil || len(streets) == len(selected) {
			return streets, err
		}
	}
}

// selectCandidates uses the first of lookupNames that has a match, preferring one near the rider.
func selectCandidates(candidates []candidate, lookupNames []string, query api.StreetQuery) []candidate {
	queryRegion := newQueryRegion(query.Province, query.District)
	var distantMatches []candidate

	for _, lookupName := range lookupNames {
		matches := slices.DeleteFunc(slices.Clone(candidates), func(c candidate) bool {
			return c.LookupName != lookupName || !queryRegion.includes(region{c.Province, c.District})
		})
		if len(matches) == 0 {
			continue
		}
		if query.ApproximateLocation == nil {
			if len(matches) > maxStreetCount {
				return nil
			}
			return matches
		}
		nearest, isInRadius := selectNearest(matches, *query.ApproximateLocation)
		if isInRadius {
			return nearest
		}
		if distantMatches == nil {
			distantMatches = nearest
		}
	}
	return distantMatches
}

func selectNearest(matches []candidate, location api.Location) (nearest []candidate, isInRadius bool) {
	slices.SortStableFunc(matches, func(a, b candidate) int {
		return cmp.Compare(a.measureKilometersFrom(location), b.measureKilometersFrom(location))
	})
	inRadiusCount := 0
	for _, match := range matches {
		if match.measureKilometersFrom(location) <= searchRadiusKilometers {
			inRadiusCount++
		}
	}
	count := min(max(inRadiusCount, minStreetCount), maxStreetCount, len(matches))
	return matches[:count], inRadiusCount > 0
}

func (s *Store) loadStreets(ctx context.Context, candidates []candidate) ([]api.Street, error) {
	ids := make([]int64, len(candidates))
	for index, selected := range candidates {
		ids[index] = selected.ID
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT province, district, township, name, points FROM streets
		WHERE id = ANY($1) ORDER BY array_position($1, id)`, ids)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.Street, error) {
		var street api.Street
		var packed []byte
		err := row.Scan(&street.Province, &street.District, &street.Township, &street.Street, &packed)
		street.AddressPoints = unpackPoints(packed)
		return street, err
	})
}
