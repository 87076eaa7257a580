import { getFormatters } from "@/i18n/format";

const TIME = new Date(2027, 0, 22, 9, 5);

test.each([
  ["formatWon", 2_411_000, "2,411,000원", "₩2,411,000"],
  ["formatWon", -12_000, "−12,000원", "−₩12,000"],
  ["formatWon", -0.2, "0원", "₩0"],
  ["formatSignedWon", 98_500, "+98,500원", "+₩98,500"],
  ["formatSignedWon", 0, "0원", "₩0"],
  ["formatPercent", 0.033, "3.3%", "3.3%"],
  ["formatDistance", 432, "430m", "430 m"],
  ["formatDistance", 996, "1km", "1 km"],
  ["formatDistance", 1240, "1.2km", "1.2 km"],
  ["formatKilometers", 1512, "1,512km", "1,512 km"],
  ["formatTime", TIME, "09:05", "09:05"],
  ["formatDate", TIME, "1월 22일", "Jan 22"],
  ["formatDateWithWeekday", TIME, "1월 22일 금요일", "Fri, Jan 22"],
  ["formatDateWithYear", TIME, "2027년 1월 22일", "Jan 22, 2027"]
])("%s formats %p", (formatterName, value, expectedKorean, expectedEnglish) => {
  expect(getFormatters("ko")[formatterName](value)).toBe(expectedKorean);
  expect(getFormatters("en")[formatterName](value)).toBe(expectedEnglish);
});
