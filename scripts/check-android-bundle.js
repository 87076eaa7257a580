// Usage: node scripts/check-android-bundle.js <output directory of `expo export --source-maps`>
const { readdirSync, readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(?:server\/)?dev\/|^(?!.*node_modules).*\/__tests__\//;

const bundleDirectory = path.join(process.argv[2], "_expo/static/js/android");
const bytecodeFileName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
const bytecodePath = path.join(bundleDirectory, bytecodeFileName);
const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
const bytecodeBytes = statSync(bytecodePath).size;

const problems = sources
  .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  .map((source) => `The release bundle contains the development file ${source}`);
if (!sources.includes("/src/root.js")) {
  problems.push("The source map does not list /src/root.js, so its paths cannot be checked");
}
if (bytecodeBytes > MAX_BYTECODE_BYTES) {
  problems.push(`The bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
}

problems.forEach((problem) => console.error(problem));
console.log(`Android bundle: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode`);
process.exitCode = problems.length > 0 ? 1 : 0;
