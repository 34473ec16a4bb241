// Draws the launcher icon's layers and the splash mark. Run `npx tsx assets/drawIcons.ts` after a change.
import { join } from 'node:path';

import sharp from 'sharp';

const AMBER = '#F2C94C';
const INK = '#2B2B28';
const PIXELS = 1024;

// On Android's canvas of 108 units, inside the circle of 66 that every launcher shows: a date header
// over three tiles, the largest with a landscape cut out of it.
const mark = `
  <mask id="landscape">
    <rect width="108" height="108" fill="white" />
    <circle cx="52.5" cy="50" r="3.4" />
    <path d="M36.5 70.5 L43.5 58 L48.5 66 L51.5 62.5 L56.5 70.5 Z"
      stroke="black" stroke-width="2" stroke-linejoin="round" />
  </mask>
  <g fill="${INK}" transform="translate(5.4 5.4) scale(0.9)">
    <rect x="32" y="32.5" width="20" height="5" rx="2.5" />
    <rect x="32" y="41.5" width="29" height="34" rx="5" mask="url(#landscape)" />
    <rect x="64" y="41.5" width="12" height="19" rx="4" />
    <rect x="64" y="63.5" width="12" height="12" rx="4" />
  </g>`;

const canvas = '0 0 108 108';
const launcherView = '18 18 72 72';
const onAmber = (radius: number): string =>
  `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${AMBER}" />${mark}`;

const pictures = [
  { name: 'icon.png', viewBox: launcherView, shapes: onAmber(0) },
  // One colour on clear, so it is also the monochrome layer that a themed launcher tints.
  { name: 'iconForeground.png', viewBox: canvas, shapes: mark },
  { name: 'splashMark.png', viewBox: launcherView, shapes: onAmber(18) },
];

for (const { name, viewBox, shapes } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="${viewBox}">${shapes}</svg>`;
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(join(__dirname, name));
}
