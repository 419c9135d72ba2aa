import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

const INITIAL_STATE = { hasFailed: false, isPushRefused: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATE,
  reducers: {
    syncSucceeded(sync) {
      sync.hasFailed = false;
    },
    syncFailed(sync) {
      sync.hasFailed = true;
    },
    pushRefused(sync) {
      sync.isPushRefused = true;
    },
    pushResumed(sync) {
      sync.isPushRefused = false;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => INITIAL_STATE),
  selectors: {
    selectHasSyncFailed: (sync) => sync.hasFailed,
    selectIsPushRefused: (sync) => sync.isPushRefused,
  },
});

export const { syncSucceeded, syncFailed, pushRefused, pushResumed } = syncSlice.actions;
export const { selectHasSyncFailed, selectIsPushRefused } = syncSlice.selectors;
