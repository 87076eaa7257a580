export const account = {
  signIn: {
    title: "Sign in",
    heading: {
      signedOut: "Sign in with your\nGoogle account",
      expired: "Sign in again\nto continue",
      signedIn: "You're signed in"
    },
    body: {
      signedOut: "Guidance and the ledger work without signing in.",
      expired: "You were signed out. Your records and unsent addresses are still here.",
      signedIn: "To use two phones, sign in to the same account on the other one."
    },
    benefits: {
      twoPhones: { title: "Pair two phones", body: "One account links both phones" },
      premium: { title: "Keep Premium", body: "It follows you to a new phone" },
      privacy: { title: "No name or email stored", body: "Just an ID and the phone's name" }
    },
    action: "Sign in with Google",
    inProgress: "Signing in",
    skip: "Not now",
    proceed: "Continue",
    outcome: {
      cancelled: "Sign-in was cancelled. Try again any time.",
      offline: "Couldn't reach the server. Check your connection and try again.",
      failed: "Couldn't sign in. Check that this phone has a Google account, then try again.",
      unavailable: "Sign-in isn't available in this version. Please update the app."
    }
  },
  premium: {
    heading: {
      free: "Keep your hands\non the handlebars",
      active: "Premium is active",
      expired: "Premium has ended"
    },
    status: { free: "Free plan", active: "Premium is active", expired: "Premium has ended" },
    pitch: "See what Premium adds",
    until: "Until {{date}}",
    endedOn: "Ended {{date}}",
    unlimited: "No end date",
    features: {
      autoAccept: { title: "Auto-Accept", body: "Takes offers in your range" },
      twoPhones: { title: "Two phones", body: "Navigate on another phone" },
      routeSort: { title: "Sort shortest", body: "Orders stops by distance" }
    },
    freeNote: "Automatic guidance, stickers and the ledger stay free.",
    expiredNote: "Your settings and records are kept.\nRenew to pick up where you left off.",
    storeAction: {
      free: "View on Google Play",
      active: "Manage on Google Play",
      expired: "View on Google Play"
    },
    signInAction: "Sign in to start",
    refresh: "Check my plan again",
    refreshed: "Your plan is up to date",
    unavailable: {
      title: "Couldn't check your plan",
      body: "Check your connection and try again.",
      activeBody: "Premium keeps working until its end date."
    },
    storeFailed: "Couldn't open Google Play. Check that it's installed."
  },
  section: {
    title: "Account",
    googleAccount: "Google account",
    signedOut: "Needed for two phones and Premium",
    signedIn: "Signed in",
    expired: "Please sign in again"
  },
  actions: {
    signOut: {
      label: "Sign out",
      title: "Sign out?",
      message:
        "This unpairs your other phone and stops Premium features on this one. Your delivery history and ledger stay.",
      done: "Signed out",
      failed: "Couldn't sign out. Check your connection and try again."
    },
    deleteAccount: {
      label: "Delete account",
      title: "Delete your account?",
      message:
        "You lose any remaining Premium time and every phone is signed out. This can't be undone. The delivery history and ledger on this phone stay.",
      done: "Account deleted",
      failed: "Couldn't delete the account. Check your connection and try again."
    }
  },
  notices: {
    sessionExpired: "You were signed out. Please sign in to Gotjang again",
    premiumEnded:
      "Premium has ended. Auto-Accept stops, and guidance opens on the phone that takes the offer"
  }
};
