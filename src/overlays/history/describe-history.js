import { formatStreetAddress } from "@/address/address";
import { colors, radii, sizes, spacing, tones } from "@/design/tokens";
import { getFormatters } from "@/i18n/format";
import {
  createCaption,
  createCloseButton,
  createColumn,
  createFittedText,
  createIcon,
  createRow,
  createText,
  DIVIDER,
  SURFACE
} from "@/overlays/elements";
import { getSafeArea } from "@/overlays/screen-area";

const MAX_WIDTH = 480;
const ROW_HEIGHT = 64;
const ICON_SIZE = 22;
const LEG_PILL_WIDTHS = { ko: 46, en: 70 };
// A window that covered the whole app behind it would hide that app's offers from accessibility.
const MAX_HEIGHT_FRACTION = 0.62;
const GUIDANCE_ICON = createIcon({ iconName: "navigation", size: ICON_SIZE, color: colors.accent });

function createLegPill(label, leg, width) {
  const { color, fill } = tones[leg];
  return createRow({ width, height: 28, cornerRadius: 14, background: fill, justify: "center" }, [
    createText(label, { color, fontSize: 13, maxFontScale: 1 })
  ]);
}

function createStopRow(stop, { width, language, t }) {
  const street = formatStreetAddress(stop.address);
  const legLabel = t(`common:leg.${stop.leg}`);
  const time = getFormatters(language).formatTime(stop.receivedAt);
  const details = `${time} · ${t(`common:deliveryAppShort.${stop.sourceApp}`)}`;
  const pillWidth = LEG_PILL_WIDTHS[language];
  const availableWidth = width - pillWidth - ICON_SIZE - 2 * (spacing.md + spacing.sm);
  const fields = {
    width: "fill",
    minHeight: ROW_HEIGHT,
    gap: spacing.sm,
    padding: [spacing.xxs, 0, spacing.xxs, 0],
    pressId: `open:${stop.id}`,
    accessibilityLabel: `${legLabel}, ${street}, ${details}`
  };
  return createRow(fields, [
    createLegPill(legLabel, stop.leg, pillWidth),
    createColumn({ weight: 1, gap: 2 }, [
      createFittedText(street, { availableWidth, fontSize: 18, minFontSize: 16 }),
      createCaption(details)
    ]),
    GUIDANCE_ICON
  ]);
}

function createStopList(stops, maxHeight, context) {
  const rows = stops.flatMap((stop, index) => [index > 0 && DIVIDER, createStopRow(stop, context)]);
  const list = createColumn({ width: "fill", padding: [0, spacing.md, 0, spacing.md] }, rows);
  return { type: "scroll", width: "fill", maxHeight, children: [list] };
}

function createEmptyState(t) {
  const { color, fill } = tones.info;
  const disc = { width: 56, height: 56, cornerRadius: 28, background: fill, justify: "center" };
  const centered = { textAlign: "center", maxLines: 3 };
  const padding = [0, spacing.lg, spacing.lg, spacing.lg];
  return createColumn({ width: "fill", align: "center", gap: spacing.xs, padding }, [
    createRow(disc, [createIcon({ iconName: "history", size: 28, color })]),
    createText(t("overlays:history.emptyTitle"), centered),
    createCaption(t("overlays:history.emptyBody"), { ...centered, fontSize: 15 })
  ]);
}

/** @param {object[]} stops Today's stops that have an address, newest first. */
export function describeHistory(stops, { metrics, language, t }) {
  const area = getSafeArea(metrics);
  const width = Math.min(area.width, MAX_WIDTH);
  // Half a row stays visible, to show that the list scrolls.
  const rowCount = Math.floor((area.height * MAX_HEIGHT_FRACTION - sizes.button) / ROW_HEIGHT);
  const maxListHeight = (rowCount + 0.5) * (ROW_HEIGHT + 1);
  const header = createRow({ width: "fill", padding: [spacing.xxs, 0, 0, spacing.md] }, [
    createRow({ weight: 1, gap: 6 }, [
      createText(t("overlays:history.title"), { fontSize: 18, maxFontScale: 1.15 }),
      stops.length > 0 &&
        createText(String(stops.length), { fontSize: 18, maxFontScale: 1.15, color: colors.accent })
    ]),
    createCloseButton(t)
  ]);
  const root = createColumn({ ...SURFACE, width, padding: [0, 0, radii.sm, 0] }, [
    header,
    stops.length > 0
      ? createStopList(stops, maxListHeight, { width, language, t })
      : createEmptyState(t)
  ]);
  const x = area.left + (area.width - width) / 2;
  return { id: "history", x, y: area.top, isDraggable: false, root };
}
