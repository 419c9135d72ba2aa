import { subDays } from 'date-fns/subDays';

import { TRIAL_DAY_COUNT } from '../../src/domain/entitlement';

/** The server judges a trial by its own clock, so this starts from the real time. */
export function createTrialAccount(elapsedDayCount) {
  return { trialStartedAt: subDays(Date.now(), elapsedDayCount).toISOString() };
}

export const EXPIRED_ACCOUNT = createTrialAccount(TRIAL_DAY_COUNT + 1);
