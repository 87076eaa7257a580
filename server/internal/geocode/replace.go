package geocode

import (
	"context"
	"iter"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"gotjang/server/internal/api"
)

// Street is a road, or the dong or ri of lot addresses, within one district.
type Street struct {
	Type     api.StreetType
	Name     string
	Province string
	District string
	// Township is the eup or myeon of a ri, and empty otherwise.
	Township string
	Points   []api.AddressPoint
}

var streetColumns = []string{
	"type", "lookup_name", "name", "province", "district", "township",
	"min_lat", "max_lat", "min_lng", "max_lng", "points",
}

// ReplaceStreets replaces the whole table with streets and returns their count. Lookups see the old
// streets until it commits, and any error leaves them in place.
func (s *Store) ReplaceStreets(ctx context.Context, streets iter.Seq2[Street, error]) (int64, error) {
	var streetCount int64
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// This lock mode blocks other writers but no reader, whereas TRUNCATE would block both.
		_, err := tx.Exec(ctx, `LOCK TABLE streets IN SHARE ROW EXCLUSIVE MODE; DELETE FROM streets`)
		if err != nil {
			return err
		}
		if streetCount, err = copyStreets(ctx, tx, streets); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `ANALYZE streets`)
		return err
	})
	return streetCount, err
}

func copyStreets(ctx context.Context, tx pgx.Tx, streets iter.Seq2[Street, error]) (int64, error) {
	getNextStreet, stop := iter.Pull2(streets)
	defer stop()

	return tx.CopyFrom(ctx, pgx.Identifier{"streets"}, streetColumns, pgx.CopyFromFunc(func() ([]any, error) {
		street, err, hasNext := getNextStreet()
		if err != nil || !hasNext {
			return nil, err
		}
		box := computeBoundingBox(street.Points)
		return []any{
			string(street.Type), normalizeName(street.Name), street.Name, street.Province, street.District,
			pgtype.Text{String: street.Township, Valid: street.Township != ""},
			box.MinLat, box.MaxLat, box.MinLng, box.MaxLng, packPoints(street.Points),
		}, nil
	}))
}
