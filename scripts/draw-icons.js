// Draws the app's icon, splash mark and favicon into app/assets, and the web app's icons into
// app/public. Run it after changing the drawing.
import sharp from 'sharp';

const NAVY = '#0f172a';
const TEAL = '#14b8a6';

// On a 100 by 100 grid: a sheet with a folded corner and a barcode, inside a scanner's brackets.
const BARS = [
  [39, 3.2],
  [44, 1.4],
  [47.2, 1.4],
  [50.4, 3.8],
  [56, 1.4],
  [59.2, 1.8],
];
const cutOuts = [
  'M39 38h11v2.4H39z',
  'M39 43.4h22v2.4H39z',
  ...BARS.map(([x, width]) => `M${x} 51h${width}v15h-${width}z`),
].join('');
const sheet = `<path fill="#f8fafc" fill-rule="evenodd"
  d="M37 28h19l10 10v31a3 3 0 0 1-3 3H37a3 3 0 0 1-3-3V31a3 3 0 0 1 3-3z${cutOuts}"/>`;
const brackets = [0, 90, 180, 270].map(
  angle => `<path d="M21 32v-6a5 5 0 0 1 5-5h6" transform="rotate(${angle} 50 50)"
    fill="none" stroke="${TEAL}" stroke-width="4" stroke-linecap="round"/>`,
);

function draw({ size, scale, ground = '' }) {
  const mark = `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${sheet}${brackets.join('')}</g>`;
  const frame = `xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"`;
  return sharp(Buffer.from(`<svg ${frame} viewBox="0 0 100 100">${ground}${mark}</svg>`));
}

// The App Store refuses an icon with transparency.
await draw({ size: 1024, scale: 1.1 }).flatten({ background: NAVY }).toFile('app/assets/icon.png');
// Android may cut an adaptive icon down to a circle of 61% of its width.
await draw({ size: 1024, scale: 0.72 }).toFile('app/assets/mark.png');
const tile = `<rect width="100" height="100" rx="20" fill="${NAVY}"/>`;
await draw({ size: 96, scale: 1.35, ground: tile }).toFile('app/assets/favicon.png');
for (const size of [192, 512]) {
  // Within the circle of 80% that a launcher may cut a web app's icon down to.
  const icon = draw({ size, scale: 0.95 }).flatten({ background: NAVY });
  await icon.toFile(`app/public/icon-${size}.png`);
}
