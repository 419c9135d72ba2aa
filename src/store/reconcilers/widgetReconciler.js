import { millisecondsInMinute } from 'date-fns/constants';

import { createWidgetSnapshot, haveSameContent } from '../../domain/widgetContent';
import { updateDeviceState } from '../actions/storageActions';
import { selectLastSyncedAt } from '../selectors/accountSelectors';
import { selectActionableViews } from '../selectors/viewSelectors';
import { selectDeviceState } from '../slices/deviceSlice';
import { selectDateFormats, selectIsForeground } from '../slices/environmentSlice';
import { selectAccountId } from '../slices/sessionSlice';

const RENEWAL_INTERVAL = 10 * millisecondsInMinute;

/**
 * An unchanged snapshot gets a new time while the app is open, and after a sync. A background run
 * that could not sync leaves it to become stale.
 */
function isRenewalDue(state, { updatedAt }, now) {
  const confirmedAt = selectIsForeground(state) ? now : selectLastSyncedAt(state);
  return now < updatedAt || Math.min(confirmedAt ?? 0, now) - updatedAt >= RENEWAL_INTERVAL;
}

export function reconcileWidget() {
  return async (dispatch, getState, { services: { widget, clock } }) => {
    const state = getState();
    const now = clock.now();
    const storedSnapshot = selectDeviceState(state).widgetSnapshot;
    const widgetSnapshot = createWidgetSnapshot({
      isSignedIn: selectAccountId(state) !== null,
      actionableViews: selectActionableViews(state),
      formats: selectDateFormats(state),
      now,
    });
    const isUnchanged = storedSnapshot !== null && haveSameContent(storedSnapshot, widgetSnapshot);
    if (isUnchanged && !isRenewalDue(state, storedSnapshot, now)) return;

    await widget.update(widgetSnapshot);
    dispatch(updateDeviceState({ widgetSnapshot }));
  };
}
