import { fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "./press-control";
import { performAndRender, renderApp } from "./render-app";
import { startLedgerPhone } from "./start-ledger-phone";

/** Renders `path` in English on a phone whose ledger holds `entries`. */
export async function renderLedger(path, entries, { settings, ...options } = {}) {
  const phone = await startLedgerPhone(entries, {
    ...options,
    settings: { language: "en", ...settings }
  });
  await renderApp(phone, path);

  const press = (name, role) => pressControl(phone, name, role);

  function enterText(label, text) {
    return performAndRender(phone, () => fireEvent.changeText(screen.getByLabelText(label), text));
  }

  return { phone, press, enterText };
}
