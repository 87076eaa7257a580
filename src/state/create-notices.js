import { createStore } from "zustand/vanilla";

import { createTimer } from "@/runtime/create-timer";

const NOTICE_DURATION_MS = 4000;
const NOTICE_WITH_ACTION_DURATION_MS = 10_000;

/**
 * @typedef {object} Notice
 * @property {string} messageKey An i18n key. No message or parameter may contain an address.
 * @property {object} [params]
 * @property {"info" | "success" | "warning" | "danger"} [tone]
 * @property {{ labelKey: string, onPress: () => unknown }} [action]
 * @property {boolean} [shouldNotify] Also posts a system notification.
 */

/** The one short message on screen: a toast inside the app, an overlay over other apps. */
export function createNotices(runtime) {
  const { services, i18n, withErrorReporting } = runtime;
  const store = createStore(() => ({ notice: null }));
  const dismissTimer = createTimer(runtime);

  function dismissNotice() {
    store.setState({ notice: null });
  }

  const postNotification = withErrorReporting(({ messageKey, params }) =>
    services.notifications.postNotification({
      title: i18n.t("notices:notificationTitle"),
      body: i18n.t(messageKey, params)
    })
  );

  /** @param {Notice} request */
  function showNotice(request) {
    const notice = { tone: "info", ...request };
    store.setState({ notice });
    const durationMs = notice.action ? NOTICE_WITH_ACTION_DURATION_MS : NOTICE_DURATION_MS;
    dismissTimer.schedule(durationMs, dismissNotice);
    if (notice.shouldNotify) postNotification(notice);
  }

  const runNoticeAction = withErrorReporting(() => {
    const action = store.getState().notice?.action;
    dismissNotice();
    return action?.onPress();
  });

  return { store, showNotice, dismissNotice, runNoticeAction };
}
