// Draws the app's icons with Chromium: `node mobile/assets/draw.mjs`.
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../../e2e/support/chromium.js';

const BLUE = '#2563EB';

// A capsule: one half solid with a rupee sign cut out, the other in outline.
const capsule = (scale) => `
  <mask id="rupee">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <path transform="translate(0 18) rotate(-45)" fill="none" stroke="black" stroke-width="3"
      stroke-linecap="round" stroke-linejoin="round"
      d="M-7-9H7M-7-3.5H7M-3-9C5.5-9 5.5 2-3 2H-6.5L3 10.5"/>
  </mask>
  <g transform="scale(${scale}) rotate(45)">
    <rect x="-17" y="-37" width="34" height="74" rx="17" fill="none" stroke="white" stroke-width="4"/>
    <path d="M-18 0H18V20A18 18 0 0 1-18 20Z" fill="white" mask="url(#rupee)"/>
    <path d="M-8-10V-20A8 8 0 0 1-3-27.5" fill="none" stroke="white" stroke-width="3" stroke-linecap="round"/>
  </g>`;
const ground = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES = [
  ['icon', 1024, ground(0) + capsule(0.98)],
  ['adaptive-icon', 432, capsule(0.68)],
  ['splash', 480, capsule(1)],
  ['notification-icon', 96, capsule(1.35)],
  ['logo', 192, ground(22) + capsule(1)],
  ['favicon', 48, ground(22) + capsule(1.15)],
];

const browser = await launchChromium();
for (const [name, size, shapes] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
