// ESLint's rule for the trees in docs/architecture.md.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** From the top down. An entry imports only those after it. */
const TREES = {
  'app/src':
    'App.jsx appStore.js navigation features sync store api forms components i18n theme platform',
  'server/src': 'host server.js api authority documents accounts formats base',
};
const FEATURES = 'app/src/features';
const IMPORTS = /^(?:import|export)\b(?:[^'";]*\bfrom)? '(\.[^']*)'|\bimport\('(\.[^']*)'\)/gm;
/** An editor keeps this module loaded while files change. */
const GRAPH_KEPT_MS = 5000;

const root = fileURLToPath(new URL('../..', import.meta.url));
const stat = file => statSync(path.join(root, file), { throwIfNoEntry: false });

function resolve(file, source) {
  const base = path.posix.join(path.posix.dirname(file), source);
  return ['', '.js', '.jsx', '/index.js'].map(end => base + end).find(each => stat(each)?.isFile());
}

/** The file or subfolder of `folder` that holds `file`. A platform twin counts as its original. */
const entryOf = (folder, file) =>
  file.startsWith(`${folder}/`) &&
  file
    .slice(folder.length + 1)
    .split('/')[0]
    .replace('.web.', '.');

function sharedFolder(file, target) {
  let folder = path.posix.dirname(file);
  while (folder !== '.' && !entryOf(folder, target)) folder = path.posix.dirname(folder);
  return folder;
}

/** For each entry of the folder, the other entries that it imports. */
function readGraph(folder) {
  const graph = new Map();
  if (!existsSync(path.join(root, folder))) return graph;
  for (const name of readdirSync(path.join(root, folder), { recursive: true })) {
    if (!/(?<!\.test)\.jsx?$/.test(name)) continue;
    const file = `${folder}/${name.replaceAll(path.sep, '/')}`;
    const from = entryOf(folder, file);
    for (const [, plain, lazy] of readFileSync(path.join(root, file), 'utf8').matchAll(IMPORTS)) {
      const to = entryOf(folder, resolve(file, plain ?? lazy) ?? '');
      if (to && to !== from) graph.set(from, (graph.get(from) ?? new Set()).add(to));
    }
  }
  return graph;
}

const graphs = new Map();

function graphOf(folder) {
  if (!(graphs.get(folder)?.until > Date.now())) {
    graphs.set(folder, { graph: readGraph(folder), until: Date.now() + GRAPH_KEPT_MS });
  }
  return graphs.get(folder).graph;
}

/** The shortest chain of imports from one entry to another, if there is any. */
function chain(graph, from, to) {
  const chains = new Map([[from, [from]]]);
  for (const [entry, steps] of chains) {
    for (const next of graph.get(entry) ?? []) {
      if (!chains.has(next)) chains.set(next, [...steps, next]);
    }
  }
  return chains.get(to);
}

function problemWith(file, target) {
  const folder = sharedFolder(file, target);
  if (folder === '.') {
    const isOtherSide = /^(app|server)\//.test(target);
    return isOtherSide ? 'The app and the server meet only in core.' : null;
  }
  const [from, to] = [file, target].map(each => entryOf(folder, each));

  const [feature, ...inside] = path.posix.relative(FEATURES, target).split('/');
  const isForeign = feature !== '..' && inside.length > 0 && entryOf(FEATURES, file) !== feature;
  if (isForeign && inside.join('/') !== 'index.js') {
    return `Reach the feature "${feature}" through its index.js.`;
  }

  const layers = TREES[folder]?.split(' ');
  if (layers) {
    const stray = [from, to].find(entry => !layers.includes(entry));
    if (stray) return `"${stray}" has no place among the layers of ${folder}.`;
    const isUpward = layers.indexOf(from) > layers.indexOf(to);
    return isUpward ? `This import points upward, from "${from}" to "${to}".` : null;
  }
  const back = from !== to && chain(graphOf(folder), to, from);
  return back ? `This import closes a circle: ${[from, ...back].join(' → ')}.` : null;
}

export const layers = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const file = path.relative(root, context.filename).replaceAll(path.sep, '/');
    function check({ source }) {
      const target = source?.value?.startsWith('.') && resolve(file, source.value);
      const message = target && problemWith(file, target);
      if (message) context.report({ node: source, message });
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};
