import { formatCompactAmount } from "@/ledger/format-compact-amount";

test.each([
  [4500, "4,500", "4,500"],
  [10_000, "1만", "10k"],
  [192_340, "19.2만", "192k"],
  [999_999, "100만", "1M"],
  [-3_520_000, "−352만", "−3.52M"],
  [123_000_000, "1.23억", "123M"]
])("formats %d as %s and %s", (amount, expectedKorean, expectedEnglish) => {
  expect(formatCompactAmount(amount, "ko")).toBe(expectedKorean);
  expect(formatCompactAmount(amount, "en")).toBe(expectedEnglish);
});
