import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { readClock } from '../../src/store/actions/appActions';
import { OptionChips, PanelSection, TextLines } from './controls';
import { readPanelState } from './readPanelState';

const POLL_INTERVAL = 250;

const LOCATION_ACCESS_OPTIONS = {
  Always: 'always',
  'While using': 'whileInUse',
  Approximate: 'approximate',
  Denied: 'denied',
  'Not asked': 'undetermined',
  'Switched off': 'disabled',
};
const NOTIFICATION_OPTIONS = { Granted: 'granted', Denied: 'denied', 'Not asked': 'undetermined' };
const CONNECTIVITY_OPTIONS = { Online: true, Offline: false };
const CLOCK_OPTIONS = {
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+15 days': 15 * millisecondsInDay,
  'Real time': null,
};
const BILLING_OPTIONS = {
  Succeeds: 'purchased',
  Pending: 'pending',
  Cancelled: 'cancelled',
  Fails: 'failed',
  Outage: 'outage',
};

export function PanelContent({ services, store }) {
  const { billing, clock, connectivity, lifecycle, location, notifier } = services;
  const [state, setState] = useState(null);

  useEffect(() => {
    const refreshState = () => readPanelState(services, store).then(setState);
    const timer = setInterval(refreshState, POLL_INTERVAL);
    refreshState();
    return () => clearInterval(timer);
  }, [services, store]);

  // Permissions are changed in the system's settings, so the app leaves the foreground meanwhile.
  const changeInSettings = (setPermission) => (permission) => {
    lifecycle.setForeground(false);
    setPermission(permission);
    lifecycle.setForeground(true);
  };

  function changeClock(duration) {
    clock.setTime(duration === null ? Date.now() : clock.now() + duration);
    notifier.deliverUntil(clock.now());
    store.dispatch(readClock());
  }

  function changeBillingOutcome(outcome) {
    Object.assign(billing, { isAvailable: outcome !== 'outage', buyResult: outcome });
  }

  if (state === null) return null;
  return (
    <>
      <PanelSection title={`Location · geofences: ${state.geofenceCount}`}>
        <OptionChips
          options={state.positionOptions}
          value={state.position}
          onChange={location.setPosition}
        />
      </PanelSection>
      <PanelSection title="Location permission">
        <OptionChips
          options={LOCATION_ACCESS_OPTIONS}
          value={state.locationAccess}
          onChange={changeInSettings(location.setAccess)}
        />
      </PanelSection>
      <PanelSection title="Notification permission">
        <OptionChips
          options={NOTIFICATION_OPTIONS}
          value={state.notificationPermission}
          onChange={changeInSettings(notifier.setPermission)}
        />
      </PanelSection>
      <PanelSection title="Connectivity">
        <OptionChips
          options={CONNECTIVITY_OPTIONS}
          value={state.isOnline}
          onChange={connectivity.setOnline}
        />
      </PanelSection>
      <PanelSection title={`Clock · ${state.timeLabel}`}>
        <OptionChips options={CLOCK_OPTIONS} onChange={changeClock} />
      </PanelSection>
      <PanelSection title="Next purchase">
        <OptionChips
          options={BILLING_OPTIONS}
          value={state.billingOutcome}
          onChange={changeBillingOutcome}
        />
      </PanelSection>
      <PanelSection title={state.widgetTitle}>
        <TextLines lines={state.widgetLines} emptyText="No tasks" />
      </PanelSection>
      <PanelSection title={`Scheduled reminders: ${state.reminderLines.length}`}>
        <TextLines lines={state.reminderLines} emptyText="None" />
      </PanelSection>
    </>
  );
}
