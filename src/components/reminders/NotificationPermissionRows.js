import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import {
  changeNotificationPermission,
  openExactAlarmSettings,
} from '../../store/actions/reminderActions';
import { selectNotificationPermission } from '../../store/slices/reminderSlice';
import { Divider } from '../../ui/Card';
import { AlarmClockIcon, BellRingIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';

const PERMISSION_LABELS = { granted: 'On', denied: 'Off', undetermined: 'Off' };

export function NotificationPermissionRows() {
  const dispatch = useDispatch();
  const { notifier } = useServices();
  const permission = useSelector(selectNotificationPermission);

  return (
    <>
      <ListRow
        icon={BellRingIcon}
        label="Notifications"
        value={PERMISSION_LABELS[permission]}
        hasChevron
        onPress={() => dispatch(changeNotificationPermission())}
      />
      {/* The row has no value, because expo-notifications cannot read this permission. */}
      {notifier.hasExactAlarmSetting && permission === 'granted' && (
        <>
          <Divider />
          <ListRow
            icon={AlarmClockIcon}
            label="On-time reminders"
            caption="Allow “Alarms & reminders”, or they can be up to an hour late."
            hasChevron
            onPress={() => dispatch(openExactAlarmSettings())}
          />
        </>
      )}
    </>
  );
}
