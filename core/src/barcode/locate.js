// Finds where barcodes may be: runs of small tiles whose edges are many and all face one way.

/** A tile is 12 by 12 steps, of which we look at 16 points, each in a row and column of its own. */
export const TILE_STEPS = 12;
const POINTS = 16;

const LEAST_CONTRAST = 5;

/** Half of a tile's points with so little between them are bare paper, and the rest are spared. */
const HALFWAY = POINTS / 2 - 1;
const BLANK_HALF = (POINTS * LEAST_CONTRAST * LEAST_CONTRAST) / 2;

const LEAST_ALIGNMENT = 0.55;
const LEAST_DENSITY = 0.3;

/** In a screenshot an edge is one pixel wide, so even bars have few points on their edges. */
const CRISP_ALIGNMENT = 0.995;
const CRISP_DENSITY = 0.1;

const FEWEST_TILES = 6;
const LEAST_PROMISE = 5;

/** The cosine of twice the angle by which a tile may differ from its patch: 20 degrees. */
const SAME_DIRECTION = 0.76;

/**
 * Tiles of a picture seen every `step` pixels. Each will hold the direction of its edges, as a
 * vector at twice their angle (so that opposite edges add up), and their `alignment`, from 0 to 1.
 */
export function createTiles({ width, height }, step) {
  const size = TILE_STEPS * step;
  const columns = Math.max(0, Math.floor((width - step) / size));
  const rows = Math.max(0, Math.floor((height - step) / size));
  const points = Int32Array.from({ length: POINTS }, (_, point) => {
    // The first half form a chequerboard, so that they speak for the whole tile.
    const down = (point >> 1) % 4;
    const across = 2 * (point % 2) + ((down + (point >> 3)) % 2);
    return ((down * 3 + (across % 3)) * width + across * 3 + (down % 3)) * step;
  });
  const perTile = () => new Float32Array(columns * rows);
  return {
    step,
    size,
    columns,
    rows,
    points,
    cos2: perTile(),
    sin2: perTile(),
    alignment: perTile(),
    density: perTile(),
  };
}

export function measureTileRow({ data, width }, tiles, row) {
  const { step, size, columns, points } = tiles;
  const below = step * width;
  for (let column = 0; column < columns; column++) {
    const corner = (row * width + column) * size;
    let fallings = 0;
    let risings = 0;
    let products = 0;
    let strength = 0;
    // The two diagonals of a square of pixels. Each `| 0` keeps the engine in whole numbers.
    for (let point = 0; point < POINTS; point++) {
      const at = (corner + points[point]) | 0;
      const under = (at + below) | 0;
      const falling = (data[(under + step) | 0] - data[at]) | 0;
      const rising = (data[(at + step) | 0] - data[under]) | 0;
      fallings = (fallings + ((falling * falling) | 0)) | 0;
      risings = (risings + ((rising * rising) | 0)) | 0;
      products = (products + ((falling * rising) | 0)) | 0;
      const sign = falling >> 31;
      const otherSign = rising >> 31;
      strength = (strength + (falling ^ sign) - sign + (rising ^ otherSign) - otherSign) | 0;
      if (point === HALFWAY && fallings + risings < BLANK_HALF) break;
    }
    const energy = 2 * (fallings + risings);
    if (energy < POINTS * 4 * LEAST_CONTRAST * LEAST_CONTRAST) continue;
    const upright = 4 * products;
    const slanted = 2 * (fallings - risings);
    const aligned = Math.sqrt(upright * upright + slanted * slanted);
    if (aligned < LEAST_ALIGNMENT * energy) continue;
    const cos2 = upright / aligned;
    // A ruled line is as aligned as bars are, but few of the points fall on its edges.
    const density = (2 * strength * strength) / (POINTS * energy * (1 + Math.abs(cos2)));
    if (density < (aligned > CRISP_ALIGNMENT * energy ? CRISP_DENSITY : LEAST_DENSITY)) continue;
    const tile = row * columns + column;
    tiles.cos2[tile] = cos2;
    tiles.sin2[tile] = slanted / aligned;
    tiles.alignment[tile] = aligned / energy;
    tiles.density[tile] = density;
  }
}

/** Steps to the neighbouring tiles, and two further along the barcode, over a wide bar or a crease. */
function reachOf(cos2, sin2) {
  const x = (Math.sqrt(2 + 2 * cos2) + 0.5) | 0;
  const y = ((Math.sqrt(2 - 2 * cos2) + 0.5) * (sin2 < 0 ? -1 : 1)) | 0;
  return [1, 0, -1, 0, 0, 1, 0, -1, x, y, 0 - x, 0 - y];
}

