// This file imports nothing from React Native, because overlays use it outside React.

export const colors = {
  background: "#080D19",
  backgroundEnd: "#0C1326",
  glow: "#14214A",
  card: "rgba(19, 28, 50, 0.82)",
  /** Sheets, the tab bar and overlays. */
  surface: "#121B33",
  surfaceSelected: "#27345C",
  control: "rgba(255, 255, 255, 0.06)",
  input: "rgba(8, 13, 25, 0.6)",
  track: "#2A3557",
  backdrop: "#03060E",
  border: "rgba(150, 178, 255, 0.15)",
  borderStrong: "rgba(110, 145, 255, 0.45)",
  divider: "rgba(150, 178, 255, 0.12)",
  text: "#F5F8FF",
  textSecondary: "#C3CDE6",
  textMuted: "#93A0C0",
  textOnAccent: "#080D19",
  white: "#FFFFFF",
  primary: "#2F5FF0",
  accent: "#3DDCFF",
  pickup: "#FFC24B",
  delivery: "#3DDCFF",
  success: "#3BE3A2",
  switchOn: "#1FB981",
  warning: "#FFC24B",
  danger: "#FF7085",
  dangerSurface: "#351C31",
  premium: "#BBA8FF"
};

function createTone(color) {
  return { color, fill: `${color}24`, border: `${color}73` };
}

/** The values of every `tone` prop. `fill` and `border` are translucent (#RRGGBBAA). */
export const tones = {
  neutral: createTone(colors.textMuted),
  info: createTone(colors.accent),
  pickup: createTone(colors.pickup),
  delivery: createTone(colors.delivery),
  success: createTone(colors.success),
  warning: createTone(colors.warning),
  danger: createTone(colors.danger),
  premium: createTone(colors.premium)
};

export const gradients = {
  primary: ["#6A45F5", "#2F5FF0", "#0877C9"],
  brand: ["#7A54FF", "#2F5FF0", "#18B9F0"],
  buttonHighlight: [
    "rgba(255, 255, 255, 0.16)",
    "rgba(255, 255, 255, 0)",
    "rgba(255, 255, 255, 0)"
  ],
  /** Fades scrolling content out above a footer or the tab bar. */
  bottomFade: [`${colors.backgroundEnd}00`, colors.backgroundEnd, colors.backgroundEnd],
  cardHighlight: ["rgba(255, 255, 255, 0.05)", "rgba(255, 255, 255, 0)"]
};

export const shadows = {
  primary: "0 8px 24px rgba(47, 95, 240, 0.35)",
  floating: "0 10px 28px rgba(0, 0, 0, 0.5)"
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28 };

export const radii = { xs: 8, sm: 12, md: 16, card: 20, sheet: 24, pill: 999 };

export const sizes = {
  screenMargin: 20,
  contentMaxWidth: 560,
  touchTarget: 48,
  button: 56,
  jobButton: 68,
  tabBar: 68
};

export const durations = { fast: 80, normal: 160, slow: 220 };

export const fonts = {
  medium: "Pretendard-Medium",
  semiBold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold"
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 }
};
