// The blots of a levelled page that could be characters, or a few characters run together.

const RULE = 2;

/** Marks the runs of ink longer than `longest` among `count` pixels, `step` apart from `first`. */
function markRules(data, first, step, count, longest) {
  for (let i = 0, run = 0; i <= count; i++) {
    if (i < count && data[first + i * step]) {
      run++;
      continue;
    }
    if (run > longest)
      for (let back = 1; back <= run; back++) data[first + (i - back) * step] = RULE;
    run = 0;
  }
}

/** Rubs out the rules of a form's boxes, which would swallow any character that touches them. */
export function rubOutRules({ data, width, height }, longest) {
  for (let y = 0; y < height; y++) markRules(data, y * width, 1, width, longest);
  for (let x = 0; x < width; x++) markRules(data, x, width, height, longest);
  for (let at = 0; at < data.length; at++) data[at] &= 1;
}

function rootOf(blot) {
  let root = blot;
  while (root.into) root = root.into;
  if (blot.into) blot.into = root;
  return root;
}

function merge(one, other) {
  if (one === other) return one;
  one.left = Math.min(one.left, other.left);
  one.right = Math.max(one.right, other.right);
  one.top = Math.min(one.top, other.top);
  one.bottom = Math.max(one.bottom, other.bottom);
  other.into = one;
  return one;
}

/** The box round each connected blot of ink. `right` and `bottom` lie just past it. */
export function findBlots({ data, width, height }) {
  const blots = [];
  let above = [];
  for (let y = 0; y < height; y++) {
    const runs = [];
    for (let x = 0, first = 0; x < width; x++) {
      if (!data[y * width + x]) continue;
      const left = x;
      while (x < width && data[y * width + x]) x++;
      const own = { left, right: x, top: y, bottom: y + 1, into: null };
      let blot = own;
      while (first < above.length && above[first].right < left) first++;
      for (let i = first; i < above.length && above[i].left <= x; i++) {
        blot = merge(rootOf(above[i].blot), blot);
      }
      if (blot === own) blots.push(own);
      runs.push({ left, right: x, blot });
    }
    above = runs;
  }
  return blots.filter(blot => !blot.into);
}
