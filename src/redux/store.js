import { configureStore } from '@reduxjs/toolkit';
import messageDraftsReducer from './slices/messageDraftsSlice';
import sessionReducer from './slices/sessionSlice';
import syncReducer from './slices/syncSlice';

/** Holds client state only; server data lives in react-query. Thunks receive `platform` as their extra argument. */
export function createStore(platform, preloadedState) {
  return configureStore({
    reducer: {
      session: sessionReducer,
      sync: syncReducer,
      messageDrafts: messageDraftsReducer,
    },
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        // These development checks warn by elapsed time, which on a busy machine says nothing about the state.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
}
