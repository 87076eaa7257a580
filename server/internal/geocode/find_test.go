package geocode

import (
	"context"
	"errors"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
)

var riderLocation = &api.Location{Lat: 37.5, Lng: 127}

// createStreet returns a street whose one point lies kilometers south of riderLocation.
func createStreet(streetType api.StreetType, name, district string, kilometers float64) Street {
	return Street{Type: streetType, Name: name, Province: "경기도", District: district, Points: []api.AddressPoint{
		{MainNumber: 1, Lat: riderLocation.Lat - kilometers/kilometersPerDegree, Lng: riderLocation.Lng},
	}}
}

func createStore(t *testing.T, streets ...Street) *Store {
	t.Helper()
	store := NewStore(testdb.Create(t).Pool)
	replaceStreets(t, store, streets...)
	return store
}

func replaceStreets(t *testing.T, store *Store, streets ...Street) {
	t.Helper()
	_, err := store.ReplaceStreets(t.Context(), func(yield func(Street, error) bool) {
		for _, street := range streets {
			if !yield(street, nil) {
				return
			}
		}
	})
	require.NoError(t, err)
}

func findDistricts(t *testing.T, store *Store, query api.StreetQuery) []string {
	t.Helper()
	streets, err := store.FindStreets(t.Context(), query)
	require.NoError(t, err)
	var districts []string
	for _, street := range streets {
		districts = append(districts, street.District)
	}
	return districts
}

func TestFindStreets(t *testing.T) {
	const road, lot = api.StreetTypeRoad, api.StreetTypeLot
	store := createStore(t,
		createStreet(road, "중앙로", "45km", 45), createStreet(road, "중앙로", "5km", 5),
		createStreet(road, "중앙로", "15km", 15), createStreet(road, "중앙로", "60km", 60),
		createStreet(road, "시장로", "15km", 15), createStreet(road, "시장로", "90km", 90), createStreet(road, "시장로", "200km", 200),
		createStreet(road, "해안로", "200km", 200),
		createStreet(road, "세종로", "road", 5), createStreet(lot, "세종로", "dong", 5),
		createStreet(lot, "대저1동", "written", 200), createStreet(lot, "대저동", "legal", 5),
	)

	for name, testCase := range map[string]struct {
		query    api.StreetQuery
		expected []string
	}{
		"district selects one street": {
			api.StreetQuery{Type: road, Street: "중앙로", District: new("60km")}, []string{"60km"},
		},
		"district without the street finds nothing": {
			api.StreetQuery{Type: road, Street: "해안로", District: new("5km")}, nil,
		},
		"location selects the streets within 50 km, nearest first": {
			api.StreetQuery{Type: road, Street: "중앙로", ApproximateLocation: riderLocation}, []string{"5km", "15km", "45km"},
		},
		"second nearest street is returned at any distance": {
			api.StreetQuery{Type: road, Street: "시장로", ApproximateLocation: riderLocation}, []string{"15km", "90km"},
		},
		"unique street is returned at any distance": {
			api.StreetQuery{Type: road, Street: "해안로", ApproximateLocation: riderLocation}, []string{"200km"},
		},
		"road and dong of one name are distinct": {
			api.StreetQuery{Type: lot, Street: "세종로"}, []string{"dong"},
		},
		"dong as written comes first": {
			api.StreetQuery{Type: lot, Street: "대저1동"}, []string{"written"},
		},
		"legal dong is used when the written one is in another district": {
			api.StreetQuery{Type: lot, Street: "대저1동", District: new("legal")}, []string{"legal"},
		},
		"legal dong is used when the written one is far away": {
			api.StreetQuery{Type: lot, Street: "대저1동", ApproximateLocation: riderLocation}, []string{"legal"},
		},
		"SQL wildcards are text": {
			api.StreetQuery{Type: road, Street: "%' OR '1'='1"}, nil,
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, findDistricts(t, store, testCase.query))
		})
	}
}

func TestResultSizeIsBounded(t *testing.T) {
	var streets []Street
	for index := range maxStreetCount + 1 {
		streets = append(streets, createStreet(api.StreetTypeRoad, "중앙로", strconv.Itoa(index), float64(index)))
	}
	store := createStore(t, streets...)
	query := api.StreetQuery{Type: api.StreetTypeRoad, Street: "중앙로"}

	assert.Empty(t, findDistricts(t, store, query))
	query.ApproximateLocation = riderLocation
	assert.Len(t, findDistricts(t, store, query), maxStreetCount)
}

func TestLookupsSeeTheOldStreetsUntilAReplacementCommits(t *testing.T) {
	store := createStore(t, createStreet(api.StreetTypeRoad, "중앙로", "old", 1))
	query := api.StreetQuery{Type: api.StreetTypeRoad, Street: "중앙로"}
	var districtsDuringReplacement []string

	_, err := store.ReplaceStreets(t.Context(), func(yield func(Street, error) bool) {
		yield(createStreet(api.StreetTypeRoad, "중앙로", "new", 1), nil)
		districtsDuringReplacement = findDistricts(t, store, query)
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"old"}, districtsDuringReplacement)
	assert.Equal(t, []string{"new"}, findDistricts(t, store, query))
}

func TestFailedReplacementKeepsTheOldStreets(t *testing.T) {
	store := createStore(t, createStreet(api.StreetTypeRoad, "중앙로", "old", 1))

	_, err := store.ReplaceStreets(t.Context(), func(yield func(Street, error) bool) {
		yield(createStreet(api.StreetTypeRoad, "중앙로", "new", 1), nil)
		yield(Street{}, errors.New("source failed"))
	})

	require.ErrorContains(t, err, "source failed")
	assert.Equal(t, []string{"old"}, findDistricts(t, store, api.StreetQuery{Type: api.StreetTypeRoad, Street: "중앙로"}))
}

// replacingTracer commits a replacement just before the first query for points.
type replacingTracer struct {
	replaceOnce func()
}

func (r replacingTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, query pgx.TraceQueryStartData) context.Context {
	if strings.Contains(query.SQL, "points") {
		r.replaceOnce()
	}
	return ctx
}

func (replacingTracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func TestLookupSurvivesAReplacementBetweenItsQueries(t *testing.T) {
	store := createStore(t, createStreet(api.StreetTypeRoad, "중앙로", "old", 1))
	config := store.pool.Config()
	config.ConnConfig.Tracer = replacingTracer{sync.OnceFunc(func() {
		replaceStreets(t, store, createStreet(api.StreetTypeRoad, "중앙로", "new", 1))
	})}
	tracedPool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	defer tracedPool.Close()

	districts := findDistricts(t, NewStore(tracedPool), api.StreetQuery{Type: api.StreetTypeRoad, Street: "중앙로"})

	assert.Equal(t, []string{"new"}, districts)
}
