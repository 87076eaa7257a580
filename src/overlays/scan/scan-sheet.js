import { formatRegion, formatStreetAddress } from "@/address/address";
import { colors, radii, spacing, tones } from "@/design/tokens";
import {
  createButton,
  createCaption,
  createColumn,
  createFittedText,
  createIcon,
  createRow,
  createText
} from "@/overlays/elements";

/** Without the system bar's inset. */
export const SHEET_CONTENT_HEIGHTS = { empty: 216, select: 132, confirm: 276 };

const LEG_BUTTONS = [
  { leg: "pickup", iconName: "store" },
  { leg: "delivery", iconName: "flag" }
];

function createHeader(title, { candidates, t }) {
  const { color, fill } = tones.info;
  const pill = { height: 30, padding: [0, 10, 0, 10], cornerRadius: 15, background: fill, gap: 4 };
  const countText = t("overlays:scan.foundCount", { count: candidates.length });
  return createRow({ width: "fill", height: 32, gap: spacing.xs }, [
    { ...title, weight: 1, maxFontScale: 1.1 },
    createRow(pill, [
      createIcon({ iconName: "scan-text", size: 16, color }),
      createText(countText, { color, fontSize: 13, maxFontScale: 1.1 })
    ])
  ]);
}

/** "Next" reaches highlights that the sheet covers or that did not fit on the screen. */
function createFooter({ candidates, selectedIndex, t }) {
  const nextIndex = ((selectedIndex ?? -1) + 1) % candidates.length;
  return createRow({ width: "fill", gap: spacing.xs }, [
    createButton({ label: t("common:action.close"), pressId: "close", weight: 1 }),
    candidates.length > 1 &&
      createButton({ label: t("overlays:scan.next"), pressId: `select:${nextIndex}`, weight: 1 })
  ]);
}

function createEmptyContent({ t }) {
  return [
    createColumn({ width: "fill", weight: 1, align: "center", justify: "center", gap: 6 }, [
      createIcon({ iconName: "scan-text", size: 28, color: colors.warning }),
      createText(t("overlays:scan.emptyTitle"), { fontSize: 18, maxFontScale: 1.15 }),
      createCaption(t("overlays:scan.emptyBody"), {
        fontSize: 15,
        maxFontScale: 1.15,
        maxLines: 2,
        textAlign: "center"
      })
    ])
  ];
}

function createSelectContent(context) {
  const title = createText(context.t("overlays:scan.selectTitle"), { fontSize: 17 });
  return [createColumn({ width: "fill", weight: 1 }, [createHeader(title, context)])];
}

function createConfirmContent(context, availableWidth) {
  const { candidates, selectedIndex, t } = context;
  const { address } = candidates[selectedIndex];
  const region = formatRegion(address);
  const streetStyle = { availableWidth, fontSize: 28, minFontSize: 18 };
  const legButtons = LEG_BUTTONS.map(({ leg, iconName }) =>
    createButton({
      label: t(`overlays:scan.confirm.${leg}`),
      iconName,
      variant: leg,
      fontSize: 18,
      pressId: `confirm:${leg}`,
      weight: 1,
      height: 64
    })
  );
  return [
    createHeader(createCaption(t("overlays:scan.confirmTitle"), { fontSize: 15 }), context),
    createColumn({ width: "fill", weight: 1 }, [
      createFittedText(formatStreetAddress(address), streetStyle),
      region && createCaption(region, { fontSize: 15 })
    ]),
    createRow({ width: "fill", gap: spacing.xs }, legButtons)
  ];
}

const CONTENT_FACTORIES = {
  empty: createEmptyContent,
  select: createSelectContent,
  confirm: createConfirmContent
};

/** @param {"empty" | "select" | "confirm"} step */
export function createScanSheet(step, { inset, isAtTop, ...frame }, context) {
  const [topRadius, bottomRadius] = isAtTop ? [0, radii.sheet] : [radii.sheet, 0];
  const [topInset, bottomInset] = isAtTop ? [inset, 0] : [0, inset];
  const fields = {
    ...frame,
    gap: spacing.xs,
    padding: [spacing.md + topInset, spacing.lg, spacing.md + bottomInset, spacing.lg],
    background: colors.surface,
    cornerRadius: [topRadius, topRadius, bottomRadius, bottomRadius]
  };
  const content = CONTENT_FACTORIES[step](context, frame.width - 2 * spacing.lg);
  return createColumn(fields, [...content, createFooter(context)]);
}
