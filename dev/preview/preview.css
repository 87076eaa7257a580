html {
  color-scheme: dark;
  background: #080d19;
  /* Korean wraps between words here; Android may break inside one. Its scroll bars take no space. */
  word-break: keep-all;
  scrollbar-width: none;
}

body[data-foreground] * {
  scrollbar-width: none;
}

/* The simulated status bar takes the top of a phone's window. */
body[data-foreground] {
  box-sizing: border-box;
  padding-top: 24px;
  background: linear-gradient(90deg, #0c142b, #14214a, #0c142b) top / 100% 24px no-repeat;
}

/* Gotjang and its modals stay mounted behind another app. */
body[data-foreground="other"] > :not(#device-layer),
body[data-foreground="other"] > :not(#device-layer) * {
  visibility: hidden !important;
}

/* Above react-native-web's modals, which use 9999. */
#device-layer {
  position: fixed;
  inset: 0;
  z-index: 10000;
  overflow: hidden;
  pointer-events: none;
}

.date-picker {
  padding: 20px;
  border: 1px solid rgba(150, 178, 255, 0.15);
  border-radius: 24px;
  background: #121b33;
}

.date-picker :is(input, button) {
  box-sizing: border-box;
  height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  font:
    16px Pretendard-SemiBold,
    sans-serif;
}

.date-picker button {
  margin-left: 8px;
  background: #2f5ff0;
}
