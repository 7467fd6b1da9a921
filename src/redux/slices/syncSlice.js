import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** `isOnline` needs both a network and a server that answers. `isPaused`: the last attempt to sync failed. */
const INITIAL_STATE = {
  hasNetwork: true,
  isServerReachable: true,
  isOnline: true,
  isPaused: false,
  entries: [],
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATE,
  reducers: {
    // Requests that failed on the previous network say nothing about the new one.
    connectivityChanged(state, { payload: hasNetwork }) {
      if (hasNetwork !== state.hasNetwork) {
        Object.assign(state, {
          hasNetwork,
          isServerReachable: true,
          isOnline: hasNetwork,
        });
      }
    },
    reachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
      state.isOnline = state.hasNetwork && isServerReachable;
    },
    entriesChanged(state, { payload: entries }) {
      state.entries = entries;
    },
    pauseChanged(state, { payload: isPaused }) {
      state.isPaused = isPaused;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => INITIAL_STATE),
});

export const {
  connectivityChanged,
  reachabilityChanged,
  entriesChanged,
  pauseChanged,
} = syncSlice.actions;
export default syncSlice.reducer;
