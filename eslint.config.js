const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// Each index import adds megabytes to the bundle, because Metro does not remove unused exports.
const indexImports = [
  { name: "lucide-react-native", message: 'Import "lucide-react-native/icons/<name>".' },
  { name: "date-fns", message: 'Import "date-fns/<function>".' },
  { name: "date-fns/locale", message: 'Import "date-fns/locale/<code>".' }
];

const timerMessage = "Android stops timers in the background. Use device.waitForDelay.";

module.exports = defineConfig([
  globalIgnores(["android", "**/dist", "**/.expo", ".ci/tools", "test-results", "**/*.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: {
      "no-restricted-imports": ["error", { paths: indexImports }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error"
    }
  },
  {
    files: ["index.js", "src/**", "modules/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap would open the screen twice. Use router.navigate."
        }
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: indexImports,
          patterns: [{ group: ["**/dev/**"], message: "The release must build without dev/." }]
        }
      ]
    }
  },
  {
    files: ["src/**"],
    ignores: ["src/{app,screens,components}/**", "**/__tests__/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "setTimeout", message: timerMessage },
        { name: "setInterval", message: timerMessage }
      ]
    }
  },
  {
    files: ["**/__tests__/**", "dev/testing/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } }
  },
  {
    files: ["**/*.config.js", "{bench,e2e,plugins,scripts}/**", "dev/scripts/**"],
    languageOptions: { globals: globals.node }
  }
]);
