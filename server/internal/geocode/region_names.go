package geocode

// provinceNames lists the spellings of each province, current name first.
var provinceNames = [][]string{
	{"서울특별시", "서울시", "서울"},
	{"부산광역시", "부산시", "부산"},
	{"대구광역시", "대구시", "대구"},
	{"인천광역시", "인천시", "인천"},
	{"대전광역시", "대전시", "대전"},
	{"울산광역시", "울산시", "울산"},
	{"세종특별자치시", "세종시", "세종"},
	{"경기도", "경기"},
	{"강원특별자치도", "강원도", "강원"},
	{"충청북도", "충북"},
	{"충청남도", "충남"},
	{"전북특별자치도", "전라북도", "전북"},
	{"경상북도", "경북"},
	{"경상남도", "경남"},
	{"제주특별자치도", "제주도", "제주"},
	{"전남광주통합특별시", "전남광주특별시", "광주특별시", "전남광주시", "전남광주"},
	// The two provinces that merged into 전남광주통합특별시. Each still narrows a search.
	{"광주광역시", "광주시", "광주"},
	{"전라남도", "전남"},
}

// gwangjuDistricts are the districts of 전남광주통합특별시 that formed 광주광역시.
var gwangjuDistricts = []string{"동구", "서구", "남구", "북구", "광산구"}

// regionChanges pairs the name of a region before and after a reorganization. Addresses and
// imported files can each use either name.
var regionChanges = []struct{ before, after region }{
	{region{"경상북도", "군위군"}, region{"대구광역시", "군위군"}},
	{region{"인천광역시", "남구"}, region{"인천광역시", "미추홀구"}},
	{region{"인천광역시", "중구"}, region{"인천광역시", "제물포구"}},
	{region{"인천광역시", "중구"}, region{"인천광역시", "영종구"}},
	{region{"인천광역시", "동구"}, region{"인천광역시", "제물포구"}},
	{region{"인천광역시", "서구"}, region{"인천광역시", "서해구"}},
	{region{"인천광역시", "서구"}, region{"인천광역시", "검단구"}},
}
