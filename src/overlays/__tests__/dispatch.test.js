import { buildBaeminScreen } from "../../../dev/simulator/screens/build-baemin-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { getNoticeKey, listLaunches } from "../../../dev/testing/job-queries";
import {
  isAppInFront,
  listOverlayTexts,
  startPhoneInApp,
  switchToApp,
  tapSticker
} from "../../../dev/testing/overlay-queries";

const TIMEOUT_MS = 4500;

disableTimers();

function getBadge(phone, app) {
  return listOverlayTexts(phone, `sticker:${app}_toggle`)[1];
}

describe.each(["baemin", "coupang"])("the %s dispatch sticker", (app) => {
  const stickerId = `${app}_toggle`;

  test("shows an unknown state until the app was seen, then the last one seen", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    expect(getBadge(phone, app)).toBe("?");

    await switchToApp(phone, app);
    await switchToApp(phone, "kakaonavi");
    expect(getBadge(phone, app)).toBe("ON");
  });

  test.each([
    [true, "OFF"],
    [false, "ON"]
  ])("changes dispatch from isOn %s and returns to the previous app", async (isOn, badge) => {
    const phone = await startPhoneInApp("kakaonavi");
    phone.simulator[app].update({ isDispatchOn: isOn });
    await tapSticker(phone, stickerId);

    expect(phone.simulator[app].getState().isDispatchOn).toBe(!isOn);
    expect(getBadge(phone, app)).toBe(badge);
    expect(isAppInFront(phone, "kakaonavi")).toBe(true);
  });

  test("stops dispatch during a job without restarting guidance", async () => {
    const phone = await startPhoneInApp(app, { settings: { navApp: "tmap" } });
    await phone.acceptOffer(app);
    await tapSticker(phone, stickerId, 2000);

    expect(phone.simulator[app].getState().isDispatchOn).toBe(false);
    expect(getBadge(phone, app)).toBe("OFF");
    expect(isAppInFront(phone, "tmap")).toBe(true);
    expect(listLaunches(phone)).toHaveLength(1);
  });

  test("stays in the delivery app when it was already in front", async () => {
    const phone = await startPhoneInApp(app);
    await tapSticker(phone, stickerId);

    expect(getBadge(phone, app)).toBe("OFF");
    expect(isAppInFront(phone, app)).toBe(true);
  });

  test("presses nothing when the app already switched to the requested state", async () => {
    const phone = await startPhoneInApp(app);
    await switchToApp(phone, "kakaonavi");
    phone.simulator[app].update({ isDispatchOn: false });
    await tapSticker(phone, stickerId);

    expect(phone.simulator.records.presses).toEqual([]);
    expect(getBadge(phone, app)).toBe("OFF");
  });

  test("says so and stays in the app when the control is not found", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    phone.simulator[app].update({ isDispatchControlHidden: true });
    await tapSticker(phone, stickerId, TIMEOUT_MS);

    expect(getNoticeKey(phone)).toBe("overlays:dispatch.result.notFound");
    expect(isAppInFront(phone, app)).toBe(true);
  });

  test("presses once, and reports a press that changed nothing", async () => {
    const phone = await startPhoneInApp("kakaonavi", { state: { arePressesIgnored: true } });
    phone.simulator[app].update({ isDispatchOn: false });
    await tapSticker(phone, stickerId, TIMEOUT_MS);

    expect(phone.simulator.records.presses).toHaveLength(1);
    expect(getNoticeKey(phone)).toBe("overlays:dispatch.result.unverified");
    expect(getBadge(phone, app)).toBe("OFF");
  });

  test("presses nothing while an offer is open", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    await phone.perform(() => phone.simulator[app].showOffer());
    await tapSticker(phone, stickerId);

    expect(phone.simulator.records.presses).toEqual([]);
    expect(getNoticeKey(phone)).toBe("overlays:dispatch.result.offerOpen");
  });

  test("does not hide an offer that arrives as dispatch turns on", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    phone.simulator[app].update({ isDispatchOn: false });
    const unsubscribe = phone.simulator.store.subscribe(({ deliveryApps }) => {
      if (!deliveryApps[app].isDispatchOn) return;
      unsubscribe();
      phone.simulator[app].showOffer();
    });
    await tapSticker(phone, stickerId);

    expect(getBadge(phone, app)).toBe("ON");
    expect(isAppInFront(phone, app)).toBe(true);
  });

  test("ignores a second tap while it works", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    await Promise.all([tapSticker(phone, stickerId, 0), tapSticker(phone, stickerId, 0)]);
    await phone.advance(TIMEOUT_MS);

    expect(phone.simulator.records.presses).toHaveLength(1);
  });

  test("says so when the app is not installed", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    phone.simulator.setAppInstalled(app, false);
    await tapSticker(phone, stickerId);

    expect(getNoticeKey(phone)).toBe("notices:appNotInstalled");
    expect(getBadge(phone, app)).toBe("?");
  });
});

test("Baemin's shift is started before its dispatch control is pressed", async () => {
  const phone = await startPhoneInApp("kakaonavi");
  const { simulator } = phone;
  const screen = buildBaeminScreen({ isDispatchOn: false });
  const nodesJson = JSON.stringify(screen.nodes).replaceAll(
    "신규배차_켜기버튼",
    "start-work-button"
  );
  simulator.baemin.update({ isDispatchOn: false });
  simulator.showWindow({ ...screen, nodes: JSON.parse(nodesJson) });
  await tapSticker(phone, "baemin_toggle", 100);
  await phone.perform(() => simulator.setState({ customWindow: null }));

  expect(simulator.records.presses).toHaveLength(2);
  expect(simulator.baemin.getState().isDispatchOn).toBe(true);
});

test("the state is unknown again after the assistant was paused", async () => {
  const phone = await startPhoneInApp("baemin");
  await switchToApp(phone, "messenger");
  await phone.perform(() => phone.runtime.settings.updateSettings({ isAssistantEnabled: false }));
  await phone.perform(() => phone.runtime.settings.updateSettings({ isAssistantEnabled: true }));

  expect(getBadge(phone, "baemin")).toBe("?");
});
