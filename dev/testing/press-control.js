import { fireEvent, screen } from "expo-router/testing-library";

import { DOUBLE_TAP_INTERVAL_MS } from "@/jobs/create-jobs";

import { performAndRender } from "./render-app";

/** Presses the control with the accessible `name`, then lets the phone react and sheets close. */
export async function pressControl(phone, name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await performAndRender(phone);
  await performAndRender(phone, () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS), 0);
}
