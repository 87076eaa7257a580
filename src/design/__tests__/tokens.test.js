import { colors, gradients, tones } from "@/design/tokens";

// WCAG 2.2, success criterion 1.4.3.
const MIN_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `background` is blended over `colors.surface`. */
function calculateContrast(foreground, background) {
  const backgroundChannels = parseChannels(background);
  const alpha = backgroundChannels[3] ?? 1;
  const blendedChannels = parseChannels(colors.surface).map(
    (channel, index) => channel * (1 - alpha) + backgroundChannels[index] * alpha
  );
  const luminances = [parseChannels(foreground), blendedChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ...["background", "glow", "surface", "surfaceSelected", "dangerSurface"].map((name) => [
    colors.textMuted,
    colors[name]
  ]),
  ...Object.values(tones).map(({ color, fill }) => [color, fill]),
  ...gradients.primary.map((color) => [colors.white, color]),
  ...["pickup", "delivery", "danger"].map((name) => [colors.textOnAccent, colors[name]])
])("text in %s is readable on %s", (foreground, background) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
