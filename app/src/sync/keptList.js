import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as storage from '../platform/storage';
import { listeners } from '../store/listeners';
import { selectScope } from '../store/scope';
import { deviceDataErased } from '../store/slices/documents';

const NOTHING = {};
/** Stored with each item, so that a later release knows what to convert. */
const VERSION = 1;

/** One user's work for one company, or null. */
export function selectPlace(state) {
  const scope = selectScope(state);
  return scope && state.session.companyId ? `${scope}/${state.session.companyId}` : null;
}

let lastOrder = 0;

/** Rises with the clock, and never gives one value twice. */
export const nextOrder = () => (lastOrder = Math.max(lastOrder + 1, Date.now()));

/**
 * A list of `{ id, order }` items for each place, which outlives the app and a sign-out. Each item
 * is stored by itself, so that a write stays small and two browser tabs never overwrite each other.
 */
export function createKeptList(name) {
  const { reducer, actions } = createSlice({
    name,
    initialState: {},
    reducers: {
      loaded(state, { payload: { place, items } }) {
        state[place] = {
          ...Object.fromEntries(items.map(item => [item.id, item])),
          ...state[place],
        };
      },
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

  listeners.startListening({
    predicate: (_, state, before) =>
      selectPlace(state) && selectPlace(state) !== selectPlace(before),
    async effect(_, { dispatch, getState }) {
      const place = selectPlace(getState());
      const names = (await storage.keys()).filter(each => each.startsWith(storedName(place, '')));
      dispatch(actions.loaded({ place, items: (await storage.readMany(names)).filter(Boolean) }));
    },
  });

  return {
    reducer,
    loaded: actions.loaded,
    /** Changes an item for as long as the app runs. */
    show: (place, item) => actions.changed({ place, item }),
    /** Shows the item at once, and resolves when it is on disk. */
    put: (place, item) => dispatch => {
      dispatch(actions.changed({ place, item }));
      return storage.write({ [storedName(place, item.id)]: { ...item, version: VERSION } });
    },
    remove: (place, ids) => dispatch => {
      dispatch(actions.removed({ place, ids }));
      return storage.remove(ids.map(id => storedName(place, id)));
    },
    selectOne: (state, id) => selectById(state)[id],
    /** The current place's items, oldest first. */
    selectAll: createSelector([selectById], byId =>
      Object.values(byId).sort((a, b) => a.order - b.order),
    ),
  };
}