/** A crisp ruled line passes for sparse bars, but has none beside it. Left in, it joins patches up. */
function markRuledLines({ columns, cos2, alignment, density }) {
  const marks = new Uint8Array(alignment.length);
  for (let tile = 0; tile < marks.length; tile++) {
    if (density[tile] === 0 || density[tile] >= LEAST_DENSITY) continue;
    const across = cos2[tile] > 0 ? 1 : columns;
    if (!(Math.min(alignment[tile - across], alignment[tile + across]) > 0.95)) marks[tile] = 1;
  }
  return marks;
}

function growPatch(tiles, seed, taken) {
  const { columns, rows, cos2, sin2, alignment } = tiles;
  const reach = reachOf(cos2[seed], sin2[seed]);
  const members = [seed];
  let sumCos = cos2[seed];
  let sumSin = sin2[seed];
  let sumAlignment = alignment[seed];
  taken[seed] = 1;
  for (let next = 0; next < members.length; next++) {
    const column = members[next] % columns;
    const row = (members[next] / columns) | 0;
    for (let i = 0; i < reach.length; i += 2) {
      const x = column + reach[i];
      const y = row + reach[i + 1];
      const tile = y * columns + x;
      if (x < 0 || y < 0 || x >= columns || y >= rows || taken[tile]) continue;
      // Print beside a crisp barcode is less aligned than it, and stays out.
      if (alignment[tile] * members.length < 0.75 * sumAlignment) continue;
      if (cos2[tile] * sumCos + sin2[tile] * sumSin < SAME_DIRECTION * members.length) continue;
      taken[tile] = 1;
      members.push(tile);
      sumCos += cos2[tile];
      sumSin += sin2[tile];
      sumAlignment += alignment[tile];
    }
  }
  return members.length < FEWEST_TILES ? null : { members, facing: Math.atan2(sumSin, sumCos) / 2 };
}

/** The patch's centre, the direction in which it runs, its size, and how its bars lean. */
function describePatch({ columns, size, step, alignment }, { members, facing }) {
  const [cos, sin] = [Math.cos(facing), Math.sin(facing)];
  let [weights, x, y] = [0, 0, 0];
  const places = members.map(tile => {
    const place = {
      x: ((tile % columns) + 0.5) * size,
      y: (Math.floor(tile / columns) + 0.5) * size,
      weight: alignment[tile] ** 4,
    };
    weights += place.weight;
    x += place.x * place.weight;
    y += place.y * place.weight;
    return place;
  });
  x /= weights;
  y /= weights;
  let [alongs, ups, both, first, last] = [0, 0, 0, 0, 0];
  for (const place of places) {
    const along = (place.x - x) * cos + (place.y - y) * sin;
    const up = (place.y - y) * cos - (place.x - x) * sin;
    alongs += along * along * place.weight;
    ups += up * up * place.weight;
    both += along * up * place.weight;
    first = Math.min(first, along);
    last = Math.max(last, along);
  }
  if (last - first < (FEWEST_TILES - 2) * size) return null;
  // In perspective the bars are not square to the row that they stand in.
  const drift = Math.max(-0.6, Math.min(0.6, both / alongs));
  const spread = Math.max(0, ups - 2 * drift * both + drift * drift * alongs) / weights;
  const height = Math.sqrt(12 * spread + size * size);
  const middle = (first + last) / 2;
  const run = { x: cos - drift * sin, y: sin + drift * cos };
  return {
    x: x + middle * run.x,
    y: y + middle * run.y,
    run,
    bar: { x: -sin, y: cos },
    length: last - first + size,
    height,
    step,
    crisp: weights > 0.7 * members.length,
    promise: weights * Math.min(1, height / (2 * size)),
  };
}

/** The patches of measured tiles that could be barcodes, the most promising first. */
export function findPatches(tiles) {
  const { alignment } = tiles;
  const taken = markRuledLines(tiles);
  const patches = [];
  for (const seedAlignment of [0.92, 0.75]) {
    for (let tile = 0; tile < alignment.length; tile++) {
      if (alignment[tile] < seedAlignment || taken[tile]) continue;
      const grown = growPatch(tiles, tile, taken);
      const patch = grown && describePatch(tiles, grown);
      if (patch && patch.promise >= LEAST_PROMISE) patches.push(patch);
    }
  }
  return patches.sort((a, b) => b.promise - a.promise);
}

export function patchCovers(patch, { x, y }) {
  const { run, bar } = patch;
  const along = (x - patch.x) * bar.y - (y - patch.y) * bar.x;
  const up = (y - patch.y) * run.x - (x - patch.x) * run.y;
  return Math.abs(along) < patch.length / 2 && Math.abs(up) < patch.height / 2;
}
