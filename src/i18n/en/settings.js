export const settings = {
  section: { guidance: "Guidance", app: "App" },
  navApp: {
    title: "Navigation app",
    installed: "Installed",
    notInstalled: "Not installed",
    missing: "{{app}} isn't on this phone",
    install: "Install",
    storeUnavailable: "The Play Store didn't open. Search for the app there."
  },
  vehicle: {
    title: "Vehicle",
    description: "Routes suit this vehicle where the navigation app allows it.",
    option: { motorcycle: "Motorcycle", bicycle: "Bicycle", walking: "Walking", car: "Car" }
  },
  autoStart: { title: "Auto-press start", description: "Starts guidance without a tap" },
  jobBar: { title: "Job bar", description: "Your stop, over the map" },
  phoneMode: {
    title: "Phone mode",
    requirements: "Two phones need Premium, and the same Google account on both.",
    option: {
      single: { label: "One phone", description: "Switches between apps for you" },
      dual_delivery: { label: "Delivery phone", description: "Two phones: this one takes offers" },
      dual_nav: { label: "Navigation phone", description: "Two phones: this one guides you" }
    }
  },
  privacyDescription: "Address use and deletion",
  permissions: { title: "Permissions", granted: "All on", missing: "{{missingCount}} off" },
  language: {
    title: "Language",
    option: { system: "Phone language", ko: "한국어", en: "English" }
  },
  version: "Version"
};
