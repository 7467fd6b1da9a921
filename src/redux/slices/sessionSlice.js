import { createSlice } from '@reduxjs/toolkit';

export const SIGNED_OUT_STATE = {
  token: null,
  user: null,
  activeCompanyId: null,
  hasExpired: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    sessionStarted: (_state, { payload }) => ({
      ...SIGNED_OUT_STATE,
      ...payload,
    }),
    sessionEnded: (_state, { payload: { hasExpired } }) => ({
      ...SIGNED_OUT_STATE,
      hasExpired,
    }),
    userChanged: (state, { payload: user }) => ({ ...state, user }),
    companySelected: (state, { payload: activeCompanyId }) => ({
      ...state,
      activeCompanyId,
    }),
  },
});

export const { sessionStarted, sessionEnded, userChanged, companySelected } =
  sessionSlice.actions;
export default sessionSlice.reducer;
