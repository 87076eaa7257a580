package geocode

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"gotjang/server/internal/api"
)

func TestAdministrativeDongFallsBackToItsLegalDong(t *testing.T) {
	for administrative, legal := range map[string]string{
		"상인1동": "상인동", "우1동": "우동", "홍제1동": "홍제동", "신당제5동": "신당동", "면목3·8동": "면목동",
		"방배본동": "방배동", "성수1가2동": "성수동1가", "성수2가제3동": "성수동2가", "월정1리": "월정리",
	} {
		names := listLookupNames(api.StreetTypeLot, administrative)

		assert.Equal(t, normalizeName(administrative), names[0])
		assert.Contains(t, names[1:], legal)
	}
}

func TestRoadsAndLegalDongsHaveNoFallback(t *testing.T) {
	assert.Equal(t, []string{"상진2로"}, listLookupNames(api.StreetTypeRoad, "상진2로"))
	assert.Equal(t, []string{"당산동5가"}, listLookupNames(api.StreetTypeLot, "당산동5가"))
}

func TestSpellingsOfOneNameAreEqual(t *testing.T) {
	for spelling, expected := range map[string]string{
		"장신로 82번길": "장신로82번길", "구암3·1로": "구암3.1로", "apec로": "APEC로", norm.NFD.String("테헤란로"): "테헤란로",
	} {
		assert.Equal(t, expected, normalizeName(spelling))
	}
}
