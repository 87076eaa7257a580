import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";

import { AppProviders } from "@/components/app-providers";

import { performAndRender } from "../../../../dev/testing/render-app";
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
