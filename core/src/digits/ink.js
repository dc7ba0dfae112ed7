// From shades to ink: a picture is `{ data, width, height }`, one grey byte a pixel.

const BLOCK = 16;
const LEAST_CONTRAST = 0.22;

/** Nearer to the paper than to the ink, since blur thins small print more than it thickens it. */
const THRESHOLD = 0.62;

/** The picture with each square of `factor` pixels averaged into one. */
export function shrink(picture, factor) {
  if (factor === 1) return picture;
  const [width, height] = [picture.width, picture.height].map(side => Math.floor(side / factor));
  const data = new Uint8Array(width * height);
  const sums = new Uint32Array(width);
  for (let y = 0; y < height; y++) {
    sums.fill(0);
    for (let row = y * factor; row < (y + 1) * factor; row++) {
      for (let x = 0, at = row * picture.width; x < width; x++) {
        for (let i = 0; i < factor; i++) sums[x] += picture.data[at++];
      }
    }
    for (let x = 0; x < width; x++) data[y * width + x] = sums[x] / (factor * factor);
  }
  return { data, width, height };
}

function measureBlocks({ data, width, height }) {
  const [columns, rows] = [Math.ceil(width / BLOCK), Math.ceil(height / BLOCK)];
  const darkest = new Uint8Array(columns * rows).fill(255);
  const lightest = new Uint8Array(columns * rows);
  const sums = new Uint32Array(columns * rows);
  for (let y = 0; y < height; y++) {
    const first = ((y / BLOCK) | 0) * columns;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const block = first + ((x / BLOCK) | 0);
      if (data[at] < darkest[block]) darkest[block] = data[at];
      if (data[at] > lightest[block]) lightest[block] = data[at];
      sums[block] += data[at];
    }
  }
  return { columns, rows, darkest, lightest, sums };
}

/** Print covers less than its ground does, so the ground is the side that the mean leans to. */
export function isLightOnDark(picture) {
  const { darkest, lightest, sums } = measureBlocks(picture);
  let lean = 0;
  for (let block = 0; block < sums.length; block++) {
    if (lightest[block] - darkest[block] < 60) continue;
    lean += Math.sign(sums[block] / (BLOCK * BLOCK) - (darkest[block] + lightest[block]) / 2);
  }
  return lean < 0;
}

export const invert = picture => ({ ...picture, data: picture.data.map(shade => 255 - shade) });

/** One byte a pixel, 1 for ink. Each part is judged by its own light, so shadows are not ink. */
export function inkOf(picture) {
  const { data, width, height } = picture;
  const { columns, rows, darkest, lightest } = measureBlocks(picture);
  const limits = darkest.map((_, block) => {
    const [column, row] = [block % columns, Math.floor(block / columns)];
    let [dark, light] = [255, 0];
    for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
        dark = Math.min(dark, darkest[y * columns + x]);
        light = Math.max(light, lightest[y * columns + x]);
      }
    }
    return light - dark < LEAST_CONTRAST * light ? 0 : dark + THRESHOLD * (light - dark);
  });
  const ink = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const first = ((y / BLOCK) | 0) * columns;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      if (data[at] < limits[first + ((x / BLOCK) | 0)]) ink[at] = 1;
    }
  }
  return { data: ink, width, height };
}
