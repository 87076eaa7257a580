export const pairing = {
  title: "Two phones",
  role: { delivery: "Delivery phone", nav: "Navigation phone" },
  thisPhone: "This phone",
  facts: {
    account: { title: "One Google account", body: "Sign in on both phones" },
    encryption: { title: "Addresses are encrypted", body: "Only your phones read them" }
  },
  requirement: {
    heading: "Offers on one phone,\nguidance on the other",
    signIn: { body: "Sign in first to pair your phones.", action: "Sign in" },
    premium: { body: "Pairing is a Premium feature.", action: "See Premium" }
  },
  code: {
    heading: "Enter this code on\nthe navigation phone",
    expiredHeading: "This code has expired\nGet a new one",
    failedHeading: "Couldn't get\na pairing code",
    label: "Pairing code {{digits}}",
    loading: "Getting a code",
    remaining: "{{time}} left",
    expired: "Expired",
    renew: "Get a new code"
  },
  entry: {
    heading: "Enter the code from\nthe delivery phone",
    label: "6-digit pairing code",
    hint: "It's under “Two phones” on that phone",
    action: "Pair",
    inProgress: "Pairing",
    remainingAttempts_one: "{{count}} try left before a 10-minute lock.",
    remainingAttempts_other: "{{count}} tries left before a 10-minute lock.",
    lockedHeading: "Entry is locked after\n5 wrong codes",
    lockedRemaining: "Try again in {{time}}"
  },
  failure: {
    wrongCode: { title: "Wrong or expired code", body: "Check the code on the delivery phone." },
    differentAccount: {
      title: "The accounts are different",
      body: "Use one Google account on both."
    },
    offline: { title: "Couldn't reach the server", body: "Check your connection and try again." },
    failed: { title: "That didn't work", body: "Please try again in a moment." }
  },
  paired: {
    heading: "Paired with\n{{name}}",
    unreachableHeading: "Can't reach\n{{name}}",
    openHome: "Go to Home",
    explanation: {
      delivery: "Accepted offers open on that phone",
      nav: "Offers accepted there open here"
    },
    unused: "The phones aren't working together now",
    resume: "Use two phones",
    replace: "Pair another",
    replaceNote: "Pairing a new phone\nunpairs {{name}}.",
    unpair: "Unpair",
    unpairTitle: "Unpair the phones?",
    unpairMessage:
      "{{name}} is unpaired too. Guidance then opens on the phone that takes the offer."
  },
  link: {
    connecting: "Connecting",
    connected: "Connected",
    offline: "Offline",
    partnerOffline: "No answer",
    unused: "Not in use"
  },
  warning: {
    offline: {
      delivery: { title: "This phone is offline", body: "Sending resumes once it's online." },
      nav: { title: "This phone is offline", body: "Addresses arrive once it reconnects." }
    },
    partnerOffline: {
      delivery: {
        title: "Navigation phone not connected",
        body: "Check that it's online and on duty."
      },
      nav: {
        title: "Delivery phone not connected",
        body: "Check that it's online and on duty."
      }
    }
  },
  row: {
    pitch: "One for navigation",
    notPaired: "No phone paired yet",
    pairedWith: "Paired with {{name}}"
  },
  transfer: {
    queued: { title: "Address queued", body: "To be sent to {{name}}" },
    sent: { title: "Address sent", body: "Waiting for {{name}}" },
    delivered: { title: "Address delivered", body: "{{name}} received it" },
    expired: { title: "Address not delivered", body: "Dropped after 30 minutes" },
    guideHere: "Guide on this phone",
    signInTitle: "Please sign in again",
    signInBody: "Until then, guidance opens on this phone.",
    signInAction: "Sign in"
  },
  navigationPhone: {
    waiting: {
      title: "Waiting for the delivery phone",
      body: "Accepted offers open here."
    },
    paused: { title: "Guidance is paused", body: "Turn on the switch above to resume." },
    notPaired: {
      title: "Pair your delivery phone",
      body: "Guidance then opens on this phone.",
      action: "Pair a phone"
    },
    signIn: {
      title: "Please sign in again",
      body: "This phone receives addresses only while signed in.",
      action: "Sign in"
    },
    premium: {
      title: "Premium has ended",
      body: "For now, guidance opens on the delivery phone.",
      action: "See Premium"
    },
    addressPending: "Waiting for the address",
    receivedAt: "Received {{time}}",
    openGuidance: "Open guidance"
  },
  notices: {
    unpaired: "The phones are no longer paired",
    updateExpired: "An address that didn't reach the navigation phone in 30 minutes was dropped",
    guidingHereAfterPremium: "Premium has ended, so guidance opens on this phone",
    guidingHereAfterUnpairing: "The navigation phone is no longer linked, so guidance opens here",
    stopEnded: "This delivery has ended. You can close guidance",
    receivedTooLate:
      "An address over 30 minutes old wasn't opened. If this repeats, check both phones' clocks",
    unreadableUpdate: "An address couldn't be verified. Send it again from the delivery phone"
  }
};
