export const autoAccept = {
  title: "Auto-Accept",
  pitch: "Take only the fees you want",
  summary: "{{app}} ₩{{min}}–{{max}}",
  turnOn: "Turn on",
  options: {
    enabled: {
      title: "Use Auto-Accept",
      subtitle: "Takes offers in your range at once",
      reminder: "Offers are accepted without confirmation. The platform may restrict automation.",
      question: "Turn on Auto-Accept?",
      warning:
        "Offers in your range are accepted without confirmation. The platform may restrict accounts that automate. It starts when you save."
    },
    autoReject: {
      title: "Reject other offers",
      subtitle: "When off, they are left for you to choose",
      reminder: "Offers above your maximum are rejected too, which lowers your acceptance rate.",
      question: "Turn on auto-reject?",
      warning:
        "Offers below your minimum are rejected, and so are offers above your maximum. Every rejection lowers your acceptance rate, which can cost you missions and promotions."
    }
  },
  range: {
    single: "Single order fee",
    bundle: "Bundle total fee",
    min: "{{title}}, minimum",
    max: "{{title}}, maximum",
    unit: "₩",
    minAboveMax: "The minimum is above the maximum"
  },
  decisions: {
    title: "Recent decisions",
    empty: "What happened to each offer is listed here.",
    results: {
      accepted: "Accepted",
      rejected: "Rejected",
      ignored: "Left to you",
      unreadable: "Fee or button unreadable",
      notOpened: "Could not be opened",
      noEffect: "Pressed, no effect",
      unconfirmed: "Pressed, not confirmed"
    },
    feePositions: { inRange: "In range", belowMin: "Below minimum", aboveMax: "Above maximum" }
  },
  premium: {
    title: "The fees you want, hands-free",
    body: "Auto-Accept is a Premium feature.",
    action: "See Premium",
    benefits: {
      ranges: { title: "A range for each app", subtitle: "Baemin and Coupang, single and bundle" },
      certainty: {
        title: "Presses only when sure",
        subtitle: "An unreadable fee is left to you, with a notice"
      }
    }
  },
  notices: {
    saved: "Saved",
    turnedOff: "Auto-Accept is off",
    accepted: "Accepted the {{fee}} {{app}} offer",
    rejected: "Rejected the {{fee}} {{app}} offer: outside your range",
    ignored: "The {{fee}} {{app}} offer is outside your range and left to you",
    unreadable: "Could not read the {{app}} offer's fee or buttons. Please answer it yourself",
    notOpened: "Could not open the {{app}} offer. Please open it yourself",
    noEffect: "Pressing the {{fee}} {{app}} offer had no effect. Please check it",
    unconfirmed: "Could not confirm what happened to the {{fee}} {{app}} offer. Please check it"
  }
};
