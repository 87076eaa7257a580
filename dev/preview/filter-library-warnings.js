// react-native-modal and react-native-circular-progress cause these on the web only.
const WEB_ONLY_WARNINGS = [
  "props.pointerEvents is deprecated",
  "`useNativeDriver` is not supported",
  "transform-origin transformOrigin",
  "BackHandler is not supported on web"
];

for (const level of ["warn", "error"]) {
  const writeMessage = console[level];
  console[level] = (...messageParts) => {
    const message = messageParts.map(String).join(" ");
    if (!WEB_ONLY_WARNINGS.some((text) => message.includes(text))) writeMessage(...messageParts);
  };
}
