import { screen } from "expo-router/testing-library";

import { createOrder, formatStreet } from "../../../../dev/simulator/orders";
import { listLaunches } from "../../../../dev/testing/job-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

const { pickup } = createOrder();

test("an unknown link opens Home", async () => {
  await renderApp(await startTestPhone(), "/unknown/page");

  expect(screen).toHavePathname("/");
});

test("the tab bar switches tabs", async () => {
  const phone = await startTestPhone();
  await renderApp(phone);

  await pressControl(phone, "설정", "tab");

  expect(screen).toHavePathname("/settings");
  expect(screen.getByRole("tab", { name: "설정" })).toBeSelected();
});

test("a notice's action runs from the toast", async () => {
  const phone = await startTestPhone();
  const onPress = jest.fn();
  const notice = { messageKey: "notices:arrived", action: { labelKey: "notices:undo", onPress } };
  await renderApp(phone);
  await performAndRender(phone, () => phone.runtime.notices.showNotice(notice));

  await pressControl(phone, "되돌리기");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("전달지에 도착했어요")).toBeNull();
});

describe("when the chosen navigation app is not installed", () => {
  async function renderPicker() {
    const phone = await startTestPhone();
    await phone.perform(() => phone.simulator.setAppInstalled("kakaonavi", false));
    await phone.acceptOffer("baemin");
    await renderApp(phone, "/settings");
    return phone;
  }

  test("the picker shows the address", async () => {
    await renderPicker();

    expect(screen.getByText(formatStreet(pickup))).toBeOnTheScreen();
  });

  test("choosing another app opens guidance and keeps the choice", async () => {
    const phone = await renderPicker();

    await pressControl(phone, /^티맵/);

    expect(phone.simulator.records.openedUrls).toMatchObject([{ navApp: "tmap" }]);
    expect(phone.runtime.settings.store.getState().navApp).toBe("tmap");
    expect(screen.queryByText("내비 앱을 골라 주세요")).toBeNull();
  });
});

describe("after a render error", () => {
  /** Settings reads `appVersion` while it renders. React cannot render an object. */
  async function renderBrokenScreen() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const phone = await startTestPhone({ services: { config: { appVersion: {} } } });
    await renderApp(phone);
    await pressControl(phone, "설정", "tab");
    expect(phone.simulator.records.errors.splice(0)).toHaveLength(1);
    return phone;
  }

  afterEach(() => jest.restoreAllMocks());

  test("the assistant still opens guidance", async () => {
    const phone = await renderBrokenScreen();

    await phone.acceptOffer("baemin");

    expect(screen.getByText("화면을 표시하지 못했어요")).toBeOnTheScreen();
    expect(listLaunches(phone)).toEqual([pickup]);
  });

  test("Try again returns to Home", async () => {
    const phone = await renderBrokenScreen();

    await pressControl(phone, "다시 시도");

    expect(screen.getByText("진행 중인 배달이 없어요")).toBeOnTheScreen();
  });
});
