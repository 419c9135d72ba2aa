import { useDispatch, useSelector } from 'react-redux';

import { changeNotificationPermission } from '../../store/actions/reminderActions';
import { selectAreRemindersBlocked } from '../../store/selectors/reminderSelectors';
import { Banner } from '../../ui/Banner';
import { BellOffIcon } from '../../ui/icons';

export function NotificationBanner() {
  const dispatch = useDispatch();
  if (!useSelector(selectAreRemindersBlocked)) return null;

  return (
    <Banner
      icon={BellOffIcon}
      message="Notifications are off, so reminders can’t reach you."
      actionLabel="Turn on"
      onPress={() => dispatch(changeNotificationPermission())}
    />
  );
}
