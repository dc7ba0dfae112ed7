// Turns a page until its lines of print run along the rows or the columns.

const MOST_POINTS = 24_000;
const DEGREE = Math.PI / 180;

function samplePoints({ data, width }) {
  let count = 0;
  for (let at = 0; at < data.length; at++) count += data[at];
  const every = Math.ceil(count / MOST_POINTS);
  const [xs, ys] = [[], []];
  for (let at = 0, seen = 0; at < data.length; at++) {
    if (!data[at] || seen++ % every) continue;
    xs.push(at % width);
    ys.push(Math.floor(at / width));
  }
  return { xs, ys };
}

/** The angle, within 45 degrees, from which the ink piles up in the sharpest rows and columns. */
export function skewOf(ink) {
  const { xs, ys } = samplePoints(ink);
  const reach = ink.width + ink.height;
  const [across, down] = [new Int32Array(reach), new Int32Array(reach)];

  function sharpness(angle) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    across.fill(0);
    down.fill(0);
    for (let i = 0; i < xs.length; i++) {
      across[(reach + xs[i] * cos + ys[i] * sin) >> 1]++;
      down[(reach + ys[i] * cos - xs[i] * sin) >> 1]++;
    }
    let sum = 0;
    for (let i = 2; i < reach; i++) {
      sum += (across[i] - across[i - 2]) ** 2 + (down[i] - down[i - 2]) ** 2;
    }
    return sum;
  }

  function bestNear(middle, step, steps) {
    let best = { angle: middle, value: sharpness(middle) };
    for (let i = -steps; i <= steps; i++) {
      const value = sharpness(middle + i * step);
      if (value > best.value) best = { angle: middle + i * step, value };
    }
    return best.angle;
  }
  return bestNear(bestNear(0, DEGREE / 2, 90), DEGREE / 10, 4);
}

/** The picture turned back by `angle`, and `placeOf(x, y)`: where a point of it was before. */
export function level(picture, angle) {
  if (Math.abs(angle) < DEGREE / 8) return { picture, placeOf: (x, y) => ({ x, y }) };
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const width = Math.ceil(picture.width * cos + picture.height * Math.abs(sin));
  const height = Math.ceil(picture.height * cos + picture.width * Math.abs(sin));
  const placeOf = (x, y) => ({
    x: picture.width / 2 + (x - width / 2) * cos - (y - height / 2) * sin,
    y: picture.height / 2 + (x - width / 2) * sin + (y - height / 2) * cos,
  });
  const data = new Uint8Array(width * height);
  const { data: source, width: stride } = picture;
  for (let row = 0; row < height; row++) {
    let { x, y } = placeOf(0, row);
    for (let column = 0; column < width; column++, x += cos, y += sin) {
      // Past the picture its edge goes on, since a white corner would make the paper beside it ink.
      const across = Math.max(0, Math.min(stride - 1.001, x));
      const down = Math.max(0, Math.min(picture.height - 1.001, y));
      const at = (down | 0) * stride + (across | 0);
      const share = across - (across | 0);
      const upper = source[at] + (source[at + 1] - source[at]) * share;
      const lower = source[at + stride] + (source[at + stride + 1] - source[at + stride]) * share;
      data[row * width + column] = upper + (lower - upper) * (down - (down | 0));
    }
  }
  return { picture: { data, width, height }, placeOf };
}
