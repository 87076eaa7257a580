// Converts lucide icons to Android vector drawables: node scripts/convert-overlay-icons.js <name>...
const fs = require("node:fs");
const path = require("node:path");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  "node_modules/lucide-react-native/dist/esm/icons"
);
const OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  "modules/rider-assistant/android/src/main/res/drawable"
);

// A vector drawable has paths only.
const PATH_DATA_BUILDERS = {
  path: ({ d }) => d,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  polygon: ({ points }) => `M${points}Z`,
  circle: ({ cx, cy, r }) =>
    `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`
};

/** The icon modules import React Native, so they are read as text. */
function readIconSource(iconName) {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, `${iconName}.mjs`), "utf8");
  const aliasMatch = source.match(/export \{ default \} from '\.\/(.+)\.mjs'/);
  return aliasMatch ? readIconSource(aliasMatch[1]) : source;
}

function convertShape([, shapeName, attributeText]) {
  const buildPathData = PATH_DATA_BUILDERS[shapeName];
  if (!buildPathData) throw new Error(`PATH_DATA_BUILDERS has no entry for <${shapeName}>`);
  const entries = [...attributeText.matchAll(/(\w+): "(.*?)"/g)].map((match) => match.slice(1));
  return `  <path
    android:pathData="${buildPathData(Object.fromEntries(entries))}"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />`;
}

function convertIcon(iconName) {
  const shapes = [...readIconSource(iconName).matchAll(/\[\s*"(\w+)",\s*\{([^}]*)\}/g)];
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Converted from Lucide's "${iconName}"; see LICENSE-LUCIDE in the module's root. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
${shapes.map(convertShape).join("\n")}
</vector>
`;
}

for (const iconName of process.argv.slice(2)) {
  const fileName = `lucide_${iconName.replaceAll("-", "_")}.xml`;
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), convertIcon(iconName));
}
