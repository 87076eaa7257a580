import { useCallback } from "react";
import { StyleSheet } from "react-native";
import Sortable from "react-native-sortables";

import { Card } from "@/components/card";
import { durations } from "@/design/tokens";
import { useRuntime } from "@/runtime/runtime-context";
import { StickerRow } from "@/screens/stickers/sticker-row";

function moveId(ids, index, offset) {
  const movedIds = ids.filter((_, otherIndex) => otherIndex !== index);
  movedIds.splice(index + offset, 0, ids[index]);
  return movedIds;
}

/** `scrollRef` is the animated ref of the scroll view, which scrolls during a drag. */
export function StickerList({ stickers, isReordering, scrollRef }) {
  const { overlays } = useRuntime();

  const renderRow = useCallback(
    ({ item, index }) => {
      const ids = stickers.map(({ id }) => id);
      return (
        <StickerRow
          sticker={item}
          isReordering={isReordering}
          isFirst={index === 0}
          isLast={index === ids.length - 1}
          onMove={(offset) => overlays.reorderStickers(moveId(ids, index, offset))}
        />
      );
    },
    [stickers, isReordering, overlays]
  );

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={stickers}
        renderItem={renderRow}
        onDragEnd={({ data }) => overlays.reorderStickers(data.map(({ id }) => id))}
        scrollableRef={scrollRef}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        activationAnimationDuration={durations.normal}
        dropAnimationDuration={durations.slow}
        itemEntering={null}
        itemExiting={null}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 0, paddingVertical: 2 } });
