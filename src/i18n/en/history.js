export const history = {
  title: "History",
  today: "Today",
  dayTotals: "{{doneCount}} done · {{fees}}",
  bundle: "bundle",
  state: {
    to_pickup: "To pickup",
    to_delivery: "To delivery",
    done: "Done",
    cancelled: "Cancelled",
    rejected: "Not taken"
  },
  timedOut: "Auto-closed",
  openGuidance: "Opens guidance",
  retention: "Jobs stay on this phone for 90 days.",
  empty: { title: "No jobs yet", body: "Accept an offer, and its addresses\nare listed here." },
  loadFailed: "Your jobs couldn't be loaded",
  detail: {
    title: "Job details",
    notFound: "Job not found",
    notFoundBody: "It was deleted, or is over 90 days old."
  },
  uses: {
    title: "Where the addresses went",
    type: { navigation: "Opened in {{recipient}}", transfer: "Sent to {{recipient}}" },
    none: "Never passed to a navigation app or another phone.",
    noAddress: "No address is stored."
  },
  deletion: {
    title: "Delete this job",
    question: "Delete this job?",
    consequence: "Its addresses and their uses are deleted from this phone. This can't be undone.",
    done: "Job deleted"
  }
};
