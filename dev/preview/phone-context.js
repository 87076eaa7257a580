import { createContext, useContext } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import { RuntimeContext } from "@/runtime/runtime-context";

const PhoneContext = createContext(null);

/** The simulator's UI uses the app's components, which need its runtime and messages. */
export function PhoneProvider({ phone, children }) {
  return (
    <PhoneContext value={phone}>
      <RuntimeContext value={phone.runtime}>
        <I18nextProvider i18n={phone.runtime.i18n}>{children}</I18nextProvider>
      </RuntimeContext>
    </PhoneContext>
  );
}

export function usePhone() {
  return useContext(PhoneContext);
}

export function useSimulatorState(selector) {
  return useStore(usePhone().simulator.store, selector);
}
