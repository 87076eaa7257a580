package geocode

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"gotjang/server/internal/api"
)

// legalDongRules rewrite an administrative dong to its legal dong, most likely result first.
var legalDongRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`^(\D+)\d[\d.]*동$`), "${1}동"},           // 상인1동, 홍제1동, 면목3.8동
	{regexp.MustCompile(`^(\D+)제\d[\d.]*동$`), "${1}동"},          // 신당제5동
	{regexp.MustCompile(`^(\D+)본동$`), "${1}동"},                  // 방배본동
	{regexp.MustCompile(`^(\D+)(\d가)(?:제?\d)?동$`), "${1}동${2}"}, // 성수1가2동, 금호1가동
	{regexp.MustCompile(`^(\D+)(\d가)(?:제?\d)?동$`), "${1}${2}"},  // 원효로1가동
	{regexp.MustCompile(`^(\D+)\d+리$`), "${1}리"},                // 월정1리
}

// normalizeName composes Hangul, removes spaces and unifies the dots in names such as 3·1로.
func normalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return -1
		case strings.ContainsRune("·ㆍ・‧,", character):
			return '.'
		}
		return unicode.ToUpper(character)
	}, norm.NFC.String(name))
}

// listLookupNames returns the names to try in order. The name as written comes first, because
// some legal names, such as 대저1동, look like administrative ones.
func listLookupNames(streetType api.StreetType, street string) []string {
	written := normalizeName(street)
	names := []string{written}
	if streetType != api.StreetTypeLot {
		return names
	}
	for _, rule := range legalDongRules {
		if rule.pattern.MatchString(written) {
			names = append(names, rule.pattern.ReplaceAllString(written, rule.replacement))
		}
	}
	return names
}
