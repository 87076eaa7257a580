export const home = {
  masterSwitch: "Automatic guidance",
  status: { running: "On duty", suspended: "No access", paused: "Paused" },
  waiting: { title: "No job in progress", body: "Accept an offer and it appears here." },
  paused: {
    title: "You're on a break",
    body: "Offers aren't read while paused.",
    resume: "Go on duty"
  },
  openApp: "Open {{app}}",
  reopenGuidance: "Reopen guidance",
  typeAddress: "Type the address",
  straightDistance: "{{distance}} direct",
  pickedUp: "Picked up",
  addressLater: "Not shown yet",
  missingAddress: {
    pending: {
      title: "Waiting for the address",
      body: "Guidance opens once the delivery app shows it."
    },
    unscanned: { title: "Scan the next address", body: "Use the Scan sticker to add it." },
    notFound: {
      title: "Address not found — use Scan",
      body: "Tap the Scan sticker in the delivery app."
    }
  },
  finished: "Delivery finished",
  upcoming: { title: "Up next", hint: "Switches to this job" },
  stats: { done: "Done today", doneCount: "{{doneCount}}", fees: "Fees today" },
  todayAddresses: "Today's addresses",
  menu: {
    title: "Job options",
    noAddress: "No address yet",
    finish: "Finish job",
    finishDescription: "Records it as delivered",
    cancel: "Cancel job",
    cancelDescription: "In Gotjang only"
  },
  cancellation: {
    title: "Cancel this job?",
    message: "Only Gotjang's guidance ends. Cancel the order itself in the delivery app.",
    keep: "Keep going"
  },
  addressForm: {
    title: { pickup: "Edit pickup address", delivery: "Edit delivery address" },
    label: "Road or lot address, in Korean",
    placeholder: "강남구 테헤란로 152",
    hint: "Saved up to the building number.",
    recognized: "Will be saved as {{address}}",
    invalid:
      "That isn't an address we can read. Include the number, as in “테헤란로 152” or “역삼동 737”."
  },
  blockedStop: {
    title: "Choose a navigation app",
    notInstalled: "{{app}} isn't on this phone.",
    unsupported: "{{app}} couldn't open this address.",
    open: "Switch to it and start guidance",
    install: "Install from the Play Store"
  }
};
