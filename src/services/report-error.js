const STACK_FRAME_PATTERN = /^\s+at /;

/** Logs the name and stack frames of `error`. Its message can quote an address, so it is omitted. */
export function reportError(error) {
  const { name, message, stack = "" } = error instanceof Error ? error : { name: typeof error };
  const frames = stack
    .replace(`: ${message}`, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  // eslint-disable-next-line no-console -- The app's only log output.
  console.error([name, ...frames].join("\n"));
}
