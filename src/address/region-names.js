/** Current and former spellings of each province, under its short name. */
const PROVINCE_SPELLINGS = {
  서울: "서울특별시 서울시",
  부산: "부산광역시 부산시",
  대구: "대구광역시 대구시",
  인천: "인천광역시 인천시",
  광주: "광주광역시 광주시",
  대전: "대전광역시 대전시",
  울산: "울산광역시 울산시",
  세종: "세종특별자치시 세종시",
  경기: "경기도",
  강원: "강원특별자치도 강원도",
  충북: "충청북도",
  충남: "충청남도",
  전북: "전북특별자치도 전라북도",
  전남: "전라남도",
  전남광주: "전남광주통합특별시 전남광주특별시 광주특별시",
  경북: "경상북도",
  경남: "경상남도",
  제주: "제주특별자치도 제주도"
};

/** Maps every spelling of a province to its short name. */
export const PROVINCE_SHORT_NAMES = new Map(
  Object.entries(PROVINCE_SPELLINGS).flatMap(([shortName, spellings]) =>
    [shortName, ...spellings.split(" ")].map((spelling) => [spelling, shortName])
  )
);

export const CITY_NAMES = createNameSet(
  "시",
  `수원 성남 의정부 안양 부천 광명 평택 동두천 안산 고양 과천 구리 남양주 오산 시흥 군포 의왕 하남
  용인 파주 이천 안성 김포 화성 광주 양주 포천 여주 춘천 원주 강릉 동해 태백 속초 삼척 청주 충주
  제천 천안 공주 보령 아산 서산 논산 계룡 당진 전주 군산 익산 정읍 남원 김제 목포 여수 순천 나주
  광양 포항 경주 김천 안동 구미 영주 영천 상주 문경 경산 창원 진주 통영 사천 김해 밀양 거제 양산
  제주 서귀포`
);

const COUNTY_NAMES = createNameSet(
  "군",
  `기장 달성 군위 강화 옹진 울주 연천 가평 양평 홍천 횡성 영월 평창 정선 철원 화천 양구 인제 고성
  양양 보은 옥천 영동 증평 진천 괴산 음성 단양 금산 부여 서천 청양 홍성 예산 태안 완주 진안 무주
  장수 임실 순창 고창 부안 담양 곡성 구례 고흥 보성 화순 장흥 강진 해남 영암 무안 함평 영광 장성
  완도 진도 신안 의성 청송 영양 영덕 청도 고령 성주 칠곡 예천 봉화 울진 울릉 의령 함안 창녕 남해
  하동 산청 함양 거창 합천`
);

const BOROUGH_NAMES = createNameSet(
  "구",
  `중 동 서 남 북 종로 용산 성동 광진 동대문 중랑 성북 강북 도봉 노원 은평 서대문 마포 양천 강서
  구로 금천 영등포 동작 관악 서초 강남 송파 강동 영도 부산진 동래 해운대 사하 금정 연제 수영 사상
  수성 달서 미추홀 연수 남동 부평 계양 제물포 영종 서해 검단 광산 유성 대덕 장안 권선 팔달 영통
  수정 중원 분당 만안 동안 원미 소사 오정 상록 단원 덕양 일산동 일산서 처인 기흥 수지 만세 효행
  병점 동탄 상당 서원 흥덕 청원 동남 서북 완산 덕진 의창 성산 마산합포 마산회원 진해`
);

export const DISTRICT_NAMES = new Set([...CITY_NAMES, ...COUNTY_NAMES, ...BOROUGH_NAMES]);

/** Legal dongs that are named like a road, in districts that have no road of that name. */
export const ROAD_LIKE_DONG_DISTRICTS = new Map([
  ["세종로", "종로구"],
  ["시장북로", "중구"]
]);

function createNameSet(suffix, stems) {
  return new Set(stems.split(/\s+/).map((stem) => stem + suffix));
}
