import { randomUUID } from 'node:crypto';
import { readScan, Refusal } from '#core';
import { apiClient } from '../apiClient.js';
import { app } from './engine.js';

export { app };

const never = () => new Promise(() => {});

/** The request as axios would send it, and its failure as the app's client would give it. */
async function fetchAs({ server, token }, { method = 'get', url, params = {}, data, ...options }) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null));
  const { 'Content-Type': _, ...headers } = options.headers;
  // On loopback, compressing costs more than all else that a small reply does.
  headers['Accept-Encoding'] = 'identity';
  // A device also meets answers that are not the API's, such as a Wi-Fi sign-in page.
  const reply = await apiClient(server.url, token, { signal: options.signal, asDescribed: false })
    .send(method.toUpperCase(), `${url}?${query}`, data, headers)
    .catch(error => {
      throw options.signal?.aborted ? error : new app.ApiError(0);
    });
  if (reply.status < 400) return { data: reply.body };
  throw new app.ApiError(reply.status, reply.body, reply.headers.get('retry-after'));
}

/** A file as a picker gives it. A picture's text is the keys that the stand-in reader finds in it. */
export const pickedFile = (name, bytes, type = '') => {
  const content = Buffer.from(bytes);
  return { name, type, size: content.length, content };
};

async function readPicture(file) {
  const keys = (await file.text()).split(' ').filter(Boolean);
  if (!keys.length) throw new Refusal('no_key');
  if (!keys.every(key => readScan(key).ok)) throw new Refusal('image_broken');
  return { captures: keys.map(accessKey => ({ accessKey, source: 'image' })) };
}

/** A disk of JSON `texts` and `kept` files. Set `full` to refuse writes; `writes` lists what each one held. */
export function createDisk() {
  const texts = new Map();
  const read = name => JSON.parse(texts.get(name) ?? null);
  const kept = new Map();
  const disk = { texts, kept, writes: [], full: false };
  disk.files = {
    async keep(path, { content }) {
      if (disk.full) throw new Refusal('storage_failed');
      kept.set(path, content);
    },
    async open(path, { name, type }) {
      if (!kept.has(path)) throw new Refusal('file_unreadable');
      return new File([kept.get(path)], name, { type });
    },
    erase: async path => kept.delete(path),
    async eraseFolder(folder) {
      for (const path of kept.keys()) if (path.startsWith(`${folder}/`)) kept.delete(path);
    },
  };
  disk.storage = {
    read: async name => read(name),
    readMany: async names => names.map(read),
    keys: async () => [...texts.keys()],
    remove: async names => names.forEach(name => texts.delete(name)),
    async write(values) {
      if (disk.full) throw new Refusal('storage_failed');
      disk.writes.push(values);
      for (const [name, value] of Object.entries(values)) texts.set(name, JSON.stringify(value));
    },
  };
  return disk;
}

const sessionReducer = (state = { phase: 'starting', companies: [] }, { type, payload }) =>
  type === 'session' ? { ...state, ...payload } : state;

/**
 * A phone without its screens: the app's engine, on a disk in memory and a network that can be cut.
 * Nothing runs until `sync()` is called. Two devices on one `disk` are two tabs with no locks.
 */
export function createDevice(server, { disk = createDisk(), clock = server.services.clock } = {}) {
  const device = { disk, server, offline: false, faults: [], kills: 0 };
  let session = { phase: 'signedOut', user: null, companies: [], companyId: null };
  let life;

  async function request(options) {
    if (device.offline) throw new app.ApiError(0);
    return fetchAs(device, options).catch(error => {
      if (error.status === 401) device.changeSession({ expired: true });
      throw error;
    });
  }

  /** Starts the app on what its disk holds. The one that was running never does anything again. */
  device.restart = () => {
    const own = { fuse: Infinity };
    own.ended = new Promise(resolve => (own.end = resolve));
    life = own;
    const survives = () => {
      if (life === own && own.fuse-- <= 0) own.end();
      return life === own && own.fuse >= 0;
    };
    const mortal =
      call =>
      async (...args) => {
        if (!survives()) return never();
        const [result] = await Promise.allSettled([call(...args)]);
        if (!survives()) return never();
        if (result.reason) throw result.reason;
        return result.value;
      };

    const allMortal = calls =>
      Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, mortal(call)]));

    own.sync = app.createSync({
      api: { request: mortal(request) },
      storage: allMortal(disk.storage),
      files: allMortal(disk.files),
      readPicture: mortal(readPicture),
      tabs: { exclusively: (_, task) => task(), announce() {} },
      now: clock.now,
      newId: randomUUID,
      report: error => device.faults.push(error),
    });
    own.store = app.configureStore({
      reducer: {
        session: sessionReducer,
        documents: app.documentsReducer,
        outbox: app.outboxReducer,
      },
      middleware: defaults =>
        defaults({ thunk: { extraArgument: own.sync } }).concat(own.sync.middleware),
    });
    device.changeSession({});
    return device.opened();
  };

  /** Gives what the work gives, or undefined if the app was killed in the middle of it. */
  async function unlessKilled(work) {
    const own = life;
    const result = await Promise.race([work, own.ended]);
    if (own.fuse >= 0) return result;
    device.kills++;
    await device.restart();
  }

  return Object.assign(device, {
    changeSession(fields) {
      session = { ...session, ...fields };
      life.store.dispatch({ type: 'session', payload: session });
    },
    signIn({ token, user }, companies, companyId = companies[0].id) {
      device.token = token;
      const { installation } = device.server.services;
      device.changeSession({
        phase: 'signedIn',
        expired: false,
        server: installation,
        user,
        companies,
        companyId,
      });
      return device.opened();
    },
    signOut: () => device.changeSession({ phase: 'signedOut', user: null }),
    opened: () => unlessKilled(life.sync.workspace()?.open(session.companyId)),
    /** Kills the app just before or just after one of its next uses of the disk or the network. */
    killAfter: steps => (life.fuse = steps),
    dispatch: thunk => unlessKilled(life.store.dispatch(thunk)),
    select: (selector, ...args) => selector(life.store.getState(), ...args),
    documents: () => device.select(app.selectDocuments),
    operations: () => device.select(app.selectOperations),
    exchange: () => unlessKilled(life.sync.run()),
    until: selector => life.sync.until(selector),
    /** Holds a request for changes, as the app does while it is idle. */
    listen: () =>
      life.sync.listen({ wait: app.WAIT_SECONDS, signal: new AbortController().signal }),
    /** What a tab does when another announces a change. */
    reload: () => life.sync.reload(),
    async sync() {
      while (await device.exchange());
    },
  });
}

/** A started device, signed in to the companies as the API lists them. */
export async function signedInDevice(server, account, options) {
  const device = createDevice(server, options);
  await device.restart();
  await device.signIn(account, (await account.api.get('/companies')).body.items);
  return device;
}
