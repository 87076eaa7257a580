import { millisecondsInMinute } from "date-fns/constants";
import { fireEvent, screen } from "expo-router/testing-library";

import { listLaunches } from "../../../../dev/testing/job-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";
import {
  enterCode,
  getRelayState,
  requestCode,
  setOnline,
  startOtherPhone,
  startPairedPhones,
  startSignedInPhone
} from "../../../../dev/testing/two-phones";

const state = { languageCode: "en" };

const advance = (phone, durationMs) => performAndRender(phone, undefined, durationMs);

function typeCode(phone, text) {
  fireEvent.changeText(screen.getByLabelText("6-digit pairing code"), text);
  return advance(phone, 0);
}

async function renderCodeEntry() {
  const delivery = await startSignedInPhone();
  const nav = await startOtherPhone(delivery, state);
  await renderApp(nav, "/pairing");
  await pressControl(nav, "Navigation phone", "tab");
  return { nav, code: await requestCode(delivery) };
}

describe("Pairing", () => {
  test("leads a signed-out rider through sign-in to a code", async () => {
    const phone = await startTestPhone({ state });
    await renderApp(phone, "/pairing");

    await pressControl(phone, "Sign in");
    await pressControl(phone, "Sign in with Google");

    expect(screen).toHavePathname("/pairing");
    expect(screen.getByLabelText(/^Pairing code( \d){6}$/)).toBeOnTheScreen();
  });

  test("leads a free account to Premium", async () => {
    const phone = await startSignedInPhone({ state: { ...state, testLogin: "free-rider" } });
    await renderApp(phone, "/pairing");

    await pressControl(phone, "See Premium");

    expect(screen).toHavePathname("/premium");
  });

  test("counts a code down, and offers a new one after its expiry", async () => {
    const phone = await startSignedInPhone({ state });
    await renderApp(phone, "/pairing");

    await advance(phone, 28_000);
    expect(screen.getByText("4:32 left")).toBeOnTheScreen();
    await advance(phone, 5 * millisecondsInMinute);
    expect(screen.getByText("Expired")).toBeOnTheScreen();
    await pressControl(phone, "Get a new code");

    expect(screen.getByText("4:59 left")).toBeOnTheScreen();
  });

  test("shows the partner's name as soon as the other phone joins", async () => {
    const delivery = await startSignedInPhone({ state });
    const nav = await startOtherPhone(delivery);
    await renderApp(delivery, "/pairing");
    const { code } = getRelayState(delivery).pairingCode;

    await performAndRender(delivery, () => enterCode(nav, code));

    expect(screen.getByText("Paired with Galaxy S23")).toBeOnTheScreen();
  });

  test("accepts a pasted code with separators", async () => {
    const { nav, code } = await renderCodeEntry();

    await typeCode(nav, ` ${code.slice(0, 3)}-${code.slice(3)}\n`);

    expect(screen.getByText("Paired with Galaxy S25")).toBeOnTheScreen();
  });

  test("names the remaining tries and does not send a wrong code twice", async () => {
    const { nav } = await renderCodeEntry();

    await typeCode(nav, "000000");

    expect(screen.getByText(/4 tries left/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pair" })).toBeDisabled();
  });

  test("keeps the code after a network failure, so that it can be sent again", async () => {
    const { nav, code } = await renderCodeEntry();
    await performAndRender(nav, () => setOnline(nav, false));
    await typeCode(nav, code);
    expect(screen.getByText("Couldn't reach the server")).toBeOnTheScreen();

    await performAndRender(nav, () => setOnline(nav, true));
    await pressControl(nav, "Pair");

    expect(screen.getByText("Paired with Galaxy S25")).toBeOnTheScreen();
  });

  test("locks entry with a countdown, and unlocks it after ten minutes", async () => {
    const { nav } = await renderCodeEntry();
    for (const digit of "01234") await typeCode(nav, `00000${digit}`);
    expect(screen.getByText("Try again in 10:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("6-digit pairing code")).toBeDisabled();

    await advance(nav, 10 * millisecondsInMinute);

    expect(screen.getByLabelText("6-digit pairing code")).toBeEnabled();
  });

  test("leads Home once the phones are paired", async () => {
    const { nav } = await startPairedPhones({ state });
    await renderApp(nav, "/pairing");

    await pressControl(nav, "Go to Home");

    expect(screen.getByText("Waiting for the delivery phone")).toBeOnTheScreen();
  });

  test("unpairs after a confirmation", async () => {
    const { delivery, nav } = await startPairedPhones({ state });
    await renderApp(nav, "/pairing");
    await pressControl(nav, "Unpair");
    expect(getRelayState(delivery).partner).not.toBeNull();

    fireEvent.press(screen.getAllByRole("button", { name: "Unpair" }).at(-1));
    await advance(nav);

    expect(getRelayState(delivery).partner).toBeNull();
    expect(screen.getByLabelText("6-digit pairing code")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  test("warns that the partner is not connected, and offers guidance on this phone", async () => {
    const { delivery, nav } = await startPairedPhones({ state });
    await setOnline(nav, false);
    const [order] = await delivery.acceptOffer("baemin");
    await delivery.perform(() => delivery.simulator.openApp("gotjang"));
    await renderApp(delivery);
    expect(screen.getByText("Address sent")).toBeOnTheScreen();
    expect(screen.getByText("Navigation phone not connected")).toBeOnTheScreen();

    await pressControl(delivery, "Guide on this phone");

    expect(listLaunches(delivery)).toEqual([order.pickup]);
  });

  test("shows the received stop on the navigation phone and opens it again", async () => {
    const { delivery, nav } = await startPairedPhones({ state });
    const [order] = await delivery.acceptOffer("baemin");
    await nav.perform(() => nav.simulator.openApp("gotjang"));
    await renderApp(nav);
    expect(screen.getByText("테헤란로 152")).toBeOnTheScreen();

    await pressControl(nav, "Open guidance");

    expect(listLaunches(nav)).toEqual([order.pickup, order.pickup]);
  });
});
