import bwip from 'bwip-js';
import sharp from 'sharp';

export const barWidths = text => bwip.raw('code128', text)[0].sbs;

/** A generator of numbers from 0 to 1 that repeats for a seed. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

// Under Jest each use of a global is slow, and these are used for every pixel.
const { exp, floor, imul, round } = Math;
const sine = Math.sin;

const FINE = 8;

/** Ink on a label, in cells of an eighth of a module: the barcodes, and clutter like print round them. */
function printLabel(codes, { barHeight, inkGain, quiet, stacked }, random) {
  const lengths = codes.map(widths => widths.reduce((sum, width) => sum + width));
  const span = stacked
    ? Math.max(...lengths)
    : lengths.reduce((sum, length) => sum + length + 20, -20);
  const depth = stacked ? codes.length * (barHeight + 4) - 4 : barHeight;
  const [width, height] = [span + 100, depth + 140];
  const ink = new Uint8Array(width * height * FINE * FINE);
  const fill = (x, y, across, down, value = 1) => {
    for (let row = round(y * FINE); row < (y + down) * FINE; row++) {
      const from = row * width * FINE;
      ink.fill(value, from + round(x * FINE), from + round((x + across) * FINE));
    }
  };
  for (let y = 4; y < height - 14; y += 13) {
    for (let x = 4; x < width - 10; x += 6) {
      if (random() < 0.15) continue;
      for (const side of [0, 3.5])
        if (random() < 0.7) fill(x + side, y + 4 * round(random()), 1, 5);
      for (const level of [0, 4, 8]) if (random() < 0.5) fill(x, y + level, 4.5, 1);
    }
  }
  fill(49 - quiet, 66, span + 2 * quiet + 2, depth + 8);
  fill(50 - quiet, 67, span + 2 * quiet, depth + 6, 0);
  let [x, y] = [50, 70];
  for (const widths of codes) {
    widths.forEach((bar, i) => {
      if (i % 2 === 0) fill(x - inkGain / 2, y, bar + inkGain, barHeight);
      x += bar;
    });
    [x, y] = stacked ? [50, y + barHeight + 4] : [x + 20, y];
  }
  return { ink, width, height };
}

/**
 * A grey picture of barcodes, each given as its text or its bar widths. `scale` is in pixels a
 * module and `angle` in degrees; other lengths are in modules.
 */
export async function photographBarcodes(codes, faults = {}) {
  const { scale = 2, angle = 0, keystone = 0, lean = 0, bow = 0, ripple = 0, blur = 0 } = faults;
  const { shadow = 0, noise = 0, seed = 1, ...print } = faults;
  const random = seededRandom(seed);
  const label = printLabel(
    codes.map(code => (typeof code === 'string' ? barWidths(code) : code)),
    { barHeight: 40, inkGain: 0, quiet: 10, ...print },
    random,
  );
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), sine((angle * Math.PI) / 180)];
  const extent = (a, b) => Math.ceil((a * Math.abs(cos) + b * Math.abs(sin)) * scale * 1.1);
  const [width, height] = [extent(label.width, label.height), extent(label.height, label.width)];
  const shadeAt = (x, y) => {
    const dx = (x - width / 2) / scale;
    const dy = (y - height / 2) / scale;
    const along = dx * cos + dy * sin;
    const depth = 1 + (keystone * along) / label.width;
    const v = (dy * cos - dx * sin) / depth + bow * ((2 * along) / label.width) ** 2;
    const u = along / depth + lean * v + ripple * sine(along / 25 + v / 60);
    const column = floor((u + label.width / 2) * FINE);
    const row = floor((v + label.height / 2) * FINE);
    const inked =
      column >= 0 && column < label.width * FINE && label.ink[row * label.width * FINE + column];
    return (inked ? 35 : 235) * (1 - shadow / (1 + exp(-along / 6)));
  };
  let shades = new Uint8Array(width * height).map((_, i) => {
    const x = i % width;
    const y = floor(i / width);
    const sum = shadeAt(x, y + 0.25) + shadeAt(x + 0.25, y + 0.75);
    return (sum + shadeAt(x + 0.5, y) + shadeAt(x + 0.75, y + 0.5)) / 4;
  });
  if (blur * scale >= 0.3) {
    shades = await sharp(shades, { raw: { width, height, channels: 1 } })
      .blur({ sigma: blur * scale, precision: 'float', minAmplitude: 0.01 })
      .extractChannel(0)
      .raw()
      .toBuffer();
  }
  const noisy = new Uint8ClampedArray(shades).map(
    shade => shade + (random() + random() - 1) * noise,
  );
  return { data: new Uint8Array(noisy.buffer), width, height };
}
