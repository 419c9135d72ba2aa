import { useSelector } from 'react-redux';

import { getRemainingTrialDays } from '../../domain/entitlement';
import { selectServerTime } from '../../store/selectors/accountSelectors';
import { selectUser } from '../../store/selectors/recordSelectors';

/** Zero after the trial, and while a screen animates out after sign-out. */
export function useRemainingTrialDays() {
  return useSelector((state) => {
    const user = selectUser(state);
    return user ? getRemainingTrialDays(user, selectServerTime(state)) : 0;
  });
}
