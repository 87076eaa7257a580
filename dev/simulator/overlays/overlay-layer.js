import { useRef, useState } from "react";
import { useStore } from "zustand";

import { OverlayElement } from "./overlay-element";

/** Android's default, in dp. */
const TOUCH_SLOP = 8;

/** Tracks one touch on a draggable window. `position` is null until it passes the touch slop. */
function useWindowDrag(overlay, onDrop) {
  const touchRef = useRef(null);
  const [position, setPosition] = useState(null);

  function measurePosition({ clientX, clientY }) {
    const { startX, startY, scale } = touchRef.current;
    const [deltaX, deltaY] = [(clientX - startX) / scale, (clientY - startY) / scale];
    return { x: overlay.x + deltaX, y: overlay.y + deltaY, distance: Math.hypot(deltaX, deltaY) };
  }

  function handlePointerDown({ clientX, clientY, currentTarget, target, pointerId }) {
    // The page can draw the phone scaled.
    const scale = currentTarget.getBoundingClientRect().width / currentTarget.offsetWidth;
    touchRef.current = { startX: clientX, startY: clientY, scale, isDown: true, isDrag: false };
    target.setPointerCapture(pointerId);
  }

  function handlePointerMove(event) {
    const touch = touchRef.current;
    if (!touch?.isDown) return;
    const newPosition = measurePosition(event);
    touch.isDrag ||= newPosition.distance > TOUCH_SLOP;
    if (touch.isDrag) setPosition(newPosition);
  }

  function handlePointerUp(event) {
    const touch = touchRef.current;
    if (!touch?.isDown) return;
    touch.isDown = false;
    if (!touch.isDrag) return;
    const { x, y } = measurePosition(event);
    const { offsetWidth: width, offsetHeight: height } = event.currentTarget;
    setPosition(null);
    onDrop({ x, y, width, height });
  }

  /** A browser sends a click after a drag as well. */
  function suppressClickAfterDrag(event) {
    if (touchRef.current?.isDrag) event.stopPropagation();
  }

  const handlers = {
    onPointerDown: handlePointerDown,
    onPointerMove: handlePointerMove,
    onPointerUp: handlePointerUp,
    onClickCapture: suppressClickAfterDrag
  };
  return { position, handlers };
}

function OverlayWindow({ overlay, simulator, fontScale }) {
  const { id, isDraggable, root } = overlay;
  const drag = useWindowDrag(overlay, (frame) => simulator.dragOverlay(id, frame));
  const { x, y } = drag.position ?? overlay;
  const style = {
    ...styles.window,
    left: x,
    top: y,
    width: root.width === "fill" ? "100%" : "max-content",
    height: root.height === "fill" ? "100%" : undefined,
    touchAction: isDraggable ? "none" : undefined
  };
  return (
    <div data-testid={`overlay-${id}`} style={style} {...(isDraggable && drag.handlers)}>
      <OverlayElement
        element={root}
        fontScale={fontScale}
        onPress={(pressId) => simulator.pressOverlay(id, pressId)}
      />
    </div>
  );
}

/** Draws the overlay windows, as modules/rider-assistant/README.md specifies them, in a browser. */
export function OverlayLayer({ simulator }) {
  const overlays = useStore(simulator.store, (state) => state.overlays);
  const fontScale = useStore(simulator.store, (state) => state.display.fontScale);
  return (
    <div style={styles.layer}>
      {Object.values(overlays).map((overlay) => (
        <OverlayWindow
          key={overlay.id}
          overlay={overlay}
          simulator={simulator}
          fontScale={fontScale}
        />
      ))}
    </div>
  );
}

const styles = {
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  window: { position: "absolute", pointerEvents: "auto", userSelect: "none" }
};
