import { createSlice } from '@reduxjs/toolkit';

/** What the device last reported about its time, settings, network and app state. */
export const environmentSlice = createSlice({
  name: 'environment',
  initialState: {
    now: 0,
    /** @type {import('../../domain/dateLabels').DateFormats} */
    dateFormats: { uses24HourClock: true, isMonthFirst: false },
    isOnline: true,
    isForeground: false,
  },
  reducers: {
    clockTicked(environment, { payload: { now, dateFormats } }) {
      environment.now = now;
      Object.assign(environment.dateFormats, dateFormats);
    },
    connectivityChanged(environment, { payload: isOnline }) {
      environment.isOnline = isOnline;
    },
    appForegrounded(environment) {
      environment.isForeground = true;
    },
    appBackgrounded(environment) {
      environment.isForeground = false;
    },
  },
  selectors: {
    selectNow: (environment) => environment.now,
    selectDateFormats: (environment) => environment.dateFormats,
    selectIsOnline: (environment) => environment.isOnline,
    selectIsForeground: (environment) => environment.isForeground,
  },
});

export const { clockTicked, connectivityChanged, appForegrounded, appBackgrounded } =
  environmentSlice.actions;
export const { selectNow, selectDateFormats, selectIsOnline, selectIsForeground } =
  environmentSlice.selectors;
