import { addressSchema } from "@/address/address";
import { findAddresses } from "@/address/find-addresses";
import { parseAddress } from "@/address/parse-address";

test("a road address has every field and ends at the building number", () => {
  const address = parseAddress("경기도 성남시 분당구 판교역로 225-14, 101동 1203호 (삼평동)");
  expect(addressSchema.parse(address)).toEqual({
    type: "road",
    province: "경기도",
    district: "성남시 분당구",
    street: "판교역로",
    mainNumber: 225,
    subNumber: 14,
    isUnderground: false,
    isMountain: false,
    text: "경기도 성남시 분당구 판교역로 225-14"
  });
});

describe.each([
  ["road", "테헤란로 152"],
  ["road", "장신로82번길 57"],
  ["road", "북항로32번안길 5"],
  ["road", "중랑구 동일로11가길 3-1"],
  ["road", "청주시 2순환로 1004"],
  ["road", "제주시 1100로 3348"],
  ["road", "영등포구 63로 50"],
  ["road", "대구 북구 구암3.1로 5"],
  ["road", "해운대구 APEC로 55"],
  ["road", "부평구 부평문화의거리 5"],
  ["road", "부산 동구 중앙대로 지하 786"],
  ["road", "세종대로 110"],
  ["road", "동구릉로85번길 3"],
  ["road", "김포시청로 1"],
  ["road", "경기대로 5"],
  ["lot", "역삼동 737"],
  ["lot", "종로3가 23-1"],
  ["lot", "당산동5가 7-2"],
  ["lot", "상인1동 1510"],
  ["lot", "성수1가1동 656-335"],
  ["lot", "종로구 세종로 77-6"],
  ["lot", "해운대구 우동 2"],
  ["lot", "우동 1408-5"],
  ["lot", "산격동 1370"],
  ["lot", "제주시 구좌읍 월정리 산 19-1"],
  ["lot", "광양시 진상면 섬거리 12"]
])("the %s address %s", (type, text) => {
  test.each(["", " 101동 1203호", ", 지하1층", " 102-1504", "(3층)", "\n201호"])(
    "is read in front of %p",
    (unitDetail) => {
      expect(parseAddress(text + unitDetail)).toMatchObject({ type, text });
    }
  );
});

test.each([
  ["장신로 82번길 57", "장신로82번길 57"],
  ["장신로82 번길57", "장신로82번길 57"],
  ["테헤란로 7 길 21", "테헤란로7길 21"],
  ["상진 2로 18", "상진2로 18"],
  ["화개 2로 9번길 29", "화개2로9번길 29"],
  ["울산 남구 테크노 산업로 55", "울산 남구 테크노산업로 55"],
  ["금남로 5가 55", "금남로5가 55"],
  ["강남구 역삼 1동 737", "강남구 역삼1동 737"],
  ["서울특별시강남구테헤란로152", "서울특별시 강남구 테헤란로 152"],
  ["경기도수원시장안구장안로140번길10", "경기도 수원시 장안구 장안로140번길 10"],
  ["강화군강화읍신문리480", "강화군 강화읍 신문리 480"],
  ["서울 강남구\n테헤란로\u00a0152", "서울 강남구 테헤란로 152"],
  ["테헤란로 １５２－３", "테헤란로 152-3"],
  ["테헤란로 152 – 3", "테헤란로 152-3"],
  ["테헤란로 152 - 3층", "테헤란로 152"],
  ["테헤란로 152강남파이낸스센터", "테헤란로 152"],
  ["테헤란로 152".normalize("NFD"), "테헤란로 152"],
  ["구좌읍 월정리산19-1", "구좌읍 월정리 산 19-1"],
  ["역삼동 737번지", "역삼동 737"],
  ["구산동580번지4호", "구산동 580-4"],
  ["역삼동 737번지 201호", "역삼동 737"],
  ["역삼동 737의 3", "역삼동 737-3"],
  ["봉산동 0018-0001", "봉산동 18-1"],
  ["신정동 236-1잡 외 1필지", "신정동 236-1"],
  ["성동구 응봉동 독서당로 424", "성동구 독서당로 424"],
  ["중구 태평로1가 31 (세종대로 110)", "중구 세종대로 110"],
  ["강남구 학동로 426 강남구 삼성동 16-1", "강남구 학동로 426"]
])("%p is read as %p", (text, expectedText) => {
  expect(parseAddress(text).text).toBe(expectedText);
});

test.each([
  ["세종특별자치시 한누리대로 2130", "세종특별자치시", null],
  ["전남광주통합특별시 북구 용봉로 77", "전남광주통합특별시", "북구"],
  ["광주시 북구 용봉로 77", "광주시", "북구"],
  ["광주시 행정타운로 50", null, "광주시"],
  ["경기 광주 행정타운로 50", "경기", "광주시"],
  ["수원 영통구 광교로 1", null, "수원시 영통구"],
  ["서울 강남 테헤란로 152", "서울", "강남구"],
  ["경기 평택시 고덕구 고덕로 5", "경기", "평택시 고덕구"],
  ["(06236) 대한민국 서울 강남구 테헤란로 152", "서울", "강남구"]
])("%p is in %p %p", (text, province, district) => {
  expect(parseAddress(text)).toMatchObject({ province, district });
});

test.each(["부재시", "후문 입구", "도착하면", "홍길동", "010-0000-0000", "픽업:"])(
  "%p in front of a street is no part of the address",
  (prefix) => {
    expect(parseAddress(`${prefix} 테헤란로 152`).text).toBe("테헤란로 152");
  }
);

test.each([
  ["no number", ["", "테헤란로", "서울 강남구 역삼동", "언주로30길", "중앙로 68번길", "역삼동 0"]],
  ["a store", ["예시커피 을지로3가점", "예시마트 목동2단지점", "예시김밥 충정로2호점"]],
  ["a menu line", ["우동 2", "치즈가츠동 1", "닭다리 2", "냉면 사리 1", "콜라 제로 500"]],
  ["a request", ["계단으로 6", "따로 4", "뒤로 2칸", "골목길 5번째 집", "문자로 3 번"]],
  ["an amount", ["카드로 15,000원", "역삼동 3,500", "역삼동 3500원", "배달거리 120"]],
  ["a unit", ["101동 1203호", "가동 201", "상가동 102-1504", "래미안 3동 201", "B동 201"]],
  ["a floor or an exit", ["을지로 지하1층", "충무로 3번 출구", "을지로 2호선"]],
  ["a measure or a time", ["역삼동 2.1km", "역삼동 2 km", "역삼동 12:30", "테헤란로 10/14"]],
  ["a phone number", ["역삼동 010-0000-0000", "강남구 역삼동 02-000-0000", "역삼동 1588-0000"]],
  ["a door code", ["공동 1234", "역삼동 1234#", "역삼동 123456"]]
])("text with %s is no address", (_, texts) => {
  expect(texts.filter(parseAddress)).toEqual([]);
});

describe("findAddresses", () => {
  test("gives the range of each address in the original text", () => {
    const text = "출발 서울 중구 세종대로 １１０, 도착 강남구  삼성동16-1 2층";
    const ranges = findAddresses(text).map((match) => text.slice(match.startIndex, match.endIndex));
    expect(ranges).toEqual(["서울 중구 세종대로 １１０", "강남구  삼성동16-1"]);
  });

  test("finds an address after long repetitive text", () => {
    const text = `${"가로".repeat(50_000)} ${"로1 ".repeat(5000)}/ 테헤란로 152`;
    expect(findAddresses(text).map((match) => match.address.text)).toEqual(["테헤란로 152"]);
  });
});
