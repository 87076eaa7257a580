export const onboarding = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  next: "Next",
  safety: {
    title: "Accept, and\ngo straight there",
    body: "No more copying addresses.\nGuidance opens as you accept.",
    drivingTitle: "Never tap while driving",
    drivingBody: "Stop somewhere safe first",
    addressTitle: "Addresses stay private",
    addressBody: "Only for guidance, your other phone and your history",
    start: "I understand, let's start"
  },
  disclosure: {
    title: "How Gotjang uses\naccessibility",
    sheetTitle: "How accessibility is used",
    body: "Gotjang uses the accessibility service to read delivery app screens and press buttons, even while it is in the background.",
    topic: {
      reading: {
        title: "Reads your delivery apps",
        body: "Addresses, fees and offer alerts in Baemin Connect, Coupang Eats and Insung Quick, to open guidance and keep a record on this phone."
      },
      scanning: {
        title: "Reads more only on a tap",
        body: "Address Scan reads the app in front. Import Income reads a delivery app's income screen."
      },
      pressing: {
        title: "Presses only what you turn on",
        body: "Opening, accepting and rejecting offers by your fee range, dispatch on or off from a sticker, and the start button on the navigation app's screen."
      },
      geocoding: {
        title: "Sends our server the street only",
        body: "The area and street name, and if needed your position to about 10 km, to find coordinates. Never the building number, and the server keeps none of it."
      },
      transfer: {
        title: "Shares addresses only for guidance",
        body: "Your navigation app gets the destination. With two phones, it travels encrypted through our server to your navigation phone."
      }
    },
    withoutConsent:
      "The ledger works even if you decline. You can turn the permission off in your phone's settings at any time.",
    agree: "Agree",
    decline: "Decline"
  },
  permissions: {
    title: "Gotjang needs\nthree permissions",
    body: "You can turn them off at any time.",
    granted: "On",
    openSettings: "Open settings",
    later: "Not now",
    finish: "OK",
    complete: "Required permissions are on",
    missing_one: "Turn on {{count}} permission",
    missing_other: "Turn on {{count}} permissions",
    recommended: "Recommended",
    settingsUnavailable: "Settings didn't open. Find Gotjang in your phone's settings.",
    accessibility: {
      title: "Accessibility",
      purpose: "Reads addresses and fees",
      review: "Read and agree",
      directions: "Turn on Gotjang under “Installed apps”.",
      reconnect: "It is on, but has stopped. Turn Gotjang off and on again in settings."
    },
    overlay: { title: "Display over apps", purpose: "Opens guidance and stickers" },
    location: {
      title: "Location",
      purpose: "Area, route and arrival",
      allow: "Allow location",
      blocked: "Allow it under “Permissions” in App info."
    },
    notifications: {
      title: "Notifications",
      purpose: "Warns of a missed address",
      denied: "Turn notifications on in your phone's settings"
    },
    battery: { title: "Unrestricted battery", purpose: "Keeps running all shift" }
  },
  help: {
    restricted: {
      title: "Is the switch locked?",
      body: "From Android 13, the switch is locked for apps installed outside the Play Store.",
      step1:
        "Tap Gotjang once in accessibility settings, and close the “Restricted setting” message.",
      step2: "In App info, open the top-right menu and tap “Allow restricted settings”.",
      step3: "Return to accessibility settings and turn Gotjang on.",
      action: "Open App info"
    },
    battery: {
      title: "Remove battery limits",
      body: "Power saving can stop Gotjang during a shift.",
      step1: "In battery settings, choose “All apps” and find Gotjang.",
      step2: "Choose “Unrestricted” or “Don't optimize”.",
      step3: "On a Galaxy, also add Gotjang to “Never sleeping apps”.",
      action: "Open battery settings"
    }
  },
  navigation: { title: "Which app should\nguide you?", body: "It opens when you accept an offer." },
  phoneMode: {
    title: "How many phones\ndo you ride with?",
    body: "You can change this in Settings.",
    finish: "Start riding",
    pair: "Continue to pairing"
  }
};
