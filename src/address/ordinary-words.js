// Korean words that end like a street name. They only matter in text that names no region.

/** The particle (으)로 on directions, means and payment methods, and adverbs that end in 로. */
const PARTICLE_PATTERN = new RegExp(
  "(?:으로|카드로|문자로|전화로|페이로|이체로|계좌로|포인트로|메시지로|베이터로|엘베로|소스로|" +
    "세트로|사이즈로|\\d[호개시]로|경비실로|관리실로|사무실로|데스크로|입구로|출구로|" +
    "콜라제로|사이다제로|펩시제로|골목길|막다른길|오르막길|내리막길|시길|[하되오가]는길)$"
);
const ADVERB_PATTERN = new RegExp(
  "^(?:뒤|위|아래|따|바|서|새|주|별|홀|별도|추가|무료|유료|실제|임시|수시|그대|절대|최대|최소|" +
    "제대|순서대|반대|함부|스스|여기|거기|저기|어디|지하|로비|복도|배달|곱빼기|제|경|통|도|차|세|" +
    "진입|이동경|추천경|실제경|QR|\\d{1,2})로$|^(?:큰|옆|뒷|앞|샛|갈림|지름|빗|눈)길$"
);

/** Rice bowls and noodles. 우동 is also a dong in Busan. */
const DISH_PATTERN =
  /(?:우동|규동|텐동|[츠쯔스]동|사케동|연어동|에비동|아게동|부타동|야[코꼬]동|카이센동|나기동|슈동|크동)$/;

/** Labels, and the names of buildings inside a complex, such as 가동 and 상가동. */
const LABEL_PATTERN =
  /^(?:[자수이공활운행작변연출냉해아]동|[가나다라마바사]동|(?:에이|비|씨|디|관리|별관|본관|신관|사무|기숙사|.*상가|.*아파트)\d*동)$/;

/** The verb ending 면 and noodle dishes. */
const TOWNSHIP_LIKE_PATTERN =
  /(?:[하시으되오가이라냉쫄화장볶빔]|볶음|사리|비대|^[정후측전대반소당])면$/;

export function isOrdinaryRoadWord(word) {
  return PARTICLE_PATTERN.test(word) || ADVERB_PATTERN.test(word);
}

export function isOrdinaryDongWord(word) {
  return DISH_PATTERN.test(word) || LABEL_PATTERN.test(word);
}

export function isOrdinaryTownshipWord(word) {
  return TOWNSHIP_LIKE_PATTERN.test(word);
}
