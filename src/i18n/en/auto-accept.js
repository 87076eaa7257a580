export const autoAccept = {
  title: "Auto-Accept",
  pitch: "Only fees you want",
  summary: "{{app}} ₩{{min}}–{{max}}",
  turnOn: "Turn on",
  options: {
    enabled: {
      title: "Use Auto-Accept",
      subtitle: "Takes offers in range",
      reminder: "Offers are accepted without confirmation. The platform may restrict automation.",
      question: "Turn on Auto-Accept?",
      warning:
        "Offers in your range are accepted without confirmation. The platform may restrict accounts that automate. It starts when you save."
    },
    autoReject: {
      title: "Reject other offers",
      subtitle: "When off, you choose",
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
    unit: "won",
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
      notOpened: "Couldn't be opened",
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
      ranges: { title: "A range for each app", subtitle: "For single and bundled orders" },
      certainty: {
        title: "Presses only when sure",
        subtitle: "Unreadable fees are left to you"
      }
    }
  },
  notices: {
    saved: "Saved",
    turnedOff: "Auto-Accept is off",
    accepted: "Accepted the {{fee}} {{app}} offer",
    rejected: "Rejected the {{fee}} {{app}} offer: outside your range",
    ignored: "The {{fee}} {{app}} offer is outside your range and left to you",
    unreadable: "Couldn't read the {{app}} offer's fee or buttons. Please answer it yourself",
    notOpened: "Couldn't open the {{app}} offer. Please open it yourself",
    noEffect: "Pressing the {{fee}} {{app}} offer had no effect. Please check it",
    unconfirmed: "Couldn't confirm what happened to the {{fee}} {{app}} offer. Please check it"
  }
};
