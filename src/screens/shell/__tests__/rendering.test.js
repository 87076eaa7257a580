import { router } from "expo-router";
import { renderRouter, screen } from "expo-router/testing-library";
import { Profiler } from "react";

import { AppProviders } from "@/components/app-providers";

import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

test("a captured screen that changes nothing renders nothing", async () => {
  const phone = await startTestPhone();
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <AppProviders runtime={phone.runtime}>
      <Profiler id="routes" onRender={onRender}>
        {children}
      </Profiler>
    </AppProviders>
  );
  await phone.acceptOffer("baemin");
  await phone.perform(() => phone.simulator.openApp("baemin"));
  renderRouter("src/app", { wrapper });
  await performAndRender(phone);
  const captureCount = phone.simulator.records.captures.length;
  onRender.mockClear();

  await performAndRender(phone, phone.runtime.screenMonitor.requestCapture);

  expect(phone.simulator.records.captures.length).toBeGreaterThan(captureCount);
  expect(onRender).not.toHaveBeenCalled();
});

describe("a job change that the rider cannot see", () => {
  function queryPickupButton({ runtime }) {
    const label = runtime.i18n.t("common:completeLeg.pickup");
    return screen.queryByLabelText(label, { includeHiddenElements: true });
  }

  test("renders when the app returns to the front", async () => {
    const phone = await startTestPhone();
    await renderApp(phone);
    await performAndRender(phone, () => phone.simulator.openApp("baemin"));

    await performAndRender(phone, () => phone.simulator.baemin.assignJob({ leg: "pickup" }), 3000);
    expect(queryPickupButton(phone)).toBeNull();

    await performAndRender(phone, () => phone.simulator.openApp("gotjang"));
    expect(queryPickupButton(phone)).not.toBeNull();
  });

  test("renders when its tab is focused again", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer("baemin");
    await phone.perform(() => phone.simulator.openApp("gotjang"));
    await renderApp(phone);
    await performAndRender(phone, () => router.navigate("/settings"));
    const { jobs } = phone.runtime;

    await performAndRender(phone, () => jobs.cancelJob(jobs.store.getState().activeJobId));
    expect(queryPickupButton(phone)).not.toBeNull();

    await performAndRender(phone, () => router.navigate("/"));
    expect(queryPickupButton(phone)).toBeNull();
  });
});
