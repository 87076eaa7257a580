package addressimport

import (
	"gotjang/server/internal/api"
)

const (
	buildingColumnCount = 33
	lotColumnCount      = 20

	deletedReasonCode = "63"
	undergroundLevel  = 1
	maxLevel          = 9
)

// streetKey identifies a street. Its fields are those of geocode.Street.
type streetKey struct {
	streetType                         api.StreetType
	name, province, district, township string
}

// roadAddress is the key that joins a lot to its buildings.
type roadAddress struct {
	townshipCode, roadCode       int64
	level, mainNumber, subNumber int32
}

// building is a row of match_build_<region>.txt.
type building struct {
	street     streetKey
	address    roadAddress
	buildingID string
	isDeleted  bool
	// location is nil if the row has no coordinates in Korea.
	location   *api.Location
	isEntrance bool
}

// lot is a row of match_jibun_<region>.txt.
type lot struct {
	street                streetKey
	address               roadAddress
	buildingID            string
	isDeleted             bool
	isMountain            bool
	mainNumber, subNumber int32
}

func parseBuilding(line string) (building, error) {
	r, err := splitRow(line, buildingColumnCount)
	if err != nil {
		return building{}, err
	}
	parsed := building{
		street: streetKey{
			streetType: api.StreetTypeRoad,
			province:   r.readName(2),
			district:   r.readOptionalName(3),
			name:       r.readName(6),
		},
		address: roadAddress{
			townshipCode: r.readCode(1),
			roadCode:     r.readCode(5),
			level:        r.readNumber(7, maxLevel),
			mainNumber:   r.readNumber(8, maxAddressNumber),
			subNumber:    r.readNumber(9, maxAddressNumber),
		},
		buildingID: r.readText(11),
		isDeleted:  r.readText(33) == deletedReasonCode,
	}

	centerX, centerY := r.readCoordinate(24), r.readCoordinate(25)
	entranceX, entranceY := r.readCoordinate(26), r.readCoordinate(27)
	switch {
	case isInKorea(entranceX, entranceY):
		parsed.location, parsed.isEntrance = new(convertToLocation(entranceX, entranceY)), true
	case isInKorea(centerX, centerY):
		parsed.location = new(convertToLocation(centerX, centerY))
	}
	return parsed, r.err
}

func parseLot(line string) (lot, error) {
	r, err := splitRow(line, lotColumnCount)
	if err != nil {
		return lot{}, err
	}
	parsed := lot{
		street: streetKey{
			streetType: api.StreetTypeLot,
			province:   r.readName(2),
			district:   r.readOptionalName(3),
			name:       r.readName(4),
		},
		isMountain: r.readNumber(6, 1) == 1,
		mainNumber: r.readNumber(7, maxAddressNumber),
		subNumber:  r.readNumber(8, maxAddressNumber),
		address: roadAddress{
			roadCode:     r.readCode(9),
			level:        r.readNumber(10, maxLevel),
			mainNumber:   r.readNumber(11, maxAddressNumber),
			subNumber:    r.readNumber(12, maxAddressNumber),
			townshipCode: r.readCode(20),
		},
		isDeleted:  r.readText(18) == deletedReasonCode,
		buildingID: r.readText(19),
	}
	if ri := r.readOptionalName(5); ri != "" {
		parsed.street.township, parsed.street.name = parsed.street.name, ri
	}
	return parsed, r.err
}
