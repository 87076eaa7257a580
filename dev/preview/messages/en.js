export const en = {
  title: "Simulator",
  quickStart: {
    title: "Try Gotjang",
    description:
      "Send an offer and tap 배차수락 (Accept) on the phone. Guidance opens to the pickup.",
    send: "Send a test offer",
    skipAndSend: "Skip setup and send an offer"
  },
  tab: { delivery: "Delivery", phone: "Phone", other: "More" },
  app: { gotjang: "Gotjang", agency: "Agency app (for Scan)" },
  deliveryApp: "Delivery app",
  openApp: "Open an app",
  offer: {
    title: "Send an offer",
    bundle: "Bundle of 2",
    banner: "As a banner",
    notification: "As a notification",
    unreadableFee: "Without a fee"
  },
  job: {
    title: "Situations",
    arrive: "Ride to the stop",
    cancel: "Cancel the order",
    showNextJob: "Show another order",
    showIncome: "Income screen",
    showChat: "Chat screen",
    breakLayout: "Hide addresses from its screens"
  },
  airplaneMode: "Airplane mode",
  position: { title: "Position", start: "Start", noFix: "No GPS" },
  permission: {
    title: "Permissions",
    accessibility: "Accessibility",
    overlay: "Display over other apps",
    location: "Location",
    notifications: "Notifications",
    battery: "Unrestricted battery"
  },
  installedApps: "Installed apps",
  systemSettings: {
    title: "Android settings",
    description: "Turn on what Gotjang may use.",
    back: "Back to Gotjang"
  },
  action: {
    openSecondPhone: { title: "Open a second phone", description: "A new tab with its own data" },
    addDemoData: { title: "Add demo data", description: "Fills the history and the ledger" },
    restart: { title: "Restart Gotjang", description: "Keeps what is stored" },
    reinstall: { title: "Reset the phone", description: "Returns to a fresh install" }
  },
  testLogin: "Google test account",
  signIn: { title: "Next sign-in", success: "Succeeds", cancel: "Cancelled", failure: "Fails" },
  billing: {
    title: "Subscription",
    server: "As on the server",
    premium: "Premium",
    free: "Free",
    expired: "Expired",
    unavailable: "Unavailable"
  }
};
