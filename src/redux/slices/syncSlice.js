import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, entries: [] },
  reducers: {
    connectivityChanged: (state, { payload: isOnline }) => ({
      ...state,
      isOnline,
    }),
    entriesChanged: (state, { payload: entries }) => ({ ...state, entries }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => ({ ...state, entries: [] })),
});

export const { connectivityChanged, entriesChanged } = syncSlice.actions;
export default syncSlice.reducer;
