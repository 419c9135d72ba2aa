import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { describeLeadTime } from '../../domain/reminderLabels';
import { setReminderLeadMinutes } from '../../store/actions/reminderActions';
import { selectReminderLeadMinutes } from '../../store/selectors/reminderSelectors';
import { BellIcon } from '../../ui/icons';
import { MenuSheet } from '../../ui/MenuSheet';
import { FieldRow } from '../common/FieldRow';

const LEAD_MINUTE_CHOICES = [0, 5, 15, 30, 60, 120, 1440, 2880];

export function ReminderLeadRow() {
  const dispatch = useDispatch();
  const leadMinutes = useSelector(selectReminderLeadMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const items = LEAD_MINUTE_CHOICES.map((minutes) => ({
    label: describeLeadTime(minutes),
    isSelected: minutes === leadMinutes,
    onPress: () => dispatch(setReminderLeadMinutes(minutes)),
  }));

  return (
    <>
      <FieldRow
        icon={BellIcon}
        label="Remind me"
        value={describeLeadTime(leadMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet title="Remind me" items={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
