import { useIsNarrow } from "@/components/use-is-narrow";

const MIN_WIDTH_FOR_ICONS = 310;

/** False with large text, where a decorative icon would make its label break inside a word. */
export function useHasRoomForIcons() {
  return !useIsNarrow(MIN_WIDTH_FOR_ICONS);
}
