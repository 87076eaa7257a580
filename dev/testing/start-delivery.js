import { startTestPhone } from "./start-test-phone";

/** A phone whose one job in `app` is on its delivery leg. `options` are those of `startTestPhone`. */
export async function startDelivery(app, options) {
  const phone = await startTestPhone(options);
  const [order] = await phone.acceptOffer(app);
  await phone.perform(phone.simulator[app].completePickup);
  return { phone, order };
}
