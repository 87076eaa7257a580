export const route = {
  title: "Route Map",
  empty: {
    title: "No stops today",
    body: "Accept an offer to see it on the map.",
    finished_one: "You finished {{count}} stop. Well done.",
    finished_other: "You finished {{count}} stops. Well done.",
    navigationPhone: "Plan the route on the delivery phone."
  },
  map: {
    fit: "Show the whole route",
    showFinished: "Show finished stops",
    position: "My position",
    plain: "Positions only",
    offline: "Offline · positions only",
    improve: "Improve this map",
    pin: "Pin: {{stop}}"
  },
  sheet: { expand: "Expand the list", collapse: "Collapse the list", finished: "Finished" },
  summary: {
    straightDistance: "{{distance}} straight-line",
    tapHint: "Tap the pins to set the order",
    oneStop: "One stop to go",
    sorted: "Sorted from where you are",
    sortedFromFirstStop: "No location: sorted from stop 1",
    noPosition: "No location: measured from stop 1",
    changed: "Start to follow this order",
    running: "Guiding you in this order",
    tapping: "Which is stop {{number}}?",
    tappingHint: "Tap pins or rows in order",
    pickupFirst: "Tap its pickup first"
  },
  stop: {
    number: "Stop {{number}}",
    unordered: "Not ordered yet",
    unplaced: "Unplaced",
    pending: "Address pending",
    open: "Navigate to {{address}}",
    tapHint: "Makes this the next stop"
  },
  unplaced: {
    offline_one: "{{count}} unplaced stop gets its pin once you are online",
    offline_other: "{{count}} unplaced stops get their pins once you are online",
    online_one: "{{count}} unplaced stop opens by its address",
    online_other: "{{count}} unplaced stops open by their address"
  },
  suggestion: { message: "Reorder to save {{distance}} straight-line", apply: "Use it" },
  action: {
    sort: "Sort shortest",
    start: "Start",
    stop: "End",
    undo: "Undo",
    done: "Done"
  },
  premium: {
    title: "Sorting is a Premium feature",
    message:
      "One tap puts the nearest stop next, with each pickup before its delivery. Ordering by tapping the pins is free.",
    open: "See Premium"
  }
};
