import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { RuntimeContext } from "@/runtime/runtime-context";

/** Everything that the routes need above the router, which supplies the safe-area provider. */
export function AppProviders({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
