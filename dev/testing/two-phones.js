import { startTestPhone } from "./start-test-phone";

export const DELIVERY_PHONE_NAME = "Galaxy S25";
export const NAV_PHONE_NAME = "Galaxy S23";

/** Takes the options of `startTestPhone`, and signs in with the simulator's test login. */
export async function startSignedInPhone(options) {
  const phone = await startTestPhone(options);
  await phone.perform(phone.runtime.account.signIn);
  return phone;
}

/** Starts a signed-in phone on the server and clock of `phone`. `state` is the simulator's. */
export function startOtherPhone({ server, clock }, state) {
  return startSignedInPhone({ server, clock, state: { deviceName: NAV_PHONE_NAME, ...state } });
}

export function getRelayState({ runtime }) {
  return runtime.relay.store.getState();
}

export async function requestCode(phone) {
  await phone.perform(phone.runtime.relay.requestCode, 0);
  return getRelayState(phone).pairingCode.code;
}

export function enterCode(phone, code) {
  return phone.perform(() => phone.runtime.relay.joinPairing(code), 0);
}

export async function pairPhones(delivery, nav) {
  return enterCode(nav, await requestCode(delivery));
}

/** Two phones of one premium account, paired and connected. */
export async function startPairedPhones({ state } = {}) {
  const delivery = await startSignedInPhone({
    state: { deviceName: DELIVERY_PHONE_NAME, ...state }
  });
  const nav = await startOtherPhone(delivery, state);
  await pairPhones(delivery, nav);
  return { delivery, nav, server: delivery.server, clock: delivery.clock };
}

export function setOnline(phone, isOnline) {
  return phone.perform(() => phone.simulator.setState({ isOnline }), 0);
}
