import { getElementStyle } from "./element-style";
import { OVERLAY_ICONS } from "./overlay-icons";

function IconContent({ iconName, iconUri, color, width, height }) {
  if (iconUri) return <img alt="" draggable={false} src={iconUri} width={width} height={height} />;
  const Glyph = OVERLAY_ICONS[iconName];
  return <Glyph size={width} color={color} />;
}

function getRole({ pressId, accessibilityLabel }) {
  if (pressId) return "button";
  return accessibilityLabel ? "img" : undefined;
}

export function OverlayElement({ element, parentType, fontScale, onPress }) {
  const { type, pressId, accessibilityLabel, children = [] } = element;

  function handleClick(event) {
    event.stopPropagation();
    onPress(pressId);
  }

  return (
    <div
      role={getRole(element)}
      aria-label={accessibilityLabel}
      onClick={pressId ? handleClick : undefined}
      style={getElementStyle(element, parentType, fontScale)}
    >
      {type === "text" && element.text}
      {type === "icon" && <IconContent {...element} />}
      {children.map((child, index) => (
        <OverlayElement
          key={index}
          element={child}
          parentType={type}
          fontScale={fontScale}
          onPress={onPress}
        />
      ))}
    </div>
  );
}
