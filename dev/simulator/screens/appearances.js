/**
 * Metrics in dp of each kind of view. The layout computes node bounds from them, and the preview
 * draws the view at those bounds.
 */
export const APPEARANCES = {
  hidden: { height: 0 },
  group: { gap: 8 },
  map: {},
  page: {},
  card: { padding: 14, gap: 5 },
  banner: { padding: 14, gap: 4 },
  title: { fontSize: 20, lineHeight: 27 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  bubble: { fontSize: 15, lineHeight: 21, padding: 10 },
  chip: { height: 36, fontSize: 13, lineHeight: 18 },
  activeChip: { height: 36, fontSize: 13, lineHeight: 18 },
  button: { height: 52, fontSize: 16, lineHeight: 22 },
  primaryButton: { height: 52, fontSize: 16, lineHeight: 22 },
  buttonLabel: { fontSize: 15, lineHeight: 21 },
  primaryButtonLabel: { fontSize: 16, lineHeight: 22 }
};
