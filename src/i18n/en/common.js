export const common = {
  appName: "Gotjang",
  deliveryApp: {
    baemin: "Baemin Connect",
    coupang: "Coupang Eats",
    insung: "Insung Quick",
    scan: "Address Scan"
  },
  deliveryAppShort: { baemin: "Baemin", coupang: "Coupang", insung: "Insung", scan: "Scan" },
  navApp: { kakaonavi: "Kakao Navi", tmap: "Tmap", naver: "Naver Maps", kakaomap: "Kakao Map" },
  leg: { pickup: "Pickup", delivery: "Delivery" },
  legPlace: { pickup: "Pickup address", delivery: "Delivery address" },
  legInProgress: { pickup: "To pickup", delivery: "To delivery" },
  completeLeg: { pickup: "Pickup Complete", delivery: "Done" },
  action: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    delete: "Delete",
    dismissNotice: "Dismiss",
    retry: "Try again",
    save: "Save"
  },
  off: "Off",
  premium: "Premium",
  loading: "Loading",
  orderCount_one: "{{count}} order",
  orderCount_other: "{{count}} orders",
  stopCount_one: "{{count}} stop",
  stopCount_other: "{{count}} stops",
  tab: {
    index: "Home",
    route: "Route",
    ledger: "Ledger",
    stickers: "Stickers",
    settings: "Settings"
  },
  permissionBanner: {
    fix: "Fix",
    accessibility: { title: "Accessibility is off", body: "Guidance is paused" },
    connection: { title: "Accessibility stopped", body: "Turn it off and on again" },
    overlay: { title: "Overlays are off", body: "Guidance can't open" },
    location: { title: "Location is off", body: "Can't detect arrival" }
  },
  renderError: {
    title: "This screen couldn't be shown",
    body: "Automatic guidance keeps running, and your records are safe."
  }
};
