import { createSlice } from '@reduxjs/toolkit';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    /** @type {import('../../domain/places').LocationAccess|null} Null until it has been read. */
    access: null,
    /** @type {import('../../domain/places').Fix|null} */
    fix: null,
    /** @type {import('../../domain/geo').Position|null} From the latest fix or geofence event. */
    lastPosition: null,
    hasFixFailed: false,
  },
  reducers: {
    locationAccessRead(location, { payload: access }) {
      if (access !== location.access) location.hasFixFailed = false;
      location.access = access;
    },
    fixReceived(location, { payload: fix }) {
      location.fix = fix;
      location.lastPosition = fix;
      location.hasFixFailed = false;
    },
    fixFailed(location) {
      location.fix = null;
      location.hasFixFailed = true;
    },
    geofenceCrossed(location, { payload: { lat, lng } }) {
      location.fix = null;
      location.lastPosition = { lat, lng };
    },
  },
  selectors: {
    selectLocationAccess: (location) => location.access,
    selectFix: (location) => location.fix,
    selectLastPosition: (location) => location.lastPosition,
    selectHasFixFailed: (location) => location.hasFixFailed,
  },
});

export const { locationAccessRead, fixReceived, fixFailed, geofenceCrossed } =
  locationSlice.actions;
export const { selectLocationAccess, selectFix, selectLastPosition, selectHasFixFailed } =
  locationSlice.selectors;
