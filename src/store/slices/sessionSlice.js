import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'loading'|'loadFailed'|'signedOut'|'signingIn'|'signedIn'} */
    status: 'loading',
    accountId: null,
    /** @type {'unreachable'|'refused'|'sessionEnded'|null} Why the sign-in screen is showing. */
    signInProblem: null,
  },
  reducers: {
    loadFailed: () => ({ status: 'loadFailed', accountId: null, signInProblem: null }),
    signInStarted: () => ({ status: 'signingIn', accountId: null, signInProblem: null }),
    accountOpened: (_state, { payload: { accountId } }) => ({
      status: 'signedIn',
      accountId,
      signInProblem: null,
    }),
    signedOut: (_state, { payload: signInProblem = null }) => ({
      status: 'signedOut',
      accountId: null,
      signInProblem,
    }),
  },
  selectors: {
    selectSessionStatus: (session) => session.status,
    selectAccountId: (session) => session.accountId,
    selectSignInProblem: (session) => session.signInProblem,
  },
});

export const { loadFailed, signInStarted, accountOpened, signedOut } = sessionSlice.actions;
export const { selectSessionStatus, selectAccountId, selectSignInProblem } = sessionSlice.selectors;
