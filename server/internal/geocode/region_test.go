package geocode

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

type regionCase struct{ query, imported region }

func assertInclusion(t *testing.T, expected bool, testCases []regionCase) {
	t.Helper()
	for _, testCase := range testCases {
		t.Run(fmt.Sprint(testCase), func(t *testing.T) {
			query := newQueryRegion(&testCase.query.province, &testCase.query.district)
			assert.Equal(t, expected, query.includes(testCase.imported))
		})
	}
}

func TestShortAndPartialNamesMatch(t *testing.T) {
	gangnam, bundang, sejong := region{"서울특별시", "강남구"}, region{"경기도", "성남시 분당구"}, region{"세종특별자치시", ""}
	assertInclusion(t, true, []regionCase{
		{region{}, gangnam},
		{region{"서울", ""}, gangnam},
		{region{"서울시", "강남"}, gangnam},
		{region{"", "강남구"}, gangnam},
		{region{"경기", "성남시 분당구"}, bundang},
		{region{"경기", "성남시분당구"}, bundang},
		{region{"경기", "성남 분당"}, bundang},
		{region{"", "성남시"}, bundang},
		{region{"", "분당구"}, bundang},
		{region{"세종", ""}, sejong},
		{region{"", "세종시"}, sejong},
		{region{"세종", "세종시"}, sejong},
		{region{"광주시", ""}, region{"경기도", "광주시"}},
		{region{"", "광주시"}, region{"전남광주통합특별시", "북구"}},
	})
}

func TestFormerAndCurrentNamesMatchEachOther(t *testing.T) {
	var testCases []regionCase
	for _, change := range []struct{ before, after region }{
		{region{"강원도", "강릉시"}, region{"강원특별자치도", "강릉시"}},
		{region{"전라북도", "전주시 완산구"}, region{"전북특별자치도", "전주시 완산구"}},
		{region{"경상북도", "군위군"}, region{"대구광역시", "군위군"}},
		{region{"경기도", "부천시"}, region{"경기도", "부천시 원미구"}},
		{region{"경기도", "화성시"}, region{"경기도", "화성시 동탄구"}},
		{region{"인천광역시", "중구"}, region{"인천광역시", "영종구"}},
		{region{"인천광역시", "동구"}, region{"인천광역시", "제물포구"}},
		{region{"인천광역시", "서구"}, region{"인천광역시", "검단구"}},
		{region{"광주광역시", "북구"}, region{"전남광주통합특별시", "북구"}},
		{region{"전라남도", "목포시"}, region{"전남광주통합특별시", "목포시"}},
	} {
		testCases = append(testCases, regionCase{change.before, change.after}, regionCase{change.after, change.before})
	}
	assertInclusion(t, true, testCases)
}

func TestOtherRegionsDoNotMatch(t *testing.T) {
	assertInclusion(t, false, []regionCase{
		{region{"부산", "중구"}, region{"서울특별시", "중구"}},
		{region{"서울", "서초구"}, region{"서울특별시", "강남구"}},
		{region{"", "서구"}, region{"서울특별시", "강서구"}},
		{region{"", "양주시"}, region{"경기도", "남양주시"}},
		{region{"", "성남시 중원구"}, region{"경기도", "성남시 분당구"}},
		{region{"", "강남구"}, region{"세종특별자치시", ""}},
		{region{"광주광역시", ""}, region{"경기도", "광주시"}},
		{region{"광주", ""}, region{"전남광주통합특별시", "목포시"}},
		{region{"전남", ""}, region{"전남광주통합특별시", "북구"}},
		{region{"인천", "동구"}, region{"인천광역시", "영종구"}},
	})
}
