import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

/** A screen that code outside React wants opened. It waits here until the navigator is ready. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { requestedRoute: null },
  reducers: {
    paywallRequested: () => ({ requestedRoute: { name: 'Paywall' } }),
    taskDetailRequested: (_state, { payload: taskId }) => ({
      requestedRoute: { name: 'TaskDetail', params: { taskId } },
    }),
    requestedRouteOpened: () => ({ requestedRoute: null }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ requestedRoute: null })),
  selectors: {
    selectRequestedRoute: (navigation) => navigation.requestedRoute,
  },
});

export const { paywallRequested, taskDetailRequested, requestedRouteOpened } =
  navigationSlice.actions;
export const { selectRequestedRoute } = navigationSlice.selectors;
