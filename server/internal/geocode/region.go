package geocode

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	gwangjuProvince = "광주광역시"
	jeonnamProvince = "전라남도"
	mergedProvince  = "전남광주통합특별시"
)

// region is a province and a district. In a query, an empty name matches every name.
type region struct {
	province string
	district string
}

// newQueryRegion normalizes the names of a request.
func newQueryRegion(province, district *string) region {
	var query region
	if province != nil {
		query.province = normalizeName(*province)
	}
	if district != nil {
		query.district = normalizeName(*district)
	}
	return query
}

// includes reports whether the query can mean the imported region.
func (query region) includes(imported region) bool {
	return slices.ContainsFunc(listEquivalentRegions(imported), func(candidate region) bool {
		// A lone name can be of either level: 광주시 is a province and a city in 경기도, and the
		// province 세종시 looks like a district.
		if query.province == "" || query.district == "" {
			name := query.province + query.district
			return matchesProvince(name, candidate.province) || matchesDistrict(name, candidate.district)
		}
		return matchesProvince(query.province, candidate.province) &&
			(candidate.district == "" || matchesDistrict(query.district, candidate.district))
	})
}

// listEquivalentRegions returns imported under its current and former names.
func listEquivalentRegions(imported region) []region {
	imported.province = resolveProvince(imported.province)
	regions := []region{imported}

	switch {
	case imported.province == gwangjuProvince || imported.province == jeonnamProvince:
		regions = append(regions, region{mergedProvince, imported.district})
	case imported.province == mergedProvince && slices.Contains(gwangjuDistricts, imported.district):
		regions = append(regions, region{gwangjuProvince, imported.district})
	case imported.province == mergedProvince:
		regions = append(regions, region{jeonnamProvince, imported.district})
	}

	for _, change := range regionChanges {
		switch imported {
		case change.before:
			regions = append(regions, change.after)
		case change.after:
			regions = append(regions, change.before)
		}
	}
	return regions
}

// resolveProvince returns the current name of a province, or name if it is unknown.
func resolveProvince(name string) string {
	for _, spellings := range provinceNames {
		if slices.Contains(spellings, name) {
			return spellings[0]
		}
	}
	return name
}

func matchesProvince(name, province string) bool {
	return name == "" || resolveProvince(name) == province
}

// matchesDistrict compares name, which has no spaces, with a district such as 강남구 or 성남시 분당구.
func matchesDistrict(name, district string) bool {
	city, ward, hasWard := strings.Cut(district, " ")
	city, ward = normalizeName(city), normalizeName(ward)
	if !hasWard {
		// The files can predate a city's division into wards, as with 부천시 원미구.
		isWardOfCity := strings.HasSuffix(city, "시") && strings.HasPrefix(name, city)
		return isWardOfCity || matchesLevel(name, city)
	}
	if matchesLevel(name, city) || matchesLevel(name, ward) {
		return true
	}
	return slices.ContainsFunc([]string{city, shortenLevel(city)}, func(prefix string) bool {
		remainder, hasPrefix := strings.CutPrefix(name, prefix)
		return hasPrefix && matchesLevel(remainder, ward)
	})
}

// matchesLevel accepts 강남 for 강남구, and 여주군 for 여주시, its name since it became a city.
func matchesLevel(name, level string) bool {
	shortName := shortenLevel(level)
	return name == level || name == shortName || (level == shortName+"시" && name == shortName+"군")
}

// shortenLevel drops the final 시, 군 or 구, unless a single syllable would remain, as in 중구.
func shortenLevel(level string) string {
	if utf8.RuneCountInString(level) < 3 {
		return level
	}
	_, suffixSize := utf8.DecodeLastRuneInString(level)
	return level[:len(level)-suffixSize]
}
