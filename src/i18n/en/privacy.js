export const privacy = {
  title: "Privacy",
  notCollected: "Messages, chats, contacts, financial details and passwords are never collected.",
  stored: {
    title: "Stored on this phone",
    count_one: "{{formattedCount}} address",
    count_other: "{{formattedCount}} addresses",
    retention: "Each address is deleted after 90 days.",
    lastExpiry: "These will all be gone by {{date}}.",
    streets_one: "The coordinates of {{count}} street, kept for speed, are deleted too.",
    streets_other: "The coordinates of {{count}} streets, kept for speed, are deleted too."
  },
  section: {
    uses: "Addresses have three uses",
    reading: "What is read and kept",
    controls: "Turn off and delete"
  },
  topic: {
    navigation: { title: "Guidance", body: "Your navigation app gets the destination." },
    transfer: {
      title: "Your other phone",
      body: "Sent encrypted. Only your paired phone can read it."
    },
    history: { title: "Your history", body: "Only on this phone, never backed up." },
    screens: {
      title: "Only delivery apps are read",
      body: "While you are on duty or importing income. The navigation app is read only to find its start button, and any other app once, when you tap Scan."
    },
    kept: {
      title: "Kept up to the building number",
      body: "Unit numbers, door codes, phone numbers, names and requests are dropped at once."
    },
    server: {
      title: "The server sees only the street",
      body: "It gets the area and street name, and if needed your position to about 10 km, to find coordinates. It keeps none of it."
    }
  },
  revoke: { title: "Turn off accessibility", body: "Switch Gotjang off to stop all reading" },
  deleteOne: { title: "Delete one job", body: "Choose it in History" },
  deletion: {
    addresses: {
      title: "Delete all addresses",
      summary: "Keeps your ledger and settings",
      question: "Delete all addresses?",
      consequence:
        "Current and past jobs are deleted, and this can't be undone. Your ledger and settings stay.",
      done: "All addresses deleted"
    },
    everything: {
      title: "Delete everything",
      summary: "Returns to a fresh install",
      question: "Delete everything?",
      consequence:
        "Jobs, the ledger and settings are deleted from this phone, and you are signed out. This can't be undone. Your account can be deleted separately in Settings.",
      done: "Everything deleted"
    }
  },
  deletionFailed: "Not everything was deleted. Try again in a moment."
};
