// Renders the PNG files in assets/ from assets/mark.svg: node scripts/render-app-icons.js
const fs = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { findChromium } = require("../e2e/support/environment");

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const SQUARE_TILE = "#tile { rx: 0 }";
const ARROW_ONLY = "#tile { display: none }";

// A launcher shows the central two thirds of an adaptive layer, so that layer has a margin.
const IMAGES = [
  { fileName: "icon.png", sizePx: 1024, css: SQUARE_TILE },
  { fileName: "splash-icon.png", sizePx: 512, css: "" },
  { fileName: "adaptive-background.png", sizePx: 432, css: `${SQUARE_TILE} #arrow { opacity: 0 }` },
  { fileName: "adaptive-foreground.png", sizePx: 432, css: `${ARROW_ONLY} svg { scale: 0.75 }` },
  { fileName: "notification-icon.png", sizePx: 96, css: `${ARROW_ONLY} svg { scale: 1.85 }` }
];

async function renderAppIcons() {
  const svg = fs.readFileSync(path.join(ASSETS_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, sizePx, css } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>svg { position: fixed; inset: 0 } ${css}</style>${svg}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderAppIcons();
