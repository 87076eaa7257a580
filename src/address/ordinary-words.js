// Korean words that end like a street name. They only matter in text that names no region.

/** Nouns that requests and menus follow with the particle 로. After a consonant it is 으로. */
const PARTICLE_NOUNS = `으 카드 문자 전화 페이 이체 계좌 포인트 메시지 베이터 엘베 소스 세트 사이즈 아이스
  라지 순살 경비실 관리실 사무실 데스크 입구 출구 \\d[호개시]`;
const ADVERB_STEMS = `뒤 위 아래 따 바 서 새 주 별 홀 별도 추가 무료 유료 실제 임시 수시 그대 절대 최대 최소
  제대 순서대 반대 교대 함부 스스 여기 거기 저기 어디 지하 로비 복도 배달 곱빼기 QR \\d{1,2}`;
const COMMON_ROAD_NOUNS = `경로 통로 도로 차로 진입로 이동경로 추천경로 실제경로 큰길 옆길 뒷길 앞길 샛길
  갈림길 지름길 빗길 눈길 출근길 퇴근길 제로 진로 메트로`;
const COMMON_ROAD_ENDINGS = `골목길 막다른길 오르막길 내리막길 [하되오가]는길 거리 고개 프로 소보로 마구로
  (?:콜라|사이다|펩시|스프라이트)제로`;

/** Rice bowls, noodles and side dishes. 우동 is also a dong in Busan. */
const DISH_ENDINGS = `[우규텐츠쯔슈크키]동 까스동 사케동 [연장]어동 뱃살동 에비동 아게동 부타동
  야[코꼬]동 카이센동 나기동 마구로동 사리 다리 베리 커리 요리`;
const COMMON_LOT_NOUNS = `[자수이공활운행작변출냉해아]동 .*거리 처리 관리 메모리 칼로리 배터리`;
/** The buildings of a complex. */
const BUILDING_NAMES = `[가나다라바]동 (?:에이|비|씨|디|관리|별관|본관|신관|사무|기숙사)동
  .*(?:상가|아파트)\\d*동`;

/** The conditional verb ending 면, noodle dishes and sides of a building. */
const TOWNSHIP_ENDINGS = `[하시으되오가이라냉쫄화장빔]면 볶음면 국수면 비대면 ^[정후측전대반소당]면`;

const ORDINARY_ROAD_PATTERN = new RegExp(
  `(?:${joinAlternatives(PARTICLE_NOUNS)})로$|^(?:${joinAlternatives(ADVERB_STEMS)})로$|` +
    `^(?:${joinAlternatives(COMMON_ROAD_NOUNS)})$|(?:${joinAlternatives(COMMON_ROAD_ENDINGS)})$`
);
const ORDINARY_LOT_PATTERN = new RegExp(
  `(?:${joinAlternatives(DISH_ENDINGS)})$|` +
    `^(?:${joinAlternatives(COMMON_LOT_NOUNS)}|${joinAlternatives(BUILDING_NAMES)})$`
);
const ORDINARY_TOWNSHIP_PATTERN = new RegExp(`(?:${joinAlternatives(TOWNSHIP_ENDINGS)})$`);

function joinAlternatives(wordList) {
  return wordList.split(/\s+/).join("|");
}

export function isOrdinaryRoadWord(word) {
  return ORDINARY_ROAD_PATTERN.test(word);
}

export function isOrdinaryLotWord(word) {
  return ORDINARY_LOT_PATTERN.test(word);
}

export function isOrdinaryTownshipWord(word) {
  return ORDINARY_TOWNSHIP_PATTERN.test(word);
}
