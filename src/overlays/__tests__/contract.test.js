// Jest cannot run Kotlin, so these tests compare descriptions with the module's source.
import fs from "node:fs";
import path from "node:path";

import { describeOverlays } from "@/overlays/describe-overlays";

import { OVERLAY_ICONS } from "../../../dev/simulator/overlays/overlay-icons";
import { listElements } from "../../../dev/testing/overlay-queries";
import { createOverlayStates } from "../../../dev/testing/overlay-states";

const ANDROID_DIRECTORY = path.join(__dirname, "../../../modules/rider-assistant/android/src/main");
const KOTLIN_DIRECTORY = path.join(ANDROID_DIRECTORY, "java/app/gotjang/riderassistant/overlay");

const kotlinSource = fs
  .readdirSync(KOTLIN_DIRECTORY)
  .map((fileName) => fs.readFileSync(path.join(KOTLIN_DIRECTORY, fileName), "utf8"))
  .join("\n");

const overlays = ["ko", "en"]
  .flatMap((language) => Object.values(createOverlayStates(language)))
  .flatMap(describeOverlays);
const elements = overlays.flatMap(({ root }) => listElements(root));

function listValues(...fieldNames) {
  const values = elements.flatMap((element) => fieldNames.flatMap((name) => element[name] ?? []));
  return [...new Set(values)];
}

function listMissingInKotlin(names) {
  return names.filter((name) => !kotlinSource.includes(`"${name}"`));
}

test("Kotlin reads every element field", () => {
  expect(listMissingInKotlin([...new Set(elements.flatMap(Object.keys))])).toEqual([]);
});

test("Kotlin knows every element type and alignment", () => {
  expect(listMissingInKotlin(listValues("type", "align", "justify", "textAlign"))).toEqual([]);
});

test("every icon has a drawable", () => {
  const fileNames = listValues("iconName").map((name) => `lucide_${name.replaceAll("-", "_")}.xml`);

  expect(fs.readdirSync(path.join(ANDROID_DIRECTORY, "res/drawable"))).toEqual(
    expect.arrayContaining(fileNames)
  );
});

test("the simulator draws exactly the icons that descriptions use", () => {
  expect(Object.keys(OVERLAY_ICONS).sort()).toEqual(listValues("iconName").sort());
});

test("every color is #RRGGBB or #RRGGBBAA", () => {
  const colors = listValues("color", "background", "borderColor");

  expect(colors.filter((color) => !/^#[\dA-F]{6}([\dA-F]{2})?$/.test(color))).toEqual([]);
});

test("descriptions survive JSON, so they hold no undefined or NaN", () => {
  expect(JSON.parse(JSON.stringify(overlays))).toStrictEqual(overlays);
});

test("no text is an untranslated key or has an unfilled parameter", () => {
  const texts = listValues("text", "accessibilityLabel");

  expect(texts.filter((text) => /[a-z]\.[a-z]|\{\{/.test(text))).toEqual([]);
});

test("every button of a fixed size is at least 56 dp", () => {
  const sizes = elements
    .filter(({ pressId }) => pressId)
    .flatMap(({ width, height, minHeight }) => [width, height ?? minHeight])
    .filter((size) => typeof size === "number");

  expect(Math.min(...sizes)).toBe(56);
});
