package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/geocode"
)

func TestSeedHoldsEachBuildingOnceByRoadAndByLot(t *testing.T) {
	pool := testdb.Create(t).Pool
	require.NoError(t, seedStreets(t.Context(), pool))
	require.NoError(t, seedStreets(t.Context(), pool))

	for mainNumber, query := range map[int]api.StreetQuery{
		152: {Type: api.StreetTypeRoad, Street: "테헤란로"},
		737: {Type: api.StreetTypeLot, Street: "역삼동"},
	} {
		streets, err := geocode.NewStore(pool).FindStreets(t.Context(), query)

		require.NoError(t, err)
		require.Len(t, streets, 1)
		assert.Contains(t, streets[0].AddressPoints, api.AddressPoint{MainNumber: mainNumber, Lat: 37.49981, Lng: 127.036629})
	}
}
