import { configureStore } from '@reduxjs/toolkit';
import { api } from './api/client';
import { remote } from './api/remote';
import { reducers } from './features';
import { readCaptures } from './features/capture';
import { createSync } from './sync/engine/createSync';
import { reportCrash } from './platform/crashReports';
import { newId } from './platform/ids';
import { eraseKeptFile, eraseKeptFolder, keepFile, openKeptFile } from './platform/keptFiles';
import * as storage from './platform/storage';
import * as tabs from './platform/tabs';
import { listeners } from './store/listeners';
import { sessionOutdated } from './store/scope';
import { certificatePromptReducer } from './store/slices/certificatePrompt';
import { documentsReducer } from './store/slices/documents';
import { outboxReducer } from './store/slices/outbox';
import { refreshCompanies, refreshServer, sessionReducer } from './store/slices/session';

export const sync = createSync({
  api,
  storage,
  files: { keep: keepFile, open: openKeptFile, erase: eraseKeptFile, eraseFolder: eraseKeptFolder },
  tabs,
  readPicture: readCaptures,
  now: () => Date.now(),
  newId,
  report: reportCrash,
});

export const store = configureStore({
  reducer: {
    session: sessionReducer,
    remote: remote.reducer,
    documents: documentsReducer,
    outbox: outboxReducer,
    ...reducers,
    certificatePrompt: certificatePromptReducer,
  },
  middleware: defaults =>
    // Both checks would walk every document at every action.
    defaults({ thunk: { extraArgument: sync }, immutableCheck: false, serializableCheck: false })
      .prepend(listeners.middleware)
      .concat(sync.middleware, remote.middleware),
});

listeners.startListening({
  actionCreator: sessionOutdated,
  effect: (_, { dispatch }) =>
    Promise.allSettled([dispatch(refreshServer()), dispatch(refreshCompanies())]),
});
