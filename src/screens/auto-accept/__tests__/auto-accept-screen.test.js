import { fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startAutoAcceptPhone } from "../../../../dev/testing/start-auto-accept-phone";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

const SINGLE_MIN = "한 건 배달료 최소";
const SINGLE_MAX = "한 건 배달료 최대";
const REVERSED_RANGE_ERROR = "최소 금액이 최대 금액보다 커요";

async function openEditor(ruleChanges) {
  const phone = await startAutoAcceptPhone(ruleChanges);
  await renderApp(phone, "/auto-accept");
  return phone;
}

function typeInto(phone, label, text) {
  return performAndRender(phone, () => fireEvent.changeText(screen.getByLabelText(label), text), 0);
}

function getRule({ runtime }, app = "baemin") {
  return runtime.autoAccept.store.getState()[app];
}

test("a free rider is led to Premium", async () => {
  const phone = await startTestPhone();
  await renderApp(phone, "/auto-accept");

  await pressControl(phone, "프리미엄 알아보기");

  expect(screen).toHavePathname("/premium");
});

test.each([
  ["baemin", "배민커넥트"],
  ["coupang", "쿠팡이츠"]
])("acceptance check 5: a reversed %s range blocks saving", async (app, tabName) => {
  const phone = await openEditor();
  await pressControl(phone, tabName, "tab");
  await typeInto(phone, SINGLE_MIN, "7,000");
  await typeInto(phone, SINGLE_MAX, "5,000");

  await pressControl(phone, "저장");

  expect(screen.getByText(REVERSED_RANGE_ERROR)).toBeVisible();
  expect(getRule(phone, app)).toMatchObject({ singleMin: 3000, singleMax: 6000 });
});

test("the range error clears when the minimum is corrected", async () => {
  const phone = await openEditor();
  await typeInto(phone, SINGLE_MIN, "7,000");
  await pressControl(phone, "저장");

  await typeInto(phone, SINGLE_MIN, "4,000");

  expect(screen.queryByText(REVERSED_RANGE_ERROR)).toBeNull();
});

test("saving shows the other app's tab when its range is invalid", async () => {
  const phone = await openEditor();
  await typeInto(phone, SINGLE_MAX, "100001");
  await pressControl(phone, "쿠팡이츠", "tab");

  await pressControl(phone, "저장");

  expect(screen.getByText("0부터 100,000까지 입력할 수 있어요")).toBeVisible();
});

test.each(["4,000", "4000원", " 4 000 원 "])("the minimum %j is saved as 4000", async (text) => {
  const phone = await openEditor();
  await typeInto(phone, SINGLE_MIN, text);

  await pressControl(phone, "저장");

  expect(getRule(phone).singleMin).toBe(4000);
});

test.each([
  ["enabled", "자동 수락 사용", /계정을 제한할 수 있어요/],
  ["autoReject", "범위 밖 배차 자동 거절", /비싼 배차도 거절돼요.*수락률/]
])("%s turns on after its warning and Save", async (option, switchName, warning) => {
  const phone = await openEditor({ enabled: false });
  await pressControl(phone, switchName, "switch");
  expect(screen.getByText(warning)).toBeOnTheScreen();

  await pressControl(phone, "켜기");
  await pressControl(phone, "저장");

  expect(getRule(phone)[option]).toBe(true);
  expect(getRule(phone, "coupang")[option]).toBe(false);
});

test("turning auto-accept off needs no Save", async () => {
  const phone = await openEditor();

  await pressControl(phone, "자동 수락 사용", "switch");

  expect(getRule(phone).enabled).toBe(false);
});

test("one tap on Home turns auto-accept off for both apps", async () => {
  const phone = await startAutoAcceptPhone();
  await renderApp(phone, "/");

  await pressControl(phone, "자동 수락", "switch");

  expect([getRule(phone).enabled, getRule(phone, "coupang").enabled]).toEqual([false, false]);
});

test("a decision is listed with its reason and fee", async () => {
  const phone = await openEditor({ autoReject: true });

  await performAndRender(phone, () => phone.simulator.baemin.showOffer({ fee: 9100 }));

  expect(screen.getByText("거절 · 9,100원")).toBeVisible();
  expect(screen.getByText(/^최대 초과 · 배민/)).toBeVisible();
});
