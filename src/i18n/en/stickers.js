export const stickers = {
  title: {
    switch: "Switch apps",
    scan: "Scan address",
    baemin_toggle: "Baemin dispatch",
    coupang_toggle: "Coupang dispatch",
    history: "Today's addresses",
    volume: "Volume"
  },
  description: {
    switch: "Orders or guidance",
    scan: "From any screen",
    baemin_toggle: "Offers on or off",
    coupang_toggle: "Go online or offline",
    history: "Reopen guidance",
    volume: "Media and calls"
  },
  preview: {
    title: "Preview",
    label: "Preview: {{titles}}",
    empty: "No stickers are on. Turn one on below.",
    paused: "Go on duty on Home to show these over other apps.",
    suspended: "Stickers stay grey until accessibility is back on.",
    navigationPhone: "A navigation phone shows only volume and app stickers."
  },
  reorder: {
    start: "Reorder",
    finish: "Done",
    up: "Move {{title}} up",
    down: "Move {{title}} down"
  },
  uninstalled: "No longer installed",
  removeApp: "Remove {{title}}",
  addApp: "Add app",
  appLimit: "You can add up to {{maximum}} apps. Remove one first",
  picker: {
    search: "Search by name",
    added: "Added",
    noMatchTitle: "No matching app",
    noMatchBody: "Check the name, or install the app first.",
    errorTitle: "Couldn't list your apps"
  },
  resetPositions: {
    title: "Reset positions",
    description: "Stickers and the job bar",
    done: "Positions reset"
  }
};
