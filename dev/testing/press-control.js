import { fireEvent, screen } from "expo-router/testing-library";

import { performAndRender } from "./render-app";

/** Presses the control with the accessible `name`, then lets the phone react and sheets close. */
export async function pressControl(phone, name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await performAndRender(phone);
  await performAndRender(phone, () => jest.advanceTimersByTime(500), 0);
}
