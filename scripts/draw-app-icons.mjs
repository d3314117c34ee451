// Draws the app's mark, a flame over a stationary tank, and saves it in each form that the platforms ask for.
// Usage: npx tsx scripts/draw-app-icons.mjs <path to Chromium or Chrome>
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { colors } from "../frontend/constants/colors.ts";

const drawing = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${colors.onFill}">
    <path d="M51 13c1 8 13 12 13 24a14 14 0 0 1-28 0c0-5 2-8 5-11 .5 3 2 4.5 3.5 5C44 24 46 17 51 13z"/>
    <path d="M50 34c3 3.5 6 5.5 6 9a6 6 0 0 1-12 0c0-3.5 3-5.5 6-9z" fill="${colors.info.border}"/>
    <rect x="21" y="55" width="58" height="25" rx="12.5"/>
    <rect x="31" y="76" width="7" height="9" rx="2"/><rect x="62" y="76" width="7" height="9" rx="2"/>
    <rect x="40" y="65.5" width="20" height="4" rx="2" fill="${colors.brand}"/>
  </g>`;
const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${colors.brand}"/>`;

const images = [
  ["icon", 1024, tile(0) + drawing(0.9)],
  // Android's masks keep only the middle three fifths.
  ["adaptive-icon", 1024, drawing(0.62)],
  ["splash", 512, tile(22) + drawing(0.9)],
  ["mark", 216, tile(22) + drawing(0.9)],
  ["favicon", 48, tile(22) + drawing(1.05)],
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, size, shapes] of images) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg>`);
  const path = fileURLToPath(new URL(`../frontend/assets/images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: name !== "icon" });
}
await browser.close();
