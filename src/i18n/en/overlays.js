export const overlays = {
  suspendedSticker: "{{title}}, paused. Tap to turn on accessibility",
  dispatch: {
    app: { baemin: "Baemin", coupang: "Eats" },
    badge: { on: "ON", off: "OFF", unknown: "?", changing: "•••" },
    state: { on: "on", off: "off", unknown: "not seen yet", changing: "changing" },
    result: {
      on: "{{app}} dispatch is on",
      off: "{{app}} dispatch is off",
      offerOpen: "Answer the {{app}} offer first",
      notFound: "Couldn't find the {{app}} dispatch button. Please tap it yourself",
      unverified: "Couldn't tell whether {{app}} dispatch changed. Please check it"
    }
  },
  jobBar: { noAddress: "No address yet", finished: "Delivery finished" },
  history: {
    title: "Today's addresses",
    emptyTitle: "No addresses yet today",
    emptyBody: "Accept an offer or scan an address,\nand it shows up here."
  },
  scan: {
    foundCount_one: "{{count}} found",
    foundCount_other: "{{count}} found",
    selectTitle: "Tap an address",
    confirmTitle: "Is this the address?",
    confirm: { pickup: "Pickup", delivery: "Delivery" },
    next: "Next address",
    emptyTitle: "No address on this screen",
    emptyBody: "Scan again where the street\nand its number are shown.",
    unreadable: "This screen can't be read. Try again where the address is shown"
  },
  volume: {
    stream: { media: "Media", call: "Call" },
    level: "{{name}} volume {{index}} of {{maxIndex}}",
    lower: "{{name}} volume down",
    raise: "{{name}} volume up",
    refused: "Couldn't change the volume. Open Gotjang once, then try again"
  }
};
