// Cuts a patch of the picture into slices that run across its bars, with each bar at the same
// place in every slice, so that slices can be averaged to drown noise without smearing the bars.

const SLICES = 8;

const ROWS_PER_SLICE = 4;
const SEGMENT = 64;
const MOST_LAG = 4;
const PAPER = 255;

/** Samples lie half a step apart, and reach past the patch, which may have missed an end. */
function frameOf(patch) {
  const pitch = patch.step / 2;
  const margin = Math.ceil((0.2 * patch.length + 36 * patch.step) / pitch);
  const samples = Math.ceil(patch.length / pitch) + 2 * margin;
  return { pitch, margin, samples, thickness: patch.height / SLICES };
}

/** Adds to `sums` the shades at even steps along a straight line. */
function addRow({ data, width, height }, sums, x, y, dx, dy) {
  const right = width - 1;
  const bottom = height - 1;
  for (let i = 0, samples = sums.length; i < samples; i++, x += dx, y += dy) {
    if (x < 0 || y < 0 || x >= right || y >= bottom) {
      sums[i] += PAPER;
      continue;
    }
    const column = x | 0;
    const row = y | 0;
    const at = row * width + column;
    const share = x - column;
    const upper = data[at] + (data[at + 1] - data[at]) * share;
    const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * share;
    sums[i] += upper + (lower - upper) * (y - row);
  }
}

/** Bars lean by `lean` at the patch's centre, and by `fan` more with each pixel along it. */
function cutSlice(picture, patch, frame, { lean, fan }, slice, mostRows) {
  const { run, bar } = patch;
  const { pitch, samples, thickness } = frame;
  const rows = Math.max(1, Math.min(mostRows, Math.round(thickness)));
  const sums = new Float32Array(samples);
  for (let row = 0; row < rows; row++) {
    const up = (slice - SLICES / 2 + (row + 0.5) / rows) * thickness;
    const stride = pitch * (1 + fan * up);
    const along = lean * up - (stride * samples) / 2;
    const x = patch.x + along * run.x + up * bar.x;
    const y = patch.y + along * run.y + up * bar.y;
    addRow(picture, sums, x, y, stride * run.x, stride * run.y);
  }
  return sums;
}

function edgesOf(shades) {
  const edges = new Float32Array(shades.length);
  for (let i = 2; i < shades.length - 2; i++) edges[i] = shades[i + 2] - shades[i - 2];
  return edges;
}

/** By how many samples the bars of one segment move from each slice to the next, and how surely. */
function measureLag(slices, from) {
  const matches = new Float64Array(2 * MOST_LAG + 1);
  let energy = 1;
  for (let slice = 1; slice < slices.length; slice++) {
    const [upper, lower] = [slices[slice - 1], slices[slice]];
    for (let i = from; i < from + SEGMENT; i++) energy += (upper[i] ** 2 + lower[i] ** 2) / 2;
    for (let lag = -MOST_LAG; lag <= MOST_LAG; lag++) {
      let sum = 0;
      for (let i = from; i < from + SEGMENT; i++) sum += upper[i] * lower[i + lag];
      matches[lag + MOST_LAG] += sum;
    }
  }
  let best = MOST_LAG;
  for (let i = 1; i < 2 * MOST_LAG; i++) if (matches[i] > matches[best]) best = i;
  const [before, here, after] = [matches[best - 1], matches[best], matches[best + 1]];
  if (here <= 0 || here <= before || here <= after) return { lag: 0, sureness: 0 };
  const lag = best - MOST_LAG + (after - before) / (2 * (2 * here - before - after));
  return { lag, sureness: Math.min(1, here / energy) };
}

/** Fits a straight line through the segments' lags, since in perspective the bars fan out evenly. */
function measureSlant(slices, { pitch, margin, samples, thickness }) {
  const edges = slices.map(edgesOf);
  let [segments, sureness, weights, alongs, squares, leans, products] = [0, 0, 1e-9, 0, 0, 0, 0];
  for (let from = margin; from + SEGMENT <= samples - margin; from += SEGMENT) {
    const segment = measureLag(edges, from);
    const weight = segment.sureness ** 4;
    const along = (from + SEGMENT / 2 - samples / 2) * pitch;
    const lean = (segment.lag * pitch) / thickness;
    segments++;
    sureness += segment.sureness;
    weights += weight;
    alongs += weight * along;
    squares += weight * along * along;
    leans += weight * lean;
    products += weight * along * lean;
  }
  const spread = squares - (alongs * alongs) / weights + weights * (SEGMENT * pitch) ** 2 * 0.1;
  const fan = (products - (alongs * leans) / weights) / spread;
  return { lean: (leans - fan * alongs) / weights, fan, sureness: sureness / segments };
}

/** Gives a function from a slice's number to its shades, or null if the patch holds no bars. */
export function straighten(picture, patch) {
  const frame = frameOf(patch);
  const upright = { lean: 0, fan: 0 };
  const probes = [2, 3, 4, 5].map(slice => cutSlice(picture, patch, frame, upright, slice, 2));
  const slant = measureSlant(probes, frame);
  if (!(slant.sureness > 0.6)) return null;
  const slices = [];
  return slice => (slices[slice] ??= cutSlice(picture, patch, frame, slant, slice, ROWS_PER_SLICE));
}
