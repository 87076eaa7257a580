import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { en } from "@/i18n/en";
import { ko } from "@/i18n/ko";

const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;
const PLURAL_SUFFIX = /_(one|other)$/;

/** `[key, message]` pairs, with keys written `namespace:a.b`. */
function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === "string"
      ? [[prefix + name, child]]
      : flattenMessages(child, `${prefix}${name}${prefix ? "." : ":"}`)
  );
}

function listKeys(messages) {
  const keys = flattenMessages(messages).map(([key]) => key.replace(PLURAL_SUFFIX, ""));
  return [...new Set(keys)].sort();
}

function readCode(filePath) {
  return readFileSync(path.join("src", filePath), "utf8").replace(COMMENT_LINE, "");
}

/** Each key literal in src/, with a pattern in which a template's `${...}` matches one segment. */
function listKeyReferences() {
  const literalPattern = new RegExp(
    `["\`]((?:${Object.keys(ko).join("|")}):(?:[\\w.]|\\$\\{[^}]+\\})+)["\`]`,
    "g"
  );
  return readdirSync("src", { recursive: true })
    .filter((filePath) => filePath.endsWith(".js") && !filePath.includes("__tests__"))
    .flatMap((filePath) => [...readCode(filePath).matchAll(literalPattern)])
    .map(([, literal]) => {
      const source = literal.replace(/\$\{[^}]+\}/g, "[\\w-]+").replaceAll(".", "\\.");
      return { literal, pattern: new RegExp(`^${source}$`) };
    });
}

test("Korean and English have the same keys", () => {
  expect(listKeys(en)).toEqual(listKeys(ko));
});

test.each([
  ["ko", ko, ["other"]],
  ["en", en, ["one", "other"]]
])("each plural message in %s has every form of the language", (_, messages, forms) => {
  const pluralKeys = flattenMessages(messages)
    .map(([key]) => key)
    .filter((key) => PLURAL_SUFFIX.test(key));
  const expectedKeys = pluralKeys.flatMap((key) =>
    forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
  );

  expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
});

test("every key is used in src/", () => {
  const references = listKeyReferences();

  const unusedKeys = listKeys(ko).filter(
    (key) => !references.some(({ pattern }) => pattern.test(key))
  );

  expect(unusedKeys).toEqual([]);
});

test("every key that src/ uses exists", () => {
  const keys = listKeys(ko);

  const unknownKeys = listKeyReferences()
    .filter(({ pattern }) => !keys.some((key) => pattern.test(key)))
    .map(({ literal }) => literal);

  expect(unknownKeys).toEqual([]);
});
