import { findScanCandidates } from "@/overlays/scan/find-scan-candidates";

const LINE_HEIGHT = 20;

/** One node under the other, at a density of 1. */
function createLines(...texts) {
  return texts.map((text, index) => ({
    text,
    bounds: [0, index * LINE_HEIGHT, 300, (index + 1) * LINE_HEIGHT]
  }));
}

function listAddresses(nodes) {
  return findScanCandidates(nodes, 1).map(({ address }) => address.text);
}

test.each([
  [["서울 서초구 반포대로", "201 국립중앙도서관 2층"], ["서울 서초구 반포대로 201"]],
  [["서울 강남구", "테헤란로 152"], ["서울 강남구 테헤란로 152"]],
  [["서울 강남구", "역삼동", "737"], ["서울 강남구 역삼동 737"]],
  [["테헤란로 152 → 학동로 426"], ["테헤란로 152", "학동로 426"]],
  [["서울 강남구 테헤란로 152", "3층 301호"], ["서울 강남구 테헤란로 152"]],
  [["서울 강남구 테헤란로 152", "길찾기"], ["서울 강남구 테헤란로 152"]],
  [["서울 강남구 테헤란로 152", "010-0000-0000"], ["서울 강남구 테헤란로 152"]],
  [["서울 강남구 역삼동", "14,000원"], []],
  [["서울 강남구 역삼동", "2.1km"], []],
  [["서울 강남구 역삼동", "12:40"], []],
  [["서류 봉투 1개", "공동현관 1234"], []]
])("the lines %j hold %j", (texts, expectedAddresses) => {
  expect(listAddresses(createLines(...texts))).toEqual(expectedAddresses);
});

test("an address split across neighbors on one line is found", () => {
  const nodes = [
    { text: "서울 강남구 테헤란로", bounds: [0, 0, 150, 20] },
    { text: "152", bounds: [154, 0, 190, 20] }
  ];

  expect(findScanCandidates(nodes, 1)).toMatchObject([{ rectangle: { left: 0, right: 190 } }]);
});

test.each([
  ["far below", [0, 200, 40, 220]],
  ["in another table column", [280, 0, 320, 20]]
])("a number %s is not joined to a street", (_, bounds) => {
  const nodes = [
    { text: "서울 강남구 테헤란로", bounds: [0, 0, 150, 20] },
    { text: "152", bounds }
  ];

  expect(listAddresses(nodes)).toEqual([]);
});

test("each address in a node gets its own line, in dp", () => {
  const nodes = [{ contentDescription: "테헤란로 152\n학동로 426", bounds: [0, 300, 900, 420] }];

  expect(findScanCandidates(nodes, 3).map(({ rectangle }) => rectangle)).toEqual([
    { left: 0, top: 100, right: 300, bottom: 120 },
    { left: 0, top: 120, right: 300, bottom: 140 }
  ]);
});

test("an address repeated by its container is highlighted once, on the label", () => {
  const nodes = [
    { contentDescription: "전달지, 서울 강남구 테헤란로 152", bounds: [0, 0, 300, 400] },
    { text: "테헤란로 152", bounds: [0, 100, 300, 120] }
  ];

  expect(findScanCandidates(nodes, 1)).toMatchObject([
    { address: { text: "서울 강남구 테헤란로 152" }, rectangle: { top: 100, bottom: 120 } }
  ]);
});

test("the same street and number in two districts are two addresses", () => {
  const texts = ["서울 중구 중앙로 1", "대전 중구 중앙로 1"];

  expect(listAddresses(createLines(...texts))).toEqual(texts);
});
