import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { coalesce } from '@taxdocs/core';
import * as storage from '../platform/storage';
import { announce } from '../platform/tabs';
import { listeners } from '../store/listeners';
import { selectScope } from '../store/scope';
import { deviceDataErased } from '../store/slices/documents';

const NOTHING = {};
/** Stored with each item, so that a later release knows what to convert. */
const VERSION = 1;

export const otherTabWrote = createAction('keptLists/otherTabWrote');

/** One user's work for one company, or null. */
export function selectPlace(state) {
  const scope = selectScope(state);
  return scope && state.session.companyId ? `${scope}/${state.session.companyId}` : null;
}

let lastOrder = 0;

/** Rises with the clock, and never gives one value twice. */
export const nextOrder = () => (lastOrder = Math.max(lastOrder + 1, Date.now()));

const lists = new Map();

/** `{ list, place, companyId, item }` for what is kept for companies that the user has left. */
export function strandedItems(state) {
  const scope = selectScope(state);
  return [...lists].flatMap(([name, list]) =>
    Object.entries(state[name]).flatMap(([place, byId]) => {
      const [owner, companyId] = place.split('/');
      const isLeft = owner === scope && !state.session.companies.some(({ id }) => id === companyId);
      return isLeft ? Object.values(byId).map(item => ({ list, place, companyId, item })) : [];
    }),
  );
}

/**
 * A list of `{ id, order }` items for each place, which outlives the app and a sign-out. Each item
 * is stored by itself, so that a write stays small and two browser tabs never overwrite each other.
 */
export function createKeptList(name) {
  const { reducer, actions } = createSlice({
    name,
    initialState: {},
    reducers: {
      loaded: (_, { payload: places }) => places,
      changed(state, { payload: { place, item } }) {
        state[place] ??= {};
        state[place][item.id] = item;
      },
      removed(state, { payload: { place, ids } }) {
        for (const id of ids) delete state[place]?.[id];
      },
    },
    extraReducers: builder =>
      builder.addCase(deviceDataErased, (state, { payload }) => (payload.everything ? {} : state)),
  });

  const storedName = (place, id) => `${place}/${name}/${id}`;
  const selectById = state => state[name][selectPlace(state)] ?? NOTHING;
  /** By stored name, what this tab shows and the disk may not have yet: an item, or null. */
  const ahead = new Map();
  let writes = 0;
  let store;

  async function writing(entries, write) {
    for (const [stored, item] of entries) ahead.set(stored, item);
    await write();
    writes++;
    for (const [stored, item] of entries) if (ahead.get(stored) === item) ahead.delete(stored);
    announce();
  }

  const load = coalesce(async function read() {
    const scope = selectScope(store.getState());
    const isOurs = each => each.startsWith(`${scope}/`) && each.split('/')[2] === name;
    const before = writes;
    const names = (await storage.keys()).filter(isOurs);
    const items = await storage.readMany(names);
    // One of our own writes ended meanwhile, and the reading may have missed it.
    if (writes !== before) return read();
    const places = {};
    for (const [stored, item] of new Map([...names.map((each, i) => [each, items[i]]), ...ahead])) {
      if (item && isOurs(stored)) (places[stored.split('/', 2).join('/')] ??= {})[item.id] = item;
    }
    store.dispatch(actions.loaded(places));
  });

  listeners.startListening({
    predicate: (action, state, before) =>
      selectScope(state) &&
      (selectScope(state) !== selectScope(before) || otherTabWrote.match(action)),
    effect(_, api) {
      store = api;
      return load();
    },
  });

  const list = {
    reducer,
    /** Shows the item at once, and resolves when it is on disk. */
    put: (place, item) => dispatch => {
      dispatch(actions.changed({ place, item }));
      const stored = storedName(place, item.id);
      return writing([[stored, item]], () =>
        storage.write({ [stored]: { ...item, version: VERSION } }),
      );
    },
    remove: (place, ids) => dispatch => {
      dispatch(actions.removed({ place, ids }));
      const names = ids.map(id => storedName(place, id));
      return writing(
        names.map(stored => [stored, null]),
        () => storage.remove(names),
      );
    },
    /** The user's items in all the companies that they belong to. */
    selectCountEverywhere: state =>
      state.session.companies.flatMap(({ id }) =>
        Object.keys(state[name][`${selectScope(state)}/${id}`] ?? NOTHING),
      ).length,
    selectOne: (state, id) => selectById(state)[id],
    /** The current place's items, oldest first. */
    selectAll: createSelector([selectById], byId =>
      Object.values(byId).sort((a, b) => a.order - b.order),
    ),
  };
  lists.set(name, list);
  return list;
}
