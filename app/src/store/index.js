import { configureStore } from '@reduxjs/toolkit';
import { listeners } from './listeners';
import { sessionReducer } from './slices/session';

export const store = configureStore({
  reducer: { session: sessionReducer },
  middleware: defaults => defaults().prepend(listeners.middleware),
});
