import { shallowEqual } from 'react-redux';

import { countOpenTasksByPlaceId, hasPosition, isAccessSufficient } from '../../domain/places';
import { selectDeviceState } from '../slices/deviceSlice';
import { selectHasFixFailed, selectLocationAccess } from '../slices/locationSlice';
import { createSelector } from './createSelector';
import { selectPlaces } from './recordSelectors';
import { selectProjectViews } from './viewSelectors';

const NO_ITEMS = [];

// An edit replaces the graph of its own project alone, so the other projects are not counted again.
const countsByGraph = new WeakMap();

function getProjectCounts(graph) {
  if (!countsByGraph.has(graph)) countsByGraph.set(graph, countOpenTasksByPlaceId(graph.tasks));
  return countsByGraph.get(graph);
}

export const selectOpenTaskCountsByPlaceId = createSelector(
  [(state) => (selectPlaces(state).length > 0 ? selectProjectViews(state) : NO_ITEMS)],
  (projectViews) => {
    const totals = new Map();
    for (const { graph } of projectViews) {
      getProjectCounts(graph).forEach((count, placeId) =>
        totals.set(placeId, (totals.get(placeId) ?? 0) + count),
      );
    }
    return totals;
  },
);

/** The places for which the device's location matters: those with a position and an open task. */
export const selectMonitoredPlaces = createSelector(
  [selectPlaces, selectOpenTaskCountsByPlaceId],
  (places, counts) => places.filter((place) => counts.has(place.id) && hasPosition(place)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** @returns {import('../../domain/places').Geofence[]} */
export function selectRegisteredGeofences(state) {
  return selectDeviceState(state).geofences;
}

/** Returns the access that rules out places on this device, or null when they can work. */
export function selectAccessProblem(state) {
  const access = selectLocationAccess(state);
  return isAccessSufficient(access) ? null : access;
}

/** Returns why tasks at places are hidden wherever the user is: an access, `noFix`, or null. */
export function selectHiddenTasksProblem(state) {
  const problem = selectAccessProblem(state) ?? (selectHasFixFailed(state) ? 'noFix' : null);
  if (problem === null) return null;
  const hasAwayTasks = selectProjectViews(state).some(
    ({ viewsByState }) => viewsByState.away.length > 0,
  );
  return hasAwayTasks ? problem : null;
}
